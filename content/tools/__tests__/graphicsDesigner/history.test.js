import {
    CharacterButton as Button,
    createMapBytes,
    decodePixels,
    Entry,
    getCanvasPoint,
    getMapPoint,
    getSheetPoint,
    getTilePoint,
    MapButton,
    openMap,
    startDesigner,
    Tab,
    TileButton,
} from '../support/graphicsDesigner';

const saveAndReadFirstRow = (designer) => decodePixels(designer.saveAndReadEntry(Entry.CHARACTERS), 1)[0];

it('undoes a whole stroke', () => {
    const designer = startDesigner();
    designer.tapScreen(getCanvasPoint(0, 0));
    designer.dragThrough([getCanvasPoint(2, 0), getCanvasPoint(4, 0), getCanvasPoint(7, 0)]);

    designer.tapScreen(Button.UNDO);

    expect(saveAndReadFirstRow(designer)).toBe('1.......');
});

it('redoes undone edits in order', () => {
    const designer = startDesigner();
    designer.tapEach(getCanvasPoint(0, 0), getCanvasPoint(2, 0), Button.UNDO, Button.UNDO);

    designer.tapScreen(Button.REDO);

    expect(saveAndReadFirstRow(designer)).toBe('1.......');
});

it('has nothing to redo after a new edit', () => {
    const designer = startDesigner();
    designer.tapEach(getCanvasPoint(0, 0), Button.UNDO, getCanvasPoint(2, 0));

    designer.tapScreen(Button.REDO);

    expect(saveAndReadFirstRow(designer)).toBe('..1.....');
});

it('keeps the latest 64 edits', () => {
    const designer = startDesigner();
    designer.tapScreen(getCanvasPoint(0, 0));
    designer.tapEach(Button.COLORS[2], ...Array.from({length: 64}, (_, index) => getCanvasPoint(index % 8, index >> 3)));

    designer.tapRepeatedly(Button.UNDO, 65);

    expect(saveAndReadFirstRow(designer)).toBe('1.......');
});

it('undoes 16 fills of the largest map', () => {
    const designer = openMap(createMapBytes(64, 64));
    designer.tapScreen(MapButton.FILL);
    for (let character = 1; character <= 16; character++) {
        designer.tapEach(MapButton.TILES, getTilePoint(character), TileButton.DONE, getMapPoint(0, 0));
    }

    designer.tapRepeatedly(MapButton.UNDO, 16);

    expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(createMapBytes(64, 64));
});

it('returns to the page and the character of the undone edit', () => {
    const designer = startDesigner();
    designer.tapEach(getSheetPoint(9), getCanvasPoint(0, 0), getSheetPoint(2), Tab.MAP);

    designer.tapScreen(MapButton.UNDO);

    expect(designer.readText()).toContain('#009');
});
