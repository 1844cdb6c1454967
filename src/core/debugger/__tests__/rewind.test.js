import {Emulator, NO_INPUT} from 'core/emulator/Emulator';
import {Button} from 'core/machine/registers';
import {debugProgram} from 'test/debugProgram';
import {HISTORY_FRAME_COUNT, MAX_HISTORY_BYTES, RewindHistory} from '../RewindHistory';

const COUNTER = ['GAMEPAD 1: N=0: X=0', 'DO', 'INC N: TRACE N', 'IF RIGHT(0) THEN INC X', 'POKE $E000,N', 'POKE $E001,N', 'WAIT VBL', 'LOOP'];

async function debugFrames(lines, frameCount) {
    const program = await debugProgram(lines);
    program.runCommands(...Array(frameCount).fill('frame'));
    return program;
}

describe('a rewind', () => {
    it('restores the variables of the frame', async () => {
        const {debugSession, getValue} = await debugFrames(COUNTER, 40);

        debugSession.seekFrame(17);

        expect(getValue('N')).toBe(17);
    });

    it('can be undone until the program goes on', async () => {
        const {debugSession, getValue} = await debugFrames(COUNTER, 40);

        debugSession.seekFrame(3);
        debugSession.seekFrame(40);

        expect(getValue('N')).toBe(40);
    });

    it('replaces the later frames when the program goes on', async () => {
        const {debugSession, runCommands, getState} = await debugFrames(COUNTER, 40);

        debugSession.seekFrame(2);
        runCommands('frame');

        const {rewindRange, logEntries, timings} = getState();
        expect(rewindRange).toEqual({firstFrame: 0, lastFrame: 3});
        expect(logEntries.map(({text}) => text)).toEqual(['1', '2', '3']);
        expect(timings.map(({frame}) => frame)).toEqual([0, 1, 2]);
    });

    it('does not log the frames that it replays', async () => {
        const {debugSession, getState} = await debugFrames(COUNTER, 5);

        debugSession.seekFrame(2);

        expect(getState().logEntries.map(({text}) => text)).toEqual(['1', '2']);
    });

    it('leaves a run-time error', async () => {
        const {session, debugSession} = await debugFrames(['WAIT 3', 'PRINT 1/0'], 4);

        debugSession.seekFrame(2);

        expect(session.getState()).toMatchObject({error: null, state: 'running', debuggerMode: 'stopped'});
    });

    describe.each([
        ['frame', 'repeats', 1],
        ['continue', 'drops', 0],
    ])('followed by %s', (command, verb, expectedX) => {
        it(`${verb} the recorded input`, async () => {
            const {debugSession, runCommands, getValue} = await debugFrames(COUNTER, 2);
            debugSession.setButtons('dpad', Button.RIGHT);
            runCommands('frame');
            debugSession.gamepad.reset();

            debugSession.seekFrame(2);
            runCommands(command);

            expect(getValue('X')).toBe(expectedX);
        });
    });
});

describe('stored data', () => {
    it('keeps the newest persistent RAM while an older frame is shown', async () => {
        const {debugSession, closeAndLoadSaveData} = await debugFrames(COUNTER, 9);

        debugSession.seekFrame(2);

        expect((await closeAndLoadSaveData()).persistentRam[0]).toBe(9);
    });

    it('follows the persistent RAM of a run that goes on from an older frame', async () => {
        const {debugSession, runCommands, closeAndLoadSaveData} = await debugFrames(COUNTER, 9);

        debugSession.seekFrame(2);
        runCommands('frame');

        expect((await closeAndLoadSaveData()).persistentRam[0]).toBe(3);
    });

    it('never holds the persistent RAM of half a frame', async () => {
        const {debugSession, runCommands, closeAndLoadSaveData} = await debugFrames(COUNTER, 4);

        debugSession.setBreakpoints([6]);
        runCommands('continue');

        expect([...(await closeAndLoadSaveData()).persistentRam.subarray(0, 2)]).toEqual([4, 4]);
    });

    it('keeps a file when a rewind aims before its SAVE', async () => {
        const lines = ['GAMEPAD 1: WAIT 2', 'IF RIGHT(0) THEN SAVE 4,"A",$A000,1', 'WAIT 30', 'SAVE 5,"B",$A000,1'];
        const {debugSession, runCommands, runTicks, closeAndLoadSaveData} = await debugProgram(lines);
        debugSession.setButtons('dpad', Button.RIGHT);
        runCommands(...Array(20).fill('frame'));
        debugSession.gamepad.reset();

        debugSession.seekFrame(0);
        runCommands('continue');
        runTicks(40);

        expect((await closeAndLoadSaveData()).scratchDisk.map(({index}) => index)).toEqual([4, 5]);
    });
});

describe('RewindHistory', () => {
    function recordProgram(sourceCode, frameCount) {
        const emulator = new Emulator({sourceCode});
        const history = new RewindHistory(emulator);
        let peakByteLength = 0;
        while (emulator.frameCount < frameCount) {
            emulator.runFrame();
            history.recordFrame(NO_INPUT);
            peakByteLength = Math.max(peakByteLength, history.byteLength);
        }
        return {history, peakByteLength};
    }

    const declareArrays = (arrayCount) => Array.from({length: arrayCount}, (_, index) => `DIM A${index}(32767)`).join('\n');

    it('covers the last 10 seconds of an ordinary program in under 3 MB', () => {
        const {history, peakByteLength} = recordProgram('WAIT 9999', 1000);

        expect(history.getRange()).toEqual({firstFrame: 1000 - HISTORY_FRAME_COUNT, lastFrame: 1000});
        expect(peakByteLength).toBeLessThan(3 * 2 ** 20);
    });

    it('gets shorter to keep large arrays within the bound', () => {
        const {history, peakByteLength} = recordProgram(`${declareArrays(80)}\nWAIT 9999`, 1000);

        expect(peakByteLength).toBeLessThanOrEqual(MAX_HISTORY_BYTES);
        expect(history.getRange().firstFrame).toBeGreaterThan(1000 - HISTORY_FRAME_COUNT);
    });

    it.each([
        ['arrays', declareArrays(300)],
        ['strings', 'DIM A$(4999): S$="X"\nFOR I=1 TO 13: S$=S$+S$: NEXT I\nFOR I=0 TO 4999: A$(I)=S$: NEXT I'],
    ])('records nothing of a program whose %s exceed the bound', (_, sourceCode) => {
        const {history} = recordProgram(`${sourceCode}\nWAIT 9999`, 800);

        expect(history).toMatchObject({isProgramTooLarge: true, byteLength: 0, inputs: []});
    });
});
