import {SAMPLE_RATE} from './sampleRate';
import {clockShiftRegister} from './shiftRegister';

const SAWTOOTH = 0;
const TRIANGLE = 1;
const PULSE = 2;
const NOISE = 3;
const PERIOD = 65536;
const HALF_PERIOD = 32768;
const NOISE_PERIOD = 4096;
const MAX_OUTPUT = 65535;
const CENTER_OUTPUT = 32767;
// The frequency register counts 1/16 Hz.
const PHASE_STEP_PER_UNIT = PERIOD / 16 / SAMPLE_RATE;
// A voice outputs (output - CENTER_OUTPUT) × amplitude / 1024, on a full scale of 32768.
const OUTPUT_SCALE = 1 / 1024 / 32768;

/** Draws one voice's waveform into its channels, one straight segment at a time. */
export class Oscillator {
    /** @param {import('./Voice').VoiceState} state */
    constructor(state) {
        this.state = state;
        this.waveform = SAWTOOTH;
        this.leftChannel = null;
        this.rightChannel = null;
        // What the voice contributes to the next sample and to the slope if no further change is added.
        this.level = 0;
        this.slope = 0;
    }

    /** Starts a frame. A channel that the voice is not routed to is null. */
    beginFrame(waveform, leftChannel, rightChannel) {
        this.waveform = waveform;
        this.leftChannel = leftChannel;
        this.rightChannel = rightChannel;
        this.level = 0;
        this.slope = 0;
    }

    /**
     * Draws the samples from `start` up to `end`. The blocks of a frame must be consecutive. The phase stands still while the voice is silent.
     * @param {number} start
     * @param {number} end
     * @param {number} frequency 1 to 65535.
     * @param {number} amplitude 0 to 239.
     * @param {number} pulseThreshold 0 to 254.
     */
    renderBlock(start, end, frequency, amplitude, pulseThreshold) {
        if (amplitude === 0) {
            this.addSegment(start, end - start, 0, 0);
            return;
        }
        const {state, waveform} = this;
        const phaseStep = frequency * PHASE_STEP_PER_UNIT;
        const gain = amplitude * OUTPUT_SCALE;
        const pulseEdge = (pulseThreshold + 1) * 256;
        let {phase} = state;
        for (let index = start; index < end;) {
            // The waveform starts at `output` and rises by `gradient` for each unit of phase, up to `endPhase`.
            let output = phase;
            let gradient = 1;
            let endPhase = PERIOD;
            if (waveform === PULSE) {
                output = phase < pulseEdge ? 0 : MAX_OUTPUT;
                gradient = 0;
                endPhase = phase < pulseEdge ? pulseEdge : PERIOD;
            } else if (waveform === NOISE) {
                output = state.noise;
                gradient = 0;
                endPhase = (phase | (NOISE_PERIOD - 1)) + 1;
            } else if (waveform === TRIANGLE) {
                output = phase < HALF_PERIOD ? 2 * phase : 2 * (PERIOD - phase);
                gradient = phase < HALF_PERIOD ? 2 : -2;
                endPhase = phase < HALF_PERIOD ? HALF_PERIOD : PERIOD;
            }
            const fullCount = (((endPhase - phase) / phaseStep) | 0) + 1;
            const count = fullCount < end - index ? fullCount : end - index;
            this.addSegment(index, count, (output - CENTER_OUTPUT) * gain, gradient * phaseStep * gain);

            const nextPhase = phase + count * phaseStep;
            if (waveform === NOISE && (phase ^ nextPhase) & NOISE_PERIOD) {
                state.noise = clockShiftRegister(state.noise);
            }
            phase = nextPhase < PERIOD ? nextPhase : nextPhase - PERIOD;
            index += count;
        }
        state.phase = phase;
    }

    addSegment(index, sampleCount, level, slope) {
        const levelChange = level - this.level;
        const slopeChange = slope - this.slope;
        if (levelChange !== 0 || slopeChange !== 0) {
            this.leftChannel?.addChange(index, levelChange, slopeChange);
            this.rightChannel?.addChange(index, levelChange, slopeChange);
        }
        this.level = level + slope * sampleCount;
        this.slope = slope;
    }
}
