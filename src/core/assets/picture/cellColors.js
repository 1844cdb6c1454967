import {findMinimum} from 'core/arrays';
import {getColorDistances} from '../palettes';
import {TRANSPARENT} from './decodePicture';

const OPAQUE_VALUES = [1, 2, 3];

/** @typedef {{color: number, count: number}[]} Histogram The opaque colors of a cell, most frequent first. */
/** @typedef {import('../palettes').Palette} Palette */

/**
 * @param {Uint8Array} cell
 * @param {number} background A color that counts as transparent.
 * @returns {Histogram}
 */
export function countCellColors(cell, background) {
    const counts = new Map();
    cell.forEach((color) => counts.set(color, (counts.get(color) ?? 0) + 1));
    counts.delete(TRANSPARENT);
    counts.delete(background);
    return Array.from(counts, ([color, count]) => ({color, count})).sort((first, second) => second.count - first.count);
}

/**
 * @param {Histogram} histogram
 * @param {Palette} palette
 * @returns {number} 0 if `palette` has all the cell's colors, and more the worse it shows them.
 */
export function measurePaletteError(histogram, palette) {
    return histogram.reduce((error, {color, count}) => {
        const distances = getColorDistances(color);
        return error + count * Math.min(distances[palette[1]], distances[palette[2]], distances[palette[3]]);
    }, 0);
}

/**
 * @param {Uint8Array} cell
 * @param {Histogram} histogram Of `cell`.
 * @param {Palette} palette
 * @returns {Uint8Array} The pixel value whose color is closest, for each pixel.
 */
export function convertCellToValues(cell, histogram, palette) {
    const valuesByColor = new Uint8Array(TRANSPARENT + 1);
    for (const {color} of histogram) {
        valuesByColor[color] = findMinimum(OPAQUE_VALUES, (value) => getColorDistances(color)[palette[value]]);
    }
    return cell.map((color) => valuesByColor[color]);
}
