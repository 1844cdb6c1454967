import {Attribute, CHARACTER_BYTES, CHARACTERS_PER_ROW, CHARACTERS_START} from '../registers';
import {REVERSED_BYTES} from '../reversedBytes';
import {Bitmap} from './Bitmap';

const {PALETTE, FLIP_X, FLIP_Y, PRIORITY} = Attribute;
const VARIANT_COUNT = 32;
const COLOR_BITS = 0x03;
const ATTRIBUTE_BITS = 0x7c;
const OPAQUE_PIXEL = 0x40;
// Multiplying a pixel by this repeats it in all four bytes of a word.
const EACH_PIXEL = 0x01010101;
// Rows of a plane share user bits, so that a mask of both planes and the sprites stays below 2^28 and Hermes stores it without allocating.
const USER_BITS_PER_PLANE = 13;

/** Width and height of a tile in pixels. */
export const TILE_SIDE = 8;
/** Flags for the kinds of pixel that were drawn. */
export const Coverage = Object.freeze({HAS_OPAQUE: 1, HAS_TRANSPARENT: 2});
/** The user bit of all sprites. */
export const SPRITE_USER_BIT = 1 << (2 * USER_BITS_PER_PLANE);
/** Number of characters that can be shown. As in LowRes NX, a 32 × 32 sprite of character 255 reads on into BG 0. */
export const REACHABLE_CHARACTER_COUNT = 256 + 3 * CHARACTERS_PER_ROW + 3;

/** Returns the user bit of a row of cells. */
export function getRowUserBit(plane, row) {
    return 1 << (plane * USER_BITS_PER_PLANE + (row % USER_BITS_PER_PLANE));
}

/** Returns a mask with bit `y` set for each row `y` of a plane whose user bit is in `userMask`. */
export function getUserRowMask(plane, userMask) {
    const bits = (userMask >> (plane * USER_BITS_PER_PLANE)) & ((1 << USER_BITS_PER_PLANE) - 1);
    return bits | (bits << USER_BITS_PER_PLANE) | (bits << (2 * USER_BITS_PER_PLANE));
}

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

/**
 * Characters decoded to pixels on demand. A tile is a character in one variant: a palette, a horizontal flip and a priority.
 * Whoever draws a tile passes a user bit, so that a change to its character invalidates only those users.
 */
export class TileCache {
    /** @param {Uint8Array} memoryBytes */
    constructor(memoryBytes) {
        this.memoryBytes = memoryBytes;
        this.tiles = new Bitmap(TILE_SIDE, REACHABLE_CHARACTER_COUNT * VARIANT_COUNT * TILE_SIDE);
        this.tileRows = this.tiles.octets;
        this.decodedVariantMasks = new Int32Array(REACHABLE_CHARACTER_COUNT);
        this.userMasks = new Int32Array(REACHABLE_CHARACTER_COUNT);
        // For each decoded character: its `Coverage`, and where it has opaque pixels. Bit 0 is the rightmost column and the top row.
        this.coverages = new Uint8Array(REACHABLE_CHARACTER_COUNT);
        this.opaqueColumnMasks = new Uint8Array(REACHABLE_CHARACTER_COUNT);
        this.opaqueRowMasks = new Uint8Array(REACHABLE_CHARACTER_COUNT);
        /** No character from this one on has ever been drawn. */
        this.drawnCharacterLimit = 0;
        /** Rises whenever a character changes that has been drawn since its previous change. */
        this.version = 0;
        this.characterVersions = new Float64Array(REACHABLE_CHARACTER_COUNT);
        /** Whether a raster handler has ever changed a character. The owner sets it. */
        this.hasRasterChanges = false;
    }

    /** Discards the tiles of a character, and returns the mask of the users that have drawn one. */
    invalidateCharacter(character) {
        const userMask = this.userMasks[character];
        if (userMask > 0) {
            this.userMasks[character] = 0;
            this.decodedVariantMasks[character] = 0;
            this.characterVersions[character] = ++this.version;
        }
        return userMask;
    }

