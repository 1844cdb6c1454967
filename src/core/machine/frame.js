// An indexed frame has SCREEN_HEIGHT rows of FRAME_STRIDE bytes: SCREEN_WIDTH pixels, then the 32 color registers as they were on that line.
// The low 5 bits of a pixel select one of those registers. Its other bits are internal to the video chip.

/** Width of the screen in pixels. */
export const SCREEN_WIDTH = 160;
/** Height of the screen in pixels. */
export const SCREEN_HEIGHT = 128;
/** Width of the screen in 8 × 8 cells. */
export const SCREEN_COLUMNS = 20;
/** Height of the screen in 8 × 8 cells. */
export const SCREEN_ROWS = 16;
/** Bytes in a row of an indexed frame. */
export const FRAME_STRIDE = 192;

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
        const pixelsStart = y * FRAME_STRIDE;
        const registersStart = pixelsStart + SCREEN_WIDTH;
        for (let offset = pixelsStart, x = 0; offset < registersStart; offset++) {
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
