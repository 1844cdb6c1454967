import {containsNode, NodeKind} from '../parser/nodes';
import {compileVectorAssignment} from './elements';
import {createCellOperand, specialize, specializeCommutative} from './operand';
import {compileLeadingTarget} from './scalars';

// An operation whose result goes straight into a cell needs no Math.fround, because the Float32Array rounds it.
// prettier-ignore
const STORING_SHAPES = {
    '+': {
        cellConstant: (a, b, target, next) => () => { target[0] = a[0] + b; return next; },
        cellCell: (a, b, target, next) => () => { target[0] = a[0] + b[0]; return next; },
        anyConstant: (a, b, target, next) => () => { target[0] = a() + b; return next; },
        anyCell: (a, b, target, next) => () => { target[0] = a() + b[0]; return next; },
        anyAny: (a, b, target, next) => () => { target[0] = a() + b(); return next; },
    },
    '-': {
        cellConstant: (a, b, target, next) => () => { target[0] = a[0] - b; return next; },
        cellCell: (a, b, target, next) => () => { target[0] = a[0] - b[0]; return next; },
        cellAny: (a, b, target, next) => () => { target[0] = a[0] - b(); return next; },
        anyConstant: (a, b, target, next) => () => { target[0] = a() - b; return next; },
        anyCell: (a, b, target, next) => () => { target[0] = a() - b[0]; return next; },
        anyAny: (a, b, target, next) => () => { target[0] = a() - b(); return next; },
    },
    '*': {
        cellConstant: (a, b, target, next) => () => { target[0] = a[0] * b; return next; },
        cellCell: (a, b, target, next) => () => { target[0] = a[0] * b[0]; return next; },
        anyConstant: (a, b, target, next) => () => { target[0] = a() * b; return next; },
        anyCell: (a, b, target, next) => () => { target[0] = a() * b[0]; return next; },
        anyAny: (a, b, target, next) => () => { target[0] = a() * b(); return next; },
    },
    '/': {
        cellConstant: (a, b, target, next) => () => { target[0] = a[0] / b; return next; },
        anyConstant: (a, b, target, next) => () => { target[0] = a() / b; return next; },
    },
};

// prettier-ignore
const COPYING_SHAPES = {
    constant: (value, target, next) => () => { target[0] = value; return next; },
    cell: (cell, target, next) => () => { target[0] = cell[0]; return next; },
    any: (evaluate, target, next) => () => { target[0] = evaluate(); return next; },
};

function findStoringShapes({kind, isString, value: operator, operands}) {
    if (kind !== NodeKind.BINARY || isString) {
        return undefined;
    }
    const mayDivideByZero = operator === '/' && (operands[1].kind !== NodeKind.LITERAL || operands[1].value === 0);
    return mayDivideByZero ? undefined : STORING_SHAPES[operator];
}

function compileCellAssignment(compiler, target, node) {
    const shapes = findStoringShapes(node);
    if (shapes) {
        const left = compiler.compileOperand(node.operands[0]);
        const right = compiler.compileOperand(node.operands[1]);
        return (node.value === '+' || node.value === '*' ? specializeCommutative : specialize)(shapes, left, right, target, compiler.linkNext());
    }
    const {constant, cell, evaluate} = compiler.compileOperand(node);
    const next = compiler.linkNext();
    if (constant !== undefined) {
        return COPYING_SHAPES.constant(constant, target, next);
    }
    return cell ? COPYING_SHAPES.cell(cell, target, next) : COPYING_SHAPES.any(evaluate, target, next);
}

// The first assignment to a local creates it. Unless the value reads that local, it need not be set to 0 first.
function canCreateByAssignment({runtime}, {name, isArray, isParameter}, valueNode) {
    const isTarget = (node) => node.kind === NodeKind.SCALAR && node.value === name;
    return !isArray && !isParameter && !runtime.program.arrayNames.has(name) && !containsNode(valueNode, isTarget);
}

function compileCreatingAssignment(compiler, variable, valueNode) {
    const assign = compileCellAssignment(compiler, variable.cell, valueNode);
    return () => {
        const next = assign();
        variable.isDefined = true;
        return next;
    };
}

function isSameLeaf(first, second) {
    return (first.kind === NodeKind.SCALAR || first.kind === NodeKind.LITERAL) && first.kind === second.kind && first.value === second.value;
}

// Matches `X(I)=X(I)+…`, which need locate the element only once.
function isElementIncrement({kind, value: name, operands: indices}, {kind: valueKind, value: operator, isString, operands}) {
    if (kind !== NodeKind.ELEMENT || valueKind !== NodeKind.BINARY || operator !== '+' || isString) {
        return false;
    }
    const augend = operands[0];
    const isSameArray = augend.kind === kind && augend.value === name && augend.operands.length === indices.length;
    return isSameArray && indices.every((index, position) => isSameLeaf(index, augend.operands[position]));
}

/**
 * @param {import('./StatementCompiler').StatementCompiler} compiler
 * @param {import('../parser/nodes').Expression} targetNode Resolved before the value is evaluated.
 * @param {import('../parser/nodes').Expression} valueNode
 * @returns {import('./CodeCache').Execute}
 */
export function compileAssignment(compiler, targetNode, valueNode) {
    if (isElementIncrement(targetNode, valueNode)) {
        return compileIncrement(compiler, compiler.compileReference(targetNode), compiler.compileOperand(valueNode.operands[1]));
    }
    if (targetNode.operands.length === 1) {
        return compileVectorAssignment(compiler, targetNode, valueNode);
    }
    const {variable, cell, locate} = compileLeadingTarget(compiler, targetNode);
    if (cell) {
        return compileCellAssignment(compiler, cell, valueNode);
    }
    if (canCreateByAssignment(compiler, variable, valueNode)) {
        return compileCreatingAssignment(compiler, variable, valueNode);
    }
    const evaluate = compiler.compileValue(valueNode);
    const next = compiler.linkNext();
    return () => {
        variable.values[locate()] = evaluate();
        return next;
    };
}

/**
 * @param {import('./StatementCompiler').StatementCompiler} compiler
 * @param {import('./StatementCompiler').Reference} target
 * @param {import('./operand').Operand} amount
 * @returns {import('./CodeCache').Execute} Adds `amount` to `target`.
 */
export function compileIncrement(compiler, {variable, cell, locate}, amount) {
    const next = compiler.linkNext();
    if (cell) {
        return specializeCommutative(STORING_SHAPES['+'], createCellOperand(cell), amount, cell, next);
    }
    const {evaluate} = amount;
    return () => {
        variable.values[locate()] += evaluate();
        return next;
    };
}
