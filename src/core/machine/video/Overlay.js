import {SCREEN_WIDTH} from '../frame';

// Holds a row of 16 × 16 cells.
const CAPACITY_BYTES = 0x2100;

/**
 * An image that is drawn over screen lines a word at a time. `load` copies it so that its words line up with the screen's,
 * which on Hermes is far cheaper than shifting each word.
 */
export class Overlay {
    constructor() {
        this.bytes = new Uint8Array(CAPACITY_BYTES);
        this.words = new Int32Array(this.bytes.buffer);
        this.wordStride = 0;
        this.y = 0;
    }

    /** Takes an image whose top-left pixel is at screen position (`x`, `y`). Each of its rows must end with at least 3 transparent pixels. */
    load(pixels, stride, x, y) {
        this.words[0] = 0;
        this.bytes.set(pixels, x & 3);
        this.wordStride = stride >> 2;
        this.y = y;
    }

    /**
     * Draws the part of the image within a screen rectangle, which is widened to whole words and clipped to the screen's width.
     * @param {import('./Bitmap').Bitmap} target
     * @param {number} x The position given to `load`, plus any multiple of 4.
     * @param {import('./blendRow').BlendRow} blendRow
     */
    draw(target, x, left, right, top, bottom, blendRow) {
        const {words, wordStride} = this;
        const targetWords = target.words;
        const targetStride = target.stride >> 2;
        const firstColumn = left < 0 ? 0 : left >> 2;
        const columnCount = ((right < SCREEN_WIDTH ? right + 3 : SCREEN_WIDTH) >> 2) - firstColumn;
        const targetEnd = (target.origin >> 2) + bottom * targetStride;
        let targetRow = (target.origin >> 2) + top * targetStride + firstColumn;
        let sourceRow = (top - this.y) * wordStride + firstColumn - (x >> 2);

        for (; targetRow < targetEnd; targetRow += targetStride, sourceRow += wordStride) {
            blendRow(targetWords, targetRow, targetRow + columnCount, words, sourceRow);
        }
    }
}
