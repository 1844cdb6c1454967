import {LfoFlag} from '../registers';
import {SAMPLE_RATE} from './sampleRate';
import {clockShiftRegister} from './shiftRegister';

const {WAVEFORM, ONE_SHOT} = LfoFlag;
const TRIANGLE = 0;
const SAWTOOTH = 1;
const SQUARE = 2;
const PERIOD = 256;
const HALF_PERIOD = 128;
const MAX_OUTPUT = 255;
const RATES_HZ = [0.12, 0.16, 0.23, 0.32, 0.44, 0.62, 0.87, 1.2, 1.7, 2.4, 3.3, 4.7, 6.6, 9.2, 12.9, 18];
const PHASE_STEPS = RATES_HZ.map((rate) => (PERIOD * rate) / SAMPLE_RATE);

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
    if (phase >= PERIOD - 1 && flags & ONE_SHOT) {
        phase = PERIOD - 1;
        state.isLfoFinished = true;
    } else if (phase >= PERIOD) {
        phase -= PERIOD;
    }
    state.lfoPhase = phase;

    const position = phase | 0;
    switch (flags & WAVEFORM) {
        case TRIANGLE:
            return position < HALF_PERIOD ? 2 * position : 2 * (PERIOD - position) - 1;
        case SAWTOOTH:
            return MAX_OUTPUT - position;
        case SQUARE:
            return position < HALF_PERIOD ? MAX_OUTPUT : 0;
        default:
            if ((position ^ previousPhase) & HALF_PERIOD) {
                state.lfoNoise = clockShiftRegister(state.lfoNoise);
            }
            return state.lfoNoise & MAX_OUTPUT;
    }
}
