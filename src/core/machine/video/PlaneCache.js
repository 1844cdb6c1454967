import {getCellAddress} from '../Background';
import {Attribute, PLANE_SIDE} from '../registers';
import {Bitmap} from './Bitmap';

const CELL_PRIORITY = Attribute.PRIORITY << 8;
// The transparent pixels that an overlay needs after each row.
const ROW_PADDING = 8;
// From this many equal cells on, `fill` is faster than drawing each of them.
const MIN_RUN_LENGTH = 3;

/** The pixels of one plane at one cell size. A cell is redrawn only when it is both stale and on the screen. Bit `x` of a mask is column `x`. */
export class PlaneCache {
    /**
     * @param {Uint16Array} memoryCells
     * @param {import('./TileCache').TileCache} tiles
     * @param {number} plane
     * @param {number} cellShift 3 for 8 × 8 cells, 4 for 16 × 16 cells.
     */
    constructor(memoryCells, tiles, plane, cellShift) {
        this.cells = memoryCells.subarray(getCellAddress(plane, 0, 0) >> 1);
        this.tiles = tiles;
        this.cellShift = cellShift;
        this.tileCount = 1 << (cellShift - 3);
        this.side = PLANE_SIDE << cellShift;
        this.bitmap = new Bitmap(this.side + ROW_PADDING, this.side);
        this.pixelRows = this.bitmap.createRowViews(this.side);

        // One element for each row of cells.
        this.cellRows = this.bitmap.createStripViews(1 << cellShift);
        this.staleMasks = new Int32Array(PLANE_SIDE).fill(-1);
        this.opaqueMasks = new Int32Array(PLANE_SIDE);
        this.priorityMasks = new Int32Array(PLANE_SIDE);
        this.tileVersions = new Float64Array(PLANE_SIDE);
        /** Rises whenever a cell of the row is redrawn. */
        this.revisions = new Uint32Array(PLANE_SIDE);
    }

    invalidateCells(row, columnMask) {
        this.staleMasks[row] |= columnMask;
    }

    /** Brings the cells of `row` in `columnMask` up to date, and returns whether any of them has an opaque pixel. */
    updateRow(row, columnMask) {
        if (this.tileVersions[row] !== this.tiles.version) {
            this.invalidateChangedCharacters(row);
        }
        const staleMask = this.staleMasks[row] & columnMask;
        if (staleMask !== 0) {
            this.drawCells(row, staleMask);
        }
        return (this.opaqueMasks[row] & columnMask) !== 0;
    }

    invalidateChangedCharacters(row) {
        const {cells, tiles, tileCount} = this;
        const {characterVersions} = tiles;
        const version = this.tileVersions[row];
        const start = row * PLANE_SIDE;
        const end = start + PLANE_SIDE;
        let changedMask = 0;
        for (let index = start; index < end; index++) {
            const character = cells[index] & 0xff;
            if (tileCount === 1 ? characterVersions[character] > version : tiles.hasImageChanged(character, tileCount, version)) {
                changedMask |= 1 << (index - start);
            }
        }
        this.staleMasks[row] |= changedMask;
        this.tileVersions[row] = tiles.version;
    }

    drawCells(row, columnMask) {
        const {cells, tiles, bitmap, cellShift, tileCount} = this;
        const rowStart = row * PLANE_SIDE;
        const rowOffset = (row << cellShift) * bitmap.stride;
        let opaqueMask = this.opaqueMasks[row] & ~columnMask;
        let priorityMask = this.priorityMasks[row] & ~columnMask;
        for (let mask = columnMask; mask !== 0;) {
            const column = 31 - Math.clz32(mask & -mask);
            const cell = cells[rowStart + column];
            const offset = rowOffset + (column << cellShift);
            const count = tileCount === 1 && cells[rowStart + column + 1] === cell ? this.measureRun(rowStart + column, mask >>> column) : 1;
            const isOpaque =
                tileCount === 1 ? tiles.drawTile(bitmap, offset, cell & 0xff, cell >> 8, count) : this.drawLargeCell(offset, cell & 0xff, cell >> 8);
            const runMask = ((1 << count) - 1) << column;
            if (isOpaque) {
                opaqueMask |= runMask;
                priorityMask |= cell & CELL_PRIORITY ? runMask : 0;
            }
            mask ^= runMask;
        }
        this.opaqueMasks[row] = opaqueMask;
        this.priorityMasks[row] = priorityMask;
        this.staleMasks[row] &= ~columnMask;
        this.revisions[row]++;
    }

    drawLargeCell(offset, character, attributes) {
        const {tiles, bitmap, tileCount} = this;
        const isTopOpaque = tiles.drawImageRow(bitmap, offset, character, attributes, tileCount, 0);
        return tiles.drawImageRow(bitmap, offset, character, attributes, tileCount, 1) || isTopOpaque;
    }

    /** Returns how many equal cells from `index` on to draw together. Bit `n` of `staleMask` belongs to cell `index + n`. */
    measureRun(index, staleMask) {
        const {cells} = this;
        const cell = cells[index];
        let count = 1;
        while ((staleMask >>> count) & 1 && cells[index + count] === cell) {
            count++;
        }
        return count < MIN_RUN_LENGTH ? 1 : count;
    }
}
