import {setFileWritesFailing} from '../support/device';
import {chooseEditorMenuItem, expectEditorText, focusCode, pasteText, setEditorText} from '../support/editor';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, openApp, test} from '../support/test';
import {openProgram, openSource} from './programs';

const NX_TEXT = 'PRINT SIZE(2)\r\n#1:PALETTES\r\n003F\r\n\r\n#2:HERO\r\nFF00FF\r\n';

function waitForStatus(page, status) {
    return page.getByText(status, {exact: true}).waitFor();
}

// Escape is reported after the typed text, so the toolbar's return shows that the app has the edit.
async function typeEdit(page) {
    await focusCode(page);
    await page.keyboard.type('CLS: ');
    await page.keyboard.press('Escape');
    await getButton(page, 'Share').waitFor();
}

async function expectStoredText(page, expectedText) {
    await openApp(page);
    await openProgram(page, 'Hop Hill');
    await expectEditorText(page, expectedText);
}

test.describe('saving', {tag: '@editor'}, () => {
    test.beforeEach(({page}) => openSource(page, 'END'));

    test('typed text is saved by itself', async ({page}) => {
        await typeEdit(page);

        await waitForStatus(page, 'Saved');

        await expectStoredText(page, 'CLS: END');
    });

    test('going back saves at once', async ({page}) => {
        await typeEdit(page);

        await getButton(page, 'Back').click();
        await getButton(page, 'New').waitFor();

        await expectStoredText(page, 'CLS: END');
    });

    test('a restored version appears in the open editor', async ({page}) => {
        await setEditorText(page, 'CLS');

        await chooseEditorMenuItem(page, 'Version history');
        await getButton(page, /Created/).click();
        await pressSheetButton(page, 'Restore');

        await expectEditorText(page, 'END');
    });
});

test.describe('a failed save', {tag: '@editor'}, () => {
    test.beforeEach(async ({page}) => {
        await openSource(page, 'END');
        await setFileWritesFailing(page, true);
        await typeEdit(page);
        await waitForStatus(page, 'Not saved');
    });

    test('is shown, and the text stays', async ({page}) => {
        await expect(page.getByText("Couldn't save.")).toBeVisible();
        await expectEditorText(page, 'CLS: END');
    });

    test('is retried until it works', async ({page}) => {
        await setFileWritesFailing(page, false);

        await waitForStatus(page, 'Saved');

        await expectStoredText(page, 'CLS: END');
    });

    test('makes going back ask first', async ({page}) => {
        await getButton(page, 'Back').click();
        await pressSheetButton(page, 'Keep editing');

        await expectEditorText(page, 'CLS: END');
    });

    test('can be discarded', async ({page}) => {
        await getButton(page, 'Back').click();
        await pressSheetButton(page, 'Leave');

        await expect(getButton(page, 'New')).toBeVisible();
    });
});

test.describe('a pasted .nx file', {tag: '@editor'}, () => {
    test('has its entries moved to the data disk', async ({page}) => {
        await openSource(page, '');

        await pasteText(page, NX_TEXT);
        await pressSheetButton(page, 'Move to disk');

        await expect(page.getByText('Moved 2 entries to the data disk')).toBeVisible();
        await expectEditorText(page, 'PRINT SIZE(2)\n');
    });

    test('warns about an entry that it would replace', async ({page}) => {
        await openSource(page, '', {dataDisk: [{index: 2, comment: 'OLD', bytes: Uint8Array.of(1)}]});

        await pasteText(page, NX_TEXT);

        await expect(page.getByText('This replaces entry 2 on the disk.')).toBeVisible();
    });

    test('is offered again from its error', async ({page}) => {
        await openSource(page, '');
        await pasteText(page, NX_TEXT);
        await pressSheetButton(page, 'Not now');

        await getButton(page, /^Line 2:/).click();

        await expect(getButton(page, 'Move to disk')).toBeVisible();
    });

    test('with a damaged entry names the line', async ({page}) => {
        await openSource(page, '');

        await pasteText(page, 'CLS\n#2:HERO\nFFZZ\n');

        await expect(page.getByText('Line 3 has “Z” in data entry 2.')).toBeVisible();
    });
});
