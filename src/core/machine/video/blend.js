import {SCREEN_LAYOUT, SCREEN_WIDTH} from '../frame';

// Each flag of a pixel, repeated for the four pixels of a word.
const PRIORITY_FLAGS = 0x20202020;
const OPAQUE_FLAGS = 0x40404040;
// 0x7f / 0x40: multiplying by it widens each flag in bit 6 to a mask of its pixel.
const FLAG_TO_MASK = 1.984375;
const PRIORITY_TO_MASK = 2 * FLAG_TO_MASK;
const TARGET_STRIDE = SCREEN_LAYOUT.stride / 4;

/** Draws the opaque pixels of one row, but takes the pixel of `planes` in place of each one that lacks priority where `planes` has it. */
function blendRowByPriority(target, start, end, source, sourceOffset, planes) {
    for (let index = start; index < end; index++) {
        const front = source[index + sourceOffset];
        if (front > 0) {
            const back = planes[index];
            const hiddenMask = (back & ~front & PRIORITY_FLAGS) * PRIORITY_TO_MASK;
            const opaqueMask = (front & OPAQUE_FLAGS) * FLAG_TO_MASK;
            target[index] = (target[index] & ~opaqueMask) + ((front ^ ((front ^ back) & hiddenMask)) & opaqueMask);
        }
    }
}

/**
 * Draws the opaque pixels of `source` over a screen rectangle, which is widened to whole words and clipped to the screen's width.
 * @param {Int32Array} target Words in the layout of the frame.
 * @param {number} left
 * @param {number} right
 * @param {number} top
 * @param {number} bottom
 * @param {Int32Array} source Its words must line up with those of the screen.
 * @param {number} sourceOrigin The index in `source` that corresponds to the screen's top-left word. It may lie outside the array.
 * @param {number} sourceStride Words from one row of `source` to the next.
 * @param {Int32Array | null} planes The composed planes, if they may have a pixel with priority in the rectangle.
 */
export function blendRectangle(target, left, right, top, bottom, source, sourceOrigin, sourceStride, planes) {
    const allFlags = OPAQUE_FLAGS;
    const flagToMask = FLAG_TO_MASK;
    const firstColumn = left > 0 ? left >> 2 : 0;
    const columnCount = ((right < SCREEN_WIDTH ? right + 3 : SCREEN_WIDTH) >> 2) - firstColumn;
    const end = columnCount > 0 ? bottom * TARGET_STRIDE : 0;
    const rowGap = TARGET_STRIDE - columnCount;
    const offsetStep = sourceStride - TARGET_STRIDE;
    let index = top * TARGET_STRIDE + firstColumn;
    let sourceOffset = sourceOrigin + top * offsetStep;
    if (planes !== null) {
        for (; index < end; index += TARGET_STRIDE, sourceOffset += offsetStep) {
            blendRowByPriority(target, index, index + columnCount, source, sourceOffset, planes);
        }
        return;
    }
    // Hermes copies each variable that an inner `for` declares in every iteration, so the rows share `index`.
    for (; index < end; index += rowGap, sourceOffset += offsetStep) {
        const rowEnd = index + columnCount;
        do {
            const front = source[index + sourceOffset];
            if (front > 0) {
                target[index] = front + (target[index] & ((allFlags - (front & allFlags)) * flagToMask));
            }
        } while (++index < rowEnd);
    }
}
