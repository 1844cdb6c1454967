import {expectEditorText, focusCode, getActiveLine, getEditorFrame} from '../support/editor';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {openSource, SOURCES_BY_SIZE} from './programs';

const SOURCE = 'lives=3\nLIVES=LIVES-1';

async function findText(page, query) {
    await getButton(page, 'Find').click();
    await page.getByRole('textbox', {name: 'Find'}).fill(query);
}

async function replaceText(page, buttonName) {
    await findText(page, 'LIVES');
    await page.getByRole('textbox', {name: 'Replace with'}).fill('HP');
    await getButton(page, buttonName).click();
}

test.describe('find and replace', {tag: '@editor'}, () => {
    test.beforeEach(({page}) => openSource(page, SOURCE));

    test('Ctrl+F opens it', async ({page}) => {
        await focusCode(page);

        await page.keyboard.press('ControlOrMeta+f');

        await expect(page.getByRole('textbox', {name: 'Find'})).toBeFocused();
    });

    test('it counts and marks matches in any letter case', async ({page}) => {
        await findText(page, 'Lives');

        await expect(page.getByText('1 of 3')).toBeVisible();
        await expect(getEditorFrame(page).locator('.cm-searchMatch')).toHaveCount(3);
    });

    test('Next moves to the following match', async ({page}) => {
        await findText(page, 'LIVES');

        await getButton(page, 'Next match').click();

        await expect(getActiveLine(page)).toHaveText('LIVES=LIVES-1');
    });

    test('Previous wraps around', async ({page}) => {
        await findText(page, 'LIVES');

        await getButton(page, 'Previous match').click();

        await expect(page.getByText('3 of 3')).toBeVisible();
    });

    test('the query is not a pattern', async ({page}) => {
        await findText(page, 'L.*');

        await expect(page.getByText('No matches')).toBeVisible();
    });

    test('Replace changes only the current match', async ({page}) => {
        await replaceText(page, 'Replace');

        await expectEditorText(page, 'HP=3\nLIVES=LIVES-1');
    });

    test('one undo reverts Replace all', async ({page}) => {
        await replaceText(page, 'Replace all');
        await expectEditorText(page, 'HP=3\nHP=HP-1');

        await getButton(page, 'Undo').click();

        await expectEditorText(page, SOURCE);
    });

    test('closing it removes the marks', async ({page}) => {
        await findText(page, 'LIVES');
        await page.getByText('1 of 3').waitFor();

        await getButton(page, 'Close search').click();

        await expect(getEditorFrame(page).locator('.cm-searchMatch')).toHaveCount(0);
    });
});

test('a match far down a long program scrolls into view', {tag: '@editor'}, async ({page}) => {
    await openSource(page, SOURCES_BY_SIZE['3,750 lines']);

    await findText(page, 'SPEED_600');

    await expect(getEditorFrame(page).locator('.cm-searchMatch-selected')).toBeInViewport({ratio: 1});
});
