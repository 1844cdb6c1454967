// A sprite word is a sprite's four registers read as one little-endian 32-bit value.
import {SCREEN_HEIGHT, SCREEN_WIDTH} from './frame';
import {SPRITE_OFFSET, SPRITES_START} from './registers';

/** Index of the word of sprite 0 in `Memory.words`. */
export const FIRST_SPRITE_WORD = SPRITES_START >> 2;

/**
 * @typedef {object} DecodedSprite
 * @property {number} x Screen position of the left edge.
 * @property {number} y Screen position of the top edge.
 * @property {number} side Width and height in pixels.
 * @property {number} character
 * @property {number} attributes
 * @property {boolean} isOnScreen Whether the sprite's square overlaps the screen.
 */

/** @returns {DecodedSprite} The sprite whose registers are all 0. */
export function createDecodedSprite() {
    return {x: -SPRITE_OFFSET, y: -SPRITE_OFFSET, side: 8, character: 0, attributes: 0, isOnScreen: false};
}

/** Returns the width and height of a sprite word, in pixels. */
export function getSpriteSide(word) {
    return ((word >>> 30) + 1) * 8;
}

/**
 * Unpacks a sprite word into `sprite`, which is reused so that nothing is allocated.
 * @param {number} word
 * @param {DecodedSprite} sprite
 */
export function decodeSprite(word, sprite) {
    const x = (word & 0xff) - SPRITE_OFFSET;
    const y = ((word >> 8) & 0xff) - SPRITE_OFFSET;
    const side = getSpriteSide(word);
    sprite.x = x;
    sprite.y = y;
    sprite.side = side;
    sprite.character = (word >> 16) & 0xff;
    sprite.attributes = word >>> 24;
    sprite.isOnScreen = x + side > 0 && y + side > 0 && x < SCREEN_WIDTH && y < SCREEN_HEIGHT;
}
