import {getCellAddress} from '../Background';
import {PLANE_SIDE} from '../registers';
import {Bitmap} from './pixels';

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
        this.bitmap = new Bitmap(this.side, this.side);
        this.pixelRows = this.bitmap.createRowViews(this.side);

        // One element for each row of cells.
        this.staleMasks = new Int32Array(PLANE_SIDE).fill(-1);
        this.opaqueMasks = new Int32Array(PLANE_SIDE);
        this.tileVersions = new Float64Array(PLANE_SIDE);
        /** Rises whenever a cell of the row is redrawn. */
        this.revisions = new Uint32Array(PLANE_SIDE);
    }

    invalidateCells(row, columnMask) {
        this.staleMasks[row] |= columnMask;
    }

    /** Brings the cells of `row` in `columnMask` up to date, and returns the mask of those that have an opaque pixel. */
    updateRow(row, columnMask) {
        if (this.tileVersions[row] !== this.tiles.version) {
            this.invalidateChangedCharacters(row);
        }
        const staleMask = this.staleMasks[row] & columnMask;
        if (staleMask !== 0) {
            this.drawCells(row, staleMask);
        }
        return this.opaqueMasks[row] & columnMask;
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
        const rowOffset = (row << cellShift) * this.side;
        let opaqueMask = this.opaqueMasks[row] & ~columnMask;
        for (let column = 0, remainingMask = columnMask; remainingMask !== 0; column++, remainingMask >>>= 1) {
            if (remainingMask & 1) {
                const cell = cells[rowStart + column];
                if (tiles.drawImage(bitmap, rowOffset + (column << cellShift), cell & 0xff, cell >> 8, tileCount)) {
                    opaqueMask |= 1 << column;
                }
            }
        }
        this.opaqueMasks[row] = opaqueMask;
        this.staleMasks[row] &= ~columnMask;
        this.revisions[row]++;
    }
}
