import {SAMPLES_PER_FRAME} from './sampleRate';

// The output filter has the taps 1/16, 8/16 and 1/16. A level is 1,024 times a 16-bit sample.
const CENTER_TAP = 8;
const OUTPUT_SCALE = 1 / 16 / 1024 / 32768;
// Two samples into a segment, the filter sees only a straight line, which it delays by one sample and multiplies by the sum of its taps.
const SETTLING_SAMPLES = 2;
const SETTLED_SCALE = (CENTER_TAP + 2) * OUTPUT_SCALE;
// A shorter segment is cheaper to filter sample by sample.
const MIN_SETTLED_SEGMENT = 6;

/**
 * Adds `levelChange` to the samples from `index` on, and `slopeChange` to the difference between each of them and the next.
 * @typedef {(index: number, levelChange: number, slopeChange: number) => void} AddChange
 */

function writeRamp(samples, start, end, firstSample, step) {
    for (let index = start, sample = firstSample; index < end; index++, sample += step) {
        samples[index] = sample;
    }
}

/**
 * One output channel. Every waveform consists of straight segments, so a voice records only where its level or slope changes,
 * and one pass draws the segments of the sum of all voices. The cost then follows the pitch rather than the sample rate.
 */
export class Channel {
    constructor() {
        /** The latest frame's samples, with a full scale of 1. */
        this.samples = new Float32Array(SAMPLES_PER_FRAME);
        // Hermes does not cache the lookup of a typed array's method, which costs more than a short fill.
        this.fillSamples = this.samples.fill.bind(this.samples);
        this.levelChanges = new Int32Array(SAMPLES_PER_FRAME);
        this.slopeChanges = new Int32Array(SAMPLES_PER_FRAME);
        /** A linked list from sample 0 on: for each sample that starts a segment, the sample that starts the next one. */
        this.segmentEnds = new Uint16Array(SAMPLES_PER_FRAME);
        /** The sample of the latest change. A voice adds its changes in ascending order, so the next search starts there. */
        this.latestIndex = 0;
        /** The output filter's two latest inputs. */
        this.state = {previous: 0, beforePrevious: 0};
        this.clearChanges();
    }

    /** @type {AddChange} */
    addChange = (index, levelChange, slopeChange) => {
        const {segmentEnds, latestIndex} = this;
        let start = index < latestIndex ? 0 : latestIndex;
        let end = segmentEnds[start];
        while (end <= index) {
            start = end;
            end = segmentEnds[start];
        }
        if (start < index) {
            segmentEnds[start] = index;
            segmentEnds[index] = end;
        }
        this.latestIndex = index;
        this.levelChanges[index] += levelChange;
        if (slopeChange !== 0) {
            this.slopeChanges[index] += slopeChange;
        }
    };

    /** Turns the frame's changes into `samples`, through the output filter. */
    renderSamples() {
        const {samples, fillSamples, levelChanges, slopeChanges, segmentEnds, state} = this;
        let {previous, beforePrevious} = state;
        for (let index = 0, level = 0, slope = 0; index < SAMPLES_PER_FRAME;) {
            const end = segmentEnds[index];
            const filteredEnd = end - index < MIN_SETTLED_SEGMENT ? end : index + SETTLING_SAMPLES;
            level += levelChanges[index];
            slope += slopeChanges[index];
            do {
                samples[index] = (level + previous * CENTER_TAP + beforePrevious) * OUTPUT_SCALE;
                beforePrevious = previous;
                previous = level;
                level += slope;
            } while (++index < filteredEnd);
            if (index < end) {
                if (slope === 0) {
                    fillSamples(previous * SETTLED_SCALE, index, end);
                } else {
                    writeRamp(samples, index, end, previous * SETTLED_SCALE, slope * SETTLED_SCALE);
                }
                level += slope * (end - index);
                previous = level - slope;
                beforePrevious = previous - slope;
                index = end;
            }
        }
        state.previous = previous;
        state.beforePrevious = beforePrevious;
        this.clearChanges();
    }

    clearChanges() {
        this.levelChanges.fill(0);
        this.slopeChanges.fill(0);
        this.segmentEnds[0] = SAMPLES_PER_FRAME;
        this.latestIndex = 0;
    }

    /** Takes the samples of a channel that has the same input. */
    copySamples({samples, state}) {
        this.samples.set(samples);
        this.state.previous = state.previous;
        this.state.beforePrevious = state.beforePrevious;
    }
}
