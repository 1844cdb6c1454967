import {normalizeText} from 'core/program/text';
import {createErrorAt, ErrorCode} from '../BasicError';
import {suggestReplacement} from '../suggestions';
import {RESERVED_WORDS} from './keywords';
import {scanLine} from './scanLine';
import {TokenType} from './token';

const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
const OPERATORS_BY_FOREIGN_SYMBOL = {'!': '<>', '&': 'AND', '|': 'OR', '?': 'PRINT', '[': '(', ']': ')'};

function checkString({text, line, column}) {
    const offset = text.search(NON_ASCII_CHARACTER);
    if (offset >= 0) {
        throw createErrorAt({line, column: column + offset}, ErrorCode.UNEXPECTED_CHARACTER, {character: String.fromCodePoint(text.codePointAt(offset))});
    }
    if (text.length === 1 || !text.endsWith('"')) {
        throw createErrorAt({line, column}, ErrorCode.UNTERMINATED_STRING);
    }
}

function createInvalidTokenError(token) {
    return token.text === '#'
        ? createErrorAt(token, ErrorCode.ROM_ENTRY_IN_SOURCE)
        : createErrorAt(token, ErrorCode.UNEXPECTED_CHARACTER, {character: token.text}, OPERATORS_BY_FOREIGN_SYMBOL[token.text]);
}

function addUniqueName(names, name, token, errorCode) {
    if (names.has(name)) {
        throw createErrorAt(token, errorCode, {name});
    }
    names.add(name);
}

function checkKeyword(token, nextToken, subNames) {
    if (RESERVED_WORDS.has(token.text)) {
        throw createErrorAt(token, ErrorCode.RESERVED_KEYWORD, {name: token.text}, suggestReplacement(token.text));
    }
    if (token.text === 'SUB' && nextToken?.type === TokenType.NAME) {
        addUniqueName(subNames, nextToken.text, nextToken, ErrorCode.DUPLICATE_SUB);
    }
}

function addLineTokens({tokens, labelNames, subNames}, lineTokens) {
    const {KEYWORD, STRING, LABEL, COMMENT, INVALID} = TokenType;
    for (let index = 0; index < lineTokens.length; index++) {
        const token = lineTokens[index];
        switch (token.type) {
            case KEYWORD:
                checkKeyword(token, lineTokens[index + 1], subNames);
                break;
            case STRING:
                checkString(token);
                break;
            case LABEL:
                addUniqueName(labelNames, token.text.slice(0, -1), token, ErrorCode.DUPLICATE_LABEL);
                break;
            case COMMENT:
                return;
            case INVALID:
                throw createInvalidTokenError(token);
        }
        tokens.push(token);
    }
}

/**
 * Scans a whole program. The names of labels and SUBs are collected here, so that the parser can check forward references in source order.
 * @param {string} sourceCode
 * @returns {{tokens: import('./token').Token[], labelNames: Set<string>, subNames: Set<string>}} Comments are dropped; every line ends with END_OF_LINE.
 * @throws {import('../BasicError').BasicError} The first lexical error.
 */
export function tokenize(sourceCode) {
    const result = {tokens: [], labelNames: new Set(), subNames: new Set()};
    const lines = normalizeText(sourceCode).split('\n');
    lines.forEach((lineText, lineIndex) => {
        const line = lineIndex + 1;
        addLineTokens(result, scanLine(lineText, line));
        result.tokens.push({type: TokenType.END_OF_LINE, text: '', line, column: lineText.length + 1});
    });
    return result;
}
