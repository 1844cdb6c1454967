import {readScrollOffset} from '../Display';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from '../frame';
import {DisplayFlag} from '../registers';
import {blendRectangle} from './pixels';
import {PlaneCache} from './PlaneCache';

const SMALL_CELL_SHIFT = 3;
const LARGE_CELL_SHIFT = 4;
const COORDINATE_MASK = 31;
// A band's key packs its row's revision above the cell size and two 9-bit scroll offsets.
const REGISTER_KEY_RANGE = 0x80000;

/**
 * The part of one plane that the screen shows. It is drawn in bands: runs of screen lines that show the same row of cells.
 * `selectBand` sets the band that the other methods and the `band…` fields refer to.
 */
export class PlaneViewport {
    /**
     * @param {import('../Memory').Memory} memory
     * @param {import('./TileCache').TileCache} tiles
     * @param {number} plane
     */
    constructor(memory, tiles, plane) {
        this.memoryBytes = memory.bytes;
        this.plane = plane;
        this.visibleFlag = DisplayFlag.BG0 << plane;
        this.largeCellsFlag = DisplayFlag.BG0_LARGE_CELLS << plane;
        // A raster handler may switch the cell size in every frame, so each size has its own cache.
        this.smallCells = new PlaneCache(memory.cells, tiles, plane, SMALL_CELL_SHIFT);
        this.largeCells = new PlaneCache(memory.cells, tiles, plane, LARGE_CELL_SHIFT);
        this.cache = this.smallCells;
        this.scrollX = 0;
        this.scrollY = 0;
        this.columnMask = 0;
        this.registerKey = 0;

        /** The line after the band's last one. */
        this.bandEnd = 0;
        /** The band's visible columns that have an opaque pixel. */
        this.bandMask = 0;
        /** Two drawings of the same line with equal keys have equal pixels. */
        this.bandKey = 0;
    }

    invalidateCells(row, columnMask) {
        this.smallCells.invalidateCells(row, columnMask);
        this.largeCells.invalidateCells(row, columnMask);
    }

    readRegisters(displayFlags) {
        const cache = displayFlags & this.largeCellsFlag ? this.largeCells : this.smallCells;
        const {cellShift, side} = cache;
        const scrollX = readScrollOffset(this.memoryBytes, this.plane * 2) & (side - 1);
        const scrollY = readScrollOffset(this.memoryBytes, this.plane * 2 + 1);
        const firstColumn = scrollX >> cellShift;
        const unscrolledMask = (2 << (((scrollX + SCREEN_WIDTH - 1) >> cellShift) - firstColumn)) - 1;

        this.cache = cache;
        this.scrollX = scrollX;
        this.scrollY = scrollY;
        this.columnMask = displayFlags & this.visibleFlag ? (unscrolledMask << firstColumn) | (unscrolledMask >>> -firstColumn) : 0;
        this.registerKey = ((cellShift - SMALL_CELL_SHIFT) << 18) | (scrollY << 9) | scrollX;
    }

    selectBand(line) {
        if (this.columnMask === 0) {
            this.bandEnd = SCREEN_HEIGHT;
            this.bandMask = 0;
            this.bandKey = 0;
            return;
        }
        const {cache, scrollY} = this;
        const unwrappedRow = (line + scrollY) >> cache.cellShift;
        const row = unwrappedRow & COORDINATE_MASK;
        const opaqueMask = cache.updateRow(row, this.columnMask);
        this.bandEnd = ((unwrappedRow + 1) << cache.cellShift) - scrollY;
        this.bandMask = opaqueMask;
        this.bandKey = opaqueMask === 0 ? 0 : (cache.revisions[row] + 1) * REGISTER_KEY_RANGE + this.registerKey;
    }

    /** Overwrites the lines from `top` up to `bottom`. Whole plane rows are copied, so `target` needs a plane's width of padding around each line. */
    copyBand(target, top, bottom) {
        const {pixelRows, side} = this.cache;
        const {bytes, stride} = target;
        const isWrapping = this.scrollX + SCREEN_WIDTH > side;
        let offset = target.origin + top * stride - this.scrollX;
        for (let y = (top + this.scrollY) & (side - 1), end = y + bottom - top; y < end; y++, offset += stride) {
            bytes.set(pixelRows[y], offset);
            if (isWrapping) {
                bytes.set(pixelRows[y], offset + side);
            }
        }
    }

    /** Draws each run of opaque cells over the lines from `top` up to `bottom`. */
    blendBand(target, top, bottom) {
        const {bitmap, cellShift, side} = this.cache;
        const rowOffset = ((top + this.scrollY) & (side - 1)) * side;
        for (let mask = this.bandMask; mask !== 0;) {
            const lowestBit = mask & -mask;
            // Adding the lowest set bit carries through the run that it starts, and so clears that run.
            const remainingMask = mask & (mask + lowestBit);
            const left = (31 - Math.clz32(lowestBit)) << cellShift;
            const right = (32 - Math.clz32(mask ^ remainingMask)) << cellShift;
            const x = left - this.scrollX + (right <= this.scrollX ? side : 0);
            blendRectangle(target, x, top, bottom, bitmap, rowOffset + left, right - left, false);
            mask = remainingMask;
        }
    }
}
