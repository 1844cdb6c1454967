import {FRAME_STRIDE, SCREEN_HEIGHT} from '../frame';
import {Memory} from '../Memory';
import {CHARACTERS_START, COLORS_START, DISPLAY_REGISTER, DisplayFlag, PLANES_START, RASTER_REGISTER, SPRITES_START} from '../registers';
import {FIRST_SPRITE_WORD} from '../spriteWord';
import {Bitmap} from './Bitmap';
import {ColorPass} from './ColorPass';
import {PlanePass} from './PlanePass';
import {SpritePass} from './SpritePass';
import {REACHABLE_CHARACTER_COUNT, TileCache} from './TileCache';

const BLOCK_WORDS = 4;

/**
 * Draws the indexed frame that `core/machine/frame` describes.
 *
 * The passes read a shadow copy of video memory. Before each line, the blocks that the program wrote are compared with the shadow.
 * If one differs, the passes that read it first draw the lines above, and only then is it copied. So a frame without raster effects
 * is drawn in one batch, and a write that changes nothing costs no drawing.
 */
export class VideoChip {
    /** @param {Memory} memory */
    constructor(memory) {
        const frame = new Bitmap(FRAME_STRIDE, SCREEN_HEIGHT);
        this.memory = memory;
        this.dirtyBlocks = memory.dirtyBlocks;
        this.shadow = new Memory();
        this.tiles = new TileCache(this.shadow.bytes);
        this.planePass = new PlanePass(this.shadow.cells, this.tiles, (top, bottom) => this.spritePass.invalidateLines(top, bottom));
        this.spritePass = new SpritePass(frame, this.tiles, this.planePass);
        this.colorPass = new ColorPass(frame, this.shadow.bytes);
        this.hiddenLayers = 0;
        this.frame = frame.bytes;
        /** False only if the latest frame equals the one before it. */
        this.hasFrameChanged = true;

        memory.markAllDirty();
    }

    /** Draws a frame that has no raster handler and no black line. */
    renderFrame() {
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
        if (this.dirtyBlocks.count > 0) {
            this.applyDirtyBlocks(line);
        }
        if (isBlack !== this.colorPass.isBlack) {
            this.colorPass.setBlack(line, isBlack);
        }
    }

    /** Completes `frame`. The next `drawLine` belongs to a new frame. */
    endFrame() {
        const {planePass, spritePass, colorPass} = this;
        planePass.finishFrame();
        spritePass.finishFrame();
        colorPass.finishFrame();
        this.hasFrameChanged = spritePass.hasWritten || colorPass.hasWritten;
        spritePass.hasWritten = false;
        colorPass.hasWritten = false;
    }

    /** Leaves the layers in a mask of `DisplayFlag.SPRITES`, `BG0` and `BG1` out of the following frames. Memory does not change. */
    setHiddenLayers(layerMask) {
        this.hiddenLayers = layerMask;
        this.dirtyBlocks.add(DISPLAY_REGISTER);
    }

    /** Shows `frame` until the next frame, which is redrawn in full. Call it after replacing the content of memory. */
    restoreFrame(frame) {
        this.endFrame();
        this.frame.set(frame);
        this.hasFrameChanged = true;
        this.spritePass.invalidateLines(0, SCREEN_HEIGHT);
        this.colorPass.invalidate();
        this.memory.markAllDirty();
    }

    applyDirtyBlocks(line) {
        const {addresses, count} = this.dirtyBlocks;
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        for (let position = 0; position < count; position++) {
            const address = addresses[position];
            const index = address >> 2;
            if (address >= DISPLAY_REGISTER) {
                this.applyRegisters(line);
            } else if (
                words[index] !== shadowWords[index] ||
                words[index + 1] !== shadowWords[index + 1] ||
                words[index + 2] !== shadowWords[index + 2] ||
                words[index + 3] !== shadowWords[index + 3]
            ) {
                this.applyBlock(address, line);
            }
        }
        this.dirtyBlocks.clear();
    }

    /** The passes keep their own copies of these registers, so they need no shadow. */
    applyRegisters(line) {
        const {bytes} = this.memory;
        const displayFlags = bytes[DISPLAY_REGISTER] & ~this.hiddenLayers;
        const areSpritesVisible = (displayFlags & DisplayFlag.SPRITES) !== 0;
        if (areSpritesVisible !== this.spritePass.isVisible) {
            this.advancePixelsTo(line);
            this.spritePass.setVisible(areSpritesVisible);
        }
        this.planePass.applyRegisters(line, bytes, displayFlags);
    }

    applyBlock(address, line) {
        if (address < SPRITES_START) {
            this.applyGraphicsBlock(address, line);
        } else if (address < COLORS_START) {
            this.applySpriteBlock(address, line);
        } else {
            this.colorPass.advanceTo(line);
            this.copyBlock(address);
            this.colorPass.invalidate();
        }
    }

    /** The first rows of BG 0 are both cells and the characters above 255. */
    applyGraphicsBlock(address, line) {
        const {planePass, spritePass} = this;
        const character = (address - CHARACTERS_START) >> 4;
        this.advancePixelsTo(line);
        const changedCellMask = this.copyBlock(address);
        if (character < REACHABLE_CHARACTER_COUNT && this.tiles.invalidateCharacter(character)) {
            planePass.invalidate();
            spritePass.invalidate();
        }
        if (address >= PLANES_START) {
            planePass.invalidateCells(address, changedCellMask);
        }
    }

    applySpriteBlock(address, line) {
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        this.advancePixelsTo(line);
        for (let index = address >> 2, end = index + BLOCK_WORDS; index < end; index++) {
            const word = words[index];
            if (word !== shadowWords[index]) {
                shadowWords[index] = word;
                this.spritePass.setSprite(index - FIRST_SPRITE_WORD, word);
            }
        }
    }

    advancePixelsTo(line) {
        if (line > this.spritePass.nextLine) {
            this.planePass.advanceTo(line);
            this.spritePass.advanceTo(line);
        }
    }

    /** Copies a block to the shadow, and returns a mask with a bit for each pair of bytes that has changed. */
    copyBlock(address) {
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        let changedMask = 0;
        for (let index = address >> 2, bit = 1; bit < 256; index++, bit *= 4) {
            const word = words[index];
            const difference = word ^ shadowWords[index];
            if (difference !== 0) {
                shadowWords[index] = word;
                changedMask += (difference & 0xffff ? bit : 0) + (difference >>> 16 ? bit * 2 : 0);
            }
        }
        return changedMask;
    }
}
