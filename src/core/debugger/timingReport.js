import {groupIntoRanges, listIndices} from 'core/assets/arrays';
import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {RASTER_CYCLE_ALLOWANCE, VBL_CYCLE_ALLOWANCE} from 'core/emulator/FrameLoop';
import {SCREEN_HEIGHT} from 'core/machine/frame';

const MAX_HOT_SPOT_COUNT = 8;

/** The cycles that each part of a frame may use. Those of the interrupts also count against `main`. */
export const CYCLE_BUDGETS = Object.freeze({main: CYCLES_PER_FRAME, vbl: VBL_CYCLE_ALLOWANCE, raster: RASTER_CYCLE_ALLOWANCE * SCREEN_HEIGHT});

/** @typedef {{line: number, subName: string | null, cycles: number}} HotSpot `cycles` is the mean for a frame. */

/**
 * @param {import('./Profiler').FrameTiming} timing
 * @returns {boolean} Whether the frame used all of its cycles.
 */
export function isOverBudget({main, vbl, raster}) {
    return main + vbl + raster >= CYCLES_PER_FRAME;
}

/**
 * @param {import('./Profiler').FrameTiming[]} timings
 * @returns {{frame: number, ranges: {first: number, last: number}[]} | null} The black scanlines of the newest frame that has any.
 */
export function findLatestOverrun(timings) {
    const timing = timings.findLast(({overrunLines}) => overrunLines !== null);
    return timing ? {frame: timing.frame, ranges: groupIntoRanges(listIndices(SCREEN_HEIGHT).filter((line) => timing.overrunLines[line]))} : null;
}

function addCycles(hotSpotsByLine, {line, subName}, cycles) {
    if (!hotSpotsByLine.has(line)) {
        hotSpotsByLine.set(line, {line, subName, cycles: 0});
    }
    hotSpotsByLine.get(line).cycles += cycles;
}

function selectCostliest(hotSpotsByLine) {
    return [...hotSpotsByLine.values()].sort((first, second) => second.cycles - first.cycles || first.line - second.line).slice(0, MAX_HOT_SPOT_COUNT);
}

/**
 * @param {import('core/basic/parser/parseProgram').ParsedProgram} program
 * @param {{statementCycles: Float64Array, frameCount: number}} profile
 * @returns {{lines: HotSpot[], subs: HotSpot[]}} Costliest first. A SUB's cycles exclude those of the SUBs that it calls.
 */
export function findHotSpots({statements, subs}, {statementCycles, frameCount}) {
    const lineHotSpots = new Map();
    const subHotSpots = new Map();
    for (let index = 0; index < statements.length; index++) {
        if (statementCycles[index] > 0) {
            const {line, subName} = statements[index];
            const cycles = statementCycles[index] / Math.max(1, frameCount);
            addCycles(lineHotSpots, {line, subName}, cycles);
            if (subName !== null) {
                addCycles(subHotSpots, {line: subs.get(subName).line, subName}, cycles);
            }
        }
    }
    return {lines: selectCostliest(lineHotSpots), subs: selectCostliest(subHotSpots)};
}
