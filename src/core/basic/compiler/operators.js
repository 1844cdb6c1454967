import {createErrorAt, ErrorCode} from '../BasicError';
import {INTEGER_LIMIT, toInteger} from '../runtime/numbers';
import {compileComparison, isComparison} from './comparisons';
import {createConstant, createOperand, MAX_EXACT_INTEGER, specialize, specializeCommutative, truncateOperand} from './operand';

/** @typedef {import('./operand').Operand} Operand */

const {fround} = Math;
// Only the integers from 0 to 15 are unchanged by this mask.
const SMALL_EXPONENT_MASK = 15;

/** @type {Object<string, import('./operand').Shapes>} */
const SHAPES = {
    '+': {
        cellConstant: (a, b) => () => fround(a[0] + b),
        cellCell: (a, b) => () => fround(a[0] + b[0]),
        anyConstant: (a, b) => () => fround(a() + b),
        anyCell: (a, b) => () => fround(a() + b[0]),
        anyAny: (a, b) => () => fround(a() + b()),
    },
    '-': {
        cellConstant: (a, b) => () => fround(a[0] - b),
        cellCell: (a, b) => () => fround(a[0] - b[0]),
        cellAny: (a, b) => () => fround(a[0] - b()),
        constantCell: (a, b) => () => fround(a - b[0]),
        constantAny: (a, b) => () => fround(a - b()),
        anyConstant: (a, b) => () => fround(a() - b),
        anyCell: (a, b) => () => fround(a() - b[0]),
        anyAny: (a, b) => () => fround(a() - b()),
    },
    '*': {
        cellConstant: (a, b) => () => fround(a[0] * b),
        cellCell: (a, b) => () => fround(a[0] * b[0]),
        anyConstant: (a, b) => () => fround(a() * b),
        anyCell: (a, b) => () => fround(a() * b[0]),
        anyAny: (a, b) => () => fround(a() * b()),
    },
    '/': {
        cellConstant: (a, b) => () => fround(a[0] / b),
        anyConstant: (a, b) => () => fround(a() / b),
        anyAny: (a, b) => () => fround(a() / b()),
    },
    '^': {anyAny: (a, b) => () => fround(raiseToPower(a(), b()))},
    '\\': {anyConstant: (a, b) => () => fround((a() / b) | 0), anyAny: (a, b) => () => fround((a() / b()) | 0)},
    // The remainder and the conjunction of two float32 integers need no rounding.
    MOD: {anyConstant: (a, b) => () => (a() % b) | 0, anyAny: (a, b) => () => (a() % b()) | 0},
    AND: {anyConstant: (a, b) => () => a() & b, anyAny: (a, b) => () => a() & b()},
    OR: {anyConstant: (a, b) => () => a() | b, anyAny: (a, b) => () => a() | b()},
    XOR: {anyConstant: (a, b) => () => a() ^ b, anyAny: (a, b) => () => a() ^ b()},
};

// A product of `a` and `b` plus a constant or a cell `c`, in one closure.
const MULTIPLY_ADD_SHAPES = {
    constant: {
        cellConstant: (a, b, c) => () => fround(fround(a[0] * b) + c),
        cellCell: (a, b, c) => () => fround(fround(a[0] * b[0]) + c),
        anyConstant: (a, b, c) => () => fround(fround(a() * b) + c),
        anyCell: (a, b, c) => () => fround(fround(a() * b[0]) + c),
        anyAny: (a, b, c) => () => fround(fround(a() * b()) + c),
    },
    cell: {
        cellConstant: (a, b, c) => () => fround(fround(a[0] * b) + c[0]),
        cellCell: (a, b, c) => () => fround(fround(a[0] * b[0]) + c[0]),
        anyConstant: (a, b, c) => () => fround(fround(a() * b) + c[0]),
        anyCell: (a, b, c) => () => fround(fround(a() * b[0]) + c[0]),
        anyAny: (a, b, c) => () => fround(fround(a() * b()) + c[0]),
    },
};

// C's pow is 1 in these cases, where JavaScript's is NaN.
function raiseToPower(base, exponent) {
    return base === 1 || (base === -1 && Math.abs(exponent) === Infinity) ? 1 : base ** exponent;
}

// The language has no shift operator, so programs compute their bit masks as `2^N`.
function compilePowerOfTwo({evaluate}) {
    return () => {
        const exponent = evaluate();
        return (exponent & SMALL_EXPONENT_MASK) === exponent ? 1 << exponent : fround(2 ** exponent);
    };
}

function checkDivisor(divisor, node) {
    const {constant, evaluate} = divisor;
    if (constant) {
        return divisor;
    }
    return createOperand(() => {
        const value = evaluate();
        if (value === 0) {
            throw createErrorAt(node, ErrorCode.DIVISION_BY_ZERO);
        }
        return value;
    }, divisor.isInteger);
}

