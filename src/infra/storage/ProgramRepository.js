import {buildProgram} from 'core/program/program';
import {hasLocalChanges} from 'core/sync/syncState';
import {buildIndexEntry} from './ProgramIndex';

/** @typedef {import('./ProgramFiles').StoredVersion} StoredVersion */
/** @typedef {import('./ProgramIndex').IndexEntry} IndexEntry */

// For steps after the commit point of a write. The next save or start-up repeats them, so their failure must not fail the save.
function ignoreError() {}

/** Keeps the programs' files, the stored index and its copy in memory consistent. The caller serializes all calls. */
export class ProgramRepository {
    /** @type {Map<string, IndexEntry>} By program id. */
    entries = new Map();

    #files;
    #index;
    #onChange;
    // Autosaves and uploads follow one another on the same program, and need not read back what was just written.
    #lastWrittenVersion = null;

    /** @param {{files: import('./ProgramFiles').ProgramFiles, index: import('./ProgramIndex').ProgramIndex, onChange: () => void}} dependencies */
    constructor({files, index, onChange}) {
        this.#files = files;
        this.#index = index;
        this.#onChange = onChange;
    }

    /** Fills `entries` from the index, and opens only the programs whose item is dirty or missing. */
    async loadEntries() {
        const [ids, items] = await Promise.all([this.#files.listProgramIds(), this.#index.readItems()]);
        for (const id of ids) {
            const item = items.get(id);
            items.delete(id);
            if (item?.entry && !item.isDirty) {
                this.entries.set(id, item.entry);
            } else {
                await this.#rebuildEntry(id, item).catch(() => this.#markDamaged(id, item?.entry));
            }
        }
        for (const orphanedId of items.keys()) {
            await this.#index.removeEntry(orphanedId).catch(ignoreError);
        }
    }

    /**
     * Reads a program, and corrects its entry if the files disagree with it.
     * @param {string} id
     * @returns {Promise<StoredVersion | null>} Null if the program is unknown or has no intact version.
     */
    async readCurrentVersion(id) {
        const entry = this.entries.get(id);
        if (!entry) {
            return null;
        }
        if (this.#lastWrittenVersion?.program.id === id) {
            return this.#lastWrittenVersion;
        }
        const current = await this.#files.readNewestVersion(id);
        if (current === null) {
            await this.#markDamaged(id, entry);
        } else if (JSON.stringify(buildIndexEntry(current.program)) !== JSON.stringify(entry)) {
            await this.#publishEntry(buildIndexEntry(current.program));
        }
        return current;
    }

    /**
     * @param {import('core/program/program').Program} program
     * @param {StoredVersion | null} current The result of `readCurrentVersion`.
     * @param {string} reason
     */
    async writeProgram(program, current, reason) {
        const {id} = program;
        const isUploadDue = program.accountId !== null && hasLocalChanges(program);
        if (program.isPurged && !isUploadDue) {
            await this.removeProgram(id);
            return;
        }
        await this.#index.markDirty(id, this.entries.get(id) ?? null);
        this.#lastWrittenVersion = await this.#files.appendVersion(program, current, reason);
        await this.#publishEntry(buildIndexEntry(program));
        await (program.isPurged ? this.#files.removeHistory(id) : this.#files.removeObsoleteFiles(id)).catch(ignoreError);
    }

    /** Makes the next `readCurrentVersion` read the files. */
    clearCache() {
        this.#lastWrittenVersion = null;
    }

    /** @param {string} id */
    async removeProgram(id) {
        this.clearCache();
        await this.#index.markDirty(id, null);
        await this.#files.removeProgram(id);
        this.entries.delete(id);
        this.#onChange();
        await this.#index.removeEntry(id).catch(ignoreError);
    }

    async #rebuildEntry(id, item) {
        const current = await this.#files.readNewestVersion(id);
        if (current) {
            await this.#publishEntry(buildIndexEntry(current.program));
        } else if (item?.entry === null) {
            await this.removeProgram(id);
        } else {
            await this.#markDamaged(id, item?.entry);
        }
    }

    async #publishEntry(entry) {
        this.entries.set(entry.id, entry);
        this.#onChange();
        await this.#index.writeEntry(entry).catch(ignoreError);
    }

    // The item stays dirty, so each start-up tries the files again. Without an earlier entry, the id stands in for the name.
    async #markDamaged(id, lastKnownEntry) {
        const entry = lastKnownEntry ?? buildIndexEntry(buildProgram({name: id.slice(0, 8)}, {id, deviceId: '', timestamp: new Date().toISOString()}));
        this.entries.set(id, {...entry, thumbnailChecksum: null, isDamaged: true});
        this.#onChange();
        await this.#index.markDirty(id, entry).catch(ignoreError);
    }
}
