import {groupIntoRanges, listIndices} from 'core/arrays';
import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {RASTER_CYCLE_ALLOWANCE, VBL_CYCLE_ALLOWANCE} from 'core/emulator/FrameLoop';
import {SCREEN_HEIGHT} from 'core/machine/frame';

const MAX_HOT_SPOT_COUNT = 8;

/** The cycles that each part of a frame may use. Those of the interrupts also count against `main`. */
export const CYCLE_BUDGETS = Object.freeze({main: CYCLES_PER_FRAME, vbl: VBL_CYCLE_ALLOWANCE, raster: RASTER_CYCLE_ALLOWANCE * SCREEN_HEIGHT});

/** @typedef {{line: number, cycles: number}} HotSpot `cycles` is the mean for a frame. */

/**
 * @param {number} cycles
 * @returns {number} Their share of a frame's budget, where 100 is all of it.
 */
export function getFramePercentage(cycles) {
    return (100 * cycles) / CYCLES_PER_FRAME;
}

/**
 * @param {import('./Profiler').FrameTiming[]} timings
 * @returns {{frame: number, ranges: {first: number, last: number}[]} | null} The black scanlines of the newest frame that has any.
 */
export function findLatestOverrun(timings) {
    const timing = timings.findLast(({overrunLines}) => overrunLines !== null);
    return timing ? {frame: timing.frame, ranges: groupIntoRanges(listIndices(SCREEN_HEIGHT).filter((line) => timing.overrunLines[line]))} : null;
}

// A long program has thousands of costs, of which all but a few fail the first comparison.
function selectCostliest(cyclesByLine, frameCount) {
    let hotSpots = [];
    let minCycles = 0;
    cyclesByLine.forEach((cycles, line) => {
        if (cycles > minCycles) {
            const index = hotSpots.findLastIndex((hotSpot) => hotSpot.cycles >= cycles) + 1;
            hotSpots.splice(index, 0, {line, cycles});
            hotSpots = hotSpots.slice(0, MAX_HOT_SPOT_COUNT);
            minCycles = hotSpots[MAX_HOT_SPOT_COUNT - 1]?.cycles ?? 0;
        }
    });
    return hotSpots.map(({line, cycles}) => ({line, cycles: cycles / Math.max(1, frameCount)}));
}

/**
 * @param {import('core/basic/parser/parseProgram').ParsedProgram} program
 * @param {{statementCycles: Float64Array, frameCount: number}} profile
 * @returns {{lines: HotSpot[], subs: HotSpot[]}} Costliest first. A SUB's cycles exclude those of the SUBs that it calls.
 */
export function findHotSpots({statements, subs}, {statementCycles, frameCount}) {
    const cyclesByLine = new Float64Array(statements[statements.length - 1].line + 1);
    const cyclesBySubLine = new Float64Array(cyclesByLine.length);
    statementCycles.forEach((cycles, index) => {
        if (cycles > 0) {
            const {line, subName} = statements[index];
            cyclesByLine[line] += cycles;
            if (subName !== null) {
                cyclesBySubLine[subs.get(subName).line] += cycles;
            }
        }
    });
    return {lines: selectCostliest(cyclesByLine, frameCount), subs: selectCostliest(cyclesBySubLine, frameCount)};
}
