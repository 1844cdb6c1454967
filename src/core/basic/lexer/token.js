import {BasicError} from '../BasicError';

/** @enum {string} */
export const TokenType = Object.freeze({
    KEYWORD: 'keyword',
    NAME: 'name',
    LABEL: 'label',
    NUMBER: 'number',
    STRING: 'string',
    SYMBOL: 'symbol',
    COMMENT: 'comment',
    INVALID: 'invalid',
    END_OF_LINE: 'endOfLine',
});

/**
 * @typedef {object} Token
 * @property {TokenType} type
 * @property {string} text The source text in upper case, with the quotes of a string and the colon of a label.
 * @property {number} line 1-based.
 * @property {number} column 1-based.
 */

/**
 * @param {{line: number, column: number}} position A token, an expression or a statement.
 * @param {import('../BasicError').ErrorCode} code
 * @param {Object<string, string | number>} [parameters]
 * @param {string | null} [suggestion]
 * @returns {BasicError}
 */
export function createErrorAt({line, column}, code, parameters = {}, suggestion = null) {
    return new BasicError(code, parameters, {line, column, suggestion});
}
