const CAPACITY_WORDS = 0x2000;
// An entry is its line, its first word index, the index after its last word, and then the words.
const HEADER_WORDS = 3;

/**
 * Applies the words from index `start` up to `end` of memory from `line` on. Word `index` is `source[index + offset]`.
 * @typedef {(line: number, start: number, end: number, source: Int32Array, offset: number) => void} ApplyWords
 */

/**
 * The writes of a frame's raster handler, kept to be drawn afterwards. Alternating between the handler and the drawing takes far longer,
 * probably because the processor cannot predict the jumps of the Hermes interpreter through so long a loop.
 */
export class WriteLog {
    /**
     * @param {Int32Array} memoryWords
     * @param {ApplyWords} applyWords
     */
    constructor(memoryWords, applyWords) {
        this.memoryWords = memoryWords;
        this.applyWords = applyWords;
        this.words = new Int32Array(CAPACITY_WORDS);
        this.length = 0;
    }

    /** Records the words of memory from index `start` up to `end`. A full log is replayed first. */
    append(line, start, end) {
        const {words, memoryWords} = this;
        let position = this.length;
        if (position + HEADER_WORDS + end - start > CAPACITY_WORDS) {
            this.replay();
            position = 0;
        }
        words[position++] = line;
        words[position++] = start;
        words[position++] = end;
        for (let index = start; index < end; index++) {
            words[position++] = memoryWords[index];
        }
        this.length = position;
    }

    /** Applies the entries in order, and empties the log. */
    replay() {
        const {words, length, applyWords} = this;
        for (let position = 0; position < length;) {
            const start = words[position + 1];
            const end = words[position + 2];
            applyWords(words[position], start, end, words, position + HEADER_WORDS - start);
            position += HEADER_WORDS + end - start;
        }
        this.length = 0;
    }
}
