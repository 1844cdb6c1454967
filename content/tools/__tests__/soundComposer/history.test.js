import {GamepadButton} from 'test/HeadlessConsole';
import {createSoundEntry, getRollPoint, getSliderPoint, Note, openTrack, saveAndReadSteps, startComposer, Tab, ToolbarButton} from '../support/soundComposer';

it('undoes 16 edits', () => {
    const composer = openTrack();
    composer.tapEach(...Array.from({length: 16}, (_, column) => getRollPoint(column, Note.C4)));

    composer.tapRepeatedly(ToolbarButton.UNDO, 16);

    expect(saveAndReadSteps(composer)).toEqual({});
});

it('redoes undone edits in order', () => {
    const composer = openTrack();
    composer.tapEach(getRollPoint(0, Note.C4), getRollPoint(1, Note.D4), ToolbarButton.UNDO, ToolbarButton.UNDO);

    composer.tapScreen(ToolbarButton.REDO);

    expect(saveAndReadSteps(composer)).toEqual({0: [Note.C4, 0x0f, 0]});
});

it('undoes a slider drag in one step', () => {
    const composer = startComposer([createSoundEntry()]);
    composer.dragThrough([getSliderPoint(0, 1), getSliderPoint(0, 14)]);

    composer.tapScreen(ToolbarButton.UNDO);

    expect(composer.saveDisk()).toEqual([createSoundEntry()]);
});

it('undoes a d-pad change of a slider', () => {
    const composer = startComposer([createSoundEntry()]);
    composer.pressButtons(GamepadButton.RIGHT);

    composer.tapScreen(ToolbarButton.UNDO);

    expect(composer.saveDisk()).toEqual([createSoundEntry()]);
});

it('returns to the page of the undone edit', () => {
    const composer = openTrack();
    composer.tapEach(getRollPoint(0, Note.C4), Tab.SONG);

    composer.tapScreen(ToolbarButton.UNDO);

    expect(composer.readText()).toContain('TRACK 0');
});
