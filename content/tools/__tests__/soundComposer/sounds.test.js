import {GamepadButton} from 'test/HeadlessConsole';
import {
    createSoundEntry,
    getListPoint,
    getSliderPoint,
    getSound,
    ListButton,
    SOUND_ENTRY,
    SoundButton,
    startComposer,
    StarterButton,
    ToolbarButton,
} from '../support/soundComposer';

const ORIGINAL_SOUND = getSound(Array.from(createSoundEntry().bytes), 0);
const CURVE_COLOR = 11;

let composer;
const saveAndReadSound = (index = 0) => getSound(composer.saveAndReadEntry(SOUND_ENTRY), index);
const findCurveY = (x) => Array.from({length: 32}, (_, index) => 16 + index).find((y) => composer.readPixel({x, y}) === CURVE_COLOR);

beforeEach(() => {
    composer = startComposer([createSoundEntry()]);
});

describe('fields', () => {
    it.each([
        {name: 'sawtooth wave', points: [SoundButton.SAWTOOTH], offset: 0, expected: 0x08},
        {name: 'triangle wave', points: [SoundButton.TRIANGLE], offset: 0, expected: 0x18},
        {name: 'noise wave', points: [SoundButton.NOISE], offset: 0, expected: 0x38},
        {name: 'pulse width', points: [getSliderPoint(0, 3)], offset: 0, expected: 0x23},
        {name: 'attack', points: [SoundButton.ENVELOPE, getSliderPoint(0, 15)], offset: 2, expected: 0x0f},
        {name: 'decay', points: [SoundButton.ENVELOPE, getSliderPoint(1, 6)], offset: 2, expected: 0x60},
        {name: 'sustain', points: [SoundButton.ENVELOPE, getSliderPoint(2, 0)], offset: 3, expected: 0x00},
        {name: 'release', points: [SoundButton.ENVELOPE, getSliderPoint(3, 9)], offset: 3, expected: 0x9f},
        {name: 'LFO wave', points: [SoundButton.LFO, SoundButton.SAWTOOTH], offset: 4, expected: 0x01},
        {name: 'LFO invert flag', points: [SoundButton.LFO, SoundButton.INVERT], offset: 4, expected: 0x04},
        {name: 'LFO one-shot flag', points: [SoundButton.LFO, SoundButton.ONCE], offset: 4, expected: 0x08},
        {name: 'LFO retrigger flag', points: [SoundButton.LFO, SoundButton.RESTART], offset: 4, expected: 0x10},
        {name: 'LFO rate', points: [SoundButton.LFO, getSliderPoint(0, 11)], offset: 5, expected: 0x0b},
        {name: 'LFO frequency depth', points: [SoundButton.LFO, getSliderPoint(1, 4)], offset: 5, expected: 0x40},
        {name: 'LFO volume depth', points: [SoundButton.LFO, getSliderPoint(2, 7)], offset: 6, expected: 0x07},
        {name: 'LFO pulse width depth', points: [SoundButton.LFO, getSliderPoint(3, 2)], offset: 6, expected: 0x20},
    ])('sets only the $name', ({points, offset, expected}) => {
        composer.tapEach(...points);

        expect(saveAndReadSound()).toEqual(ORIGINAL_SOUND.with(offset, expected));
    });

    it('enables the timeout with a length', () => {
        composer.tapScreen(getSliderPoint(1, 15));

        expect(saveAndReadSound().slice(0, 2)).toEqual([0x68, 255]);
    });

    it('disables the timeout at length 0', () => {
        composer.dragThrough([getSliderPoint(1, 15), getSliderPoint(1, 0)]);

        expect(saveAndReadSound()).toEqual(ORIGINAL_SOUND);
    });

    it('changes a slider by 1 with the d-pad', () => {
        composer.pressEach(GamepadButton.DOWN, GamepadButton.RIGHT, GamepadButton.RIGHT);

        expect(saveAndReadSound()[1]).toBe(2);
    });
});

describe('feedback', () => {
    it('plays the sound after an edit', () => {
        composer.tapScreen(SoundButton.TRIANGLE);

        expect(composer.isAudible()).toBe(true);
    });

    it('ends a sustained sound within a second', () => {
        composer.tapScreen(ToolbarButton.PLAY);
        composer.runUntil(() => composer.isAudible());

        composer.runFrames(60);

        expect(composer.isAudible()).toBe(false);
    });

    it('draws a lower envelope for a lower sustain', () => {
        composer.tapScreen(SoundButton.ENVELOPE);
        const originalY = findCurveY(60);

        composer.tapScreen(getSliderPoint(2, 5));

        expect(findCurveY(60)).toBeGreaterThan(originalY);
    });

    it('draws a higher LFO peak for a greater depth', () => {
        composer.tapScreen(SoundButton.LFO);
        const originalY = findCurveY(48);

        composer.tapScreen(getSliderPoint(1, 15));

        expect(findCurveY(48)).toBeLessThan(originalY);
    });
});

it.each([
    {name: 'COIN', expected: [0x68, 24, 0x70, 0x30, 0x0e, 0xbc, 0, 0]},
    {name: 'JUMP', expected: [0x64, 16, 0x70, 0x20, 0x0d, 0xdb, 0, 0]},
    {name: 'LASER', expected: [0x48, 14, 0x60, 0x20, 0x09, 0xfb, 0, 0]},
    {name: 'EXPLOSION', expected: [0x78, 50, 0x90, 0x60, 0x09, 0xf7, 0, 0]},
])('replaces the sound with the $name starter', ({name, expected}) => {
    composer.tapEach(SoundButton.STARTERS, StarterButton[name]);

    expect(saveAndReadSound()).toEqual(expected);
});

it('copies a sound to sound 15', () => {
    composer.tapEach(SoundButton.NOISE, ToolbarButton.COPY);

    composer.tapEach(ToolbarButton.TITLE, getListPoint(15), ListButton.DONE, ToolbarButton.PASTE);

    expect(saveAndReadSound(15)).toEqual(ORIGINAL_SOUND.with(0, 0x38));
});
