/** Up to this needle length, the worst case of the engine's quadratic search is harmless. */
const MAX_NATIVE_NEEDLE_LENGTH = 64;

function extendMatch(needle, borders, matchedLength, character) {
    let length = matchedLength;
    while (length > 0 && needle[length] !== character) {
        length = borders[length - 1];
    }
    return needle[length] === character ? length + 1 : 0;
}

/**
 * `indexOf` in linear time: a long needle is found with the Knuth-Morris-Pratt algorithm.
 * @param {string} text
 * @param {string} needle
 * @param {number} start
 * @returns {number} The offset of the first match at or after `start`, or -1.
 */
export function findSubstring(text, needle, start) {
    if (needle.length <= MAX_NATIVE_NEEDLE_LENGTH || needle.length > text.length) {
        return text.indexOf(needle, start);
    }
    const borders = new Int32Array(needle.length);
    for (let offset = 1; offset < needle.length; offset++) {
        borders[offset] = extendMatch(needle, borders, borders[offset - 1], needle[offset]);
    }
    let matchedLength = 0;
    for (let offset = start; offset < text.length; offset++) {
        matchedLength = extendMatch(needle, borders, matchedLength, text[offset]);
        if (matchedLength === needle.length) {
            return offset + 1 - matchedLength;
        }
    }
    return -1;
}
