import {GamepadButton} from 'test/HeadlessConsole';
import {getListPoint, getRollPoint, ListButton, Note, NotesButton, openTrack, saveAndReadSteps, ToolbarButton} from '../support/soundComposer';

describe('pen', () => {
    it('adds a note at full volume', () => {
        const composer = openTrack();

        composer.tapScreen(getRollPoint(3, Note.E4));

        expect(saveAndReadSteps(composer)).toEqual({3: [Note.E4, 0x0f, 0]});
    });

    it('shows a note in the frame that receives the touch', () => {
        const composer = openTrack();
        const touch = getRollPoint(15, Note.E4);
        const emptyColor = composer.readPixel(touch);

        composer.runFrames(1, {touch});

        expect(composer.readPixel(touch)).not.toBe(emptyColor);
    });

    it('changes the pitch with a vertical drag', () => {
        const composer = openTrack();

        composer.dragThrough([getRollPoint(0, Note.C4), getRollPoint(0, Note.G4)]);

        expect(saveAndReadSteps(composer)).toEqual({0: [Note.G4, 0x0f, 0]});
    });

    it('sets the length with a horizontal drag', () => {
        const composer = openTrack();

        composer.dragThrough([getRollPoint(0, Note.C4), getRollPoint(6, Note.C4), getRollPoint(2, Note.D4)]);

        expect(saveAndReadSteps(composer)).toEqual({0: [Note.C4, 0x0f, 0], 3: [Note.OFF, 0, 0]});
    });

    it('does not lengthen a note over the next one', () => {
        const composer = openTrack({2: [Note.G4, 0x0f, 0]});

        composer.dragThrough([getRollPoint(0, Note.C4), getRollPoint(5, Note.C4)]);

        expect(saveAndReadSteps(composer)).toEqual({0: [Note.C4, 0x0f, 0], 2: [Note.G4, 0x0f, 0]});
    });

    it('uses the chosen sound', () => {
        const composer = openTrack();

        composer.tapEach(NotesButton.SOUNDS, getListPoint(6), ListButton.DONE, getRollPoint(0, Note.C4));

        expect(saveAndReadSteps(composer)).toEqual({0: [Note.C4, 0x6f, 0]});
    });
});

describe('view', () => {
    it('reaches step 31', () => {
        const composer = openTrack();

        composer.tapEach(NotesButton.OTHER_HALF, getRollPoint(15, Note.C4));

        expect(saveAndReadSteps(composer)).toEqual({31: [Note.C4, 0x0f, 0]});
    });

    it.each([
        {button: NotesButton.SCROLL_UP, point: getRollPoint(0, Note.C5), expected: 96},
        {button: NotesButton.SCROLL_DOWN, point: getRollPoint(0, Note.C4), expected: 1},
    ])('scrolls as far as note $expected', ({button, point, expected}) => {
        const composer = openTrack();

        composer.tapRepeatedly(button, 9);
        composer.tapScreen(point);

        expect(saveAndReadSteps(composer)).toEqual({0: [expected, 0x0f, 0]});
    });
});

it('erases a note and its release but keeps its command', () => {
    const composer = openTrack({0: [Note.C4, 0x1f, 0xe6], 4: [Note.OFF, 0, 0], 8: [Note.G4, 0x1f, 0]});

    composer.tapEach(NotesButton.ERASE, getRollPoint(0, Note.C4));

    expect(saveAndReadSteps(composer)).toEqual({0: [0, 0, 0xe6], 8: [Note.G4, 0x1f, 0]});
});

it('erases with B and draws with A', () => {
    const composer = openTrack({0: [Note.C4, 0x0f, 0]});

    composer.pressEach(GamepadButton.B, GamepadButton.RIGHT, GamepadButton.UP, GamepadButton.UP, GamepadButton.A);

    expect(saveAndReadSteps(composer)).toEqual({1: [Note.D4, 0x0f, 0]});
});

it('copies a track to track 63', () => {
    const steps = {0: [Note.C4, 0x2a, 0xe6], 31: [Note.OFF, 0, 0]};
    const composer = openTrack(steps);

    composer.tapEach(ToolbarButton.COPY, ToolbarButton.TITLE, ListButton.PREVIOUS_TRACKS, getListPoint(15), ToolbarButton.PASTE);

    expect(saveAndReadSteps(composer, 63)).toEqual(steps);
});

describe('transposing', () => {
    it.each([
        {button: NotesButton.TRANSPOSE_UP, semitones: 1},
        {button: NotesButton.TRANSPOSE_DOWN, semitones: -1},
    ])('moves the notes, but not the releases, by $semitones', ({button, semitones}) => {
        const composer = openTrack({0: [Note.C4, 0x0f, 0], 1: [Note.OFF, 0, 0], 31: [Note.G4, 0x0f, 0]});

        composer.tapScreen(button);

        expect(saveAndReadSteps(composer)).toEqual({0: [Note.C4 + semitones, 0x0f, 0], 1: [Note.OFF, 0, 0], 31: [Note.G4 + semitones, 0x0f, 0]});
    });

    it('moves no note if one would leave the range', () => {
        const composer = openTrack({0: [Note.C4, 0x0f, 0], 1: [96, 0x0f, 0]});

        composer.tapScreen(NotesButton.TRANSPOSE_UP);

        expect(composer.saveDisk()).toBeNull();
    });
});
