import {CHARACTER_BYTES, CHARACTERS_START, PLANE_SIDE} from '../registers';

const FIRST_PATTERN_WORD = CHARACTERS_START / 4;
const PATTERN_WORDS = CHARACTER_BYTES / 4;

/**
 * The latest pattern of each cell of a page. A pattern is the 16 bytes of a character. To show a bitmap of more than 256 characters,
 * a raster handler rewrites the same ones for each row, so they change in every frame while most cells keep their pattern.
 */
export class PatternHistory {
    /** @param {Int32Array} memoryWords */
    constructor(memoryWords) {
        this.memoryWords = memoryWords;
        this.words = new Int32Array(PLANE_SIDE * PLANE_SIDE * PATTERN_WORDS);
    }

    /** Stores the pattern of `character` for a cell, and returns whether it differs from the one stored before. */
    recordPattern(cellIndex, character) {
        const {memoryWords, words} = this;
        const start = FIRST_PATTERN_WORD + character * PATTERN_WORDS;
        let hasChanged = false;
        for (let sourceIndex = start, end = start + PATTERN_WORDS, index = cellIndex * PATTERN_WORDS; sourceIndex < end; sourceIndex++, index++) {
            const word = memoryWords[sourceIndex];
            if (word !== words[index]) {
                words[index] = word;
                hasChanged = true;
            }
        }
        return hasChanged;
    }
}
