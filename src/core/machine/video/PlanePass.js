import {SCREEN_HEIGHT, SCREEN_WIDTH} from '../frame';
import {PLANES_START, PLANE_BYTES} from '../registers';
import {Bitmap} from './pixels';
import {PlaneViewport} from './PlaneViewport';
import {ScanlinePass} from './ScanlinePass';

// The width of a plane with 16 × 16 cells.
const LINE_PADDING = 512;

/** Composes BG 0 and BG 1 into `lines`, and redraws only the bands whose cells or scroll offsets have changed. */
export class PlanePass extends ScanlinePass {
    /**
     * @param {import('../Memory').Memory} memory
     * @param {import('./TileCache').TileCache} tiles
     * @param {(top: number, bottom: number) => void} onLinesChange
     */
    constructor(memory, tiles, onLinesChange) {
        super();
        this.onLinesChange = onLinesChange;
        this.front = new PlaneViewport(memory, tiles, 0);
        this.back = new PlaneViewport(memory, tiles, 1);
        this.bitmap = new Bitmap(SCREEN_WIDTH + LINE_PADDING, SCREEN_HEIGHT, LINE_PADDING);
        this.lines = this.bitmap.createRowViews(SCREEN_WIDTH);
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

    readRegisters(displayFlags) {
        this.front.readRegisters(displayFlags);
        this.back.readRegisters(displayFlags);
        this.invalidate();
    }

    drawLines(top, bottom) {
        const {front, back} = this;
        for (let bandTop = top; bandTop < bottom;) {
            front.selectBand(bandTop);
            back.selectBand(bandTop);
            const bandEnd = front.bandEnd < back.bandEnd ? front.bandEnd : back.bandEnd;
            const bandBottom = bandEnd < bottom ? bandEnd : bottom;
            if (this.updateKeys(bandTop, bandBottom)) {
                this.drawBand(bandTop, bandBottom);
                this.onLinesChange(bandTop, bandBottom);
            }
            bandTop = bandBottom;
        }
    }

    /** Stores the band keys of the lines and returns whether any has changed. */
    updateKeys(top, bottom) {
        const {frontKeys, backKeys} = this;
        const frontKey = this.front.bandKey;
        const backKey = this.back.bandKey;
        let hasChanged = false;
        for (let line = top; line < bottom; line++) {
            if (hasChanged || frontKeys[line] !== frontKey || backKeys[line] !== backKey) {
                frontKeys[line] = frontKey;
                backKeys[line] = backKey;
                hasChanged = true;
            }
        }
        return hasChanged;
    }

    drawBand(top, bottom) {
        const {front, back, bitmap} = this;
        if (back.bandMask !== 0) {
            back.copyBand(bitmap, top, bottom);
            front.blendBand(bitmap, top, bottom);
        } else if (front.bandMask !== 0) {
            front.copyBand(bitmap, top, bottom);
        } else {
            for (let line = top; line < bottom; line++) {
                this.lines[line].fill(0);
            }
        }
    }
}
