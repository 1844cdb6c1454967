import {LfoFlag} from '../registers';
import {SAMPLE_RATE} from './sampleRate';
import {SEQUENCE_LENGTH, SHIFT_REGISTER_SEQUENCE} from './shiftRegister';

const {WAVEFORM, ONE_SHOT} = LfoFlag;
const TRIANGLE = 0;
const SAWTOOTH = 1;
const SQUARE = 2;
const PERIOD = 256;
const HALF_PERIOD = 128;
const PHASE_SHIFT = 19;
const FULL_PHASE = PERIOD << PHASE_SHIFT;
const ONE_SHOT_END_PHASE = (PERIOD - 1) << PHASE_SHIFT;
const MAX_OUTPUT = 255;
const RATES_HZ = [0.12, 0.16, 0.23, 0.32, 0.44, 0.62, 0.87, 1.2, 1.7, 2.4, 3.3, 4.7, 6.6, 9.2, 12.9, 18];
const PHASE_STEPS = RATES_HZ.map((rate) => Math.round((FULL_PHASE * rate) / SAMPLE_RATE));

/**
 * Advances the low-frequency oscillator by at most one frame of samples, and returns its output from 0 to 255.
 * @param {import('./Voice').VoiceState} state
 * @param {number} flags `LfoFlag` bits.
 * @param {number} rate 0 to 15.
 * @param {number} sampleCount
 */
export function advanceLfo(state, flags, rate, sampleCount) {
    const previousPhase = state.lfoPhase;
    let phase = state.isLfoFinished ? previousPhase : previousPhase + PHASE_STEPS[rate] * sampleCount;
    if (phase >= ONE_SHOT_END_PHASE && flags & ONE_SHOT) {
        phase = ONE_SHOT_END_PHASE;
        state.isLfoFinished = true;
    } else if (phase >= FULL_PHASE) {
        phase -= FULL_PHASE;
    }
    state.lfoPhase = phase;

    const position = phase >> PHASE_SHIFT;
    switch (flags & WAVEFORM) {
        case TRIANGLE:
            return position < HALF_PERIOD ? 2 * position : 2 * (PERIOD - position) - 1;
        case SAWTOOTH:
            return MAX_OUTPUT - position;
        case SQUARE:
            return position < HALF_PERIOD ? MAX_OUTPUT : 0;
        default:
            if ((position ^ (previousPhase >> PHASE_SHIFT)) & HALF_PERIOD) {
                state.lfoNoiseIndex = (state.lfoNoiseIndex + 1) % SEQUENCE_LENGTH;
            }
            return SHIFT_REGISTER_SEQUENCE[state.lfoNoiseIndex] & MAX_OUTPUT;
    }
}
