// A pixel is a byte: the color in bits 0-1, the palette in bits 2-4, priority in bit 5 and opacity in bit 6. Bit 7 is set in the frame
// once a sprite is opaque at that position. A transparent pixel is 0, which selects the backdrop.
// A word is four pixels, with the leftmost one in the low byte.

/** The flag of an opaque pixel. */
export const OPAQUE_PIXEL = 0x40;
/** The bits of a pixel that a tile can set. */
export const PIXEL_MASK = 0x7f;
/** Multiplying a pixel by this repeats it in all four bytes of a word. */
export const EACH_PIXEL = 0x01010101;

const PRIORITY_FLAGS = 0x20202020;
const OPAQUE_FLAGS = 0x40404040;
const OPAQUE_SHIFT = 6;
const SCREEN_WORDS = 40;

/** A bitmap of pixels, with views for copying one, four or eight of them at a time. */
export class Bitmap {
    /**
     * @param {number} stride Bytes from one row to the next, a multiple of 8.
     * @param {number} height
     * @param {number} [origin] Bytes before the first row, a multiple of 8.
     */
    constructor(stride, height, origin = 0) {
        this.stride = stride;
        this.height = height;
        this.origin = origin;
        this.bytes = new Uint8Array(origin + stride * height);
        this.words = new Int32Array(this.bytes.buffer);
        // Eight pixels within PIXEL_MASK never form a NaN, so copying them as one double preserves every bit.
        this.octets = new Float64Array(this.bytes.buffer);
    }

    /** Returns a view of the first `width` pixels of each row, so that `set` can copy a row without an allocation. */
    createRowViews(width) {
        const {bytes, origin, stride} = this;
        return Array.from({length: this.height}, (_, y) => bytes.subarray(origin + y * stride, origin + y * stride + width));
    }
}

/**
 * Draws a rectangle of `source` over the screen lines from `top` up to `bottom` of `target`, clipped to the screen's width.
 * An opaque pixel is drawn unless the target has priority and the source has none, or an earlier sprite is opaque there.
 * @param {Bitmap} target
 * @param {number} x Screen position of the left edge.
 * @param {number} top
 * @param {number} bottom
 * @param {Bitmap} source
 * @param {number} sourceOffset Byte offset of the top-left pixel, a multiple of 4.
 * @param {number} width A multiple of 4.
 * @param {boolean} isSprite
 */
export function blendRectangle(target, x, top, bottom, source, sourceOffset, width, isSprite) {
    const targetWords = target.words;
    const sourceWords = source.words;
    const targetStride = target.stride >> 2;
    const sourceStride = source.stride >> 2;
    const spriteFlags = isSprite ? OPAQUE_FLAGS : 0;
    // Unless `x` is a multiple of 4, a source word straddles two target words, and its last pixels carry over to the second one.
    const shift = (x & 3) << 3;
    const carryShift = 32 - shift;
    const firstColumn = x < 0 ? 0 : x >> 2;
    const endColumn = (x + width + 3) >> 2;
    const columnCount = (endColumn < SCREEN_WORDS ? endColumn : SCREEN_WORDS) - firstColumn;
    const clippedCount = firstColumn - (x >> 2);
    const sourceCount = (width >> 2) - clippedCount;
    const hasClippedCarry = clippedCount > 0 && shift !== 0;

    let targetRow = (target.origin >> 2) + top * targetStride + firstColumn;
    let sourceRow = (sourceOffset >> 2) + clippedCount;
    for (let rowCount = bottom - top; rowCount > 0; rowCount--, targetRow += targetStride, sourceRow += sourceStride) {
        let carry = hasClippedCarry ? sourceWords[sourceRow - 1] >>> carryShift : 0;
        for (let column = 0; column < columnCount; column++) {
            const sourceWord = column < sourceCount ? sourceWords[sourceRow + column] : 0;
            let front = sourceWord;
            if (shift !== 0) {
                front = (sourceWord << shift) | carry;
                carry = sourceWord >>> carryShift;
            }
            if (front !== 0) {
                const back = targetWords[targetRow + column];
                const hidden = (back >> 1) | ((back & ~front & PRIORITY_FLAGS) << 1);
                const mask = ((front & OPAQUE_FLAGS & ~hidden) >> OPAQUE_SHIFT) * PIXEL_MASK;
                targetWords[targetRow + column] = (back ^ ((back ^ front) & mask)) | ((front & spriteFlags) << 1);
            }
        }
    }
}
