import {ApiErrorKind} from 'infra/api/ApiError';
import {readDoubleBufferedFile, writeDoubleBufferedFile} from 'infra/storage/doubleBufferedFile';
import {ChangeMerger} from './ChangeMerger';
import {createSyncApi} from './createSyncApi';
import {ProgramUploader} from './ProgramUploader';
import {RecordDirectory} from './RecordDirectory';

// After this many failed programs, the cause is taken to be the connection or the server, and the pass stops uploading.
const MAX_FAILURES_PER_PASS = 3;
const PASS_ENDING_KINDS = [ApiErrorKind.CANCELED, ApiErrorKind.UNAUTHORIZED, ApiErrorKind.RATE_LIMITED];

/** Everything that belongs to one account: its cursor, inbox, outbox and requests in flight. The caller runs one pass at a time. */
export class AccountSync {
    /** @type {string} */
    accountId;

    /** @type {ChangeMerger} */
    merger;

    #fileSystem;
    #programStore;
    #getNow;
    #abortController = new AbortController();
    #syncApi;
    #uploader;
    #inbox;
    #outbox;
    #progressDirectory;
    #progress = null;
    #failureCounts = new Map();
    #hasResetCursor = false;

    /**
     * @param {string} accountId
     * @param {Pick<import('./SyncEngine').SyncDependencies, 'apiClient' | 'deviceId' | 'fileSystem' | 'programStore' | 'getNow'>} dependencies
     */
    constructor(accountId, {apiClient, deviceId, fileSystem, programStore, getNow}) {
        const directory = `${fileSystem.documentsDirectory}/sync/${accountId}`;
        const inbox = new RecordDirectory(fileSystem, `${directory}/inbox`);
        const outbox = new RecordDirectory(fileSystem, `${directory}/outbox`);
        this.accountId = accountId;
        this.merger = new ChangeMerger({accountId, programStore, inbox, outbox, getNow});
        this.#fileSystem = fileSystem;
        this.#programStore = programStore;
        this.#getNow = getNow;
        this.#syncApi = createSyncApi(apiClient, this.#abortController.signal);
        this.#uploader = new ProgramUploader({accountId, deviceId, programStore, syncApi: this.#syncApi, merger: this.merger, inbox, outbox});
        this.#inbox = inbox;
        this.#outbox = outbox;
        this.#progressDirectory = `${directory}/progress`;
    }

