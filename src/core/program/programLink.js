import {fromByteArray, toByteArray} from 'base64-js';
import {decodeArchive, encodeArchive} from './archive';
import {MAX_LINK_LENGTH} from './limits';
import {ProgramFileError, ProgramFileErrorCode} from './ProgramFileError';

/** @typedef {import('./program').ProgramFields} ProgramFields */

const LINK_PREFIX = 'dotcade://import#';
// Keyboards capitalize the scheme, and some apps add a slash or escape the hash.
const LINK_PREFIX_PATTERN = /dotcade:\/\/import\/?(?:#|%23)/i;
const DAMAGE_CODES = [ProgramFileErrorCode.DAMAGED_FILE, ProgramFileErrorCode.UNSUPPORTED_FILE_TYPE];

/**
 * @param {Partial<ProgramFields>} program
 * @returns {string | null} A link that holds the program without its thumbnail, or null if it would exceed `MAX_LINK_LENGTH`.
 */
export function encodeProgramLink(program) {
    const base64 = fromByteArray(encodeArchive({...program, thumbnail: null}));
    const link = LINK_PREFIX + base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/[=]/g, '');
    return link.length <= MAX_LINK_LENGTH ? link : null;
}

/**
 * @param {string} text A URL, or a pasted message.
 * @returns {boolean} Whether `text` contains an import link, intact or not.
 */
export function isProgramLink(text) {
    return LINK_PREFIX_PATTERN.test(text);
}

// Mail wraps long links, so whitespace is skipped. Words after the link then decode to bytes after the archive, which are ignored.
function readPayload(text) {
    const [, remainder = ''] = text.split(LINK_PREFIX_PATTERN, 2);
    const [base64] = /^[\w-]*/.exec(remainder.slice(0, 2 * MAX_LINK_LENGTH).replace(/\s+/g, ''));
    return toByteArray(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
}

/**
 * @param {string} text A URL, or a pasted message that contains one.
 * @returns {ProgramFields}
 * @throws {ProgramFileError} DAMAGED_LINK, NEWER_VERSION or a size limit.
 */
export function decodeProgramLink(text) {
    try {
        return decodeArchive(readPayload(text));
    } catch (error) {
        throw DAMAGE_CODES.includes(error.code) ? new ProgramFileError(ProgramFileErrorCode.DAMAGED_LINK) : error;
    }
}
