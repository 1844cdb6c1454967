import {getEntry, getEntryType} from 'core/program/dataDisk';
import {MAX_DISK_BYTES} from 'core/program/limits';
import {DialogButton, getEntryPoint} from '../support/dialogs';
import {
    createSoundEntry,
    getRollPoint,
    MenuButton,
    NO_TRACK,
    Note,
    openSong,
    SongButton,
    SOUND_ENTRY,
    SoundButton,
    startComposer,
    Tab,
    ToolbarButton,
} from '../support/soundComposer';
import {createEntry, createVariedBytes} from '../support/ToolConsole';

const NOISE_BITS = 0x30;

function openEntry(composer, index) {
    composer.tapEach(ToolbarButton.MENU, MenuButton.ENTRIES, getEntryPoint(index), DialogButton.OPEN_ENTRY);
}

it.each([128, 384, 6528, 7000])('changes only the edited byte of an imported entry of %i bytes', (byteCount) => {
    const bytes = createVariedBytes(byteCount).with(0, 0);
    const composer = startComposer([createEntry(SOUND_ENTRY, bytes)]);

    composer.tapScreen(SoundButton.NOISE);

    expect(composer.saveDisk()).toEqual([createEntry(SOUND_ENTRY, bytes.with(0, NOISE_BITS))]);
});

it('adds empty patterns when an entry with only sounds gets a track', () => {
    const composer = startComposer([createEntry(SOUND_ENTRY, new Uint8Array(128))]);

    composer.tapEach(Tab.NOTES, getRollPoint(0, Note.C4));

    expect(composer.saveAndReadEntry(SOUND_ENTRY).slice(128, 385)).toEqual([...Array(256).fill(NO_TRACK), Note.C4]);
});

it('grows to hold an empty track that a pattern plays', () => {
    const composer = openSong({tracks: [{}]});

    composer.tapScreen(SongButton.NEXT_TRACK);

    expect(composer.saveAndReadEntry(SOUND_ENTRY)).toHaveLength(384 + 2 * 96);
});

it('creates another entry of type sound', () => {
    const composer = startComposer();

    openEntry(composer, 14);

    expect(getEntryType(getEntry(composer.saveDisk(), 14))).toBe('sound');
});

it('stores the edits of two entries as one version', () => {
    const composer = startComposer([{...createSoundEntry(), index: 14}, createSoundEntry()]);
    composer.tapScreen(SoundButton.NOISE);
    openEntry(composer, 14);
    composer.tapScreen(SoundButton.TRIANGLE);

    composer.saveDisk();

    expect(composer.savedDisks.map((disk) => disk.map((entry) => entry.bytes[0]))).toEqual([[0x18, 0x38]]);
});

it('saves the other edits after a new entry that does not fit is discarded', () => {
    const composer = startComposer([createEntry(9, new Uint8Array(MAX_DISK_BYTES - 500)), createSoundEntry()]);
    composer.tapScreen(SoundButton.NOISE);
    openEntry(composer, 14);
    composer.saveDisk();

    composer.tapScreen(DialogButton.DISCARD);

    expect(composer.saveAndReadEntry(SOUND_ENTRY)[0]).toBe(0x38);
});

it('refuses to open the characters entry', () => {
    const composer = startComposer();

    openEntry(composer, 2);

    expect(composer.readText()).toContain('ENTRY 2 IS TAKEN');
});

it('refuses to edit an entry that does not fit in memory', () => {
    const composer = startComposer([createEntry(SOUND_ENTRY, new Uint8Array(20000))]);

    expect(composer.readText()).toContain("CAN'T EDIT ENTRY 15");
});
