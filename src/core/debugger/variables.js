import {formatNumber} from 'core/basic/runtime/numbers';

/** @typedef {import('core/basic/runtime/inspection').VariableView} VariableView */

const MAX_SHOWN_STRING_LENGTH = 200;
const NAME_PATTERN = /[A-Z_]\w*\$?/g;

/**
 * @param {VariableView} variable
 * @returns {string} Unique among the variables that exist at one moment.
 */
export function getVariableKey({scope, name, sizes}) {
    return `${scope} ${name}${sizes ? '()' : ''}`;
}

/**
 * @param {number | string} value
 * @returns {string} A number as PRINT shows it, or the start of a string in quotes.
 */
export function formatValue(value) {
    if (typeof value === 'number') {
        return formatNumber(value);
    }
    return value.length > MAX_SHOWN_STRING_LENGTH ? `"${value.slice(0, MAX_SHOWN_STRING_LENGTH)}…` : `"${value}"`;
}

/**
 * @param {VariableView} variable
 * @returns {string} An array's name has its highest indices, as in DIM.
 */
export function formatVariableName({name, sizes}) {
    return sizes ? `${name}(${sizes.map((size) => size - 1).join()})` : name;
}

/**
 * @param {VariableView} array
 * @param {number} elementIndex An index of `array.values`.
 * @returns {string} Such as `MAP(2,5)`.
 */
export function formatElementName({name, sizes}, elementIndex) {
    const getStride = (dimension) => sizes.slice(dimension + 1).reduce((product, size) => product * size, 1);
    return `${name}(${sizes.map((size, dimension) => Math.floor(elementIndex / getStride(dimension)) % size).join()})`;
}

/**
 * @param {VariableView} array
 * @param {string} text Indices separated by commas. Those that are left out at the end are 0.
 * @returns {number | null} An index of `array.values`, or null if `text` names no element.
 */
export function findElementIndex({sizes}, text) {
    const indices = text.split(',').map(Number);
    const isValid = text.trim() !== '' && indices.every((index, dimension) => Number.isInteger(index) && index >= 0 && index < sizes[dimension]);
    return isValid ? sizes.reduce((elementIndex, size, dimension) => elementIndex * size + (indices[dimension] ?? 0), 0) : null;
}

/**
 * @param {VariableView} variable
 * @param {VariableView[]} previousVariables
 * @returns {boolean} Whether `variable` is a scalar that is new or has another value.
 */
export function hasValueChanged({name, scope, sizes, value}, previousVariables) {
    return !sizes && !previousVariables.some((previous) => previous.name === name && previous.scope === scope && Object.is(previous.value, value));
}

/**
 * @param {VariableView[]} variables
 * @param {string} code
 * @returns {VariableView[]} All of `variables`, starting with those that `code` names.
 */
export function sortByRelevance(variables, code) {
    const names = new Set(code.toUpperCase().match(NAME_PATTERN));
    return [...variables.filter(({name}) => names.has(name)), ...variables.filter(({name}) => !names.has(name))];
}
