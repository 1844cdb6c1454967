import {createErrorAt, ErrorCode} from '../BasicError';
import {formatNumber} from '../runtime/numbers';

/**
 * An index that is evaluated at run time, of an array whose sizes are fixed.
 * @typedef {object} Subscript
 * @property {Float32Array | null} cell As in an `Operand`.
 * @property {() => number} evaluate
 * @property {number} size The element count of its dimension.
 * @property {number} stride Elements from one index to the next.
 * @property {(index: number) => never} rejectIndex
 */

/**
 * @param {import('../parser/nodes').Expression} node An element.
 * @param {import('../runtime/Variable').Variable} variable
 * @param {number} dimension
 * @param {number} index
 * @throws {import('../BasicError').BasicError} WRONG_INDEX_COUNT if that applies, else INDEX_OUT_OF_RANGE.
 */
export function throwIndexError(node, {name, sizes}, dimension, index) {
    throw sizes.length === node.operands.length
        ? createErrorAt(node.operands[dimension], ErrorCode.INDEX_OUT_OF_RANGE, {name, index: formatNumber(index), max: sizes[dimension] - 1})
        : createErrorAt(node, ErrorCode.WRONG_INDEX_COUNT, {name, count: sizes.length, found: node.operands.length});
}

/**
 * Programs use a matrix as a list of records, as in `ENEMY(I,2)`, so the constant indices are folded into one offset.
 * @param {import('../parser/nodes').Expression} node An element with one index for each of the fixed sizes of `variable`.
 * @param {import('../runtime/Variable').Variable} variable
 * @param {import('./operand').Operand[]} indices
 * @returns {{start: number, subscripts: Subscript[]}} The offset of the valid constant indices, and the other indices in order.
 */
export function foldConstantIndices(node, variable, indices) {
    const subscripts = [];
    let start = 0;
    let stride = 1;
    for (let dimension = indices.length - 1; dimension >= 0; dimension--) {
        const {constant, cell, evaluate} = indices[dimension];
        const size = variable.sizes[dimension];
        if (constant >= 0 && constant < size) {
            start += (constant | 0) * stride;
        } else {
            subscripts.unshift({cell, evaluate, size, stride, rejectIndex: (index) => throwIndexError(node, variable, dimension, index)});
        }
        stride *= size;
    }
    return {start, subscripts};
}

function compileSingleOffset(start, {cell, evaluate, size, stride, rejectIndex}) {
    return () => {
        const index = cell ? cell[0] : evaluate();
        return index >= 0 && index < size ? start + (index | 0) * stride : rejectIndex(index);
    };
}

function compilePairOffset(start, rowSubscript, columnSubscript) {
    const {cell: rowCell, evaluate: getRow, size: rowCount, stride: rowStride, rejectIndex: rejectRow} = rowSubscript;
    const {cell: columnCell, evaluate: getColumn, size: columnCount, stride: columnStride, rejectIndex: rejectColumn} = columnSubscript;
    return () => {
        const row = rowCell ? rowCell[0] : getRow();
        const rowOffset = row >= 0 && row < rowCount ? start + (row | 0) * rowStride : rejectRow(row);
        const column = columnCell ? columnCell[0] : getColumn();
        return column >= 0 && column < columnCount ? rowOffset + (column | 0) * columnStride : rejectColumn(column);
    };
}

/**
 * @param {number} start
 * @param {Subscript[]} subscripts At least one.
 * @returns {() => number} Evaluates and checks the subscripts in order, and returns the element's offset.
 */
export function compileOffset(start, subscripts) {
    if (subscripts.length === 1) {
        return compileSingleOffset(start, subscripts[0]);
    }
    const getPairOffset = compilePairOffset(start, subscripts[0], subscripts[1]);
    if (subscripts.length === 2) {
        return getPairOffset;
    }
    const getRemainingOffset = compileOffset(0, subscripts.slice(2));
    return () => getPairOffset() + getRemainingOffset();
}

/**
 * @param {Float32Array | string[]} values
 * @param {number} start
 * @param {Subscript[]} subscripts At least one.
 * @returns {() => number | string} Reads the element. With one subscript it needs no call for the offset.
 */
export function compileSubscriptedRead(values, start, subscripts) {
    if (subscripts.length > 1) {
        const locate = compileOffset(start, subscripts);
        return () => values[locate()];
    }
    const {cell, evaluate, size, stride, rejectIndex} = subscripts[0];
    if (!cell) {
        return () => {
            const index = evaluate();
            return index >= 0 && index < size ? values[start + (index | 0) * stride] : rejectIndex(index);
        };
    }
    if (start > 0 || stride > 1) {
        return () => {
            const index = cell[0];
            return index >= 0 && index < size ? values[start + (index | 0) * stride] : rejectIndex(index);
        };
    }
    return () => {
        const index = cell[0];
        return index >= 0 && index < size ? values[index | 0] : rejectIndex(index);
    };
}
