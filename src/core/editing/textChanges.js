/** @typedef {{from: number, to: number, insert: string}} TextChange Replaces the range `from` to `to` of a text with `insert`. */

const PLAIN_PUNCTUATION = {'“': '"', '”': '"', '„': '"', '«': '"', '»': '"', '‘': "'", '’': "'", '‚': "'", '–': '-', '—': '--', '…': '...', '\u00A0': ' '};
const SMART_PUNCTUATION = new RegExp(`[${Object.keys(PLAIN_PUNCTUATION).join('')}]`, 'g');

/**
 * @param {string} text
 * @param {TextChange[]} changes Ascending and disjoint. Every offset refers to `text` before any change.
 * @returns {string}
 */
export function applyTextChanges(text, changes) {
    let result = '';
    let offset = 0;
    for (const {from, to, insert} of changes) {
        result += text.slice(offset, from) + insert;
        offset = to;
    }
    return result + text.slice(offset);
}

/**
 * @param {string} oldText
 * @param {string} newText
 * @returns {TextChange} The single change that turns `oldText` into `newText` and leaves their common start and end untouched.
 */
export function findTextChange(oldText, newText) {
    const maxLength = Math.min(oldText.length, newText.length);
    let suffixLength = 0;
    while (suffixLength < maxLength && oldText[oldText.length - 1 - suffixLength] === newText[newText.length - 1 - suffixLength]) {
        suffixLength++;
    }
    let prefixLength = 0;
    while (prefixLength < maxLength - suffixLength && oldText[prefixLength] === newText[prefixLength]) {
        prefixLength++;
    }
    return {from: prefixLength, to: oldText.length - suffixLength, insert: newText.slice(prefixLength, newText.length - suffixLength)};
}

/**
 * @param {string} text
 * @returns {string} `text` with the ASCII characters that a phone keyboard replaced by typographic ones.
 */
export function replaceSmartPunctuation(text) {
    return text.replace(SMART_PUNCTUATION, (character) => PLAIN_PUNCTUATION[character]);
}
