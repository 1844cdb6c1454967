import {Mutex} from 'async-mutex';
import {decodeDiskBase64, decodeOptionalBase64, encodeDiskBase64, encodeOptionalBase64} from './base64';
import {readDoubleBufferedFile, writeDoubleBufferedFile} from './doubleBufferedFile';

/** @typedef {import('core/program/programRef').ProgramRef} ProgramRef */
/** @typedef {{persistentRam: Uint8Array | null, scratchDisk: import('core/program/dataDisk').DataDisk}} SaveData */

/** What a running program keeps between runs, such as high scores. It stays on this device. */
export class SaveDataStore {
    #fileSystem;
    #mutex = new Mutex();

    /** @param {{fileSystem: import('core/ports/fileSystem').FileSystem}} dependencies */
    constructor({fileSystem}) {
        this.#fileSystem = fileSystem;
    }

    /**
     * @param {ProgramRef} ref
     * @returns {Promise<SaveData>} Empty if the program has saved nothing.
     */
    loadSaveData(ref) {
        return this.#mutex.runExclusive(() => this.#readSaveData(ref));
    }

    /**
     * @param {ProgramRef} ref
     * @param {Partial<SaveData>} patch
     * @returns {Promise<void>}
     */
    updateSaveData(ref, patch) {
        return this.#mutex.runExclusive(async () => this.#writeSaveData(ref, {...(await this.#readSaveData(ref)), ...patch}));
    }

    /**
     * @param {ProgramRef} ref
     * @returns {Promise<void>}
     */
    resetSaveData(ref) {
        return this.#mutex.runExclusive(() => this.#fileSystem.removePath(this.#getDirectory(ref)));
    }

    /**
     * @param {ProgramRef} fromRef
     * @param {ProgramRef} toRef
     * @returns {Promise<void>}
     */
    copySaveData(fromRef, toRef) {
        return this.#mutex.runExclusive(async () => this.#writeSaveData(toRef, await this.#readSaveData(fromRef)));
    }

    #getDirectory({source, id}) {
        // A gallery id can come from a link, so it is escaped.
        return `${this.#fileSystem.documentsDirectory}/saves/${source}-${encodeURIComponent(id)}`;
    }

    async #readSaveData(ref) {
        const data = await readDoubleBufferedFile(this.#fileSystem, this.#getDirectory(ref));
        if (data === null) {
            return {persistentRam: null, scratchDisk: []};
        }
        return {persistentRam: decodeOptionalBase64(data.persistentRam), scratchDisk: decodeDiskBase64(data.scratchDisk)};
    }

    #writeSaveData(ref, {persistentRam, scratchDisk}) {
        const data = {persistentRam: encodeOptionalBase64(persistentRam), scratchDisk: encodeDiskBase64(scratchDisk)};
        return writeDoubleBufferedFile(this.#fileSystem, this.#getDirectory(ref), data);
    }
}
