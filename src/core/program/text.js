/**
 * @param {string} text
 * @returns {Uint8Array}
 */
export function encodeUtf8(text) {
    return new TextEncoder().encode(text);
}

/**
 * @param {Uint8Array} bytes
 * @returns {string} The exact inverse of `encodeUtf8`: a byte order mark is kept.
 */
export function decodeUtf8(bytes) {
    return new TextDecoder('utf-8', {ignoreBOM: true}).decode(bytes);
}

/**
 * @param {string} text
 * @returns {string} `text` without a byte order mark, and with LF in place of CR and CRLF.
 */
export function normalizeText(text) {
    return text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}

/**
 * @param {string} text
 * @param {number} maxLength
 * @returns {string} The first `maxLength` code points of `text`, so that no surrogate pair is split.
 */
export function truncateText(text, maxLength) {
    return Array.from(text.slice(0, maxLength * 2))
        .slice(0, maxLength)
        .join('');
}
