import {getSyncState} from 'core/sync/syncState';

/** @typedef {import('./ProgramIndex').IndexEntry & {thumbnailUri: string | null, syncState: ReturnType<typeof getSyncState>}} ProgramSummary */

// ISO 8601 timestamps in UTC sort as plain strings, which on Hermes is far faster than localeCompare.
function sortNewestFirst(summaries, key) {
    return summaries.sort((first, second) => Number(first[key] < second[key]) - Number(first[key] > second[key]));
}

/** Memoized views of the index. A summary keeps its identity until its program changes, so a save renders one card. */
export class ProgramSummaries {
    #entries;
    #files;
    #accountId = null;
    #summaryByEntry = new WeakMap();
    #lists = null;

    /**
     * @param {Map<string, import('./ProgramIndex').IndexEntry>} entries
     * @param {import('./ProgramFiles').ProgramFiles} files
     */
    constructor(entries, files) {
        this.#entries = entries;
        this.#files = files;
    }

    /** Call it after `entries` changes. */
    invalidateLists() {
        this.#lists = null;
    }

    /** @returns {string | null} The account to which `syncState` is relative. */
    getAccountId() {
        return this.#accountId;
    }

    /** @param {string | null} accountId */
    setAccountId(accountId) {
        this.#accountId = accountId;
        this.#summaryByEntry = new WeakMap();
        this.invalidateLists();
    }

    /** @returns {object} A copy of a program or an index entry, with its `syncState`. */
    addSyncState(program) {
        return {...program, syncState: getSyncState(program, this.#accountId)};
    }

    /** @returns {{all: ProgramSummary[], active: ProgramSummary[], deleted: ProgramSummary[]}} */
    getLists() {
        if (this.#lists === null) {
            const all = Array.from(this.#entries.values(), (entry) => this.#getSummary(entry));
            const active = all.filter((summary) => summary.deletedAt === null);
            const deleted = all.filter((summary) => summary.deletedAt !== null && !summary.isPurged);
            this.#lists = {all, active: sortNewestFirst(active, 'modifiedAt'), deleted: sortNewestFirst(deleted, 'deletedAt')};
        }
        return this.#lists;
    }

    #getSummary(entry) {
        if (!this.#summaryByEntry.has(entry)) {
            const thumbnailUri = entry.thumbnailChecksum && this.#files.getThumbnailUri(entry.id, entry.thumbnailChecksum);
            this.#summaryByEntry.set(entry, Object.assign(this.addSyncState(entry), {thumbnailUri}));
        }
        return this.#summaryByEntry.get(entry);
    }
}
