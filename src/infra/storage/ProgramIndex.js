import {computeChecksum} from 'core/program/bytes';
import {getDiskSize} from 'core/program/dataDisk';
import {encodeUtf8} from 'core/program/text';

/**
 * @typedef {Omit<import('core/program/program').Program, 'sourceCode' | 'dataDisk' | 'thumbnail'> &
 *     {sourceSize: number, diskSize: number, thumbnailChecksum: string | null, isDamaged: boolean}} IndexEntry
 */

/**
 * @typedef {object} IndexItem
 * @property {IndexEntry | null} entry Null while the program's directory is being created or removed.
 * @property {boolean} isDirty A write began and may not have finished, so the files decide.
 */

// The version is part of the key: a new format starts with an empty index, which is rebuilt from the files.
const KEY_PREFIX = 'programIndex.v1.';

/**
 * @param {import('core/program/program').Program} program
 * @returns {IndexEntry}
 */
export function buildIndexEntry({sourceCode, dataDisk, thumbnail, ...metadata}) {
    return {
        ...metadata,
        sourceSize: encodeUtf8(sourceCode).length,
        diskSize: getDiskSize(dataDisk),
        thumbnailChecksum: thumbnail && computeChecksum(thumbnail),
        isDamaged: false,
    };
}

function parseItem(json) {
    try {
        return JSON.parse(json);
    } catch {
        return undefined;
    }
}

/** A cache of each program's metadata. It has one key for each program, so the cost of a save does not grow with the library. */
export class ProgramIndex {
    #keyValueStore;

    /** @param {import('core/ports/keyValueStore').KeyValueStore} keyValueStore */
    constructor(keyValueStore) {
        this.#keyValueStore = keyValueStore;
    }

    /** @returns {Promise<Map<string, IndexItem | undefined>>} By program id. What cannot be read counts as missing. */
    async readItems() {
        const values = await this.#keyValueStore.getItemsByPrefix(KEY_PREFIX).catch(() => ({}));
        return new Map(Object.entries(values).map(([key, json]) => [key.slice(KEY_PREFIX.length), parseItem(json)]));
    }

    /**
     * Must succeed before the program's files change.
     * @param {string} id
     * @param {IndexEntry | null} entry The entry before the change.
     */
    markDirty(id, entry) {
        return this.#keyValueStore.setItem(KEY_PREFIX + id, JSON.stringify({entry, isDirty: true}));
    }

    /** @param {IndexEntry} entry */
    writeEntry(entry) {
        return this.#keyValueStore.setItem(KEY_PREFIX + entry.id, JSON.stringify({entry, isDirty: false}));
    }

    /** @param {string} id */
    removeEntry(id) {
        return this.#keyValueStore.removeItem(KEY_PREFIX + id);
    }
}
