import {SCREEN_HEIGHT} from '../frame';
import {findEndBit, findLowestRun, findStartBit} from './bitMasks';

// A line mask has one bit for each group of this many lines. It stays below 2^28, because Hermes allocates to store a larger integer.
const GROUP_HEIGHT = 5;
const LAST_LINE = SCREEN_HEIGHT - 1;

/** Returns the line mask of the groups that overlap the lines from `top` up to `bottom`. The range must overlap the screen. */
export function getLineMask(top, bottom) {
    const firstGroup = top > 0 ? top / GROUP_HEIGHT : 0;
    const lastGroup = (bottom > LAST_LINE ? LAST_LINE : bottom - 1) / GROUP_HEIGHT;
    // A shift truncates its count.
    return (2 << lastGroup) - (1 << firstGroup);
}

/** The line mask of the whole screen. */
export const ALL_LINES = getLineMask(0, SCREEN_HEIGHT);

/**
 * Decides when a pass draws which lines. The pass lags behind the raster until one of its inputs is about to change or the frame ends,
 * and then draws the stale lines in between.
 */
export class LineScheduler {
    /** @param {(top: number, bottom: number) => void} drawLines */
    constructor(drawLines) {
        this.drawLines = drawLines;
        this.nextLine = 0;
        this.staleMask = ALL_LINES;
        this.nextFrameStaleMask = 0;
    }

    /** Returns whether the frame has neither begun nor any line to draw. */
    isIdle() {
        return this.staleMask === 0 && this.nextLine === 0;
    }

    /** Draws the stale lines before `line` that this frame has not drawn yet. */
    advanceTo(line) {
        const {nextLine, staleMask} = this;
        if (line <= nextLine) {
            return;
        }
        this.nextLine = line;
        if (staleMask === ALL_LINES) {
            this.drawLines(nextLine, line);
        } else if (staleMask > 0) {
            this.drawStaleRuns(nextLine, line);
        }
    }

    /** Passes the lines before `line` without drawing. The pass has not seen their inputs, so they are stale in the next frame. */
    skipTo(line) {
        this.nextFrameStaleMask |= getLineMask(this.nextLine, line);
        this.nextLine = line;
    }

    finishFrame() {
        this.advanceTo(SCREEN_HEIGHT);
        this.nextLine = 0;
        this.staleMask = this.nextFrameStaleMask;
        this.nextFrameStaleMask = 0;
    }

    /** Marks the lines in `lineMask` as stale. Within a frame, the raster may have passed some of them, so they stay stale in the next one. */
    invalidate(lineMask) {
        this.staleMask |= lineMask;
        if (this.nextLine > 0) {
            this.nextFrameStaleMask |= lineMask;
        }
    }

    drawStaleRuns(top, bottom) {
        for (let mask = this.staleMask & getLineMask(top, bottom); mask > 0;) {
            const run = findLowestRun(mask);
            const runTop = findStartBit(run) * GROUP_HEIGHT;
            const runBottom = findEndBit(run) * GROUP_HEIGHT;
            this.drawLines(runTop > top ? runTop : top, runBottom < bottom ? runBottom : bottom);
            mask -= run;
        }
    }
}
