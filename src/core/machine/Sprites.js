import {SPRITE_BYTES, SPRITE_OFFSET, SpriteRegister, SPRITES_START} from './registers';
import {findCollision} from './spriteCollision';

const {X, Y, CHARACTER, ATTRIBUTES} = SpriteRegister;

function getSpriteAddress(index) {
    return SPRITES_START + index * SPRITE_BYTES;
}

/** The sprite commands. Positions are screen coordinates. */
export class Sprites {
    /** @param {import('./Memory').Memory} memory */
    constructor(memory) {
        this.memory = memory;
        this.state = {lastHit: 0};
    }

    /** Stores the values that are not undefined. Positions wrap at 256. */
    set(index, x, y, character) {
        const {bytes, words} = this.memory;
        const address = getSpriteAddress(index);
        const previousWord = words[address >> 2];
        if (x !== undefined) {
            bytes[address + X] = x + SPRITE_OFFSET;
        }
        if (y !== undefined) {
            bytes[address + Y] = y + SPRITE_OFFSET;
        }
        if (character !== undefined) {
            bytes[address + CHARACTER] = character;
        }
        if (words[address >> 2] !== previousWord) {
            this.memory.dirtyBlocks.addSpan(address, address + SPRITE_BYTES);
        }
    }

    /** Replaces the bits of a sprite's attributes that `mask` selects. */
    setAttributes(index, mask, bits) {
        this.memory.writeBits(getSpriteAddress(index) + ATTRIBUTES, mask, bits);
    }

    /** Moves the sprites from `firstIndex` to `lastIndex` off the screen. */
    hide(firstIndex, lastIndex) {
        const {bytes, dirtyBlocks} = this.memory;
        const start = getSpriteAddress(firstIndex);
        const end = getSpriteAddress(lastIndex + 1);
        for (let address = start; address < end; address += SPRITE_BYTES) {
            bytes[address + X] = 0;
            bytes[address + Y] = 0;
        }
        dirtyBlocks.addRange(start, end);
    }

    getX(index) {
        return this.memory.bytes[getSpriteAddress(index) + X] - SPRITE_OFFSET;
    }

    getY(index) {
        return this.memory.bytes[getSpriteAddress(index) + Y] - SPRITE_OFFSET;
    }

    getCharacter(index) {
        return this.memory.bytes[getSpriteAddress(index) + CHARACTER];
    }

    getAttributes(index) {
        return this.memory.bytes[getSpriteAddress(index) + ATTRIBUTES];
    }

    /** Returns whether sprite `index` collides with one from `firstIndex` to `lastIndex`. If so, `state.lastHit` becomes the lowest such index. */
    checkCollision(index, firstIndex, lastIndex) {
        const hitIndex = findCollision(this.memory, index, firstIndex, lastIndex);
        if (hitIndex < 0) {
            return false;
        }
        this.state.lastHit = hitIndex;
        return true;
    }
}
