import {Attribute, CHARACTERS_START, CHARACTER_BYTES} from '../registers';
import {REVERSED_BYTES} from '../reversedBytes';
import {Bitmap} from './Bitmap';

const {PALETTE, FLIP_X, FLIP_Y, PRIORITY} = Attribute;
const TILE_SIDE = 8;
const CHARACTERS_PER_ROW = 16;
const VARIANT_COUNT = 32;
const COLOR_BITS = 0x03;
const ATTRIBUTE_BITS = 0x7c;
const OPAQUE_PIXEL = 0x40;
// Multiplying a pixel by this repeats it in all four bytes of a word.
const EACH_PIXEL = 0x01010101;

/** Number of characters that can be shown. As in LowRes NX, a 32 × 32 sprite of character 255 reads on into BG 0. */
export const REACHABLE_CHARACTER_COUNT = 256 + 3 * CHARACTERS_PER_ROW + 3;

/** Returns four pixels for their low bits in the low nibble and their high bits in the high nibble. An opaque pixel has all attribute bits set. */
function expandNibbles(nibbles) {
    let word = 0;
    for (let bit = 0; bit < 4; bit++) {
        const color = ((nibbles >> bit) & 1) | ((nibbles >> (bit + 3)) & 2);
        word = (word << 8) | (color === 0 ? 0 : ATTRIBUTE_BITS | color);
    }
    return word;
}

const EXPANDED_NIBBLES = Int32Array.from({length: 256}, (_, nibbles) => expandNibbles(nibbles));

/** Characters decoded to pixels on demand. A tile is a character in one variant: a palette, a horizontal flip and a priority. */
export class TileCache {
    /** @param {Uint8Array} memoryBytes */
    constructor(memoryBytes) {
        this.memoryBytes = memoryBytes;
        this.tiles = new Bitmap(TILE_SIDE, REACHABLE_CHARACTER_COUNT * VARIANT_COUNT * TILE_SIDE);
        this.decodedVariantMasks = new Int32Array(REACHABLE_CHARACTER_COUNT);
        this.opaqueFlags = new Uint8Array(REACHABLE_CHARACTER_COUNT);
        /** Rises whenever a character changes that has been drawn since its previous change. */
        this.version = 0;
        this.characterVersions = new Float64Array(REACHABLE_CHARACTER_COUNT);
    }

    /** Discards the tiles of a character. Returns false if it had none, in which case no drawing depends on it. */
    invalidateCharacter(character) {
        if (this.decodedVariantMasks[character] === 0) {
            return false;
        }
        this.decodedVariantMasks[character] = 0;
        this.characterVersions[character] = ++this.version;
        return true;
    }

    /** Returns whether any character of an image of `tileCount` × `tileCount` tiles has changed after `version`. */
    hasImageChanged(character, tileCount, version) {
        for (let row = 0; row < tileCount; row++) {
            for (let column = 0; column < tileCount; column++) {
                if (this.characterVersions[character + row * CHARACTERS_PER_ROW + column] > version) {
                    return true;
                }
            }
        }
        return false;
    }

    /**
     * Overwrites part of `target` with one row of an image of `tileCount` × `tileCount` tiles.
     * @param {Bitmap} target
     * @param {number} offset Byte offset of the image's top-left pixel, a multiple of 8.
     * @returns {boolean} Whether any pixel is opaque.
     */
    drawImageRow(target, offset, character, attributes, tileCount, row) {
        const rowCharacter = character + (attributes & FLIP_Y ? tileCount - 1 - row : row) * CHARACTERS_PER_ROW;
        const rowOffset = offset + row * TILE_SIDE * target.stride;
        let isOpaque = false;
        for (let column = 0; column < tileCount; column++) {
            const tileCharacter = rowCharacter + (attributes & FLIP_X ? tileCount - 1 - column : column);
            isOpaque = this.drawTile(target, rowOffset + column * TILE_SIDE, tileCharacter, attributes, 1) || isOpaque;
        }
        return isOpaque;
    }

    /** Like `drawImageRow` for one tile, which is repeated `repeatCount` times to the right. */
    drawTile(target, offset, character, attributes, repeatCount) {
        const variant = (attributes & (PALETTE | FLIP_X)) | ((attributes & PRIORITY) >> 1);
        const firstRow = (character * VARIANT_COUNT + variant) * TILE_SIDE;
        if ((this.decodedVariantMasks[character] & (1 << variant)) === 0) {
            this.decodedVariantMasks[character] |= 1 << variant;
            this.decodeTile(firstRow, character, attributes);
        }
        const tileRows = this.tiles.octets;
        const targetOctets = target.octets;
        let step = target.stride >> 3;
        let index = offset >> 3;
        if (attributes & FLIP_Y) {
            index += (TILE_SIDE - 1) * step;
            step = -step;
        }
        const endRow = firstRow + TILE_SIDE;
        if (repeatCount === 1) {
            for (let row = firstRow; row < endRow; row++, index += step) {
                targetOctets[index] = tileRows[row];
            }
        } else {
            for (let row = firstRow; row < endRow; row++, index += step) {
                targetOctets.fill(tileRows[row], index, index + repeatCount);
            }
        }
        return this.opaqueFlags[character] !== 0;
    }

    decodeTile(firstRow, character, attributes) {
        const {memoryBytes} = this;
        const {words} = this.tiles;
        const keptBits = (OPAQUE_PIXEL | (attributes & PRIORITY) | ((attributes & PALETTE) << 2) | COLOR_BITS) * EACH_PIXEL;
        const isFlipped = (attributes & FLIP_X) !== 0;
        const start = CHARACTERS_START + character * CHARACTER_BYTES;
        let opaqueBits = 0;
        for (let address = start, end = start + TILE_SIDE, index = firstRow * 2; address < end; address++, index += 2) {
            let lowBits = memoryBytes[address];
            let highBits = memoryBytes[address + TILE_SIDE];
            opaqueBits |= lowBits | highBits;
            if (isFlipped) {
                lowBits = REVERSED_BYTES[lowBits];
                highBits = REVERSED_BYTES[highBits];
            }
            words[index] = EXPANDED_NIBBLES[(lowBits >> 4) | (highBits & 0xf0)] & keptBits;
            words[index + 1] = EXPANDED_NIBBLES[(lowBits & 0x0f) | ((highBits & 0x0f) << 4)] & keptBits;
        }
        this.opaqueFlags[character] = opaqueBits;
    }
}
