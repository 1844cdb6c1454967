import {createEntry, getButtonPoint, readTool, ToolConsole} from './ToolConsole';

const tool = readTool('sound-composer');
const PATTERNS_OFFSET = 128;
const TRACKS_OFFSET = 384;
const TRACK_LENGTH = 96;

/** The standard sound entry. */
export const SOUND_ENTRY = 15;

/** The track number of a voice that is silent in a pattern. */
export const NO_TRACK = 64;

/** Note numbers. The roll opens on C4 to C5. */
export const Note = {C4: 49, D4: 51, E4: 53, G4: 56, C5: 61, OFF: 255};

/** The tab bar. */
export const Tab = {SFX: getButtonPoint(1, 0), NOTES: getButtonPoint(6, 0), SONG: getButtonPoint(11, 0)};

/** The buttons that the main pages share. TITLE opens the list of sounds or tracks. */
export const ToolbarButton = {
    PLAY: getButtonPoint(0, 14),
    COPY: getButtonPoint(10, 14),
    PASTE: getButtonPoint(12, 14),
    MENU: getButtonPoint(14, 14),
    UNDO: getButtonPoint(16, 14),
    REDO: getButtonPoint(18, 14),
    TITLE: getButtonPoint(2, 12),
};

/** The buttons of the SFX page. The four wave buttons set the LFO's wave in the LFO section. */
export const SoundButton = {
    STARTERS: getButtonPoint(2, 14),
    TONE: getButtonPoint(4, 14),
    ENVELOPE: getButtonPoint(6, 14),
    LFO: getButtonPoint(8, 14),
    SAWTOOTH: getButtonPoint(12, 2),
    TRIANGLE: getButtonPoint(14, 2),
    PULSE: getButtonPoint(16, 2),
    NOISE: getButtonPoint(18, 2),
    INVERT: getButtonPoint(14, 4),
    ONCE: getButtonPoint(16, 4),
    RESTART: getButtonPoint(18, 4),
};

/** The first buttons of the starters section. */
export const StarterButton = {COIN: getButtonPoint(1, 2), JUMP: getButtonPoint(8, 2), LASER: getButtonPoint(15, 2), EXPLOSION: getButtonPoint(3, 4)};

/** The buttons of the NOTES page. */
export const NotesButton = {
    PEN: getButtonPoint(2, 14),
    ERASE: getButtonPoint(4, 14),
    SOUNDS: getButtonPoint(6, 14),
    DETAILS: getButtonPoint(8, 14),
    SCROLL_UP: getButtonPoint(18, 2),
    SCROLL_DOWN: getButtonPoint(18, 4),
    OTHER_HALF: getButtonPoint(18, 6),
    TRANSPOSE_UP: getButtonPoint(18, 8),
    TRANSPOSE_DOWN: getButtonPoint(18, 10),
};

/** The buttons of the step details page. */
export const DetailsButton = {
    NEXT_STEP: getButtonPoint(16, 2),
    NOTE_DOWN: getButtonPoint(16, 5),
    SOUND_UP: getButtonPoint(18, 7),
    VOLUME_UP: getButtonPoint(18, 9),
    COMMAND_UP: getButtonPoint(18, 12),
    VALUE_UP: getButtonPoint(18, 14),
};

/** The buttons of the SONG page. */
export const SongButton = {
    NEXT_PATTERN: getButtonPoint(18, 4),
    EDIT_NOTES: getButtonPoint(18, 6),
    NEXT_TRACK: getButtonPoint(18, 8),
    PREVIOUS_TRACK: getButtonPoint(18, 10),
    LOOP_START: getButtonPoint(2, 14),
    LOOP_END: getButtonPoint(4, 14),
    STOP_FLAG: getButtonPoint(6, 14),
    SLOWER: getButtonPoint(8, 14),
    FASTER: getButtonPoint(10, 14),
    COPY_DOWN: getButtonPoint(12, 14),
};

