import {SCREEN_HEIGHT, SCREEN_WIDTH} from '../frame';
import {PLANES_START, PLANE_BYTES} from '../registers';
import {Bitmap} from './Bitmap';
import {blendOpaqueRow, blendPlaneRow} from './blendRow';
import {Overlay} from './Overlay';
import {PlaneViewport} from './PlaneViewport';
import {ScanlinePass} from './ScanlinePass';

// The width of a plane with 16 × 16 cells.
const LINE_PADDING = 512;

/** Composes BG 0 and BG 1 into `lines`, and redraws only the bands whose cells or scroll offsets have changed. */
export class PlanePass extends ScanlinePass {
    /**
     * @param {Uint16Array} memoryCells
     * @param {import('./TileCache').TileCache} tiles
     * @param {(top: number, bottom: number) => void} onLinesChange
     */
    constructor(memoryCells, tiles, onLinesChange) {
        super();
        this.onLinesChange = onLinesChange;
        this.front = new PlaneViewport(memoryCells, tiles, 0);
        this.back = new PlaneViewport(memoryCells, tiles, 1);
        this.bitmap = new Bitmap(SCREEN_WIDTH + LINE_PADDING, SCREEN_HEIGHT, LINE_PADDING);
        this.lines = this.bitmap.createRowViews(SCREEN_WIDTH);
        /** 1 for each line that may show a cell with priority. */
        this.priorityLines = new Uint8Array(SCREEN_HEIGHT);
        this.overlay = new Overlay();
        // The band keys that each line was last drawn with.
        this.frontKeys = new Float64Array(SCREEN_HEIGHT);
        this.backKeys = new Float64Array(SCREEN_HEIGHT);
    }

    /** Invalidates cells of one row. Bit 0 of `cellMask` is the cell at `address`. */
    invalidateCells(address, cellMask) {
        const viewport = address < PLANES_START + PLANE_BYTES ? this.front : this.back;
        viewport.invalidateCells((address >> 6) & 31, cellMask << ((address >> 1) & 31));
        this.invalidate();
    }

    /** Applies the scroll registers and the `DisplayFlag` bits from `line` on. */
    applyRegisters(line, memoryBytes, displayFlags) {
        const {front, back} = this;
        const frontSettings = front.readSettings(memoryBytes, displayFlags);
        const backSettings = back.readSettings(memoryBytes, displayFlags);
        if (frontSettings !== front.settings || backSettings !== back.settings) {
            this.advanceTo(line);
            front.applySettings(frontSettings);
            back.applySettings(backSettings);
            this.invalidate();
        }
    }

    drawLines(top, bottom) {
        const {front, back, frontKeys, backKeys} = this;
        for (let line = top; line < bottom;) {
            const frontKey = front.selectBand(line);
            const backKey = back.selectBand(line);
            const bandEnd = front.bandEnd < back.bandEnd ? front.bandEnd : back.bandEnd;
            const bandBottom = bandEnd < bottom ? bandEnd : bottom;
            while (line < bandBottom && frontKeys[line] === frontKey && backKeys[line] === backKey) {
                line++;
            }
            if (line < bandBottom) {
                this.drawBand(line, bandBottom, frontKey, backKey);
                line = bandBottom;
            }
        }
    }

    drawBand(top, bottom, frontKey, backKey) {
        const {front, back, bitmap, frontKeys, backKeys, priorityLines} = this;
        const hasBackPriority = backKey !== 0 && back.hasPriority();
        const priorityFlag = hasBackPriority || (frontKey !== 0 && front.hasPriority()) ? 1 : 0;
        if (backKey !== 0) {
            back.copyBand(bitmap, top, bottom);
            if (frontKey !== 0) {
                front.blendBand(bitmap, top, bottom, this.overlay, hasBackPriority ? blendPlaneRow : blendOpaqueRow);
            }
        } else if (frontKey !== 0) {
            front.copyBand(bitmap, top, bottom);
        } else {
            bitmap.bytes.fill(0, bitmap.origin + top * bitmap.stride, bitmap.origin + bottom * bitmap.stride);
        }
        for (let line = top; line < bottom; line++) {
            frontKeys[line] = frontKey;
            backKeys[line] = backKey;
            priorityLines[line] = priorityFlag;
        }
        this.onLinesChange(top, bottom);
    }
}
