import {findMinimum, listIndices} from 'core/arrays';
import {EntryIndex} from 'core/machine/Rom';
import {DEFAULT_COLORS} from 'core/machine/startUp';
import {MAIN_COMMENTS} from '../assetEntries';
import {CHARACTER_COUNT, CHARACTER_SIDE, encodeSheet, SHEET_COLUMNS, SHEET_SIDE} from '../characters';
import {convertCellToValues, countCellColors, measurePaletteError} from './cellColors';
import {choosePalettes} from './choosePalettes';
import {TRANSPARENT} from './decodePicture';
import {PictureError, PictureErrorCode} from './PictureError';
import {readPictureCells} from './readPictureCells';

const BLANK_CHARACTER = new Uint8Array(CHARACTER_SIDE * CHARACTER_SIDE);
// Cells that differ only in color share a character, but seldom more than two on average. This refuses a photo before the slow steps.
const MAX_DISTINCT_CELL_COUNT = 2 * CHARACTER_COUNT;

/**
 * @typedef {object} ConvertedPicture
 * @property {import('core/program/dataDisk').DataDisk} dataDisk Palettes and characters, and a map if they alone do not show the picture.
 * @property {number} width In pixels, after shrinking.
 * @property {number} height
 * @property {number} scale How many times the picture was shrunk.
 * @property {boolean} isColorReduced Whether some cell lost colors.
 * @property {boolean} isBackgroundRemoved Whether an opaque color became transparent.
 */

function deduplicateArrays(arrays) {
    const indicesByKey = new Map();
    const distinctArrays = [];
    const indices = arrays.map((array) => {
        const key = String.fromCharCode.apply(null, array);
        if (!indicesByKey.has(key)) {
            indicesByKey.set(key, distinctArrays.push(array) - 1);
        }
        return indicesByKey.get(key);
    });
    return {distinctArrays, indices};
}

/** Keeps the picture's layout. A picture that is wider than the sheet, such as an animation strip, continues further down. */
function layOutAsSheet({columnCount, rowCount}, cellValues) {
    const characters = [];
    const indices = cellValues.map((values, cellIndex) => {
        const column = cellIndex % columnCount;
        const sheetRow = Math.floor(column / SHEET_COLUMNS) * rowCount + Math.floor(cellIndex / columnCount);
        const character = sheetRow * SHEET_COLUMNS + (column % SHEET_COLUMNS);
        characters[character] = values;
        return character;
    });
    return {characters, indices};
}

function layOutAsTiles(cellValues) {
    const {distinctArrays, indices} = deduplicateArrays([BLANK_CHARACTER, ...cellValues]);
    return {characters: distinctArrays, indices: indices.slice(1)};
}

function convertCells(cells, {background, maxPaletteCount}) {
    const histograms = cells.map((cell) => countCellColors(cell, background));
    const palettes = choosePalettes(histograms, {maxCount: maxPaletteCount, backdrop: background === TRANSPARENT ? DEFAULT_COLORS[0] : background});
    const convertedCells = histograms.map((histogram, index) => {
        const getError = (paletteIndex) => measurePaletteError(histogram, palettes[paletteIndex]);
        const paletteIndex = findMinimum(listIndices(palettes.length), getError);
        return {paletteIndex, isExact: getError(paletteIndex) === 0, values: convertCellToValues(cells[index], histogram, palettes[paletteIndex])};
    });
    return {palettes, convertedCells};
}

function checkCharacterCount(count, maxCount, {width, height}) {
    if (count > maxCount) {
        throw new PictureError(PictureErrorCode.TOO_MANY_CHARACTERS, {width, height, maxWidth: SHEET_SIDE, maxHeight: SHEET_SIDE});
    }
}

/**
 * Converts a PNG to the entries of an asset pack. A picture that is too large for a sheet is reduced to its distinct tiles and a map.
 * @param {Uint8Array} bytes
 * @param {{maxPaletteCount: number}} options
 * @returns {ConvertedPicture}
 * @throws {PictureError}
 */
export function convertPicture(bytes, {maxPaletteCount}) {
    const picture = readPictureCells(bytes);
    const {width, height, scale, background, columnCount, rowCount} = picture;
    const distinctCells = deduplicateArrays(picture.cells);
    checkCharacterCount(distinctCells.distinctArrays.length, MAX_DISTINCT_CELL_COUNT, picture);
    const {palettes, convertedCells} = convertCells(distinctCells.distinctArrays, {background, maxPaletteCount});
    const cells = distinctCells.indices.map((index) => convertedCells[index]);

    const fitsSheet = Math.ceil(columnCount / SHEET_COLUMNS) * rowCount * SHEET_COLUMNS <= CHARACTER_COUNT;
    const cellValues = cells.map((cell) => cell.values);
    const {characters, indices} = fitsSheet ? layOutAsSheet(picture, cellValues) : layOutAsTiles(cellValues);
    checkCharacterCount(characters.length, CHARACTER_COUNT, picture);

    const dataDisk = [
        {index: EntryIndex.PALETTES, comment: MAIN_COMMENTS.palettes, bytes: Uint8Array.from(palettes.flat())},
        {index: EntryIndex.CHARACTERS, comment: MAIN_COMMENTS.characters, bytes: encodeSheet(characters)},
    ];
    if (!fitsSheet || palettes.length > 1) {
        const mapCells = cells.flatMap((cell, index) => [indices[index], cell.paletteIndex]);
        dataDisk.push({index: EntryIndex.BACKGROUND, comment: MAIN_COMMENTS.map, bytes: Uint8Array.from([0, 0, columnCount, rowCount].concat(mapCells))});
    }
    return {dataDisk, width, height, scale, isColorReduced: convertedCells.some((cell) => !cell.isExact), isBackgroundRemoved: background !== TRANSPARENT};
}
