import {createErrorAt, ErrorCode} from '../BasicError';
import {formatNumber} from '../runtime/numbers';
import {createOperand} from './operand';
import {createMissingVariableError} from './variableErrors';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */

function throwIndexError(node, {name, sizes}, dimension, index) {
    throw sizes.length === node.operands.length
        ? createErrorAt(node.operands[dimension], ErrorCode.INDEX_OUT_OF_RANGE, {name, index: formatNumber(index), max: sizes[dimension] - 1})
        : createErrorAt(node, ErrorCode.WRONG_INDEX_COUNT, {name, count: sizes.length, found: node.operands.length});
}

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

function hasFixedSize(compiler, variable) {
    return compiler.isPermanent(variable) && variable.isDefined;
}

function compileVectorOffset(node, variable, {cell, evaluate}) {
    return () => {
        const index = cell ? cell[0] : evaluate();
        return index >= 0 && index < variable.vectorLength ? index | 0 : throwIndexError(node, variable, 0, index);
    };
}

function compileFixedMatrixOffset(node, variable, [rowOperand, columnOperand]) {
    const [rowCount, columnCount] = variable.sizes;
    const {cell: rowCell, evaluate: getRow} = rowOperand;
    const {cell: columnCell, evaluate: getColumn} = columnOperand;
    return () => {
        const row = rowCell ? rowCell[0] : getRow();
        const rowOffset = row >= 0 && row < rowCount ? (row | 0) * columnCount : throwIndexError(node, variable, 0, row);
        const column = columnCell ? columnCell[0] : getColumn();
        return column >= 0 && column < columnCount ? rowOffset + (column | 0) : throwIndexError(node, variable, 1, column);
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

function compileFixedVectorRead(node, variable, {constant, cell, evaluate}) {
    const {values, vectorLength} = variable;
    if (constant >= 0 && constant < vectorLength) {
        const offset = constant | 0;
        return () => values[offset];
    }
    if (cell) {
        return () => {
            const index = cell[0];
            return index >= 0 && index < vectorLength ? values[index | 0] : throwIndexError(node, variable, 0, index);
        };
    }
    return () => {
        const index = evaluate();
        return index >= 0 && index < vectorLength ? values[index | 0] : throwIndexError(node, variable, 0, index);
    };
}

// Programs use a matrix as a list of records, as in `ENEMY(I,2)`. With one constant index, it is a vector with a stride.
function compileFixedMatrixRead(node, variable, indices) {
    const {values, sizes} = variable;
    const fixedDimension = indices.findIndex(({constant}, position) => constant >= 0 && constant < sizes[position]);
    if (fixedDimension < 0) {
        const locate = compileFixedMatrixOffset(node, variable, indices);
        return () => values[locate()];
    }
    const strides = [sizes[1], 1];
    const start = (indices[fixedDimension].constant | 0) * strides[fixedDimension];
    const dimension = 1 - fixedDimension;
    const {cell, evaluate} = indices[dimension];
    const size = sizes[dimension];
    const stride = strides[dimension];
    return () => {
        const index = cell ? cell[0] : evaluate();
        return index >= 0 && index < size ? values[start + (index | 0) * stride] : throwIndexError(node, variable, dimension, index);
    };
}

function isFixedMatrix(compiler, node, variable) {
    return node.operands.length === 2 && variable.sizes.length === 2 && hasFixedSize(compiler, variable);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./StatementCompiler').Reference}
 */
export function compileElementReference(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    const indices = compileIndices(compiler, node, variable);
    if (indices.length === 1) {
        return {variable, cell: null, locate: compileVectorOffset(node, variable, indices[0])};
    }
    return {variable, cell: null, locate: (isFixedMatrix(compiler, node, variable) ? compileFixedMatrixOffset : compileGeneralOffset)(node, variable, indices)};
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./operand').Operand}
 */
export function compileElementRead(compiler, node) {
    const variable = compiler.resolveVariable(node.value, true);
    if (node.operands.length === 1 && hasFixedSize(compiler, variable)) {
        return createOperand(compileFixedVectorRead(node, variable, compiler.compileOperand(node.operands[0])));
    }
    if (isFixedMatrix(compiler, node, variable)) {
        return createOperand(compileFixedMatrixRead(node, variable, compileIndices(compiler, node, variable)));
    }
    const {locate} = compileElementReference(compiler, node);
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
    if (cell && hasFixedSize(compiler, variable)) {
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
