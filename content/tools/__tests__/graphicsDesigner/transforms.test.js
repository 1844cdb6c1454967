import {CharacterButton as Button, createCharacterEntry, Entry, getCanvasPoint, getSheetPoint, listPixels, startDesigner} from '../support/graphicsDesigner';

describe.each([
    {side: 8, sizeTapCount: 0},
    {side: 16, sizeTapCount: 1},
    {side: 32, sizeTapCount: 2},
])('a block of $side pixels with one pixel at 1, 0', ({side, sizeTapCount}) => {
    let designer;
    const saveAndListPixels = (character = 1) => listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), character, side);

    beforeEach(() => {
        designer = startDesigner([createCharacterEntry(['.2'])]);
        designer.tapRepeatedly(Button.SIZE, sizeTapCount);
    });

    it('flips horizontally', () => {
        designer.tapScreen(Button.FLIP_X);

        expect(saveAndListPixels()).toEqual([[side - 2, 0, 2]]);
    });

    it('flips vertically', () => {
        designer.tapScreen(Button.FLIP_Y);

        expect(saveAndListPixels()).toEqual([[1, side - 1, 2]]);
    });

    it('rotates clockwise', () => {
        designer.tapScreen(Button.ROTATE);

        expect(saveAndListPixels()).toEqual([[side - 1, 1, 2]]);
    });

    it('shifts with wraparound', () => {
        designer.tapScreen(Button.SHIFT);

        designer.dragThrough([getCanvasPoint(4, 4, side), getCanvasPoint(2, 7, side)]);

        expect(saveAndListPixels()).toEqual([[side - 1, 3, 2]]);
    });

    it('is copied whole to another character', () => {
        designer.tapEach(Button.FLIP_X, Button.FLIP_Y);

        designer.tapEach(Button.COPY, getSheetPoint(8), Button.PASTE);

        expect(saveAndListPixels(8)).toEqual([[side - 2, side - 1, 2]]);
    });

    it('is cleared', () => {
        designer.tapScreen(Button.CLEAR);

        expect(saveAndListPixels()).toEqual([]);
    });
});

it('pastes nothing before a copy', () => {
    const designer = startDesigner([createCharacterEntry(['.2'])]);

    designer.tapScreen(Button.PASTE);

    expect(designer.saveDisk()).toBeNull();
});
