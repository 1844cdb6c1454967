import {clamp} from 'core/clamp';
import {LfoFlag, VoiceRegister, VoiceShape, VoiceStatus} from '../registers';
import {advanceEnvelope, countSteadySamples, EnvelopeStage} from './envelope';
import {advanceLfo} from './lfo';
import {Oscillator} from './Oscillator';
import {SAMPLES_PER_FRAME} from './sampleRate';

const {FREQUENCY, STATUS, PEAK, SHAPE, LENGTH, ATTACK_DECAY, SUSTAIN_RELEASE, LFO_FLAGS, LFO_RATE_FREQUENCY, LFO_VOLUME_WIDTH} = VoiceRegister;
const {ATTACK, RELEASE} = EnvelopeStage;
const {INVERT, ONE_SHOT, RETRIGGER} = LfoFlag;
const {VOLUME, LEFT, RIGHT, MIX, INIT, GATE} = VoiceStatus;
// The envelope and the LFO are sampled once for each block. A block lasts 0.7 ms, or longer if neither would change in that time.
const MIN_BLOCK_SAMPLES = 32;
const MAX_FREQUENCY = 65535;
const MAX_PULSE_THRESHOLD = 254;
const FREQUENCY_DEPTHS = [0, 1, 2, 4, 6, 9, 12, 17, 24, 34, 48, 67, 93, 131, 183, 256];

/**
 * Phases and levels are fixed-point integers below 2^28, because Hermes allocates to store any other number in a property.
 * @typedef {object} VoiceState
 * @property {number} phase The oscillator's phase.
 * @property {number} noiseIndex The oscillator's index in SHIFT_REGISTER_SEQUENCE.
 * @property {number} stage An `EnvelopeStage`.
 * @property {number} level The envelope's level.
 * @property {number} remainingFrames Frames until the timeout closes the gate.
 * @property {number} lfoPhase
 * @property {number} lfoNoiseIndex The LFO's index in SHIFT_REGISTER_SEQUENCE.
 * @property {boolean} isLfoFinished Whether a one-shot LFO has reached its end.
 */

/** One of the four voices: an oscillator that an envelope and an LFO modulate. */
export class Voice {
    /** @param {Uint8Array} registers A view of the voice's 12 bytes in memory. */
    constructor(registers) {
        this.registers = registers;
        /** @type {VoiceState} */
        this.state = {
            phase: 0,
            noiseIndex: 0,
            stage: ATTACK,
            level: 0,
            remainingFrames: 0,
            lfoPhase: 0,
            lfoNoiseIndex: 0,
            isLfoFinished: false,
        };
        this.oscillator = new Oscillator(this.state);
    }

    /** Returns whether `renderFrame` would have any effect. */
    isActive() {
        const {registers} = this;
        return registers[FREQUENCY] + registers[FREQUENCY + 1] + (registers[STATUS] & INIT) > 0;
    }

    /** Returns whether the voice is routed to exactly one channel. */
    isPanned() {
        const mix = this.registers[STATUS] & MIX;
        return mix === LEFT || mix === RIGHT;
    }

    /**
     * Adds one frame of sound to the channels that the voice is routed to, clears its init bit and writes its peak meter.
     * @param {import('./Channel').AddChange[]} outputsByMix The output of a voice that is routed to no channel, the left one, the right one or both.
     */
    renderFrame(outputsByMix) {
        const {registers} = this;
        const status = registers[STATUS];
        const frequency = registers[FREQUENCY] | (registers[FREQUENCY + 1] << 8);
        if (status & INIT) {
            registers[STATUS] = status & ~INIT;
            this.startNote();
        }
        if (frequency === 0) {
            return;
        }
        if (this.advanceTimeout() || !(status & GATE)) {
            this.state.stage = RELEASE;
        }
        const waveform = (registers[SHAPE] & VoiceShape.WAVEFORM) >> 4;
        this.oscillator.beginFrame(waveform, outputsByMix[(status & MIX) / LEFT]);
        if (this.state.level === 0 && this.state.stage === RELEASE) {
            this.skipFrame(frequency);
            return;
        }
        registers[PEAK] = this.renderBlocks(frequency, (status & VOLUME) * 16, (registers[SHAPE] & VoiceShape.PULSE_WIDTH) * 16);
    }

    /** A note that has faded out draws nothing, but its oscillator and its LFO keep running. */
    skipFrame(frequency) {
        const {registers} = this;
        this.oscillator.skipSamples(SAMPLES_PER_FRAME, frequency);
        advanceLfo(this.state, registers[LFO_FLAGS], registers[LFO_RATE_FREQUENCY] & 0x0f, SAMPLES_PER_FRAME);
        registers[PEAK] = 0;
    }

    startNote() {
        const {state, registers} = this;
        state.stage = ATTACK;
        state.remainingFrames = registers[LENGTH];
        state.isLfoFinished = false;
        if (registers[LFO_FLAGS] & (ONE_SHOT | RETRIGGER)) {
            state.lfoPhase = 0;
        }
    }

