import {FRAMES_PER_SECOND} from './timing';

/** The length of the recording. */
export const RECORDING_SECONDS = 8;

// 50 ms is exact in a GIF's centiseconds, and an odd interval still shows sprites that flicker on alternate frames.
const FRAMES_PER_SAMPLE = 3;
const SAMPLE_DURATION_MS = (FRAMES_PER_SAMPLE * 1000) / FRAMES_PER_SECOND;
const MAX_SAMPLE_COUNT = (RECORDING_SECONDS * FRAMES_PER_SECOND) / FRAMES_PER_SAMPLE;

/** Keeps the last `RECORDING_SECONDS` of a run, in at most 6 MB. */
export class GifRecorder {
    samples = [];
    frameCount = 0;
    hasChangedSinceSample = true;

    /**
     * @param {Uint8Array} frame An indexed frame; copied if it is kept.
     * @param {boolean} hasChanged Whether it differs from the previous frame.
     */
    addFrame(frame, hasChanged) {
        this.hasChangedSinceSample ||= hasChanged;
        if (this.frameCount++ % FRAMES_PER_SAMPLE !== 0) {
            return;
        }
        this.samples.push(this.hasChangedSinceSample ? frame.slice() : this.samples[this.samples.length - 1]);
        this.hasChangedSinceSample = false;
        if (this.samples.length > MAX_SAMPLE_COUNT) {
            this.samples.shift();
        }
    }

    /** @returns {{frame: Uint8Array, durationMs: number}[]} Oldest first, with consecutive equal frames merged. */
    getClip() {
        const clip = [];
        this.samples.forEach((frame, index) => {
            if (frame !== this.samples[index - 1]) {
                clip.push({frame, durationMs: 0});
            }
            clip[clip.length - 1].durationMs += SAMPLE_DURATION_MS;
        });
        return clip;
    }
}
