import {ErrorCode} from '../BasicError';
import {createErrorAt} from '../lexer/token';
import {formatNumber} from '../runtime/numbers';
import {createOperand} from './operand';
import {createMissingVariableError} from './variableErrors';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */

function throwIndexError(node, index, size) {
    throw createErrorAt(node, ErrorCode.INDEX_OUT_OF_RANGE, {name: node.value, index: formatNumber(index), max: size - 1});
}

function compileVectorOffset(node, size, {cell, evaluate}) {
    return () => {
        const index = cell ? cell[0] : evaluate();
        return index >= 0 && index < size ? index | 0 : throwIndexError(node, index, size);
    };
}

function compileVectorRead(node, values, {constant, cell, evaluate}) {
    const size = values.length;
    if (constant >= 0 && constant < size) {
        const offset = constant | 0;
        return () => values[offset];
    }
    return () => {
        const index = cell ? cell[0] : evaluate();
        return index >= 0 && index < size ? values[index | 0] : throwIndexError(node, index, size);
    };
}

function compileMatrixOffset(node, [rowCount, columnCount], [rowOperand, columnOperand]) {
    const {cell: rowCell, evaluate: getRow} = rowOperand;
    const {cell: columnCell, evaluate: getColumn} = columnOperand;
    return () => {
        const row = rowCell ? rowCell[0] : getRow();
        const rowOffset = row >= 0 && row < rowCount ? (row | 0) * columnCount : throwIndexError(node, row, rowCount);
        const column = columnCell ? columnCell[0] : getColumn();
        return column >= 0 && column < columnCount ? rowOffset + (column | 0) : throwIndexError(node, column, columnCount);
    };
}

// The order of the checks is observable: existence, each index right after its evaluation, then the index count.
function compileGeneralOffset(compiler, node, variable, indices) {
    return () => {
        if (!variable.isDefined) {
            throw createMissingVariableError(compiler, node, true);
        }
        const {sizes} = variable;
        let offset = 0;
        for (let dimension = 0; dimension < indices.length; dimension++) {
            const index = indices[dimension].evaluate();
            const size = sizes[dimension];
            if (index >= 0 && index < size) {
                offset = offset * size + (index | 0);
            } else if (size !== undefined) {
                throwIndexError(node, index, size);
            }
        }
        if (indices.length !== sizes.length) {
            throw createErrorAt(node, ErrorCode.WRONG_INDEX_COUNT, {name: node.value, count: sizes.length, found: indices.length});
        }
        return offset;
    };
}

// The result is 0 unless the array's dimensions can never change and match the indices.
function countFixedDimensions(compiler, node, variable) {
    return compiler.isPermanent(variable) && variable.isDefined && variable.sizes.length === node.operands.length ? node.operands.length : 0;
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./StatementCompiler').Reference}
 */
export function compileElementReference(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    const indices = node.operands.map((index) => compiler.compileOperand(index));
    switch (countFixedDimensions(compiler, node, variable)) {
        case 1:
            return {variable, cell: null, locate: compileVectorOffset(node, variable.sizes[0], indices[0])};
        case 2:
            return {variable, cell: null, locate: compileMatrixOffset(node, variable.sizes, indices)};
        default:
            return {variable, cell: null, locate: compileGeneralOffset(compiler, node, variable, indices)};
    }
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./operand').Operand}
 */
export function compileElementRead(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    if (countFixedDimensions(compiler, node, variable) === 1) {
        return createOperand(compileVectorRead(node, variable.values, compiler.compileOperand(node.operands[0])));
    }
    const {locate} = compileElementReference(compiler, node);
    return createOperand(() => variable.values[locate()]);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node An array without indices.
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
