import {createErrorAt, ErrorCode} from '../BasicError';
import {BYTES_PER_WORK_UNIT, MAX_CALL_DEPTH} from '../limits';
import {NodeKind} from '../parser/nodes';
import {createStackOverflowError} from '../runtime/CallStack';
import {compileWholeArray} from './elements';

/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */
/** @typedef {import('../runtime/CallStack').CallSite} CallSite */

/** A call with more variables than this counts as work. */
const MAX_FREE_VARIABLE_COUNT = 64;
const LAST_STACK_INDEX = MAX_CALL_DEPTH - 1;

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

function compileArrayArgument(compiler, node, parameter) {
    const getArray = compileWholeArray(compiler, node);
    const bind = () => {
        const array = getArray();
        parameter.values = array.values;
        parameter.sizes = array.sizes;
        parameter.vectorLength = array.vectorLength;
    };
    return {bind, cell: null};
}

function compileReferenceArgument(compiler, node, parameter) {
    const {variable, cell, locate} = compiler.compileReference(node);
    const bind = () => {
        parameter.index = locate();
        parameter.values = variable.values;
    };
    return {bind: cell ? null : bind, cell};
}

function compileValueArgument(compiler, node, {cell}) {
    const {constant, evaluate} = compiler.compileOperand(node);
    const bind = () => {
        cell[0] = constant === undefined ? evaluate() : constant;
    };
    return {bind, cell};
}

/** Returns `cell`, the storage that the argument always passes or null if that varies, and `bind`, which runs on each call or is null if the cell suffices. */
function compileCallArgument(compiler, {node, isReference}, parameter) {
    if (node.kind === NodeKind.ARRAY) {
        return compileArrayArgument(compiler, node, parameter);
    }
    return (isReference ? compileReferenceArgument : compileValueArgument)(compiler, node, parameter);
}

// While every CALL passes the same cell to a parameter, the SUB's closures capture that cell.
function recordArgumentCells({codeCache}, scope, cells) {
    const invalidations = cells.map((cell, index) => scope.parameters[index].recordArgumentCell(cell));
    if (invalidations.includes(true)) {
        codeCache.discardScopeCode(scope);
    }
}

function createCallSite(compiler, name, scope) {
    const {runtime, codeCache, statement} = compiler;
    const entry = codeCache.getInstruction(scope, runtime.program.subs.get(name).index + 1, 0);
    return {scope, entry, continuation: compiler.linkNext(), kind: 'call', name, statement};
}

// As in LowRes NX, a call that is nested in 127 others can hold neither a parameter nor a local.
function selectDeepestSite(compiler, site) {
    const {callStack, overflowScope} = compiler.runtime;
    if (callStack.containsGosub()) {
        return site;
    }
    if (site.scope.parameters.length > 0) {
        throw createStackOverflowError(site.statement);
    }
    site.scope.isActive = false;
    return createCallSite(compiler, site.name, overflowScope);
}

/**
 * @param {StatementCompiler} compiler
 * @param {string} name
 * @param {{node: import('../parser/nodes').Expression, isReference: boolean}[]} [callArguments]
 * @returns {import('./CodeCache').Execute} Runs CALL.
 */
export function compileCall(compiler, name, callArguments = []) {
    const {runtime, codeCache, instruction} = compiler;
    const argumentError = findArgumentError(compiler, name, callArguments);
    if (argumentError) {
        // The arguments are still evaluated, because their own errors come first.
        callArguments.forEach((callArgument) => compileCallArgument(compiler, callArgument, {cell: []}).bind?.());
        throw argumentError;
    }
    const {callStack} = runtime;
    const {push} = callStack;
    const scope = runtime.getInactiveScope(name);
    const compiledArguments = callArguments.map((callArgument, index) => compileCallArgument(compiler, callArgument, scope.parameters[index]));
    const cells = compiledArguments.map(({cell}) => cell);
    recordArgumentCells(compiler, scope, cells);
    const binders = compiledArguments.map(({bind}) => bind).filter((bind) => bind !== null);
    const binderCount = binders.length;
    const site = createCallSite(compiler, name, scope);
    return () => {
        if (scope.isActive) {
            return codeCache.compileAndExecute(instruction);
        }
        // An argument may allocate, and the quota then releases the parameters of every inactive scope.
        scope.isActive = true;
        if (scope.boundCells !== cells) {
            scope.bindCells(cells);
        }
        for (let index = 0; index < binderCount; index++) {
            binders[index]();
        }
        return push(callStack.depth < LAST_STACK_INDEX ? site : selectDeepestSite(compiler, site));
    };
}

/**
 * @param {StatementCompiler} compiler
 * @returns {import('./CodeCache').Execute} Runs END SUB and EXIT SUB. At the end of a handler it stays the current instruction, for the sake of error lines.
 */
export function compileSubExit({runtime, scope, instruction}) {
    const {meter} = runtime;
    const {popCall} = runtime.callStack;
    const {locals} = scope;
    const parameterCount = scope.parameters.length;
    return () => {
        const {continuation} = popCall();
        const variableCount = parameterCount + locals.length;
        if (variableCount > MAX_FREE_VARIABLE_COUNT) {
            meter.chargeWork(variableCount * BYTES_PER_WORK_UNIT);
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
    const scope = runtime.getHandlerScope(name);
    const body = codeCache.getInstruction(scope, statement.index + 1, 0);
    const rejectParameters = () => {
        throw createErrorAt(statement, ErrorCode.HANDLER_HAS_PARAMETERS, {name});
    };
    const entry = runtime.getParameters(name).length === 0 ? body : {...body, statement, execute: rejectParameters};
    return {scope, entry, continuation: null, kind: 'handler', name, statement};
}
