import {NodeKind} from '../parser/nodes';
import {shouldExchange, specialize} from './operand';
import {compileLeadingTarget} from './scalars';

// An operation whose result goes straight into a cell needs no Math.fround, because the Float32Array rounds it.
// prettier-ignore
const STORING_SHAPES = {
    '+': {
        cellConstant: (a, b, target) => () => { target[0] = a[0] + b; },
        cellCell: (a, b, target) => () => { target[0] = a[0] + b[0]; },
        anyConstant: (a, b, target) => () => { target[0] = a() + b; },
        anyCell: (a, b, target) => () => { target[0] = a() + b[0]; },
        anyAny: (a, b, target) => () => { target[0] = a() + b(); },
    },
    '-': {
        cellConstant: (a, b, target) => () => { target[0] = a[0] - b; },
        cellCell: (a, b, target) => () => { target[0] = a[0] - b[0]; },
        cellAny: (a, b, target) => () => { target[0] = a[0] - b(); },
        anyConstant: (a, b, target) => () => { target[0] = a() - b; },
        anyCell: (a, b, target) => () => { target[0] = a() - b[0]; },
        anyAny: (a, b, target) => () => { target[0] = a() - b(); },
    },
    '*': {
        cellConstant: (a, b, target) => () => { target[0] = a[0] * b; },
        cellCell: (a, b, target) => () => { target[0] = a[0] * b[0]; },
        anyConstant: (a, b, target) => () => { target[0] = a() * b; },
        anyCell: (a, b, target) => () => { target[0] = a() * b[0]; },
        anyAny: (a, b, target) => () => { target[0] = a() * b(); },
    },
};

function compileCellAssignment(compiler, target, node) {
    const shapes = node.kind === NodeKind.BINARY && !node.isString && STORING_SHAPES[node.value];
    if (shapes) {
        const left = compiler.compileOperand(node.operands[0]);
        const right = compiler.compileOperand(node.operands[1]);
        return node.value !== '-' && shouldExchange(left, right) ? specialize(shapes, right, left, target) : specialize(shapes, left, right, target);
    }
    const {constant, evaluate} = compiler.compileOperand(node);
    if (constant !== undefined) {
        return () => {
            target[0] = constant;
        };
    }
    return () => {
        target[0] = evaluate();
    };
}

/**
 * @param {import('./StatementCompiler').StatementCompiler} compiler
 * @param {import('../parser/nodes').Expression} targetNode Resolved before the value is evaluated.
 * @param {import('../parser/nodes').Expression} valueNode
 * @returns {() => void}
 */
export function compileAssignment(compiler, targetNode, valueNode) {
    const {variable, cell, locate} = compileLeadingTarget(compiler, targetNode);
    if (cell) {
        return compileCellAssignment(compiler, cell, valueNode);
    }
    const evaluate = compiler.compileValue(valueNode);
    return () => {
        variable.values[locate()] = evaluate();
    };
}

/**
 * @param {import('./StatementCompiler').Reference} target
 * @param {import('./operand').Operand} amount
 * @returns {() => void} Adds `amount` to `target`.
 */
export function compileIncrement({variable, cell, locate}, {constant, evaluate}) {
    if (cell) {
        const shapes = STORING_SHAPES['+'];
        return constant === undefined ? shapes.anyCell(evaluate, cell, cell) : shapes.cellConstant(cell, constant, cell);
    }
    return () => {
        variable.values[locate()] += evaluate();
    };
}
