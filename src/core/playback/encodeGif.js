import {GIFEncoder} from 'gifenc';
import {convertFrameToColors, SCREEN_HEIGHT, SCREEN_WIDTH, SYSTEM_PALETTE} from 'core/machine/frame';

// Viewers smooth a picture when they enlarge it, so 160 × 128 would look blurred.
const SCALE = 2;
const COLOR_DEPTH = 6;
const TIME_SLICE_MS = 50;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Encodes a looping GIF in short time slices, so that the interface stays responsive.
 * @param {{frame: Uint8Array, durationMs: number}[]} clip From `GifRecorder.getClip`.
 * @param {{onProgress: (progress: number) => void, signal: {aborted: boolean}}} options `progress` is 0..1.
 * @returns {Promise<Uint8Array | null>} Null if `signal` was aborted.
 */
export async function encodeGif(clip, {onProgress, signal}) {
    const encoder = GIFEncoder();
    let sliceEndTime = 0;
    for (const [index, {frame, durationMs}] of clip.entries()) {
        if (Date.now() >= sliceEndTime) {
            onProgress(index / clip.length);
            await yieldToEventLoop();
            sliceEndTime = Date.now() + TIME_SLICE_MS;
        }
        if (signal.aborted) {
            return null;
        }
        const options = {palette: index === 0 ? SYSTEM_PALETTE : null, colorDepth: COLOR_DEPTH, delay: durationMs};
        encoder.writeFrame(convertFrameToColors(frame, SCALE), SCREEN_WIDTH * SCALE, SCREEN_HEIGHT * SCALE, options);
    }
    encoder.finish();
    return encoder.bytes();
}
