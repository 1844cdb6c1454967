import {COLOR_REGISTER_COUNT, convertFrameToColors, convertFrameToRgba, SCREEN_LAYOUT, SCREEN_WIDTH} from '../frame';

const createFrame = () => new Uint8Array(SCREEN_LAYOUT.byteCount);

describe('convertFrameToRgba', () => {
    it('looks up the low 5 bits of a pixel and ignores the high bits of the color', () => {
        const frame = createFrame();
        frame[0] = 0xe3;
        frame[SCREEN_LAYOUT.colorsStart + 3] = 0b11_11_10_01;

        expect([...convertFrameToRgba(frame).subarray(0, 4)]).toEqual([255, 170, 85, 255]);
    });
});

describe('convertFrameToColors', () => {
    it('uses the color registers of each row', () => {
        const frame = createFrame();
        frame[SCREEN_LAYOUT.colorsStart + COLOR_REGISTER_COUNT] = 9;

        const colors = convertFrameToColors(frame);

        expect([colors[0], colors[SCREEN_WIDTH]]).toEqual([0, 9]);
    });

    it('repeats each pixel in both directions', () => {
        const frame = createFrame();
        frame[1] = 1;
        frame[SCREEN_LAYOUT.colorsStart + 1] = 9;

        const colors = convertFrameToColors(frame, 2);

        expect([...colors.keys()].filter((index) => colors[index] === 9)).toEqual([2, 3, 322, 323]);
    });
});
