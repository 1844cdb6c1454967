import {Emulator, NO_INPUT} from 'core/emulator/Emulator';

const FRAME_COUNT = 8;

/** Returns the position and the cycles after each frame. An observer makes the interpreter run every statement. */
function recordFrames(sourceCode, {isObserved}) {
    const emulator = new Emulator({sourceCode});
    const {length} = emulator.program.statements;
    if (isObserved) {
        emulator.setObserver({watchFlags: new Uint8Array(length).fill(1), shouldSuspend: () => false, statementCycles: new Float64Array(length)});
    }
    return Array.from({length: FRAME_COUNT}, (_, frame) => {
        emulator.runFrame({...NO_INPUT, key: frame === 4 ? 65 : 0});
        return {position: emulator.getPosition(), cycles: emulator.cycleUsage.main, variables: emulator.getVariables()};
    });
}

describe('a loop without WAIT', () => {
    it.each([
        ['polls input', 'DO: IF BUTTON(0) OR TAP THEN EXIT\nLOOP'],
        ['waits for the timer', 'WHILE TIMER<5: WEND: DO: N=N+1: LOOP'],
        ['discards a key', 'REPEAT: UNTIL INKEY$="B"'],
        ['stores each key', 'N=0: DO: K$=INKEY$: IF K$<>"" THEN N=N+1\nLOOP'],
        ['generates random numbers', 'REPEAT: UNTIL RND>2 OR TIMER=5: N=RND'],
    ])('runs as it does statement by statement when it %s', (_, sourceCode) => {
        expect(recordFrames(sourceCode, {isObserved: false})).toEqual(recordFrames(sourceCode, {isObserved: true}));
    });

    it('polls only a few times in a frame if it changes nothing', () => {
        const emulator = new Emulator({sourceCode: 'REPEAT: UNTIL TAP'});
        emulator.runFrame();
        const isTapped = jest.spyOn(emulator.machine.input, 'isTapped');

        emulator.runFrame();

        expect(isTapped.mock.calls.length).toBeLessThanOrEqual(2);
    });
});
