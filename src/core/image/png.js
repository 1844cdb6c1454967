import {encode} from 'fast-png';
import {convertFrameToColors, SCREEN_HEIGHT, SCREEN_WIDTH, SYSTEM_PALETTE} from 'core/machine/frame';

/**
 * Encodes an indexed frame as a PNG file of 160 × 128 pixels times the integer `scale`.
 * @param {Uint8Array} frame
 * @param {number} [scale]
 * @returns {Uint8Array}
 */
export function encodeFramePng(frame, scale = 1) {
    const data = convertFrameToColors(frame, scale);
    return encode({width: SCREEN_WIDTH * scale, height: SCREEN_HEIGHT * scale, channels: 1, palette: SYSTEM_PALETTE, data});
}
