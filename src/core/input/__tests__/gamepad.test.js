import {BUTTON_BITS, getDirectionBits} from '../gamepad';

const {up, down, left, right} = BUTTON_BITS;

describe('getDirectionBits', () => {
    it.each([
        [0, -50, up],
        [0, 50, down],
        [-50, 0, left],
        [50, 0, right],
        [40, -40, up | right],
        [-40, 40, down | left],
    ])('maps the offset (%d, %d) to bits %d', (x, y, expected) => {
        expect(getDirectionBits(x, y, 10)).toBe(expected);
    });

    it('treats an offset 25° from an axis as straight', () => {
        expect(getDirectionBits(50, 23, 10)).toBe(right);
    });

    it('is neutral inside the dead zone', () => {
        expect(getDirectionBits(5, -5, 10)).toBe(0);
    });
});
