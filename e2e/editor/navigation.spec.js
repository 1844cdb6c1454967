import {chooseEditorMenuItem, expectEditorText, focusCode, getActiveLine, getBreakpoints, getCodeField, toggleBreakpoint} from '../support/editor';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {GAME_SOURCE, openSource, SOURCES_BY_SIZE} from './programs';

async function goToLine(page, input) {
    await chooseEditorMenuItem(page, 'Go to line');
    await page.getByRole('textbox', {name: 'Line number'}).fill(input);
    await pressSheetButton(page, 'Go');
}

test.describe('navigating the code', {tag: '@editor'}, () => {
    test('the outline lists labels and SUBs', async ({page}) => {
        await openSource(page, GAME_SOURCE);

        await getButton(page, 'Outline').click();

        await expect(page.getByRole('dialog').getByRole('button')).toContainText(['MAIN:', 'SUB RIPPLE', 'SUB MOVE_HERO(Y, VY)']);
    });

    test('a long outline is searched, and an entry leads to its line', async ({page}) => {
        await openSource(page, SOURCES_BY_SIZE['3,750 lines']);

        await getButton(page, 'Outline').click();
        await page.getByRole('searchbox', {name: 'Search labels and SUBs'}).fill('move_600');
        await pressSheetButton(page, /MOVE_600/);

        await expect(getActiveLine(page)).toHaveText('SUB MOVE_600(X,Y)');
        await expect(getActiveLine(page)).toBeInViewport();
    });

    test('Go to line moves the cursor', async ({page}) => {
        await openSource(page, GAME_SOURCE);

        await goToLine(page, '17');

        await expect(getActiveLine(page)).toHaveText('WAIT VBL');
    });

    test('Go to line refuses a line past the end', async ({page}) => {
        await openSource(page, 'CLS\nEND');

        await goToLine(page, '3');

        await expect(page.getByText('Type a number from 1 to 2.')).toBeVisible();
    });
});

test.describe('breakpoints', {tag: '@editor'}, () => {
    test.beforeEach(({page}) => openSource(page, GAME_SOURCE));

    test('a tap on a line number toggles one', async ({page}) => {
        await toggleBreakpoint(page, 8);
        await toggleBreakpoint(page, 12);
        await toggleBreakpoint(page, 8);

        await expect(getBreakpoints(page)).toHaveText(['12']);
    });

    test('one follows its line when a line is added above', async ({page}) => {
        await toggleBreakpoint(page, 8);

        await focusCode(page);
        await page.keyboard.type('\n\n');

        await expect(getBreakpoints(page)).toHaveText(['10']);
    });
});

test.describe('the menu and the header', {tag: '@editor'}, () => {
    test('Toggle comment applies to the line with the cursor', async ({page}) => {
        await openSource(page, 'CLS\nEND');

        await chooseEditorMenuItem(page, 'Toggle comment');

        await expectEditorText(page, "' CLS\nEND");
    });

    test('Rename changes the title', async ({page}) => {
        await openSource(page, 'CLS');

        await chooseEditorMenuItem(page, 'Rename');
        await page.getByRole('textbox', {name: 'Name'}).fill('Moon Hop');
        await pressSheetButton(page, 'Save');

        await expect(page.getByRole('heading', {name: 'Moon Hop'})).toBeVisible();
    });

    test('Share opens the Send sheet', async ({page}) => {
        await openSource(page, 'CLS');

        await getButton(page, 'Share').click();

        await expect(getButton(page, /^Send as a file/)).toBeVisible();
    });

    test('a saved copy names its origin', async ({page}) => {
        await openSource(page, 'CLS', {originId: crypto.randomUUID(), originTitle: 'Hill Runner', originHandle: 'test_author'});

        await expect(page.getByRole('link', {name: 'Based on Hill Runner'})).toBeVisible();
    });

    test('the code has the font size from Settings', async ({page}) => {
        await getButton(page, 'Settings').click();
        await getButton(page, 'Larger font').click();
        await getButton(page, 'Back').click();

        await openSource(page, 'CLS');

        await expect(getCodeField(page)).toHaveCSS('font-size', '15px');
    });
});
