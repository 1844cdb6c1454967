import {buildConflictCopy, ConflictChoice} from 'core/sync/conflictChoice';
import {decideMerge, keepLocalVersion, MergeDecision, takeRemoteVersion} from 'core/sync/merge';
import {decodeChange} from './syncMessages';

/** @typedef {{local: import('core/program/program').Program, remote: import('core/sync/merge').RemoteVersion}} Conflict */

/** Applies one account's remote changes to the library. A change that cannot be applied yet waits in the inbox. */
export class ChangeMerger {
    #accountId;
    #programStore;
    #inbox;
    #outbox;
    #getNow;

    /**
     * @param {object} dependencies
     * @param {string} dependencies.accountId
     * @param {import('infra/storage/ProgramStore').ProgramStore} dependencies.programStore
     * @param {import('./RecordDirectory').RecordDirectory} dependencies.inbox
     * @param {import('./RecordDirectory').RecordDirectory} dependencies.outbox
     * @param {() => number} dependencies.getNow
     */
    constructor({accountId, programStore, inbox, outbox, getNow}) {
        this.#accountId = accountId;
        this.#programStore = programStore;
        this.#inbox = inbox;
        this.#outbox = outbox;
        this.#getNow = getNow;
    }

    /** @param {import('./syncMessages').Change} change It supersedes the program's change in the inbox. */
    mergeChange(change) {
        return this.#programStore.runTransaction(change.id, async (transaction) => {
            const isSettled = await this.#applyChange(transaction, change);
            await (isSettled ? this.#inbox.removeRecord(change.id) : this.#inbox.writeRecord(change));
        });
    }

    /** Decides again on the program's change in the inbox. */
    mergeWaitingChange(id) {
        return this.#programStore.runTransaction(id, async (transaction) => {
            const change = await this.#inbox.readRecord(id);
            if (change === null || (await this.#applyChange(transaction, change))) {
                await this.#inbox.removeRecord(id);
            }
        });
    }

    /** @returns {Promise<Conflict | null>} */
    loadConflict(id) {
        return this.#programStore.runTransaction(id, ({program}) => this.#readConflict(program));
    }

    /**
     * @param {Conflict} conflict The versions that the user saw.
     * @param {string} choice A `ConflictChoice`. The version that is not kept goes into the history.
     * @returns {Promise<boolean>} False if either version has changed since, in which case the conflict remains.
     */
    async resolveConflict(conflict, choice) {
        const {id} = conflict.local;
        if (!this.#isUnchanged(conflict, await this.loadConflict(id))) {
            return false;
        }
        // The copy comes first: an interruption then leaves a spare copy and the conflict, never a lost version.
        if (choice === ConflictChoice.KEEP_BOTH) {
            await this.#programStore.createProgram(buildConflictCopy(conflict.remote));
        }
        return this.#programStore.runTransaction(id, async ({program, writeProgram, insertVersion}) => {
            if (!this.#isUnchanged(conflict, await this.#readConflict(program))) {
                return false;
            }
            if (choice === ConflictChoice.KEEP_THIS) {
                await insertVersion(conflict.remote.fields);
            }
            const isRemoteKept = choice === ConflictChoice.KEEP_OTHER;
            await writeProgram(isRemoteKept ? this.#takeRemote(program, conflict.remote) : keepLocalVersion(program, conflict.remote), 'conflict');
            // The next pass finds the change in the inbox already merged, and removes it.
            return true;
        });
    }

    #isUnchanged({local, remote}, current) {
        return current?.remote.revision === remote.revision && current.local.revision === local.revision && !this.#programStore.hasEditLock(local.id);
    }

    async #readConflict(local) {
        const change = local?.hasConflict && local.accountId === this.#accountId ? await this.#inbox.readRecord(local.id) : null;
        return change?.body && change.revision > local.baseRevision ? {local, remote: decodeChange(change)} : null;
    }

    #takeRemote(local, remote) {
        return takeRemoteVersion(local, remote, {accountId: this.#accountId, timestamp: new Date(this.#getNow()).toISOString()});
    }

    // Returns whether the change is settled, as opposed to waiting.
    async #applyChange({program, writeProgram}, change) {
        // Until its mutation is answered, the program's base is unknown: the change may be that mutation or build on it.
        if (this.#outbox.ids.has(change.id)) {
            return false;
        }
        const remote = decodeChange(change);
        const decision = decideMerge(program, remote, {accountId: this.#accountId, isLocked: this.#programStore.hasEditLock(change.id)});
        if (decision === MergeDecision.CONFLICT || decision === MergeDecision.DEFER) {
            const hasConflict = decision === MergeDecision.CONFLICT;
            if (hasConflict !== program.hasConflict) {
                await writeProgram({...program, hasConflict});
            }
            return false;
        }
        if (decision !== MergeDecision.IGNORE) {
            await writeProgram(decision === MergeDecision.TAKE_REMOTE ? this.#takeRemote(program, remote) : keepLocalVersion(program, remote));
        }
        return true;
    }
}
