import {SCREEN_WIDTH} from '../frame';

// Each flag of a pixel, repeated for the four pixels of a word.
const PRIORITY_FLAGS = 0x20202020;
const OPAQUE_FLAGS = 0x40404040;
// 0x7f / 0x40: multiplying by it widens each opaque flag to a mask of its pixel.
const FLAG_TO_MASK = 1.984375;
// Holds a row of 16 × 16 cells.
const CAPACITY_BYTES = 0x2100;

/** How an opaque pixel of an overlay meets the target. */
export const BlendMode = Object.freeze({
    /** It is always drawn. This is the fastest mode. */
    REPLACE: 0,
    /** It is drawn unless the target has priority and it has none. */
    PLANE: 1,
    /** Like PLANE, but only the first sprite that is opaque at a position counts, drawn or not. */
    SPRITE: 2,
});
const {REPLACE, SPRITE} = BlendMode;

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
     * @param {number} mode A `BlendMode`.
     */
    draw(target, x, left, right, top, bottom, mode) {
        const {words, wordStride} = this;
        const targetWords = target.words;
        const targetStride = target.stride >> 2;
        const firstColumn = left < 0 ? 0 : left >> 2;
        const columnCount = ((right < SCREEN_WIDTH ? right + 3 : SCREEN_WIDTH) >> 2) - firstColumn;
        const targetEnd = (target.origin >> 2) + bottom * targetStride;
        let targetRow = (target.origin >> 2) + top * targetStride + firstColumn;
        let sourceRow = (top - this.y) * wordStride + firstColumn - (x >> 2);

        for (; targetRow < targetEnd; targetRow += targetStride, sourceRow += wordStride) {
            if (mode !== REPLACE) {
                blendRowByPriority(targetWords, targetRow, words, sourceRow, columnCount, mode === SPRITE ? OPAQUE_FLAGS : 0);
                continue;
            }
            for (let index = targetRow, end = targetRow + columnCount, distance = sourceRow - targetRow; index < end; index++) {
                const front = words[index + distance];
                if (front !== 0) {
                    const opaqueFlags = front & OPAQUE_FLAGS;
                    targetWords[index] = opaqueFlags === OPAQUE_FLAGS ? front : front + (targetWords[index] & ((OPAQUE_FLAGS - opaqueFlags) * FLAG_TO_MASK));
                }
            }
        }
    }
}

function blendRowByPriority(targetWords, targetRow, sourceWords, sourceRow, columnCount, spriteFlags) {
    for (let index = targetRow, end = targetRow + columnCount, distance = sourceRow - targetRow; index < end; index++) {
        const front = sourceWords[index + distance];
        if (front !== 0) {
            const back = targetWords[index];
            const hiddenFlags = (back >> 1) | ((back & ~front & PRIORITY_FLAGS) << 1);
            const mask = (front & OPAQUE_FLAGS & ~hiddenFlags) * FLAG_TO_MASK;
            targetWords[index] = (back & ~mask) | (front & mask) | ((front & spriteFlags) << 1);
        }
    }
}
