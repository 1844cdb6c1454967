// Each flag of a pixel, repeated for the four pixels of a word.
const PRIORITY_FLAGS = 0x20202020;
const OPAQUE_FLAGS = 0x40404040;
// 0x7f / 0x40: multiplying by it widens each flag in bit 6 to a mask of its pixel.
const FLAG_TO_MASK = 1.984375;

/**
 * Draws the words of `source` from `sourceStart` on over the words of `target` from `start` up to `end`.
 * @typedef {(target: Int32Array, start: number, end: number, source: Int32Array, sourceStart: number) => void} BlendRow
 */

/** @type {BlendRow} Draws every opaque pixel. This is the fastest of the three. */
export function blendOpaqueRow(target, start, end, source, sourceStart) {
    const allFlags = OPAQUE_FLAGS;
    for (let index = start, sourceIndex = sourceStart; index < end; index++, sourceIndex++) {
        const front = source[sourceIndex];
        if (front > 0) {
            const transparentFlags = allFlags - (front & allFlags);
            target[index] = transparentFlags > 0 ? front + (target[index] & (transparentFlags * FLAG_TO_MASK)) : front;
        }
    }
}

/** @type {BlendRow} Draws an opaque pixel unless the target has priority and the pixel has none. */
export function blendPlaneRow(target, start, end, source, sourceStart) {
    blendByPriority(target, start, end, source, sourceStart, 0);
}

/** @type {BlendRow} Like `blendPlaneRow`, but only the first sprite that is opaque at a position counts, whether it is drawn or not. */
export function blendSpriteRow(target, start, end, source, sourceStart) {
    blendByPriority(target, start, end, source, sourceStart, OPAQUE_FLAGS);
}

function blendByPriority(target, start, end, source, sourceStart, spriteFlags) {
    for (let index = start, sourceIndex = sourceStart; index < end; index++, sourceIndex++) {
        const front = source[sourceIndex];
        if (front > 0) {
            const back = target[index];
            const hiddenFlags = (back >> 1) | ((back & ~front & PRIORITY_FLAGS) << 1);
            const mask = (front & OPAQUE_FLAGS & ~hiddenFlags) * FLAG_TO_MASK;
            target[index] = (back & ~mask) | (front & mask) | ((front & spriteFlags) << 1);
        }
    }
}
