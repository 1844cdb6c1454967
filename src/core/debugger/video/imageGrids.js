import {listIndices} from 'core/arrays';
import {CHARACTER_COUNT, CHARACTER_SIDE, SHEET_COLUMNS} from 'core/assets/characters';
import {readScrollOffset} from 'core/machine/Display';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {
    Attribute,
    DISPLAY_REGISTER,
    DisplayFlag,
    PLANE_BYTES,
    PLANE_SIDE,
    PLANES_START,
    SIZE_SHIFT,
    SPRITE_BYTES,
    SPRITE_COUNT,
    SPRITE_OFFSET,
    SPRITES_START,
} from 'core/machine/registers';

/**
 * A square grid of images, as video memory describes them.
 * @typedef {object} ImageGrid
 * @property {number} columnCount Also the number of rows.
 * @property {number} cellSpan The side of a grid cell, in characters.
 * @property {Uint8Array} cells For each cell, a character and its attributes.
 * @property {number[]} [imageSpans] The side of each cell's image, if it can be less than `cellSpan`.
 */

/**
 * @param {ImageGrid} grid
 * @returns {number} Its side in pixels.
 */
export function getGridSide({columnCount, cellSpan}) {
    return columnCount * cellSpan * CHARACTER_SIDE;
}

/**
 * @param {ImageGrid} grid
 * @param {number} index
 * @returns {ImageGrid} That cell alone.
 */
export function extractGridCell({cellSpan, cells, imageSpans}, index) {
    return {columnCount: 1, cellSpan, cells: cells.subarray(2 * index, 2 * index + 2), imageSpans: imageSpans && [imageSpans[index]]};
}

/**
 * @param {ImageGrid} grid
 * @param {number} index
 * @returns {{character: number, palette: number, flipX: number, flipY: number, priority: number}} With the values that BASIC uses.
 */
export function readGridCell({cells}, index) {
    const attributes = cells[2 * index + 1];
    const readBit = (mask) => Math.sign(attributes & mask);
    return {
        character: cells[2 * index],
        palette: attributes & Attribute.PALETTE,
        flipX: readBit(Attribute.FLIP_X),
        flipY: readBit(Attribute.FLIP_Y),
        priority: readBit(Attribute.PRIORITY),
    };
}

function findCharacterPalettes(memory) {
    const palettes = new Uint8Array(CHARACTER_COUNT);
    for (const {columnCount, cellSpan, cells, imageSpans} of [readPlaneGrid(memory, 1), readPlaneGrid(memory, 0), readSpriteGrid(memory)]) {
        for (let index = 0; index < columnCount * columnCount; index++) {
            const span = imageSpans ? imageSpans[index] : cellSpan;
            for (let y = 0; y < span; y++) {
                for (let x = 0; x < span; x++) {
                    palettes[cells[2 * index] + y * SHEET_COLUMNS + x] = cells[2 * index + 1] & Attribute.PALETTE;
                }
            }
        }
    }
    return palettes;
}

/**
 * @param {Uint8Array} memory
 * @param {number | null} palette Null gives each character the palette of a cell or sprite that shows it, or else palette 0.
 * @returns {ImageGrid} All characters.
 */
export function readCharacterGrid(memory, palette) {
    const palettes = palette === null ? findCharacterPalettes(memory) : new Uint8Array(CHARACTER_COUNT).fill(palette);
    const cells = new Uint8Array(2 * CHARACTER_COUNT).map((_, offset) => (offset % 2 === 0 ? offset >> 1 : palettes[offset >> 1]));
    return {columnCount: SHEET_COLUMNS, cellSpan: 1, cells};
}

/**
 * @param {Uint8Array} memory
 * @param {number} plane
 * @returns {ImageGrid}
 */
export function readPlaneGrid(memory, plane) {
    const start = PLANES_START + plane * PLANE_BYTES;
    const hasLargeCells = (memory[DISPLAY_REGISTER] & (DisplayFlag.BG0_LARGE_CELLS << plane)) !== 0;
    return {columnCount: PLANE_SIDE, cellSpan: hasLargeCells ? 2 : 1, cells: memory.subarray(start, start + PLANE_BYTES)};
}

/**
 * @param {Uint8Array} memory
 * @param {number} plane
 * @returns {{x: number, y: number, width: number, height: number}[]} The screen within the plane, then its copies that wrap around the edges.
 */
export function listVisibleRects(memory, plane) {
    const side = getGridSide(readPlaneGrid(memory, plane));
    const listStarts = (offset, length) => ((offset % side) + length > side ? [offset % side, (offset % side) - side] : [offset % side]);
    return listStarts(readScrollOffset(memory, 2 * plane + 1), SCREEN_HEIGHT).flatMap((y) =>
        listStarts(readScrollOffset(memory, 2 * plane), SCREEN_WIDTH).map((x) => ({x, y, width: SCREEN_WIDTH, height: SCREEN_HEIGHT})),
    );
}

/**
 * @param {Uint8Array} memory
 * @param {number} index
 * @returns {{x: number, y: number, character: number, attributes: number, span: number, isOff: boolean}} `span` is its side in characters.
 */
export function readSprite(memory, index) {
    const address = SPRITES_START + index * SPRITE_BYTES;
    const [x, y, character, attributes] = memory.subarray(address, address + SPRITE_BYTES);
    return {x: x - SPRITE_OFFSET, y: y - SPRITE_OFFSET, character, attributes, span: (attributes >> SIZE_SHIFT) + 1, isOff: x === 0 && y === 0};
}

/**
 * @param {Uint8Array} memory
 * @returns {ImageGrid} The sprites by index, in cells that fit the largest. One that is off has no image.
 */
export function readSpriteGrid(memory) {
    const sprites = listIndices(SPRITE_COUNT).map((index) => readSprite(memory, index));
    return {
        columnCount: Math.sqrt(SPRITE_COUNT),
        cellSpan: Math.max(...sprites.map(({span}) => span)),
        cells: Uint8Array.from(sprites.flatMap(({character, attributes}) => [character, attributes])),
        imageSpans: sprites.map(({span, isOff}) => (isOff ? 0 : span)),
    };
}
