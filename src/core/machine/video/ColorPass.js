import {SCREEN_WIDTH} from '../frame';
import {COLORS_START, DISPLAY_REGISTER} from '../registers';
import {ScanlinePass} from './ScanlinePass';

const BLACK_COLORS = new Uint8Array(DISPLAY_REGISTER - COLORS_START);

/** Writes the color registers to the end of each row of the frame. A black line keeps its pixels and gets 32 black colors. */
export class ColorPass extends ScanlinePass {
    /**
     * @param {import('./Bitmap').Bitmap} frame
     * @param {Uint8Array} memoryBytes
     */
    constructor(frame, memoryBytes) {
        super();
        this.frame = frame;
        this.registers = memoryBytes.subarray(COLORS_START, DISPLAY_REGISTER);
        this.isBlack = false;
        /** Set when a line is written. The owner resets it. */
        this.hasWritten = false;
    }

    /** Makes the lines from `line` on black, or colored again. */
    setBlack(line, isBlack) {
        this.advanceTo(line);
        this.isBlack = isBlack;
        this.invalidate();
    }

    drawLines(top, bottom) {
        const {bytes, stride} = this.frame;
        const colors = this.isBlack ? BLACK_COLORS : this.registers;
        for (let offset = top * stride + SCREEN_WIDTH, end = bottom * stride; offset < end; offset += stride) {
            bytes.set(colors, offset);
        }
        this.hasWritten = true;
    }
}
