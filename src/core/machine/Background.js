import {Attribute, CELL_BYTES, COORDINATE_MASK, PLANE_BYTES, PLANE_SIDE, PLANES_START} from './registers';
import {CLEAR_TAG, getFillTag} from './rowTags';

const ROW_BYTES = PLANE_SIDE * CELL_BYTES;
const CHARACTER_MASK = 0x00ff;
const ATTRIBUTES_MASK = 0xff00;
const CELL_MASK = 0xffff;

/** Extra cycles for each cell that a command writes. */
export const CELL_CYCLES = 2;

/** Returns the address of cell (`x`, `y`) of `plane`. A coordinate may be any float32: it is floored, and wraps. */
export function getCellAddress(plane, x, y) {
    const column = (x < 0 ? Math.floor(x) : x) & COORDINATE_MASK;
    const row = (y < 0 ? Math.floor(y) : y) & COORDINATE_MASK;
    return PLANES_START + (plane * PLANE_SIDE + row) * ROW_BYTES + column * CELL_BYTES;
}

// Programs scan whole planes with CELL.C, so this inlines `getCellAddress` for coordinates that need no flooring.
function createCellReader(bytes, state, byteOffset) {
    const start = PLANES_START + byteOffset;
    return (x, y) =>
        x < 0 || y < 0
            ? bytes[getCellAddress(state.plane, x, y) + byteOffset]
            : bytes[start + (state.plane * PLANE_SIDE + (y & COORDINATE_MASK)) * ROW_BYTES + (x & COORDINATE_MASK) * CELL_BYTES];
}

function getRectangleCycles(x1, y1, x2, y2) {
    return (x2 - x1 + 1) * (y2 - y1 + 1) * CELL_CYCLES;
}

/**
 * The cell commands, with the current plane and the current attributes.
 * A rectangle includes both corners, and a method that takes one returns its extra cycles.
 */
export class Background {
    /** @param {import('./Memory').Memory} memory */
    constructor(memory) {
        this.memory = memory;
        this.state = {plane: 0, attributes: 0};

        this.getCharacter = createCellReader(memory.bytes, this.state, 0);
        this.getAttributes = createCellReader(memory.bytes, this.state, 1);
    }

    selectPlane = (plane) => {
        this.state.plane = plane;
    };

    /** Replaces the bits of the current attributes that `mask` selects. */
    setAttributes = (mask, bits) => {
        this.state.attributes = (this.state.attributes & ~mask) | (bits & mask);
    };

    /** Stores the current attributes, and `character` unless it is undefined. */
    setCell = (x, y, character) => {
        const {plane, attributes} = this.state;
        const {cells} = this.memory;
        const address = getCellAddress(plane, x, y);
        const previousCell = cells[address / CELL_BYTES];
        const cell = (character === undefined ? previousCell & CHARACTER_MASK : character) | (attributes << 8);
        if (cell !== previousCell) {
            cells[address / CELL_BYTES] = cell;
            this.memory.dirtyBlocks.addSpan(address, address + CELL_BYTES);
        }
    };

    /** Replaces the bits of a cell's attributes that `mask` selects, apart from the size field. */
    tintCell(x, y, mask, bits) {
        this.memory.writeBits(getCellAddress(this.state.plane, x, y) + 1, mask & ~Attribute.SIZE, bits);
    }

    /** Applies `setCell` to a rectangle. */
    fill(x1, y1, x2, y2, character) {
        return this.fillPlane(this.state.plane, x1, y1, x2, y2, character);
    }

    /** Applies `tintCell` to a rectangle. */
    tint(x1, y1, x2, y2, mask, bits) {
        return this.writeRectangle(this.state.plane, x1, y1, x2, y2, (mask & ~Attribute.SIZE) << 8, bits << 8);
    }

    /** Moves the cells of a rectangle in place. One row or column stays unchanged on each moving axis. */
    scroll(x1, y1, x2, y2, deltaX, deltaY) {
        return this.scrollPlane(this.state.plane, x1, y1, x2, y2, deltaX, deltaY);
    }

