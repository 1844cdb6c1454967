import {BYTES_PER_WORK_UNIT} from '../limits';
import {NodeKind} from '../parser/nodes';
import {createConstant, createOperand, shouldExchange, specialize, truncateOperand} from './operand';

/** Each closure returns `yes` or `no`: -1 or 0 within an expression, and the instruction to continue with as a whole condition. */
const SHAPES = {
    '=': {
        cellConstant: (a, b, yes, no) => () => (a[0] === b ? yes : no),
        cellCell: (a, b, yes, no) => () => (a[0] === b[0] ? yes : no),
        anyConstant: (a, b, yes, no) => () => (a() === b ? yes : no),
        anyCell: (a, b, yes, no) => () => (a() === b[0] ? yes : no),
        anyAny: (a, b, yes, no) => () => (a() === b() ? yes : no),
    },
    '<': {
        cellConstant: (a, b, yes, no) => () => (a[0] < b ? yes : no),
        cellCell: (a, b, yes, no) => () => (a[0] < b[0] ? yes : no),
        anyConstant: (a, b, yes, no) => () => (a() < b ? yes : no),
        anyCell: (a, b, yes, no) => () => (a() < b[0] ? yes : no),
        anyAny: (a, b, yes, no) => () => (a() < b() ? yes : no),
    },
    '>': {
        cellConstant: (a, b, yes, no) => () => (a[0] > b ? yes : no),
        cellCell: (a, b, yes, no) => () => (a[0] > b[0] ? yes : no),
        anyConstant: (a, b, yes, no) => () => (a() > b ? yes : no),
        anyCell: (a, b, yes, no) => () => (a() > b[0] ? yes : no),
        anyAny: (a, b, yes, no) => () => (a() > b() ? yes : no),
    },
    '<=': {
        cellConstant: (a, b, yes, no) => () => (a[0] <= b ? yes : no),
        anyConstant: (a, b, yes, no) => () => (a() <= b ? yes : no),
        anyAny: (a, b, yes, no) => () => (a() <= b() ? yes : no),
    },
    '>=': {
        cellConstant: (a, b, yes, no) => () => (a[0] >= b ? yes : no),
        anyConstant: (a, b, yes, no) => () => (a() >= b ? yes : no),
        anyAny: (a, b, yes, no) => () => (a() >= b() ? yes : no),
    },
};

// The language evaluates both operands of AND and OR. The second one is skipped only if it can neither fail nor have an effect.
const LOGICAL_BRANCHES = {
    AND: {eager: (a, b, yes, no) => () => (a() & b() ? yes : no), lazy: (a, branch, _, no) => () => (a() < 0 ? branch() : no)},
    OR: {eager: (a, b, yes, no) => () => (a() | b() ? yes : no), lazy: (a, branch, yes) => () => (a() < 0 ? yes : branch())},
};

const MIRRORED_OPERATORS = {'=': '=', '<>': '<>', '<': '>', '>': '<', '<=': '>=', '>=': '<='};

function isShortLiteral({constant}) {
    return constant?.length < BYTES_PER_WORK_UNIT;
}

// Comparing strings costs no cycles, so long ones count as work. The result is negative, zero or positive.
function compileStringOrder(meter, getLeft, getRight) {
    return createOperand(() => {
        const left = getLeft();
        const right = getRight();
        const length = left.length < right.length ? left.length : right.length;
        if (length >= BYTES_PER_WORK_UNIT) {
            meter.chargeWork(length);
        }
        if (left === right) {
            return 0;
        }
        return left < right ? -1 : 1;
    });
}

function specializeComparison(operator, left, right, yes, no) {
    if (operator === '<>') {
        return specializeComparison('=', left, right, no, yes);
    }
    return shouldExchange(left, right)
        ? specialize(SHAPES[MIRRORED_OPERATORS[operator]], right, left, yes, no)
        : specialize(SHAPES[operator], left, right, yes, no);
}

/**
 * @param {import('../parser/nodes').Expression} node
 * @returns {boolean}
 */
export function isComparison(node) {
    return node.kind === NodeKind.BINARY && node.value in MIRRORED_OPERATORS;
}

/**
 * @template Result
 * @param {import('../runtime/Runtime').Runtime} runtime
 * @param {import('../parser/nodes').Expression} node A comparison.
 * @param {import('./operand').Operand} left
 * @param {import('./operand').Operand} right
 * @param {Result} yes
 * @param {Result} no
 * @returns {() => Result}
 */
export function compileComparison({meter}, node, left, right, yes, no) {
    const mayBeLong = node.operands[0].isString && !isShortLiteral(left) && !isShortLiteral(right);
    return mayBeLong
        ? specializeComparison(node.value, compileStringOrder(meter, left.evaluate, right.evaluate), createConstant(0), yes, no)
        : specializeComparison(node.value, left, right, yes, no);
}

function isLogical(node) {
    return node.kind === NodeKind.BINARY && node.value in LOGICAL_BRANCHES;
}

/** Returns whether the value of `node` is always -1 or 0. */
function isBoolean(node) {
    return isComparison(node) || (isLogical(node) && isBoolean(node.operands[1]) && isBoolean(node.operands[0]));
}

function isPlainValue({constant, cell}) {
    return constant !== undefined || cell !== null;
}

function compileLogicalBranch(compiler, {value: operator, operands: [firstNode, secondNode]}) {
    const {eager, lazy} = LOGICAL_BRANCHES[operator];
    const getFirst = truncateOperand(compiler.compileOperand(firstNode)).evaluate;
    if (!isComparison(secondNode)) {
        const getSecond = truncateOperand(compiler.compileOperand(secondNode)).evaluate;
        return eager(getFirst, getSecond, compiler.linkNext(), compiler.linkTarget());
    }
    const left = compiler.compileOperand(secondNode.operands[0]);
    const right = compiler.compileOperand(secondNode.operands[1]);
    const yes = compiler.linkNext();
    const no = compiler.linkTarget();
    return isPlainValue(left) && isPlainValue(right) && isBoolean(firstNode)
        ? lazy(getFirst, compileComparison(compiler.runtime, secondNode, left, right, yes, no), yes, no)
        : eager(getFirst, compileComparison(compiler.runtime, secondNode, left, right, -1, 0), yes, no);
}

/**
 * @param {import('./StatementCompiler').StatementCompiler} compiler
 * @param {import('../parser/nodes').Expression} condition
 * @returns {() => import('./CodeCache').Instruction} Continues with the next statement if `condition` is true, else with the statement's target.
 */
export function compileBranch(compiler, condition) {
    if (isLogical(condition)) {
        return compileLogicalBranch(compiler, condition);
    }
    if (!isComparison(condition)) {
        return specializeComparison('<>', compiler.compileOperand(condition), createConstant(0), compiler.linkNext(), compiler.linkTarget());
    }
    const left = compiler.compileOperand(condition.operands[0]);
    const right = compiler.compileOperand(condition.operands[1]);
    return compileComparison(compiler.runtime, condition, left, right, compiler.linkNext(), compiler.linkTarget());
}
