import {GamepadButton} from 'test/HeadlessConsole';
import {
    getListPoint,
    getPattern,
    getVoicePoint,
    ListButton,
    NO_TRACK,
    Note,
    openSong,
    saveAndReadSteps,
    SongButton,
    SOUND_ENTRY,
} from '../support/soundComposer';

const FLAG = 0x80;
const FOUR_VOICES = {patterns: [[0, 1, 2, 3]], tracks: [{}, {}, {}, {}]};

const saveAndReadPattern = (composer, index = 0) => getPattern(composer.saveAndReadEntry(SOUND_ENTRY), index);

describe('patterns', () => {
    it.each([
        {name: 'chooses a track from the list', points: [getVoicePoint(0, 2), getVoicePoint(0, 2), getListPoint(9)], expected: [0, 1, 9, 3]},
        {name: 'silences a voice', points: [getVoicePoint(0, 2), getVoicePoint(0, 2), ListButton.NO_TRACK], expected: [0, 1, NO_TRACK, 3]},
        {name: 'steps to the next track', points: [getVoicePoint(0, 3), SongButton.NEXT_TRACK], expected: [0, 1, 2, 4]},
        {name: 'steps below track 0 to no track', points: [SongButton.PREVIOUS_TRACK], expected: [NO_TRACK, 1, 2, 3]},
        {name: 'sets the loop start flag', points: [SongButton.LOOP_START], expected: [FLAG, 1, 2, 3]},
        {name: 'sets the loop end flag', points: [SongButton.LOOP_END], expected: [0, FLAG | 1, 2, 3]},
        {name: 'sets the stop flag', points: [SongButton.STOP_FLAG], expected: [0, 1, FLAG | 2, 3]},
        {name: 'clears a flag', points: [SongButton.STOP_FLAG, SongButton.STOP_FLAG], expected: [0, 1, 2, 3]},
        {name: 'keeps a flag when the track changes', points: [SongButton.LOOP_START, SongButton.NEXT_TRACK], expected: [FLAG | 1, 1, 2, 3]},
    ])('$name', ({points, expected}) => {
        const composer = openSong(FOUR_VOICES);

        composer.tapEach(...points);

        expect(saveAndReadPattern(composer)).toEqual(expected);
    });

    it('extends a loop when its last pattern is copied down', () => {
        const composer = openSong({...FOUR_VOICES, patterns: [[FLAG, FLAG | 1, 2, 3]]});

        composer.tapScreen(SongButton.COPY_DOWN);

        expect(saveAndReadPattern(composer, 0)).toEqual([FLAG, 1, 2, 3]);
        expect(saveAndReadPattern(composer, 1)).toEqual([0, FLAG | 1, 2, 3]);
    });

    it('scrolls as far as pattern 63', () => {
        const composer = openSong(FOUR_VOICES);

        composer.runFrames(300, {touch: SongButton.NEXT_PATTERN});
        composer.applyInput();
        composer.tapScreen(SongButton.NEXT_TRACK);

        expect(saveAndReadPattern(composer, 63)).toEqual([0, NO_TRACK, NO_TRACK, NO_TRACK]);
    });

    it('steps a voice with A and silences one with B', () => {
        const composer = openSong(FOUR_VOICES);

        composer.pressEach(GamepadButton.A, GamepadButton.RIGHT, GamepadButton.B);

        expect(saveAndReadPattern(composer)).toEqual([1, NO_TRACK, 2, 3]);
    });

    it('opens the notes of the selected voice', () => {
        const composer = openSong(FOUR_VOICES);

        composer.tapEach(getVoicePoint(0, 2), SongButton.EDIT_NOTES);

        expect(composer.readText()).toContain('TRACK 2');
    });
});

describe('tempo', () => {
    it('is stored as a speed command in the first step', () => {
        const composer = openSong({tracks: [{0: [Note.C4, 0x0f, 0]}]});

        composer.tapScreen(SongButton.FASTER);

        expect(saveAndReadSteps(composer)).toEqual({0: [Note.C4, 0x0f, 0xe7]});
    });

    it('uses the slow command from 16 frames per step', () => {
        const composer = openSong({tracks: [{0: [0, 0, 0xef]}]});

        composer.tapScreen(SongButton.SLOWER);

        expect(saveAndReadSteps(composer)).toEqual({0: [0, 0, 0xd0]});
    });

    it('does not replace another command', () => {
        const composer = openSong({tracks: [{0: [0, 0, 0x15]}]});

        composer.tapScreen(SongButton.FASTER);

        expect(composer.readText()).toContain("CAN'T SET TEMPO");
    });

    it('is inherited from the previous pattern', () => {
        const composer = openSong({patterns: [Array(4).fill(0), Array(4).fill(1)], tracks: [{0: [0, 0, 0xe6]}, {}]});

        composer.tapScreen(SongButton.NEXT_PATTERN);

        expect(composer.readText()).toMatch(/150 BPM +PATTERN 1/);
    });
});
