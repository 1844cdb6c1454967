import {expectConsoleText} from '../support/console';
import {createProgram, expectEditorText} from '../support/editor';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';

const MAZE = {name: 'Maze', sourceCode: 'PRINT "MAZE"'};

test.describe('@library', () => {
    test('a new program is in the grid after going back', async ({page}) => {
        await createProgram(page);

        await getButton(page, 'Back').click();

        await expect(getProgramCards(page, 'Untitled')).toBeVisible();
    });

    test('a card opens its program in the Editor', async ({page}) => {
        await receiveProgram(page, MAZE);

        await getProgramCards(page, 'Maze').click();

        await expectEditorText(page, MAZE.sourceCode);
    });

    test('playing from a card gives the card a thumbnail', async ({page}) => {
        await receiveProgram(page, MAZE);

        await getButton(page, 'Play Maze').click();
        await expectConsoleText(page, 'MAZE');
        await getButton(page, 'Exit').first().click();

        await expect(getProgramCards(page, 'Maze').locator('img')).toBeAttached();
    });

    test('"Try it" adds a copy of an example to the Library', async ({page}) => {
        await getButton(page, /^Hop Hill/).click();

        await pressSheetButton(page, 'Try it');
        await getButton(page, 'Back').click();

        await expect(getProgramCards(page, 'Hop Hill')).toBeVisible();
    });
});
