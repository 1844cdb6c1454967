/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */

// Both tables are indexed by argument count. Spreading an array instead would allocate on every call.
const FUNCTION_INVOKERS = [
    (run, runtime) => () => run(runtime),
    (run, runtime, a) => () => run(runtime, a()),
    (run, runtime, a, b) => () => run(runtime, a(), b()),
    (run, runtime, a, b, c) => () => run(runtime, a(), b(), c()),
];

// prettier-ignore
const STATEMENT_INVOKERS = [
    (run, runtime, next) => () => { run(runtime); return next; },
    (run, runtime, next, a) => () => { run(runtime, a()); return next; },
    (run, runtime, next, a, b) => () => { run(runtime, a(), b()); return next; },
    (run, runtime, next, a, b, c) => () => { run(runtime, a(), b(), c()); return next; },
    (run, runtime, next, a, b, c, d) => () => { run(runtime, a(), b(), c(), d()); return next; },
    (run, runtime, next, a, b, c, d, e) => () => { run(runtime, a(), b(), c(), d(), e()); return next; },
    (run, runtime, next, a, b, c, d, e, f) => () => { run(runtime, a(), b(), c(), d(), e(), f()); return next; },
];

/**
 * @param {StatementCompiler} compiler
 * @param {Function} run Receives the runtime and the result of each evaluator.
 * @param {Function[]} evaluators
 * @returns {() => number | string} Returns the result of `run`.
 */
export function compileFunctionRun({runtime}, run, evaluators) {
    return FUNCTION_INVOKERS[evaluators.length](run, runtime, ...evaluators);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Function} run Receives the runtime and the result of each evaluator.
 * @param {Function[]} evaluators
 * @returns {import('./CodeCache').Execute} Calls `run` and continues with the next statement.
 */
export function compileStatementRun(compiler, run, evaluators) {
    return STATEMENT_INVOKERS[evaluators.length](run, compiler.runtime, compiler.linkNext(), ...evaluators);
}
