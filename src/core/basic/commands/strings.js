import {BasicError, ErrorCode} from '../BasicError';
import {BYTES_PER_WORK_UNIT, MAX_STRING_LENGTH} from '../limits';
import {findSubstring} from '../runtime/findSubstring';
import {formatNumber, parseNumber, toInteger} from '../runtime/numbers';
import {SUBSTRING_ASSIGNMENTS} from './substringAssignments';

const HEX_DIGIT_COUNT = 8;
const BINARY_DIGIT_COUNT = 16;
// Converting between a number and text costs few cycles, but may take the host as long as 16 statements.
const CONVERSION_BYTES = 16 * BYTES_PER_WORK_UNIT;

function checkCount(name, count) {
    if (count < 0) {
        throw new BasicError(ErrorCode.INVALID_ARGUMENT, {name, value: formatNumber(count), context: 'negativeCount'});
    }
    return count < MAX_STRING_LENGTH ? count | 0 : MAX_STRING_LENGTH;
}

function chargeString({meter, quota}, text, cycles = text.length) {
    quota.allocate(text.length);
    meter.charge(cycles);
    return text;
}

// A result that is the whole string is not copied, and so is free.
function getLeftPart(runtime, text, count) {
    const length = checkCount('LEFT$', count);
    return length < text.length ? chargeString(runtime, text.slice(0, length)) : text;
}

function getRightPart(runtime, text, count) {
    const length = checkCount('RIGHT$', count);
    return length < text.length ? chargeString(runtime, text.slice(text.length - length)) : text;
}

function getMiddlePart(runtime, text, position, count) {
    const length = checkCount('MID$', count);
    if (position < 1) {
        throw new BasicError(ErrorCode.INVALID_ARGUMENT, {name: 'MID$', value: formatNumber(position), context: 'position'});
    }
    const start = position <= text.length + 1 ? (position - 1) | 0 : text.length;
    return start > 0 || length < text.length ? chargeString(runtime, text.slice(start, start + length)) : text;
}

function findPosition({meter}, text, search, position = 1) {
    const start = toInteger(Math.fround(position - 1));
    if (search === '' || start < 0 || start >= text.length) {
        return 0;
    }
    const offset = findSubstring(text, search, start);
    meter.chargeWork((offset < 0 ? text.length : offset + search.length) - start);
    return offset + 1;
}

// LowRes NX reads the character as a signed byte.
function getFirstCode(_, text) {
    if (text === '') {
        throw new BasicError(ErrorCode.INVALID_ARGUMENT, {name: 'ASC', context: 'emptyString'});
    }
    return (text.charCodeAt(0) << 24) >> 24;
}

function formatHex(runtime, value, width = 0) {
    return chargeString(runtime, (value >>> 0).toString(16).toUpperCase().padStart(width, '0'), HEX_DIGIT_COUNT);
}

function formatBinary(runtime, value, width = 0) {
    return chargeString(runtime, (value & 0xffff).toString(2).padStart(width, '0'), BINARY_DIGIT_COUNT);
}

function formatDecimal(runtime, value) {
    runtime.meter.chargeWork(CONVERSION_BYTES);
    return chargeString(runtime, formatNumber(value));
}

function readNumber({meter}, text) {
    meter.chargeWork(CONVERSION_BYTES + text.length);
    return parseNumber(text);
}

/** @type {import('.').CommandGroup} */
export const STRING_COMMANDS = {
    topic: 'strings',
    statements: SUBSTRING_ASSIGNMENTS,
    functions: [
        {syntax: 'LEN(text$)', isInteger: true, isReadOnly: true, run: (_, text) => text.length},
        {syntax: 'ASC(text$)', isInteger: true, isReadOnly: true, run: getFirstCode},
        {syntax: 'CHR$(code:0..255)', run: (runtime, code) => chargeString(runtime, code === 0 ? '' : String.fromCharCode(code), 1)},
        {syntax: 'LEFT$(text$, count)', run: getLeftPart},
        {syntax: 'RIGHT$(text$, count)', run: getRightPart},
        {syntax: 'MID$(text$, position, count)', run: getMiddlePart},
        {syntax: 'INSTR(text$, search$[, position])', isInteger: true, run: findPosition},
        {syntax: 'STR$(number)', run: formatDecimal},
        {syntax: 'VAL(text$)', run: readNumber},
        {syntax: 'HEX$(number:trunc[, digits:0..8])', run: formatHex},
        {syntax: 'BIN$(number:trunc[, digits:0..16])', run: formatBinary},
    ],
};