/** The buttons below the lists of sounds and tracks. */
export const ListButton = {DONE: getButtonPoint(16, 14), NO_TRACK: getButtonPoint(1, 14), PREVIOUS_TRACKS: getButtonPoint(16, 14)};

/** The buttons of the menu. */
export const MenuButton = {ENTRIES: getButtonPoint(18, 5), HELP: getButtonPoint(1, 14)};

/** Starts the Sound Composer on `attachedDisk`. */
export function startComposer(attachedDisk = []) {
    return new ToolConsole(tool, attachedDisk);
}

/** Starts the Sound Composer with `steps` in track 0, and opens the NOTES page. */
export function openTrack(steps = {}) {
    const composer = startComposer([createSoundEntry({tracks: [steps]})]);
    composer.tapScreen(Tab.NOTES);
    return composer;
}

/** Starts the Sound Composer on `createSoundEntry(song)`, and opens the SONG page. */
export function openSong(song) {
    const composer = startComposer([createSoundEntry(song)]);
    composer.tapScreen(Tab.SONG);
    return composer;
}

/** Returns the screen point of `value` (0 to 15) on one of a section's four sliders, counted in reading order. */
export function getSliderPoint(sliderIndex, value) {
    return {x: (sliderIndex % 2) * 80 + 10 + value * 4, y: 60 + Math.floor(sliderIndex / 2) * 24};
}

/** Returns the screen point of `note` in one of the roll's 16 columns, before any scrolling. */
export function getRollPoint(column, note) {
    return {x: 20 + column * 8, y: 19 + (Note.C5 - note) * 6};
}

/** Returns the screen point of a voice in one of the SONG page's four rows. */
export function getVoicePoint(row, voice) {
    return getButtonPoint(3 + voice * 3, 4 + row * 2);
}

/** Returns the screen point of one of the 16 items of the sound list or the track list. */
export function getListPoint(index) {
    return getButtonPoint(1 + (index % 4) * 5, 5 + Math.floor(index / 4) * 2);
}

/** Returns the 8 bytes of a sound. */
export function getSound(bytes, index) {
    return bytes.slice(index * 8, index * 8 + 8);
}

/** Returns the 4 bytes of a pattern. */
export function getPattern(bytes, index) {
    return bytes.slice(PATTERNS_OFFSET + index * 4, PATTERNS_OFFSET + index * 4 + 4);
}

/** Returns the steps of a track that are not empty, as `{stepIndex: [note, sound and volume, command and value]}`. */
function getSteps(bytes, trackIndex) {
    const offset = TRACKS_OFFSET + trackIndex * TRACK_LENGTH;
    const steps = Array.from({length: 32}, (_, index) => [index, bytes.slice(offset + index * 3, offset + index * 3 + 3)]);
    return Object.fromEntries(steps.filter(([, stepBytes]) => stepBytes.some((byte) => byte !== 0)));
}

/** Taps SAVE, and returns the steps of a track in the format of `getSteps`. */
export function saveAndReadSteps(composer, trackIndex = 0) {
    return getSteps(composer.saveAndReadEntry(SOUND_ENTRY), trackIndex);
}

/** Returns a sound entry with 16 sustained pulse sounds, the given first patterns, and tracks in the format of `getSteps`. */
export function createSoundEntry({patterns = [[0, NO_TRACK, NO_TRACK, NO_TRACK]], tracks = [{}]} = {}) {
    const bytes = new Uint8Array(TRACKS_OFFSET + tracks.length * TRACK_LENGTH).fill(NO_TRACK, PATTERNS_OFFSET, TRACKS_OFFSET);
    bytes.set(Array(16).fill([0x28, 0, 0, 0x0f, 0, 0, 0, 0]).flat());
    bytes.set(patterns.flat(), PATTERNS_OFFSET);
    tracks.forEach((steps, trackIndex) => {
        Object.entries(steps).forEach(([stepIndex, stepBytes]) => bytes.set(stepBytes, TRACKS_OFFSET + trackIndex * TRACK_LENGTH + stepIndex * 3));
    });
    return createEntry(SOUND_ENTRY, bytes);
}
