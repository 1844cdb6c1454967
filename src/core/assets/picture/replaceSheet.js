import {findMinimum} from '../arrays';
import {createPaletteLookup, getRelatedPalettes} from '../assetEntries';
import {CHARACTER_SIDE, SHEET_COLUMNS, decodeCharacter, encodeSheet} from '../characters';
import {convertCellToValues, countCellColors, measurePaletteError} from './cellColors';
import {PictureError, PictureErrorCode} from './PictureError';
import {readPictureCells} from './readPictureCells';

const SHEET_SIDE = SHEET_COLUMNS * CHARACTER_SIDE;

/**
 * The inverse of `exportSheetPng`: reads a picture as the whole of an entry, in the palettes that the disk already has.
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @param {import('core/program/dataDisk').RomEntry} entry Characters or a font.
 * @param {Uint8Array} pngBytes
 * @returns {{entry: import('core/program/dataDisk').RomEntry, isColorReduced: boolean}}
 * @throws {PictureError}
 */
export function replaceSheet(disk, entry, pngBytes) {
    const {width, height, columnCount, cells, background} = readPictureCells(pngBytes, {minWidth: SHEET_SIDE});
    if (Math.max(width, height) > SHEET_SIDE) {
        throw new PictureError(PictureErrorCode.TOO_MANY_CHARACTERS, {width, height, maxSide: SHEET_SIDE});
    }
    const palettes = getRelatedPalettes(disk, entry);
    const getPaletteIndex = createPaletteLookup(disk, entry);
    const characters = [];
    let isColorReduced = false;

    cells.forEach((cell, cellIndex) => {
        const character = Math.floor(cellIndex / columnCount) * SHEET_COLUMNS + (cellIndex % columnCount);
        const histogram = countCellColors(cell, background);
        const exportPalette = palettes[getPaletteIndex(character)];
        const palette = findMinimum([exportPalette, ...palettes], (candidate) => measurePaletteError(histogram, candidate));
        // A palette may have one color twice. A pixel that looks unchanged keeps its value, so that a round trip loses nothing.
        const oldValues = decodeCharacter(entry.bytes, character);
        const isUnchanged = (pixelIndex) => oldValues[pixelIndex] > 0 && palette[oldValues[pixelIndex]] === cell[pixelIndex];
        characters[character] = convertCellToValues(cell, histogram, palette).map((value, index) => (isUnchanged(index) ? oldValues[index] : value));
        isColorReduced ||= measurePaletteError(histogram, palette) > 0;
    });
    return {entry: {...entry, bytes: encodeSheet(characters)}, isColorReduced};
}
