import {expectConsolePixel, expectConsoleText} from '../support/console';
import {setFileWritesFailing} from '../support/device';
import {createProgram, expectEditorText, getCodeField, runProgram} from '../support/editor';
import {getProgramCards} from '../support/library';
import {getButton, getHeading} from '../support/locators';
import {expect, test} from '../support/test';
import {openByTitle} from './support';

const HOP_HILL_BACKDROP = 27;

async function openDocsPage(page, title) {
    await getButton(page, 'Docs').click();
    await openByTitle(page, title);
}

async function tryAndGoBack(page, tryButton) {
    await tryButton.click();
    await getCodeField(page).waitFor();
    await getButton(page, 'Back').click();
    await tryButton.waitFor();
}

test.describe('Try it @docs', () => {
    test('opens the example as a program that runs', async ({page}) => {
        await openDocsPage(page, 'Say hello');

        await getButton(page, 'Try it').first().click();
        await expectEditorText(page, 'PRINT "HELLO, WORLD!"\n');
        await runProgram(page);

        await expectConsoleText(page, 'HELLO, WORLD!');
    });

    test("includes the example's data", async ({page}) => {
        await openDocsPage(page, 'SPRITE');

        await getButton(page, 'Try it').click();
        await getCodeField(page).waitFor();
        await runProgram(page);

        await expectConsolePixel(page, {x: 0, y: 0}, HOP_HILL_BACKDROP);
    });

    test('names each program after the page', async ({page}) => {
        await openDocsPage(page, 'SCROLL');

        await tryAndGoBack(page, getButton(page, 'Try it'));
        await tryAndGoBack(page, getButton(page, 'Try it'));
        await page.reload();

        await expect(getProgramCards(page)).toContainText(['SCROLL 2', 'SCROLL']);
    });

    test('returns to the same spot in the lesson', async ({page}) => {
        await openDocsPage(page, 'Go round again');
        const tryButton = getButton(page, 'Try it').nth(2);
        await tryButton.scrollIntoViewIfNeeded();
        const expectedBox = await tryButton.boundingBox();

        await tryAndGoBack(page, tryButton);

        await expect.poll(() => tryButton.boundingBox()).toEqual(expectedBox);
    });

    test('returns through the docs to the Editor that opened them', async ({page}) => {
        await createProgram(page, 'SPRITE');
        await getButton(page, 'Docs').click();
        const tryButton = getButton(page, 'Try it');

        await tryAndGoBack(page, tryButton);
        await expect(tryButton).toBeInViewport();
        await getButton(page, 'Back').click();

        await expectEditorText(page, 'SPRITE');
    });

    test('stays on the page if the program cannot be stored', async ({page}) => {
        await openDocsPage(page, 'SCROLL');
        await setFileWritesFailing(page, true);

        await getButton(page, 'Try it').click();

        await expect(page.getByText("That couldn't be saved.")).toBeVisible();
        await expect(getHeading(page, 'SCROLL')).toBeVisible();
    });
});