    /** Counts one frame towards an enabled timeout, and returns whether it had expired before. */
    advanceTimeout() {
        if (!(this.registers[SHAPE] & VoiceShape.TIMEOUT)) {
            return false;
        }
        if (this.state.remainingFrames === 0) {
            return true;
        }
        this.state.remainingFrames--;
        return false;
    }

    /** Modulates the three values block by block, and returns the amplitude of the last block. A run of equal blocks is drawn as one. */
    renderBlocks(frequency, gain, pulseThreshold) {
        const {state, registers, oscillator} = this;
        const attackDecay = registers[ATTACK_DECAY];
        const sustainRelease = registers[SUSTAIN_RELEASE];
        const steadyCount = countSteadySamples(state, attackDecay, sustainRelease);
        const isSilent = gain === 0 || (steadyCount === Infinity && state.level === 0);
        if (!isSilent && (registers[LFO_RATE_FREQUENCY] > 0x0f || registers[LFO_VOLUME_WIDTH] > 0)) {
            return this.renderLfoBlocks(frequency, gain, pulseThreshold, steadyCount === Infinity);
        }
        const blockSamples = steadyCount < MIN_BLOCK_SAMPLES ? MIN_BLOCK_SAMPLES : steadyCount;
        let runStart = 0;
        let amplitude = 0;
        for (let start = 0; start < SAMPLES_PER_FRAME; start += blockSamples) {
            const sampleCount = start + blockSamples < SAMPLES_PER_FRAME ? blockSamples : SAMPLES_PER_FRAME - start;
            const blockAmplitude = (gain * advanceEnvelope(state, attackDecay, sustainRelease, sampleCount)) >> 8;
            if (start > 0 && blockAmplitude !== amplitude) {
                oscillator.renderBlock(runStart, start, frequency, amplitude, pulseThreshold);
                runStart = start;
            }
            amplitude = blockAmplitude;
        }
        oscillator.renderBlock(runStart, SAMPLES_PER_FRAME, frequency, amplitude, pulseThreshold);
        advanceLfo(state, registers[LFO_FLAGS], registers[LFO_RATE_FREQUENCY] & 0x0f, SAMPLES_PER_FRAME);
        return amplitude;
    }

    /** `renderBlocks` for a voice whose LFO has an effect. */
    renderLfoBlocks(frequency, gain, pulseThreshold, isEnvelopeSettled) {
        const {state, registers, oscillator} = this;
        const attackDecay = registers[ATTACK_DECAY];
        const sustainRelease = registers[SUSTAIN_RELEASE];
        const flags = registers[LFO_FLAGS];
        const rate = registers[LFO_RATE_FREQUENCY] & 0x0f;
        const frequencyDepth = FREQUENCY_DEPTHS[registers[LFO_RATE_FREQUENCY] >> 4];
        const volumeDepth = registers[LFO_VOLUME_WIDTH] & 0x0f;
        const widthDepth = registers[LFO_VOLUME_WIDTH] >> 4;
        const sign = flags & INVERT ? -1 : 1;
        let envelope = 0;
        let runStart = 0;
        let runFrequency = 0;
        let runAmplitude = 0;
        let runThreshold = 0;
        for (let start = 0; start < SAMPLES_PER_FRAME; start += MIN_BLOCK_SAMPLES) {
            const sampleCount = start + MIN_BLOCK_SAMPLES < SAMPLES_PER_FRAME ? MIN_BLOCK_SAMPLES : SAMPLES_PER_FRAME - start;
            if (!isEnvelopeSettled || start === 0) {
                envelope = advanceEnvelope(state, attackDecay, sustainRelease, sampleCount);
            }
            const lfo = advanceLfo(state, flags, rate, sampleCount);
            const blockFrequency = frequencyDepth > 0 ? clamp(frequency + sign * ((frequency * lfo * frequencyDepth) >> 16), 1, MAX_FREQUENCY) : frequency;
            const blockThreshold = widthDepth > 0 ? clamp(pulseThreshold + sign * ((lfo * widthDepth) >> 4), 0, MAX_PULSE_THRESHOLD) : pulseThreshold;
            const gainReduction = (gain * (sign < 0 ? lfo : 255 - lfo) * volumeDepth) >> 12;
            const blockAmplitude = ((gain - gainReduction) * envelope) >> 8;
            if (start > 0 && (blockFrequency !== runFrequency || blockAmplitude !== runAmplitude || blockThreshold !== runThreshold)) {
                oscillator.renderBlock(runStart, start, runFrequency, runAmplitude, runThreshold);
                runStart = start;
            }
            runFrequency = blockFrequency;
            runAmplitude = blockAmplitude;
            runThreshold = blockThreshold;
        }
        oscillator.renderBlock(runStart, SAMPLES_PER_FRAME, runFrequency, runAmplitude, runThreshold);
        return runAmplitude;
    }
}
