import {countPalettes, decodePalettes, PALETTE_SIZE} from '../palettes';
import {Raster} from './Raster';

/**
 * @param {Uint8Array} bytes A palettes entry.
 * @param {{width: number, height: number}} size In pixels.
 * @returns {Raster} A column for each palette. The top row is the backdrop, which is what shows through color 0 of all of them.
 */
export function renderSwatches(bytes, {width, height}) {
    const palettes = decodePalettes(bytes).slice(0, countPalettes(bytes));
    const getLeft = (index) => Math.round((index * width) / palettes.length);
    const rowHeight = height / PALETTE_SIZE;

    const raster = new Raster(width, height, palettes[0][0]);
    palettes.forEach((palette, index) => {
        for (let value = 1; value < PALETTE_SIZE; value++) {
            raster.fillRect(getLeft(index), value * rowHeight, getLeft(index + 1) - getLeft(index), rowHeight, palette[value]);
        }
    });
    return raster;
}
