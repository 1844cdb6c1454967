import {assignAccount, clearBase} from 'core/sync/accounts';
import {rebaseProgram} from 'core/sync/merge';
import {isUploadDue} from 'core/sync/syncState';
import {ApiErrorKind} from 'infra/api/ApiError';
import {buildMutation, decodeChange} from './syncMessages';

const REFUSAL_KINDS = [ApiErrorKind.TOO_LARGE, ApiErrorKind.INVALID, ApiErrorKind.NOT_FOUND];

/** Sends one account's local changes. A mutation is stored in the outbox before it is sent, and is repeated unchanged until it is answered. */
export class ProgramUploader {
    /** @type {Map<string, {revision: number, code: string}>} By program id, the revisions that the server refused to store. */
    refusals = new Map();

    #accountId;
    #deviceId;
    #programStore;
    #syncApi;
    #merger;
    #inbox;
    #outbox;

    /**
     * @param {object} dependencies
     * @param {string} dependencies.accountId
     * @param {string} dependencies.deviceId
     * @param {import('infra/storage/ProgramStore').ProgramStore} dependencies.programStore
     * @param {import('./createSyncApi').SyncApi} dependencies.syncApi
     * @param {import('./ChangeMerger').ChangeMerger} dependencies.merger
     * @param {import('./RecordDirectory').RecordDirectory} dependencies.inbox
     * @param {import('./RecordDirectory').RecordDirectory} dependencies.outbox
     */
    constructor({accountId, deviceId, programStore, syncApi, merger, inbox, outbox}) {
        this.#accountId = accountId;
        this.#deviceId = deviceId;
        this.#programStore = programStore;
        this.#syncApi = syncApi;
        this.#merger = merger;
        this.#inbox = inbox;
        this.#outbox = outbox;
    }

    /** @returns {boolean} Whether the server refused this revision of a program or summary. */
    isRefused(program) {
        return isUploadDue(program, this.#accountId) && this.refusals.get(program.id)?.revision === program.revision;
    }

    /** @returns {boolean} Whether a program or summary has changes that the server could accept now. */
    canUpload(program) {
        return isUploadDue(program, this.#accountId) && !program.isDamaged && !this.isRefused(program) && !this.#inbox.ids.has(program.id);
    }

    /** Sends the program's unanswered mutation again. */
    async repeatMutation(id) {
        const mutation = await this.#outbox.readRecord(id);
        // An unreadable record was never completely written, so it was never sent.
        await (mutation ? this.#sendMutation(mutation) : this.#outbox.removeRecord(id));
    }

    /** Sends the program's current version if it has changes. The program must have no unanswered mutation. */
    async uploadProgram(id) {
        const mutation = await this.#programStore.runTransaction(id, async ({program, writeProgram}) => {
            if (program === null || !this.canUpload(program)) {
                return null;
            }
            // From here the server may hold the program, so a later deletion must reach this account.
            if (program.accountId === null) {
                await writeProgram(assignAccount(program, this.#accountId));
            }
            return buildMutation(program, this.#deviceId);
        });
        if (mutation) {
            await this.#outbox.writeRecord(mutation);
            await this.#sendMutation(mutation);
        }
    }

    async #sendMutation(mutation) {
        try {
            const {isAccepted, change} = await this.#syncApi.sendMutation(mutation);
            await (isAccepted ? this.#acknowledgeChange(change) : this.#mergeConflictingChange(change));
        } catch (error) {
            // Without the server's own error code, the answer came from a proxy and says nothing about the mutation.
            if (!REFUSAL_KINDS.includes(error.kind) || error.code === null) {
                throw error;
            }
            this.refusals.set(mutation.id, {revision: mutation.revision, code: error.code});
        }
        await this.#outbox.removeRecord(mutation.id);
    }

    #acknowledgeChange(change) {
        return this.#programStore.runTransaction(change.id, async ({program, writeProgram}) => {
            if (program?.accountId === this.#accountId) {
                await writeProgram(rebaseProgram(program, decodeChange(change)));
            }
        });
    }

    async #mergeConflictingChange(change) {
        await this.#programStore.runTransaction(change.id, async ({program, writeProgram}) => {
            // The server is behind the base only if it was restored from a backup.
            if (program?.accountId === this.#accountId && change.revision < program.baseRevision) {
                await writeProgram(clearBase(program));
            }
        });
        // The change waits in the inbox until the mutation has left the outbox.
        await this.#merger.mergeChange(change);
    }
}
