import {computeChecksum} from 'core/program/bytes';
import {hasSameContent} from 'core/program/program';
import {decodeDiskBase64, encodeDiskBase64} from './base64';
import {compareGenerationFiles, getGenerationFileName, getThumbnailFileName, parseGenerationFiles, selectObsoleteFileNames} from './generationFiles';
import {readRecordFile, writeRecordFile} from './recordFile';

/** @typedef {import('core/program/program').Program} Program */
/** @typedef {{file: import('./generationFiles').GenerationFile, program: Program}} StoredVersion */

/** The programs' directories. A write adds a file and never changes an intact one, so it is safe to interrupt. The caller serializes all calls. */
export class ProgramFiles {
    #fileSystem;
    #rootDirectory;
    #getNow;

    /** @param {{fileSystem: import('core/ports/fileSystem').FileSystem, getNow: () => number}} dependencies */
    constructor({fileSystem, getNow}) {
        this.#fileSystem = fileSystem;
        this.#rootDirectory = `${fileSystem.documentsDirectory}/programs`;
        this.#getNow = getNow;
    }

    /** @returns {Promise<string[]>} */
    async listProgramIds() {
        return (await this.#fileSystem.listDirectory(this.#rootDirectory)).filter((name) => !name.startsWith('.'));
    }

    /** @returns {string} */
    getThumbnailUri(id, thumbnailChecksum) {
        return this.#fileSystem.getFileUri(this.#getPath(id, getThumbnailFileName(thumbnailChecksum)));
    }

    /** @returns {Promise<StoredVersion | null>} The newest version whose checksum holds. */
    async readNewestVersion(id) {
        for (const [index, file] of (await this.#listFiles(id)).entries()) {
            const program = await this.#readProgram(id, file);
            if (program) {
                // The damaged file may have held a download. A higher revision makes sync compare this version with the server's.
                return {file, program: index === 0 ? program : {...program, revision: program.revision + 1}};
            }
        }
        return null;
    }

    /**
     * @param {string} id
     * @param {(generation: number) => boolean} [includesGeneration]
     * @returns {Promise<StoredVersion[]>} The newest intact file of each generation, newest first.
     */
    async readVersions(id, includesGeneration = () => true) {
        const versions = [];
        for (const file of await this.#listFiles(id)) {
            const isNeeded = includesGeneration(file.generation) && file.generation !== versions.at(-1)?.file.generation;
            const program = isNeeded ? await this.#readProgram(id, file) : null;
            if (program) {
                versions.push({file, program});
            }
        }
        return versions;
    }

    /**
     * Makes `program` the newest version.
     * @param {Program} program
     * @param {StoredVersion | null} current The result of `readNewestVersion`.
     * @param {string} reason
     * @returns {Promise<StoredVersion>}
     */
    async appendVersion(program, current, reason) {
        await this.#removeDamagedFiles(program.id, current);
        const isAmendment = current !== null && hasSameContent(current.program, program);
        const file = isAmendment ? {...current.file, amendment: current.file.amendment + 1} : this.#describeFile((current?.file.generation ?? 0) + 1, reason);
        return {program, file: await this.#writeProgram(program, file)};
    }

    /**
     * Adds `program` to the history just before the current version, which stays current at every step.
     * @param {Program} program The version that lost a conflict.
     * @param {StoredVersion} current The result of `readNewestVersion`.
     */
    async insertVersion(program, current) {
        await this.#removeDamagedFiles(program.id, current);
        await this.#writeProgram(current.program, this.#describeFile(current.file.generation + 2, 'conflict'));
        await this.#writeProgram(program, this.#describeFile(current.file.generation + 1, 'sync'));
    }

    /** Prunes the history. */
    async removeObsoleteFiles(id) {
        await this.#removeFiles(id, selectObsoleteFileNames(await this.#listFileNames(id)));
    }

    /** Removes everything except the newest generation file. */
    async removeHistory(id) {
        const fileNames = await this.#listFileNames(id);
        const [newestFileName] = parseGenerationFiles(fileNames).map(getGenerationFileName);
        const otherFileNames = fileNames.filter((fileName) => fileName !== newestFileName);
        await this.#removeFiles(id, otherFileNames);
    }

    /** Removes the newest file last, so that an interruption cannot bring back an older version. */
    async removeProgram(id) {
        await this.removeHistory(id);
        await this.#fileSystem.removePath(`${this.#rootDirectory}/${id}`);
    }

    #getPath(id, fileName) {
        return `${this.#rootDirectory}/${id}/${fileName}`;
    }

    #describeFile(generation, reason) {
        return {generation, amendment: 0, savedAtMs: this.#getNow(), reason};
    }

    #listFileNames(id) {
        return this.#fileSystem.listDirectory(`${this.#rootDirectory}/${id}`);
    }

    async #listFiles(id) {
        return parseGenerationFiles(await this.#listFileNames(id));
    }

    async #removeFiles(id, fileNames) {
        for (const fileName of fileNames) {
            await this.#fileSystem.removePath(this.#getPath(id, fileName));
        }
    }

    // Every file newer than `current` failed its checksum. Left in place, it would count as a version during pruning.
    async #removeDamagedFiles(id, current) {
        const newerFiles = (await this.#listFiles(id)).filter((file) => current === null || compareGenerationFiles(file, current.file) < 0);
        await this.#removeFiles(id, newerFiles.map(getGenerationFileName));
    }

    async #readProgram(id, file) {
        const record = await readRecordFile(this.#fileSystem, this.#getPath(id, getGenerationFileName(file)));
        return record && {...record, dataDisk: decodeDiskBase64(record.dataDisk), thumbnail: await this.#readThumbnail(id, file.thumbnailChecksum)};
    }

    async #readThumbnail(id, checksum) {
        const bytes = checksum && (await this.#fileSystem.readFile(this.#getPath(id, getThumbnailFileName(checksum))));
        return bytes && computeChecksum(bytes) === checksum ? bytes : null;
    }

    async #writeProgram({thumbnail, ...record}, file) {
        const thumbnailChecksum = thumbnail && computeChecksum(thumbnail);
        if (thumbnail && !(await this.#readThumbnail(record.id, thumbnailChecksum))) {
            await this.#fileSystem.writeFile(this.#getPath(record.id, getThumbnailFileName(thumbnailChecksum)), thumbnail);
        }
        const writtenFile = {...file, thumbnailChecksum};
        const path = this.#getPath(record.id, getGenerationFileName(writtenFile));
        await writeRecordFile(this.#fileSystem, path, {...record, dataDisk: encodeDiskBase64(record.dataDisk)});
        return writtenFile;
    }
}
