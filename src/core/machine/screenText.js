import {getCellAddress} from './Background';
import {DEFAULT_FONT_BASE, FIRST_FONT_CODE} from './defaultFont';
import {SCREEN_COLUMNS, SCREEN_ROWS} from './frame';

function decodeCharacter(character) {
    if (character >= DEFAULT_FONT_BASE) {
        return String.fromCharCode(character - DEFAULT_FONT_BASE + FIRST_FONT_CODE);
    }
    return character === 0 ? ' ' : '~';
}

/**
 * Returns the text in the top-left 20 × 16 cells of BG 0, a string for each row, without trailing spaces or trailing empty rows.
 * Character 0 reads as a space, and any other character outside the font as `~`.
 * @param {Uint8Array} memoryBytes
 * @returns {string[]}
 */
export function readScreenText(memoryBytes) {
    const readRow = (y) => Array.from({length: SCREEN_COLUMNS}, (_, x) => decodeCharacter(memoryBytes[getCellAddress(0, x, y)])).join('');
    const rows = Array.from({length: SCREEN_ROWS}, (_, y) => readRow(y).trimEnd());
    while (rows[rows.length - 1] === '') {
        rows.pop();
    }
    return rows;
}
