import {SCREEN_HEIGHT, SCREEN_LAYOUT, SCREEN_WIDTH} from '../frame';
import {COORDINATE_MASK, PLANE_SIDE} from '../registers';
import {findEndBit, findLowestRun, findStartBit} from './bitMasks';
import {blendRectangle} from './blend';
import {getLineMask} from './LineScheduler';
import {PlanePage} from './PlanePage';
import {HAS_LARGE_CELLS, SCROLL_X_HIGH, SCROLL_Y_HIGH, SETTINGS_RANGE} from './planeSettings';
import {getUserRowMask} from './TileCache';

const SMALL_CELL_SHIFT = 3;
const LARGE_CELL_SHIFT = 4;
const STRIDE = SCREEN_LAYOUT.stride;
// Pages start this many pixels apart, so that one of them holds the whole width of the screen at any scroll offset.
const PAGE_STEP = STRIDE - SCREEN_WIDTH;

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
        this.bandTop = 0;
        /** The line after the band's last one, or 0 if no band is selected. */
        this.bandEnd = 0;
        /** 0 if the band has no opaque pixel. Two successive drawings of a line with equal keys have equal pixels. */
        this.bandKey = 0;
        this.hasBandPriority = false;
        /** Whether every pixel of the band is opaque. */
        this.isBandSolid = false;
        this.bandRow = null;

        this.plane = plane;
        this.createPage = (cellShift, firstColumn) => new PlanePage(memoryCells, tiles, plane, cellShift, firstColumn);
        /** Every page shown so far: at most three of small cells and six of large ones. A raster handler may use them all in each frame. */
        this.pages = [];
        this.pagesByKey = [];
        this.applySettings(0);
    }

    /** Marks the cells of a row in `columnMask` as stale, and returns the line mask of those on the screen. */
    invalidateCells(rowIndex, columnMask) {
        const {pages, page} = this;
        let visibleMask = 0;
        for (let index = pages.length - 1; index >= 0; index--) {
            const pageMask = pages[index].invalidateCells(rowIndex, columnMask);
            if (pages[index] === page) {
                visibleMask = pageMask & this.columnMask;
            }
        }
        this.bandEnd = 0;
        return visibleMask === 0 ? 0 : this.getRowLineMask(rowIndex);
    }

    /** Takes the `TileCache` users of changed characters, and returns the mask of the lines that may show one. */
    invalidateUsers(userMask) {
        const {pages} = this;
        let lineMask = 0;
        for (let rowMask = getUserRowMask(this.plane, userMask); rowMask !== 0; rowMask &= rowMask - 1) {
            const rowIndex = findStartBit(rowMask);
            for (let index = pages.length - 1; index >= 0; index--) {
                pages[index].invalidateCharacters(rowIndex);
            }
            lineMask |= this.getRowLineMask(rowIndex);
        }
        this.bandEnd = 0;
        return lineMask;
    }

    getRowLineMask(rowIndex) {
        const {cellShift, height} = this.page;
        const bottom = (((rowIndex + 1) << cellShift) - this.scrollY) & (height - 1);
        const top = bottom - (1 << cellShift);
        return bottom > 0 && top < SCREEN_HEIGHT ? getLineMask(top, bottom) : 0;
    }

    applySettings(settings) {
        const cellShift = settings & HAS_LARGE_CELLS ? LARGE_CELL_SHIFT : SMALL_CELL_SHIFT;
        const scrollX = ((settings & 0xff) + ((settings & SCROLL_X_HIGH) >> 8)) & ((PLANE_SIDE << cellShift) - 1);
        const pageIndex = (scrollX / PAGE_STEP) | 0;
        const pageX = scrollX - pageIndex * PAGE_STEP;
        const pageKey = pageIndex * 2 + cellShift - SMALL_CELL_SHIFT;

        this.settings = settings;
        this.page = this.pagesByKey[pageKey] ??= this.addPage(cellShift, pageIndex);
        /** The position of the screen's left edge in the page. */
        this.pageX = pageX;
        this.scrollY = ((settings >> 8) & 0xff) + ((settings & SCROLL_Y_HIGH) >> 9);
        /** The columns of the page that are on the screen. */
        this.columnMask = (-2 << ((pageX + SCREEN_WIDTH - 1) >> cellShift)) ^ (-1 << (pageX >> cellShift));
        this.bandEnd = 0;
    }

    /** Selects the band from `line` on, and redraws its stale cells. */
    selectBand(line) {
        const {page, scrollY, settings, columnMask} = this;
        this.bandTop = line;
        if (settings === 0) {
            this.bandEnd = SCREEN_HEIGHT;
            this.bandKey = 0;
            this.hasBandPriority = false;
            this.isBandSolid = false;
            return;
        }
        const {cellShift} = page;
        const unwrappedRow = (line + scrollY) >> cellShift;
        const row = page.updateRow(unwrappedRow & COORDINATE_MASK, columnMask);
        this.bandRow = row;
        this.bandEnd = ((unwrappedRow + 1) << cellShift) - scrollY;
        this.bandKey = row.opaqueMask & columnMask ? row.revision * SETTINGS_RANGE + settings : 0;
        this.hasBandPriority = (row.priorityMask & columnMask) !== 0;
        this.isBandSolid = (row.transparentMask & columnMask) === 0;
    }

    /** Overwrites the lines from `top` up to `bottom`. What the screen does not show of the page lands in the padding around each line. */
    copyBand(target, top, bottom) {
        const {bitmap, height} = this.page;
        bitmap.copyRows((top + this.scrollY) & (height - 1), bottom - top, target, target.origin + top * STRIDE - this.pageX);
    }

    /**
     * Draws each run of opaque cells over the lines from `top` up to `bottom`. The band is first copied to `scratch`, so that its words
     * line up with the screen's, which on Hermes is far cheaper than shifting each word.
     */
    blendBand({words}, top, bottom, scratch, hasTargetPriority) {
        const {pageX} = this;
        const {cellShift} = this.page;
        this.copyBand(scratch, top, bottom);
        for (let mask = this.bandRow.opaqueMask & this.columnMask; mask !== 0;) {
            const run = findLowestRun(mask);
            const left = (findStartBit(run) << cellShift) - pageX;
            const right = (findEndBit(run) << cellShift) - pageX;
            blendRectangle(words, left, right, top, bottom, scratch.words, 0, STRIDE / 4, hasTargetPriority ? words : null);
            mask ^= run;
        }
    }

    addPage(cellShift, pageIndex) {
        const page = this.createPage(cellShift, (pageIndex * PAGE_STEP) >> cellShift);
        this.pages.push(page);
        return page;
    }
}
