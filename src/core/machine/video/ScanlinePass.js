import {SCREEN_HEIGHT} from '../frame';

/**
 * One stage of the renderer. It lags behind the raster until one of its inputs is about to change or the frame ends, and then draws
 * all lines in between at once. After a whole screen without a change it draws nothing. A subclass implements `drawLines(top, bottom)`.
 */
export class ScanlinePass {
    constructor() {
        this.nextLine = 0;
        this.pendingLineCount = SCREEN_HEIGHT;
    }

    /** Draws the lines before `line` that this frame has not drawn yet. */
    advanceTo(line) {
        const {nextLine} = this;
        if (line > nextLine) {
            if (this.pendingLineCount > 0) {
                this.pendingLineCount -= line - nextLine;
                this.drawLines(nextLine, line);
            }
            this.nextLine = line;
        }
    }

    finishFrame() {
        this.advanceTo(SCREEN_HEIGHT);
        this.nextLine = 0;
    }

    /** Makes the pass visit each line once more, starting at the next one. */
    invalidate() {
        this.pendingLineCount = SCREEN_HEIGHT;
    }
}
