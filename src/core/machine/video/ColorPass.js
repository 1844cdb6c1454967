import {COLOR_REGISTER_COUNT, SCREEN_HEIGHT, SCREEN_LAYOUT} from '../frame';
import {COLORS_START} from '../registers';

const FIRST_WORD = SCREEN_LAYOUT.colorsStart / 4;
const LINE_WORDS = COLOR_REGISTER_COUNT / 4;
const BLACK_COLORS = new Int32Array(LINE_WORDS);

/**
 * Writes the color registers of each line to the frame. A line with new colors is written at once, and copied to the lines below it
 * when the next such line or the end of the frame is reached. A black line keeps its pixels and gets 32 black colors.
 */
export class ColorPass {
    /**
     * @param {Int32Array} frameWords
     * @param {Int32Array} memoryWords
     */
    constructor(frameWords, memoryWords) {
        this.frameWords = frameWords;
        this.registers = memoryWords.subarray(COLORS_START / 4, COLORS_START / 4 + LINE_WORDS);
        this.latestLine = 0;
        this.hasWritten = false;
        /** Whether all lines of the previous frame have the colors of line 0. If not, the owner must call `setColors` for line 0. */
        this.isUniform = true;
    }

    /** Gives the lines from `line` on the colors that the registers hold now, or black. */
    setColors(line, isBlack) {
        const colors = isBlack ? BLACK_COLORS : this.registers;
        if (line === 0 && this.isUniform && this.hasFirstLine(colors)) {
            return;
        }
        if (line > this.latestLine + 1) {
            this.repeatLatestLine(line);
        }
        this.frameWords.set(colors, FIRST_WORD + line * LINE_WORDS);
        this.latestLine = line;
        this.hasWritten = true;
    }

    /** Completes the colors, and returns whether any were written in this frame. */
    finishFrame() {
        if (!this.hasWritten) {
            return false;
        }
        this.repeatLatestLine(SCREEN_HEIGHT);
        this.isUniform = this.latestLine === 0;
        this.latestLine = 0;
        this.hasWritten = false;
        return true;
    }

    hasFirstLine(colors) {
        const {frameWords} = this;
        let index = 0;
        while (index < LINE_WORDS && frameWords[FIRST_WORD + index] === colors[index]) {
            index++;
        }
        return index === LINE_WORDS;
    }

    /** Each copy doubles the lines that are done. */
    repeatLatestLine(bottom) {
        const start = FIRST_WORD + this.latestLine * LINE_WORDS;
        const wordCount = (bottom - this.latestLine) * LINE_WORDS;
        for (let doneCount = LINE_WORDS; doneCount < wordCount; doneCount *= 2) {
            this.frameWords.copyWithin(start + doneCount, start, start + (2 * doneCount < wordCount ? doneCount : wordCount - doneCount));
        }
    }
}
