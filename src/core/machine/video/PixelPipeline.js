import {GRAPHICS_BLOCK_BYTES} from '../DirtyBlockSet';
import {SCREEN_HEIGHT} from '../frame';
import {CHARACTERS_START, COLORS_START, DISPLAY_REGISTER, DisplayFlag, PLANES_START} from '../registers';
import {FIRST_SPRITE_WORD} from '../spriteWord';
import {PlanePass} from './PlanePass';
import {SpritePass} from './SpritePass';
import {SPRITE_USER_BIT, TileCache} from './TileCache';

const {SPRITES} = DisplayFlag;
const CELLS_PER_CHARACTER = 8;
const CHARACTER_CELLS_MASK = 0xff;

/** Index of the first of the two words that hold the display register and the scroll registers. */
export const DISPLAY_WORD = DISPLAY_REGISTER >> 2;

/**
 * Draws the pixels of the frame. Its passes read a shadow copy of video memory. When written words differ from the shadow, the passes
 * that read them first draw the lines above, and only then are the words copied. So a frame without raster effects is drawn in one batch,
 * and a write that changes nothing costs no drawing.
 */
export class PixelPipeline {
    /** @param {import('./Bitmap').Bitmap} frame */
    constructor(frame) {
        const shadowBytes = new Uint8Array(COLORS_START);
        this.shadowWords = new Int32Array(shadowBytes.buffer);
        this.tiles = new TileCache(shadowBytes);
        this.planePass = new PlanePass(new Uint16Array(shadowBytes.buffer), this.tiles);
        this.spritePass = new SpritePass(frame, this.tiles, this.planePass);
        /** `DisplayFlag` bits that count as clear in the next write to the display registers. */
        this.hiddenLayers = 0;
        /** The `TileCache` users of the characters that have changed since the passes last advanced. */
        this.changedUserMask = 0;
    }

    /**
     * Applies the words from index `start` up to `end` of memory from `line` on. Word `index` is `source[index + offset]`.
     * The words are part of one block of `DirtyBlockSet`, or the two from DISPLAY_WORD on.
     */
    applyWords(line, start, end, source, offset) {
        if (start >= DISPLAY_WORD) {
            this.applyDisplayRegisters(line, source[start + offset] & ~this.hiddenLayers, source[start + offset + 1]);
            return;
        }
        const {shadowWords} = this;
        for (let index = start; index < end; index++) {
            if (source[index + offset] !== shadowWords[index]) {
                if (start < FIRST_SPRITE_WORD) {
                    this.applyGraphicsWords(line, index, end, source, offset);
                } else {
                    this.applySpriteWords(line, index, end, source, offset);
                }
                return;
            }
        }
    }

    /** Leaves the lines from `top` up to `bottom` as the previous frame drew them. */
    skipLines(top, bottom) {
        if (top < bottom) {
            this.advanceSpritesTo(top);
            this.planePass.skipLines(top, bottom);
            this.spritePass.scheduler.skipTo(bottom);
        }
    }

    /** Draws the remaining lines, and returns whether any pixel was written in this frame. */
    finishFrame() {
        const {planePass, spritePass} = this;
        if (this.changedUserMask === 0 && planePass.scheduler.isIdle() && spritePass.scheduler.isIdle()) {
            return false;
        }
        this.advanceSpritesTo(SCREEN_HEIGHT);
        planePass.scheduler.finishFrame();
        spritePass.scheduler.finishFrame();
        const {hasWritten} = spritePass;
        spritePass.hasWritten = false;
        return hasWritten;
    }

    /** The passes keep their own copies of these registers, so they need no shadow. */
    applyDisplayRegisters(line, lowWord, highWord) {
        const areSpritesVisible = (lowWord & SPRITES) > 0;
        if (areSpritesVisible !== this.spritePass.isVisible) {
            this.advanceSpritesTo(line);
            this.spritePass.setVisible(areSpritesVisible);
        }
        if (this.changedUserMask > 0) {
            this.invalidateChangedUsers();
        }
        this.planePass.applyRegisters(line, lowWord, highWord);
    }

    applySpriteWords(line, start, end, source, offset) {
        const {spritePass, shadowWords} = this;
        let lineMask = 0;
        this.advanceSpritesTo(line);
        for (let index = start; index < end; index++) {
            const word = source[index + offset];
            if (word !== shadowWords[index]) {
                shadowWords[index] = word;
                lineMask |= spritePass.setSprite(index - FIRST_SPRITE_WORD, word);
            }
        }
        spritePass.scheduler.invalidate(lineMask);
    }

    /** The first rows of BG 0 are both cells and the characters above 255. */
    applyGraphicsWords(line, start, end, source, offset) {
        const address = (start * 4) & -GRAPHICS_BLOCK_BYTES;
        if (address < PLANES_START || this.spritePass.mayShowCells) {
            this.advanceSpritesTo(line);
        } else {
            this.advancePlanesTo(line);
        }
        let cellMask = this.copyCells(start, end, source, offset);
        if (address >= PLANES_START) {
            this.planePass.invalidateCells(address, cellMask);
        } else if (line > 0) {
            this.tiles.hasRasterChanges = true;
        }
        for (let character = (address - CHARACTERS_START) >> 4; character < this.tiles.drawnCharacterLimit && cellMask !== 0; character++) {
            if ((cellMask & CHARACTER_CELLS_MASK) > 0) {
                this.changedUserMask |= this.tiles.invalidateCharacter(character);
            }
            cellMask >>>= CELLS_PER_CHARACTER;
        }
    }

    advancePlanesTo(line) {
        const {scheduler} = this.planePass;
        if (line > scheduler.nextLine) {
            if (this.changedUserMask > 0) {
                this.invalidateChangedUsers();
            }
            scheduler.advanceTo(line);
        }
    }

    advanceSpritesTo(line) {
        const {scheduler} = this.spritePass;
        if (line > scheduler.nextLine) {
            const {planePass} = this;
            this.advancePlanesTo(line);
            scheduler.invalidate(planePass.changedMask);
            planePass.changedMask = 0;
            scheduler.advanceTo(line);
        }
    }

    invalidateChangedUsers() {
        this.planePass.invalidateUsers(this.changedUserMask);
        if (this.changedUserMask & SPRITE_USER_BIT) {
            this.spritePass.invalidateChangedImages();
        }
        this.changedUserMask = 0;
    }

    /** Copies words of one block to the shadow, and returns a mask with a bit for each of the block's 32 byte pairs that has changed. */
    copyCells(start, end, source, offset) {
        const {shadowWords} = this;
        let changedMask = 0;
        for (let index = start; index < end; index++) {
            const word = source[index + offset];
            const difference = (word ^ shadowWords[index]) >>> 0;
            if (difference > 0) {
                shadowWords[index] = word;
                // A shift count wraps at 32, so it is relative to the block.
                changedMask |= (((difference & 0xffff) > 0 ? 1 : 0) + (difference > 0xffff ? 2 : 0)) << (index * 2);
            }
        }
        return changedMask;
    }
}
