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

// Both operands are always evaluated, since the second one may fail or have an effect.
const LOGICAL_BRANCHES = {
    AND: (a, b, yes, no) => () => (a() & b() ? yes : no),
    OR: (a, b, yes, no) => () => (a() | b() ? yes : no),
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

/**
 * @param {import('./StatementCompiler').StatementCompiler} compiler
 * @param {import('../parser/nodes').Expression} condition
 * @returns {() => import('./CodeCache').Instruction} Continues with the next statement if `condition` is true, else with the statement's target.
 */
export function compileBranch(compiler, condition) {
    if (condition.kind === NodeKind.BINARY && condition.value in LOGICAL_BRANCHES) {
        const evaluators = condition.operands.map((node) => truncateOperand(compiler.compileOperand(node)).evaluate);
        return LOGICAL_BRANCHES[condition.value](evaluators[0], evaluators[1], compiler.linkNext(), compiler.linkTarget());
    }
    if (!isComparison(condition)) {
        return specializeComparison('<>', compiler.compileOperand(condition), createConstant(0), compiler.linkNext(), compiler.linkTarget());
    }
    const left = compiler.compileOperand(condition.operands[0]);
    const right = compiler.compileOperand(condition.operands[1]);
    return compileComparison(compiler.runtime, condition, left, right, compiler.linkNext(), compiler.linkTarget());
}
