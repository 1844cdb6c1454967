import {decode} from 'fast-png';
import {buildPng, buildSheetEntry, Color} from 'test/assets/assetBuilders';
import {expectConsolePixel} from '../support/console';
import {chooseFile, receiveSharedFile} from '../support/device';
import {chooseEditorMenuItem, runProgram} from '../support/editor';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {openAddSheet, openProgram} from './support';

test.describe('Pictures @tools', () => {
    test.beforeEach(async ({page}) => {
        await openProgram(page, {name: 'Hero', sourceCode: 'SPRITE 0,0,0,1\nSPRITE 1,16,0,16\nP=1\nSPRITE 1 PAL P\n', dataDisk: [buildSheetEntry({1: 3})]});
        await chooseEditorMenuItem(page, 'Data');
    });

    test('an enlarged PNG becomes a sprite in its own colours', async ({page}) => {
        const bytes = buildPng(32, 32, (x) => (x < 4 ? Color.RED : null));

        await openAddSheet(page);
        await chooseFile(page, /^A picture/, {fileName: 'pole.png', bytes});
        await expect(page.getByText('Becomes 16')).toBeVisible();
        await pressSheetButton(page, 'Add to Hero');
        await getButton(page, 'Back').click();
        await runProgram(page);

        await expectConsolePixel(page, {x: 16, y: 0}, Color.RED);
        await expectConsolePixel(page, {x: 17, y: 0}, Color.BACKDROP);
    });

    test('characters are exported as a PNG', async ({page}) => {
        await getButton(page, 'Actions for entry 2').click();

        const {fileName, bytes} = await receiveSharedFile(page, getButton(page, /^Export as PNG/));

        expect(fileName).toBe('Hero - Characters.png');
        expect(decode(bytes)).toMatchObject({width: 128, height: 8});
    });

    test('a PNG replaces the characters once that is confirmed', async ({page}) => {
        const bytes = buildPng(128, 8, (x) => (x === 8 ? Color.WHITE : null));

        await getButton(page, 'Actions for entry 2').click();
        await chooseFile(page, /^Replace from a PNG/, {fileName: 'sheet.png', bytes});
        await pressSheetButton(page, 'Replace');
        await getButton(page, 'Back').click();
        await runProgram(page);

        await expectConsolePixel(page, {x: 0, y: 0}, Color.WHITE);
    });
});
