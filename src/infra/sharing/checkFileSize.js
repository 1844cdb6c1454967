import {ProgramFileError, ProgramFileErrorCode} from 'core/program/ProgramFileError';

/**
 * @param {number} size
 * @param {number} maxBytes
 * @throws {ProgramFileError} FILE_TOO_LARGE if `size` exceeds `maxBytes`.
 */
export function checkFileSize(size, maxBytes) {
    if (size > maxBytes) {
        throw new ProgramFileError(ProgramFileErrorCode.FILE_TOO_LARGE, {maxBytes});
    }
}