    /** Returns whether any character of an image of `columnCount` × `rowCount` tiles has changed after `version`. */
    hasImageChanged(character, columnCount, rowCount, version) {
        const {characterVersions} = this;
        for (let start = character, end = character + rowCount * CHARACTERS_PER_ROW; start < end; start += CHARACTERS_PER_ROW) {
            for (let index = start; index < start + columnCount; index++) {
                if (characterVersions[index] > version) {
                    return true;
                }
            }
        }
        return false;
    }

    /**
     * Overwrites part of `target` with a row of `tileCount` tiles, which show the characters from `character` on.
     * @param {Bitmap} target
     * @param {number} offset Byte offset of the top-left pixel, a multiple of 8.
     * @returns {number} `Coverage` flags.
     */
    drawStrip(target, offset, character, attributes, tileCount, userBit) {
        let coverage = 0;
        for (let column = 0; column < tileCount; column++) {
            const tileCharacter = character + (attributes & FLIP_X ? tileCount - 1 - column : column);
            coverage |= this.drawTile(target, offset + column * TILE_SIDE, tileCharacter, attributes, 1, userBit);
        }
        return coverage;
    }

    /** Like `drawStrip` for one tile, which is repeated `repeatCount` times to the right. */
    drawTile(target, offset, character, attributes, repeatCount, userBit) {
        const variant = (attributes & (PALETTE | FLIP_X)) | ((attributes & PRIORITY) >> 1);
        const firstRow = (character * VARIANT_COUNT + variant) * TILE_SIDE;
        if (((this.decodedVariantMasks[character] >> variant) & 1) < 1) {
            this.decodedVariantMasks[character] |= 1 << variant;
            this.decodeTile(firstRow, character, attributes);
        }
        const {tileRows} = this;
        const targetOctets = target.octets;
        let step = target.stride >> 3;
        let index = offset >> 3;
        if ((attributes & FLIP_Y) > 0) {
            index += (TILE_SIDE - 1) * step;
            step = -step;
        }
        const endRow = firstRow + TILE_SIDE;
        if (repeatCount < 2) {
            for (let row = firstRow; row < endRow; row++, index += step) {
                targetOctets[index] = tileRows[row];
            }
        } else {
            for (let row = firstRow; row < endRow; row++, index += step) {
                target.fillOctets(tileRows[row], index, index + repeatCount);
            }
        }
        this.userMasks[character] |= userBit;
        return this.coverages[character];
    }

    decodeTile(firstRow, character, attributes) {
        const {memoryBytes} = this;
        const {words} = this.tiles;
        const keptBits = (OPAQUE_PIXEL | (attributes & PRIORITY) | ((attributes & PALETTE) << 2) | COLOR_BITS) * EACH_PIXEL;
        const isFlipped = (attributes & FLIP_X) !== 0;
        const start = CHARACTERS_START + character * CHARACTER_BYTES;
        let opaqueColumns = 0;
        let solidColumns = 0xff;
        let opaqueRows = 0xff;
        for (let address = start, end = start + TILE_SIDE, index = firstRow * 2; address < end; address++, index += 2) {
            let lowBits = memoryBytes[address];
            let highBits = memoryBytes[address + TILE_SIDE];
            const opaqueBits = lowBits | highBits;
            opaqueColumns |= opaqueBits;
            solidColumns &= opaqueBits;
            if (opaqueBits === 0) {
                opaqueRows -= 1 << (address - start);
            }
            if (isFlipped) {
                lowBits = REVERSED_BYTES[lowBits];
                highBits = REVERSED_BYTES[highBits];
            }
            words[index] = EXPANDED_NIBBLES[(lowBits >> 4) | (highBits & 0xf0)] & keptBits;
            words[index + 1] = EXPANDED_NIBBLES[(lowBits & 0x0f) | ((highBits & 0x0f) << 4)] & keptBits;
        }
        this.coverages[character] = (opaqueColumns > 0 ? Coverage.HAS_OPAQUE : 0) + (solidColumns < 0xff ? Coverage.HAS_TRANSPARENT : 0);
        this.opaqueColumnMasks[character] = opaqueColumns;
        this.opaqueRowMasks[character] = opaqueRows;
        if (character >= this.drawnCharacterLimit) {
            this.drawnCharacterLimit = character + 1;
        }
    }
}
