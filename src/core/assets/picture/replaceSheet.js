import {findMinimum} from 'core/arrays';
import {CHARACTER_BYTES} from 'core/machine/registers';
import {EntryIndex} from 'core/machine/Rom';
import {createPaletteLookup, getRelatedPalettes} from '../assetEntries';
import {CHARACTER_COUNT, CHARACTER_SIDE, decodeCharacter, encodeSheet, SHEET_COLUMNS, SHEET_SIDE} from '../characters';
import {convertCellToValues, countCellColors, measurePaletteError} from './cellColors';
import {PictureError, PictureErrorCode} from './PictureError';
import {readPictureCells} from './readPictureCells';

const SHEET_BYTES = CHARACTER_COUNT * CHARACTER_BYTES;
const FONT_HEIGHT = 4 * CHARACTER_SIDE;

/**
 * Code may copy a fixed length from an entry, so it keeps its size and whatever follows character 255. The main sheet may shrink, because
 * start-up would copy its blank characters over the font.
 */
function buildEntryBytes(entry, sheet) {
    if (entry.index === EntryIndex.CHARACTERS && entry.bytes.length <= SHEET_BYTES) {
        return sheet;
    }
    const bytes = new Uint8Array(Math.max(entry.bytes.length, sheet.length));
    bytes.set(entry.bytes);
    bytes.fill(0, 0, SHEET_BYTES).set(sheet);
    return bytes;
}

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
    const maxHeight = entry.index === EntryIndex.FONT && entry.comment === 'FONT' ? FONT_HEIGHT : SHEET_SIDE;
    if (width > SHEET_SIDE || height > maxHeight) {
        throw new PictureError(PictureErrorCode.TOO_MANY_CHARACTERS, {width, height, maxWidth: SHEET_SIDE, maxHeight});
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
    return {entry: {...entry, bytes: buildEntryBytes(entry, encodeSheet(characters))}, isColorReduced};
}
