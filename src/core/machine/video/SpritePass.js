import {SCREEN_HEIGHT} from '../frame';
import {SPRITE_COUNT} from '../registers';
import {createDecodedSprite, decodeSprite} from '../spriteWord';
import {Bitmap, blendRectangle} from './pixels';
import {ScanlinePass} from './ScanlinePass';

const MAX_SPRITE_SIDE = 32;
const IMAGE_BYTES = MAX_SPRITE_SIDE * MAX_SPRITE_SIDE;
const NO_IMAGE = -1;

/** Writes the frame's pixels. Each stale line is copied from the composed planes, and then its sprites are drawn in ascending order. */
export class SpritePass extends ScanlinePass {
    /**
     * @param {Bitmap} frame
     * @param {import('./TileCache').TileCache} tiles
     * @param {Uint8Array[]} planeLines
     */
    constructor(frame, tiles, planeLines) {
        super();
        this.frame = frame;
        this.tiles = tiles;
        this.planeLines = planeLines;
        this.sprites = Array.from({length: SPRITE_COUNT}, createDecodedSprite);
        /** The indices of the sprites that overlap the screen, in ascending order. */
        this.onScreenIndices = new Uint8Array(SPRITE_COUNT);
        this.onScreenCount = 0;
        this.isListStale = false;
        this.isVisible = true;
        this.images = new Bitmap(MAX_SPRITE_SIDE, MAX_SPRITE_SIDE * SPRITE_COUNT);
        /** The character and attributes that each image was drawn with. */
        this.imageKeys = new Int32Array(SPRITE_COUNT).fill(NO_IMAGE);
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
        if (isVisible !== this.isVisible) {
            this.isVisible = isVisible;
            this.invalidateLines(0, SCREEN_HEIGHT);
        }
    }

    /** Takes the new registers of a sprite, as a sprite word. */
    setSprite(index, word) {
        const sprite = this.sprites[index];
        const wasOnScreen = sprite.isOnScreen;
        this.invalidateSprite(sprite);
        decodeSprite(word, sprite);
        this.invalidateSprite(sprite);
        if (sprite.isOnScreen !== wasOnScreen) {
            this.isListStale = true;
            // Character changes are tracked only while a sprite is on the screen.
            this.imageKeys[index] = NO_IMAGE;
        }
    }

    drawLines(top, bottom) {
        if (this.isListStale) {
            this.listOnScreenSprites();
        }
        if (this.tileVersion !== this.tiles.version) {
            this.invalidateChangedImages();
        }
        const {staleLines, planeLines} = this;
        const {bytes, stride} = this.frame;
        for (let line = top; line < bottom; line++) {
            const runTop = line;
            for (; line < bottom && staleLines[line] !== 0; line++) {
                bytes.set(planeLines[line], line * stride);
            }
            if (line > runTop) {
                staleLines.fill(0, runTop, line);
                this.hasWritten = true;
                this.drawSprites(runTop, line);
            }
        }
    }

    drawSprites(top, bottom) {
        const {sprites, onScreenIndices} = this;
        const count = this.isVisible ? this.onScreenCount : 0;
        for (let position = 0; position < count; position++) {
            const index = onScreenIndices[position];
            const {x, y, side} = sprites[index];
            const clippedTop = y > top ? y : top;
            const clippedBottom = y + side < bottom ? y + side : bottom;
            if (clippedTop < clippedBottom) {
                this.updateImage(index);
                blendRectangle(this.frame, x, clippedTop, clippedBottom, this.images, index * IMAGE_BYTES + (clippedTop - y) * MAX_SPRITE_SIDE, side, true);
            }
        }
    }

    updateImage(index) {
        const {character, attributes, side} = this.sprites[index];
        const key = character | (attributes << 8);
        if (this.imageKeys[index] !== key) {
            this.imageKeys[index] = key;
            this.tiles.drawImage(this.images, index * IMAGE_BYTES, character, attributes, side >> 3);
        }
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
                this.imageKeys[index] = NO_IMAGE;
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
