import {FRAMES_PER_SECOND} from './timing';

const RAM_SAVE_INTERVAL_FRAMES = FRAMES_PER_SECOND;
const THUMBNAIL_INTERVAL_FRAMES = FRAMES_PER_SECOND / 2;

/** @typedef {Pick<import('core/emulator/Emulator').Emulator, 'frame' | 'frameCount' | 'getPersistentRam'>} StorageSource */

/** Everything that a run stores: its attached disk, its persistent RAM and the program's thumbnail. */
export class RunStorage {
    /**
     * @param {object} parts
     * @param {import('./AttachedDisk').AttachedDisk} parts.disk
     * @param {import('./PersistentRam').PersistentRam} parts.persistentRam
     * @param {import('./ThumbnailCapture').ThumbnailCapture | null} parts.thumbnail Null unless the program is in the library.
     */
    constructor({disk, persistentRam, thumbnail}) {
        this.disk = disk;
        this.persistentRam = persistentRam;
        this.thumbnail = thumbnail;
    }

    /** @param {StorageSource} emulator An emulator that has just run a frame. */
    recordFrame(emulator) {
        const {frameCount} = emulator;
        if (frameCount % RAM_SAVE_INTERVAL_FRAMES === 0) {
            this.persistentRam.save(emulator.getPersistentRam());
        }
        if (frameCount % THUMBNAIL_INTERVAL_FRAMES === 1) {
            this.thumbnail?.considerFrame(emulator.frame);
        }
    }

    /**
     * Stores everything that is pending. Never rejects; see `getFailure`.
     * @param {StorageSource} emulator
     */
    async flush(emulator) {
        this.thumbnail?.considerFrame(emulator.frame);
        await Promise.all([this.persistentRam.save(emulator.getPersistentRam()), this.thumbnail?.saveBestFrame()]);
    }

    /** Clears the persistent RAM and the scratch disk, but never the disk of a program that a tool edits. */
    async clearSaveData() {
        await Promise.all([this.persistentRam.clear(), this.disk.owner ? null : this.disk.save([])]);
    }

    /** @returns {boolean} True if `clearSaveData` would change anything. */
    hasSaveData() {
        return this.persistentRam.hasData || (this.disk.owner === null && this.disk.contents.length > 0);
    }

    /** @returns {'full' | 'writeFailed' | null} Why something that the program saved is not stored. */
    getFailure() {
        return this.disk.failure ?? (this.persistentRam.hasWriteFailed ? 'writeFailed' : null);
    }
}
