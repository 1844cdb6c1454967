import {ErrorCode} from 'core/basic/BasicError';
import {buildEntry} from 'test/storage/programBuilders';
import {DEFAULT_FONT} from '../defaultFont';
import {Machine} from '../Machine';
import {CHARACTERS_START, COLORS_START, PERSISTENT_RAM_START} from '../registers';

const FONT_ADDRESS = 0x8c00;

const buildFilledEntry = (index, size, comment = '') => buildEntry(index, new Uint8Array(size).fill(index + 1), comment);
const readFont = (machine) => machine.memory.readBytes(FONT_ADDRESS, DEFAULT_FONT.length);
const createEntryErrorMatcher = (index) => expect.objectContaining({code: ErrorCode.ENTRY_NOT_IN_ROM, parameters: {index}});

describe('start-up', () => {
    it('packs the entries after the default font', () => {
        const {rom} = new Machine({dataDisk: [buildFilledEntry(1, 32), buildFilledEntry(5, 10)]});

        expect([1, 2, 5, 6].map((index) => rom.getAddress(index))).toEqual([1024, 1056, 1056, 1066]);
    });

    it('copies an entry 0 with the comment FONT to the font characters', () => {
        const entry = buildFilledEntry(0, 1024, 'FONT');

        expect(readFont(new Machine({dataDisk: [entry]}))).toEqual(entry.bytes);
    });

    it('has no font if entry 0 has another comment', () => {
        expect(readFont(new Machine({dataDisk: [buildFilledEntry(0, 16, 'LEVELS')]}))).toEqual(new Uint8Array(1024));
    });

    it.each([
        [31744, DEFAULT_FONT],
        [31745, new Uint8Array(1024)],
        [32769, DEFAULT_FONT],
    ])('chooses the font for a disk of %i bytes', (size, expectedFont) => {
        expect(readFont(new Machine({dataDisk: [buildFilledEntry(4, size)]}))).toEqual(expectedFont);
    });

    it('keeps the default colors after a short palette entry', () => {
        const {memory} = new Machine({dataDisk: [buildFilledEntry(1, 2)]});

        expect([...memory.readBytes(COLORS_START, 4)]).toEqual([2, 2, 47, 0]);
    });

    it('starts with the persistent RAM of an earlier run', () => {
        const earlierMachine = new Machine();
        earlierMachine.memory.writeByte(PERSISTENT_RAM_START + 5, 42);

        const {memory} = new Machine({persistentRam: earlierMachine.getPersistentRam()});

        expect(memory.readByte(PERSISTENT_RAM_START + 5)).toBe(42);
    });
});

describe('a disk larger than the ROM', () => {
    const dataDisk = [buildFilledEntry(0, 32768), buildFilledEntry(2, 16), buildFilledEntry(3, 8), buildFilledEntry(15, 8)];

    it('still supplies the start-up characters', () => {
        expect(new Machine({dataDisk}).memory.readByte(CHARACTERS_START)).toBe(3);
    });

    it('has no address for an unmapped entry', () => {
        expect(() => new Machine({dataDisk}).rom.getAddress(2)).toThrow(createEntryErrorMatcher(2));
    });

    it('rejects an unmapped default map', () => {
        expect(() => new Machine({dataDisk}).map.copyToPlane(0, 0, 1, 1, 0, 0)).toThrow(createEntryErrorMatcher(3));
    });

    it('rejects an unmapped default sound source', () => {
        expect(() => new Machine({dataDisk}).sequencer.startMusic(0)).toThrow(createEntryErrorMatcher(15));
    });
});

describe('snapshots', () => {
    function runFrame({text, sequencer, audio, video, memory}) {
        text.print('AB');
        sequencer.update();
        audio.renderFrame();
        video.renderFrame();
        return {memory: memory.bytes.slice(), frame: video.frame.slice(), samples: audio.left.slice(), tick: sequencer.getMusicField(2)};
    }

    it('replays the same frame after a restore', () => {
        const machine = new Machine();
        machine.sound.play(0, 50, 2);
        machine.sequencer.startMusic(0);
        runFrame(machine);
        const snapshot = machine.createSnapshot();
        const expected = runFrame(machine);
        runFrame(machine);

        machine.restoreSnapshot(snapshot);

        expect(runFrame(machine)).toEqual(expected);
    });

    it('shows the picture of the snapshot at once', () => {
        const machine = new Machine();
        const {frame} = runFrame(machine);
        const snapshot = machine.createSnapshot();
        runFrame(machine);

        machine.restoreSnapshot(snapshot);

        expect(machine.video.frame).toEqual(frame);
    });
});
