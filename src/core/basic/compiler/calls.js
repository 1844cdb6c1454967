import {ErrorCode} from '../BasicError';
import {createErrorAt} from '../lexer/token';
import {BYTES_PER_WORK_UNIT, MAX_CALL_DEPTH} from '../limits';
import {NodeKind} from '../parser/nodes';
import {compileWholeArray} from './elements';

/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */
/** @typedef {import('../runtime/CallStack').CallSite} CallSite */

/** Leaving a scope with more variables than this counts as work. */
const MAX_FREE_VARIABLE_COUNT = 64;

function describeType({kind, isString}) {
    return (isString ? 'string' : 'number') + (kind === NodeKind.ARRAY ? 'Array' : '');
}

function findArgumentError({runtime, statement}, name, callArguments) {
    const sub = runtime.program.subs.get(name);
    const parameters = runtime.getParameters(name);
    const callLine = statement.line;
    const mismatch = parameters.find((parameter, index) => index < callArguments.length && describeType(parameter) !== describeType(callArguments[index].node));
    if (mismatch) {
        return createErrorAt(mismatch, ErrorCode.WRONG_ARGUMENT_TYPE, {name, parameter: mismatch.value, context: describeType(mismatch), callLine});
    }
    if (parameters.length !== callArguments.length) {
        return createErrorAt(sub, ErrorCode.WRONG_ARGUMENT_COUNT, {name, count: parameters.length, found: callArguments.length, callLine});
    }
    return null;
}

// Each closure binds a released parameter record, whose `values` is its own cell.
function compileBinder(compiler, {node, isReference}) {
    if (node.kind === NodeKind.ARRAY) {
        const getArray = compileWholeArray(compiler, node);
        return (parameter) => {
            const array = getArray();
            parameter.values = array.values;
            parameter.sizes = array.sizes;
        };
    }
    if (isReference) {
        const {variable, cell, locate} = compiler.compileReference(node);
        return (parameter) => {
            parameter.index = cell ? 0 : locate();
            parameter.values = variable.values;
        };
    }
    const evaluate = compiler.compileValue(node);
    return (parameter) => {
        parameter.cell[0] = evaluate();
        parameter.index = 0;
    };
}

function evaluateAndDiscard(binders) {
    binders.forEach((bind) => bind({cell: []}));
}

function createCallSite(compiler, name, scope) {
    const {runtime, codeCache, statement} = compiler;
    const entry = codeCache.getInstruction(scope, runtime.program.subs.get(name).index + 1, 0);
    return {kind: 'call', name, statement, scope, entry, continuation: compiler.linkNext()};
}

function enterOverflowScope(compiler, name, binders) {
    const {callStack, overflowScope} = compiler.runtime;
    const site = createCallSite(compiler, name, overflowScope);
    evaluateAndDiscard(binders);
    callStack.push(site);
    overflowScope.prepareCall();
    overflowScope.enterCall();
    return site.entry;
}

/**
 * @param {StatementCompiler} compiler
 * @param {string} name
 * @param {{node: import('../parser/nodes').Expression, isReference: boolean}[]} [callArguments]
 * @returns {Function} The closure of CALL.
 */
export function compileCall(compiler, name, callArguments = []) {
    const binders = callArguments.map((callArgument) => compileBinder(compiler, callArgument));
    const argumentError = findArgumentError(compiler, name, callArguments);
    if (argumentError) {
        return () => {
            evaluateAndDiscard(binders);
            throw argumentError;
        };
    }
    const {callStack} = compiler.runtime;
    const scope = compiler.runtime.getSubScope(name);
    const site = createCallSite(compiler, name, scope);
    const lastDepth = MAX_CALL_DEPTH - 1;
    const argumentCount = binders.length;
    return () => {
        if (callStack.depth === lastDepth && !callStack.containsGosub()) {
            return enterOverflowScope(compiler, name, binders);
        }
        const parameters = scope.prepareCall();
        for (let index = 0; index < argumentCount; index++) {
            binders[index](parameters[index]);
        }
        callStack.push(site);
        scope.enterCall();
        return site.entry;
    };
}

/**
 * @param {StatementCompiler} compiler
 * @returns {Function} The closure of END SUB and EXIT SUB. At the end of a handler it stays the current instruction, for the sake of error lines.
 */
export function compileSubExit({runtime, scope, instruction}) {
    const {callStack, meter} = runtime;
    const {variables} = scope;
    return () => {
        const {continuation} = callStack.popCall();
        if (variables.length > MAX_FREE_VARIABLE_COUNT) {
            meter.chargeWork(variables.length * BYTES_PER_WORK_UNIT);
        }
        if (continuation !== null) {
            return continuation;
        }
        runtime.yieldControl();
        return instruction;
    };
}

/**
 * @param {StatementCompiler} compiler
 * @param {string} name
 * @returns {CallSite} The entry of a handler. If the SUB has parameters, the handler's first instruction fails.
 */
export function compileHandler({runtime, codeCache}, name) {
    const statement = runtime.program.subs.get(name);
    const scope = runtime.getSubScope(name);
    const body = codeCache.getInstruction(scope, statement.index + 1, 0);
    const rejectParameters = () => {
        throw createErrorAt(statement, ErrorCode.HANDLER_HAS_PARAMETERS, {name});
    };
    const entry = runtime.getParameters(name).length === 0 ? body : {...body, statement, execute: rejectParameters};
    return {kind: 'handler', name, statement, scope, entry, continuation: null};
}
