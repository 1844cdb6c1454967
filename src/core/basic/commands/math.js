import {BasicError, ErrorCode} from '../BasicError';
import {createConstant, truncateOperand} from '../compiler/operand';
import {formatNumber} from '../runtime/numbers';

const {fround, floor} = Math;
const RANDOM_MODULUS = 0x1000000;
const RANDOM_MULTIPLIER = 16598013;
const RANDOM_INCREMENT = 12820163;

function rejectArgument(name, value, context) {
    throw new BasicError(ErrorCode.INVALID_ARGUMENT, {name, value: formatNumber(value), context});
}

// The product stays below 2^48, so it is exact.
function generateFraction(state) {
    const randomState = (state.randomState * RANDOM_MULTIPLIER + RANDOM_INCREMENT) & (RANDOM_MODULUS - 1);
    state.randomState = randomState;
    return randomState / RANDOM_MODULUS;
}

function compileRandom(compiler, maxNode) {
    const {state} = compiler.runtime;
    const {constant, evaluate} = maxNode ? truncateOperand(compiler.compileOperand(maxNode)) : createConstant(-1);
    if (constant < 0) {
        return () => generateFraction(state);
    }
    if (constant >= 0) {
        const valueCount = fround(constant + 1);
        return () => fround(generateFraction(state) * valueCount) >>> 0;
    }
    return () => {
        const max = evaluate();
        return max < 0 ? generateFraction(state) : fround(generateFraction(state) * fround(max + 1)) >>> 0;
    };
}

function seedRandom({state}, seed) {
    state.randomState = seed & (RANDOM_MODULUS - 1);
}

// The closure calls `compute` directly, which saves the call that `run` would add.
function defineFunction(name, compute) {
    const compile = (compiler, node) => {
        const {cell, evaluate} = compiler.compileOperand(node);
        return cell ? () => fround(compute(cell[0])) : () => fround(compute(evaluate()));
    };
    return {syntax: `${name}(x)`, isReadOnly: true, compile};
}

function defineExactFunction(name, compute) {
    const compile = (compiler, node) => {
        const {cell, evaluate} = compiler.compileOperand(node);
        return cell ? () => compute(cell[0]) : () => compute(evaluate());
    };
    return {syntax: `${name}(x)`, isReadOnly: true, compile};
}

/** @type {import('.').CommandGroup} */
export const MATH_COMMANDS = {
    topic: 'math',
    statements: [{syntax: 'RANDOMIZE seed:trunc', run: seedRandom}],
    functions: [
        {syntax: 'PI', isReadOnly: true, constant: fround(Math.PI)},
        {syntax: 'RND[(max:trunc)]', compile: compileRandom},
        {syntax: 'SGN(x)', isInteger: true, isReadOnly: true, bind: () => (x) => (x > 0) - (x < 0)},
        {syntax: 'MIN(a, b)', isReadOnly: true, bind: () => (a, b) => (a < b ? a : b)},
        {syntax: 'MAX(a, b)', isReadOnly: true, bind: () => (a, b) => (a > b ? a : b)},
        defineExactFunction('ABS', Math.abs),
        defineExactFunction('INT', floor),
        defineFunction('SQR', (x) => (x < 0 ? rejectArgument('SQR', x, 'negative') : Math.sqrt(x))),
        defineFunction('EXP', Math.exp),
        defineFunction('LOG', (x) => (x <= 0 ? rejectArgument('LOG', x, 'notPositive') : Math.log(x))),
        defineFunction('SIN', Math.sin),
        defineFunction('COS', Math.cos),
        defineFunction('TAN', Math.tan),
        defineFunction('ASIN', (x) => (x < -1 || x > 1 ? rejectArgument('ASIN', x, 'outsideUnitRange') : Math.asin(x))),
        defineFunction('ACOS', (x) => (x < -1 || x > 1 ? rejectArgument('ACOS', x, 'outsideUnitRange') : Math.acos(x))),
        defineFunction('ATAN', Math.atan),
        defineFunction('HSIN', Math.sinh),
        defineFunction('HCOS', Math.cosh),
        defineFunction('HTAN', Math.tanh),
    ],
};