function compileBitwise(operator, left, right) {
    const evaluate = specializeCommutative(SHAPES[operator], left, right);
    const isInteger = left.isInteger && right.isInteger;
    if (operator === 'AND') {
        return createOperand(evaluate, isInteger || (right.isInteger && right.constant >= 0));
    }
    return createOperand(isInteger ? evaluate : () => fround(evaluate()), isInteger);
}

// Hermes computes `%` with fmod, which is slower than a division.
function compileConstantRemainder({cell, evaluate}, divisor) {
    const mask = divisor - 1;
    if ((divisor & mask) === 0) {
        return createOperand(() => {
            const value = cell ? cell[0] : evaluate();
            return value >= 0 && value < INTEGER_LIMIT ? value & mask : (toInteger(value) % divisor) | 0;
        }, true);
    }
    return createOperand(() => {
        const value = cell ? cell[0] : evaluate();
        return value >= 0 && value < INTEGER_LIMIT ? (value | 0) - ((value / divisor) | 0) * divisor : (toInteger(value) % divisor) | 0;
    }, true);
}

function compileConstantQuotient({cell, evaluate, isInteger}, divisor) {
    return createOperand(() => {
        const value = cell ? cell[0] : evaluate();
        return value > -MAX_EXACT_INTEGER && value < MAX_EXACT_INTEGER ? (value / divisor) | 0 : fround((toInteger(value) / divisor) | 0);
    }, isInteger);
}

function compileIntegerDivision({value: operator, operands}, left, right) {
    const divisor = checkDivisor(truncateOperand(right), operands[1]);
    if (divisor.isInteger && divisor.constant > 0) {
        return (operator === 'MOD' ? compileConstantRemainder : compileConstantQuotient)(left, divisor.constant);
    }
    return createOperand(specialize(SHAPES[operator], truncateOperand(left), divisor), left.isInteger);
}

function compileConcatenation({meter, quota}, getLeft, getRight) {
    return createOperand(() => {
        const left = getLeft();
        const right = getRight();
        const length = left.length + right.length;
        quota.allocate(length);
        meter.charge(length);
        return left + right;
    });
}

function compileMultiplyAdd({factors}, {constant, cell}) {
    if (factors === undefined || (constant === undefined && cell === null)) {
        return null;
    }
    return specializeCommutative(cell ? MULTIPLY_ADD_SHAPES.cell : MULTIPLY_ADD_SHAPES.constant, factors[0], factors[1], cell ?? constant);
}

function compileArithmetic(node, left, right) {
    const operator = node.value;
    const shapes = SHAPES[operator];
    switch (operator) {
        case '+':
            return createOperand(compileMultiplyAdd(left, right) ?? compileMultiplyAdd(right, left) ?? specializeCommutative(shapes, left, right));
        case '*':
            return {...createOperand(specializeCommutative(shapes, left, right)), factors: [left, right]};
        case '-':
            return createOperand(specialize(shapes, left, right));
        case '^':
            return createOperand(left.constant === 2 ? compilePowerOfTwo(right) : specialize(shapes, left, right));
        case '/':
            return createOperand(specialize(shapes, left, checkDivisor(right, node.operands[1])));
        case '\\':
        case 'MOD':
            return compileIntegerDivision(node, left, right);
        default:
            return compileBitwise(operator, truncateOperand(left), truncateOperand(right));
    }
}

/**
 * @param {import('../runtime/Runtime').Runtime} runtime
 * @param {import('../parser/nodes').Expression} node
 * @param {Operand} left
 * @param {Operand} right
 * @returns {Operand}
 */
export function compileBinary(runtime, node, left, right) {
    if (isComparison(node)) {
        return createOperand(compileComparison(runtime, node, left, right, -1, 0), true);
    }
    if (node.isString) {
        return compileConcatenation(runtime, left.evaluate, right.evaluate);
    }
    const result = compileArithmetic(node, left, right);
    // A right operand of magnitude below 1 may be a zero divisor, whose error must be raised at run time.
    const isFoldable = left.constant !== undefined && Math.abs(right.constant) >= 1;
    return isFoldable ? createConstant(result.evaluate()) : result;
}

/**
 * @param {'+' | '-' | 'NOT'} operator
 * @param {Operand} operand
 * @returns {Operand}
 */
export function compileUnary(operator, operand) {
    if (operator === 'NOT') {
        return compileBitwise('XOR', truncateOperand(operand), createConstant(-1));
    }
    if (operator === '+') {
        return operand;
    }
    const {constant, evaluate} = operand;
    return constant === undefined ? createOperand(() => -evaluate()) : createConstant(-constant);
}
