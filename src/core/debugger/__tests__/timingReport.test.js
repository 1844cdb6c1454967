import {debugProgram} from 'test/debugProgram';
import {CHART_FRAME_COUNT} from '../Profiler';
import {findHotSpots, findLatestOverrun} from '../timingReport';

const FILLER = ['DO', 'CALL S', 'WAIT VBL', 'LOOP', 'SUB S', 'FILL $A000,100', 'END SUB'];

async function profileFrames(lines, frameCount) {
    const {session, debugSession, runCommands, getState} = await debugProgram(lines);
    runCommands(...Array(frameCount).fill('frame'));
    return {debugSession, timings: getState().timings, getHotSpots: () => findHotSpots(session.emulator.program, getState().profile)};
}

describe('frame timings', () => {
    it('split the cycles between the main program and the interrupts', async () => {
        const {timings} = await profileFrames(['ON VBL CALL S: ON RASTER CALL S', 'DO: WAIT VBL: LOOP', 'SUB S', 'END SUB'], 2);

        expect(timings[1]).toMatchObject({frame: 1, main: 2, vbl: 1, raster: 128});
    });

    it('cover the last second', async () => {
        const {timings} = await profileFrames(FILLER, 800);

        expect([timings[0].frame, timings.at(-1).frame]).toEqual([800 - CHART_FRAME_COUNT, 799]);
    });

    it('mark a frame that used all of its cycles', async () => {
        const {timings} = await profileFrames(['WAIT VBL', 'DO: LOOP'], 2);

        expect(timings.map((timing) => timing.isOverBudget)).toEqual([false, true]);
    });

    it('mark every frame of a program that never waits', async () => {
        const {timings} = await profileFrames(['DO: FILL $A000,1000: LOOP'], 5);

        expect(timings.every((timing) => timing.isOverBudget)).toBe(true);
    });

    it('keep the scanlines of an earlier overrun', async () => {
        const {timings} = await profileFrames(['ON RASTER CALL S: WAIT 99', 'SUB S', 'IF RASTER=40 AND PEEK($A000)=0 THEN FILL $A000,100,1', 'END SUB'], 5);

        expect(findLatestOverrun(timings)).toEqual({frame: 0, ranges: [{first: 40, last: 41}]});
    });
});

describe('hot spots', () => {
    it('start with the costliest line, in cycles for each frame', async () => {
        const {getHotSpots} = await profileFrames(FILLER, 4);

        expect(getHotSpots().lines[0]).toEqual({line: 6, cycles: 103});
    });

    it('add up the lines of a SUB', async () => {
        const {getHotSpots} = await profileFrames(FILLER, 4);

        expect(getHotSpots().subs).toEqual([{line: 5, cycles: 104}]);
    });

    it('are empty after a reset', async () => {
        const {debugSession, getHotSpots} = await profileFrames(FILLER, 4);

        debugSession.resetProfile();

        expect(getHotSpots()).toEqual({lines: [], subs: []});
    });
});
