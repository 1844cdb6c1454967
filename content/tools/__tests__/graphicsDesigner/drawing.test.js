import {GamepadButton} from 'test/HeadlessConsole';
import {CharacterButton as Button, createCharacterEntry, decodePixels, Entry, getCanvasPoint, listPixels, startDesigner} from '../support/graphicsDesigner';

const WHITE = 63;

describe('pen', () => {
    it('draws on character 1 in the selected color', () => {
        const designer = startDesigner();

        designer.tapEach(Button.COLORS[2], getCanvasPoint(3, 5));

        expect(listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)).toEqual([[3, 5, 2]]);
    });

    it('leaves no gap between two distant touch samples', () => {
        const designer = startDesigner();

        designer.dragThrough([getCanvasPoint(0, 0), getCanvasPoint(7, 0)]);

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)[0]).toBe('11111111');
    });

    it('stays on the canvas when the finger slides onto a button', () => {
        const designer = startDesigner();

        designer.dragThrough([getCanvasPoint(5, 7), Button.CLEAR]);

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)[7]).toBe('.....111');
    });

    it('shows a stroke across a 32 × 32 block in the frame that receives it', () => {
        const designer = startDesigner();
        designer.tapRepeatedly(Button.SIZE, 2);

        designer.runFrames(1, {touch: getCanvasPoint(0, 0, 32)});
        designer.runFrames(1, {touch: getCanvasPoint(31, 31, 32)});

        expect(designer.readPixel(getCanvasPoint(31, 31, 32))).toBe(WHITE);
    });

    it('receives a one-frame tap that arrives while the tool is busy', () => {
        const designer = startDesigner();
        designer.tapRepeatedly(Button.SIZE, 2);
        designer.runFrames(1, {touch: Button.ROTATE});
        designer.runFrames(1);

        designer.runFrames(1, {touch: getCanvasPoint(2, 2, 32)});
        designer.applyInput();

        expect(listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)).toEqual([[2, 2, 1]]);
    });
});

describe('shapes', () => {
    it('draws a line from the first touch to the last one only', () => {
        const designer = startDesigner();
        designer.tapScreen(Button.LINE);

        designer.dragThrough([getCanvasPoint(0, 0), getCanvasPoint(7, 0), getCanvasPoint(2, 2)]);

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1).slice(0, 4)).toEqual(['1.......', '.1......', '..1.....', '........']);
    });

    it('draws the outline of a rectangle', () => {
        const designer = startDesigner();
        designer.tapScreen(Button.RECTANGLE);

        designer.dragThrough([getCanvasPoint(4, 2), getCanvasPoint(1, 0)]);

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1).slice(0, 4)).toEqual(['.1111...', '.1..1...', '.1111...', '........']);
    });

    it('fills the connected area without crossing a diagonal border', () => {
        const designer = startDesigner([createCharacterEntry(['.2..2', '...2.', '222..'])]);

        designer.tapEach(Button.FILL, Button.COLORS[3], getCanvasPoint(0, 0));

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1).slice(0, 4)).toEqual(['32332...', '3332....', '222.....', '........']);
    });
});

it('draws with a color that was picked from the canvas', () => {
    const designer = startDesigner([createCharacterEntry(['3'])]);

    designer.tapEach(Button.PICK_COLOR, getCanvasPoint(0, 0), getCanvasPoint(4, 0));

    expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)[0]).toBe('3...3...');
});

describe('d-pad cursor', () => {
    it('draws with A', () => {
        const designer = startDesigner();

        designer.pressEach(GamepadButton.RIGHT, GamepadButton.RIGHT, GamepadButton.DOWN, GamepadButton.A);

        expect(listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)).toEqual([[2, 1, 1]]);
    });

    it('erases with B', () => {
        const designer = startDesigner([createCharacterEntry(['222'])]);

        designer.pressEach(GamepadButton.RIGHT, GamepadButton.B);

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)[0]).toBe('2.2.....');
    });

    it('keeps drawing while A and a direction are held', () => {
        const designer = startDesigner();

        designer.holdButtons(GamepadButton.A, 1);
        designer.holdButtons(GamepadButton.A | GamepadButton.RIGHT, 60);

        expect(decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)[0]).toBe('11111111');
    });
});

describe('zoom', () => {
    it('magnifies a quarter of a 16 × 16 block', () => {
        const designer = startDesigner();

        designer.tapEach(Button.SIZE, Button.ZOOM, Button.PEN, getCanvasPoint(7, 7));

        expect(listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1, 16)).toEqual([[7, 7, 1]]);
    });

    it('pans by dragging', () => {
        const designer = startDesigner();
        designer.tapEach(Button.SIZE, Button.ZOOM);

        designer.dragThrough([getCanvasPoint(6, 5), getCanvasPoint(0, 0)]);
        designer.tapEach(Button.PEN, getCanvasPoint(7, 7));

        expect(listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1, 16)).toEqual([[13, 12, 1]]);
    });
});
