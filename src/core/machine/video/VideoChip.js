import {SCREEN_HEIGHT, SCREEN_LAYOUT} from '../frame';
import {RASTER_REGISTER} from '../registers';
import {Bitmap} from './Bitmap';
import {ColorPass} from './ColorPass';
import {ALL_LINES} from './LineScheduler';
import {DISPLAY_WORD, PixelPipeline} from './PixelPipeline';
import {WriteLog} from './WriteLog';

/** Draws the indexed frame that `core/machine/frame` describes, from what the program has written to video memory before each line. */
export class VideoChip {
    /** @param {import('../Memory').Memory} memory */
    constructor(memory) {
        const frame = new Bitmap(SCREEN_LAYOUT.stride, SCREEN_LAYOUT.rowCount);
        this.memory = memory;
        this.dirtyBlocks = memory.dirtyBlocks;
        this.pixels = new PixelPipeline(frame);
        this.writeLog = new WriteLog(memory.words, this.pixels);
        this.colorPass = new ColorPass(frame.words, memory.words);
        this.isBlack = false;
        this.frame = frame.bytes;
        /** False only if the latest frame equals the one before it. */
        this.hasFrameChanged = true;

        memory.markAllDirty();
    }

    /** Draws a frame that has no raster handler and no black line. All its writes precede line 0, so they need no log. */
    renderFrame() {
        this.writeLog.discardHistory();
        this.takeDirtyBlocks(0, false);
        this.drawLine(0, false);
        this.beginLine(SCREEN_HEIGHT - 1);
        this.endFrame();
    }

    /** Sets the raster register, before the interrupt of `line`. */
    beginLine(line) {
        this.memory.bytes[RASTER_REGISTER] = line;
    }

    /** Fixes the content of `line` to memory as it is now. Its pixels are in `frame` after `endFrame`. */
    drawLine(line, isBlack) {
        const {dirtyBlocks} = this;
        if (dirtyBlocks.first !== null) {
            this.takeDirtyBlocks(line, true);
        }
        if (dirtyBlocks.hasDisplayWrite) {
            dirtyBlocks.hasDisplayWrite = false;
            this.writeLog.append(line, DISPLAY_WORD, DISPLAY_WORD + 2);
        }
        if (dirtyBlocks.hasColorWrite || isBlack !== this.isBlack) {
            dirtyBlocks.hasColorWrite = false;
            this.isBlack = isBlack;
            this.colorPass.setColors(line, isBlack);
        }
    }

    /** Completes `frame`. The next `drawLine` belongs to a new frame. */
    endFrame() {
        const {colorPass} = this;
        this.writeLog.replay();
        const havePixelsChanged = this.pixels.finishFrame();
        this.hasFrameChanged = colorPass.finishFrame() || havePixelsChanged;
        this.dirtyBlocks.hasColorWrite ||= !colorPass.isUniform;
    }

    /** Leaves the layers in a mask of `DisplayFlag.SPRITES`, `BG0` and `BG1` out of the following frames. Memory does not change. */
    setHiddenLayers(layerMask) {
        this.pixels.hiddenLayers = layerMask;
        this.writeLog.discardHistory();
        this.dirtyBlocks.hasDisplayWrite = true;
    }

    /** Shows `frame` until the next frame, which is redrawn in full. Call it after replacing the content of memory. */
    restoreFrame(frame) {
        this.endFrame();
        this.frame.set(frame);
        this.hasFrameChanged = true;
        this.pixels.spritePass.scheduler.invalidate(ALL_LINES);
        this.writeLog.discardHistory();
        this.colorPass.isUniform = false;
        this.memory.markAllDirty();
    }

    takeDirtyBlocks(line, isLogged) {
        for (let block = this.dirtyBlocks.first; block !== null; block = block.next) {
            const start = block.start >> 2;
            const end = (block.end + 3) >> 2;
            if (isLogged) {
                this.writeLog.append(line, start, end);
            } else {
                this.pixels.applyWords(line, start, end, this.memory.words, 0);
            }
        }
        this.dirtyBlocks.clear();
    }
}
