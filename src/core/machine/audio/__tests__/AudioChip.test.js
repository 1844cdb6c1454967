import {Machine} from '../../Machine';
import {LfoFlag, VoiceRegister, VOICES_START, VoiceStatus} from '../../registers';

const [SAWTOOTH, TRIANGLE, PULSE, NOISE] = [0, 1, 2, 3];
const A4 = 58;
const HIGHEST_PITCH = 96;
const FILTER_MEMORY_SAMPLES = 2;
// One voice peaks at 0.146, and the highest sustain level is 15/16 of that.
const FULL_LEVEL = 0.137;

function renderSamples({audio}, frameCount) {
    return Array.from({length: frameCount}).flatMap(() => {
        audio.renderFrame();
        return [...audio.left];
    });
}

/** Returns a frame of noise at full volume that follows a second at `volume`. */
function renderNoiseAfterVolume(pitch, volume) {
    const machine = new Machine();
    machine.sound.setSound(0, NOISE);
    machine.sound.setVolume(0, volume);
    machine.sound.play(0, pitch);
    renderSamples(machine, 60);
    machine.sound.setVolume(0, 15);
    return renderSamples(machine, 1).slice(FILTER_MEMORY_SAMPLES);
}

const computeRms = (samples) => Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
const countPeriods = (samples) => samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0).length;

describe('AudioChip', () => {
    it('is silent at start-up', () => {
        expect(computeRms(renderSamples(new Machine(), 2))).toBe(0);
    });

    it.each([SAWTOOTH, TRIANGLE, PULSE])('plays pitch 58 at 440 Hz with waveform %i', (waveform) => {
        const machine = new Machine();
        machine.sound.setSound(0, waveform);

        machine.sound.play(0, A4);

        expect(countPeriods(renderSamples(machine, 60))).toBe(440);
    });

    it.each([
        [SAWTOOTH, FULL_LEVEL / Math.sqrt(3)],
        [TRIANGLE, FULL_LEVEL / Math.sqrt(3)],
        [PULSE, FULL_LEVEL],
        [NOISE, FULL_LEVEL / Math.sqrt(3)],
    ])('plays waveform %i at its full level', (waveform, expectedRms) => {
        const machine = new Machine();
        machine.sound.setSound(0, waveform);

        machine.sound.play(0, A4);

        expect(computeRms(renderSamples(machine, 60))).toBeCloseTo(expectedRms, 2);
    });

    it('routes a voice to one channel', () => {
        const {sound, audio} = new Machine();
        sound.setVolume(0, 15, 2);
        sound.play(0, A4);

        audio.renderFrame();

        expect([computeRms(audio.left), computeRms(audio.right) > 0.05]).toEqual([0, true]);
    });

    it('plays a centered voice on both channels while another voice is panned', () => {
        const {sound, audio} = new Machine();
        sound.setVolume(1, 15, 2);
        sound.play(0, A4);

        audio.renderFrame();

        expect(computeRms(audio.left)).toBeGreaterThan(0.05);
        expect(audio.right).toEqual(audio.left);
    });

    it.each([A4, HIGHEST_PITCH])('keeps clocking the noise of pitch %i while its volume is 0', (pitch) => {
        expect(renderNoiseAfterVolume(pitch, 0)).toEqual(renderNoiseAfterVolume(pitch, 15));
    });

    it('decays to the sustain level, which the peak meter shows', () => {
        const machine = new Machine();
        machine.sound.setEnvelope(0, 0, 1, 8, 0);
        machine.sound.play(0, A4);

        renderSamples(machine, 5);

        expect(machine.memory.readByte(VOICES_START + VoiceRegister.PEAK)).toBe(119);
    });

    it('ends a note after its length', () => {
        const machine = new Machine();

        machine.sound.play(0, A4, 2);

        expect([0, 1, 2, 3].map(() => computeRms(renderSamples(machine, 1)) > 0.05)).toEqual([true, true, false, false]);
    });

    it('clears the init bit but never the gate', () => {
        const machine = new Machine();
        machine.sound.play(0, A4, 1);

        renderSamples(machine, 3);

        expect(machine.memory.readByte(VOICES_START + VoiceRegister.STATUS) & (VoiceStatus.INIT | VoiceStatus.GATE)).toBe(VoiceStatus.GATE);
    });

    it('raises the pitch by almost an octave at the full LFO depth', () => {
        const machine = new Machine();
        machine.sound.setLfoFlags(0, LfoFlag.WAVEFORM, 2);
        machine.sound.setLfo(0, 0, 15);

        machine.sound.play(0, A4);

        expect(countPeriods(renderSamples(machine, 60))).toBe(878);
    });
});
