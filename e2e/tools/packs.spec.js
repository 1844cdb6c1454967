import {buildSheetEntry, Color} from 'test/assets/assetBuilders';
import {expectConsolePixel, getConsoleScreen, tapConsole} from '../support/console';
import {receiveSharedFile} from '../support/device';
import {chooseEditorMenuItem, createProgram, readEditorText, runProgram} from '../support/editor';
import {getProgramCards, readExample, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {Control, createAssetPack, fillCharacter, openAddSheet, openProgram, saveAndExit} from './support';

const MEADOW_TILES = readExample('meadow-tiles');
// The middle of the pond on the map of Meadow Tiles, and the colour of its water.
const POND = {x: 120, y: 100};
const WATER_COLOR = 27;

test.describe('Asset packs @tools', () => {
    test('a new pack opens on the data screen, without code', async ({page}) => {
        await createAssetPack(page);

        await expect(page.getByText('Nothing here yet')).toBeVisible();
        await expect(page.locator('iframe')).toHaveCount(0);
    });

    test('what is drawn in a pack is listed', async ({page}) => {
        await createAssetPack(page);

        await getButton(page, 'Draw').click();
        await fillCharacter(page);
        await saveAndExit(page);

        await expect(page.getByText(/1 character\s+Entry 2 · 32 bytes/)).toBeVisible();
    });

    test('Preview shows the pack in the viewer', async ({page}) => {
        await openProgram(page, {name: 'Dots', kind: 'asset', dataDisk: [buildSheetEntry({1: 1})]});

        await getButton(page, 'Preview').click();

        await expectConsolePixel(page, {x: 28, y: 64}, Color.WHITE);
    });

    test('playing a pack gives it a thumbnail', async ({page}) => {
        await openProgram(page, {...MEADOW_TILES, thumbnail: null});

        await getButton(page, 'Preview').click();
        await getConsoleScreen(page).waitFor();
        await tapConsole(page, Control.NEXT_PAGE);
        await getButton(page, 'Exit').click();
        await getButton(page, 'Back').click();

        await expect(getProgramCards(page, MEADOW_TILES.name).locator('img')).toBeAttached();
    });

    test('a pack can be renamed', async ({page}) => {
        await createAssetPack(page);

        await getButton(page, 'More').click();
        await pressSheetButton(page, 'Rename');
        await page.getByRole('textbox').fill('Cave Tiles');
        await pressSheetButton(page, 'Save');

        await expect(page.getByRole('heading', {name: 'Cave Tiles'})).toBeVisible();
    });

    test('a pack can be sent', async ({page}) => {
        await openProgram(page, MEADOW_TILES);

        await getButton(page, 'Send').click();
        const {fileName} = await receiveSharedFile(page, getButton(page, /^Send as a file/));

        expect(fileName).toBe('Meadow Tiles.dotcade');
    });

    test('Publish leads to sign-in when signed out', async ({page}) => {
        await openProgram(page, MEADOW_TILES);

        await getButton(page, 'Publish').click();

        await expect(page.getByLabel('Password', {exact: true})).toBeVisible();
    });

    test("the built-in pack's map looks right in a program that has its own sprite", async ({page}) => {
        await openProgram(page, {name: 'Farm', sourceCode: 'BG COPY 0,0,20,16 TO 0,0\nSPRITE 0,0,0,1\n', dataDisk: [buildSheetEntry({1: 1})]});
        await chooseEditorMenuItem(page, 'Data');

        await openAddSheet(page);
        await pressSheetButton(page, /^Meadow Tiles/);
        await expect(page.getByText('Become 2 to 178')).toBeVisible();
        await pressSheetButton(page, 'Add to Farm');
        await getButton(page, 'Back').click();
        await runProgram(page);

        await expectConsolePixel(page, POND, WATER_COLOR);
        await expectConsolePixel(page, {x: 0, y: 0}, Color.WHITE);
    });

    test("adding a Gallery copy's data credits its author in the open Editor", async ({page}) => {
        await receiveProgram(page, {...MEADOW_TILES, name: 'Saved', originId: crypto.randomUUID(), originTitle: 'Farm Kit', originHandle: 'author'});
        await createProgram(page, 'PRINT "HI"');
        await chooseEditorMenuItem(page, 'Data');

        await openAddSheet(page);
        await pressSheetButton(page, /^Saved/);
        await pressSheetButton(page, 'Add to Untitled');
        await getButton(page, 'Back').click();

        await expect.poll(() => readEditorText(page)).toContain(`PRINT "HI"\n\n' Data from Farm Kit by @author\n`);
    });

    test('a pack can start a new program', async ({page}) => {
        await openProgram(page, MEADOW_TILES);

        await getButton(page, 'More').click();
        await pressSheetButton(page, 'Add to a program');
        await pressSheetButton(page, /^A new program/);
        await pressSheetButton(page, 'Add to Untitled');
        await page.getByRole('dialog').waitFor({state: 'hidden'});
        await getButton(page, 'Open').click();

        await expect.poll(() => readEditorText(page)).toContain('Data from Meadow Tiles');
    });
});
