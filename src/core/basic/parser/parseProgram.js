import memoizeOne from 'memoize-one';
import {FUNCTION_KEYWORDS} from '../lexer/keywords';
import {tokenize} from '../lexer/tokenize';
import {Linker} from './Linker';
import {Parser} from './Parser';

/**
 * @typedef {object} ParsedProgram
 * @property {import('./nodes').Statement[]} statements In source order. The last one marks the end of the code.
 * @property {Map<string, {statementIndex: number, dataIndex: number}>} labels The first statement and DATA item after each label.
 * @property {Map<string, import('./nodes').Statement>} subs The SUB statement of each name.
 * @property {(number | string)[]} dataItems
 * @property {Set<string>} arrayNames The names that are declared as arrays anywhere.
 * @property {Set<string>} functionNames What a name that turns out to be undefined may misspell.
 */

// Each statement is linked before the next one is parsed, so that errors are found in source order.
function parseSource(sourceCode) {
    const parser = new Parser(tokenize(sourceCode));
    const linker = new Linker();
    for (let statement = parser.parseStatement(); statement !== null; statement = parser.parseStatement()) {
        linker.addStatement(statement);
    }
    return {...linker.finishProgram(parser.createFinalStatement()), arrayNames: parser.arrayNames, functionNames: FUNCTION_KEYWORDS};
}

/**
 * Remembers its last result, because Run checks a source just before it starts it, and Restart starts it again. Do not modify the result.
 * @type {(sourceCode: string) => ParsedProgram}
 * @throws {import('../BasicError').BasicError} The first compile error.
 */
export const parseProgram = memoizeOne(parseSource);
