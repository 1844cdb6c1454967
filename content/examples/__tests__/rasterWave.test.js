import {CYCLES_PER_FRAME} from 'core/basic/limits';
import {convertFrameToColors, SCREEN_WIDTH} from 'core/machine/frame';
import {GamepadButton} from 'test/HeadlessConsole';
import {ExampleConsole, readExample} from './support/ExampleConsole';

// No sprite crosses these lines.
const SKY_LINE = 64;
const SEA_LINE = 96;

function startDemo() {
    const demo = new ExampleConsole(readExample('raster-wave'));
    demo.runFrames(5);
    return demo;
}

function readScanline(demo, y) {
    return convertFrameToColors(demo.emulator.frame).slice(y * SCREEN_WIDTH, (y + 1) * SCREEN_WIDTH);
}

describe('Raster Wave', () => {
    it('moves the sea', () => {
        const demo = startDemo();
        const initialLine = readScanline(demo, SEA_LINE);

        demo.runFrames(30);

        expect(readScanline(demo, SEA_LINE)).not.toEqual(initialLine);
    });

    it('keeps the sea still while B is held', () => {
        const demo = startDemo();
        demo.holdButtons(GamepadButton.B, 1);
        const initialLine = readScanline(demo, SEA_LINE);

        demo.holdButtons(GamepadButton.B, 30);

        expect(readScanline(demo, SEA_LINE)).toEqual(initialLine);
    });

    it('changes the sky when A is pressed', () => {
        const demo = startDemo();
        const initialLine = readScanline(demo, SKY_LINE);

        demo.pressButtons(GamepadButton.A);

        expect(readScanline(demo, SKY_LINE)).not.toEqual(initialLine);
    });

    it('stays within the cycle budget in every theme', () => {
        const demo = startDemo();

        for (let theme = 0; theme < 3; theme++) {
            demo.holdButtons(GamepadButton.UP, 300);
            demo.pressButtons(GamepadButton.A);
        }

        expect(demo.peakCycleCount).toBeLessThan(CYCLES_PER_FRAME);
        expect(demo.hasOverrunLines).toBe(false);
    });
});
