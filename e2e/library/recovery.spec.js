import {chooseEditorMenuItem, expectEditorText} from '../support/editor';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {damageStoredPrograms, openHistoryAfterEdit} from './scenarios';

const MAZE = {name: 'Maze', sourceCode: 'PRINT "OLD"'};

async function restoreFirstVersion(page) {
    await getButton(page, /Created/).click();
    await pressSheetButton(page, 'Restore');
}

test.describe('version history @library', () => {
    test.beforeEach(({page}) => openHistoryAfterEdit(page, MAZE, 'PRINT "NEW"'));

    test('lists what each version changed', async ({page}) => {
        await expect(page.getByText('Edited: 1 line')).toBeVisible();
    });

    test('shows the lines that a restore would change', async ({page}) => {
        await getButton(page, /Created/).click();

        await expect(page.getByRole('dialog')).toContainText('-PRINT "NEW"+PRINT "OLD"');
    });

    test('restores a version into the open Editor', async ({page}) => {
        await restoreFirstVersion(page);

        await expectEditorText(page, MAZE.sourceCode);
    });

    test('keeps the version that a restore replaced', async ({page}) => {
        await restoreFirstVersion(page);

        await chooseEditorMenuItem(page, 'Version history');

        await expect(getButton(page, /Edited: 1 line/)).toBeVisible();
    });
});

test.describe('a damaged program @library', () => {
    test.beforeEach(async ({page}) => {
        await receiveProgram(page, MAZE);
        await damageStoredPrograms(page);
    });

    test('is listed beside the intact programs', async ({page}) => {
        await receiveProgram(page, {name: 'Snake'});

        await expect(getProgramCards(page)).toHaveText([/^Snake/, /Damaged$/]);
    });

    test('can be deleted', async ({page}) => {
        await getProgramCards(page).click();
        await pressSheetButton(page, 'Delete');
        await getButton(page.getByRole('dialog', {name: /^Delete/}), 'Delete').click();

        await expect(page.getByText('No programs yet')).toBeVisible();
    });
});
