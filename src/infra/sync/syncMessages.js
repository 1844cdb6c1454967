import {v4 as createUuid} from 'uuid';
import {pickProgramFields} from 'core/program/program';
import {hasLocalEdits} from 'core/sync/merge';
import {decodeDiskBase64, decodeOptionalBase64, encodeDiskBase64, encodeOptionalBase64} from 'infra/storage/base64';

/** @typedef {import('infra/api/schema').components['schemas']} Schemas */
/** @typedef {{id: string, revision: number, baseRevision: number, body: Schemas['ProgramUpload'] | null}} Mutation A deletion if `body` is null. */
/** @typedef {{id: string, revision: number, body: Schemas['SyncedProgram'] | null}} Change A remote revision, or a tombstone if `body` is null. */

function encodeUpload(program, deviceId) {
    return {
        ...pickProgramFields(program),
        dataDisk: encodeDiskBase64(program.dataDisk),
        thumbnail: encodeOptionalBase64(program.thumbnail),
        createdAt: program.createdAt,
        modifiedAt: program.modifiedAt,
        revision: program.revision,
        baseRevision: program.baseRevision,
        hasEdits: hasLocalEdits(program),
        deviceId,
        mutationId: createUuid(),
    };
}

/**
 * @param {import('core/program/program').Program} program
 * @param {string} deviceId This device: the server remembers the last mutation id of each.
 * @returns {Mutation} With a new mutation id.
 */
export function buildMutation(program, deviceId) {
    const {id, revision, baseRevision} = program;
    return {id, revision, baseRevision, body: program.deletedAt === null ? encodeUpload(program, deviceId) : null};
}

/**
 * @param {Change} change
 * @returns {import('core/sync/merge').RemoteVersion}
 */
export function decodeChange({id, revision, body}) {
    const fields = body && {
        ...pickProgramFields(body),
        dataDisk: decodeDiskBase64(body.dataDisk),
        thumbnail: decodeOptionalBase64(body.thumbnail),
        createdAt: body.createdAt,
        modifiedAt: body.modifiedAt,
        deviceId: body.deviceId,
    };
    return {id, revision, fields};
}
