import {CHARACTER_SIDE, SHEET_COLUMNS} from 'core/assets/characters';
import {PALETTE_COUNT, PALETTE_SIZE} from 'core/assets/palettes';
import {getFrameLayout} from 'core/machine/frame';
import {Attribute, CHARACTER_BYTES, CHARACTERS_START, COLORS_START} from 'core/machine/registers';
import {REACHABLE_CHARACTER_COUNT} from 'core/machine/video/TileCache';

const COLOR_COUNT = PALETTE_COUNT * PALETTE_SIZE;
const WORD_BYTES = 4;
const CHARACTER_WORDS = CHARACTER_BYTES / WORD_BYTES;
const CHARACTERS_END = CHARACTERS_START + REACHABLE_CHARACTER_COUNT * CHARACTER_BYTES;
const NO_TILE = -1;

function spreadBits(bitOrder) {
    return new Int32Array(new Uint8Array(256 * CHARACTER_SIDE).map((_, index) => ((index >> 3) >> bitOrder[index % CHARACTER_SIDE]) & 1).buffer);
}

// For each byte of a character, two words with one bit in each of their eight pixels.
const PIXEL_WORDS = spreadBits([7, 6, 5, 4, 3, 2, 1, 0]);
const FLIPPED_PIXEL_WORDS = spreadBits([0, 1, 2, 3, 4, 5, 6, 7]);

/**
 * An `ImageGrid` as a square indexed frame, and the `FrameSource` of the display that shows it.
 * An update draws only the 8 × 8 tiles that have changed, so that a live view does not slow the game.
 */
export class GridPicture {
    listeners = new Set();
    characterWords = new Int32Array(REACHABLE_CHARACTER_COUNT * CHARACTER_WORDS);

    /** @param {number} side In pixels. */
    constructor(side) {
        const {stride, colorsStart, byteCount} = getFrameLayout(side, side);
        this.side = side;
        this.stride = stride;
        this.colorsStart = colorsStart;
        this.frame = new Uint8Array(byteCount);
        this.frameWords = new Int32Array(this.frame.buffer);
        /** What each tile shows: its character × 256 + its attributes, or NO_TILE. */
        this.tiles = new Int32Array((side / CHARACTER_SIDE) ** 2).fill(NO_TILE);
    }

    /** @type {import('core/ports/consoleDisplay').FrameSource['subscribeToFrames']} */
    subscribeToFrames(listener) {
        this.listeners.add(listener);
        listener(this.frame);
        return () => this.listeners.delete(listener);
    }

    /**
     * @param {Uint8Array} memory The source of the characters and colors.
     * @param {import('./imageGrids').ImageGrid} grid Its side must be this picture's.
     */
    drawGrid(memory, {columnCount, cellSpan, cells, imageSpans}) {
        const {tiles} = this;
        const changeFlags = this.findChangedCharacters(memory);
        const tileColumnCount = columnCount * cellSpan;
        for (let index = 0; index < columnCount * columnCount; index++) {
            const span = imageSpans ? imageSpans[index] : cellSpan;
            const attributes = cells[2 * index + 1];
            const column = index % columnCount;
            const firstTileIndex = ((index - column) * cellSpan + column) * cellSpan;
            for (let y = 0; y < cellSpan; y++) {
                const rowCharacter = cells[2 * index] + SHEET_COLUMNS * (attributes & Attribute.FLIP_Y ? span - 1 - y : y);
                for (let x = 0; x < cellSpan; x++) {
                    const character = rowCharacter + (attributes & Attribute.FLIP_X ? span - 1 - x : x);
                    const tile = x < span && y < span ? (character << 8) | attributes : NO_TILE;
                    const tileIndex = firstTileIndex + y * tileColumnCount + x;
                    if (tile !== tiles[tileIndex] || (tile !== NO_TILE && changeFlags[character] === 1)) {
                        this.drawTile(memory, tileIndex, tile);
                    }
                }
            }
        }
        this.writeColors(memory);
        this.listeners.forEach((listener) => listener(this.frame));
    }

    /** @private */
    findChangedCharacters(memory) {
        const previousWords = this.characterWords;
        const words = new Int32Array(memory.slice(CHARACTERS_START, CHARACTERS_END).buffer);
        const changeFlags = new Uint8Array(REACHABLE_CHARACTER_COUNT);
        for (let index = words.length - 1; index >= 0; index--) {
            if (words[index] !== previousWords[index]) {
                changeFlags[Math.floor(index / CHARACTER_WORDS)] = 1;
            }
        }
        this.characterWords = words;
        return changeFlags;
    }

    /** @private */
    drawTile(memory, tileIndex, tile) {
        const {frameWords, side, stride} = this;
        const left = (tileIndex * CHARACTER_SIDE) % side;
        const top = Math.floor((tileIndex * CHARACTER_SIDE) / side) * CHARACTER_SIDE;
        const lowAddress = CHARACTERS_START + (tile >> 8) * CHARACTER_BYTES;
        const highAddress = lowAddress + CHARACTER_SIDE;
        const pixelWords = tile & Attribute.FLIP_X ? FLIPPED_PIXEL_WORDS : PIXEL_WORDS;
        // XOR with 7 mirrors a row index from 0 to 7.
        const rowMask = tile & Attribute.FLIP_Y ? CHARACTER_SIDE - 1 : 0;
        const paletteWord = (tile & Attribute.PALETTE) * PALETTE_SIZE * 0x01010101;
        for (let y = CHARACTER_SIDE - 1; y >= 0; y--) {
            const lowIndex = tile === NO_TILE ? 0 : 2 * memory[lowAddress + (y ^ rowMask)];
            const highIndex = tile === NO_TILE ? 0 : 2 * memory[highAddress + (y ^ rowMask)];
            const wordIndex = ((top + y) * stride + left) / WORD_BYTES;
            frameWords[wordIndex] = paletteWord + pixelWords[lowIndex] + 2 * pixelWords[highIndex];
            frameWords[wordIndex + 1] = paletteWord + pixelWords[lowIndex + 1] + 2 * pixelWords[highIndex + 1];
        }
        this.tiles[tileIndex] = tile;
    }

    /**
     * A transparent pixel selects the first color of its palette, so each of those becomes the backdrop.
     * @private
     */
    writeColors(memory) {
        const colors = memory
            .subarray(COLORS_START, COLORS_START + COLOR_COUNT)
            .map((color, index) => (index % PALETTE_SIZE === 0 ? memory[COLORS_START] : color));
        for (let y = 0; y < this.side; y++) {
            this.frame.set(colors, this.colorsStart + y * COLOR_COUNT);
        }
    }
}
