import {getDiskSize, getEntry, setEntry} from './dataDisk';
import {ENTRY_COUNT, MAX_DISK_BYTES} from './limits';
import {ProgramFileError, ProgramFileErrorCode} from './ProgramFileError';
import {normalizeText} from './text';

/** @typedef {import('./dataDisk').DataDisk} DataDisk */

const BYTES_PER_ROW = 16;
const ENTRY_HEADER = /^#(\d*):([^\n]*)/;

function createErrorAt(text, offset, code, parameters) {
    return new ProgramFileError(code, parameters, text.slice(0, offset).split('\n').length);
}

function parseHexDigits(digits) {
    return Uint8Array.from({length: digits.length / 2}, (_, index) => parseInt(digits.slice(index * 2, index * 2 + 2), 16));
}

function parseEntryHeader(text, start, disk) {
    const match = ENTRY_HEADER.exec(text.slice(start));
    if (!match) {
        throw createErrorAt(text, start, ProgramFileErrorCode.INVALID_ENTRY_HEADER);
    }
    const index = Number(match[1]);
    if (index >= ENTRY_COUNT) {
        throw createErrorAt(text, start, ProgramFileErrorCode.ENTRY_INDEX_OUT_OF_RANGE, {index});
    }
    if (getEntry(disk, index)) {
        throw createErrorAt(text, start, ProgramFileErrorCode.DUPLICATE_ENTRY, {index});
    }
    return {index, comment: match[2].replace(/[a-z]+/g, (letters) => letters.toUpperCase()), dataStart: start + match[0].length};
}

function parseEntry(text, start, disk) {
    const {index, comment, dataStart} = parseEntryHeader(text, start, disk);
    const nextHeaderOffset = text.indexOf('#', dataStart);
    const end = nextHeaderOffset < 0 ? text.length : nextHeaderOffset;
    const data = text.slice(dataStart, end);

    const invalidMatch = /[^\s0-9A-Fa-f]/.exec(data);
    if (invalidMatch) {
        const character = String.fromCodePoint(data.codePointAt(invalidMatch.index));
        throw createErrorAt(text, dataStart + invalidMatch.index, ProgramFileErrorCode.INVALID_HEX_DIGIT, {index, character});
    }
    const digits = data.replace(/\s+/g, '');
    if (digits.length % 2 !== 0) {
        throw createErrorAt(text, end, ProgramFileErrorCode.ODD_HEX_DIGIT_COUNT, {index});
    }
    if (getDiskSize(disk) + digits.length / 2 > MAX_DISK_BYTES) {
        throw createErrorAt(text, start, ProgramFileErrorCode.DISK_TOO_LARGE, {maxBytes: MAX_DISK_BYTES});
    }
    return {entry: {index, comment, bytes: parseHexDigits(digits)}, end};
}

// In LowRes NX the code ends at an indented entry header, and the text from there to the first real entry is ignored.
function commentOutIgnoredText(sourceCode) {
    return sourceCode.replace(/^[ \t]+#\d+:[^]*/m, (ignoredText) => ignoredText.replace(/^(?=.)/gm, "'"));
}

/**
 * Splits `.nx` text at the first line that starts with `#`. The source keeps its letter case and line numbers, with LF line ends.
 * @param {string} nxText
 * @returns {{sourceCode: string, dataDisk: DataDisk}}
 * @throws {ProgramFileError} With the line of a fault in the entries.
 */
export function parseNxText(nxText) {
    const text = normalizeText(nxText);
    const firstHeaderOffset = `\n${text}`.indexOf('\n#');
    const sourceLength = firstHeaderOffset < 0 ? text.length : firstHeaderOffset;
    let dataDisk = [];
    let offset = sourceLength;
    while (offset < text.length) {
        const {entry, end} = parseEntry(text, offset, dataDisk);
        dataDisk = setEntry(dataDisk, entry);
        offset = end;
    }
    return {sourceCode: commentOutIgnoredText(text.slice(0, sourceLength)), dataDisk};
}

function formatHexRow(bytes) {
    return Array.from(bytes, (byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join('');
}

function formatEntry({index, comment, bytes}) {
    // A program can SAVE a comment with a line break, which would end the header early.
    const lines = [`#${index}:${comment.replace(/[\r\n]/g, ' ')}`];
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_ROW) {
        lines.push(formatHexRow(bytes.subarray(offset, offset + BYTES_PER_ROW)));
    }
    return `${lines.join('\n')}\n\n`;
}

/**
 * @param {{sourceCode: string, dataDisk: DataDisk}} program
 * @returns {string} The program as `.nx` text.
 */
export function formatNxText({sourceCode, dataDisk}) {
    const needsLineBreak = dataDisk.length > 0 && sourceCode !== '' && !sourceCode.endsWith('\n');
    return sourceCode + (needsLineBreak ? '\n' : '') + dataDisk.map(formatEntry).join('');
}
