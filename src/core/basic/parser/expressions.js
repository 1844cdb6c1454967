import {createErrorAt, ErrorCode} from '../BasicError';
import {FUNCTION_KEYWORDS} from '../lexer/keywords';
import {parseNumberLiteral} from '../lexer/numberLiteral';
import {TokenType} from '../lexer/token';
import {MAX_DIMENSION_COUNT, MAX_EXPRESSION_HEIGHT, MAX_EXPRESSION_NESTING} from '../limits';
import {suggestName} from '../suggestions';
import {createNode, NodeKind} from './nodes';

/** @typedef {import('./nodes').Expression} Expression */
/** @typedef {import('./Parser').Parser} Parser */

const Precedence = {DISJUNCTION: 1, CONJUNCTION: 2, NEGATION: 3, COMPARISON: 4, SUM: 5, REMAINDER: 6, PRODUCT: 7, SIGN: 8, POWER: 9};

const PREFIX_PRECEDENCES = new Map([
    ['NOT', Precedence.NEGATION],
    ['+', Precedence.SIGN],
    ['-', Precedence.SIGN],
]);

const BINARY_PRECEDENCES = new Map([
    ...['OR', 'XOR'].map((operator) => [operator, Precedence.DISJUNCTION]),
    ['AND', Precedence.CONJUNCTION],
    ...['=', '<>', '<', '>', '<=', '>='].map((operator) => [operator, Precedence.COMPARISON]),
    ...['+', '-'].map((operator) => [operator, Precedence.SUM]),
    ['MOD', Precedence.REMAINDER],
    ...['*', '/', '\\'].map((operator) => [operator, Precedence.PRODUCT]),
    ['^', Precedence.POWER],
]);

const OPERATORS_BY_FOREIGN_PAIR = {'==': '=', '=<': '<=', '=>': '>=', '><': '<>', '**': '^'};

/**
 * @param {Expression} node
 * @param {boolean} isString The required type.
 * @returns {Expression} `node`.
 */
export function checkType(node, isString) {
    if (node.isString !== isString) {
        throw createErrorAt(node, isString ? ErrorCode.EXPECTED_STRING : ErrorCode.EXPECTED_NUMBER);
    }
    return node;
}

/**
 * @param {import('../lexer/token').Token} token A NUMBER or STRING token.
 * @returns {Expression}
 */
export function createLiteral(token) {
    const isString = token.type === TokenType.STRING;
    return createNode(NodeKind.LITERAL, token, isString ? token.text.slice(1, -1) : parseNumberLiteral(token.text), isString);
}

/**
 * @param {Parser} parser
 * @param {NodeKind} kind SCALAR or ARRAY.
 * @returns {Expression} A variable without indices.
 */
export function parseVariableName({tokens}, kind) {
    const token = tokens.advance();
    if (token.type !== TokenType.NAME) {
        throw createErrorAt(token, token.type === TokenType.KEYWORD ? ErrorCode.KEYWORD_AS_NAME : ErrorCode.EXPECTED_VARIABLE, {name: token.text});
    }
    return createNode(kind, token, token.text, token.text.endsWith('$'));
}

// A string as an index usually means that `arrayName` is a misspelt function.
function parseIndex(parser, arrayName) {
    const index = parseExpression(parser);
    if (index.isString) {
        throw createErrorAt(index, ErrorCode.EXPECTED_NUMBER, {}, suggestName(arrayName, FUNCTION_KEYWORDS));
    }
    return index;
}

/**
 * @param {Parser} parser
 * @returns {Expression} A scalar variable or an array element.
 */
export function parseReference(parser) {
    const {tokens} = parser;
    const variable = parseVariableName(parser, NodeKind.SCALAR);
    if (!tokens.accept('(')) {
        return variable;
    }
    const indices = [];
    do {
        indices.push(parseIndex(parser, variable.value));
    } while (tokens.accept(',') && indices.length < MAX_DIMENSION_COUNT);
    if (tokens.current.text !== ')' && tokens.peek(-1).text === ',') {
        throw createErrorAt(tokens.current, ErrorCode.TOO_MANY_DIMENSIONS, {max: MAX_DIMENSION_COUNT});
    }
    tokens.expect(')');
    return createNode(NodeKind.ELEMENT, variable, variable.value, variable.isString, indices);
}

function parsePrimary(parser) {
    const {tokens} = parser;
    const token = tokens.current;
    if (token.type === TokenType.NAME) {
        return parseReference(parser);
    }
    if (token.type === TokenType.NUMBER || token.type === TokenType.STRING) {
        return createLiteral(tokens.advance());
    }
    if (parser.isAtFunction()) {
        const {command, args} = parser.parseFunction();
        return createNode(NodeKind.CALL, token, command, command.name.endsWith('$'), args);
    }
    const previousText = tokens.peek(-1).text;
    throw createErrorAt(token, ErrorCode.EXPECTED_EXPRESSION, {previous: previousText}, OPERATORS_BY_FOREIGN_PAIR[previousText + token.text]);
}

function parseOperand(parser, minPrecedence) {
    const {tokens} = parser;
    if (tokens.accept('(')) {
        const node = parseExpression(parser);
        tokens.expect(')');
        return node;
    }
    const precedence = PREFIX_PRECEDENCES.get(tokens.current.text) ?? 0;
    if (precedence < minPrecedence) {
        return parsePrimary(parser);
    }
    const operator = tokens.advance();
    return createNode(NodeKind.UNARY, operator, operator.text, false, [checkType(parseOperations(parser, precedence + 1), false)]);
}

function createBinaryNode(operator, precedence, left, right) {
    const isComparison = precedence === Precedence.COMPARISON;
    if (!isComparison && operator !== '+') {
        checkType(left, false);
    }
    const node = createNode(NodeKind.BINARY, left, operator, left.isString && !isComparison, [left, checkType(right, left.isString)]);
    if (node.height > MAX_EXPRESSION_HEIGHT) {
        throw createErrorAt(right, ErrorCode.EXPRESSION_TOO_DEEP);
    }
    return node;
}

// Precedence climbing. Every binary operator is left-associative.
function parseOperations(parser, minPrecedence) {
    const {tokens} = parser;
    let node = parseOperand(parser, minPrecedence);
    for (;;) {
        const precedence = BINARY_PRECEDENCES.get(tokens.current.text) ?? 0;
        if (precedence < minPrecedence) {
            return node;
        }
        node = createBinaryNode(tokens.advance().text, precedence, node, parseOperations(parser, precedence + 1));
    }
}

/**
 * Parses an expression of either type. An outermost one adds its cost to `parser.cycles`.
 * @param {Parser} parser
 * @returns {Expression}
 */
export function parseExpression(parser) {
    if (parser.nestingDepth > MAX_EXPRESSION_NESTING) {
        throw createErrorAt(parser.tokens.current, ErrorCode.EXPRESSION_TOO_DEEP);
    }
    parser.nestingDepth++;
    const node = parseOperations(parser, Precedence.DISJUNCTION);
    if (--parser.nestingDepth === 0) {
        parser.cycles += node.cycles;
    }
    return node;
}
