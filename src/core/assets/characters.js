import {listIndices} from 'core/arrays';
import {CHARACTER_BYTES} from 'core/machine/registers';

// A sheet is the bytes of a characters entry. Characters past its end are blank.

/** Width and height of a character in pixels. */
export const CHARACTER_SIDE = 8;
/** Characters in a row of a sheet. A sprite or cell that is larger than one character continues on the next row. */
export const SHEET_COLUMNS = 16;
/** Width and height of a whole sheet in pixels. */
export const SHEET_SIDE = SHEET_COLUMNS * CHARACTER_SIDE;
/** Characters in character memory. */
export const CHARACTER_COUNT = 256;

/**
 * @param {Uint8Array} sheet
 * @param {number} character
 * @returns {Uint8Array} A view of the character's bytes, which is shorter at the end of `sheet`.
 */
export function getCharacterBytes(sheet, character) {
    return sheet.subarray(character * CHARACTER_BYTES, (character + 1) * CHARACTER_BYTES);
}

/**
 * @param {Uint8Array} sheet
 * @param {number} character
 * @returns {Uint8Array} The 64 pixel values, 0 to 3, row by row.
 */
export function decodeCharacter(sheet, character) {
    const values = new Uint8Array(CHARACTER_SIDE * CHARACTER_SIDE);
    for (let y = 0; y < CHARACTER_SIDE; y++) {
        const lowBits = sheet[character * CHARACTER_BYTES + y] ?? 0;
        const highBits = sheet[character * CHARACTER_BYTES + CHARACTER_SIDE + y] ?? 0;
        for (let x = 0; x < CHARACTER_SIDE; x++) {
            values[y * CHARACTER_SIDE + x] = ((lowBits >> (7 - x)) & 1) | (((highBits >> (7 - x)) & 1) << 1);
        }
    }
    return values;
}

/**
 * @param {(Uint8Array | undefined)[]} characters Pixel values by character index, as from `decodeCharacter`. A missing one is blank.
 * @returns {Uint8Array} A sheet without trailing blank characters, which would overwrite the font.
 */
export function encodeSheet(characters) {
    const sheet = new Uint8Array(characters.length * CHARACTER_BYTES);
    characters.forEach((values, character) => {
        values?.forEach((value, pixelIndex) => {
            const offset = character * CHARACTER_BYTES + Math.floor(pixelIndex / CHARACTER_SIDE);
            const shift = 7 - (pixelIndex % CHARACTER_SIDE);
            sheet[offset] |= (value & 1) << shift;
            sheet[offset + CHARACTER_SIDE] |= (value >> 1) << shift;
        });
    });
    return sheet.slice(0, ((listDrawnCharacters(sheet).at(-1) ?? -1) + 1) * CHARACTER_BYTES);
}

/**
 * @param {Uint8Array} sheet
 * @returns {number[]} The characters that are not blank, ascending. Bytes past character 255 are ignored.
 */
export function listDrawnCharacters(sheet) {
    const characterCount = Math.min(CHARACTER_COUNT, Math.ceil(sheet.length / CHARACTER_BYTES));
    return listIndices(characterCount).filter((character) => getCharacterBytes(sheet, character).some(Boolean));
}
