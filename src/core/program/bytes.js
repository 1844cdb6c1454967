import CRC32 from 'crc-32';

/**
 * @param {Uint8Array} bytes
 * @returns {string} The CRC-32 as 8 lower-case hexadecimal digits.
 */
export function computeChecksum(bytes) {
    return (CRC32.buf(bytes) >>> 0).toString(16).padStart(8, '0');
}

/**
 * @param {Uint8Array | null} first
 * @param {Uint8Array | null} second
 * @returns {boolean}
 */
export function areBytesEqual(first, second) {
    if (first === second || first === null || second === null) {
        return first === second;
    }
    return first.length === second.length && first.every((byte, index) => byte === second[index]);
}
