import {expect} from '@playwright/test';
import {Color} from 'test/assets/assetBuilders';
import {expectConsolePixel, readConsolePixels, tapConsole} from '../support/console';
import {decodeConsoleText} from '../support/consoleText';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';

/** @typedef {import('@playwright/test').Page} Page */

/** Console pixels of the built-in tools' controls. */
export const Control = {
    SAVE: {x: 140, y: 8},
    SECOND_TAB: {x: 56, y: 8},
    SONG_TAB: {x: 100, y: 8},
    EDIT_NOTES: {x: 152, y: 56},
    FILL: {x: 136, y: 40},
    CANVAS: {x: 40, y: 48},
    NEXT_PAGE: {x: 150, y: 8},
};

/** A user tool that shows the size of entry 5, and on a tap saves three bytes to it. */
export const BYTE_TOOL = {
    name: 'Byte Tool',
    kind: 'tool',
    sourceCode: 'FILES\nDO\nTEXT 0,0,"SIZE "+STR$(FSIZE(5))\nIF TAP THEN SAVE 5,"NOTES",0,3\nWAIT VBL\nLOOP\n',
};

/**
 * Waits until the console shows `expected`, also 4 pixels right of and 3 below the cell grid, where the built-in tools put their text.
 * @param {Page} page
 * @param {string | RegExp} expected
 */
export async function expectToolText(page, expected) {
    async function readText() {
        const pixels = await readConsolePixels(page);
        const rotateLeft = (items, count) => [...items.slice(count), ...items.slice(0, count)];
        return [pixels, rotateLeft(pixels, 3).map((row) => rotateLeft(row, 4))].map(decodeConsoleText).join('\n');
    }
    await expect.poll(readText).toMatch(expected);
}

/**
 * Adds a program to the Library and opens it: a pack on the data screen, anything else in the Editor.
 * @param {Page} page
 * @param {Partial<import('core/program/program').ProgramFields>} fields
 */
export async function openProgram(page, fields) {
    await receiveProgram(page, fields);
    await getProgramCards(page, fields.name).click();
}

/** @param {Page} page In the Library. */
export async function createAssetPack(page) {
    await getButton(page, 'Library menu').click();
    await pressSheetButton(page, /^New asset pack/);
    await getButton(page, 'Draw').waitFor();
}

/**
 * Runs a tool from the Editor's Tools picker, and waits for its first screen.
 * @param {Page} page
 * @param {string} name
 * @param {string} [expectedText]
 */
export async function openTool(page, name, expectedText = 'SAVE') {
    await getButton(page, 'Tools').click();
    await pressSheetButton(page, new RegExp(`^${name}`));
    await expectToolText(page, expectedText);
}

/** @param {Page} page In the Graphics Designer. Fills character 1 with white, without saving. */
export async function fillCharacter(page) {
    await expectToolText(page, '#001');
    await tapConsole(page, Control.FILL);
    await expectToolText(page, 'FILL');
    await tapConsole(page, Control.CANVAS);
    await expectConsolePixel(page, {x: 44, y: 52}, Color.WHITE);
}

/** @param {Page} page In a built-in tool. */
export async function saveAndExit(page) {
    await tapConsole(page, Control.SAVE);
    await expectToolText(page, 'SAVED');
    await getButton(page, 'Exit').click();
}

/** @param {Page} page On the data screen. */
export function openAddSheet(page) {
    return getButton(page, 'Add from a pack or a picture').click();
}
