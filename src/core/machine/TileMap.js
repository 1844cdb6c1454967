import {CELL_CYCLES, getCellAddress} from './Background';
import {CELL_BYTES, COORDINATE_MASK, MAP_HEADER_BYTES, PLANE_SIDE, ROM_SIZE} from './registers';
import {EntryIndex} from './Rom';
import {getCopyTag} from './rowTags';

const WIDTH_OFFSET = 2;
const HEIGHT_OFFSET = 3;
const OUTSIDE_MAP = -1;

/** The tile map in memory that BG SOURCE selects, and that BG COPY and MCELL use. */
export class TileMap {
    /**
     * @param {import('./Memory').Memory} memory
     * @param {import('./Rom').Rom} rom
     * @param {import('./Background').Background} background
     */
    constructor(memory, rom, background) {
        this.memory = memory;
        this.rom = rom;
        this.background = background;
        this.state = {hasSource: false, address: 0, width: 0, height: 0};
        if (rom.isMapped(EntryIndex.BACKGROUND)) {
            this.selectDefaultSource();
        }
    }

    /** Selects the cells at `address`. If `width` is undefined, a header with the size precedes them. */
    setSource(address, width, height = 0) {
        const {state, memory} = this;
        const hasHeader = width === undefined;
        state.hasSource = true;
        state.address = hasHeader ? address + MAP_HEADER_BYTES : address;
        state.width = hasHeader ? (memory.bytes[address + WIDTH_OFFSET] ?? 0) : width;
        state.height = hasHeader ? (memory.bytes[address + HEIGHT_OFFSET] ?? 0) : height;
    }

    getWidth() {
        return this.getSource().width;
    }

    getHeight() {
        return this.getSource().height;
    }

    /** Returns the character of a cell, or -1 outside the map. */
    getCharacter = (x, y) => this.readCellByte(x, y, 0);

    /** Returns the attributes of a cell, or -1 outside the map. */
    getAttributes = (x, y) => this.readCellByte(x, y, 1);

    /** Stores the current attributes, and `character` unless it is undefined. */
    setCell(x, y, character) {
        const {address, width} = this.getSource();
        const cellAddress = address + (y * width + x) * CELL_BYTES;
        if (character !== undefined) {
            this.memory.writeByte(cellAddress, character);
        }
        this.memory.writeByte(cellAddress + 1, this.background.state.attributes);
    }

    /** Copies cells to the current plane and returns the extra cycles. The source is clipped to the end of memory, but not to the map. */
    copyToPlane(x, y, columnCount, rowCount, planeX, planeY) {
        const {address, width} = this.getSource();
        const {dirtyBlocks} = this.memory;
        const {plane} = this.background.state;
        const left = planeX & COORDINATE_MASK;
        const unwrappedCount = Math.min(columnCount, PLANE_SIDE - left);
        const lastRomSource = ROM_SIZE - columnCount * CELL_BYTES;
        for (let row = 0; row < rowCount && columnCount > 0; row++) {
            const source = address + ((y + row) * width + x) * CELL_BYTES;
            const rowAddress = getCellAddress(plane, 0, planeY + row);
            const tag = source <= lastRomSource ? getCopyTag(source, left, columnCount) : undefined;
            if (dirtyBlocks.hasTag(rowAddress, tag)) {
                continue;
            }
            this.copyCells(source, unwrappedCount, rowAddress + left * CELL_BYTES);
            if (unwrappedCount < columnCount) {
                this.copyCells(source + unwrappedCount * CELL_BYTES, columnCount - unwrappedCount, rowAddress);
            }
            this.background.markCellsDirty(rowAddress >> 1, left, columnCount, tag);
        }
        return columnCount * rowCount * CELL_CYCLES;
    }

    /** Copies in ascending order, so a destination within the source repeats bytes. */
    copyCells(source, count, destination) {
        const length = count * CELL_BYTES;
        const chunkLength = source < destination && destination < source + length ? 1 : length;
        for (let offset = 0; offset < length; offset += chunkLength) {
            this.memory.moveBytes(source + offset, chunkLength, destination + offset);
        }
    }

    readCellByte(x, y, offset) {
        const {address, width, height} = this.getSource();
        const isInside = x >= 0 && x < width && y >= 0 && y < height;
        return isInside ? (this.memory.bytes[address + (y * width + x) * CELL_BYTES + offset] ?? OUTSIDE_MAP) : OUTSIDE_MAP;
    }

    /** @throws {BasicError} ENTRY_NOT_IN_ROM if the program has selected no source and the default one is not mapped. */
    getSource() {
        if (!this.state.hasSource) {
            this.selectDefaultSource();
        }
        return this.state;
    }

    selectDefaultSource() {
        this.setSource(this.rom.getAddress(EntryIndex.BACKGROUND));
    }
}
