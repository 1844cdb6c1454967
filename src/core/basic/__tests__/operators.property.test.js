import fc from 'fast-check';
import {createPropertyOptions} from 'test/propertyOptions';
import {runProgram} from 'test/runProgram';
import {findSubstring} from '../runtime/findSubstring';

const {fround, trunc} = Math;
const toInt = (value) => (Math.abs(value) < 2 ** 31 ? trunc(value) : -(2 ** 31));

const REFERENCE_OPERATIONS = {
    '+': (a, b) => a + b,
    '-': (a, b) => a - b,
    '*': (a, b) => a * b,
    '/': (a, b) => a / b,
    '\\': (a, b) => (toInt(a) / toInt(b)) | 0,
    MOD: (a, b) => (toInt(a) % toInt(b)) | 0,
    AND: (a, b) => toInt(a) & toInt(b),
    OR: (a, b) => toInt(a) | toInt(b),
    XOR: (a, b) => toInt(a) ^ toInt(b),
    '=': (a, b) => (a === b ? -1 : 0),
    '<>': (a, b) => (a !== b ? -1 : 0),
    '<': (a, b) => (a < b ? -1 : 0),
    '>': (a, b) => (a > b ? -1 : 0),
    '<=': (a, b) => (a <= b ? -1 : 0),
    '>=': (a, b) => (a >= b ? -1 : 0),
};

// Each of these literals is exactly a float32.
const magnitudes = fc.constantFrom(0, 0.5, 1, 2.75, 3, 255, 4097, 16777215, 1000000000, 3000000000);
const operands = fc.record({
    value: fc.tuple(magnitudes, fc.boolean()).map(([magnitude, isNegative]) => (isNegative && magnitude > 0 ? -magnitude : magnitude)),
    shape: fc.constantFrom('constant', 'cell', 'any'),
});

function formatOperand({value, shape}, variableName) {
    return {constant: `(${value})`, cell: variableName, any: `MAX(${variableName},${variableName})`}[shape];
}

describe('a binary operator', () => {
    it('gives the float32 result for every shape of its operands, whether it is stored, nested or tested', () => {
        const property = fc.property(fc.constantFrom(...Object.keys(REFERENCE_OPERATIONS)), operands, operands, (operator, left, right) => {
            fc.pre(!['/', '\\', 'MOD'].includes(operator) || Math.abs(right.value) >= 1);
            const expression = `${formatOperand(left, 'A')} ${operator} ${formatOperand(right, 'B')}`;
            const expected = fround(REFERENCE_OPERATIONS[operator](left.value, right.value));

            const {emulator} = runProgram(`
                A=${left.value}: B=${right.value}
                STORED=${expression}
                IS_SAME=(${expression})=STORED
                IF ${expression} THEN IS_TRUE=1 ELSE IS_TRUE=0`);

            expect(emulator.getVariables().map(({value}) => value)).toEqual([left.value, right.value, expected, -1, expected === 0 ? 0 : 1]);
        });

        fc.assert(property, createPropertyOptions(600));
    });
});

describe('findSubstring', () => {
    it('agrees with indexOf for a long needle', () => {
        const texts = fc.array(fc.constantFrom('A'.repeat(20), 'A', 'B'), {minLength: 30, maxLength: 60}).map((parts) => parts.join(''));
        const property = fc.property(texts, fc.nat(100), fc.nat(100), (text, needleStart, start) => {
            const needle = `${text.slice(needleStart, needleStart + 64)}A`;

            expect(findSubstring(text, needle, start)).toBe(text.indexOf(needle, start));
        });

        fc.assert(property, createPropertyOptions(200));
    });
});
