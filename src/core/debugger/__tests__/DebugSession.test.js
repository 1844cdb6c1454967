import {convertFrameToColors} from 'core/machine/frame';
import {Button, DisplayFlag} from 'core/machine/registers';
import {addLibraryProgram, createPlaybackServices, openTestSession} from 'test/console/openTestSession';
import {debugProgram} from 'test/debugProgram';
import {MAX_LOG_ENTRY_COUNT} from '../TraceLog';

const WALKER = ['GAMEPAD 1: X=0', 'DO', 'WAIT VBL', 'IF RIGHT(0) THEN INC X', 'LOOP'];

const countScreenColors = (session) => new Set(convertFrameToColors(session.getFrame())).size;

function tapButton(debugSession, bit) {
    debugSession.setButtons('dpad', bit);
    debugSession.setButtons('dpad', 0);
}

async function playWithoutDebugger(sourceCode) {
    const services = await createPlaybackServices();
    const {session} = await openTestSession(services, await addLibraryProgram(services, {sourceCode}));
    services.frameClock.runTicks(5);
    return session;
}

describe('opening the debugger', () => {
    it('shows what TRACE wrote before', async () => {
        const session = await playWithoutDebugger('WAIT 2\nTRACE "AT",7\nWAIT 99');

        session.openDebugger();

        expect(session.debugSession.getState().logEntries).toMatchObject([{text: 'AT 7', frame: 2, line: 2}]);
    });

    it('resumes a log that a flood of TRACE had suspended', async () => {
        const session = await playWithoutDebugger('DO: TRACE 1: LOOP');
        const getNewestFrame = () => session.debugSession.getState().logEntries.at(-1).frame;
        session.openDebugger();
        const suspendedFrame = getNewestFrame();

        session.debugSession.runCommand('frame');

        expect([suspendedFrame, getNewestFrame()]).toEqual([0, 5]);
    });

    it('shows the calls and variables of a run-time error', async () => {
        const session = await playWithoutDebugger('CALL S(0)\nSUB S(N)\nPRINT 1/N\nEND SUB');

        session.openDebugger();

        expect(session.debugSession.getState()).toMatchObject({stopReason: 'failed', callStack: [{line: 3}, {line: 1}], variables: [{name: 'N', value: 0}]});
    });
});

describe('closing the debugger', () => {
    it('removes the observer', async () => {
        const {session} = await debugProgram(WALKER);

        session.closeDebugger();

        expect(session.emulator.interpreter.observer).toBeNull();
    });

    it('finishes the frame with every layer shown', async () => {
        const {session, debugSession} = await debugProgram(['PRINT "HI": WAIT 99']);
        debugSession.toggleLayer(DisplayFlag.BG0);

        session.closeDebugger();

        expect(countScreenColors(session)).toBeGreaterThan(1);
    });
});

describe('the screen', () => {
    it('shows the effect of a line before the frame ends', async () => {
        const {session, runCommands} = await debugProgram(['PRINT "HI"', 'CLS']);

        runCommands('line');

        expect(countScreenColors(session)).toBeGreaterThan(1);
    });

    it.each(['line', 'frame'])('loses a layer at once after a %s step', async (command) => {
        const {session, debugSession, runCommands} = await debugProgram(['PRINT "HI"', 'WAIT 99']);
        runCommands(command);

        debugSession.toggleLayer(DisplayFlag.BG0);

        expect(countScreenColors(session)).toBe(1);
    });
});

describe('the state', () => {
    it('refreshes four times a second while the program runs', async () => {
        const {debugSession, runCommands, runTicks} = await debugProgram(WALKER);
        const listener = jest.fn();
        runCommands('continue');
        debugSession.subscribe(listener);

        runTicks(60);

        expect(listener).toHaveBeenCalledTimes(4);
    });

    it('keeps the memory from before a step until the next one', async () => {
        const {debugSession, runCommands, getState} = await debugProgram(['POKE $A000,7', 'END']);

        runCommands('line');
        tapButton(debugSession, Button.A);

        expect([getState().previous.memory[0xa000], getState().memory[0xa000]]).toEqual([0, 7]);
    });

    it('holds only the newest log entries', async () => {
        const {runCommands, getState} = await debugProgram(['FOR I=1 TO 1200: TRACE I: NEXT I']);

        runCommands('continue');

        expect(getState().logEntries).toHaveLength(MAX_LOG_ENTRY_COUNT);
        expect(getState().logEntries.at(-1).text).toBe('1200');
    });
});

describe('a button that is tapped while the program is stopped', () => {
    it('stays down across steps', async () => {
        const {debugSession, runCommands, getValue} = await debugProgram(WALKER);

        tapButton(debugSession, Button.RIGHT);
        runCommands('frame', 'frame', 'frame', 'frame');

        expect(getValue('X')).toBe(3);
    });

    it.each([
        ['is released by a second tap', Button.RIGHT, 0],
        ['is replaced by its opposite', Button.LEFT, Button.LEFT],
        ['combines with another', Button.UP, Button.RIGHT | Button.UP],
    ])('%s', async (_, secondBit, expectedBits) => {
        const {debugSession, getState} = await debugProgram(WALKER);

        tapButton(debugSession, Button.RIGHT);
        tapButton(debugSession, secondBit);

        expect(getState().latchedBits).toBe(expectedBits);
    });

    it('is released when the program plays on', async () => {
        const {debugSession, runCommands, getState} = await debugProgram(WALKER);

        tapButton(debugSession, Button.RIGHT);
        runCommands('continue');

        expect(getState().latchedBits).toBe(0);
    });
});
