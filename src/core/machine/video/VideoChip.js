import {GRAPHICS_BLOCK_BYTES} from '../DirtyBlockSet';
import {SCREEN_HEIGHT, SCREEN_LAYOUT} from '../frame';
import {Memory} from '../Memory';
import {CHARACTERS_START, COLORS_START, DISPLAY_REGISTER, DisplayFlag, PLANES_START, RASTER_REGISTER} from '../registers';
import {FIRST_SPRITE_WORD} from '../spriteWord';
import {Bitmap} from './Bitmap';
import {ColorPass} from './ColorPass';
import {PlanePass} from './PlanePass';
import {ALL_LINES} from './ScanlinePass';
import {SpritePass} from './SpritePass';
import {REACHABLE_CHARACTER_COUNT, SPRITE_USER_BIT, TileCache} from './TileCache';

const FIRST_COLOR_WORD = COLORS_START >> 2;
const FIRST_REGISTER_WORD = DISPLAY_REGISTER >> 2;
const CELLS_PER_CHARACTER = 8;
const CHARACTER_CELLS_MASK = 0xff;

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
        const frame = new Bitmap(SCREEN_LAYOUT.stride, SCREEN_LAYOUT.rowCount);
        this.memory = memory;
        this.dirtyBlocks = memory.dirtyBlocks;
        this.shadow = new Memory();
        this.tiles = new TileCache(this.shadow.bytes);
        this.planePass = new PlanePass(this.shadow.cells, this.tiles);
        this.spritePass = new SpritePass(frame, this.tiles, this.planePass);
        this.colorPass = new ColorPass(frame.bytes, this.shadow.bytes);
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
        if (this.dirtyBlocks.first !== null) {
            this.applyDirtyBlocks(line);
        }
        if (isBlack !== this.colorPass.isBlack) {
            this.colorPass.setBlack(line, isBlack);
        }
    }

    /** Completes `frame`. The next `drawLine` belongs to a new frame. */
    endFrame() {
        const {planePass, spritePass, colorPass} = this;
        this.advancePixelsTo(SCREEN_HEIGHT);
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
        this.dirtyBlocks.addSpan(DISPLAY_REGISTER, DISPLAY_REGISTER + 1);
    }

    /** Shows `frame` until the next frame, which is redrawn in full. Call it after replacing the content of memory. */
    restoreFrame(frame) {
        this.endFrame();
        this.frame.set(frame);
        this.hasFrameChanged = true;
        this.spritePass.invalidate(ALL_LINES);
        this.colorPass.invalidate(ALL_LINES);
        this.memory.markAllDirty();
    }

    applyDirtyBlocks(line) {
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        const tileVersion = this.tiles.version;
        let userMask = 0;
        for (let block = this.dirtyBlocks.first; block !== null; block = block.next) {
            let start = block.start >> 2;
            if (start >= FIRST_REGISTER_WORD) {
                this.applyRegisters(line);
                continue;
            }
            const end = (block.end + 3) >> 2;
            while (start < end && words[start] === shadowWords[start]) {
                start++;
            }
            if (start >= end) {
                continue;
            }
            if (start >= FIRST_COLOR_WORD) {
                this.applyColorWords(start, end, line);
            } else if (start >= FIRST_SPRITE_WORD) {
                this.applySpriteWords(start, end, line);
            } else {
                userMask |= this.applyGraphicsWords(start, end, line);
            }
        }
        this.dirtyBlocks.clear();
        if (userMask > 0) {
            this.invalidateUsers(userMask, tileVersion);
        }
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

    applyColorWords(start, end, line) {
        const {colorPass} = this;
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        colorPass.advanceTo(line);
        for (let index = start; index < end; index++) {
            shadowWords[index] = words[index];
        }
        colorPass.invalidate(ALL_LINES);
    }

    applySpriteWords(start, end, line) {
        const {spritePass} = this;
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        let lineMask = 0;
        this.advancePixelsTo(line);
        for (let index = start; index < end; index++) {
            const word = words[index];
            if (word !== shadowWords[index]) {
                shadowWords[index] = word;
                lineMask |= spritePass.setSprite(index - FIRST_SPRITE_WORD, word);
            }
        }
        spritePass.invalidate(lineMask);
    }

    /** Returns the `TileCache` users of the characters that have changed. The first rows of BG 0 are both cells and the characters above 255. */
    applyGraphicsWords(start, end, line) {
        const address = (start * 4) & -GRAPHICS_BLOCK_BYTES;
        this.advancePixelsTo(line);
        let cellMask = this.copyCells(start, end);
        if (address >= PLANES_START) {
            this.planePass.invalidateCells(address, cellMask);
        }
        let userMask = 0;
        for (let character = (address - CHARACTERS_START) >> 4; cellMask !== 0 && character < REACHABLE_CHARACTER_COUNT; character++) {
            userMask |= cellMask & CHARACTER_CELLS_MASK ? this.tiles.invalidateCharacter(character) : 0;
            cellMask >>>= CELLS_PER_CHARACTER;
        }
        return userMask;
    }

    invalidateUsers(userMask, previousTileVersion) {
        this.planePass.invalidateUsers(userMask);
        if (userMask & SPRITE_USER_BIT) {
            this.spritePass.invalidateChangedImages(previousTileVersion);
        }
    }

    advancePixelsTo(line) {
        const {spritePass} = this;
        if (line > spritePass.nextLine) {
            const {planePass} = this;
            planePass.advanceTo(line);
            if (planePass.changedMask > 0) {
                spritePass.invalidate(planePass.changedMask);
                planePass.changedMask = 0;
            }
            spritePass.advanceTo(line);
        }
    }

    /** Copies words of one block to the shadow, and returns a mask with a bit for each of the block's 32 byte pairs that has changed. */
    copyCells(start, end) {
        const {words} = this.memory;
        const shadowWords = this.shadow.words;
        let changedMask = 0;
        for (let index = start; index < end; index++) {
            const word = words[index];
            const difference = word ^ shadowWords[index];
            if (difference !== 0) {
                shadowWords[index] = word;
                // A shift count wraps at 32, so it is relative to the block.
                changedMask |= ((difference & 0xffff ? 1 : 0) + (difference >>> 16 ? 2 : 0)) << (index * 2);
            }
        }
        return changedMask;
    }
}
