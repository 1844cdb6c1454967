import {COMMAND_CATALOG} from 'core/basic/commandCatalog';
import {getOpenLiteral, getStatementPrefix} from './lineCode';

/**
 * @typedef {object} Completion
 * @property {string} label
 * @property {string} insertText The label, and the space or parenthesis that must follow it.
 * @property {number} replaceLength The number of characters before the cursor that `insertText` replaces.
 */

const MAX_COMPLETIONS = 12;
const STARTER_NAMES = ['PRINT', 'IF', 'FOR', 'DO', 'SPRITE', 'WAIT VBL', 'CALL'];
const INFIX_NAMES = ['THEN', 'TO', 'AND', 'OR', 'STEP', 'ELSE', 'MOD', 'XOR', 'PAL', 'FLIP', 'PRIO', 'SIZE', 'CHAR', 'SOUND'];
const LAST_WORD = /[$%]?[\w.]*\$?$/;

// The label is every keyword before the first parameter, so KEYBOARD ON and KEYBOARD OFF are separate candidates.
function createCandidate(signature) {
    const [, label, suffix] = /([A-Z][A-Z.$]*(?: [A-Z]+)*)\]?([ (]?)/.exec(signature);
    return {label, suffix};
}

function listCommands(kind) {
    return COMMAND_CATALOG.filter((command) => command.kind === kind)
        .flatMap(({signatures}) => signatures.map(createCandidate))
        .sort((first, second) => (first.label < second.label ? -1 : 1));
}

const STATEMENTS = listCommands('statement');
const FUNCTIONS = [...listCommands('function'), {label: 'NOT', suffix: ' '}];
const INFIX_KEYWORDS = INFIX_NAMES.map((label) => ({label, suffix: ' '}));
const STARTERS = STARTER_NAMES.flatMap((name) => STATEMENTS.filter(({label}) => label === name));

function listOutlineNames({outline}, kind) {
    return outline.filter((entry) => entry.kind === kind).map(({name, parameters}) => ({label: name, suffix: parameters.length > 0 ? '(' : ''}));
}

// Returns the candidates for the word that follows `precedingCode` in a statement, most likely first.
function listWordCandidates(precedingCode, word, symbols) {
    if (/\b(?:GOTO|GOSUB|RESTORE|RETURN)\s+$/.test(precedingCode)) {
        return listOutlineNames(symbols, 'label');
    }
    if (/\bCALL\s+$/.test(precedingCode)) {
        return listOutlineNames(symbols, 'sub');
    }
    if (word === '') {
        return precedingCode === '' ? STARTERS : [];
    }
    const variables = symbols.variables.filter((name) => name.startsWith(word)).map((label) => ({label, suffix: ''}));
    if (precedingCode === '') {
        return [...variables, ...STARTERS, ...STATEMENTS];
    }
    const argumentCode = precedingCode.replace(/^[\w.]+/, '');
    const mayFollowOperand = /[\w$)"]\s+$/.test(argumentCode);
    return mayFollowOperand ? [...INFIX_KEYWORDS, ...variables, ...FUNCTIONS] : [...variables, ...FUNCTIONS];
}

function matchCandidates(candidates, typedText) {
    return candidates
        .filter(({label}) => label.startsWith(typedText) && label !== typedText)
        .map(({label, suffix}) => ({label, insertText: label + suffix, replaceLength: typedText.length}));
}

// Completes a name of several words, such as BG COPY, once a letter of a later word is typed. Until then the parameter hint is more useful.
function matchCompoundNames(statement) {
    const lastTwoWords = /\w+ \w+$/.exec(statement)?.[0];
    if (!lastTwoWords) {
        return [];
    }
    return [...matchCandidates(STATEMENTS, statement), ...(lastTwoWords === statement ? [] : matchCandidates(FUNCTIONS, lastTwoWords))];
}

/**
 * @param {string} linePrefix The text of a line up to the cursor.
 * @param {import('./symbols').Symbols} symbols
 * @returns {Completion[]} The commands, variables, labels or SUBs that fit at the cursor, most likely first.
 */
export function getCompletions(linePrefix, symbols) {
    if (getOpenLiteral(linePrefix)) {
        return [];
    }
    const statement = getStatementPrefix(linePrefix);
    const word = LAST_WORD.exec(statement)[0];
    const candidates = listWordCandidates(statement.slice(0, statement.length - word.length), word, symbols);
    const completions = [...matchCompoundNames(statement), ...matchCandidates(candidates, word)];
    const completionsByLabel = new Map(completions.map((completion) => [completion.label, completion]));
    return [...completionsByLabel.values()].slice(0, MAX_COMPLETIONS);
}
