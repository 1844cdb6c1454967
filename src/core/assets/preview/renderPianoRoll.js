import {ROW_COUNT} from 'core/machine/audio/soundLayout';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {VOICE_COUNT} from 'core/machine/registers';
import {listClips, listPatternTracks, listTrackNotes} from '../sound/clips';
import {Raster} from './Raster';

const BACKDROP_COLOR = 1;
const BEAT_COLOR = 2;
const VOICE_COLORS = [60, 11, 53, 29];
const ROWS_PER_BEAT = 4;
const ROW_WIDTH = SCREEN_WIDTH / ROW_COUNT;
const NOTE_HEIGHT = 5;
const MARGIN = 12;

/** Returns the notes of each voice: those of the first song's opening, or else of the first tracks, or else one for each preset. */
function listVoices(bytes) {
    const clips = listClips(bytes);
    const listClipIndices = (type) => clips.filter((clip) => clip.type === type).map((clip) => clip.index);
    const [firstPattern] = listClipIndices('song');
    const tracks = firstPattern === undefined ? listClipIndices('track').slice(0, VOICE_COUNT) : listPatternTracks(bytes, firstPattern);
    if (tracks.length > 0) {
        return tracks.map((track) => listTrackNotes(bytes, track));
    }
    return [listClipIndices('sound').map((preset) => ({row: preset * 2, pitch: preset}))];
}

/**
 * @param {Uint8Array} bytes A sound entry.
 * @returns {Raster} Its first notes, on a picture of the screen's size.
 */
export function renderPianoRoll(bytes) {
    const voices = listVoices(bytes);
    const pitches = voices.flat().map((note) => note.pitch);
    const highestPitch = Math.max(...pitches) + 1;
    const pitchHeight = (SCREEN_HEIGHT - 2 * MARGIN - NOTE_HEIGHT) / (highestPitch - Math.min(...pitches) + 1);

    const raster = new Raster(SCREEN_WIDTH, SCREEN_HEIGHT, BACKDROP_COLOR);
    for (let row = ROWS_PER_BEAT; row < ROW_COUNT; row += ROWS_PER_BEAT) {
        raster.fillRect(row * ROW_WIDTH - 1, 0, 1, SCREEN_HEIGHT, BEAT_COLOR);
    }
    voices.forEach((notes, voice) => {
        notes.forEach(({row, pitch}, noteIndex) => {
            const rowCount = Math.min(ROWS_PER_BEAT, (notes[noteIndex + 1]?.row ?? ROW_COUNT) - row);
            const top = MARGIN + Math.round((highestPitch - pitch) * pitchHeight);
            raster.fillRect(row * ROW_WIDTH, top, rowCount * ROW_WIDTH - 1, NOTE_HEIGHT, VOICE_COLORS[voice]);
        });
    });
    return raster;
}
