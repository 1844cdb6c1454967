import {Machine} from '../Machine';
import {Attribute, CHARACTER_BYTES, CHARACTERS_START, SIZE_SHIFT, SPRITE_BYTES, SPRITES_START} from '../registers';

// Only the top-left pixel of this character is opaque.
const DOT = 1;

function createSprites(...positions) {
    const {memory, sprites} = new Machine();
    memory.writeByte(CHARACTERS_START + DOT * CHARACTER_BYTES, 0x80);
    positions.forEach(([x, y], index) => sprites.set(index, x, y, DOT));
    return sprites;
}

describe('Sprites', () => {
    it('keeps the values that are not given', () => {
        const sprites = createSprites([10, 20]);

        sprites.set(0, undefined, 30);

        expect([sprites.getX(0), sprites.getY(0), sprites.getCharacter(0)]).toEqual([10, 30, DOT]);
    });

    it('hides only the given range', () => {
        const sprites = createSprites([1, 1], [2, 2], [3, 3]);

        sprites.hide(0, 1);

        expect([0, 1, 2].map((index) => sprites.getX(index))).toEqual([-32, -32, 3]);
    });

    it('reports the lowest index that collides', () => {
        const sprites = createSprites([5, 5], [6, 5], [5, 5], [5, 5]);

        expect([sprites.checkCollision(0, 0, 63), sprites.state.lastHit]).toEqual([true, 2]);
    });

    it('finds the last sprite when a memory command has written its registers', () => {
        const {memory, sprites} = new Machine();
        memory.writeByte(CHARACTERS_START + DOT * CHARACTER_BYTES, 0x80);
        sprites.set(0, 5, 5, DOT);

        memory.copy(SPRITES_START, SPRITE_BYTES, SPRITES_START + 63 * SPRITE_BYTES);

        expect([sprites.checkCollision(0, 0, 63), sprites.state.lastHit]).toEqual([true, 63]);
    });

    it('finds no collision between overlapping squares without a common pixel', () => {
        expect(createSprites([5, 5], [6, 5], [5, 6]).checkCollision(0, 0, 63)).toBe(false);
    });

    it.each([0, 1, 2, 3])('applies both flips at size %i', (size) => {
        const lastPixel = size * 8 + 7;
        const sprites = createSprites([0, 0], [lastPixel, lastPixel]);

        sprites.setAttributes(0, 0xff, Attribute.FLIP_X | Attribute.FLIP_Y | (size << SIZE_SHIFT));

        expect(sprites.checkCollision(0, 1, 1)).toBe(true);
    });

    it.each([
        [-7, true],
        [-8, false],
        [160, false],
    ])('requires the squares, but not the pixel, to be on the screen at x = %i', (x, expected) => {
        expect(createSprites([x, 0], [x, 0]).checkCollision(0, 1, 1)).toBe(expected);
    });
});
