import {DetailsButton, getRollPoint, Note, NotesButton, openTrack, saveAndReadSteps} from '../support/soundComposer';

it.each([
    {name: 'note', button: DetailsButton.NOTE_DOWN, expected: [Note.E4 - 1, 0x28, 0x13]},
    {name: 'sound', button: DetailsButton.SOUND_UP, expected: [Note.E4, 0x38, 0x13]},
    {name: 'volume', button: DetailsButton.VOLUME_UP, expected: [Note.E4, 0x29, 0x13]},
    {name: 'command', button: DetailsButton.COMMAND_UP, expected: [Note.E4, 0x28, 0x23]},
    {name: 'command value', button: DetailsButton.VALUE_UP, expected: [Note.E4, 0x28, 0x14]},
])('changes only the $name of the selected step', ({button, expected}) => {
    const composer = openTrack({5: [Note.E4, 0x28, 0x13]});

    composer.tapEach(NotesButton.DETAILS, button);

    expect(saveAndReadSteps(composer)).toEqual({5: expected});
});

it('does not carry a volume above 15 into the sound', () => {
    const composer = openTrack({0: [Note.E4, 0x0f, 0]});

    composer.tapEach(NotesButton.DETAILS, DetailsButton.VOLUME_UP);

    expect(composer.saveDisk()).toBeNull();
});

it('turns the next, empty step into a release', () => {
    const composer = openTrack();

    composer.tapEach(NotesButton.DETAILS, DetailsButton.NEXT_STEP, DetailsButton.NOTE_DOWN);

    expect(saveAndReadSteps(composer)).toEqual({1: [Note.OFF, 0, 0]});
});

it('opens on the start of the note that was drawn last', () => {
    const composer = openTrack();
    composer.dragThrough([getRollPoint(4, Note.G4), getRollPoint(7, Note.G4)]);

    composer.tapScreen(NotesButton.DETAILS);

    expect(composer.readText()).toMatch(/STEP 4\s+NOTE +G4/);
});
