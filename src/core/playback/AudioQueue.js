import {SAMPLES_PER_FRAME} from 'core/machine/audio/sampleRate';

/** Frames of silence that precede the sound, at the start and after an underrun, to absorb late frames: 50 ms. */
export const PREFILL_FRAME_COUNT = 3;

/** The queue length at which frames are dropped, which bounds latency at 150 ms. */
export const MAX_QUEUED_FRAME_COUNT = 8;

const SILENCE = new Float32Array(SAMPLES_PER_FRAME);

/** Feeds an audio stream so that it neither runs dry nor falls behind the picture. */
export class AudioQueue {
    isDraining = false;

    /** @param {import('core/ports/audioOutput').AudioStream} stream */
    constructor(stream) {
        this.stream = stream;
    }

    /**
     * @param {Float32Array} left
     * @param {Float32Array} right
     */
    writeFrame(left, right) {
        const queuedFrameCount = this.stream.getQueuedFrameCount();
        // Draining all the way to the prefill level makes one audible skip instead of many.
        this.isDraining = queuedFrameCount > (this.isDraining ? PREFILL_FRAME_COUNT : MAX_QUEUED_FRAME_COUNT);
        if (this.isDraining) {
            return;
        }
        if (queuedFrameCount === 0) {
            for (let index = 0; index < PREFILL_FRAME_COUNT; index++) {
                this.stream.enqueue(SILENCE, SILENCE);
            }
        }
        this.stream.enqueue(left, right);
    }
}
