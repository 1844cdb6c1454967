import {Attribute, SIZE_SHIFT} from '../registers';
import {REVERSED_BYTES} from '../reversedBytes';
import {Bitmap} from './Bitmap';
import {findEndBit, findStartBit} from './bitMasks';
import {REACHABLE_CHARACTER_COUNT, SPRITE_USER_BIT, TILE_SIDE} from './TileCache';

const {FLIP_X, FLIP_Y} = Attribute;
// Four times what 64 sprites of the largest size show at once.
const CAPACITY = 1024;
const ATTRIBUTE_VALUE_COUNT = 256;
const ALIGNMENT_COUNT = 4;
// The widest sprite, and the transparent pixels that shifting it needs.
const STRIDE = 40;
const COPY_BYTES = STRIDE * TILE_SIDE;

/** Words from one row of a strip to the next. */
export const STRIP_ROW_WORDS = STRIDE / 4;
/** Words from one copy of a strip to the next. */
export const STRIP_COPY_WORDS = COPY_BYTES / 4;

/**
 * @typedef {object} Strip
 * @property {number} key
 * @property {number} tileVersion The version of the tile cache that the pixels were last checked against.
 * @property {number} start Index in `words` of the first of four copies. Copy `n` is shifted right by `n` pixels.
 * @property {number} left With `right`, `top` and `bottom`, the bounds of the opaque pixels. A strip without any has no height.
 * @property {number} right
 * @property {number} top
 * @property {number} bottom
 */

/** The strips of recently drawn sprites, ready for any alignment with the screen's words. A strip is one row of a sprite's tiles. */
export class StripCache {
    /** @param {import('./TileCache').TileCache} tiles */
    constructor(tiles) {
        this.tiles = tiles;
        /** @type {Strip[]} By slot. When all slots are in use, the oldest one is reused. */
        this.strips = [];
        /** Valid only where the strip in that slot still has the key. */
        this.slotsByKey = new Uint16Array(REACHABLE_CHARACTER_COUNT * ATTRIBUTE_VALUE_COUNT);
        this.nextSlot = 0;
        this.bytes = new Uint8Array(CAPACITY * ALIGNMENT_COUNT * COPY_BYTES);
        this.words = new Int32Array(this.bytes.buffer);
        this.scratch = new Bitmap(STRIDE, TILE_SIDE);
        this.shiftableBytes = this.scratch.bytes.subarray(0, COPY_BYTES - ALIGNMENT_COUNT);
    }

    /** @returns {Strip} The strip that starts with `character`, for a sprite's attributes. It is valid until the next call. */
    getStrip(character, attributes) {
        const key = character * ATTRIBUTE_VALUE_COUNT + attributes;
        const strip = this.strips[this.slotsByKey[key]];
        if (strip === undefined || strip.key !== key) {
            return this.drawStrip(this.allocateStrip(key), character, attributes);
        }
        const {tiles} = this;
        if (strip.tileVersion < tiles.version) {
            if (tiles.hasImageChanged(character, (attributes >> SIZE_SHIFT) + 1, 1, strip.tileVersion)) {
                return this.drawStrip(strip, character, attributes);
            }
            strip.tileVersion = tiles.version;
        }
        return strip;
    }

    allocateStrip(key) {
        const slot = this.nextSlot;
        this.nextSlot = (slot + 1) % CAPACITY;
        this.slotsByKey[key] = slot;
        this.strips[slot] ??= {key, tileVersion: 0, start: slot * ALIGNMENT_COUNT * STRIP_COPY_WORDS, left: 0, right: 0, top: 0, bottom: 0};
        this.strips[slot].key = key;
        return this.strips[slot];
    }

    drawStrip(strip, character, attributes) {
        const {tiles, scratch} = this;
        const tileCount = (attributes >> SIZE_SHIFT) + 1;
        scratch.bytes.fill(0);
        tiles.drawStrip(scratch, 0, character, attributes, tileCount, SPRITE_USER_BIT);
        for (let shift = 0; shift < ALIGNMENT_COUNT; shift++) {
            this.bytes.set(this.shiftableBytes, strip.start * 4 + shift * COPY_BYTES + shift);
        }
        this.measureBounds(strip, character, attributes, tileCount);
        strip.tileVersion = tiles.version;
        return strip;
    }

    measureBounds(strip, character, attributes, tileCount) {
        const {opaqueColumnMasks, opaqueRowMasks} = this.tiles;
        const width = tileCount * TILE_SIDE;
        // Bit 0 is the rightmost column before flipping, and the top row.
        let columnMask = 0;
        let rowMask = 0;
        for (let index = character; index < character + tileCount; index++) {
            columnMask = (columnMask << TILE_SIDE) | opaqueColumnMasks[index];
            rowMask |= opaqueRowMasks[index];
        }
        if (attributes & FLIP_Y) {
            rowMask = REVERSED_BYTES[rowMask];
        }
        strip.left = attributes & FLIP_X ? findStartBit(columnMask) : width - findEndBit(columnMask);
        strip.right = attributes & FLIP_X ? findEndBit(columnMask) : width - findStartBit(columnMask);
        strip.top = rowMask === 0 ? 0 : findStartBit(rowMask);
        strip.bottom = findEndBit(rowMask);
    }
}
