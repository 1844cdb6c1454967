import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {SCREEN_LAYOUT, SYSTEM_PALETTE} from 'core/machine/frame';
import {encodeGif} from '../encodeGif';

const buildSolidFrame = (color) => new Uint8Array(SCREEN_LAYOUT.byteCount).fill(color);
const CLIP = [
    {frame: buildSolidFrame(48), durationMs: 50},
    {frame: buildSolidFrame(63), durationMs: 7950},
];

async function decodeGif(bytes) {
    const {MakeAnimatedImageFromEncoded, AlphaType, ColorSpace, ColorType} = await initializeCanvasKit();
    const animation = MakeAnimatedImageFromEncoded(bytes);
    const onePixel = {width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul, colorSpace: ColorSpace.SRGB};
    return Array.from({length: animation.getFrameCount()}, () => {
        const lastPixel = animation.makeImageAtCurrentFrame().readPixels(319, 255, onePixel);
        const durationMs = animation.currentFrameDuration();
        animation.decodeNextFrame();
        return {rgb: [...lastPixel.subarray(0, 3)], durationMs};
    });
}

it('writes frames that a decoder shows with their colours and durations', async () => {
    const bytes = await encodeGif(CLIP, {onProgress() {}, signal: new AbortController().signal});

    expect(await decodeGif(bytes)).toEqual([
        {rgb: SYSTEM_PALETTE[48], durationMs: 50},
        {rgb: SYSTEM_PALETTE[63], durationMs: 7950},
    ]);
});

it('reports progress before it starts to encode', async () => {
    const onProgress = jest.fn();

    await encodeGif(CLIP, {onProgress, signal: new AbortController().signal});

    expect(onProgress).toHaveBeenNthCalledWith(1, 0);
});

it('resolves to null when it is aborted', async () => {
    const controller = new AbortController();

    const result = encodeGif(CLIP, {onProgress() {}, signal: controller.signal});
    controller.abort();

    expect(await result).toBeNull();
});
