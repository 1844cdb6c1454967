import {SAMPLES_PER_FRAME} from './sampleRate';

const OUTER_TAP = 0.0625;
const CENTER_TAP = 0.5;

/**
 * One output channel. Every waveform consists of straight segments, so a voice records only where its level or slope changes,
 * and one pass integrates the sum of all voices. A voice's cost then follows its pitch rather than the sample rate.
 */
export class Channel {
    constructor() {
        /** The latest frame's samples, with a full scale of 1. */
        this.samples = new Float32Array(SAMPLES_PER_FRAME);
        this.levelChanges = new Float64Array(SAMPLES_PER_FRAME);
        this.slopeChanges = new Float64Array(SAMPLES_PER_FRAME);
        this.hasChanges = false;
        /** The output filter's two latest inputs. */
        this.state = {previous: 0, beforePrevious: 0};
    }

    /** Adds `levelChange` to the samples from `index` on, and `slopeChange` to the difference between each of them and the next. */
    addChange(index, levelChange, slopeChange) {
        this.levelChanges[index] += levelChange;
        if (slopeChange !== 0) {
            this.slopeChanges[index] += slopeChange;
        }
        this.hasChanges = true;
    }

    /** Turns the frame's changes into `samples`, through the output filter. */
    renderSamples() {
        const {samples, levelChanges, slopeChanges, state} = this;
        let {previous, beforePrevious} = state;
        if (!this.hasChanges && previous === 0 && beforePrevious === 0) {
            samples.fill(0);
            return;
        }
        for (let index = 0, end = SAMPLES_PER_FRAME, level = 0, slope = 0; index < end; index++) {
            level += slope + levelChanges[index];
            slope += slopeChanges[index];
            samples[index] = (level + beforePrevious) * OUTER_TAP + previous * CENTER_TAP;
            beforePrevious = previous;
            previous = level;
        }
        state.previous = previous;
        state.beforePrevious = beforePrevious;
        levelChanges.fill(0);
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
