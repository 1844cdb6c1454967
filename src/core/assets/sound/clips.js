import {listIndices} from 'core/arrays';
import {
    NO_NOTE,
    NOTE_OFF,
    PATTERN_COUNT,
    PatternFlag,
    PATTERNS_OFFSET,
    PRESET_BYTES,
    PRESET_COUNT,
    ROW_BYTES,
    ROW_COUNT,
    TRACK_COUNT,
    TRACK_MASK,
    TRACKS_OFFSET,
} from 'core/machine/audio/soundLayout';
import {VOICE_COUNT} from 'core/machine/registers';

/** The note that a preset is played at: C4. */
export const PRESET_PITCH = 49;

// A preset that was never edited is all zero, or has a voice's start-up values.
const UNEDITED_PRESETS = ['', '0,0,0,0,0,0,0,0', '8,0,0,15,0,0,0,0'];

/**
 * Something in a sound entry that can be played by itself.
 * @typedef {object} Clip
 * @property {'song' | 'track' | 'sound'} type Played by MUSIC, TRACK or PLAY.
 * @property {number} index The first pattern, the track or the preset.
 */

function readPattern(bytes, pattern) {
    const offset = PATTERNS_OFFSET + pattern * VOICE_COUNT;
    return [...bytes.subarray(offset, offset + VOICE_COUNT)];
}

/**
 * @param {Uint8Array} bytes A sound entry.
 * @param {number} pattern
 * @returns {number[]} The tracks of the voices that have one.
 */
export function listPatternTracks(bytes, pattern) {
    return readPattern(bytes, pattern)
        .map((byte) => byte & TRACK_MASK)
        .filter((track) => track < TRACK_COUNT);
}

/**
 * @param {Uint8Array} bytes A sound entry.
 * @param {number} track
 * @returns {{row: number, pitch: number, preset: number}[]} The rows that start a note.
 */
export function listTrackNotes(bytes, track) {
    const notes = [];
    for (let row = 0; row < ROW_COUNT; row++) {
        const offset = TRACKS_OFFSET + (track * ROW_COUNT + row) * ROW_BYTES;
        const pitch = bytes[offset] ?? NO_NOTE;
        if (pitch !== NO_NOTE && pitch !== NOTE_OFF) {
            notes.push({row, pitch, preset: bytes[offset + 1] >> 4});
        }
    }
    return notes;
}

function groupPatternsIntoSongs(bytes) {
    const songs = [];
    let isSongOpen = false;
    for (let pattern = 0; pattern < PATTERN_COUNT; pattern++) {
        const tracks = listPatternTracks(bytes, pattern);
        const flags = readPattern(bytes, pattern).map((byte) => byte > TRACK_MASK);
        if (!isSongOpen) {
            songs.push({index: pattern, tracks: []});
        }
        songs.at(-1).tracks.push(...tracks);
        isSongOpen = tracks.length > 0 && !flags[PatternFlag.LOOP_END] && !flags[PatternFlag.STOP];
    }
    return songs;
}

function listEditedPresets(bytes) {
    const presets = listIndices(PRESET_COUNT).map((index) => bytes.subarray(index * PRESET_BYTES, (index + 1) * PRESET_BYTES).join());
    return listIndices(PRESET_COUNT).filter((index) => !UNEDITED_PRESETS.includes(presets[index]) && presets.indexOf(presets[index]) === index);
}

/**
 * @param {Uint8Array} bytes A sound entry.
 * @returns {Clip[]} The songs that have notes, then the tracks that no song plays, then the presets that no track plays.
 */
export function listClips(bytes) {
    const notesByTrack = listIndices(TRACK_COUNT).map((track) => listTrackNotes(bytes, track));
    const hasNotes = (track) => notesByTrack[track].length > 0;
    const songs = groupPatternsIntoSongs(bytes).filter((song) => song.tracks.some(hasNotes));
    const songTracks = new Set(songs.flatMap((song) => song.tracks));
    const trackPresets = new Set(notesByTrack.flat().map((note) => note.preset));
    const tracks = listIndices(TRACK_COUNT).filter((track) => hasNotes(track) && !songTracks.has(track));
    const presets = listEditedPresets(bytes).filter((preset) => !trackPresets.has(preset));

    return [
        ...songs.map(({index}) => ({type: 'song', index})),
        ...tracks.map((index) => ({type: 'track', index})),
        ...presets.map((index) => ({type: 'sound', index})),
    ];
}
