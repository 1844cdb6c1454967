import {COMMAND_CATALOG} from 'core/basic/commandCatalog';
import {getLineCode, getOpenLiteral, getStatementPrefix} from './lineCode';
import {NO_SYMBOLS} from './symbols';

/**
 * @typedef {object} ParameterHint
 * @property {string} command The name of the command in the catalog.
 * @property {string} signature
 * @property {{from: number, to: number} | null} activeRange The offsets in `signature` of the parameter at the cursor.
 */

// In a signature, keywords are in upper case and parameters start in lower case.
const SIGNATURE_PARAMETER = /\b[a-z]\w*\$?/g;
const KEYWORD = /\b[A-Z]+\b|=/g;
const NAME_CHARACTER = /[\w.$]/;
const COMMANDS_LONGEST_FIRST = [...COMMAND_CATALOG].sort((first, second) => second.name.length - first.name.length);

function hasNameAt(code, name, offset) {
    const isBoundary = (index) => !NAME_CHARACTER.test(code.charAt(index));
    return offset >= 0 && code.startsWith(name, offset) && isBoundary(offset - 1) && isBoundary(offset + name.length);
}

// Splits at each parenthesis that is still open, and drops the contents of closed ones: `A(1)+B(2,C` gives ['A()+B', '2,C'].
function splitAtOpenParentheses(statement) {
    const segments = [''];
    for (const character of statement) {
        if (character === '(') {
            segments.push('');
        } else if (character === ')' && segments.length > 1) {
            segments.pop();
            segments[segments.length - 1] += '()';
        } else {
            segments[segments.length - 1] += character;
        }
    }
    return segments;
}

function findCallee(code, {outline}) {
    const subName = /\bCALL\s+(\w+)$/.exec(code)?.[1];
    const sub = subName && outline.find(({kind, name}) => kind === 'sub' && name === subName);
    if (sub) {
        return {name: 'CALL', signatures: [`CALL ${sub.name}(${sub.parameters.join(', ').toLowerCase()})`]};
    }
    return COMMANDS_LONGEST_FIRST.find(({kind, name}) => kind === 'function' && hasNameAt(code, name, code.length - name.length));
}

function findEnclosingCall(statement, symbols) {
    const segments = splitAtOpenParentheses(statement);
    for (let index = segments.length - 1; index > 0; index--) {
        const command = findCallee(segments[index - 1].trimEnd(), symbols);
        if (command) {
            return {command, argumentCode: segments[index]};
        }
    }
    const command = COMMANDS_LONGEST_FIRST.find(({kind, name}) => kind === 'statement' && hasNameAt(statement, name, 0));
    return command ? {command, argumentCode: segments[0].slice(command.name.length)} : null;
}

// The active parameter is counted in commas from the last keyword that both the arguments and the signature have, such as TO.
function matchSignature(signature, nameLength, argumentCode) {
    const keywords = [...signature.matchAll(KEYWORD)].filter((match) => match.index >= nameLength);
    const findKeyword = (word) => keywords.find((keyword) => keyword[0] === word);
    const typedKeyword = [...argumentCode.matchAll(KEYWORD)].filter((match) => findKeyword(match[0])).pop();
    const signatureOffset = typedKeyword ? findKeyword(typedKeyword[0]).index : 0;
    const commaCount = argumentCode.slice(typedKeyword?.index ?? 0).split(',').length - 1;
    const parameters = [...signature.matchAll(SIGNATURE_PARAMETER)].filter((match) => match.index >= signatureOffset);
    const parameter = parameters[signature.includes('...') ? Math.min(commaCount, parameters.length - 1) : commaCount];
    const activeRange = parameter ? {from: parameter.index, to: parameter.index + parameter[0].length} : null;
    return {signature, activeRange, hasKeyword: typedKeyword !== undefined};
}

/**
 * @param {string} linePrefix The text of a line up to the cursor.
 * @param {import('./symbols').Symbols} symbols
 * @returns {ParameterHint | null} The best-fitting signature of the innermost function, SUB or statement around the cursor.
 */
export function getParameterHint(linePrefix, symbols) {
    const call = getOpenLiteral(linePrefix) === 'comment' ? null : findEnclosingCall(getStatementPrefix(linePrefix), symbols);
    if (!call) {
        return null;
    }
    const {command, argumentCode} = call;
    const matches = command.signatures.map((candidate) => matchSignature(candidate, command.name.length, argumentCode));
    const {signature, activeRange} = matches.find((match) => match.hasKeyword) ?? matches.find((match) => match.activeRange) ?? matches[0];
    return {command: command.name, signature, activeRange};
}

/**
 * @param {string} lineText
 * @param {number} offset The cursor's offset in the line.
 * @returns {string | null} The command whose name the cursor touches, or else the one whose arguments it is in.
 */
export function findCommandAt(lineText, offset) {
    const code = getLineCode(lineText);
    const touchedCommand = COMMANDS_LONGEST_FIRST.find(({name}) => {
        const nameOffset = code.lastIndexOf(name, offset);
        return hasNameAt(code, name, nameOffset) && offset <= nameOffset + name.length;
    });
    return touchedCommand?.name ?? getParameterHint(lineText.slice(0, offset), NO_SYMBOLS)?.command ?? null;
}