    /** Reads the stored state, the first time that it is called. */
    async loadState() {
        if (this.#progress === null) {
            await Promise.all([this.#inbox.loadIds(), this.#outbox.loadIds()]);
            this.#progress = (await readDoubleBufferedFile(this.#fileSystem, this.#progressDirectory)) ?? {cursor: '', lastSyncedAt: null};
        }
    }

    /** Cancels the request in flight and every later one. */
    cancelRequests() {
        this.#abortController.abort();
    }

    /** Lets the next pass send the programs that the server refused. */
    clearRefusals() {
        this.#uploader.refusals.clear();
    }

    /** @returns {string | null} When a pass last succeeded, in ISO 8601. */
    getLastSyncedAt() {
        return this.#progress?.lastSyncedAt ?? null;
    }

    /** @returns {{name: string, code: string}[]} */
    getRefusedPrograms() {
        const summaries = this.#programStore.getSummaries().filter((summary) => this.#uploader.isRefused(summary));
        return summaries.map(({id, name}) => ({name, code: this.#uploader.refusals.get(id).code}));
    }

    /** @returns {boolean} Whether a pass would upload something, or apply a change that was waiting for an edit lock. */
    hasLocalWork() {
        const canMerge = ({id, hasConflict}) => this.#inbox.ids.has(id) && !hasConflict && !this.#programStore.hasEditLock(id);
        return this.#programStore.getAllSummaries().some((summary) => this.#uploader.canUpload(summary) || canMerge(summary));
    }

    /** Uploads, then downloads. If a program fails, the others are still tried, and the pass then rejects with the first error. */
    async runPass() {
        const errors = await this.#syncQueuedPrograms();
        await this.#downloadChanges();
        if (this.#needsFullDownload()) {
            await this.#saveProgress({cursor: ''});
            this.#hasResetCursor = true;
            await this.#downloadChanges();
        }
        if (errors.length > 0) {
            throw errors[0];
        }
        await this.#saveProgress({lastSyncedAt: new Date(this.#getNow()).toISOString()});
    }

    // Programs that have failed go last, so they cannot use up the failure budget ahead of the others.
    #listQueuedIds() {
        const dueSummaries = this.#programStore.getAllSummaries().filter((summary) => this.#uploader.canUpload(summary));
        const ids = new Set([...this.#outbox.ids, ...this.#inbox.ids, ...dueSummaries.map(({id}) => id)]);
        return [...ids].sort((first, second) => (this.#failureCounts.get(first) ?? 0) - (this.#failureCounts.get(second) ?? 0));
    }

    async #syncQueuedPrograms() {
        const errors = [];
        for (const id of this.#listQueuedIds()) {
            try {
                await this.#syncProgram(id);
                this.#failureCounts.delete(id);
            } catch (error) {
                if (PASS_ENDING_KINDS.includes(error.kind)) {
                    throw error;
                }
                this.#failureCounts.set(id, (this.#failureCounts.get(id) ?? 0) + 1);
                errors.push(error);
            }
            if (errors.length === MAX_FAILURES_PER_PASS) {
                break;
            }
        }
        return errors;
    }

    async #syncProgram(id) {
        if (this.#outbox.ids.has(id)) {
            await this.#uploader.repeatMutation(id);
        }
        await this.#mergeIfWaiting(id);
        await this.#uploader.uploadProgram(id);
        await this.#mergeIfWaiting(id);
    }

    async #mergeIfWaiting(id) {
        if (this.#inbox.ids.has(id)) {
            await this.merger.mergeWaitingChange(id);
        }
    }

    async #downloadChanges() {
        let hasMore = true;
        while (hasMore) {
            const page = await this.#syncApi.listChanges(this.#progress.cursor);
            await this.#programStore.batchNotifications(() => this.#mergeChanges(page.changes));
            if (page.cursor !== this.#progress.cursor) {
                await this.#saveProgress({cursor: page.cursor});
            }
            hasMore = page.hasMore;
        }
    }

    async #mergeChanges(changes) {
        for (const change of this.#excludeMergedChanges(changes)) {
            // A program that cannot be read must not hold up the cursor. The next pass retries its change and reports the error.
            await this.merger.mergeChange(change).catch(() => this.#inbox.writeRecord(change));
        }
    }

    // The list of changes includes this device's own uploads, which the index identifies without opening a file.
    #excludeMergedChanges(changes) {
        const summaries = this.#programStore.getAllSummaries().filter(({accountId, isDamaged}) => accountId === this.accountId && !isDamaged);
        const baseRevisions = new Map(summaries.map(({id, baseRevision}) => [id, baseRevision]));
        return changes.filter(({id, revision}) => revision > (baseRevisions.get(id) ?? 0));
    }

    // The cursor has passed a change that is needed again: the server's copy of a damaged program, or the tombstone behind a refusal.
    #needsFullDownload() {
        const hasDamagedProgram = this.#programStore.getSummaries().some(({accountId, isDamaged}) => isDamaged && accountId === this.accountId);
        return !this.#hasResetCursor && (hasDamagedProgram || this.getRefusedPrograms().some(({code}) => code === 'not_found'));
    }

    async #saveProgress(patch) {
        const progress = {...this.#progress, ...patch};
        await writeDoubleBufferedFile(this.#fileSystem, this.#progressDirectory, progress);
        this.#progress = progress;
    }
}
