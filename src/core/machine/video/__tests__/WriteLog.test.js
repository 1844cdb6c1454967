import {Emulator} from 'core/emulator/Emulator';
import {convertFrameToColors} from '../../frame';
import {DisplayFlag} from '../../registers';

const STILL_RASTER_EFFECT = `
    BG FILL 0,0 TO 31,31 CHAR 225
    ON RASTER CALL SHEAR
    DO: WAIT VBL: LOOP
    SUB SHEAR: SCROLL 0,RASTER,0: END SUB`;
const SETTLING_FRAME_COUNT = 5;

function createSettledEmulator(sourceCode = STILL_RASTER_EFFECT) {
    const emulator = new Emulator({sourceCode});
    while (emulator.frameCount < SETTLING_FRAME_COUNT) {
        emulator.runFrame();
    }
    return emulator;
}

it('redraws a whole row that is followed by an empty write to its second word', () => {
    const emulator = createSettledEmulator(`
        ON RASTER CALL WRITENOTHING
        DO: BG FILL 0,5 TO 31,5 CHAR 225+TIMER: WAIT VBL: LOOP
        SUB WRITENOTHING
            IF RASTER=8 THEN TEXT 2,5,CHR$(1)+CHR$(1)+CHR$(1)+CHR$(1)
        END SUB`);
    const previousColors = convertFrameToColors(emulator.frame);

    emulator.runFrame();

    expect(convertFrameToColors(emulator.frame)).not.toEqual(previousColors);
});

describe('a raster effect that repeats in every frame', () => {
    it('draws nothing', () => {
        const emulator = createSettledEmulator();

        emulator.runFrame();

        expect(emulator.hasFrameChanged).toBe(false);
    });

    it('disappears when its layer is hidden', () => {
        const emulator = createSettledEmulator();

        emulator.machine.video.setHiddenLayers(DisplayFlag.BG0);
        emulator.runFrame();

        expect(new Set(convertFrameToColors(emulator.frame)).size).toBe(1);
    });

    it('replaces a restored picture', () => {
        const emulator = createSettledEmulator();
        const expectedColors = convertFrameToColors(emulator.frame);

        emulator.machine.video.restoreFrame(new Uint8Array(emulator.frame.length));
        emulator.runFrame();

        expect(convertFrameToColors(emulator.frame)).toEqual(expectedColors);
    });
});
