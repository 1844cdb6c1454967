import {Mutex} from 'async-mutex';
import {v4 as createUuid} from 'uuid';
import {Observable} from 'core/Observable';
import {applyProgramPatch, buildProgram, pickProgramFields, setDeletedAt, validateProgramFields} from 'core/program/program';
import {getDaysUntilPurge} from 'core/program/retention';
import {ProgramFiles} from './ProgramFiles';
import {ProgramIndex} from './ProgramIndex';
import {ProgramRepository} from './ProgramRepository';
import {ProgramStoreError} from './ProgramStoreError';
import {ProgramSummaries} from './ProgramSummaries';

/** @typedef {import('core/program/program').Program} Program */
/** @typedef {import('core/program/program').ProgramFields} ProgramFields */
/** @typedef {import('./ProgramSummaries').ProgramSummary} ProgramSummary */

/**
 * The user's library, and its only writer. Operations run one at a time, in call order, each on the result of the one before.
 * An operation on an unknown or damaged program rejects with a `ProgramStoreError`. A returned program includes its `syncState`.
 */
export class ProgramStore extends Observable {
    #mutex = new Mutex();
    #editLocks = new Set();
    #isBatching = false;
    #files;
    #repository;
    #summaries;
    #deviceId;
    #getNow;
    #onPurge;

    /**
     * @param {object} dependencies
     * @param {import('core/ports/fileSystem').FileSystem} dependencies.fileSystem
     * @param {import('core/ports/keyValueStore').KeyValueStore} dependencies.keyValueStore
     * @param {string} dependencies.deviceId
     * @param {() => number} [dependencies.getNow] Returns the time in milliseconds.
     * @param {(id: string) => Promise<void>} [dependencies.onPurge] Removes what other stores hold for a purged program.
     */
    constructor({fileSystem, keyValueStore, deviceId, getNow = () => Date.now(), onPurge}) {
        super();
        this.#files = new ProgramFiles({fileSystem, getNow});
        this.#repository = new ProgramRepository({files: this.#files, index: new ProgramIndex(keyValueStore), onChange: () => this.#handleChange()});
        this.#summaries = new ProgramSummaries(this.#repository.entries, this.#files);
        this.#deviceId = deviceId;
        this.#getNow = getNow;
        this.#onPurge = onPurge;
    }

    /** Reads the index and purges expired deletions. Call it once, before any other method. */
    async initialize() {
        await this.#repository.loadEntries();
        const expiredSummaries = this.getDeletedSummaries().filter(({deletedAt}) => getDaysUntilPurge(deletedAt, this.#getNow()) === 0);
        await Promise.allSettled(expiredSummaries.map(({id}) => this.purgeProgram(id)));
    }

    /** @returns {ProgramSummary[]} Most recently modified first; the same array until a change. */
    getSummaries = () => this.#summaries.getLists().active;

    /** @returns {ProgramSummary[]} Most recently deleted first; the same array until a change. */
    getDeletedSummaries = () => this.#summaries.getLists().deleted;

    /** @returns {Promise<Program>} The newest intact version in the files. */
    loadProgram(id) {
        return this.#mutex.runExclusive(async () => {
            this.#repository.clearCache();
            const current = await this.#repository.readCurrentVersion(id);
            this.#requireProgram(id, current?.program);
            return this.#summaries.addSyncState(current.program);
        });
    }

    /**
     * @param {Partial<ProgramFields>} fields `name` is required.
     * @returns {Promise<Program>} A program with a new id.
     */
    createProgram(fields) {
        return this.#mutex.runExclusive(async () => {
            const program = buildProgram(validateProgramFields(pickProgramFields(fields)), {id: createUuid(), ...this.#getEditContext()});
            await this.#repository.writeProgram(program, null, 'create');
            return this.#summaries.addSyncState(program);
        });
    }

    /**
     * @param {string} id
     * @param {Partial<ProgramFields> | ((program: Program) => Partial<ProgramFields> | null)} patch Nothing is written if it changes nothing.
     * @param {{reason?: 'edit' | 'tool' | 'thumbnail' | 'restore' | 'sync'}} [options]
     * @returns {Promise<Program>} Rejects, with the stored version intact, if the write fails or a field exceeds its limit.
     */
    updateProgram(id, patch, {reason = 'edit'} = {}) {
        const getPatch = typeof patch === 'function' ? patch : () => patch;
        return this.#changeProgram(id, reason, (program) => applyProgramPatch(program, getPatch(program) ?? {}, this.#getEditContext()));
    }

    /** @returns {Promise<Program>} An unpublished copy without history. */
    async duplicateProgram(id, name) {
        return this.createProgram({...(await this.loadProgram(id)), name, publishedItemId: null});
    }

    /** Moves a program to Recently deleted. A damaged program has nothing to restore, so it is purged. */
    async deleteProgram(id) {
        await this.#changeOrRemoveDamaged(id, (program) => setDeletedAt(program, this.#getEditContext().timestamp));
    }

