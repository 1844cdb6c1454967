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
