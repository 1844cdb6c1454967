import {SAMPLES_PER_FRAME} from './sampleRate';

// The output filter has the taps 1/16, 8/16 and 1/16. A level is 1,024 times a 16-bit sample.
const CENTER_TAP = 8;
const OUTPUT_SCALE = 1 / 16 / 1024 / 32768;

/**
 * One output channel. Every waveform consists of straight segments, so a voice records only where its level or slope changes,
 * and one pass integrates the sum of all voices. A voice's cost then follows its pitch rather than the sample rate.
 */
export class Channel {
    constructor() {
        /** The latest frame's samples, with a full scale of 1. */
        this.samples = new Float32Array(SAMPLES_PER_FRAME);
        /** The second difference of the level. */
        this.slopeChanges = new Int32Array(SAMPLES_PER_FRAME + 1);
        this.hasChanges = false;
        /** The output filter's two latest inputs. */
        this.state = {previous: 0, beforePrevious: 0};
    }

    /** Adds `levelChange` to the samples from `index` on, and `slopeChange` to the difference between each of them and the next. */
    addChange(index, levelChange, slopeChange) {
        const {slopeChanges} = this;
        slopeChanges[index] += levelChange;
        slopeChanges[index + 1] += slopeChange - levelChange;
        this.hasChanges = true;
    }

    /** Turns the frame's changes into `samples`, through the output filter. */
    renderSamples() {
        const {samples, slopeChanges, state} = this;
        let {previous, beforePrevious} = state;
        if (!this.hasChanges && previous === 0 && beforePrevious === 0) {
            samples.fill(0);
            return;
        }
        const scale = OUTPUT_SCALE;
        for (let index = 0, end = SAMPLES_PER_FRAME, level = 0, slope = 0; index < end; index++) {
            slope += slopeChanges[index];
            level += slope;
            samples[index] = (level + previous * CENTER_TAP + beforePrevious) * scale;
            beforePrevious = previous;
            previous = level;
        }
        state.previous = previous;
        state.beforePrevious = beforePrevious;
        slopeChanges.fill(0);
        this.hasChanges = false;
    }

    /** Takes the samples of a channel that has the same input. */
    copySamples({samples, state}) {
        this.samples.set(samples);
        this.state.previous = state.previous;
        this.state.beforePrevious = state.beforePrevious;
    }
}
