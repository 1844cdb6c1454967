import {Emulator} from 'core/emulator/Emulator';
import {convertFrameToColors} from '../../frame';
import {DisplayFlag} from '../../registers';

const STILL_RASTER_EFFECT = `
    BG FILL 0,0 TO 31,31 CHAR 225
    ON RASTER CALL SHEAR
    DO: WAIT VBL: LOOP
    SUB SHEAR: SCROLL 0,RASTER,0: END SUB`;
const SETTLING_FRAME_COUNT = 5;

function createSettledEmulator() {
    const emulator = new Emulator({sourceCode: STILL_RASTER_EFFECT});
    while (emulator.frameCount < SETTLING_FRAME_COUNT) {
        emulator.runFrame();
    }
    return emulator;
}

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
