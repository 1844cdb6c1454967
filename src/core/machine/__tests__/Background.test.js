import {Machine} from '../Machine';
import {Attribute, PLANES_START, WORKING_RAM_START} from '../registers';

const readRow = (background, y, length) => Array.from({length}, (_, x) => background.getCharacter(x, y));

describe('Background', () => {
    it('wraps cell coordinates', () => {
        const {background} = new Machine();

        background.setCell(-1, 33, 7);

        expect(background.getCharacter(31, 1)).toBe(7);
    });

    it('keeps the character of a cell when none is given', () => {
        const {background} = new Machine();
        background.setCell(0, 0, 7);
        background.setAttributes(Attribute.PALETTE, 3);

        background.setCell(0, 0);

        expect([background.getCharacter(0, 0), background.getAttributes(0, 0)]).toEqual([7, 3]);
    });

    it('fills a rectangle that wraps past the last column', () => {
        const {background} = new Machine();

        background.fill(31, 0, 33, 0, 5);

        expect([30, 31, 0, 1, 2].map((x) => background.getCharacter(x, 0))).toEqual([0, 5, 5, 5, 0]);
    });

    it('charges a huge rectangle in full', () => {
        expect(new Machine().background.fill(1, 1, 1e6, 1e6, 5)).toBe(2e12);
    });

    it('charges an inverted rectangle negatively and changes no cell', () => {
        const {background} = new Machine();

        const cycles = background.fill(3, 0, 0, 0, 5);

        expect([cycles, readRow(background, 0, 4)]).toEqual([-4, [0, 0, 0, 0]]);
    });

    it('tints only the named fields, and never the size', () => {
        const {background} = new Machine();
        background.setAttributes(0xff, Attribute.FLIP_X | 1);
        background.setCell(0, 0, 7);

        background.tint(0, 0, 1, 1, Attribute.PALETTE | Attribute.SIZE, Attribute.SIZE | 2);

        expect(background.getAttributes(0, 0)).toBe(Attribute.FLIP_X | 2);
    });

    it.each([
        [1, [1, 2, 2, 3, 5]],
        [-1, [1, 3, 4, 4, 5]],
        [-2, [1, 4, 5, 4, 5]],
    ])('scrolls columns 1 to 3 by %i', (deltaX, expectedRow) => {
        const {background} = new Machine();
        [1, 2, 3, 4, 5].forEach((character, x) => background.setCell(x, 0, character));

        background.scroll(1, 0, 3, 0, deltaX, 0);

        expect(readRow(background, 0, 5)).toEqual(expectedRow);
    });
});

describe('TileMap', () => {
    function createMachineWithMap() {
        const machine = new Machine();
        machine.memory.writeBytes(WORKING_RAM_START + 1, Uint8Array.of(0, 0, 2, 2, 10, 1, 11, 2, 12, 3, 13, 4));
        machine.map.setSource(WORKING_RAM_START + 1);
        return machine;
    }

    it('reads a cell of a map with a header', () => {
        const {map} = createMachineWithMap();

        expect([map.getCharacter(1, 1), map.getAttributes(1, 1)]).toEqual([13, 4]);
    });

    it('reads -1 outside the map', () => {
        expect(createMachineWithMap().map.getCharacter(2, 0)).toBe(-1);
    });

    it('writes the current attributes with a cell', () => {
        const {map, background} = createMachineWithMap();
        background.setAttributes(Attribute.PALETTE, 6);

        map.setCell(0, 1, 99);

        expect([map.getCharacter(0, 1), map.getAttributes(0, 1)]).toEqual([99, 6]);
    });

    it('copies byte by byte from a source that overlaps the destination', () => {
        const {map, memory} = new Machine();
        memory.writeByte(PLANES_START - 1, 7);
        map.setSource(PLANES_START - 1, 32);

        map.copyToPlane(0, 0, 2, 1, 0, 0);

        expect([...memory.readBytes(PLANES_START, 5)]).toEqual([7, 7, 7, 7, 0]);
    });

    it('copies columns past the width from the next row', () => {
        const {map, background} = createMachineWithMap();

        map.copyToPlane(1, 0, 3, 1, -1, 0);

        expect([31, 0, 1].map((x) => background.getCharacter(x, 0))).toEqual([11, 12, 13]);
    });
});
