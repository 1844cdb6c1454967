import {listIndices} from 'core/arrays';
import {SYSTEM_PALETTE} from 'core/machine/frame';
import {DEFAULT_COLORS} from 'core/machine/startUp';

/** @typedef {number[]} Palette Four indices of SYSTEM_PALETTE. The first shows only in palette 0, as the backdrop. */

/** Number of palettes that the console has. */
export const PALETTE_COUNT = 8;
/** Colors in a palette. */
export const PALETTE_SIZE = 4;

/**
 * @param {Uint8Array} [bytes] A palettes entry.
 * @returns {Palette[]} All eight, with the start-up colors wherever `bytes` has none.
 */
export function decodePalettes(bytes = new Uint8Array(0)) {
    const colors = DEFAULT_COLORS.map((defaultColor, index) => (bytes[index] ?? defaultColor) % SYSTEM_PALETTE.length);
    return listIndices(PALETTE_COUNT).map((index) => colors.slice(index * PALETTE_SIZE, (index + 1) * PALETTE_SIZE));
}

/**
 * @param {Uint8Array} bytes A palettes entry.
 * @returns {number} How many of the eight palettes it defines.
 */
export function countPalettes(bytes) {
    return Math.min(PALETTE_COUNT, Math.ceil(bytes.length / PALETTE_SIZE));
}

const distanceRows = [];

function computeDistances([red, green, blue]) {
    return SYSTEM_PALETTE.map((other) => 3 * (red - other[0]) ** 2 + 4 * (green - other[1]) ** 2 + 2 * (blue - other[2]) ** 2);
}

/**
 * @param {number} color An index of SYSTEM_PALETTE.
 * @returns {number[]} Its squared distance from each of the 64 colors, with each channel weighted by the eye's sensitivity to it.
 */
export function getColorDistances(color) {
    distanceRows[color] ??= computeDistances(SYSTEM_PALETTE[color]);
    return distanceRows[color];
}
