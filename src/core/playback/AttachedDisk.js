/** @typedef {import('core/program/dataDisk').DataDisk} DataDisk */

/** The disk that a run's LOAD and SAVE commands use, and the outcome of storing it. */
export class AttachedDisk {
    /** @type {'full' | 'writeFailed' | null} Why the last save is not stored. */
    failure = null;
    /** Settles when the last write does; never rejects. */
    lastWrite = Promise.resolve();

    /**
     * @param {object} options
     * @param {DataDisk} options.contents
     * @param {(contents: DataDisk) => Promise<unknown>} options.write Stores the whole disk atomically, in call order.
     * @param {() => void} [options.release] Called by `close`.
     * @param {{name: string, isReadOnly: boolean} | null} [options.owner] The program that a tool edits; null for a scratch disk.
     */
    constructor({contents, write, release, owner = null}) {
        this.contents = contents;
        this.storedContents = contents;
        this.write = write;
        this.release = release;
        this.owner = owner;
    }

    /**
     * @param {DataDisk} contents
     * @returns {Promise<void>} Never rejects; a failed write sets `failure`.
     */
    save(contents) {
        this.contents = contents;
        this.failure = null;
        this.lastWrite = this.write(contents).then(
            () => {
                this.storedContents = contents;
            },
            () => {
                // Each write holds the whole disk, so only the newest one matters.
                if (contents === this.contents) {
                    this.failure = 'writeFailed';
                }
            },
        );
        return this.lastWrite;
    }

    /** Records that the emulator refused a save that did not fit. */
    markFull() {
        this.failure = 'full';
    }

    /** @returns {boolean} True if a save that the program believes complete is not in storage. */
    hasLostWrite() {
        return this.failure !== null && this.contents !== this.storedContents;
    }

    /** Forgets a save that could not be stored. */
    discardFailedSave() {
        if (this.hasLostWrite()) {
            this.contents = this.storedContents;
        }
        this.failure = null;
    }

    /** Waits for the last write, then releases the disk. */
    async close() {
        await this.lastWrite;
        this.release?.();
    }
}
