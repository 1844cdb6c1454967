import {MAX_NAME_LENGTH} from './limits';
import {truncateText} from './text';

/**
 * @param {string} text
 * @returns {string} `text` on one line, trimmed and shortened to `MAX_NAME_LENGTH`. Empty if it has no visible character.
 */
export function normalizeProgramName(text) {
    return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), MAX_NAME_LENGTH).trimEnd();
}

/**
 * @param {string} name
 * @param {string} suffix For example ' (conflict)'.
 * @returns {string} `name` and `suffix`, with `name` shortened so that the result fits `MAX_NAME_LENGTH`.
 */
export function appendNameSuffix(name, suffix) {
    return truncateText(name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}
