import {createErrorAt, ErrorCode} from '../BasicError';
import {ATTRIBUTE_CLAUSES} from '../commands/bitFields';
import {TokenType} from '../lexer/token';
import {suggestName} from '../suggestions';
import {checkType, createLiteral, parseExpression, parseReference, parseVariableName} from './expressions';
import {NodeKind} from './nodes';

function parseNumber(parser) {
    return checkType(parseExpression(parser), false);
}

function parseTarget(parser) {
    parser.cycles++;
    return parseReference(parser);
}

function parseName({tokens}) {
    const token = tokens.current;
    if (token.type === TokenType.KEYWORD) {
        throw createErrorAt(token, ErrorCode.KEYWORD_AS_NAME, {name: token.text});
    }
    if (token.type !== TokenType.NAME || token.text.endsWith('$')) {
        throw createErrorAt(token, ErrorCode.EXPECTED_NAME, {previous: tokens.peek(-1).text});
    }
    return tokens.advance().text;
}

function parseDefinedName(parser, definedNames, errorCode) {
    const token = parser.tokens.current;
    const name = parseName(parser);
    if (!definedNames.has(name)) {
        throw createErrorAt(token, errorCode, {name}, suggestName(name, definedNames));
    }
    return name;
}

function parseLabel(parser) {
    if (parser.tokens.current.type === TokenType.NUMBER) {
        throw createErrorAt(parser.tokens.current, ErrorCode.LINE_NUMBER);
    }
    return parseDefinedName(parser, parser.labelNames, ErrorCode.UNDEFINED_LABEL);
}

function isAtWholeArray({tokens}) {
    return tokens.current.type === TokenType.NAME && tokens.peek(1).text === '(' && tokens.peek(2).text === ')';
}

function parseWholeArray(parser) {
    const node = parseVariableName(parser, NodeKind.ARRAY);
    parser.tokens.expect('(');
    parser.tokens.expect(')');
    parser.arrayNames.add(node.value);
    return node;
}

function parseArrayDeclaration(parser) {
    const node = parseReference(parser);
    if (node.kind !== NodeKind.ELEMENT) {
        throw parser.tokens.createExpectationError(['(']);
    }
    parser.arrayNames.add(node.value);
    return node;
}

// `(A)` parses to the same node as `A`, but is passed by value.
function parseCallArgument(parser) {
    const startsWithName = parser.tokens.current.type === TokenType.NAME;
    const node = isAtWholeArray(parser) ? parseWholeArray(parser) : parseExpression(parser);
    return {node, isReference: startsWithName && node.kind !== NodeKind.BINARY};
}

function parseDataItem({tokens}) {
    if (tokens.current.type === TokenType.STRING) {
        return createLiteral(tokens.advance()).value;
    }
    const sign = tokens.accept('-') ? -1 : 1;
    if (tokens.current.type !== TokenType.NUMBER) {
        throw createErrorAt(tokens.current, ErrorCode.EXPECTED_LITERAL);
    }
    return sign * createLiteral(tokens.advance()).value;
}

function parsePrompt({tokens}) {
    if (tokens.current.type !== TokenType.STRING) {
        return '';
    }
    const prompt = createLiteral(tokens.advance()).value;
    tokens.expect(';');
    return prompt;
}

function parsePrintItems(parser) {
    const {tokens} = parser;
    const items = [];
    let separator;
    do {
        const node = parseExpression(parser);
        separator = tokens.current.text === ';' || tokens.current.text === ',' ? tokens.advance().text : '';
        items.push({node, separator});
    } while (separator !== '' && !tokens.isAtStatementEnd());
    return items;
}

function parseAttributes(parser) {
    const {tokens} = parser;
    const unusedClauses = new Map(ATTRIBUTE_CLAUSES);
    const fields = [];
    while (unusedClauses.has(tokens.current.text)) {
        const keyword = tokens.advance().text;
        unusedClauses.get(keyword).forEach((field, index) => {
            if (index > 0) {
                tokens.expect(',');
            }
            fields.push({...field, node: parseNumber(parser)});
        });
        unusedClauses.delete(keyword);
    }
    if (fields.length === 0) {
        throw tokens.createExpectationError([',', ...unusedClauses.keys()]);
    }
    return fields;
}

/**
 * The parser of each parameter type in the command table. It receives the Parser and the command's preceding argument.
 * The numeric types differ only in the conversion that `compileArgument` applies.
 * @type {Object<string, (parser: import('./Parser').Parser, previousArgument: *) => *>}
 */
export const ARGUMENT_PARSERS = {
    number: parseNumber,
    range: parseNumber,
    trunc: parseNumber,
    floor: parseNumber,
    flag: parseNumber,
    string: (parser) => checkType(parseExpression(parser), true),
    any: parseExpression,
    matchingValue: (parser, previousArgument) => checkType(parseExpression(parser), previousArgument.isString),
    target: parseTarget,
    numberTarget: (parser) => checkType(parseTarget(parser), false),
    stringTarget: (parser) => checkType(parseTarget(parser), true),
    matchingTarget: (parser, previousArgument) => checkType(parseTarget(parser), previousArgument.isString),
    scalarName: (parser) => parseVariableName(parser, NodeKind.SCALAR),
    arrayName: (parser) => parseVariableName(parser, NodeKind.ARRAY),
    arrayDeclaration: parseArrayDeclaration,
    name: parseName,
    label: parseLabel,
    sub: (parser) => parseDefinedName(parser, parser.subNames, ErrorCode.UNDEFINED_SUB),
    subParameter: (parser) => (isAtWholeArray(parser) ? parseWholeArray(parser) : parseVariableName(parser, NodeKind.SCALAR)),
    callArgument: parseCallArgument,
    dataItem: parseDataItem,
    prompt: parsePrompt,
    printItems: parsePrintItems,
    attributes: parseAttributes,
};
