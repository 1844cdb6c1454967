import {BasicError, ErrorCode} from 'core/basic/BasicError';
import {getDiskSize, getEntry} from 'core/program/dataDisk';
import {ENTRY_COUNT} from 'core/program/limits';
import {DEFAULT_FONT} from './defaultFont';
import {ROM_SIZE} from './registers';

const FONT_COMMENT = 'FONT';
const NO_BYTES = new Uint8Array(0);

/** Indices of the entries that the machine uses at start-up. */
export const EntryIndex = Object.freeze({FONT: 0, PALETTES: 1, CHARACTERS: 2, BACKGROUND: 3, SOUND: 15});

/** The layout of a data disk in ROM: entries packed from address 0 in index order, of which the first ROM_SIZE bytes are mapped. */
export class Rom {
    /** @param {import('core/program/dataDisk').DataDisk} dataDisk */
    constructor(dataDisk) {
        const diskSize = getDiskSize(dataDisk);
        const hasDefaultFont = !getEntry(dataDisk, EntryIndex.FONT) && diskSize + DEFAULT_FONT.length <= ROM_SIZE;
        const disk = hasDefaultFont ? [{index: EntryIndex.FONT, comment: FONT_COMMENT, bytes: DEFAULT_FONT}, ...dataDisk] : dataDisk;

        this.isOversized = diskSize > ROM_SIZE;
        this.entries = [];
        for (let index = 0, address = 0; index < ENTRY_COUNT; index++) {
            const {comment = '', bytes = NO_BYTES} = getEntry(disk, index) ?? {};
            this.entries.push({address, comment, bytes, isMapped: address + bytes.length <= ROM_SIZE});
            address = Math.min(address + bytes.length, ROM_SIZE);
        }
    }

    /** @throws {BasicError} ENTRY_NOT_IN_ROM if the entry extends past the end of the ROM. */
    getAddress(index) {
        const {address, isMapped} = this.entries[index];
        if (!isMapped) {
            throw new BasicError(ErrorCode.ENTRY_NOT_IN_ROM, {index});
        }
        return address;
    }

    getSize(index) {
        return this.entries[index].bytes.length;
    }

    /** Returns all bytes of an entry, mapped or not. */
    getBytes(index) {
        return this.entries[index].bytes;
    }

    /** Returns whether the whole entry lies within the ROM. */
    isMapped(index) {
        return this.entries[index].isMapped;
    }

    /** Returns the font that start-up copies to character memory, which may be empty. */
    getStartUpFont() {
        const {comment, bytes} = this.entries[EntryIndex.FONT];
        if (comment === FONT_COMMENT) {
            return bytes;
        }
        return this.isOversized ? DEFAULT_FONT : NO_BYTES;
    }

    /** Copies the mapped bytes to the start of `memoryBytes`. */
    mapInto(memoryBytes) {
        for (const {address, bytes} of this.entries) {
            memoryBytes.set(bytes.subarray(0, ROM_SIZE - address), address);
        }
    }
}