    /** Zeroes a plane and returns the extra cycles. */
    clearPlane(plane) {
        const {bytes, dirtyBlocks} = this.memory;
        for (let address = getCellAddress(plane, 0, 0), end = address + PLANE_BYTES; address < end; address += ROW_BYTES) {
            address = dirtyBlocks.findUntaggedBlock(address, end, CLEAR_TAG);
            if (address < end) {
                bytes.fill(0, address, address + ROW_BYTES);
                dirtyBlocks.addSpan(address, address + ROW_BYTES, CLEAR_TAG);
            }
        }
        return PLANE_BYTES;
    }

    /** Like `fill`, on any plane. */
    fillPlane(plane, x1, y1, x2, y2, character) {
        const mask = character === undefined ? ATTRIBUTES_MASK : CELL_MASK;
        return this.writeRectangle(plane, x1, y1, x2, y2, mask, (character ?? 0) | (this.state.attributes << 8));
    }

    /** Like `scroll`, on any plane. */
    scrollPlane(plane, x1, y1, x2, y2, deltaX, deltaY) {
        const {cells} = this.memory;
        const columnCount = x2 - x1 + (deltaX === 0 ? 1 : 0);
        const rowCount = columnCount > 0 ? y2 - y1 + (deltaY === 0 ? 1 : 0) : 0;
        const left = deltaX > 0 ? x1 + 1 : x1;
        const sourceLeft = left - deltaX;
        const isWrapping = sourceLeft < 0 || Math.max(left, sourceLeft) + columnCount > PLANE_SIDE;
        for (let row = 0; row < rowCount; row++) {
            const y = deltaY > 0 ? y2 - row : y1 + row;
            const rowIndex = getCellAddress(plane, 0, y) >> 1;
            const sourceRowIndex = getCellAddress(plane, 0, y - deltaY) >> 1;
            if (isWrapping) {
                for (let column = 0; column < columnCount; column++) {
                    const x = deltaX > 0 ? x2 - column : x1 + column;
                    cells[rowIndex + (x & COORDINATE_MASK)] = cells[sourceRowIndex + ((x - deltaX) & COORDINATE_MASK)];
                }
            } else {
                cells.copyWithin(rowIndex + left, sourceRowIndex + sourceLeft, sourceRowIndex + sourceLeft + columnCount);
            }
            this.markCellsDirty(rowIndex, left, columnCount);
        }
        return getRectangleCycles(x1, y1, x2, y2);
    }

    /** Replaces the bits that `mask` selects in each cell. Coordinates wrap, so no cell is visited twice, whatever the rectangle's size. */
    writeRectangle(plane, x1, y1, x2, y2, mask, bits) {
        const {cells, dirtyBlocks} = this.memory;
        const columnCount = Math.min(x2 - x1 + 1, PLANE_SIDE);
        const rowCount = columnCount > 0 ? Math.min(y2 - y1 + 1, PLANE_SIDE) : 0;
        const left = x1 & COORDINATE_MASK;
        const keptMask = ~mask & CELL_MASK;
        const newBits = bits & mask;
        const canFill = keptMask === 0 && left + columnCount <= PLANE_SIDE;
        const tag = getFillTag(newBits, left, columnCount);
        for (let row = 0; row < rowCount; row++) {
            const rowIndex = getCellAddress(plane, 0, y1 + row) >> 1;
            const start = rowIndex + left;
            if (!canFill) {
                for (let x = left; x < left + columnCount; x++) {
                    const index = rowIndex + (x & COORDINATE_MASK);
                    cells[index] = (cells[index] & keptMask) | newBits;
                }
                this.markCellsDirty(rowIndex, left, columnCount);
            } else if (!dirtyBlocks.hasTag(start * 2, tag)) {
                cells.fill(newBits, start, start + columnCount);
                dirtyBlocks.addSpan(start * 2, (start + columnCount) * 2, tag);
            }
        }
        return getRectangleCycles(x1, y1, x2, y2);
    }

    /** Marks `count` cells from column `left` of the row at `rowIndex` of `Memory.cells`, or the whole row if they wrap. `tag` is optional. */
    markCellsDirty(rowIndex, left, count, tag) {
        const isWrapping = left + count > PLANE_SIDE;
        this.memory.dirtyBlocks.addSpan((rowIndex + (isWrapping ? 0 : left)) * 2, (rowIndex + (isWrapping ? PLANE_SIDE : left + count)) * 2, tag);
    }
}
