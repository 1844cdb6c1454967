import {Attribute, CHARACTER_BYTES, CHARACTERS_PER_ROW, CHARACTERS_START, SPRITE_BYTES, SPRITES_START} from './registers';
import {REVERSED_BYTES} from './reversedBytes';
import {createDecodedSprite, decodeSprite, FIRST_SPRITE_WORD, getSpriteSide} from './spriteWord';

const {FLIP_X, FLIP_Y} = Attribute;
const HIGH_BITS_OFFSET = 8;
const MAX_SIDE = 32;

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

/** Finds sprites that share an opaque pixel. It carries nothing from one search to the next. */
export class CollisionDetector {
    /** @param {import('./Memory').Memory} memory */
    constructor({bytes, words, dirtyBlocks}) {
        this.bytes = bytes;
        this.words = words;
        this.dirtyBlocks = dirtyBlocks;
        this.left = createDecodedSprite();
        this.right = createDecodedSprite();
        /** How many lines of pixels the latest search compared, at most. */
        this.comparedLineCount = 0;
    }

    /**
     * Returns the lowest index from `firstIndex` to `lastIndex` of a sprite that shares an opaque pixel with sprite `index`, or -1.
     * Both squares must overlap the screen, but the pixel need not.
     */
    findCollision(index, firstIndex, lastIndex) {
        const {bytes, words} = this;
        const word = words[FIRST_SPRITE_WORD + index];
        const x = word & 0xff;
        const y = (word >> 8) & 0xff;
        this.comparedLineCount = 0;
        // Most sprites are hidden, with a position register of 0, or far apart. Their registers show that without being decoded.
        if (x === 0 || y === 0) {
            return -1;
        }
        const side = getSpriteSide(word);
        const minX = x > MAX_SIDE ? x - MAX_SIDE : 0;
        const maxX = x + side;
        const minY = y - MAX_SIDE;
        const maxY = y + side;
        const ownAddress = SPRITES_START + index * SPRITE_BYTES;
        // Most programs test all sprites but use only the first few. A sprite that was never written is still hidden.
        const {writtenEnd} = this.dirtyBlocks;
        const rangeEnd = SPRITES_START + (lastIndex + 1) * SPRITE_BYTES;
        const end = writtenEnd < rangeEnd ? writtenEnd : rangeEnd;
        for (let address = SPRITES_START + firstIndex * SPRITE_BYTES; address < end; address += SPRITE_BYTES) {
            const otherX = bytes[address];
            if (otherX > minX && otherX < maxX && address !== ownAddress) {
                const otherY = bytes[address + 1];
                if (otherY > minY && otherY < maxY && this.areColliding(word, words[address >> 2], otherX - x, otherY - y)) {
                    return (address - SPRITES_START) / SPRITE_BYTES;
                }
            }
        }
        return -1;
    }

    /** The second sprite is at (`deltaX`, `deltaY`) from the first, and must start before the first one's right and bottom edges. */
    areColliding(word, otherWord, deltaX, deltaY) {
        const otherSide = getSpriteSide(otherWord);
        const isOverlapping = deltaX + otherSide > 0 && deltaY + otherSide > 0;
        return isOverlapping && (deltaX > 0 ? this.haveCommonPixel(word, otherWord) : this.haveCommonPixel(otherWord, word));
    }

    /** The squares of the two sprite words must overlap, and the first one must not start to the right of the second. */
    haveCommonPixel(leftWord, rightWord) {
        const {bytes, left, right} = this;
        decodeSprite(leftWord, left);
        decodeSprite(rightWord, right);
        if (!left.isOnScreen || !right.isOnScreen) {
            return false;
        }
        const distance = right.x - left.x;
        const top = Math.max(left.y, right.y);
        const bottom = Math.min(left.y + left.side, right.y + right.side);
        this.comparedLineCount += bottom - top;
        for (let y = top; y < bottom; y++) {
            const leftMask = getOpaqueMask(bytes, left, y) << distance;
            if (leftMask !== 0 && (leftMask & getOpaqueMask(bytes, right, y)) !== 0) {
                return true;
            }
        }
        return false;
    }
}
