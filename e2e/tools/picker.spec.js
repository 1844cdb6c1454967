import {Color} from 'test/assets/assetBuilders';
import {buildEntry} from 'test/storage/programBuilders';
import {expectConsolePixel, expectConsoleText, tapConsole} from '../support/console';
import {chooseEditorMenuItem, createProgram, readEditorText, runProgram, setEditorText} from '../support/editor';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {BYTE_TOOL, Control, expectToolText, fillCharacter, openProgram, openTool, saveAndExit} from './support';

const MAZE = {name: 'Maze', dataDisk: [buildEntry(5, [1, 2, 3, 4, 5, 6, 7])]};

test.describe('Tools picker @tools', () => {
    test('a character drawn in the Graphics Designer appears as a sprite beside printed text @acceptance-04', async ({page}) => {
        await createProgram(page);

        await openTool(page, 'Graphics Designer');
        await fillCharacter(page);
        await saveAndExit(page);
        await setEditorText(page, 'PRINT "HELLO"\nSPRITE 0,76,60,1\n');
        await runProgram(page);

        await expectConsoleText(page, 'HELLO');
        await expectConsolePixel(page, {x: 76, y: 60}, Color.WHITE);
        await expectConsolePixel(page, {x: 83, y: 67}, Color.WHITE);
        await expectConsolePixel(page, {x: 84, y: 67}, Color.BACKDROP);
    });

    test('an edited copy of the Sound Composer is listed and runs @acceptance-12', async ({page}) => {
        await createProgram(page);
        await getButton(page, 'Tools').click();
        await pressSheetButton(page, 'Actions for Sound Composer');
        await pressSheetButton(page, /^Edit a copy/);
        await page.getByRole('heading', {name: 'My Sound Composer'}).waitFor();
        await expect.poll(() => readEditorText(page)).toContain('ADD_TAB');

        await setEditorText(page, (await readEditorText(page)).replace('ADD_TAB("SFX","SFX"', 'ADD_TAB("SFX","ZAP"'));
        await getButton(page, 'Back').click();
        await openTool(page, 'My Sound Composer', 'ZAP');
        await expectToolText(page, 'SOUND 0');
        await tapConsole(page, Control.SECOND_TAB);

        await expectToolText(page, /ZAP[^]*TRACK 0/);
    });

    test('lists tools but no other programs', async ({page}) => {
        await receiveProgram(page, BYTE_TOOL);
        await receiveProgram(page, MAZE);
        await createProgram(page);

        await getButton(page, 'Tools').click();

        await expect(page.getByRole('dialog').getByText(BYTE_TOOL.name)).toBeVisible();
        await expect(page.getByRole('dialog').getByText(MAZE.name)).toBeHidden();
    });

    test("a user tool's save is written to the program", async ({page}) => {
        await receiveProgram(page, BYTE_TOOL);
        await openProgram(page, MAZE);
        await openTool(page, BYTE_TOOL.name, 'SIZE 7');

        await tapConsole(page, Control.CANVAS);
        await expectConsoleText(page, 'SIZE 3');
        await getButton(page, 'Exit').click();
        await getButton(page, 'Tools').click();
        await pressSheetButton(page, /Manage$/);

        await expect(page.getByText('Entry 5 · 3 bytes')).toBeVisible();
    });

    test("Run on a tool's source can open another program", async ({page}) => {
        await receiveProgram(page, MAZE);
        await openProgram(page, BYTE_TOOL);

        await runProgram(page);
        await pressSheetButton(page, /^Maze/);

        await expectConsoleText(page, 'SIZE 7');
    });

    test("Run on a tool's source with the scratch disk changes no program", async ({page}) => {
        await receiveProgram(page, MAZE);
        await openProgram(page, BYTE_TOOL);

        await runProgram(page);
        await pressSheetButton(page, 'Use a scratch disk');
        await expectConsoleText(page, 'SIZE 0');
        await tapConsole(page, Control.CANVAS);
        await expectConsoleText(page, 'SIZE 3');
        await getButton(page, 'Exit').click();
        await getButton(page, 'Back').click();
        await getProgramCards(page, MAZE.name).click();
        await chooseEditorMenuItem(page, 'Data');

        await expect(page.getByText('Entry 5 · 7 bytes')).toBeVisible();
    });
});
