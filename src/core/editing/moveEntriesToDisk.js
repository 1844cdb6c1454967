import {checkDiskSize, getEntry, setEntry} from 'core/program/dataDisk';
import {parseNxText} from 'core/program/nxFormat';

/** @typedef {import('core/program/dataDisk').DataDisk} DataDisk */

/**
 * @param {string} text
 * @returns {boolean} Whether a line of `text` is the header of a `.nx` entry.
 */
export function hasEntryHeader(text) {
    return /^#\d+:/m.test(text);
}

/**
 * Moves the `.nx` entries at the end of a program's source to its data disk.
 * @param {{sourceCode: string, dataDisk: DataDisk}} program
 * @returns {{patch: {sourceCode: string, dataDisk: DataDisk}, entryCount: number, replacedIndices: number[]}}
 * @throws {ProgramFileError} If an entry is malformed, or the disk would exceed `MAX_DISK_BYTES`.
 */
export function moveEntriesToDisk(program) {
    const {sourceCode, dataDisk: entries} = parseNxText(program.sourceCode);
    const dataDisk = entries.reduce(setEntry, program.dataDisk);
    checkDiskSize(dataDisk);
    const replacedIndices = entries.map(({index}) => index).filter((index) => getEntry(program.dataDisk, index));
    return {patch: {sourceCode, dataDisk}, entryCount: entries.length, replacedIndices};
}
