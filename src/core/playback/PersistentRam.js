import {PERSISTENT_RAM_END, PERSISTENT_RAM_START} from 'core/machine/registers';
import {areBytesEqual} from 'core/program/bytes';

const EMPTY_RAM = new Uint8Array(PERSISTENT_RAM_END - PERSISTENT_RAM_START);

/** A program's persistent RAM between runs, and the outcome of storing it. */
export class PersistentRam {
    hasWriteFailed = false;
    lastWrite = Promise.resolve();

    /**
     * @param {Uint8Array | null} bytes What is in storage.
     * @param {(bytes: Uint8Array) => Promise<unknown>} write
     */
    constructor(bytes, write) {
        this.bytes = bytes ?? EMPTY_RAM;
        this.hasData = this.bytes.some(Boolean);
        this.write = write;
    }

    /**
     * Stores `bytes`, unless they are stored already. Never rejects; a failed write is repeated by the next call.
     * @param {Uint8Array} bytes Not copied.
     * @returns {Promise<void>}
     */
    save(bytes) {
        if (this.hasWriteFailed || !areBytesEqual(bytes, this.bytes)) {
            this.bytes = bytes;
            this.hasData = bytes.some(Boolean);
            this.lastWrite = this.writeBytes(bytes);
        }
        return this.lastWrite;
    }

    /** Stores zeros, as on a first run. */
    clear() {
        return this.save(EMPTY_RAM);
    }

    /** @private */
    async writeBytes(bytes) {
        try {
            await this.write(bytes);
            this.hasWriteFailed = false;
        } catch {
            this.hasWriteFailed = true;
        }
    }
}
