// An indexed frame holds its rows of pixels, each padded to the stride, and then for each line the 32 color registers as they were on that line.
// The low 5 bits of a pixel select one of those registers. Its other bits, and the padding, are internal to the video chip.

/** Width of the screen in pixels. */
export const SCREEN_WIDTH = 160;
/** Height of the screen in pixels. */
export const SCREEN_HEIGHT = 128;
/** Width of the screen in 8 × 8 cells. */
export const SCREEN_COLUMNS = 20;
/** Height of the screen in 8 × 8 cells. */
export const SCREEN_ROWS = 16;
/** Number of color registers. */
export const COLOR_REGISTER_COUNT = 32;

/**
 * @typedef {object} FrameLayout
 * @property {number} width In pixels.
 * @property {number} height In pixels.
 * @property {number} stride Bytes from one row to the next, a power of two.
 * @property {number} colorsStart Offset of the color registers of line 0.
 * @property {number} rowCount Rows of `stride` bytes in the whole frame.
 * @property {number} byteCount
 */

/** @returns {FrameLayout} The layout of an indexed frame of `width` × `height` pixels. */
export function getFrameLayout(width, height) {
    const stride = 1 << (32 - Math.clz32(width - 1));
    const rowCount = height + Math.ceil((height * COLOR_REGISTER_COUNT) / stride);
    return {width, height, stride, colorsStart: stride * height, rowCount, byteCount: stride * rowCount};
}

/** The layout of the screen's frames. */
export const SCREEN_LAYOUT = getFrameLayout(SCREEN_WIDTH, SCREEN_HEIGHT);

const COLOR_INDEX_MASK = 0x1f;
const COLOR_MASK = 0x3f;
const CHANNEL_STEP = 85;

/** The `[red, green, blue]` of each of the 64 colors, with 8 bits for each channel. */
export const SYSTEM_PALETTE = Array.from({length: COLOR_MASK + 1}, (_, color) =>
    [color >> 4, (color >> 2) & 3, color & 3].map((level) => level * CHANNEL_STEP),
);

const RGBA_WORDS = new Int32Array(Uint8Array.from(SYSTEM_PALETTE.flatMap((rgb) => [...rgb, 255])).buffer);

/**
 * Converts an indexed frame to indices of SYSTEM_PALETTE, with each pixel repeated `scale` times in both directions.
 * @param {Uint8Array} frame
 * @param {number} [scale]
 * @returns {Uint8Array}
 */
export function convertFrameToColors(frame, scale = 1) {
    const width = SCREEN_WIDTH * scale;
    const colors = new Uint8Array(width * SCREEN_HEIGHT * scale);
    const row = new Uint8Array(width);
    for (let y = 0; y < SCREEN_HEIGHT; y++) {
        const pixelsStart = y * SCREEN_LAYOUT.stride;
        const registersStart = SCREEN_LAYOUT.colorsStart + y * COLOR_REGISTER_COUNT;
        for (let offset = pixelsStart, x = 0; x < width; offset++) {
            const color = frame[registersStart + (frame[offset] & COLOR_INDEX_MASK)] & COLOR_MASK;
            for (const end = x + scale; x < end; x++) {
                row[x] = color;
            }
        }
        for (let copy = 0; copy < scale; copy++) {
            colors.set(row, (y * scale + copy) * width);
        }
    }
    return colors;
}

/**
 * Converts an indexed frame to SCREEN_WIDTH × SCREEN_HEIGHT opaque RGBA pixels.
 * @param {Uint8Array} frame
 * @returns {Uint8Array}
 */
export function convertFrameToRgba(frame) {
    const colors = convertFrameToColors(frame);
    const pixels = new Int32Array(colors.length);
    for (let index = 0; index < SCREEN_WIDTH * SCREEN_HEIGHT; index++) {
        pixels[index] = RGBA_WORDS[colors[index]];
    }
    return new Uint8Array(pixels.buffer);
}
