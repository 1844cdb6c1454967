import {highlightLine} from 'core/basic/highlight';
import {getLineCode, MAX_ANALYZED_LINE_LENGTH} from './lineCode';

/**
 * @typedef {object} OutlineEntry
 * @property {'label' | 'sub'} kind
 * @property {string} name In upper case.
 * @property {string[]} parameters Empty for a label.
 * @property {number} line 1-based.
 */

/** @typedef {{outline: OutlineEntry[], variables: string[]}} Symbols The names that a program defines. */

/** @type {Symbols} */
export const NO_SYMBOLS = {outline: [], variables: []};

const LABEL_DEFINITION = /^\s*([A-Z_]\w*):/i;
const SUB_DEFINITION = /^\s*SUB\s+([A-Z_]\w*)/i;
const NAME = /\b[A-Z_]\w*\$?/g;
const DECLARATION = /^\s*(?:DIM\s+GLOBAL|DIM|GLOBAL|READ|INPUT|SUB\s+\w+)\b(.*)/;
const ASSIGNMENT = /^\s*(?:(?:LET|FOR)\s+)?([A-Z_]\w*\$?)\s*=/;

function readOutlineEntry(lineText, line) {
    const subMatch = SUB_DEFINITION.exec(lineText);
    if (subMatch) {
        const parameters = getLineCode(lineText).slice(subMatch[0].length).match(NAME) ?? [];
        return {kind: 'sub', name: subMatch[1].toUpperCase(), parameters, line};
    }
    const labelMatch = LABEL_DEFINITION.exec(lineText);
    // Only the lexer can tell the label `MAIN:` from the statement `CLS:`.
    if (labelMatch && highlightLine(labelMatch[0])[0]?.style === 'label') {
        return {kind: 'label', name: labelMatch[1].toUpperCase(), parameters: [], line};
    }
    return null;
}

/**
 * @param {string} sourceCode May have syntax errors.
 * @returns {OutlineEntry[]} The labels and SUBs, in source order.
 */
export function buildOutline(sourceCode) {
    return sourceCode
        .split('\n')
        .map((lineText, index) => readOutlineEntry(lineText, index + 1))
        .filter(Boolean);
}

function readDefinedVariables(statement) {
    const declaredList = DECLARATION.exec(statement)?.[1];
    if (declaredList === undefined) {
        return ASSIGNMENT.exec(statement)?.slice(1) ?? [];
    }
    const listWithoutIndices = declaredList.replace(/([\w$])\s*\([^)]*\)+/g, '$1');
    return listWithoutIndices.match(NAME) ?? [];
}

/**
 * @param {string} sourceCode May have syntax errors.
 * @returns {Symbols} A variable counts only where it is assigned or declared, so that a half-typed word is not one.
 */
export function collectSymbols(sourceCode) {
    const variables = sourceCode
        .split('\n')
        .flatMap((lineText) => getLineCode(lineText.slice(0, MAX_ANALYZED_LINE_LENGTH)).split(/:|\bTHEN\b|\bELSE\b/))
        .flatMap(readDefinedVariables);
    return {outline: buildOutline(sourceCode), variables: [...new Set(variables)].sort()};
}
