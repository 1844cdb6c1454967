import {BasicError, ErrorCode} from 'core/basic/BasicError';
import {DirtyBlockSet} from './DirtyBlockSet';
import {CHARACTERS_START, COLORS_START, MAX_ADDRESS, PERSISTENT_RAM_END, REGISTERS_END, SPRITES_START, VOICES_START, WORKING_RAM_START} from './registers';

// Hermes runs copyWithin element by element. From this length on, allocating a slice for `set`, which is a memcpy, is faster.
const MIN_SLICED_COPY_LENGTH = 192;

function createAddressError(address) {
    return new BasicError(ErrorCode.ILLEGAL_ADDRESS, {address});
}

function isWritableRange(start, end) {
    return start >= SPRITES_START ? end <= REGISTERS_END : start >= CHARACTERS_START && end <= PERSISTENT_RAM_END;
}

/**
 * The 64 KB address space. Every access outside 0..MAX_ADDRESS throws ILLEGAL_ADDRESS, and a write to a read-only byte is ignored.
 * Code that writes to video memory through `bytes` or `cells` must add the address to `dirtyBlocks`.
 */
export class Memory {
    constructor() {
        this.bytes = new Uint8Array(MAX_ADDRESS + 1);
        /** The same memory as cells: the character in the low byte, the attributes in the high byte. */
        this.cells = new Uint16Array(this.bytes.buffer);
        this.words = new Int32Array(this.bytes.buffer);
        this.dirtyBlocks = new DirtyBlockSet();
    }

    readByte = (address) => {
        const value = this.bytes[address];
        if (value === undefined) {
            throw createAddressError(address);
        }
        return value;
    };

    /** Reads a signed, little-endian 16-bit value. */
    readWord(address) {
        return ((this.readByte(address) << 16) | (this.readByte(address + 1) << 24)) >> 16;
    }

    /** Reads a signed, little-endian 32-bit value. */
    readLong(address) {
        return (this.readWord(address) & 0xffff) | (this.readWord(address + 2) << 16);
    }

    /** Returns a copy of `length` bytes. */
    readBytes(address, length) {
        const lastAddress = address + length - 1;
        if (!(address >= 0 && lastAddress <= MAX_ADDRESS)) {
            throw createAddressError(address < 0 ? address : lastAddress);
        }
        return this.bytes.slice(address, address + length);
    }

    /** Writes the low 8 bits of `value`. */
    writeByte = (address, value) => {
        const {bytes} = this;
        const previousValue = bytes[address];
        if (previousValue === undefined) {
            throw createAddressError(address);
        }
        if (value === previousValue || address < CHARACTERS_START) {
            return;
        }
        if (address < WORKING_RAM_START || (address >= SPRITES_START && address < COLORS_START)) {
            bytes[address] = value;
            this.dirtyBlocks.addSpan(address, address + 1);
        } else if (address < PERSISTENT_RAM_END) {
            bytes[address] = value;
        } else if (address >= COLORS_START && address < REGISTERS_END) {
            this.markRangeDirty(address, address + 1);
            bytes[address] = value;
        }
    };

    /** Writes the low 16 bits of `value`, little-endian. */
    writeWord(address, value) {
        this.writeByte(address, value);
        this.writeByte(address + 1, value >> 8);
    }

    /** Writes the low 32 bits of `value`, little-endian. */
    writeLong(address, value) {
        this.writeWord(address, value);
        this.writeWord(address + 2, value >> 16);
    }

    /** Replaces the bits of a byte that `mask` selects by those of `bits`. */
    writeBits(address, mask, bits) {
        this.writeByte(address, (this.bytes[address] & ~mask) | (bits & mask));
    }

    /** Writes the Uint8Array `values` in ascending order. */
    writeBytes(address, values) {
        if (isWritableRange(address, address + values.length)) {
            this.bytes.set(values, address);
            this.markRangeDirty(address, address + values.length);
        } else {
            values.forEach((value, index) => this.writeByte(address + index, value));
        }
    }

    /** Rotates a byte by `count` bits. A negative `count` rotates it to the right. */
    rotateByteLeft(address, count) {
        const shifted = this.readByte(address) << (count & 7);
        this.writeByte(address, shifted | (shifted >> 8));
    }

    /** Writes `value` to `length` bytes in ascending order. */
    fill(address, length, value) {
        const end = address + length;
        if (length > 0 && isWritableRange(address, end)) {
            this.bytes.fill(value, address, end);
            this.markRangeDirty(address, end);
            return;
        }
        for (let offset = 0; offset < length; offset++) {
            this.writeByte(address + offset, value);
        }
    }

    /** Copies `length` bytes. The ranges may overlap. Equal addresses access nothing, so they are not checked. */
    copy(source, length, destination) {
        if (length <= 0 || source === destination) {
            return;
        }
        const sourceEnd = source + length;
        if (!(source >= 0 && sourceEnd <= MAX_ADDRESS + 1 && isWritableRange(destination, destination + length))) {
            this.copyChecked(source, length, destination);
            return;
        }
        this.moveBytes(source, length, destination);
        this.markRangeDirty(destination, destination + length);
    }

    /** The unchecked part of `copy`, which marks nothing. The source is clipped to the end of memory. */
    moveBytes(source, length, destination) {
        const lowBits = source | length | destination;
        if (length >= MIN_SLICED_COPY_LENGTH) {
            this.bytes.set(this.bytes.slice(source, source + length), destination);
        } else if (lowBits & 1) {
            this.bytes.copyWithin(destination, source, source + length);
        } else {
            this.cells.copyWithin(destination / 2, source / 2, (source + length) / 2);
        }
    }

    /** Adds all of video memory to `dirtyBlocks`. */
    markAllDirty() {
        this.markRangeDirty(CHARACTERS_START, PERSISTENT_RAM_END);
        this.markRangeDirty(SPRITES_START, REGISTERS_END);
    }

    /** Copies byte by byte, so that the bytes before an illegal address stay written. */
    copyChecked(source, length, destination) {
        for (let count = 0; count < length; count++) {
            const offset = source < destination ? length - 1 - count : count;
            this.writeByte(destination + offset, this.readByte(source + offset));
        }
    }

    /** Marks the video memory within a range that lies in one writable region. */
    markRangeDirty(start, end) {
        const videoEnd = start < SPRITES_START ? WORKING_RAM_START : VOICES_START;
        this.dirtyBlocks.addRange(start, end < videoEnd ? end : videoEnd);
    }
}
