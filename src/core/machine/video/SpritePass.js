import {Attribute, CHARACTERS_PER_ROW, SPRITE_COUNT} from '../registers';
import {createDecodedSprite, decodeSprite} from '../spriteWord';
import {MAX_COPIED_ROWS} from './Bitmap';
import {blendRectangle} from './blend';
import {ALL_LINES, getLineMask, LineScheduler} from './LineScheduler';
import {STRIP_COPY_WORDS, STRIP_ROW_WORDS, StripCache} from './StripCache';

const {FLIP_Y, PRIORITY} = Attribute;
const STRIP_HEIGHT = 8;
const CHARACTERS_PER_LINE = CHARACTERS_PER_ROW / STRIP_HEIGHT;
const LAST_CHARACTER = 255;

/**
 * Writes the frame's pixels. Stale lines are copied from the composed planes, and then their sprites are drawn in descending order.
 * Where a cell with priority hides a sprite, the cell is drawn again, so that it also hides the sprites with higher indices.
 */
export class SpritePass {
    /**
     * @param {import('./Bitmap').Bitmap} frame
     * @param {import('./TileCache').TileCache} tiles
     * @param {import('./PlanePass').PlanePass} planePass
     */
    constructor(frame, tiles, planePass) {
        this.scheduler = new LineScheduler(this.drawLines);
        this.frame = frame;
        this.tiles = tiles;
        this.planePass = planePass;
        this.strips = new StripCache(tiles);
        this.sprites = Array.from({length: SPRITE_COUNT}, () => ({...createDecodedSprite(), lineMask: 0, next: null}));
        /** Starts a list of the sprites that overlap the screen, in descending order. */
        this.firstSprite = null;
        this.isListStale = false;
        this.isVisible = true;
        /** Whether a sprite has ever reached a character above 255, whose bytes are cells of BG 0. */
        this.mayShowCells = false;
        this.tileVersion = 0;
        /** Set when a line is written. The owner resets it. */
        this.hasWritten = false;
    }

    setVisible(isVisible) {
        this.isVisible = isVisible;
        this.scheduler.invalidate(ALL_LINES);
    }

    /** Takes the new registers of a sprite, as a sprite word, and returns the mask of the lines that the caller must invalidate. */
    setSprite(index, word) {
        const sprite = this.sprites[index];
        const previousMask = sprite.lineMask;
        decodeSprite(word, sprite);
        const lineMask = sprite.isOnScreen ? getLineMask(sprite.y, sprite.y + sprite.side) : 0;
        sprite.lineMask = lineMask;
        // A sprite that has left the screen may stay in the list, since it covers no line.
        if (previousMask === 0 && lineMask > 0) {
            this.isListStale = true;
        }
        if (sprite.character + (sprite.side / STRIP_HEIGHT - 1) * (CHARACTERS_PER_ROW + 1) > LAST_CHARACTER) {
            this.mayShowCells = true;
        }
        return previousMask | lineMask;
    }

    /** Invalidates each sprite that shows a character that has changed since the previous call. */
    invalidateChangedImages() {
        const version = this.tileVersion;
        this.tileVersion = this.tiles.version;
        for (let sprite = this.listSprites(); sprite !== null; sprite = sprite.next) {
            const tileCount = sprite.side / STRIP_HEIGHT;
            if (sprite.lineMask > 0 && this.tiles.hasImageChanged(sprite.character, tileCount, tileCount, version)) {
                this.scheduler.invalidate(sprite.lineMask);
            }
        }
    }

    drawLines = (top, bottom) => {
        const {bitmap} = this.planePass;
        const {frame} = this;
        for (let line = top; line < bottom; line += MAX_COPIED_ROWS) {
            bitmap.copyRows(line, line + MAX_COPIED_ROWS < bottom ? MAX_COPIED_ROWS : bottom - line, frame, line * frame.stride);
        }
        this.hasWritten = true;
        if (this.isVisible) {
            this.drawSprites(top, bottom);
        }
    };

    drawSprites(top, bottom) {
        const firstSprite = this.listSprites();
        const lineMask = firstSprite === null ? 0 : getLineMask(top, bottom);
        for (let sprite = firstSprite; sprite !== null; sprite = sprite.next) {
            if ((sprite.lineMask & lineMask) > 0) {
                this.drawSprite(sprite, top, bottom);
            }
        }
    }

    drawSprite({x, y, side, character, attributes, lineMask}, top, bottom) {
        const {strips, planePass} = this;
        const planes = (planePass.priorityMask & lineMask) > 0 && !(attributes & PRIORITY) ? planePass.bitmap.words : null;
        for (let row = top > y ? (top - y) & -STRIP_HEIGHT : 0; row < side && y + row < bottom; row += STRIP_HEIGHT) {
            const strip = strips.getStrip(character + (attributes & FLIP_Y ? side - STRIP_HEIGHT - row : row) * CHARACTERS_PER_LINE, attributes);
            const stripY = y + row;
            const opaqueTop = stripY + strip.top;
            const opaqueBottom = stripY + strip.bottom;
            const clippedTop = opaqueTop > top ? opaqueTop : top;
            const clippedBottom = opaqueBottom < bottom ? opaqueBottom : bottom;
            if (clippedTop < clippedBottom) {
                const origin = strip.start + (x & 3) * STRIP_COPY_WORDS - stripY * STRIP_ROW_WORDS - (x >> 2);
                blendRectangle(this.frame.words, x + strip.left, x + strip.right, clippedTop, clippedBottom, strips.words, origin, STRIP_ROW_WORDS, planes);
            }
        }
    }

    listSprites() {
        if (this.isListStale) {
            const {sprites} = this;
            this.firstSprite = null;
            for (let index = 0; index < SPRITE_COUNT; index++) {
                const sprite = sprites[index];
                if (sprite.lineMask > 0) {
                    sprite.next = this.firstSprite;
                    this.firstSprite = sprite;
                }
            }
            this.isListStale = false;
        }
        return this.firstSprite;
    }
}
