import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {HISTORY_FRAME_COUNT} from './RewindHistory';

/** The number of frames that `listTimings` returns: one second. */
export const CHART_FRAME_COUNT = 60;

/**
 * @typedef {object} FrameTiming
 * @property {number} frame
 * @property {number} main Cycles of the main program.
 * @property {number} vbl
 * @property {number} raster
 * @property {boolean} isOverBudget Whether the main program ran out of cycles.
 * @property {Uint8Array | null} overrunLines For each scanline, 1 if it was black; null if none was.
 */

/** The cycles of each recent frame, and the total of each statement. */
export class Profiler {
    /** @type {FrameTiming[]} Of consecutive frames. */
    timings = [];
    /** The number of complete frames that `statementCycles` covers. */
    profiledFrameCount = 0;

    /** @param {number} statementCount */
    constructor(statementCount) {
        this.statementCycles = new Float64Array(statementCount);
    }

    /**
     * @param {import('core/emulator/Emulator').Emulator} emulator An emulator that has just completed a frame.
     * @param {number} carriedCycles What earlier frames had used of its budget.
     */
    recordTiming({frameCount, cycleUsage, overrunLines}, carriedCycles) {
        const isOverBudget = carriedCycles + cycleUsage.vbl + cycleUsage.main >= CYCLES_PER_FRAME;
        this.timings.push({frame: frameCount - 1, ...cycleUsage, isOverBudget, overrunLines: overrunLines.includes(1) ? overrunLines.slice() : null});
        if (this.timings.length > HISTORY_FRAME_COUNT + 2 * CHART_FRAME_COUNT) {
            this.timings = this.timings.slice(CHART_FRAME_COUNT);
        }
    }

    /**
     * @param {number} endFrame
     * @returns {FrameTiming[]} Up to `CHART_FRAME_COUNT` frames before `endFrame`, oldest first.
     */
    listTimings(endFrame) {
        const endIndex = this.getTimingIndex(endFrame);
        return this.timings.slice(Math.max(0, endIndex - CHART_FRAME_COUNT), endIndex);
    }

    /** @param {number} firstFrame The timings of this frame and of later ones are removed. */
    discardFrames(firstFrame) {
        this.timings.splice(this.getTimingIndex(firstFrame));
    }

    /** Starts the totals of the statements again. */
    resetTotals() {
        this.statementCycles.fill(0);
        this.profiledFrameCount = 0;
    }

    /** @private */
    getTimingIndex(frame) {
        return frame - (this.timings[0]?.frame ?? frame);
    }
}
