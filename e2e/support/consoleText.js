import {listIndices} from 'core/arrays';
import {DEFAULT_FONT, FIRST_FONT_CODE} from 'core/machine/defaultFont';
import {SCREEN_COLUMNS, SCREEN_ROWS} from 'core/machine/frame';

const CELL_SIZE = 8;
const GLYPH_BYTES = 16;
const TRANSPARENT_VALUE = 0;
const SHADOW_VALUE = 3;

const mapCell = (readPixel) => listIndices(CELL_SIZE).flatMap((y) => listIndices(CELL_SIZE).map((x) => readPixel(x, y)));

function readGlyph(glyphIndex) {
    const readBit = (offset, x) => (DEFAULT_FONT[glyphIndex * GLYPH_BYTES + offset] >> (CELL_SIZE - 1 - x)) & 1;
    return {character: String.fromCharCode(FIRST_FONT_CODE + glyphIndex), values: mapCell((x, y) => readBit(y, x) + 2 * readBit(y + CELL_SIZE, x))};
}

const countOpaquePixels = ({values}) => values.filter((value) => value !== TRANSPARENT_VALUE).length;

// Largest first, because a small glyph can match part of a larger one. The space comes last and matches every cell.
const GLYPHS = listIndices(DEFAULT_FONT.length / GLYPH_BYTES)
    .map(readGlyph)
    .sort((first, second) => countOpaquePixels(second) - countOpaquePixels(first));

// Each of a glyph's pixel values must have one colour, and only its shadow may share a colour with the background.
function matchesGlyph(colors, {values}) {
    const backgroundColors = new Set(colors.filter((_, index) => values[index] === TRANSPARENT_VALUE));
    return values.every((value, index) => {
        const isUniform = colors[index] === colors[values.indexOf(value)];
        return value === TRANSPARENT_VALUE || (isUniform && (value === SHADOW_VALUE || !backgroundColors.has(colors[index])));
    });
}

function decodeCell(pixels, column, row) {
    const colors = mapCell((x, y) => pixels[row * CELL_SIZE + y][column * CELL_SIZE + x]);
    return new Set(colors).size === 1 ? ' ' : GLYPHS.find((glyph) => matchesGlyph(colors, glyph)).character;
}

/**
 * Recognises the default font in the cells of a picture.
 * @param {number[][]} pixels Colours by y, then x.
 * @returns {string} One line for each row, without trailing spaces or trailing empty lines. Any other cell reads as a space.
 */
export function decodeConsoleText(pixels) {
    const decodeRow = (row) => listIndices(SCREEN_COLUMNS).map((column) => decodeCell(pixels, column, row));
    return listIndices(SCREEN_ROWS)
        .map((row) => decodeRow(row).join('').trimEnd())
        .join('\n')
        .trimEnd();
}
