import {findMinimum, listIndices} from 'core/arrays';
import {CHARACTER_SIDE} from '../characters';
import {decodePicture, TRANSPARENT} from './decodePicture';
import {PictureError, PictureErrorCode} from './PictureError';

/**
 * A picture, cut into cells of 8 × 8 pixels.
 * @typedef {object} PictureCells
 * @property {number} width In pixels, after shrinking.
 * @property {number} height
 * @property {number} columnCount
 * @property {number} rowCount
 * @property {Uint8Array[]} cells The 64 colors of each cell, row by row. Partial cells are padded with `TRANSPARENT`.
 * @property {number} scale How many times the picture was shrunk.
 * @property {number} background The color that stands for transparency besides `TRANSPARENT`, or `TRANSPARENT` itself.
 */

function computeGreatestCommonDivisor(first, second) {
    return second === 0 ? first : computeGreatestCommonDivisor(second, first % second);
}

/** Returns the side of the largest squares of one color that tile the whole picture. */
function measureBlockSide({width, height, pixels}) {
    let side = computeGreatestCommonDivisor(width, height);
    for (let y = 0, offset = 0; y < height && side > 1; y++) {
        for (let x = 0; x < width; x++, offset++) {
            if (x % side !== 0 && pixels[offset] !== pixels[offset - 1]) {
                side = computeGreatestCommonDivisor(side, x);
            }
            if (y % side !== 0 && pixels[offset] !== pixels[offset - width]) {
                side = computeGreatestCommonDivisor(side, y);
            }
        }
    }
    return side;
}

function detectScale(picture, minWidth) {
    const blockSide = measureBlockSide(picture);
    let scale = Math.max(1, Math.floor(Math.min(blockSide, picture.width / minWidth, picture.height / CHARACTER_SIDE)));
    while (blockSide % scale !== 0) {
        scale--;
    }
    return scale;
}

/** A picture of several colors without transparency is presumed to have a background: the most common color of its edges. */
function detectBackground({width, height, pixels}) {
    if (pixels.includes(TRANSPARENT) || pixels.every((color) => color === pixels[0])) {
        return TRANSPARENT;
    }
    const counts = new Array(TRANSPARENT).fill(0);
    listIndices(width).forEach((x) => [x, (height - 1) * width + x].forEach((offset) => counts[pixels[offset]]++));
    listIndices(height).forEach((y) => [y * width, (y + 1) * width - 1].forEach((offset) => counts[pixels[offset]]++));
    return findMinimum(listIndices(TRANSPARENT), (color) => -counts[color]);
}

function readCell({width, height, pixels}, scale, column, row) {
    const colors = new Uint8Array(CHARACTER_SIDE * CHARACTER_SIDE).fill(TRANSPARENT);
    const [left, top] = [column * CHARACTER_SIDE * scale, row * CHARACTER_SIDE * scale];
    for (let y = 0; y < CHARACTER_SIDE && top + y * scale < height; y++) {
        for (let x = 0; x < CHARACTER_SIDE && left + x * scale < width; x++) {
            colors[y * CHARACTER_SIDE + x] = pixels[(top + y * scale) * width + left + x * scale];
        }
    }
    return colors;
}

/**
 * Reads a PNG, and undoes an enlargement by a whole factor.
 * @param {Uint8Array} bytes
 * @param {{minWidth?: number}} [options] The picture is not shrunk below this width.
 * @returns {PictureCells}
 * @throws {PictureError} BLANK, or as `decodePicture` does.
 */
export function readPictureCells(bytes, {minWidth = CHARACTER_SIDE} = {}) {
    const picture = decodePicture(bytes);
    if (picture.pixels.every((color) => color === TRANSPARENT)) {
        throw new PictureError(PictureErrorCode.BLANK);
    }
    const scale = detectScale(picture, minWidth);
    const [width, height] = [picture.width / scale, picture.height / scale];
    const [columnCount, rowCount] = [Math.ceil(width / CHARACTER_SIDE), Math.ceil(height / CHARACTER_SIDE)];
    const cells = listIndices(columnCount * rowCount).map((index) => readCell(picture, scale, index % columnCount, Math.floor(index / columnCount)));
    return {width, height, columnCount, rowCount, cells, scale, background: detectBackground(picture)};
}