    /** @returns {Promise<Program>} */
    restoreDeletedProgram(id) {
        return this.#changeProgram(id, 'restore', (program) => setDeletedAt(program, null));
    }

    /** Erases a program and its history for good. */
    async purgeProgram(id) {
        await this.#changeOrRemoveDamaged(id, (program) => ({
            ...setDeletedAt(program, this.#getEditContext().timestamp),
            ...pickProgramFields({}),
            isPurged: true,
        }));
        await this.#onPurge?.(id);
    }

    /** @returns {Promise<{generation: number, savedAt: string, reason: string, program: Program}[]>} Newest first, from the current version. */
    async listVersions(id) {
        const versions = await this.#mutex.runExclusive(() => this.#files.readVersions(id));
        return versions.map(({file, program}) => ({
            generation: file.generation,
            savedAt: new Date(file.savedAtMs).toISOString(),
            reason: file.reason,
            program,
        }));
    }

    /** @returns {Promise<Program>} A new version with the content of `generation`. */
    restoreVersion(id, generation) {
        return this.#changeProgram(id, 'restore', async (program) => {
            const [version] = await this.#files.readVersions(id, (candidate) => candidate === generation);
            if (!version) {
                throw new ProgramStoreError('VERSION_NOT_FOUND', id);
            }
            return applyProgramPatch(program, {...version.program, publishedItemId: program.publishedItemId}, this.#getEditContext());
        });
    }

    /**
     * Defers downloads of a program. Acquire the lock before loading the program, and release it after requesting the last save.
     * @returns {() => void} Releases the lock.
     */
    acquireEditLock(id) {
        const lock = {id};
        this.#editLocks.add(lock);
        return () => {
            // The release queues behind the holder's last save, so no download can come between them.
            this.#mutex.runExclusive(() => {
                this.#editLocks.delete(lock);
                this.notifyListeners();
            });
        };
    }

    /** @returns {boolean} */
    hasEditLock(id) {
        return [...this.#editLocks].some((lock) => lock.id === id);
    }

    /** @returns {ProgramSummary[]} For sync: every record, in no order, including purged programs whose deletion is not uploaded yet. */
    getAllSummaries() {
        return this.#summaries.getLists().all;
    }

    /** @param {string | null} accountId For sync: the account to which each `syncState` is relative. */
    setSyncAccountId(accountId) {
        if (accountId !== this.#summaries.getAccountId()) {
            this.#summaries.setAccountId(accountId);
            this.notifyListeners();
        }
    }

    /** @param {() => Promise<void>} runWrites For sync: listeners are notified once, when it ends, so the Library does not render for each write. */
    async batchNotifications(runWrites) {
        const previousLists = this.#summaries.getLists();
        this.#isBatching = true;
        try {
            await runWrites();
        } finally {
            this.#isBatching = false;
            if (this.#summaries.getLists() !== previousLists) {
                this.notifyListeners();
            }
        }
    }

    /**
     * For sync: reads and replaces a whole record, with no other operation in between.
     * @template Result
     * @param {string} id
     * @param {(transaction: {program: Program | null, writeProgram: Function, insertVersion: Function}) => Promise<Result>} callback
     *     `program` is null if it is unknown or damaged. The callback must not await another operation of the store.
     * @returns {Promise<Result>}
     */
    runTransaction(id, callback) {
        return this.#mutex.runExclusive(async () => {
            let current = await this.#repository.readCurrentVersion(id);
            return callback({
                program: current?.program ?? null,
                writeProgram: (program, reason = 'sync') => this.#repository.writeProgram(program, current, reason),
                insertVersion: async (fields) => {
                    this.#repository.clearCache();
                    await this.#files.insertVersion({...current.program, ...fields}, current);
                    current = await this.#repository.readCurrentVersion(id);
                },
            });
        });
    }

    #getEditContext() {
        return {deviceId: this.#deviceId, timestamp: new Date(this.#getNow()).toISOString()};
    }

    #handleChange() {
        this.#summaries.invalidateLists();
        if (!this.#isBatching) {
            this.notifyListeners();
        }
    }

    #requireProgram(id, program) {
        if (!program || program.isPurged) {
            throw new ProgramStoreError(this.#repository.entries.get(id)?.isDamaged ? 'DAMAGED' : 'NOT_FOUND', id);
        }
    }

    #changeProgram(id, reason, getNextProgram) {
        return this.runTransaction(id, async ({program, writeProgram}) => {
            this.#requireProgram(id, program);
            const nextProgram = await getNextProgram(program);
            if (nextProgram !== program) {
                await writeProgram(nextProgram, reason);
            }
            return this.#summaries.addSyncState(nextProgram);
        });
    }

    #changeOrRemoveDamaged(id, getNextProgram) {
        return this.runTransaction(id, async ({program, writeProgram}) => {
            if (program !== null) {
                await writeProgram(getNextProgram(program), 'edit');
            } else if (this.#repository.entries.has(id)) {
                await this.#repository.removeProgram(id);
            }
        });
    }
}
