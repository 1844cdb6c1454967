import {SCREEN_HEIGHT, SCREEN_LAYOUT} from '../frame';
import {PLANE_BYTES, PLANES_START} from '../registers';
import {Bitmap} from './Bitmap';
import {ALL_LINES, getLineMask, LineScheduler} from './LineScheduler';
import {readBackSettings, readFrontSettings} from './planeSettings';
import {PlaneViewport} from './PlaneViewport';

const STRIDE = SCREEN_LAYOUT.stride;
const NO_KEY = -1;

/** Composes BG 0 and BG 1 into `bitmap`, and redraws only the bands whose cells or scroll offsets have changed. */
export class PlanePass {
    /**
     * @param {Uint16Array} memoryCells
     * @param {import('./TileCache').TileCache} tiles
     */
    constructor(memoryCells, tiles) {
        this.scheduler = new LineScheduler(this.drawLines);
        this.front = new PlaneViewport(memoryCells, tiles, 0);
        this.back = new PlaneViewport(memoryCells, tiles, 1);
        this.bitmap = new Bitmap(STRIDE, SCREEN_HEIGHT, STRIDE);
        this.scratch = new Bitmap(STRIDE, SCREEN_HEIGHT, STRIDE);
        /** The mask of the lines that may show a cell with priority. */
        this.priorityMask = 0;
        /** The mask of the lines that were redrawn. The owner resets it. */
        this.changedMask = 0;
        // The band keys that each line was last drawn with.
        this.frontKeys = new Int32Array(SCREEN_HEIGHT);
        this.backKeys = new Int32Array(SCREEN_HEIGHT);
    }

    /** Invalidates the cells in `columnMask` of the row that contains `address`. */
    invalidateCells(address, columnMask) {
        const viewport = address < PLANES_START + PLANE_BYTES ? this.front : this.back;
        this.scheduler.invalidate(viewport.invalidateCells((address >> 6) & 31, columnMask));
    }

    /** Takes the `TileCache` users of changed characters. */
    invalidateUsers(userMask) {
        this.scheduler.invalidate(this.front.invalidateUsers(userMask) | this.back.invalidateUsers(userMask));
    }

    /** Applies the two words of display and scroll registers from `line` on. */
    applyRegisters(line, lowWord, highWord) {
        const {front, back} = this;
        const frontSettings = readFrontSettings(lowWord, highWord);
        const backSettings = readBackSettings(lowWord, highWord);
        if (frontSettings !== front.settings) {
            this.applySettings(line, front, frontSettings);
        }
        if (backSettings !== back.settings) {
            this.applySettings(line, back, backSettings);
        }
    }

    /** A row's revision may wrap while a line is skipped. Discarding the line's front key forces its next redraw. */
    skipLines(top, bottom) {
        this.scheduler.skipTo(bottom);
        this.frontKeys.fill(NO_KEY, top, bottom);
    }

    applySettings(line, viewport, settings) {
        const {scheduler} = this;
        scheduler.advanceTo(line);
        viewport.applySettings(settings);
        scheduler.invalidate(ALL_LINES);
    }

    drawLines = (top, bottom) => {
        const {front, back, frontKeys, backKeys} = this;
        if (this.priorityMask > 0) {
            // A group of lines that starts above `top` keeps its bit. The rest of any other group is visited before the sprites are.
            this.priorityMask &= ~getLineMask(top, bottom) | (top > 0 ? getLineMask(0, top) : 0);
        }
        for (let line = top; line < bottom;) {
            if (line >= front.bandEnd || line < front.bandTop) {
                front.selectBand(line);
            }
            if (line >= back.bandEnd || line < back.bandTop) {
                back.selectBand(line);
            }
            const bandEnd = front.bandEnd < back.bandEnd ? front.bandEnd : back.bandEnd;
            const bandBottom = bandEnd < bottom ? bandEnd : bottom;
            const frontKey = front.bandKey;
            const backKey = front.isBandSolid && !back.hasBandPriority ? 0 : back.bandKey;
            if (front.hasBandPriority || back.hasBandPriority) {
                this.priorityMask |= getLineMask(line, bandBottom);
            }
            while (line < bandBottom && frontKeys[line] === frontKey && backKeys[line] === backKey) {
                line++;
            }
            if (line < bandBottom) {
                this.drawBand(line, bandBottom, frontKey, backKey);
                line = bandBottom;
            }
        }
    };

    drawBand(top, bottom, frontKey, backKey) {
        const {front, back, bitmap, frontKeys, backKeys} = this;
        if (backKey > 0) {
            back.copyBand(bitmap, top, bottom);
            if (frontKey > 0) {
                front.blendBand(bitmap, top, bottom, this.scratch, back.hasBandPriority);
            }
        } else if (frontKey > 0) {
            front.copyBand(bitmap, top, bottom);
        } else {
            bitmap.bytes.fill(0, bitmap.origin + top * STRIDE, bitmap.origin + bottom * STRIDE);
        }
        for (let line = top; line < bottom; line++) {
            frontKeys[line] = frontKey;
            backKeys[line] = backKey;
        }
        this.changedMask |= getLineMask(top, bottom);
    }
}
