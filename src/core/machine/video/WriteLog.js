import {GRAPHICS_BLOCK_BYTES} from '../DirtyBlockSet';
import {SCREEN_HEIGHT} from '../frame';

const MAX_ENTRY_COUNT = 1024;
const MAX_ENTRY_WORDS = GRAPHICS_BLOCK_BYTES / 4;
// Line numbers continue into the next frame, whose line 0 is SCREEN_HEIGHT.
const NEXT_FRAME_END = 2 * SCREEN_HEIGHT;

/**
 * The words of memory from index `start` up to `end`, as they were before `line`.
 * @typedef {object} Entry
 * @property {number} line
 * @property {number} start
 * @property {number} end
 * @property {Int32Array} words
 * @property {boolean} hasChanged Whether the words differ from those of the previous frame's entry at the same index.
 * @property {number} overwriteLine The line of the next entry for the same words. Valid only while the frames have the same spans.
 */

/** @returns {Entry} */
function createEntry() {
    return {line: 0, start: 0, end: 0, words: new Int32Array(MAX_ENTRY_WORDS), hasChanged: false, overwriteLine: 0};
}

/**
 * The writes of a frame with a raster handler, kept to be drawn afterwards. Alternating between the handler and the drawing takes far longer,
 * probably because the processor cannot predict the jumps of the Hermes interpreter through so long a loop.
 *
 * Most handlers write the same spans on the same lines in every frame. Then a line can differ from the previous frame only between
 * an entry that has changed and the entry that overwrites it, and all other lines are skipped.
 */
export class WriteLog {
    /**
     * @param {Int32Array} memoryWords
     * @param {import('./PixelPipeline').PixelPipeline} pixels
     */
    constructor(memoryWords, pixels) {
        this.memoryWords = memoryWords;
        this.pixels = pixels;
        /** @type {Entry[]} The first `entryCount` belong to this frame. The others still hold the previous frame's writes. */
        this.entries = [];
        this.entryCount = 0;
        this.previousEntryCount = 0;
        /** Whether each entry so far has the line and span of the previous frame's entry at its index. */
        this.hasSameSpans = false;
        this.areOverwriteLinesValid = false;
        /** The lines above this one may differ from the previous frame. */
        this.changedEndLine = 0;
    }

    /** Records the words of memory from index `start` up to `end`, which lie in one block. A full log is replayed first. */
    append(line, start, end) {
        if (this.entryCount === MAX_ENTRY_COUNT) {
            // Neither part of a split frame can be compared with the previous frame.
            this.discardHistory();
            this.replay();
            this.discardHistory();
        }
        const {memoryWords} = this;
        const entry = (this.entries[this.entryCount++] ??= createEntry());
        if (entry.line !== line || entry.start !== start || entry.end !== end) {
            entry.line = line;
            entry.start = start;
            entry.end = end;
            this.hasSameSpans = false;
        }
        const {words} = entry;
        let hasChanged = false;
        for (let index = start; index < end; index++) {
            const word = memoryWords[index];
            if (word !== words[index - start]) {
                words[index - start] = word;
                hasChanged = true;
            }
        }
        entry.hasChanged = hasChanged;
    }

    /** Keeps this frame and the next one from skipping lines. Call it when something other than the log changes the picture. */
    discardHistory() {
        this.hasSameSpans = false;
    }

    /** Applies the entries in order, and empties the log. */
    replay() {
        if (this.hasSameSpans && this.entryCount === this.previousEntryCount) {
            this.replayChangedLines();
        } else {
            this.replayAllLines();
        }
        this.previousEntryCount = this.entryCount;
        this.entryCount = 0;
        this.hasSameSpans = true;
        this.changedEndLine = Math.max(0, this.changedEndLine - SCREEN_HEIGHT);
    }

    replayAllLines() {
        const {entries, entryCount, pixels} = this;
        for (let index = 0; index < entryCount; index++) {
            const {line, start, end, words} = entries[index];
            pixels.applyWords(line, start, end, words, -start);
        }
        this.areOverwriteLinesValid = false;
        this.changedEndLine = NEXT_FRAME_END;
    }

    replayChangedLines() {
        if (!this.areOverwriteLinesValid) {
            this.findOverwriteLines();
        }
        const {entries, entryCount, pixels} = this;
        let {changedEndLine} = this;
        let skippedEndLine = 0;
        for (let index = 0; index < entryCount; index++) {
            const entry = entries[index];
            const {line, overwriteLine} = entry;
            if (entry.hasChanged) {
                changedEndLine = overwriteLine > changedEndLine ? overwriteLine : changedEndLine;
            } else if (line >= changedEndLine && line >= skippedEndLine) {
                skippedEndLine = this.findChangedLine(index);
                pixels.skipLines(line, skippedEndLine);
            }
            // An entry that this frame overwrites within the skipped lines is never visible.
            if (overwriteLine > skippedEndLine || overwriteLine >= SCREEN_HEIGHT) {
                pixels.applyWords(line, entry.start, entry.end, entry.words, -entry.start);
            }
        }
        this.changedEndLine = changedEndLine;
    }

    /** Returns the line of the first changed entry from `firstIndex` on, or SCREEN_HEIGHT. */
    findChangedLine(firstIndex) {
        const {entries, entryCount} = this;
        for (let index = firstIndex; index < entryCount; index++) {
            if (entries[index].hasChanged) {
                return entries[index].line;
            }
        }
        return SCREEN_HEIGHT;
    }

    /** Sets each entry's `overwriteLine`. The first pass covers the next frame, which overwrites the last entry of each span. */
    findOverwriteLines() {
        const linesBySpan = new Map();
        for (const frameStartLine of [SCREEN_HEIGHT, 0]) {
            for (let index = this.entryCount - 1; index >= 0; index--) {
                const entry = this.entries[index];
                // A span has from 0 to MAX_ENTRY_WORDS words.
                const spanKey = entry.start * (MAX_ENTRY_WORDS + 1) + entry.end - entry.start;
                entry.overwriteLine = linesBySpan.get(spanKey);
                linesBySpan.set(spanKey, frameStartLine + entry.line);
            }
        }
        this.areOverwriteLinesValid = true;
    }
}
