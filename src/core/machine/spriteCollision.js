import {Attribute, CHARACTER_BYTES, CHARACTERS_START} from './registers';
import {REVERSED_BYTES} from './reversedBytes';
import {createDecodedSprite, decodeSprite, FIRST_SPRITE_WORD, getSpriteSide} from './spriteWord';

const {FLIP_X, FLIP_Y} = Attribute;
const CHARACTERS_PER_ROW = 16;
const HIGH_BITS_OFFSET = 8;
const MAX_SIDE = 32;

// Scratch records, which carry nothing from one call to the next.
const left = createDecodedSprite();
const right = createDecodedSprite();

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

/** The squares of the two sprite words must overlap, and the first one must not start to the right of the second. */
function haveCommonPixel(bytes, leftWord, rightWord) {
    decodeSprite(leftWord, left);
    decodeSprite(rightWord, right);
    if (!left.isOnScreen || !right.isOnScreen) {
        return false;
    }
    const distance = right.x - left.x;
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
    const word = words[firstWord + index];
    const x = word & 0xff;
    const y = (word >> 8) & 0xff;
    // Most sprites are hidden or far apart, which their position registers show without decoding them.
    if (x === 0 || y === 0) {
        return -1;
    }
    const side = getSpriteSide(word);
    for (let otherIndex = firstIndex; otherIndex <= lastIndex; otherIndex++) {
        const otherWord = words[firstWord + otherIndex];
        const distanceX = (otherWord & 0xff) - x;
        if (distanceX <= -MAX_SIDE || distanceX >= side || otherIndex === index) {
            continue;
        }
        const distanceY = ((otherWord >> 8) & 0xff) - y;
        if (distanceY <= -MAX_SIDE || distanceY >= side || Math.min(distanceX, distanceY) <= -getSpriteSide(otherWord)) {
            continue;
        }
        if (distanceX > 0 ? haveCommonPixel(bytes, word, otherWord) : haveCommonPixel(bytes, otherWord, word)) {
            return otherIndex;
        }
    }
    return -1;
}
