import {BYTES_PER_ELEMENT, getOwnedValues} from './MemoryQuota';

/** An estimate of what the engine needs for one captured variable. */
const BYTES_PER_VARIABLE = 96;

function captureVariable(variable) {
    const {isGlobal, values, index, sizes, vectorLength} = variable;
    const elements = variable.isArray && !variable.isParameter ? values.slice() : null;
    return {variable, isGlobal, values, index, sizes, vectorLength, value: variable.cell[0], elements};
}

function restoreVariable({variable, value, elements, ...binding}) {
    Object.assign(variable, binding, {isDefined: true});
    variable.cell[0] = value;
    if (Array.isArray(elements)) {
        const {values} = variable;
        for (let index = elements.length - 1; index >= 0; index--) {
            values[index] = elements[index];
        }
    } else if (elements) {
        variable.values.set(elements);
    }
}

function resetScope(scope, isActive) {
    scope.isActive = isActive;
    scope.releaseVariables();
}

function estimateSize(variable) {
    const values = getOwnedValues(variable);
    let byteCount = BYTES_PER_VARIABLE + values.length * BYTES_PER_ELEMENT;
    if (variable.isString) {
        for (let index = values.length - 1; index >= 0; index--) {
            byteCount += values[index].length;
        }
    }
    return byteCount;
}

function listLiveVariables(scopes) {
    return scopes.flatMap((scope) => scope.listLiveVariables());
}

/**
 * @param {import('./Interpreter').Interpreter} interpreter
 * @returns {number} An estimate of the bytes that a snapshot would keep alive.
 */
export function measureInterpreterSnapshot({runtime}) {
    return listLiveVariables(runtime.scopes).reduce((sum, variable) => sum + estimateSize(variable), 0);
}

/**
 * Copies the state of a program. The copy refers to the interpreter's own records, which preserves aliases, so it fits no other interpreter.
 * @param {import('./Interpreter').Interpreter} interpreter
 * @returns {object} An opaque snapshot.
 */
export function createInterpreterSnapshot({runtime}) {
    const {state, meter, quota, callStack, scopes} = runtime;
    return {
        state: {...state},
        meter: {...meter},
        bytesUntilMeasurement: quota.bytesUntilMeasurement,
        callSites: callStack.listSites(),
        activeScopes: new Set(scopes.filter((scope) => scope.isActive)),
        variables: listLiveVariables(scopes).map(captureVariable),
    };
}

/**
 * @param {import('./Interpreter').Interpreter} interpreter
 * @param {object} snapshot From `createInterpreterSnapshot` on the same interpreter. It stays valid.
 */
export function restoreInterpreterSnapshot({runtime, codeCache}, snapshot) {
    Object.assign(runtime.state, snapshot.state);
    Object.assign(runtime.meter, snapshot.meter);
    runtime.quota.bytesUntilMeasurement = snapshot.bytesUntilMeasurement;
    runtime.callStack.restoreSites(snapshot.callSites);
    runtime.scopes.forEach((scope) => resetScope(scope, snapshot.activeScopes.has(scope)));
    snapshot.variables.forEach(restoreVariable);
    codeCache.discardCode();
}
