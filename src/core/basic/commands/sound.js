import {LfoFlag} from 'core/machine/registers';
import {checkIndex} from '../compiler/arguments';
import {defineBitFieldStatement, WHOLE_BYTE} from './bitFields';

const PITCH_COUNT = 97;
const LFO_MASKS = [LfoFlag.WAVEFORM, LfoFlag.INVERT, LfoFlag.ONE_SHOT, LfoFlag.RETRIGGER];

const LFO_FLAG_STATEMENTS = [
    {syntax: 'LFO WAVE voice:0..3, waveform?:0..3, invert?:flag, oneShot?:flag, retrigger?:flag', masks: LFO_MASKS},
    {syntax: 'LFO.A voice:0..3, flags:0..255', masks: [WHOLE_BYTE]},
    {syntax: 'LFO.A voice:0..3, (waveform?:0..3[, invert?:-1..1[, oneShot?:-1..1[, retrigger?:-1..1]]])', masks: LFO_MASKS},
].map((definition) => defineBitFieldStatement({...definition, run: ({machine}, voice, mask, bits) => machine.sound.setLfoFlags(voice, mask, bits)}));

// The pitch is checked as an integer, but keeps its fraction.
function playNote({machine, meter}, voice, pitch, length, preset) {
    checkIndex('pitch', pitch, PITCH_COUNT);
    meter.charge(machine.sound.play(voice, pitch, length, preset));
}

/** @type {import('.').CommandGroup} */
export const SOUND_COMMANDS = {
    topic: 'sound',
    statements: [
        {syntax: 'PLAY voice:0..3, pitch[, length:0..255] [SOUND sound:0..15]', run: playNote},
        {syntax: 'STOP [voice:0..3]', run: ({machine: {sequencer}}, voice) => (voice === undefined ? sequencer.stopAll() : sequencer.stopVoice(voice))},
        {
            syntax: 'SOUND voice:0..3, waveform?:0..3, pulseWidth?:0..15, length?:0..255',
            run: ({machine}, voice, waveform, pulseWidth, length) => machine.sound.setSound(voice, waveform, pulseWidth, length),
        },
        {syntax: 'VOLUME voice:0..3, volume?:0..15, mix?:0..3', run: ({machine}, voice, volume, mix) => machine.sound.setVolume(voice, volume, mix)},
        {
            syntax: 'ENVELOPE voice:0..3, attack?:0..15, decay?:0..15, sustain?:0..15, release?:0..15',
            run: ({machine}, voice, attack, decay, sustain, release) => machine.sound.setEnvelope(voice, attack, decay, sustain, release),
        },
        {
            syntax: 'LFO voice:0..3, rate?:0..15, frequencyDepth?:0..15, volumeDepth?:0..15, pulseWidthDepth?:0..15',
            run: ({machine}, voice, rate, frequency, volume, pulseWidth) => machine.sound.setLfo(voice, rate, frequency, volume, pulseWidth),
        },
        ...LFO_FLAG_STATEMENTS,
        {syntax: 'SOUND SOURCE address:0..65535', run: ({machine}, address) => machine.sound.setSource(address)},
        {syntax: 'MUSIC [pattern:0..63]', run: ({machine}, pattern) => machine.sequencer.startMusic(pattern ?? 0)},
        {syntax: 'TRACK track:0..63, voice:0..3', run: ({machine}, track, voice) => machine.sequencer.startTrack(track, voice)},
    ],
    functions: [{syntax: 'MUSIC(field:0..3)', isInteger: true, isReadOnly: true, run: ({machine}, field) => machine.sequencer.getMusicField(field)}],
};
