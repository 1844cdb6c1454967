// Sound data has 16 presets, then 64 patterns of one byte a voice, then up to 64 tracks.

/** Number of presets. */
export const PRESET_COUNT = 16;
/** Bytes in a preset. */
export const PRESET_BYTES = 8;
/** Offset of pattern 0. */
export const PATTERNS_OFFSET = 128;
/** Number of patterns. */
export const PATTERN_COUNT = 64;
/** Offset of track 0. */
export const TRACKS_OFFSET = 384;
/** Number of tracks. In a pattern, any higher track index means none. */
export const TRACK_COUNT = 64;
/** The bits of a pattern's byte that hold the track index. */
export const TRACK_MASK = 0x7f;
/** Rows in a track. */
export const ROW_COUNT = 32;
/** Bytes in a row: the note, the preset and volume, and the command. */
export const ROW_BYTES = 3;
/** The note of a row that starts nothing. */
export const NO_NOTE = 0;
/** The note of a row that releases the voice. */
export const NOTE_OFF = 255;
/** A pattern's flags are bit 7 of its bytes for these voices. */
export const PatternFlag = Object.freeze({LOOP_START: 0, LOOP_END: 1, STOP: 2});
