import {Attribute, CELL_BYTES, MAP_HEADER_BYTES} from 'core/machine/registers';
import {SHEET_COLUMNS} from './characters';

const LARGE_CELL_OFFSETS = [0, 1, SHEET_COLUMNS, SHEET_COLUMNS + 1];

/**
 * @typedef {object} CellMap
 * @property {number} width In cells.
 * @property {number} height
 * @property {1 | 2} cellSpan The side of a cell in characters.
 * @property {Uint8Array} cells A character and an attributes byte for each cell, row by row.
 * @property {boolean} isExact Whether the entry ends with the last cell.
 */

/**
 * @param {Uint8Array} bytes
 * @returns {CellMap | null} A view of `bytes`, or null if they do not start with the header of a map that they hold whole.
 */
export function decodeMap(bytes) {
    const [, cellSizeFlag, width = 0, height = 0] = bytes;
    const end = MAP_HEADER_BYTES + width * height * CELL_BYTES;
    if (width * height === 0 || end > bytes.length) {
        return null;
    }
    return {width, height, cellSpan: cellSizeFlag === 1 ? 2 : 1, cells: bytes.subarray(MAP_HEADER_BYTES, end), isExact: end === bytes.length};
}

/**
 * @param {CellMap} map
 * @param {number} column
 * @param {number} row
 * @returns {{character: number, attributes: number}}
 */
export function getCell({width, cells}, column, row) {
    const offset = (row * width + column) * CELL_BYTES;
    return {character: cells[offset], attributes: cells[offset + 1]};
}

/**
 * @param {CellMap} map
 * @returns {{character: number, palette: number}[]} The combinations that the map shows. A large cell shows four characters.
 */
export function listCharacterUses({cells, cellSpan}) {
    const keys = new Set();
    for (let offset = cells.length - CELL_BYTES; offset >= 0; offset -= CELL_BYTES) {
        keys.add((cells[offset] << 8) | (cells[offset + 1] & Attribute.PALETTE));
    }
    const characterOffsets = cellSpan === 2 ? LARGE_CELL_OFFSETS : [0];
    return [...keys].flatMap((key) => characterOffsets.map((offset) => ({character: (key >> 8) + offset, palette: key & Attribute.PALETTE})));
}

/**
 * @param {Uint8Array} bytes A map with its header.
 * @param {(use: {character: number, palette: number}) => {character: number, palette: number}} renumberCell
 * @returns {Uint8Array} A copy with the same flips and priorities.
 */
export function renumberMap(bytes, renumberCell) {
    const renumberedBytes = bytes.slice();
    const {cells} = decodeMap(renumberedBytes);
    for (let offset = cells.length - CELL_BYTES; offset >= 0; offset -= CELL_BYTES) {
        const {character, palette} = renumberCell({character: cells[offset], palette: cells[offset + 1] & Attribute.PALETTE});
        cells[offset] = character;
        cells[offset + 1] = (cells[offset + 1] & ~Attribute.PALETTE) | palette;
    }
    return renumberedBytes;
}
