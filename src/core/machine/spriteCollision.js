import {Attribute, CHARACTERS_START, CHARACTER_BYTES} from './registers';
import {REVERSED_BYTES} from './reversedBytes';
import {FIRST_SPRITE_WORD, createDecodedSprite, decodeSprite} from './spriteWord';

const {FLIP_X, FLIP_Y} = Attribute;
const CHARACTERS_PER_ROW = 16;
const HIGH_BITS_OFFSET = 8;
const POSITION_MASK = 0xffff;

// Scratch records, which carry nothing from one call to the next.
const subject = createDecodedSprite();
const candidate = createDecodedSprite();

/** Returns the opaque pixels of `sprite` on screen line `y` as a bit mask, with its leftmost pixel in bit 31. */
function getOpaqueMask(bytes, sprite, y) {
    const {side, attributes} = sprite;
    const row = attributes & FLIP_Y ? sprite.y + side - 1 - y : y - sprite.y;
    let address = CHARACTERS_START + (sprite.character + (row >> 3) * CHARACTERS_PER_ROW) * CHARACTER_BYTES + (row & 7);
    let mask = 0;
    for (let x = 0; x < side; x += 8, address += CHARACTER_BYTES) {
        const pixels = bytes[address] | bytes[address + HIGH_BITS_OFFSET];
        mask |= attributes & FLIP_X ? REVERSED_BYTES[pixels] << (32 - side + x) : pixels << (24 - x);
    }
    return mask;
}

/** `left.x` must not exceed `right.x`. */
function haveCommonPixel(bytes, left, right) {
    const distance = right.x - left.x;
    if (distance >= left.side) {
        return false;
    }
    const bottom = Math.min(left.y + left.side, right.y + right.side);
    for (let y = Math.max(left.y, right.y); y < bottom; y++) {
        const leftMask = getOpaqueMask(bytes, left, y) << distance;
        if (leftMask !== 0 && (leftMask & getOpaqueMask(bytes, right, y)) !== 0) {
            return true;
        }
    }
    return false;
}

/**
 * Returns the lowest index from `firstIndex` to `lastIndex` of a sprite that shares an opaque pixel with sprite `index`, or -1.
 * Both squares must overlap the screen, but the pixel need not.
 * @param {import('./Memory').Memory} memory
 */
export function findCollision({bytes, words}, index, firstIndex, lastIndex) {
    const firstWord = FIRST_SPRITE_WORD;
    decodeSprite(words[firstWord + index], subject);
    if (!subject.isOnScreen) {
        return -1;
    }
    for (let otherIndex = firstIndex; otherIndex <= lastIndex; otherIndex++) {
        const word = words[firstWord + otherIndex];
        if ((word & POSITION_MASK) === 0 || otherIndex === index) {
            continue;
        }
        decodeSprite(word, candidate);
        if (candidate.isOnScreen && (subject.x < candidate.x ? haveCommonPixel(bytes, subject, candidate) : haveCommonPixel(bytes, candidate, subject))) {
            return otherIndex;
        }
    }
    return -1;
}
