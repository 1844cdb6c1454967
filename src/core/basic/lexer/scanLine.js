import {KEYWORDS} from './keywords';
import {TokenType} from './token';

const DIGITS = new Set('0123456789');
const HEX_DIGITS = new Set('0123456789ABCDEF');
const BINARY_DIGITS = new Set('01');
const WORD_CHARACTERS = new Set('ABCDEFGHIJKLMNOPQRSTUVWXYZ_0123456789');
const SYMBOLS = new Set('=<>+-*/\\^(),;:');
const TWO_CHARACTER_SYMBOLS = new Set(['<>', '<=', '>=']);
const UNFOLDED_CHARACTER = /[a-z\u0080-\uFFFF]/;

// Each replacement keeps the length, so that columns refer to the original text.
function foldCharacters(text) {
    return text
        .replace(/[a-z]+/g, (letters) => letters.toUpperCase())
        .replace(/[\u00A0\u202F\uFEFF]/g, ' ')
        .replace(/[\u2018-\u201A]/g, "'")
        .replace(/[\u201C-\u201E]/g, '"');
}

function skipCharacters(text, start, characters) {
    let end = start;
    while (characters.has(text[end])) {
        end++;
    }
    return end;
}

function findDecimalEnd(text, start) {
    const integerEnd = skipCharacters(text, start, DIGITS);
    return text[integerEnd] === '.' ? skipCharacters(text, integerEnd + 1, DIGITS) : integerEnd;
}

function findWordEnd(text, start) {
    const end = skipCharacters(text, start + 1, WORD_CHARACTERS);
    const suffix = text[end];
    if (suffix !== '$' && suffix !== '.') {
        return end;
    }
    const compoundEnd = skipCharacters(text, end + 1, WORD_CHARACTERS);
    if (KEYWORDS.has(text.slice(start, compoundEnd))) {
        return compoundEnd;
    }
    return suffix === '$' && !KEYWORDS.has(text.slice(start, end)) ? end + 1 : end;
}

function createToken(type, text, start, end, line) {
    return {type, text: text.slice(start, end), line, column: start + 1};
}

function scanWord(text, start, line, isFirstToken) {
    const end = findWordEnd(text, start);
    const token = createToken(TokenType.NAME, text, start, end, line);
    if (KEYWORDS.has(token.text)) {
        token.type = TokenType.KEYWORD;
    } else if (token.text === 'REM' || token.text === 'REM$') {
        return createToken(TokenType.COMMENT, text, start, text.length, line);
    } else if (isFirstToken && text[end] === ':' && text[end - 1] !== '$') {
        return createToken(TokenType.LABEL, text, start, end + 1, line);
    }
    return token;
}

function scanToken(text, start, line, isFirstToken) {
    const character = text[start];
    if (SYMBOLS.has(character)) {
        const isPair = (character === '<' || character === '>') && TWO_CHARACTER_SYMBOLS.has(text.slice(start, start + 2));
        return {type: TokenType.SYMBOL, text: isPair ? text.slice(start, start + 2) : character, line, column: start + 1};
    }
    if (DIGITS.has(character === '.' ? text[start + 1] : character)) {
        return createToken(TokenType.NUMBER, text, start, findDecimalEnd(text, start), line);
    }
    if (WORD_CHARACTERS.has(character)) {
        return scanWord(text, start, line, isFirstToken);
    }
    switch (character) {
        case '"':
            return createToken(TokenType.STRING, text, start, text.indexOf('"', start + 1) + 1 || text.length, line);
        case "'":
            return createToken(TokenType.COMMENT, text, start, text.length, line);
        case '$':
            return createToken(TokenType.NUMBER, text, start, skipCharacters(text, start + 1, HEX_DIGITS), line);
        case '%':
            return createToken(TokenType.NUMBER, text, start, skipCharacters(text, start + 1, BINARY_DIGITS), line);
        default:
            return createToken(TokenType.INVALID, text, start, start + String.fromCodePoint(text.codePointAt(start)).length, line);
    }
}

/**
 * Splits one line into tokens. It never throws: a stray character is an INVALID token, and an unterminated string ends with the line.
 * @param {string} lineText
 * @param {number} line The 1-based number that the tokens carry.
 * @returns {import('./token').Token[]}
 */
export function scanLine(lineText, line) {
    const text = UNFOLDED_CHARACTER.test(lineText) ? foldCharacters(lineText) : lineText;
    const tokens = [];
    let offset = 0;
    while (offset < text.length) {
        const character = text[offset];
        if (character === ' ' || character === '\t') {
            offset++;
        } else {
            const token = scanToken(text, offset, line, tokens.length === 0);
            tokens.push(token);
            offset += token.text.length;
        }
    }
    return tokens;
}
