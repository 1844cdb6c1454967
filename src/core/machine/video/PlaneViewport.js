import {SCREEN_HEIGHT, SCREEN_WIDTH} from '../frame';
import {DisplayFlag, SCROLL_HIGH_REGISTER, SCROLL_START} from '../registers';
import {PlaneCache} from './PlaneCache';

const SMALL_CELL_SHIFT = 3;
const LARGE_CELL_SHIFT = 4;
const COORDINATE_MASK = 31;

// A plane's settings are its registers packed into one number: 9 bits of scroll x, 9 bits of scroll y, then these flags. 0 is a hidden plane.
const SCROLL_Y_SHIFT = 9;
const SCROLL_MASK = 0x1ff;
const HAS_LARGE_CELLS = 0x40000;
const IS_VISIBLE = 0x80000;
const SETTINGS_RANGE = 0x100000;

/**
 * The part of one plane that the screen shows. It is drawn in bands: runs of screen lines that show the same row of cells.
 * `selectBand` sets the band that the other methods and the `band…` fields refer to.
 */
export class PlaneViewport {
    /**
     * @param {Uint16Array} memoryCells
     * @param {import('./TileCache').TileCache} tiles
     * @param {number} plane
     */
    constructor(memoryCells, tiles, plane) {
        this.scrollIndex = plane * 2;
        this.visibleFlag = DisplayFlag.BG0 << plane;
        this.largeCellsFlag = DisplayFlag.BG0_LARGE_CELLS << plane;
        // A raster handler may switch the cell size in every frame, so each size has its own cache.
        this.smallCells = new PlaneCache(memoryCells, tiles, plane, SMALL_CELL_SHIFT);
        this.largeCells = new PlaneCache(memoryCells, tiles, plane, LARGE_CELL_SHIFT);
        this.applySettings(0);

        this.bandRow = 0;
        /** The line after the band's last one. */
        this.bandEnd = 0;
    }

    invalidateCells(row, columnMask) {
        this.smallCells.invalidateCells(row, columnMask);
        this.largeCells.invalidateCells(row, columnMask);
    }

    readSettings(memoryBytes, displayFlags) {
        if ((displayFlags & this.visibleFlag) === 0) {
            return 0;
        }
        const address = SCROLL_START + this.scrollIndex;
        const highBits = memoryBytes[SCROLL_HIGH_REGISTER] >> this.scrollIndex;
        const scrollX = memoryBytes[address] + (highBits & 1) * 256;
        const scrollY = memoryBytes[address + 1] + (highBits & 2) * 128;
        return IS_VISIBLE + (displayFlags & this.largeCellsFlag ? HAS_LARGE_CELLS : 0) + (scrollY << SCROLL_Y_SHIFT) + scrollX;
    }

    applySettings(settings) {
        if (settings === this.settings) {
            return;
        }
        const cache = settings & HAS_LARGE_CELLS ? this.largeCells : this.smallCells;
        const scrollX = settings & (cache.side - 1);
        const firstColumn = scrollX >> cache.cellShift;
        const unscrolledMask = (2 << (((scrollX + SCREEN_WIDTH - 1) >> cache.cellShift) - firstColumn)) - 1;

        this.settings = settings;
        this.cache = cache;
        this.scrollX = scrollX;
        this.scrollY = (settings >> SCROLL_Y_SHIFT) & SCROLL_MASK;
        this.columnMask = (unscrolledMask << firstColumn) | (unscrolledMask >>> -firstColumn);
    }

    /** Returns the band's key, which is 0 if it has no opaque pixel. Two drawings of the same line with equal keys have equal pixels. */
    selectBand(line) {
        const {cache, scrollY, settings} = this;
        if (settings === 0) {
            this.bandEnd = SCREEN_HEIGHT;
            return 0;
        }
        const unwrappedRow = (line + scrollY) >> cache.cellShift;
        const row = unwrappedRow & COORDINATE_MASK;
        this.bandRow = row;
        this.bandEnd = ((unwrappedRow + 1) << cache.cellShift) - scrollY;
        return cache.updateRow(row, this.columnMask) ? cache.revisions[row] * SETTINGS_RANGE + settings : 0;
    }

    /** Returns whether a band that is not empty shows a cell with priority. */
    hasPriority() {
        return (this.cache.priorityMasks[this.bandRow] & this.columnMask) !== 0;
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

    /** Draws each run of opaque cells over the lines from `top` up to `bottom`, through `overlay`. */
    blendBand(target, top, bottom, overlay, blendRow) {
        const {cache, scrollX, bandRow} = this;
        const {cellShift} = cache;
        overlay.load(cache.cellRows[bandRow], cache.bitmap.stride, -scrollX, this.bandEnd - (1 << cellShift));
        for (let mask = cache.opaqueMasks[bandRow] & this.columnMask; mask !== 0;) {
            const lowestBit = mask & -mask;
            // Adding the lowest set bit carries through the run that it starts, and so clears that run.
            const remainingMask = mask & (mask + lowestBit);
            const runLeft = (31 - Math.clz32(lowestBit)) << cellShift;
            const runRight = (32 - Math.clz32(mask ^ remainingMask)) << cellShift;
            const x = runRight <= scrollX ? cache.side - scrollX : -scrollX;
            overlay.draw(target, x, x + runLeft, x + runRight, top, bottom, blendRow);
            mask = remainingMask;
        }
    }
}
