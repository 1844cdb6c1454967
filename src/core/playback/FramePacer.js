import {FRAMES_PER_SECOND} from './timing';

/** The most frames that one tick runs. Time beyond them is dropped, so a slow device slows the game and stays responsive. */
export const MAX_FRAMES_PER_TICK = 4;

/** Converts display ticks at any rate to 60 console frames a second. */
export class FramePacer {
    previousTimeMs = null;
    // The first tick runs a frame at once. The half keeps the jitter of a 60 Hz display away from the rounding boundary.
    dueFrames = 1.5;

    /**
     * @param {number} timeMs A monotonic time.
     * @returns {number} How many frames to run now.
     */
    advanceTo(timeMs) {
        this.dueFrames += ((timeMs - (this.previousTimeMs ?? timeMs)) * FRAMES_PER_SECOND) / 1000;
        this.previousTimeMs = timeMs;
        const frameCount = Math.floor(this.dueFrames);
        this.dueFrames -= frameCount;
        return Math.min(frameCount, MAX_FRAMES_PER_TICK);
    }
}
