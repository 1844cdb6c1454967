import {chooseProgramAction, pickFile, readExample, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {test} from '../support/test';
import {damageStoredPrograms, openHistoryAfterEdit} from './scenarios';

const EXAMPLE_IDS = ['meadow-tiles', 'the-lighthouse', 'brick-out', 'raster-wave', 'star-patrol', 'hop-hill'];

test('empty Library @layout', async ({page, captureScreen}) => {
    await captureScreen('library-empty');
    await getButton(page, /^Hop Hill/).click();
    await captureScreen('library-example');
});

test('import', async ({page, captureScreen}) => {
    await getButton(page, 'Import a file').click();
    await captureScreen('library-import');
    await page.keyboard.press('Escape');
    await pickFile(page, 'Broken.nx', 'END\n#2:MAIN CHARACTERS\n00ZZ\n');
    await page.getByText('Not a valid program file').waitFor();
    await captureScreen('library-import-error');
});

test('version history', async ({page, captureScreen}) => {
    const program = readExample('raster-wave');
    await openHistoryAfterEdit(page, program, program.sourceCode.replace('WAIT VBL', "' HALF SPEED\nWAIT 2"));
    await captureScreen('history');
    await getButton(page, /Created/).click();
    await captureScreen('history-restore');
});

test('damaged program', async ({page, captureScreen}) => {
    await receiveProgram(page, {name: 'Maze'});
    await damageStoredPrograms(page);
    await getButton(page, /Damaged/).click();
    await captureScreen('library-damaged');
});

test('nothing deleted', async ({page, captureScreen}) => {
    await getButton(page, 'Library menu').click();
    await pressSheetButton(page, /^Recently deleted/);
    await page.getByText('Nothing deleted').waitFor();
    await captureScreen('library-recently-deleted-empty');
});

test.describe('with programs', () => {
    test.beforeEach(async ({page}) => {
        for (const id of EXAMPLE_IDS) {
            await receiveProgram(page, readExample(id));
        }
        await page.reload();
        await page.getByRole('searchbox').waitFor();
    });

    test('grid @layout', async ({page, captureScreen}) => {
        await captureScreen('library');
        await getButton(page, 'Actions for Hop Hill').click();
        await captureScreen('library-menu');
    });

    test('placeholders and filters', async ({page, captureScreen}) => {
        await receiveProgram(page, {name: 'Forest Sounds', kind: 'asset'});
        await receiveProgram(page, {name: 'The Very Long Tale of the Wandering Moth'});
        await receiveProgram(page, {name: 'Room Maker', kind: 'tool'});
        await captureScreen('library-placeholders');
        await page.getByRole('searchbox').fill('zebra');
        await captureScreen('library-no-matches');
    });

    test('program sheets', async ({page, captureScreen}) => {
        for (const actionName of ['Send', 'Rename', 'Change kind']) {
            await chooseProgramAction(page, 'Hop Hill', actionName);
            await page.getByRole('dialog', {name: actionName}).waitFor();
            await captureScreen(`library-${actionName.toLowerCase().replace(' ', '-')}`);
            await page.keyboard.press('Escape');
        }
    });

    test('deletion', async ({page, captureScreen}) => {
        await chooseProgramAction(page, 'Star Patrol', 'Delete');
        await page.getByRole('dialog', {name: 'Delete Star Patrol?'}).waitFor();
        await captureScreen('library-delete');
        await pressSheetButton(page, 'Delete');
        await getButton(page, 'Library menu').click();
        await captureScreen('library-header-menu');
        await pressSheetButton(page, /^Recently deleted/);
        await page.getByRole('alert').waitFor({state: 'hidden'});
        await captureScreen('library-recently-deleted');
    });
});
