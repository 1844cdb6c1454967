import {decode} from 'fast-png';
import {BasicError} from 'core/basic/BasicError';
import {Emulator, NO_INPUT} from '../Emulator';
import {renderThumbnail} from '../renderThumbnail';

function runFrames(options, frameCount) {
    const emulator = new Emulator(options);
    while (emulator.frameCount < frameCount) {
        emulator.runFrame();
    }
    return emulator;
}

describe('Emulator', () => {
    it('throws a compile error', () => {
        expect(() => new Emulator({sourceCode: 'PRINT "'})).toThrow(BasicError);
    });

    it.each([
        ['WAIT 9', {state: 'running', gamepadCount: 0, isTouchEnabled: false, keyboardMode: 'off', needsStartButton: false}],
        ['END', {state: 'ended'}],
        ['A=1/0', {state: 'failed'}],
        ['PAUSE', {state: 'paused', needsStartButton: true}],
        ['PAUSE OFF', {needsStartButton: true}],
        ['GAMEPAD 2: TOUCHSCREEN', {gamepadCount: 2, isTouchEnabled: true}],
        ['INPUT A$', {keyboardMode: 'on', isWaitingForInput: true}],
        ['SYSTEM 1,1', {hasUnsavedChanges: true}],
    ])('reports the status after %s', (sourceCode, expected) => {
        expect(runFrames({sourceCode}, 1).getStatus()).toMatchObject(expected);
    });

    it('resumes after PAUSE when the pause button is pressed', () => {
        const emulator = runFrames({sourceCode: 'PAUSE: END'}, 3);

        emulator.runFrame({...NO_INPUT, pause: true});

        expect(emulator.getStatus().state).toBe('ended');
    });

    it('reports TRACE with its line and frame', () => {
        const onTrace = jest.fn();

        runFrames({sourceCode: 'WAIT 2\nTRACE "X",1.5', onTrace}, 3);

        expect(onTrace.mock.calls).toEqual([[{text: 'X 1.5', line: 2, frame: 2}]]);
    });

    it('wraps the start value of TIMER', () => {
        const emulator = runFrames({sourceCode: 'T=TIMER', timerStart: 5184007}, 1);

        expect(emulator.getVariables()[0].value).toBe(7);
    });

    it('splits the cycles of a frame into main, VBL and raster', () => {
        const emulator = runFrames({sourceCode: 'ON VBL CALL S: ON RASTER CALL S: DO: WAIT VBL: LOOP\nSUB S: A=1: END SUB'}, 2);

        expect(emulator.cycleUsage).toEqual({main: 2, vbl: 4, raster: 4 * 128});
    });

    it('marks the scanlines that an overrun makes black', () => {
        const emulator = runFrames({sourceCode: 'ON RASTER CALL S: WAIT 9\nSUB S\nIF RASTER=10 THEN FILL $A000,100\nEND SUB'}, 1);

        expect([...emulator.overrunLines.keys()].filter((line) => emulator.overrunLines[line])).toEqual([10, 11]);
    });
});

describe('renderThumbnail', () => {
    it('returns a PNG of the size of the screen', () => {
        expect(decode(renderThumbnail({sourceCode: 'DO: LOOP'}))).toMatchObject({width: 160, height: 128});
    });

    it('shows what a failing program had drawn', () => {
        expect(renderThumbnail({sourceCode: 'PRINT "HI": A=1/0'})).toEqual(renderThumbnail({sourceCode: 'PRINT "HI"'}));
    });
});
