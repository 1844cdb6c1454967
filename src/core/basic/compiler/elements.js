import {createOperand} from './operand';
import {compileOffset, compileSubscriptedRead, foldConstantIndices, throwIndexError} from './subscripts';
import {createMissingVariableError} from './variableErrors';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */

// The array must exist before an index is evaluated, so the first index carries that check where it is needed.
function compileIndices(compiler, node, variable) {
    const getArray = compiler.claimExistenceCheck(variable) ? compileWholeArray(compiler, node) : null;
    const indices = node.operands.map((index) => compiler.compileOperand(index));
    if (getArray) {
        const {evaluate} = indices[0];
        indices[0] = createOperand(() => getArray() && evaluate());
    }
    return indices;
}

// An array of the main program is never replaced. A wrong index count is left to the general closures, which report it.
function hasFixedSizes(compiler, node, variable) {
    return compiler.isPermanent(variable) && variable.isDefined && variable.sizes.length === node.operands.length;
}

function compileVectorOffset(node, variable, {cell, evaluate}) {
    return () => {
        const index = cell ? cell[0] : evaluate();
        return index >= 0 && index < variable.vectorLength ? index | 0 : throwIndexError(node, variable, 0, index);
    };
}

function compileGeneralOffset(node, variable, indices) {
    const evaluators = indices.map((index) => index.evaluate);
    const dimensionCount = indices.length;
    return () => {
        const {sizes} = variable;
        let offset = sizes.length === dimensionCount ? 0 : throwIndexError(node, variable);
        for (let dimension = 0; dimension < dimensionCount; dimension++) {
            const index = evaluators[dimension]();
            const size = sizes[dimension];
            offset = index >= 0 && index < size ? offset * size + (index | 0) : throwIndexError(node, variable, dimension, index);
        }
        return offset;
    };
}

function compileElementOffset(compiler, node, variable) {
    const indices = compileIndices(compiler, node, variable);
    if (hasFixedSizes(compiler, node, variable)) {
        const {start, subscripts} = foldConstantIndices(node, variable, indices);
        return subscripts.length > 0 ? compileOffset(start, subscripts) : () => start;
    }
    return indices.length === 1 ? compileVectorOffset(node, variable, indices[0]) : compileGeneralOffset(node, variable, indices);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./StatementCompiler').Reference}
 */
export function compileElementReference(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    return {variable, cell: null, locate: compileElementOffset(compiler, node, variable)};
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./operand').Operand}
 */
export function compileElementRead(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    if (hasFixedSizes(compiler, node, variable)) {
        const {values} = variable;
        const {start, subscripts} = foldConstantIndices(node, variable, compileIndices(compiler, node, variable));
        return createOperand(subscripts.length > 0 ? compileSubscriptedRead(values, start, subscripts) : () => values[start]);
    }
    const locate = compileElementOffset(compiler, node, variable);
    return createOperand(() => variable.values[locate()]);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node An element with one index.
 * @param {Expression} valueNode
 * @returns {import('./CodeCache').Execute}
 */
export function compileVectorAssignment(compiler, node, valueNode) {
    const variable = compiler.resolveVariable(node.value, true);
    const [{cell, evaluate: getIndex}] = compileIndices(compiler, node, variable);
    const getValue = compiler.compileValue(valueNode);
    const next = compiler.linkNext();
    if (cell && hasFixedSizes(compiler, node, variable)) {
        const {values, vectorLength} = variable;
        return () => {
            const index = cell[0];
            values[index >= 0 && index < vectorLength ? index | 0 : throwIndexError(node, variable, 0, index)] = getValue();
            return next;
        };
    }
    return () => {
        const index = cell ? cell[0] : getIndex();
        if (index >= 0 && index < variable.vectorLength) {
            variable.values[index | 0] = getValue();
            return next;
        }
        return throwIndexError(node, variable, 0, index);
    };
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node Its indices are ignored.
 * @returns {() => import('../runtime/Variable').Variable} Returns the array, which must exist.
 */
export function compileWholeArray(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    return () => {
        if (!variable.isDefined) {
            throw createMissingVariableError(compiler, node, true);
        }
        return variable;
    };
}
