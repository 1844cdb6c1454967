import {SCREEN_HEIGHT} from '../frame';
import {SPRITE_COUNT} from '../registers';
import {createDecodedSprite, decodeSprite} from '../spriteWord';
import {Bitmap} from './Bitmap';
import {blendOpaqueRow, blendSpriteRow} from './blendRow';
import {Overlay} from './Overlay';
import {ScanlinePass} from './ScanlinePass';

const MAX_SPRITE_SIDE = 32;
// Includes the transparent pixels that an overlay needs after each row.
const IMAGE_STRIDE = 40;

/** Writes the frame's pixels. Each stale line is copied from the composed planes, and then its sprites are drawn over it. */
export class SpritePass extends ScanlinePass {
    /**
     * @param {Bitmap} frame
     * @param {import('./TileCache').TileCache} tiles
     * @param {import('./PlanePass').PlanePass} planePass
     */
    constructor(frame, tiles, planePass) {
        super();
        this.frame = frame;
        this.tiles = tiles;
        this.planePass = planePass;
        this.overlay = new Overlay();
        this.sprites = Array.from({length: SPRITE_COUNT}, createDecodedSprite);
        /** The indices of the sprites that overlap the screen, in ascending order. */
        this.onScreenIndices = new Uint8Array(SPRITE_COUNT);
        this.onScreenCount = 0;
        this.isListStale = false;
        this.isVisible = true;
        this.atlas = new Bitmap(IMAGE_STRIDE, MAX_SPRITE_SIDE * SPRITE_COUNT);
        this.images = this.atlas.createStripViews(MAX_SPRITE_SIDE);
        /** The rows of tiles in each image that are drawn. A raster handler may change a sprite before the others show. */
        this.imageRowMasks = new Uint8Array(SPRITE_COUNT);
        this.tileVersion = 0;
        this.staleLines = new Uint8Array(SCREEN_HEIGHT);
        /** Set when a line is written. The owner resets it. */
        this.hasWritten = false;
    }

    /** Marks the lines from `top` up to `bottom` as stale. The range may extend past the screen. */
    invalidateLines(top, bottom) {
        this.staleLines.fill(1, top < 0 ? 0 : top, bottom);
        this.invalidate();
    }

    setVisible(isVisible) {
        this.isVisible = isVisible;
        this.invalidateLines(0, SCREEN_HEIGHT);
    }

    /** Takes the new registers of a sprite, as a sprite word. */
    setSprite(index, word) {
        const sprite = this.sprites[index];
        const {isOnScreen, y, side, character, attributes} = sprite;
        this.invalidateSprite(sprite);
        decodeSprite(word, sprite);
        if (!isOnScreen || sprite.y !== y || sprite.side !== side) {
            this.invalidateSprite(sprite);
        }
        // Character changes are tracked only for the current image of a sprite on the screen.
        if (!isOnScreen || sprite.character !== character || sprite.attributes !== attributes) {
            this.imageRowMasks[index] = 0;
        }
        if (sprite.isOnScreen !== isOnScreen) {
            this.isListStale = true;
        }
    }

    drawLines(top, bottom) {
        if (this.isListStale) {
            this.listOnScreenSprites();
        }
        if (this.tileVersion !== this.tiles.version) {
            this.invalidateChangedImages();
        }
        const {staleLines} = this;
        const {lines, priorityLines} = this.planePass;
        const {bytes, stride} = this.frame;
        for (let line = top; line < bottom; line++) {
            if (staleLines[line] !== 0) {
                const runTop = line;
                let priorityLineCount = 0;
                do {
                    bytes.set(lines[line], line * stride);
                    priorityLineCount += priorityLines[line++];
                } while (line < bottom && staleLines[line] !== 0);
                staleLines.fill(0, runTop, line);
                this.hasWritten = true;
                this.drawSprites(runTop, line, priorityLineCount > 0);
            }
        }
    }

    /** Where no cell has priority, drawing the sprites in descending order is enough to put the lowest index in front. */
    drawSprites(top, bottom, hasPriorityCells) {
        const {sprites, onScreenIndices} = this;
        const count = this.isVisible ? this.onScreenCount : 0;
        const blendRow = hasPriorityCells ? blendSpriteRow : blendOpaqueRow;
        for (let position = 0; position < count; position++) {
            const index = onScreenIndices[hasPriorityCells ? position : count - 1 - position];
            const {y, side} = sprites[index];
            if (y < bottom && y + side > top) {
                this.drawSprite(index, y > top ? y : top, y + side < bottom ? y + side : bottom, blendRow);
            }
        }
    }

    drawSprite(index, top, bottom, blendRow) {
        const {x, y, side, character, attributes} = this.sprites[index];
        const {imageRowMasks, overlay} = this;
        if (imageRowMasks[index] === 0) {
            this.images[index].fill(0);
        }
        for (let row = (top - y) >> 3; y + row * 8 < bottom; row++) {
            if ((imageRowMasks[index] & (1 << row)) === 0) {
                imageRowMasks[index] |= 1 << row;
                this.tiles.drawImageRow(this.atlas, index * MAX_SPRITE_SIDE * IMAGE_STRIDE, character, attributes, side >> 3, row);
            }
        }
        overlay.load(this.images[index], IMAGE_STRIDE, x, y);
        overlay.draw(this.frame, x, x, x + side, top, bottom, blendRow);
    }

    invalidateSprite({isOnScreen, y, side}) {
        if (isOnScreen) {
            this.invalidateLines(y, y + side);
        }
    }

    invalidateChangedImages() {
        for (let position = 0; position < this.onScreenCount; position++) {
            const index = this.onScreenIndices[position];
            const sprite = this.sprites[index];
            if (this.tiles.hasImageChanged(sprite.character, sprite.side >> 3, this.tileVersion)) {
                this.imageRowMasks[index] = 0;
                this.invalidateSprite(sprite);
            }
        }
        this.tileVersion = this.tiles.version;
    }

    listOnScreenSprites() {
        const {sprites, onScreenIndices} = this;
        let count = 0;
        for (let index = 0; index < sprites.length; index++) {
            if (sprites[index].isOnScreen) {
                onScreenIndices[count++] = index;
            }
        }
        this.onScreenCount = count;
        this.isListStale = false;
    }
}
