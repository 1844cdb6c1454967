import {BYTES_PER_ELEMENT} from './MemoryQuota';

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
        Object.assign(variable.values, elements);
    } else if (elements) {
        variable.values.set(elements);
    }
}

function resetScope(scope, isActive) {
    scope.isActive = isActive;
    scope.releaseVariables();
}

function estimateSize({variable, value, elements}) {
    const characterCount = variable.isString ? (elements ?? [value]).reduce((sum, text) => sum + text.length, 0) : 0;
    return BYTES_PER_VARIABLE + (elements?.length ?? 0) * BYTES_PER_ELEMENT + characterCount;
}

/**
 * Copies the state of a program. The copy refers to the interpreter's own records, which preserves aliases, so it fits no other interpreter.
 * @param {import('./Interpreter').Interpreter} interpreter
 * @returns {{byteLength: number}} An opaque snapshot with an estimate of its size.
 */
export function createInterpreterSnapshot({runtime}) {
    const {state, meter, quota, callStack, scopes} = runtime;
    const variables = scopes.flatMap((scope) => scope.listLiveVariables()).map(captureVariable);
    return {
        state: {...state},
        meter: {...meter},
        bytesUntilMeasurement: quota.bytesUntilMeasurement,
        callSites: callStack.listSites(),
        activeScopes: new Set(scopes.filter((scope) => scope.isActive)),
        variables,
        byteLength: variables.reduce((sum, variable) => sum + estimateSize(variable), 0),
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
