/**
 * @typedef {object} StackFrame
 * @property {'main' | 'gosub' | 'call' | 'handler'} kind
 * @property {string | null} name The label or SUB; null for the main program.
 * @property {number} line The statement that runs next, that failed, or that made the next call.
 */

/**
 * @typedef {object} VariableView
 * @property {string} name
 * @property {'parameter' | 'local' | 'global' | 'main'} scope
 * @property {number | string} [value] A scalar's value.
 * @property {number[]} [sizes] An array's element count in each dimension.
 * @property {Float32Array | string[]} [values] An array's live elements; the last index varies fastest.
 */

function describeVariable({name, isArray, values, index, sizes}, scope) {
    return isArray ? {name, scope, sizes, values} : {name, scope, value: values[index]};
}

/**
 * @param {import('./Runtime').Runtime} runtime
 * @returns {StackFrame[]} Innermost first; the last one is the main program.
 */
export function readCallStack({state, callStack}) {
    const frames = [];
    let {line} = state.instruction.statement;
    for (const {kind, name, statement} of callStack.listSites().reverse()) {
        frames.push({kind, name, line});
        line = kind === 'handler' ? state.interruptedInstruction.statement.line : statement.line;
    }
    return [...frames, {kind: 'main', name: null, line}];
}

/**
 * @param {import('./Runtime').Runtime} runtime
 * @returns {VariableView[]} The existing variables of the active SUB, if any, then those of the main program.
 */
export function readVariables({state, mainScope}) {
    const {scope} = state.instruction;
    const locals = scope === mainScope ? [] : scope.listLiveVariables();
    return [
        ...locals.map((variable) => describeVariable(variable, variable.isParameter ? 'parameter' : 'local')),
        ...mainScope.listLiveVariables().map((variable) => describeVariable(variable, variable.isGlobal ? 'global' : 'main')),
    ];
}
