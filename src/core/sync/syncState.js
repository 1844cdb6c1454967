/** @typedef {Pick<import('core/program/program').Program, 'accountId' | 'revision' | 'baseRevision' | 'deletedAt' | 'hasConflict'>} SyncMetadata */

/**
 * @param {SyncMetadata} program
 * @returns {boolean} Whether the program was saved after its last upload or download.
 */
export function hasLocalChanges(program) {
    return program.revision > program.baseRevision;
}

// A program without an account joins the account that is syncing, unless it is already deleted.
function belongsToAccount(program, accountId) {
    return program.accountId === null ? program.deletedAt === null : program.accountId === accountId;
}

/**
 * @param {SyncMetadata} program
 * @param {string} accountId
 * @returns {boolean} Whether the account lacks a save or a deletion of the program.
 */
export function isUploadDue(program, accountId) {
    return belongsToAccount(program, accountId) && hasLocalChanges(program);
}

/**
 * @param {SyncMetadata} program
 * @param {string | null} accountId The account that is syncing, or null if sync is off.
 * @returns {'local' | 'synced' | 'pending' | 'conflict'}
 */
export function getSyncState(program, accountId) {
    if (accountId === null || !belongsToAccount(program, accountId)) {
        return 'local';
    }
    if (program.hasConflict) {
        return 'conflict';
    }
    return hasLocalChanges(program) ? 'pending' : 'synced';
}
