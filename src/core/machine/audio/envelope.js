import {SAMPLE_RATE} from './sampleRate';

const LEVEL_SHIFT = 19;
const MAX_LEVEL = 255 << LEVEL_SHIFT;
const STAGE_SECONDS = [0.002, 0.03, 0.06, 0.09, 0.14, 0.21, 0.31, 0.47, 0.7, 1, 1.6, 2.4, 3.5, 5, 8, 12];
const LEVEL_STEPS = STAGE_SECONDS.map((seconds) => Math.round((256 << LEVEL_SHIFT) / seconds / SAMPLE_RATE));

/** The stages of an envelope. Decay also holds the sustain level. */
export const EnvelopeStage = Object.freeze({ATTACK: 0, DECAY: 1, RELEASE: 2});
const {ATTACK, DECAY} = EnvelopeStage;

function getSustainLevel(sustainRelease) {
    return ((sustainRelease & 0x0f) * 16) << LEVEL_SHIFT;
}

/**
 * Returns for how many samples the envelope's output changes by less than 1. That is Infinity once it has settled,
 * and 0 during the attack, which may turn into a faster decay.
 * @param {import('./Voice').VoiceState} state
 * @param {number} attackDecay The register's value.
 * @param {number} sustainRelease The register's value.
 */
export function countSteadySamples({stage, level}, attackDecay, sustainRelease) {
    if (stage === ATTACK) {
        return 0;
    }
    if (level <= (stage === DECAY ? getSustainLevel(sustainRelease) : 0)) {
        return Infinity;
    }
    return Math.floor((1 << LEVEL_SHIFT) / LEVEL_STEPS[(stage === DECAY ? attackDecay : sustainRelease) >> 4]);
}

/**
 * Advances the envelope by `sampleCount` samples of its current stage, and returns its output from 0 to 255.
 * @param {import('./Voice').VoiceState} state
 * @param {number} attackDecay The register's value.
 * @param {number} sustainRelease The register's value.
 * @param {number} sampleCount
 */
export function advanceEnvelope(state, attackDecay, sustainRelease, sampleCount) {
    let {level} = state;
    if (state.stage === ATTACK) {
        level += LEVEL_STEPS[attackDecay & 0x0f] * sampleCount;
        if (level >= MAX_LEVEL) {
            level = MAX_LEVEL;
            state.stage = DECAY;
        }
    } else if (state.stage === DECAY) {
        // Decay is not clamped: it stops at the first step that reaches or passes the sustain level.
        const step = LEVEL_STEPS[attackDecay >> 4];
        const remainingCount = (level - getSustainLevel(sustainRelease)) / step;
        if (remainingCount > 0) {
            level -= step * (remainingCount < sampleCount ? Math.ceil(remainingCount) : sampleCount);
        }
    } else {
        level -= LEVEL_STEPS[sustainRelease >> 4] * sampleCount;
    }
    state.level = level > 0 ? level : 0;
    return state.level >> LEVEL_SHIFT;
}
