import {createErrorAt, ErrorCode} from '../BasicError';
import {suggestName, suggestReplacement} from '../suggestions';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */

/** A shorter name, such as MAP, is more likely a variable than a misspelling of MAX. */
const MIN_MISSPELT_FUNCTION_LENGTH = 4;

/**
 * @param {StatementCompiler} compiler
 * @param {string} name
 * @param {boolean} isArray
 * @returns {boolean} Whether such a variable is visible in the compiler's scope at this moment.
 */
export function isVisible({runtime, scope}, name, isArray) {
    return runtime.findVariable(scope, name, isArray)?.isDefined === true;
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node A use of a variable that does not exist.
 * @param {boolean} isArray
 * @returns {import('../BasicError').BasicError} The error that best explains why.
 */
export function createMissingVariableError(compiler, node, isArray) {
    const {runtime, scope} = compiler;
    const name = node.value;
    if (!isArray && isVisible(compiler, name, true)) {
        return createErrorAt(node, ErrorCode.ARRAY_WITHOUT_INDEX, {name});
    }
    if (runtime.mainScope.findVariable(name, isArray)?.isDefined) {
        return createErrorAt(node, isArray ? ErrorCode.ARRAY_NOT_GLOBAL : ErrorCode.VARIABLE_NOT_GLOBAL, {name});
    }
    const variableNames = [...scope.listLiveVariables(), ...runtime.mainScope.listLiveVariables()].map((variable) => variable.name);
    const functionNames = name.length < MIN_MISSPELT_FUNCTION_LENGTH ? [] : runtime.program.functionNames;
    const candidates = [...variableNames.filter((candidate) => isVisible(compiler, candidate, isArray)), ...functionNames];
    return createErrorAt(
        node,
        isArray ? ErrorCode.UNDEFINED_ARRAY : ErrorCode.UNDEFINED_VARIABLE,
        {name},
        suggestReplacement(name) ?? suggestName(name, candidates),
    );
}
