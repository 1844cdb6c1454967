import {GamepadButton, HeadlessConsole} from 'test/HeadlessConsole';
import {Entry, getColorPoint, PaletteButton, startDesigner, Tab} from '../support/graphicsDesigner';
import {createEntry} from '../support/ToolConsole';

const DARK_GRAY = 21;
const DEFAULT_PALETTES = new HeadlessConsole('').readMemory(0xff00, 32);

function openPalettes(attachedDisk) {
    const designer = startDesigner(attachedDisk);
    designer.tapScreen(Tab.PAL);
    return designer;
}

it('shows all 64 colors', () => {
    const designer = openPalettes();

    const colors = Array.from({length: 64}, (_, index) => designer.readPixel(getColorPoint(index % 8, index >> 3)));

    expect(new Set(colors).size).toBe(64);
});

it.each([
    {paletteIndex: 0, colorIndex: 0},
    {paletteIndex: 7, colorIndex: 3},
])('sets only color $colorIndex of palette $paletteIndex to the touched color', ({paletteIndex, colorIndex}) => {
    const designer = openPalettes();
    const expected = DEFAULT_PALETTES.with(paletteIndex * 4 + colorIndex, designer.readPixel(getColorPoint(5, 4)));

    designer.tapEach(PaletteButton.PALETTES[paletteIndex], PaletteButton.COLORS[colorIndex], getColorPoint(5, 4));

    expect(designer.saveAndReadEntry(Entry.PALETTES)).toEqual(expected);
});

it('picks a color with the d-pad and A', () => {
    const designer = openPalettes();

    designer.pressEach(GamepadButton.DOWN, GamepadButton.A);

    expect(designer.saveAndReadEntry(Entry.PALETTES)[1]).toBe(DARK_GRAY);
});

it('completes a short entry with the default palettes', () => {
    const designer = openPalettes([createEntry(Entry.PALETTES, [1, 2, 3, 4])]);

    designer.tapScreen(getColorPoint(0, 1));

    expect(designer.saveAndReadEntry(Entry.PALETTES)).toEqual([1, DARK_GRAY, 3, 4, ...DEFAULT_PALETTES.slice(4)]);
});

it('keeps the bytes after the eighth palette', () => {
    const bytes = Array(192).fill(9);
    const designer = openPalettes([createEntry(Entry.PALETTES, bytes)]);

    designer.tapScreen(getColorPoint(0, 1));

    expect(designer.saveAndReadEntry(Entry.PALETTES)).toEqual(bytes.with(1, DARK_GRAY));
});

it('undoes a drag over several colors in one step', () => {
    const designer = openPalettes();
    designer.dragThrough([getColorPoint(1, 1), getColorPoint(2, 2)]);

    designer.tapScreen(PaletteButton.UNDO);

    expect(designer.saveAndReadEntry(Entry.PALETTES)).toEqual(DEFAULT_PALETTES);
});
