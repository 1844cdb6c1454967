import {COLOR_REGISTER_COUNT, SCREEN_LAYOUT} from '../frame';
import {COLORS_START, DISPLAY_REGISTER} from '../registers';
import {ALL_LINES, ScanlinePass} from './ScanlinePass';

const {colorsStart} = SCREEN_LAYOUT;
const LINE_BYTES = COLOR_REGISTER_COUNT;
const BATCH_BYTES = 8 * LINE_BYTES;
const BLACK_COLORS = new Uint8Array(LINE_BYTES);

/** Writes as many whole copies of `pattern` as fit from `start` up to `end`, and returns the offset after them. */
function repeatPattern(target, start, end, pattern, patternLength) {
    let offset = start;
    for (; offset + patternLength <= end; offset += patternLength) {
        target.set(pattern, offset);
    }
    return offset;
}

/** Writes the color registers of each line to the frame. A black line keeps its pixels and gets 32 black colors. */
export class ColorPass extends ScanlinePass {
    /**
     * @param {Uint8Array} frameBytes
     * @param {Uint8Array} memoryBytes
     */
    constructor(frameBytes, memoryBytes) {
        super();
        this.frameBytes = frameBytes;
        this.registers = memoryBytes.subarray(COLORS_START, DISPLAY_REGISTER);
        this.batch = new Uint8Array(BATCH_BYTES);
        this.isBlack = false;
        /** Set when a line is written. The owner resets it. */
        this.hasWritten = false;
    }

    /** Makes the lines from `line` on black, or colored again. */
    setBlack(line, isBlack) {
        this.advanceTo(line);
        this.isBlack = isBlack;
        this.invalidate(ALL_LINES);
    }

    drawLines(top, bottom) {
        const {frameBytes} = this;
        const colors = this.isBlack ? BLACK_COLORS : this.registers;
        const end = colorsStart + bottom * LINE_BYTES;
        let offset = colorsStart + top * LINE_BYTES;
        if (end - offset > 2 * BATCH_BYTES) {
            repeatPattern(this.batch, 0, BATCH_BYTES, colors, LINE_BYTES);
            offset = repeatPattern(frameBytes, offset, end, this.batch, BATCH_BYTES);
        }
        repeatPattern(frameBytes, offset, end, colors, LINE_BYTES);
        this.hasWritten = true;
    }
}
