import {createConstant, OMITTED} from './operand';

/** @typedef {import('./operand').Operand} Operand */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */
/** @typedef {{run?: Function, bind?: Function}} Implementation See `CommandDefinition`. */

// The closures that call an operation `f`, by the shapes of its arguments. A constant or a cell is read in place, which saves a call.
// In each list, the index is the number of arguments after the first one. Spreading an array instead would allocate on every call.
const FUNCTION_INVOKERS = {
    allConstant: (f, _, a, b, c, d) => () => f(a, b, c, d),
    firstConstant: [null, (f, _, a, b) => () => f(a, b()), (f, _, a, b, c) => () => f(a, b(), c()), (f, _, a, b, c, d) => () => f(a, b(), c(), d())],
    firstEvaluated: [(f, _, a) => () => f(a()), (f, _, a, b) => () => f(a(), b())],
    twoCells: [null, (f, _, a, b) => () => f(a[0], b[0])],
};

// prettier-ignore
const STATEMENT_INVOKERS = {
    allConstant: (f, next, a, b, c, d, e, g, h) => () => { f(a, b, c, d, e, g, h); return next; },
    firstConstant: [
        null,
        (f, next, a, b) => () => { f(a, b()); return next; },
        (f, next, a, b, c) => () => { f(a, b(), c()); return next; },
        (f, next, a, b, c, d) => () => { f(a, b(), c(), d()); return next; },
        (f, next, a, b, c, d, e) => () => { f(a, b(), c(), d(), e()); return next; },
        (f, next, a, b, c, d, e, g) => () => { f(a, b(), c(), d(), e(), g()); return next; },
        (f, next, a, b, c, d, e, g, h) => () => { f(a, b(), c(), d(), e(), g(), h()); return next; },
    ],
    firstEvaluated: [
        (f, next, a) => () => { f(a()); return next; },
        (f, next, a, b) => () => { f(a(), b()); return next; },
        (f, next, a, b, c) => () => { f(a(), b(), c()); return next; },
        (f, next, a, b, c, d) => () => { f(a(), b(), c(), d()); return next; },
        (f, next, a, b, c, d, e) => () => { f(a(), b(), c(), d(), e()); return next; },
    ],
    twoCells: [null, null, (f, next, a, b, c) => () => { f(a[0], b[0], c()); return next; }],
};

function isKnown(operand) {
    return operand.constant !== undefined || operand === OMITTED;
}

function compileInvocation(invokers, runtime, {run, bind}, operands, next) {
    const operation = bind ? bind(runtime.machine) : run;
    const args = bind ? operands.slice() : [createConstant(runtime)].concat(operands);
    while (args.length > 0 && args[args.length - 1] === OMITTED) {
        args.pop();
    }
    if (args.every(isKnown)) {
        return invokers.allConstant(operation, next, ...args.map((operand) => operand.constant));
    }
    const first = args.shift();
    if (first.cell && args[0]?.cell && invokers.twoCells[args.length]) {
        return invokers.twoCells[args.length](operation, next, first.cell, args[0].cell, args[1]?.evaluate);
    }
    const invoker = (isKnown(first) ? invokers.firstConstant : invokers.firstEvaluated)[args.length];
    return invoker(operation, next, isKnown(first) ? first.constant : first.evaluate, ...args.map((operand) => operand.evaluate));
}

/**
 * @param {StatementCompiler} compiler
 * @param {Implementation} implementation
 * @param {Operand[]} operands
 * @returns {() => number | string} Returns the result of the implementation.
 */
export function compileFunctionRun({runtime}, implementation, operands) {
    if (implementation.bind && operands.length === 0) {
        return implementation.bind(runtime.machine);
    }
    return compileInvocation(FUNCTION_INVOKERS, runtime, implementation, operands, null);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Implementation} implementation
 * @param {Operand[]} operands
 * @returns {import('./CodeCache').Execute} Calls the implementation and continues with the next statement.
 */
export function compileStatementRun(compiler, implementation, operands) {
    return compileInvocation(STATEMENT_INVOKERS, compiler.runtime, implementation, operands, compiler.linkNext());
}
