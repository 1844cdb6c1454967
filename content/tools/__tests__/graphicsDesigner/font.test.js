import {HeadlessConsole} from 'test/HeadlessConsole';
import {Entry, FontButton, getCanvasPoint, getSheetPoint, MenuButton, startDesigner, Tab} from '../support/graphicsDesigner';

const WHITE = 63;
const LETTER_T = 'T'.charCodeAt(0) - 32;
const DEFAULT_FONT = new HeadlessConsole('').readMemory(0x8c00, 1024);

function drawOnLetterT() {
    const designer = startDesigner();
    designer.tapEach(Tab.MENU, MenuButton.FONT, getSheetPoint(LETTER_T), getCanvasPoint(0, 0));
    return designer;
}

it('starts from the default font', () => {
    const expected = DEFAULT_FONT.with(LETTER_T * 16, 0x80);

    expect(drawOnLetterT().saveAndReadEntry(Entry.FONT)).toEqual(expected);
});

it('saves a font that PRINT uses', () => {
    const game = new HeadlessConsole({sourceCode: 'PRINT "T"', dataDisk: drawOnLetterT().saveDisk()});

    game.runFrames(1);

    expect(game.readPixel({x: 0, y: 0})).toBe(WHITE);
});

it('shows an edited letter in the sample text', () => {
    const designer = drawOnLetterT();

    designer.tapScreen(FontButton.SAMPLE);

    expect(designer.readPixel({x: 8, y: 40})).toBe(WHITE);
});

it('resets a letter to the default', () => {
    const designer = drawOnLetterT();

    designer.tapScreen(FontButton.DEFAULT_LETTER);

    expect(designer.saveAndReadEntry(Entry.FONT)).toEqual(DEFAULT_FONT);
});

it('returns to the characters', () => {
    const designer = drawOnLetterT();

    designer.tapScreen(FontButton.CHARACTERS);

    expect(designer.readText()).toContain('#001');
});
