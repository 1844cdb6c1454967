import {HeadlessConsole} from 'test/HeadlessConsole';
import {CharacterButton as Button, createCharacterEntry, Entry, getCanvasPoint, getSheetPoint, listPixels, startDesigner} from '../support/graphicsDesigner';
import {createEntry} from '../support/ToolConsole';

// Colors 1 and 2 of the default palette 0, and color 1 of the default palette 1.
const WHITE = 63;
const CYAN = 47;
const AMBER = 56;

describe('sheet', () => {
    it('opens on character 1', () => {
        expect(startDesigner().readText()).toContain('#001');
    });

    it('edits character 255', () => {
        const designer = startDesigner();

        designer.tapRepeatedly(Button.SHEET_DOWN, 3);
        designer.tapEach(getSheetPoint(63), getCanvasPoint(7, 7));

        expect(listPixels(designer.saveAndReadEntry(Entry.CHARACTERS), 255)).toEqual([[7, 7, 1]]);
    });

    it('keeps a 32 × 32 block inside the sheet', () => {
        const designer = startDesigner();
        designer.tapRepeatedly(Button.SIZE, 2);

        designer.tapRepeatedly(Button.SHEET_DOWN, 3);
        designer.tapScreen(getSheetPoint(63));

        expect(designer.readText()).toContain('#204');
    });

    it('explains character 0', () => {
        const designer = startDesigner();

        designer.tapScreen(getSheetPoint(0));

        expect(designer.readText()).toContain('#000 FILLS EMPTY BG');
    });

    it('explains the font range', () => {
        const designer = startDesigner();

        designer.tapRepeatedly(Button.SHEET_DOWN, 3);
        designer.tapScreen(getSheetPoint(0));

        expect(designer.readText()).toMatch(/#192 +REPLACES FONT/);
    });
});

describe('previews', () => {
    it('shows a drawn pixel at life size in the selected palette', () => {
        const designer = startDesigner();

        designer.tapEach(getCanvasPoint(3, 3), Button.NEXT_PALETTE);

        expect(designer.readPixel({x: 11, y: 99})).toBe(AMBER);
    });

    it('animates the character and the one to its right', () => {
        const designer = startDesigner([createCharacterEntry(['1.......2'])]);
        designer.tapScreen(Button.PREVIEW);
        const firstColor = designer.readPixel({x: 40, y: 64});

        designer.runFrames(15);

        expect([firstColor, designer.readPixel({x: 40, y: 64})].sort()).toEqual([CYAN, WHITE]);
    });
});

describe('saving characters', () => {
    function drawOnFullSheet() {
        const designer = startDesigner([createEntry(Entry.CHARACTERS, new Uint8Array(4096))]);
        designer.tapScreen(getCanvasPoint(0, 0));
        return designer;
    }

    it('trims trailing blank characters', () => {
        expect(drawOnFullSheet().saveAndReadEntry(Entry.CHARACTERS)).toHaveLength(32);
    });

    it('lets a program show the sprite beside PRINT', () => {
        const game = new HeadlessConsole({sourceCode: 'PRINT "H"\nSPRITE 0,40,0,1', dataDisk: drawOnFullSheet().saveDisk()});

        game.runFrames(1);

        expect({letter: game.readPixel({x: 1, y: 1}), sprite: game.readPixel({x: 40, y: 0})}).toEqual({letter: WHITE, sprite: WHITE});
    });
});
