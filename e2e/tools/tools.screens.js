import {buildPng, buildSheetEntry, Color} from 'test/assets/assetBuilders';
import {buildEntry} from 'test/storage/programBuilders';
import {getConsoleScreen, tapConsole, waitForTicks} from '../support/console';
import {blockFileReads, chooseFile} from '../support/device';
import {chooseEditorMenuItem, runProgram} from '../support/editor';
import {getProgramCards, readExample, receiveProgram, waitForImportToastToClose} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {BYTE_TOOL, Control, createAssetPack, expectToolText, openAddSheet, openProgram} from './support';

const MEADOW_TILES = readExample('meadow-tiles');
const HOP_HILL = readExample('hop-hill');
const ROOM_MAKER = {...BYTE_TOOL, name: 'Room Maker', thumbnail: readExample('brick-out').thumbnail};

async function openAfterToast(page, fields) {
    await openProgram(page, fields);
    await waitForImportToastToClose(page);
}

function waitForSheet(page, name) {
    return expect(page.getByRole('dialog').getByRole('heading', {name})).toBeInViewport();
}

async function closeSheet(page) {
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
}

test('picker @layout', async ({page, captureScreen}) => {
    await receiveProgram(page, ROOM_MAKER);
    await openAfterToast(page, HOP_HILL);
    await getButton(page, 'Tools').click();
    await waitForSheet(page, 'Tools');
    await captureScreen('tools-picker');

    await pressSheetButton(page, 'Actions for Sound Composer');
    await waitForSheet(page, 'Sound Composer');
    await captureScreen('tools-menu');
});

test('picker of a new program', async ({page, captureScreen}) => {
    await getButton(page, 'New').click();
    await getButton(page, 'Tools').click();
    await waitForSheet(page, 'Tools');
    await captureScreen('tools-picker-empty');
});

test('running a tool from its source', async ({page, captureScreen}) => {
    await receiveProgram(page, HOP_HILL);
    await receiveProgram(page, MEADOW_TILES);
    await openAfterToast(page, ROOM_MAKER);
    await runProgram(page);
    await waitForSheet(page, 'Open which program?');
    await captureScreen('tools-target');
});

test('pack and its tools @layout', async ({page, captureScreen}) => {
    await openAfterToast(page, MEADOW_TILES);
    await captureScreen('data-pack');

    await getButton(page, 'Draw').click();
    await expectToolText(page, '#001');
    await captureScreen('tools-graphics-designer');
    await tapConsole(page, Control.SECOND_TAB);
    await captureScreen('tools-graphics-designer-map');
    await getButton(page, 'Exit').click();

    await getButton(page, 'Compose').click();
    await expectToolText(page, 'SOUND 0');
    await tapConsole(page, Control.SECOND_TAB);
    await captureScreen('tools-sound-composer');
    await getButton(page, 'Exit').click();

    await getButton(page, 'Actions for entry 2').click();
    await waitForSheet(page, 'Characters');
    await captureScreen('data-entry');
});

test('pack viewer and menus', async ({page, captureScreen}) => {
    await receiveProgram(page, HOP_HILL);
    await openAfterToast(page, MEADOW_TILES);
    await getButton(page, 'Play Music and sound').click();
    await captureScreen('data-playing');

    await getButton(page, 'Preview').click();
    await getConsoleScreen(page).waitFor();
    await waitForTicks(page, 10);
    await captureScreen('data-viewer');
    await getButton(page, 'Exit').click();

    await getButton(page, 'Actions for entry 3').click();
    await waitForSheet(page, 'Map');
    await captureScreen('data-entry-map');
    await pressSheetButton(page, 'Delete');
    await waitForSheet(page, 'Delete entry 3?');
    await captureScreen('data-delete');
    await closeSheet(page);

    await getButton(page, 'More').click();
    await waitForSheet(page, MEADOW_TILES.name);
    await captureScreen('data-menu');
    await pressSheetButton(page, 'Add to a program');
    await waitForSheet(page, 'Add to which program?');
    await captureScreen('data-add-target');
    await pressSheetButton(page, /^Hop Hill/);
    await waitForSheet(page, 'Add to Hop Hill');
    await captureScreen('data-merge-too-large');
});

test('adding a pack @layout', async ({page, captureScreen}) => {
    await openAfterToast(page, {name: 'The Extremely Long Farm of Many Animals', dataDisk: [buildSheetEntry({1: 1})]});
    await chooseEditorMenuItem(page, 'Data');
    await openAddSheet(page);
    await waitForSheet(page, 'Add from');
    await captureScreen('data-add-source');

    await pressSheetButton(page, /^Meadow Tiles/);
    await waitForSheet(page, 'Add to');
    await captureScreen('data-merge');

    await pressSheetButton(page, 'Choose only some characters');
    await page.getByRole('checkbox', {name: 'Characters 32 to 63'}).click();
    await captureScreen('data-merge-rows');
});

test('empty pack and pictures', async ({page, captureScreen}) => {
    await createAssetPack(page);
    await captureScreen('data-empty');

    await openAddSheet(page);
    await chooseFile(page, /^A picture/, {fileName: 'photo.jpg', bytes: 'JFIF'});
    await waitForSheet(page, "Couldn't use that picture");
    await captureScreen('data-picture-error');
    await closeSheet(page);

    await openAddSheet(page);
    await chooseFile(page, /^A picture/, {fileName: 'Hills.png', bytes: HOP_HILL.thumbnail});
    await waitForSheet(page, 'Add to');
    await captureScreen('data-picture');
    await pressSheetButton(page, /^Add to/);

    await getButton(page, 'Actions for entry 2').click();
    await chooseFile(page, /^Replace from a PNG/, {fileName: 'stripes.png', bytes: buildPng(32, 16, (x, y) => ((x + y) % 8 < 4 ? Color.MAGENTA : null))});
    await waitForSheet(page, 'Replace entry 2?');
    await page.getByText(/^Added/).waitFor({state: 'hidden'});
    await captureScreen('data-replace');
});

test('a pack that is loading', async ({page, captureScreen}) => {
    await receiveProgram(page, MEADOW_TILES);
    await waitForImportToastToClose(page);
    await blockFileReads(page);
    await getProgramCards(page).getByText(MEADOW_TILES.name).click();
    await page.getByText('Opening…').waitFor();
    await captureScreen('data-loading');
});

test('a disk that exceeds ROM', async ({page, captureScreen}) => {
    await openAfterToast(page, {name: 'Atlas', dataDisk: [...HOP_HILL.dataDisk.slice(0, 3), buildEntry(4, new Uint8Array(26000), 'WORLD TABLE')]});
    await chooseEditorMenuItem(page, 'Data');
    await page.getByText('over ROM').waitFor();
    await captureScreen('data-over-rom');
});
