import {getCellAddress} from '../Background';
import {SCREEN_LAYOUT} from '../frame';
import {Attribute, CHARACTERS_PER_ROW, COORDINATE_MASK, PLANE_SIDE} from '../registers';
import {Bitmap} from './Bitmap';
import {findStartBit} from './bitMasks';
import {PatternHistory} from './PatternHistory';
import {Coverage, getRowUserBit, TILE_SIDE} from './TileCache';

const {HAS_OPAQUE, HAS_TRANSPARENT} = Coverage;
const CELL_PRIORITY = Attribute.PRIORITY << 8;
// From this many equal cells on, `fill` is faster than drawing each of them.
const MIN_RUN_LENGTH = 3;
const MIN_RUN_MASK = (1 << MIN_RUN_LENGTH) - 1;
// A row is redrawn at most once for each line between two visits of a line that shows it, so its revision may wrap.
const REVISION_MASK = 0xff;

/**
 * A row of cells. Bit `x` of each mask is column `x` of the page.
 * @typedef {object} PageRow
 * @property {number} staleMask
 * @property {number} opaqueMask The cells that have an opaque pixel.
 * @property {number} transparentMask The cells that have a transparent pixel.
 * @property {number} priorityMask The cells that have an opaque pixel with priority.
 * @property {number} revision From 0 to 255. It changes whenever a cell is redrawn.
 * @property {boolean} mayUseChangedCharacter
 * @property {number} tileVersion The version of the tile cache that the characters were last checked against.
 * @property {number} recordedMask The columns of the plane, not of the page, whose entry in `PatternHistory` is valid.
 * @property {number} index
 * @property {number} userBit
 */

/** @returns {PageRow} */
function createRow(index, userBit) {
    return {
        staleMask: -1,
        opaqueMask: 0,
        transparentMask: 0,
        priorityMask: 0,
        revision: 0,
        mayUseChangedCharacter: false,
        tileVersion: 0,
        recordedMask: 0,
        index,
        userBit,
    };
}

/**
 * The pixels of some columns of a plane, at one cell size. A page has the stride of the frame, so one `set` copies any number of lines.
 * A cell is redrawn only when it is both stale and on the screen.
 */
export class PlanePage {
    /**
     * @param {Uint16Array} memoryCells
     * @param {import('./TileCache').TileCache} tiles
     * @param {number} plane
     * @param {number} cellShift 3 for 8 × 8 cells, 4 for 16 × 16 cells.
     * @param {number} firstColumn The column of the plane at the page's left edge. The columns after it wrap.
     */
    constructor(memoryCells, tiles, plane, cellShift, firstColumn) {
        this.cells = memoryCells.subarray(getCellAddress(plane, 0, 0) >> 1);
        this.tiles = tiles;
        this.cellShift = cellShift;
        this.firstColumn = firstColumn;
        this.tileCount = (1 << cellShift) / TILE_SIDE;
        this.height = PLANE_SIDE << cellShift;
        this.bitmap = new Bitmap(SCREEN_LAYOUT.stride, this.height);
        this.patterns = new PatternHistory(new Int32Array(memoryCells.buffer));
        this.rows = Array.from({length: PLANE_SIDE}, (_, index) => createRow(index, getRowUserBit(plane, index)));
    }

    /** Marks cells of a row as stale. Bit `x` of `planeMask` is column `x` of the plane. Returns the same cells as columns of the page. */
    invalidateCells(rowIndex, planeMask) {
        const pageMask = (planeMask >>> this.firstColumn) | (planeMask << -this.firstColumn);
        const row = this.rows[rowIndex];
        row.staleMask |= pageMask;
        row.recordedMask &= ~planeMask;
        return pageMask;
    }

    /** Makes a row check its characters when it is next updated. */
    invalidateCharacters(rowIndex) {
        this.rows[rowIndex].mayUseChangedCharacter = true;
    }

    /** @returns {PageRow} The row, with the cells in `columnMask` up to date. */
    updateRow(rowIndex, columnMask) {
        const row = this.rows[rowIndex];
        if (row.mayUseChangedCharacter) {
            this.invalidateChangedCharacters(row);
        }
        const staleMask = row.staleMask & columnMask;
        if (staleMask !== 0) {
            this.drawCells(row, staleMask);
        }
        return row;
    }

