import {convertFrameToRgba, SCREEN_HEIGHT, SCREEN_LAYOUT, SCREEN_WIDTH} from 'core/machine/frame';
import {loadSkia} from 'test/console/loadSkia';

// Steps through all 256 byte values, so every palette index, colour and unused bit occurs.
const FRAME = Uint8Array.from({length: SCREEN_LAYOUT.byteCount}, (_, index) => index * 37 + Math.floor(index / SCREEN_WIDTH));

let skia;
let FrameRenderer;

beforeAll(async () => {
    skia = await loadSkia();
    ({FrameRenderer} = require('../FrameRenderer'));
});

function drawFrame(scale) {
    const [width, height] = [SCREEN_WIDTH * scale, SCREEN_HEIGHT * scale];
    const surface = skia.Skia.Surface.Make(width, height);
    surface.getCanvas().drawPicture(new FrameRenderer().recordPicture(FRAME, width, height));
    return surface.makeImageSnapshot().readPixels(0, 0, {width, height, colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Unpremul});
}

it.each([1, 3])('draws the same pixels as convertFrameToRgba at scale %d', (scale) => {
    const expectedPixels = new Uint32Array(convertFrameToRgba(FRAME).buffer);
    const width = SCREEN_WIDTH * scale;
    const getExpectedPixel = (index) => expectedPixels[Math.floor(index / width / scale) * SCREEN_WIDTH + Math.floor((index % width) / scale)];

    const pixels = new Uint32Array(Uint8Array.from(drawFrame(scale)).buffer);

    expect(pixels.filter((pixel, index) => pixel === getExpectedPixel(index))).toHaveLength(expectedPixels.length * scale * scale);
});
