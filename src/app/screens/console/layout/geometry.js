import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';

/** @typedef {{left: number, top: number, width: number, height: number}} Rect In points; usable as an absolute style. */

/** The height of the row with the close button. */
export const HEADER_HEIGHT = 48;

/** The height of the bezel's lower edge when it carries the lamp and the model name. */
export const BEZEL_FOOTER_HEIGHT = 36;

/** The least thickness of the bezel above the screen. */
export const BEZEL_BORDER = 8;

/** The height of a notice of up to two lines, with its margin. */
export const NOTICE_HEIGHT = 66;

/** The height of the Start and Pause buttons, with their captions. */
export const SYSTEM_BUTTONS_HEIGHT = 56;

/** The largest height of a keyboard panel. */
export const MAX_KEYBOARD_HEIGHT = 304;

/**
 * @param {number} points
 * @param {number} pixelRatio
 * @returns {number} The nearest length that is a whole number of device pixels.
 */
export function roundToPixel(points, pixelRatio) {
    return Math.round(points * pixelRatio) / pixelRatio;
}

/**
 * @param {number} maxWidth In points.
 * @param {number} maxHeight In points.
 * @param {number} pixelRatio
 * @returns {{width: number, height: number}} The largest screen whose console pixels are a whole number of device pixels.
 */
export function fitScreen(maxWidth, maxHeight, pixelRatio) {
    const scale = Math.max(1, Math.floor(Math.min((maxWidth * pixelRatio) / SCREEN_WIDTH, (maxHeight * pixelRatio) / SCREEN_HEIGHT)));
    return {width: (SCREEN_WIDTH * scale) / pixelRatio, height: (SCREEN_HEIGHT * scale) / pixelRatio};
}
