import {fromByteArray, toByteArray} from 'base64-js';

/**
 * @param {string} pngBase64
 * @returns {string} A data URI.
 */
export function formatPngUri(pngBase64) {
    return `data:image/png;base64,${pngBase64}`;
}

/**
 * @param {Uint8Array | null} pngBytes
 * @returns {string | null} A data URI, or null without `pngBytes`.
 */
export function convertPngToUri(pngBytes) {
    return pngBytes ? formatPngUri(fromByteArray(pngBytes)) : null;
}

/**
 * @param {string} uri A base64 data URI.
 * @returns {Uint8Array}
 */
export function decodeDataUri(uri) {
    return toByteArray(uri.slice(uri.indexOf(',') + 1));
}
