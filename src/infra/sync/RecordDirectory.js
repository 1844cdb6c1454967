import {readRecordFile, writeRecordFile} from 'infra/storage/recordFile';

const EXTENSION = '.record';

/** A directory with one record for each program id. An interrupted write reads as no record. */
export class RecordDirectory {
    /** @type {Set<string>} The ids that have a file, once `loadIds` has run. */
    ids = new Set();

    #fileSystem;
    #directory;

    /**
     * @param {import('core/ports/fileSystem').FileSystem} fileSystem
     * @param {string} directory
     */
    constructor(fileSystem, directory) {
        this.#fileSystem = fileSystem;
        this.#directory = directory;
    }

    /** Refreshes `ids`. */
    async loadIds() {
        const fileNames = await this.#fileSystem.listDirectory(this.#directory);
        this.ids = new Set(fileNames.filter((fileName) => fileName.endsWith(EXTENSION)).map((fileName) => fileName.slice(0, -EXTENSION.length)));
    }

    /** @returns {Promise<object | null>} */
    readRecord(id) {
        return readRecordFile(this.#fileSystem, this.#getPath(id));
    }

    /** @param {{id: string}} record */
    async writeRecord(record) {
        this.ids.add(record.id);
        await writeRecordFile(this.#fileSystem, this.#getPath(record.id), record);
    }

    /** @param {string} id */
    async removeRecord(id) {
        await this.#fileSystem.removePath(this.#getPath(id));
        this.ids.delete(id);
    }

    #getPath(id) {
        return `${this.#directory}/${id}${EXTENSION}`;
    }
}
