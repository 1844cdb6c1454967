import {buildProgram, hasSameContent, hasSameFields} from 'core/program/program';
import {computeFingerprint} from './fingerprint';
import {hasLocalChanges} from './syncState';

/** @typedef {import('core/program/program').Program} Program */

/**
 * A revision on the server.
 * @typedef {object} RemoteVersion
 * @property {string} id
 * @property {number} revision
 * @property {(import('core/program/program').ProgramFields & {createdAt: string, modifiedAt: string, deviceId: string}) | null} fields Null for a tombstone.
 */

/** What to do with a remote version. */
export const MergeDecision = Object.freeze({
    IGNORE: 'ignore',
    KEEP_LOCAL: 'keepLocal',
    TAKE_REMOTE: 'takeRemote',
    /** Taking the remote version would replace what the editor or a tool has open. Decide again after it closes. */
    DEFER: 'defer',
    CONFLICT: 'conflict',
});

function getLiveFields(program) {
    return program.deletedAt === null ? program : null;
}

function areVersionsEqual(local, remote, areFieldsEqual) {
    const localFields = getLiveFields(local);
    return localFields && remote.fields ? areFieldsEqual(localFields, remote.fields) : localFields === remote.fields;
}

/**
 * @param {Program} program
 * @returns {boolean} Whether the user edited, deleted or restored the program after its base. An automatic thumbnail is not an edit.
 */
export function hasLocalEdits(program) {
    return hasLocalChanges(program) && computeFingerprint(getLiveFields(program)) !== program.baseFingerprint;
}

function compareWithBase(local, remote) {
    const isRemoteEdited = computeFingerprint(remote.fields) !== local.baseFingerprint;
    if (hasLocalChanges(local) && (!isRemoteEdited || areVersionsEqual(local, remote, hasSameContent))) {
        return MergeDecision.KEEP_LOCAL;
    }
    // An edit beats a deletion, whichever side made it.
    if (!hasLocalEdits(local) || local.deletedAt !== null) {
        return MergeDecision.TAKE_REMOTE;
    }
    return remote.fields === null ? MergeDecision.KEEP_LOCAL : MergeDecision.CONFLICT;
}

/**
 * The three-way comparison of the local version, the remote version and their base. No clock takes part.
 * @param {Program | null} local
 * @param {RemoteVersion} remote
 * @param {{accountId: string, isLocked: boolean}} context The account that `remote` comes from, and whether the program has an edit lock.
 * @returns {string} A `MergeDecision`.
 */
export function decideMerge(local, remote, {accountId, isLocked}) {
    if (local === null) {
        return remote.fields === null ? MergeDecision.IGNORE : MergeDecision.TAKE_REMOTE;
    }
    if (local.accountId !== accountId || remote.revision <= local.baseRevision) {
        return MergeDecision.IGNORE;
    }
    const decision = compareWithBase(local, remote);
    return decision === MergeDecision.TAKE_REMOTE && isLocked ? MergeDecision.DEFER : decision;
}

/**
 * Makes `remote` the base of `local`, whose fields stay. An upload is due afterwards only if the two differ.
 * @param {Program} local
 * @param {RemoteVersion} remote
 * @returns {Program}
 */
export function rebaseProgram(local, remote) {
    return {
        ...local,
        revision: areVersionsEqual(local, remote, hasSameFields) ? remote.revision : Math.max(local.revision, remote.revision + 1),
        baseRevision: remote.revision,
        baseFingerprint: computeFingerprint(remote.fields),
        hasConflict: false,
    };
}

/**
 * @param {Program} local
 * @param {RemoteVersion} remote
 * @returns {Program} The local content, set to replace `remote` on the server. A publication from the other device is kept.
 */
export function keepLocalVersion(local, remote) {
    return rebaseProgram({...local, publishedItemId: local.publishedItemId ?? remote.fields?.publishedItemId ?? null}, remote);
}

/**
 * @param {Program | null} local
 * @param {RemoteVersion} remote
 * @param {{accountId: string, timestamp: string}} context `timestamp` starts the retention period of a deletion.
 * @returns {Program} The remote content. A publication that is not uploaded yet is kept.
 */
export function takeRemoteVersion(local, remote, {accountId, timestamp}) {
    if (remote.fields === null) {
        return rebaseProgram({...local, deletedAt: local.deletedAt ?? timestamp}, remote);
    }
    const program = local ?? buildProgram({}, {id: remote.id, deviceId: remote.fields.deviceId, timestamp});
    const publishedItemId = remote.fields.publishedItemId ?? (hasLocalChanges(program) ? program.publishedItemId : null);
    return rebaseProgram({...program, ...remote.fields, publishedItemId, accountId, deletedAt: null, isPurged: false}, remote);
}
