import {CollisionDetector} from './CollisionDetector';
import {SPRITE_BYTES, SPRITE_OFFSET, SpriteRegister, SPRITES_START} from './registers';
import {FIRST_SPRITE_WORD} from './spriteWord';

const {X, Y, CHARACTER, ATTRIBUTES} = SpriteRegister;
// The fields of a sprite word. Its image is the character and the attributes.
const X_MASK = 0x00ff;
const Y_MASK = 0xff00;
const IMAGE_MASK = ~0xffff;
const ATTRIBUTES_MASK = ~0xffffff;
const Y_SHIFT = 8;
const CHARACTER_SHIFT = 16;
const ATTRIBUTES_SHIFT = 24;

/** Returns a function from a sprite's index to one of its registers, minus `offset`. */
function createRegisterReader(registers, register, offset) {
    return (index) => registers[index * SPRITE_BYTES + register] - offset;
}

/** The sprite commands. Positions are screen coordinates. */
export class Sprites {
    /** @param {import('./Memory').Memory} memory */
    constructor(memory) {
        this.registers = memory.bytes.subarray(SPRITES_START);
        /** The registers of each sprite as one word. */
        this.words = memory.words.subarray(FIRST_SPRITE_WORD);
        this.dirtyBlocks = memory.dirtyBlocks;
        this.collisions = new CollisionDetector(memory);
        this.state = {lastHit: 0};

        this.getX = createRegisterReader(this.registers, X, SPRITE_OFFSET);
        this.getY = createRegisterReader(this.registers, Y, SPRITE_OFFSET);
        this.getCharacter = createRegisterReader(this.registers, CHARACTER, 0);
        this.getAttributes = createRegisterReader(this.registers, ATTRIBUTES, 0);
    }

    /** Stores the values that are not undefined. A position may be any float32: it is truncated, and wraps at 256. */
    set = (index, x, y, character) => {
        const previousWord = this.words[index];
        const xBits = x === undefined ? previousWord & X_MASK : ((x | 0) + SPRITE_OFFSET) & X_MASK;
        const yBits = y === undefined ? previousWord & Y_MASK : (((y | 0) + SPRITE_OFFSET) << Y_SHIFT) & Y_MASK;
        const imageBits = character === undefined ? previousWord & IMAGE_MASK : (previousWord & ATTRIBUTES_MASK) + (character << CHARACTER_SHIFT);
        const word = xBits + yBits + imageBits;
        if (word !== previousWord) {
            this.writeWord(index, word);
        }
    };

    /** Replaces the bits of a sprite's attributes that `mask` selects. */
    setAttributes = (index, mask, bits) => {
        const previousWord = this.words[index];
        const changedBits = ((previousWord >> ATTRIBUTES_SHIFT) ^ bits) & mask;
        if (changedBits > 0) {
            this.writeWord(index, previousWord ^ (changedBits << ATTRIBUTES_SHIFT));
        }
    };

    /** Moves the sprites from `firstIndex` to `lastIndex` off the screen. */
    hide(firstIndex, lastIndex) {
        const {words} = this;
        for (let index = firstIndex; index <= lastIndex; index++) {
            const word = words[index];
            if ((word & ~IMAGE_MASK) > 0) {
                this.writeWord(index, word & IMAGE_MASK);
            }
        }
    }

    /** Returns whether sprite `index` collides with one from `firstIndex` to `lastIndex`. If so, `state.lastHit` becomes the lowest such index. */
    checkCollision(index, firstIndex, lastIndex) {
        const hitIndex = this.collisions.findCollision(index, firstIndex, lastIndex);
        if (hitIndex < 0) {
            return false;
        }
        this.state.lastHit = hitIndex;
        return true;
    }

    writeWord(index, word) {
        const address = SPRITES_START + index * SPRITE_BYTES;
        this.words[index] = word;
        this.dirtyBlocks.addSpan(address, address + SPRITE_BYTES);
    }
}
