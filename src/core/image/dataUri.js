import {fromByteArray} from 'base64-js';

/**
 * @param {Uint8Array | null} pngBytes
 * @returns {string | null} A data URI, or null without `pngBytes`.
 */
export function convertPngToUri(pngBytes) {
    return pngBytes ? `data:image/png;base64,${fromByteArray(pngBytes)}` : null;
}
