import {listIndices} from 'core/arrays';
import {SYSTEM_PALETTE} from 'core/machine/frame';
import {createPaletteLookup, getRelatedPalettes} from '../assetEntries';
import {CHARACTER_SIDE, decodeCharacter, listDrawnCharacters, SHEET_COLUMNS} from '../characters';
import {PALETTE_SIZE} from '../palettes';
import {Raster} from './Raster';

const getColumn = (character) => character % SHEET_COLUMNS;
const getRow = (character) => Math.floor(character / SHEET_COLUMNS);

/** Draws the smallest rectangle of the sheet that holds `drawnCharacters` and `requiredCharacters`. */
function drawSheet(sheet, {drawnCharacters = listDrawnCharacters(sheet), requiredCharacters = [], backdrop, getPalette}) {
    const characters = [...requiredCharacters, ...(drawnCharacters.length > 0 ? drawnCharacters : [0])];
    const [firstColumn, firstRow] = [Math.min(...characters.map(getColumn)), Math.min(...characters.map(getRow))];
    const getLeft = (character) => (getColumn(character) - firstColumn) * CHARACTER_SIDE;
    const getTop = (character) => (getRow(character) - firstRow) * CHARACTER_SIDE;

    const raster = new Raster(Math.max(...characters.map(getLeft)) + CHARACTER_SIDE, Math.max(...characters.map(getTop)) + CHARACTER_SIDE, backdrop);
    for (const character of drawnCharacters) {
        raster.drawCharacter(decodeCharacter(sheet, character), {left: getLeft(character), top: getTop(character), palette: getPalette(character)});
    }
    return raster;
}

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {import('core/program/dataDisk').RomEntry} entry Characters or a font.
 * @param {{first: number, last: number}} [range] Whole rows of the sheet to draw, in place of its drawn part.
 * @returns {Raster} The drawn part of the sheet, with each character in the colors that the maps give it.
 */
export function renderSheet(disk, entry, range) {
    const palettes = getRelatedPalettes(disk, entry);
    const getPaletteIndex = createPaletteLookup(disk, entry);
    const drawnCharacters = range && listIndices(range.last + 1).slice(range.first);
    return drawSheet(entry.bytes, {drawnCharacters, backdrop: palettes[0][0], getPalette: (character) => palettes[getPaletteIndex(character)]});
}

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {import('core/program/dataDisk').RomEntry} entry Characters or a font.
 * @returns {Uint8Array} A PNG, 128 pixels wide with character 0 at the top left. Its palette is the program's 32 colors; the first is transparent.
 */
export function exportSheetPng(disk, entry) {
    const getPaletteIndex = createPaletteLookup(disk, entry);
    const getPalette = (character) => [0, 1, 2, 3].map((value) => getPaletteIndex(character) * PALETTE_SIZE + value);
    const palette = getRelatedPalettes(disk, entry)
        .flat()
        .map((color, index) => [...SYSTEM_PALETTE[color], index === 0 ? 0 : 255]);
    return drawSheet(entry.bytes, {requiredCharacters: [0, SHEET_COLUMNS - 1], backdrop: 0, getPalette}).encodePng({palette});
}
