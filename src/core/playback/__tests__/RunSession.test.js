import {ErrorCode} from 'core/basic/BasicError';
import {BUTTON_BITS} from 'core/input/gamepad';
import {addLibraryProgram, createPlaybackServices, openTestSession} from 'test/console/openTestSession';

const IDLE_LOOP = 'DO\nWAIT VBL\nLOOP';

let services;

beforeEach(async () => {
    services = await createPlaybackServices();
});

const runTicks = (tickCount, ticksPerSecond) => services.frameClock.runTicks(tickCount, ticksPerSecond);
const typeText = (session, text) => [...text].forEach((character) => session.input.enqueueKey(character.charCodeAt(0)));

async function playSource(sourceCode) {
    const run = await openTestSession(services, await addLibraryProgram(services, {sourceCode}));
    runTicks(1);
    return run;
}

describe('frames', () => {
    it('raises TIMER by 60 when the display ticks 120 times in a second', async () => {
        const {readText} = await playSource('START=TIMER\nDO\nTEXT 0,0,STR$((TIMER-START+5184000) MOD 5184000)\nWAIT VBL\nLOOP');

        runTicks(120, 120);

        expect(readText()).toBe('60');
    });

    it('does not notify state subscribers of frames', async () => {
        const {session} = await playSource('DO\nTEXT 0,0,STR$(TIMER)\nWAIT VBL\nLOOP');
        const listener = jest.fn();
        session.subscribe(listener);

        runTicks(120);

        expect(listener).not.toHaveBeenCalled();
    });

    it('sends a new subscriber the current frame, and no unchanged frame after it', async () => {
        const {session} = await playSource('PRINT "HI"');
        const listener = jest.fn();
        session.subscribeToFrames(listener);

        runTicks(10);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('shows a change that is followed by unchanged frames in the same tick', async () => {
        const {session} = await playSource('WAIT VBL\nPRINT "HI"');
        const listener = jest.fn();
        session.subscribeToFrames(listener);

        runTicks(1, 15);

        expect(listener).toHaveBeenCalledTimes(2);
    });

    it('plays sound in the mode that ignores the silent switch', async () => {
        await playSource(`PLAY 0,49\n${IDLE_LOOP}`);

        runTicks(10);

        expect(services.audioOutput.stream.options.mode).toBe('foreground');
        expect(Math.max(...services.audioOutput.stream.peaks)).toBeGreaterThan(0.01);
    });

    it('forgets a button that was held when the run stopped', async () => {
        const {session, stop, readText} = await playSource('DO\nTEXT 0,0,STR$(ABS(BUTTON(0)))\nWAIT VBL\nLOOP');
        session.input.setButtons('pad', BUTTON_BITS.a);
        runTicks(1);
        stop();

        session.play({volume: 100});
        runTicks(1);

        expect(readText()).toBe('0');
    });
});

describe('errors', () => {
    it('reports a compile error without an emulator', async () => {
        const {session} = await playSource('PRINT "HI');

        expect(session.getState()).toMatchObject({state: 'failed', isCompiled: false, error: {line: 1}});
    });

    it.each(['restart', 'retrySave'])('does not flush storage on %s after a compile error', async (methodName) => {
        const {session} = await playSource('PRINT "HI');
        jest.spyOn(session.storage, 'flush');

        await session[methodName]();

        expect(session.storage.flush).not.toHaveBeenCalled();
    });

    it('has a clip of one frame after a compile error', async () => {
        const {session} = await playSource('PRINT "HI');

        expect(session.getClip().map(({frame}) => frame)).toEqual([session.getFrame()]);
    });

    it('reports a runtime error with its line', async () => {
        const {session} = await playSource('PRINT\nPOKE 70000,1');

        expect(session.getState()).toMatchObject({state: 'failed', isCompiled: true, error: {code: ErrorCode.ILLEGAL_ADDRESS, line: 2}});
    });
});

describe('controls', () => {
    it.each([
        ['PRINT', 'gamepad'],
        ['TOUCHSCREEN', 'none'],
        ['TOUCHSCREEN: GAMEPAD 1', 'gamepad'],
        ['KEYBOARD ON', 'keyboard'],
        ['KEYBOARD OPTIONAL', 'gamepad'],
        ['INPUT A$', 'keyboard'],
    ])('after %s shows: %s', async (statement, expectedControls) => {
        const {session} = await playSource(`${statement}\n${IDLE_LOOP}`);

        expect(session.getState().controls).toBe(expectedControls);
    });

    it.each(['INPUT A$', 'KEYBOARD ON'])('reopens a dismissed keyboard at the next %s', async (statement) => {
        const {session} = await playSource(`KEYBOARD ON\nWAIT 10\n${statement}\n${IDLE_LOOP}`);
        session.setKeyboardOpen(false);
        runTicks(5);
        const controlsWhileDismissed = session.getState().controls;

        runTicks(10);

        expect([controlsWhileDismissed, session.getState().controls]).toEqual(['gamepad', 'keyboard']);
    });

    it('keeps the keyboard still for a program that toggles it on every frame', async () => {
        const {session} = await playSource('DO\nKEYBOARD ON\nWAIT VBL\nKEYBOARD OFF\nWAIT VBL\nLOOP');
        const listener = jest.fn();
        session.subscribe(listener);

        runTicks(30);

        expect(listener).not.toHaveBeenCalled();
    });

    it('delivers keys that were typed ahead to the next INPUT', async () => {
        const {session, readText} = await playSource('INPUT A$\nINPUT B$\nPRINT A$+"-"+B$');

        typeText(session, 'ONE\nTWO\n');
        runTicks(20);

        expect(readText()).toContain('ONE-TWO');
    });

    it.each([
        ['reads the gamepad after INPUT', 'INPUT A$\nDO\nX=BUTTON(0)\nWAIT VBL\nLOOP', true],
        ['has run KEYBOARD OFF', 'INPUT A$\nKEYBOARD OFF\nDO\nX=BUTTON(0)\nWAIT VBL\nLOOP', false],
        ['never reads the gamepad', `INPUT A$\n${IDLE_LOOP}`, false],
    ])('reports a blocked gamepad for a program that %s', async (description, sourceCode, expected) => {
        const {session} = await playSource(sourceCode);

        typeText(session, '\n');
        runTicks(60);

        expect(session.getState().isGamepadBlockedByKeyboard).toBe(expected);
    });
});
