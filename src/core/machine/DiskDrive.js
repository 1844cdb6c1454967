import {BasicError, ErrorCode} from 'core/basic/BasicError';
import {getDiskSize, getEntry, setEntry} from 'core/program/dataDisk';
import {MAX_DISK_BYTES} from 'core/program/limits';
import {EntryIndex} from './Rom';

const DEFAULT_COMMENTS = {
    [EntryIndex.PALETTES]: 'MAIN PALETTES',
    [EntryIndex.CHARACTERS]: 'MAIN CHARACTERS',
    [EntryIndex.BACKGROUND]: 'MAIN BG',
    [EntryIndex.SOUND]: 'MAIN SOUND',
};

/** The file commands, on the attached disk: the calling program's data disk for a tool, else a scratch disk. */
export class DiskDrive {
    /**
     * @param {import('./Memory').Memory} memory
     * @param {import('./Rom').Rom} rom
     * @param {Required<Pick<import('./Machine').MachineOptions, 'attachedDisk' | 'isToolRun' | 'onDiskSave' | 'onDiskFull'>>} options
     */
    constructor(memory, rom, {attachedDisk, isToolRun, onDiskSave, onDiskFull}) {
        this.memory = memory;
        this.rom = rom;
        this.isToolRun = isToolRun;
        this.onDiskSave = onDiskSave;
        this.onDiskFull = onDiskFull;
        // `disk` is what the program reads. It differs from `storedDisk`, which the host has, only by the staged saves.
        this.state = {disk: attachedDisk, storedDisk: attachedDisk, isDirectoryLoaded: false, hasUnsavedChanges: false, hasRejectedSave: false};
    }

    /** Copies a file from byte `offset` to `address`. A `limit` of 0 copies all of the rest. */
    load(index, address, limit = 0, offset = 0) {
        this.loadDirectory();
        const canFallBack = !this.isToolRun && !this.rom.isMapped(index);
        const bytes = getEntry(this.state.disk, index)?.bytes ?? (canFallBack ? this.rom.getBytes(index) : null);
        if (bytes) {
            this.memory.writeBytes(address, bytes.subarray(offset, limit > 0 ? offset + limit : bytes.length));
        }
    }

    /** Replaces a file by `length` bytes of memory. The save is staged while `state.hasUnsavedChanges` is set, and stored at once otherwise. */
    save(index, comment, address, length) {
        const {state} = this;
        const bytes = this.memory.readBytes(address, length);
        this.loadDirectory();
        if (getDiskSize(state.disk) - this.getSize(index) + length > MAX_DISK_BYTES) {
            state.hasRejectedSave = true;
        } else {
            state.disk = setEntry(state.disk, {index, comment, bytes});
        }
        if (!state.hasUnsavedChanges) {
            this.commitSaves();
        }
    }

    /** Sets the flag of SYSTEM 1. Clearing it stores the staged saves together. If one of them did not fit, none is stored and the flag stays set. */
    setUnsavedChanges(hasUnsavedChanges) {
        this.state.hasUnsavedChanges = hasUnsavedChanges || !this.commitSaves();
    }

    loadDirectory() {
        this.state.isDirectoryLoaded = true;
    }

    getComment(index) {
        return this.getDirectoryEntry(index)?.comment ?? DEFAULT_COMMENTS[index] ?? '';
    }

    getSize(index) {
        return this.getDirectoryEntry(index)?.bytes.length ?? 0;
    }

    /** @throws {BasicError} DIRECTORY_NOT_LOADED before the first `load`, `save` or `loadDirectory`. */
    getDirectoryEntry(index) {
        if (!this.state.isDirectoryLoaded) {
            throw new BasicError(ErrorCode.DIRECTORY_NOT_LOADED);
        }
        return getEntry(this.state.disk, index);
    }

    /** Stores all staged saves and returns true, or discards all of them and returns false. */
    commitSaves() {
        const {state} = this;
        if (state.hasRejectedSave) {
            state.hasRejectedSave = false;
            state.disk = state.storedDisk;
            this.onDiskFull();
            return false;
        }
        if (state.disk !== state.storedDisk) {
            state.storedDisk = state.disk;
            this.onDiskSave(state.disk);
        }
        return true;
    }
}
