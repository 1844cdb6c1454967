import {hasPngSignature} from 'fast-png';
import {listIndices} from 'core/arrays';
import {PictureError, PictureErrorCode} from './PictureError';
import {decodePngPasses} from './pngPasses';

/** The color of a transparent pixel of a `Picture`. */
export const TRANSPARENT = 64;

/**
 * @typedef {object} Picture
 * @property {number} width
 * @property {number} height
 * @property {Uint8Array} pixels Indices of SYSTEM_PALETTE, or `TRANSPARENT`, row by row.
 */

const MIN_OPAQUE_ALPHA = 128;
const LEVELS = Uint8Array.from(listIndices(256), (sample) => Math.round(sample / 85));

function findSystemColor(red, green, blue, alpha = 255) {
    return alpha < MIN_OPAQUE_ALPHA ? TRANSPARENT : (LEVELS[red] << 4) | (LEVELS[green] << 2) | LEVELS[blue];
}

/** For indexed and gray images of up to 8 bits, whose rows pack several pixels in a byte. */
function createPackedReader({width, data, depth, palette, transparency}) {
    const maxSample = (1 << depth) - 1;
    const rowBytes = Math.ceil((width * depth) / 8);
    const colors = listIndices(maxSample + 1).map((sample) => {
        const gray = (sample * 255) / maxSample;
        return sample === transparency?.[0] ? TRANSPARENT : findSystemColor(...(palette?.[sample] ?? [gray, gray, gray]));
    });
    return (x, y) => colors[(data[y * rowBytes + ((x * depth) >> 3)] >> (8 - depth - ((x * depth) & 7))) & maxSample];
}

function createChannelReader({width, data, depth, channels, transparency}) {
    const shift = depth - 8;
    const hasAlpha = channels % 2 === 0;
    // A gray image has one sample for all three colors.
    const [greenOffset, blueOffset] = channels < 3 ? [0, 0] : [1, 2];
    return (x, y) => {
        const offset = (y * width + x) * channels;
        const red = data[offset];
        const green = data[offset + greenOffset];
        const blue = data[offset + blueOffset];
        if (transparency && red === transparency[0] && green === transparency[greenOffset] && blue === transparency[blueOffset]) {
            return TRANSPARENT;
        }
        return findSystemColor(red >> shift, green >> shift, blue >> shift, hasAlpha ? data[offset + channels - 1] >> shift : 255);
    };
}

function convertPasses({width, height, passes}) {
    const pixels = new Uint8Array(width * height);
    for (const {left, top, stepX, stepY, image} of passes) {
        const readColor = image.channels === 1 && image.depth <= 8 ? createPackedReader(image) : createChannelReader(image);
        for (let y = 0; y < image.height; y++) {
            for (let x = 0; x < image.width; x++) {
                pixels[(top + y * stepY) * width + left + x * stepX] = readColor(x, y);
            }
        }
    }
    return {width, height, pixels};
}

/**
 * @param {Uint8Array} bytes A PNG of any color type and bit depth.
 * @returns {Picture} With each pixel in the closest of the console's colors.
 * @throws {PictureError} NOT_PNG, DAMAGED or TOO_MANY_PIXELS.
 */
export function decodePicture(bytes) {
    if (!hasPngSignature(bytes)) {
        throw new PictureError(PictureErrorCode.NOT_PNG);
    }
    try {
        return convertPasses(decodePngPasses(bytes));
    } catch (error) {
        throw error instanceof PictureError ? error : new PictureError(PictureErrorCode.DAMAGED, {}, {cause: error});
    }
}
