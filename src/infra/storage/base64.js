import {fromByteArray, toByteArray} from 'base64-js';
import {decodeDataDisk, encodeDataDisk} from 'core/program/dataDisk';

/**
 * @param {Uint8Array | null} bytes
 * @returns {string | null}
 */
export function encodeOptionalBase64(bytes) {
    return bytes === null ? null : fromByteArray(bytes);
}

/**
 * @param {string | null} text
 * @returns {Uint8Array | null}
 */
export function decodeOptionalBase64(text) {
    return text === null ? null : toByteArray(text);
}

/**
 * @param {import('core/program/dataDisk').DataDisk} disk
 * @returns {string} `disk.bin` in base64, as stored records and the API hold it.
 */
export function encodeDiskBase64(disk) {
    return fromByteArray(encodeDataDisk(disk));
}

/**
 * @param {string} text
 * @returns {import('core/program/dataDisk').DataDisk}
 */
export function decodeDiskBase64(text) {
    return decodeDataDisk(toByteArray(text));
}
