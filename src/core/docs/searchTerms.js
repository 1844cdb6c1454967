const WORD = /[a-z0-9]+\$?/g;
const PLURAL_ENDING = /([a-z]{2}[^su])s$/;
const PARTICIPLE_ENDING = /([a-z]{4})ing$/;
const STOP_WORDS = new Set('a an are as at be by can does from has how i in is it its me my of so that the this to too what with you your'.split(' '));
const AMERICAN_SPELLINGS = {colour: 'color', centre: 'center', grey: 'gray'};
const BRITISH_SPELLING = new RegExp(Object.keys(AMERICAN_SPELLINGS).join('|'), 'g');

function splitIntoWords(text) {
    const americanText = text.toLowerCase().replace(BRITISH_SPELLING, (word) => AMERICAN_SPELLINGS[word]);
    return americanText.match(WORD) ?? [];
}

/**
 * @param {string} name
 * @returns {string} A key that is equal for names that differ only in case, punctuation or British spelling.
 */
export function normalizeName(name) {
    return splitIntoWords(name).join(' ');
}

/**
 * @param {string} text
 * @returns {string[]} Its words in lower case and American spelling, without the endings "s" and "ing".
 *     Stop words are dropped unless there are no others, because "in" may be the start of "input".
 */
export function extractTerms(text) {
    const words = splitIntoWords(text);
    const significantWords = words.filter((word) => !STOP_WORDS.has(word));
    return (significantWords.length > 0 ? significantWords : words).map((word) => word.replace(PLURAL_ENDING, '$1').replace(PARTICIPLE_ENDING, '$1'));
}
