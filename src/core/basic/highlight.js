import {FUNCTION_KEYWORDS, STATEMENT_KEYWORDS} from './lexer/keywords';
import {scanLine} from './lexer/scanLine';
import {TokenType} from './lexer/token';

const STYLES_BY_TOKEN_TYPE = {
    [TokenType.KEYWORD]: 'keyword',
    [TokenType.STRING]: 'string',
    [TokenType.NUMBER]: 'number',
    [TokenType.LABEL]: 'label',
    [TokenType.COMMENT]: 'comment',
};
const KEYWORDS_BEFORE_TARGET = new Set(['GOTO', 'GOSUB', 'RETURN', 'RESTORE', 'CALL', 'SUB']);
const TOKENS_BEFORE_STATEMENT_KEYWORD = new Set([':', ')', 'THEN', 'ELSE', 'ON', 'CELL']);

function isOperandExpected(previousToken) {
    const isKeywordOrSymbol = previousToken?.type === TokenType.KEYWORD || previousToken?.type === TokenType.SYMBOL;
    return isKeywordOrSymbol && !TOKENS_BEFORE_STATEMENT_KEYWORD.has(previousToken.text);
}

// Some words, such as RASTER and MUSIC, occur in both statements and functions.
function getStyle(token, previousToken, nextToken) {
    if (token.type === TokenType.NAME && KEYWORDS_BEFORE_TARGET.has(previousToken?.text)) {
        return 'label';
    }
    const isFunction =
        FUNCTION_KEYWORDS.has(token.text) && (!STATEMENT_KEYWORDS.has(token.text) || nextToken?.text === '(' || isOperandExpected(previousToken));
    return isFunction ? 'function' : STYLES_BY_TOKEN_TYPE[token.type];
}

/**
 * Never throws. Variables and symbols get no range; the name of a label or SUB has the style `label`.
 * @param {string} lineText
 * @returns {{from: number, to: number, style: 'keyword' | 'function' | 'string' | 'number' | 'label' | 'comment'}[]} Ascending offsets; `to` is exclusive.
 */
export function highlightLine(lineText) {
    return scanLine(lineText, 1)
        .map((token, index, tokens) => ({
            from: token.column - 1,
            to: token.column - 1 + token.text.length,
            style: getStyle(token, tokens[index - 1], tokens[index + 1]),
        }))
        .filter((range) => range.style !== undefined);
}
