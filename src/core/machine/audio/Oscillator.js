import {SAMPLE_RATE} from './sampleRate';
import {SEQUENCE_LENGTH, SHIFT_REGISTER_SEQUENCE} from './shiftRegister';

const SAWTOOTH = 0;
const TRIANGLE = 1;
const PULSE = 2;
const NOISE = 3;
// A phase is a 16-bit position in the period, with 8 more bits of fraction.
const PHASE_SHIFT = 8;
const PERIOD = 0x1000000;
const HALF_PERIOD = 0x800000;
const NOISE_SHIFT = 20;
const NOISE_PERIOD = 1 << NOISE_SHIFT;
const MAX_OUTPUT = 65535;
const CENTER_OUTPUT = 32767;
// The frequency register counts 1/16 Hz.
const PHASE_STEP_PER_UNIT = PERIOD / 16 / SAMPLE_RATE;

function getPhaseStep(frequency) {
    return (frequency * PHASE_STEP_PER_UNIT + 0.5) | 0;
}

/** Draws one voice's waveform into its channels, one straight segment at a time. */
export class Oscillator {
    /** @param {import('./Voice').VoiceState} state */
    constructor(state) {
        this.state = state;
        this.waveform = SAWTOOTH;
        /** @type {import('./Channel').AddChange | null} */
        this.addChange = null;
        // What the voice contributes to the next sample and to the slope if no further change is added.
        this.nextLevel = 0;
        this.nextSlope = 0;
    }

    /** Starts a frame. `addChange` reaches the channels that the voice is routed to. */
    beginFrame(waveform, addChange) {
        this.waveform = waveform;
        this.addChange = addChange;
        this.nextLevel = 0;
        this.nextSlope = 0;
    }

    /** Advances the phase and the noise without drawing. */
    skipSamples(sampleCount, frequency) {
        const {state} = this;
        const nextPhase = state.phase + sampleCount * getPhaseStep(frequency);
        if (this.waveform === NOISE) {
            const boundaryCount = (nextPhase >> NOISE_SHIFT) - (state.phase >> NOISE_SHIFT);
            // At the highest pitches each sample crosses one boundary or two, and crossing two does not clock the shift register.
            const clockCount = boundaryCount > sampleCount ? 2 * sampleCount - boundaryCount : boundaryCount;
            state.noiseIndex = (state.noiseIndex + clockCount) % SEQUENCE_LENGTH;
        }
        state.phase = nextPhase & (PERIOD - 1);
    }

    /**
     * Draws the samples from `start` up to `end`. The blocks of a frame must be consecutive.
     * @param {number} start
     * @param {number} end
     * @param {number} frequency 1 to 65535.
     * @param {number} amplitude 0 to 239.
     * @param {number} pulseThreshold 0 to 254.
     */
    renderBlock(start, end, frequency, amplitude, pulseThreshold) {
        const {state, waveform, addChange} = this;
        if (amplitude === 0) {
            this.renderSilence(start, end, frequency);
            return;
        }
        const phaseStep = getPhaseStep(frequency);
        if (waveform === NOISE) {
            this.renderNoise(start, end, phaseStep, amplitude);
            return;
        }
        const sawtoothSlope = (phaseStep * amplitude) >> PHASE_SHIFT;
        const pulseEdge = (pulseThreshold + 1) * (PERIOD / 256);
        let {phase} = state;
        let {nextLevel, nextSlope} = this;
        for (let index = start; index < end;) {
            // The segment starts at `output`, and its level rises by `slope` with each sample, up to `endPhase`.
            let output;
            let endPhase = PERIOD;
            let slope = 0;
            if (waveform === PULSE) {
                output = phase < pulseEdge ? 0 : MAX_OUTPUT;
                endPhase = phase < pulseEdge ? pulseEdge : PERIOD;
            } else if (waveform === TRIANGLE) {
                output = (2 * (phase < HALF_PERIOD ? phase : PERIOD - phase)) >> PHASE_SHIFT;
                endPhase = phase < HALF_PERIOD ? HALF_PERIOD : PERIOD;
                slope = (phase < HALF_PERIOD ? 2 : -2) * sawtoothSlope;
            } else {
                output = phase >> PHASE_SHIFT;
                slope = sawtoothSlope;
            }
            const fullCount = ((endPhase - phase + phaseStep - 1) / phaseStep) | 0;
            const count = fullCount < end - index ? fullCount : end - index;
            const level = (output - CENTER_OUTPUT) * amplitude;
            if (level !== nextLevel || slope !== nextSlope) {
                addChange(index, level - nextLevel, slope - nextSlope);
            }
            nextLevel = level + slope * count;
            nextSlope = slope;
            phase = (phase + count * phaseStep) & (PERIOD - 1);
            index += count;
        }
        state.phase = phase;
        this.nextLevel = nextLevel;
        this.nextSlope = nextSlope;
    }

    renderSilence(start, end, frequency) {
        this.addChange(start, -this.nextLevel, -this.nextSlope);
        this.nextLevel = 0;
        this.nextSlope = 0;
        this.skipSamples(end - start, frequency);
    }

    /** Noise has 16 flat segments in each period, up to one for each sample, so it gets a shorter loop. */
    renderNoise(start, end, phaseStep, amplitude) {
        const {state, addChange} = this;
        let {phase, noiseIndex} = state;
        let {nextLevel} = this;
        for (let index = start; index < end;) {
            const fullCount = ((NOISE_PERIOD - (phase & (NOISE_PERIOD - 1)) + phaseStep - 1) / phaseStep) | 0;
            const count = fullCount < end - index ? fullCount : end - index;
            const level = (SHIFT_REGISTER_SEQUENCE[noiseIndex] - CENTER_OUTPUT) * amplitude;
            addChange(index, level - nextLevel, 0);
            nextLevel = level;

            const nextPhase = phase + count * phaseStep;
            if (((phase ^ nextPhase) & NOISE_PERIOD) > 0) {
                noiseIndex = noiseIndex + 1 < SEQUENCE_LENGTH ? noiseIndex + 1 : 0;
            }
            phase = nextPhase & (PERIOD - 1);
            index += count;
        }
        state.phase = phase;
        state.noiseIndex = noiseIndex;
        this.nextLevel = nextLevel;
    }
}