    invalidateChangedCharacters(row) {
        const {cells, tiles, tileCount} = this;
        const {characterVersions} = tiles;
        const version = row.tileVersion;
        const start = row.index * PLANE_SIDE;
        const end = start + PLANE_SIDE;
        let changedMask = 0;
        for (let index = start; index < end; index++) {
            const character = cells[index] & 0xff;
            if (tileCount > 1 ? tiles.hasImageChanged(character, tileCount, tileCount, version) : characterVersions[character] > version) {
                changedMask |= 1 << (index - start);
            }
        }
        if (tiles.hasRasterChanges && tileCount < 2) {
            this.invalidateChangedPatterns(row, changedMask);
        } else {
            this.invalidateCells(row.index, changedMask);
        }
        row.tileVersion = tiles.version;
        row.mayUseChangedCharacter = false;
    }

    /** Marks the cells in `planeMask` as stale, apart from those whose character again has the pattern that they show. */
    invalidateChangedPatterns(row, planeMask) {
        const {cells, patterns} = this;
        const {userMasks} = this.tiles;
        const start = row.index * PLANE_SIDE;
        let changedMask = planeMask & ~row.recordedMask;
        for (let index = start, mask = planeMask >>> 0; mask > 0; index++, mask >>>= 1) {
            if ((mask & 1) > 0) {
                const character = cells[index] & 0xff;
                // The row remains a user even if it does not redraw the cell.
                userMasks[character] |= row.userBit;
                if (patterns.recordPattern(index, character)) {
                    changedMask |= 1 << (index - start);
                }
            }
        }
        this.invalidateCells(row.index, changedMask);
        row.recordedMask |= planeMask;
    }

    drawCells(row, columnMask) {
        const {cells, tiles, bitmap, cellShift, firstColumn, tileCount} = this;
        const {userBit} = row;
        const rowStart = row.index * PLANE_SIDE;
        const rowOffset = (row.index << cellShift) * bitmap.stride;
        let opaqueMask = row.opaqueMask & ~columnMask;
        let transparentMask = row.transparentMask & ~columnMask;
        let priorityMask = row.priorityMask & ~columnMask;
        // Bit 0 of `mask` belongs to `column`.
        for (let column = findStartBit(columnMask), mask = columnMask >>> column, count; mask > 0; column += count, mask >>>= count) {
            count = 1;
            if ((mask & 1) < 1) {
                continue;
            }
            const index = rowStart + ((firstColumn + column) & COORDINATE_MASK);
            const cell = cells[index];
            const offset = rowOffset + (column << cellShift);
            if ((mask & MIN_RUN_MASK) >= MIN_RUN_MASK && tileCount < 2 && cells[index + 1] === cell) {
                count = this.measureRun(index, rowStart + PLANE_SIDE, mask);
            }
            const coverage = tileCount > 1 ? this.drawLargeCell(offset, cell, userBit) : tiles.drawTile(bitmap, offset, cell & 0xff, cell >> 8, count, userBit);
            const runMask = ((1 << count) - 1) << column;
            if ((coverage & HAS_OPAQUE) > 0) {
                opaqueMask |= runMask;
                priorityMask |= (cell & CELL_PRIORITY) > 0 ? runMask : 0;
            }
            if ((coverage & HAS_TRANSPARENT) > 0) {
                transparentMask |= runMask;
            }
        }
        row.opaqueMask = opaqueMask;
        row.transparentMask = transparentMask;
        row.priorityMask = priorityMask;
        row.staleMask &= ~columnMask;
        row.revision = (row.revision + 1) & REVISION_MASK;
    }

    drawLargeCell(offset, cell, userBit) {
        const {tiles, bitmap, tileCount} = this;
        const character = cell & 0xff;
        const attributes = cell >> 8;
        const lowerOffset = offset + TILE_SIDE * bitmap.stride;
        const isFlipped = (attributes & Attribute.FLIP_Y) !== 0;
        return (
            tiles.drawStrip(bitmap, isFlipped ? lowerOffset : offset, character, attributes, tileCount, userBit) |
            tiles.drawStrip(bitmap, isFlipped ? offset : lowerOffset, character + CHARACTERS_PER_ROW, attributes, tileCount, userBit)
        );
    }

    /** Returns how many equal cells from `index` up to `end` to draw together. Bit `n` of `staleMask` belongs to cell `index + n`. */
    measureRun(index, end, staleMask) {
        const {cells} = this;
        const cell = cells[index];
        let count = 1;
        while ((staleMask >>> count) & 1 && index + count < end && cells[index + count] === cell) {
            count++;
        }
        return count < MIN_RUN_LENGTH ? 1 : count;
    }
}
