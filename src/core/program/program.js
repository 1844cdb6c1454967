import {areBytesEqual} from './bytes';
import {areDisksEqual, checkDiskSize} from './dataDisk';
import {MAX_SOURCE_BYTES} from './limits';
import {ProgramFileError, ProgramFileErrorCode} from './ProgramFileError';
import {normalizeProgramName} from './programName';
import {encodeUtf8} from './text';

/**
 * The part of a program that callers set, and that sync carries between devices.
 * @typedef {object} ProgramFields
 * @property {string} name
 * @property {'game' | 'tool' | 'asset'} kind
 * @property {string} sourceCode
 * @property {import('./dataDisk').DataDisk} dataDisk
 * @property {Uint8Array | null} thumbnail A 160 × 128 PNG.
 * @property {boolean} isThumbnailChosen False if a run captured the thumbnail automatically.
 * @property {string | null} originId The gallery item that the program is a copy of.
 * @property {string | null} originTitle
 * @property {string | null} originHandle
 * @property {string | null} publishedItemId The gallery item that the program was published as.
 */

/**
 * @typedef {object} ProgramMetadata
 * @property {string} id
 * @property {string} createdAt ISO 8601.
 * @property {string} modifiedAt ISO 8601. An automatic thumbnail does not change it.
 * @property {string | null} deletedAt ISO 8601, while the program is in Recently deleted.
 * @property {boolean} isPurged The content is erased; the record remains until its deletion is uploaded.
 * @property {string} deviceId The device that made the last edit.
 * @property {number} revision Incremented by each save. It exceeds `baseRevision` while an upload is due.
 * @property {string | null} accountId The user whose account the program syncs to.
 * @property {number} baseRevision The server's revision that this version derives from; 0 before the first upload.
 * @property {string | null} baseFingerprint The content fingerprint of `baseRevision`.
 * @property {Record<string, {baseRevision: number, baseFingerprint: string | null}>} formerBases By the id of each earlier account.
 * @property {boolean} hasConflict
 */

/** @typedef {ProgramFields & ProgramMetadata} Program */

/** The values of a program's `kind`. */
export const PROGRAM_KINDS = ['game', 'tool', 'asset'];

const DEFAULT_FIELDS = {
    name: '',
    kind: 'game',
    sourceCode: '',
    dataDisk: [],
    thumbnail: null,
    isThumbnailChosen: false,
    originId: null,
    originTitle: null,
    originHandle: null,
    publishedItemId: null,
};

/**
 * @param {object} source
 * @param {ProgramFields} [defaults] The values of the fields that `source` leaves undefined.
 * @returns {ProgramFields} Without any other property of `source`.
 */
export function pickProgramFields(source, defaults = DEFAULT_FIELDS) {
    return Object.fromEntries(Object.keys(DEFAULT_FIELDS).map((key) => [key, source[key] === undefined ? defaults[key] : source[key]]));
}

/**
 * @param {Pick<ProgramFields, 'sourceCode' | 'dataDisk'>} program
 * @throws {ProgramFileError} SOURCE_TOO_LARGE or DISK_TOO_LARGE.
 */
export function checkProgramSize({sourceCode, dataDisk}) {
    if (sourceCode.length > MAX_SOURCE_BYTES || encodeUtf8(sourceCode).length > MAX_SOURCE_BYTES) {
        throw new ProgramFileError(ProgramFileErrorCode.SOURCE_TOO_LARGE, {maxBytes: MAX_SOURCE_BYTES});
    }
    checkDiskSize(dataDisk);
}

/**
 * @param {ProgramFields} fields
 * @returns {ProgramFields} `fields` with a normalized name.
 * @throws {ProgramFileError} If the source or the disk exceeds its limit.
 * @throws {RangeError} If `name` is blank or `kind` is unknown.
 */
export function validateProgramFields(fields) {
    const name = normalizeProgramName(fields.name);
    if (name === '') {
        throw new RangeError(`name must have a visible character, got ${JSON.stringify(fields.name)}`);
    }
    if (!PROGRAM_KINDS.includes(fields.kind)) {
        throw new RangeError(`kind must be one of ${PROGRAM_KINDS.join(', ')}, got ${fields.kind}`);
    }
    checkProgramSize(fields);
    return {...fields, name};
}

/**
 * @param {Partial<ProgramFields>} fields
 * @param {{id: string, deviceId: string, timestamp: string}} context
 * @returns {Program} A program that has never been synced.
 */
export function buildProgram(fields, {id, deviceId, timestamp}) {
    return {
        ...pickProgramFields(fields),
        id,
        createdAt: timestamp,
        modifiedAt: timestamp,
        deletedAt: null,
        isPurged: false,
        deviceId,
        revision: 1,
        accountId: null,
        baseRevision: 0,
        baseFingerprint: null,
        formerBases: {},
        hasConflict: false,
    };
}

/**
 * @param {ProgramFields} program
 * @returns {Uint8Array | null} The thumbnail, unless it is automatic.
 */
export function getChosenThumbnail(program) {
    return program.isThumbnailChosen ? program.thumbnail : null;
}

/**
 * Compares the content, which is what a user edits: name, kind, source, disk and a chosen thumbnail.
 * @param {ProgramFields} first
 * @param {ProgramFields} second
 * @returns {boolean}
 */
export function hasSameContent(first, second) {
    return (
        first.name === second.name &&
        first.kind === second.kind &&
        first.sourceCode === second.sourceCode &&
        areDisksEqual(first.dataDisk, second.dataDisk) &&
        areBytesEqual(getChosenThumbnail(first), getChosenThumbnail(second))
    );
}

/**
 * Compares the content and also the fields that the app sets by itself.
 * @param {ProgramFields} first
 * @param {ProgramFields} second
 * @returns {boolean}
 */
export function hasSameFields(first, second) {
    const scalarKeys = ['isThumbnailChosen', 'originId', 'originTitle', 'originHandle', 'publishedItemId'];
    return hasSameContent(first, second) && areBytesEqual(first.thumbnail, second.thumbnail) && scalarKeys.every((key) => first[key] === second[key]);
}

/**
 * Applies a local edit. A patch replaces a chosen thumbnail only if it also sets `isThumbnailChosen`.
 * @param {Program} program
 * @param {Partial<ProgramFields>} patch
 * @param {{deviceId: string, timestamp: string}} context
 * @returns {Program} The next revision, or `program` itself if `patch` changes nothing.
 */
export function applyProgramPatch(program, patch, {deviceId, timestamp}) {
    const keepsThumbnail = program.isThumbnailChosen && patch.isThumbnailChosen === undefined;
    const fields = validateProgramFields(pickProgramFields(keepsThumbnail ? {...patch, thumbnail: undefined} : patch, program));
    if (hasSameFields(program, fields)) {
        return program;
    }
    const authorship = hasSameContent(program, fields) ? {} : {modifiedAt: timestamp, deviceId};
    return {...program, ...fields, ...authorship, revision: program.revision + 1};
}

/**
 * @param {Program} program
 * @param {string | null} deletedAt Null restores the program.
 * @returns {Program} The next revision, or `program` itself if it is already in that state.
 */
export function setDeletedAt(program, deletedAt) {
    const isUnchanged = (program.deletedAt === null) === (deletedAt === null);
    return isUnchanged ? program : {...program, deletedAt, hasConflict: false, revision: program.revision + 1};
}
