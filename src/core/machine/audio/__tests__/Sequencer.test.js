import {Machine} from '../../Machine';
import {VoiceRegister, VOICES_START, VoiceStatus, WORKING_RAM_START} from '../../registers';

const [PATTERN_FIELD, ROW_FIELD, , SPEED_FIELD] = [0, 1, 2, 3];
const NO_TRACK = 64;
const FLAG = 0x80;
const A4 = 58;
const A4_FREQUENCY = 7040;
const BREAK_ROW = [0, 0, 0xf0];
const EMPTY_PATTERN = [NO_TRACK, NO_TRACK, NO_TRACK, NO_TRACK];
const SINGLE_TRACK_PATTERN = [0, NO_TRACK, NO_TRACK, NO_TRACK];

function createMachine({patterns = [SINGLE_TRACK_PATTERN], rows}) {
    const machine = new Machine();
    machine.memory.writeBytes(WORKING_RAM_START + 128, Uint8Array.from([...patterns, EMPTY_PATTERN].flat()));
    machine.memory.writeBytes(WORKING_RAM_START + 384, Uint8Array.from(rows.flat()));
    machine.sound.setSource(WORKING_RAM_START);
    return machine;
}

const runFrames = (sequencer, frameCount) => Array.from({length: frameCount}, () => sequencer.update());

describe('Sequencer', () => {
    it('starts the note of row 0 at the first update, for 8 cycles', () => {
        const {sequencer, memory} = createMachine({rows: [[A4, 0, 0]]});
        sequencer.startMusic(0);

        const cycles = sequencer.update();

        expect([memory.readWord(VOICES_START), cycles]).toEqual([A4_FREQUENCY, 8]);
    });

    it('applies a speed command to its own row', () => {
        const {sequencer} = createMachine({rows: [[0, 0, 0xe2]]});
        sequencer.startMusic(0);

        runFrames(sequencer, 3);

        expect(sequencer.getMusicField(ROW_FIELD)).toBe(1);
    });

    it('applies a command after the preset', () => {
        const {sequencer, memory} = createMachine({rows: [[A4, 0, 0x25]]});
        sequencer.startTrack(0, 0);

        sequencer.update();

        expect(memory.readByte(VOICES_START + VoiceRegister.ATTACK_DECAY)).toBe(0x50);
    });

    it('closes the gate on note 255', () => {
        const {sequencer, sound, memory} = createMachine({rows: [[255, 0, 0]]});
        sound.play(0, A4);
        sequencer.startTrack(0, 0);

        sequencer.update();

        expect(memory.readByte(VOICES_START + VoiceRegister.STATUS) & VoiceStatus.GATE).toBe(0);
    });

    it('stops before an empty pattern', () => {
        const {sequencer} = createMachine({rows: [BREAK_ROW]});
        sequencer.startMusic(0);

        runFrames(sequencer, 9);

        expect([sequencer.getMusicField(PATTERN_FIELD), sequencer.getMusicField(SPEED_FIELD)]).toEqual([0, 0]);
    });

    it('returns from a loop end to the nearest loop start', () => {
        const patterns = [SINGLE_TRACK_PATTERN, [FLAG, NO_TRACK, NO_TRACK, NO_TRACK], [0, NO_TRACK | FLAG, NO_TRACK, NO_TRACK]];
        const {sequencer} = createMachine({patterns, rows: [BREAK_ROW]});
        sequencer.startMusic(2);

        runFrames(sequencer, 9);

        expect(sequencer.getMusicField(PATTERN_FIELD)).toBe(1);
    });

    it('leaves a voice to its track player', () => {
        const {sequencer, memory} = createMachine({rows: [[A4, 0, 0]]});
        sequencer.startMusic(0);
        sequencer.startTrack(1, 0);

        sequencer.update();

        expect(memory.readWord(VOICES_START)).toBe(0);
    });
});
