import {HeadlessConsole} from 'test/HeadlessConsole';
import {createMapBytes, Entry, getMapPoint, listCells, MapButton, openMap, startDesigner, Tab} from '../support/graphicsDesigner';
import {createEntry, createVariedBytes} from '../support/ToolConsole';

/** Returns the colors of the map view, except the border that holds the scroll arrows and the lines that hold the grid dots. */
function readMapView(headlessConsole) {
    const lines = Array.from({length: 62}, (_, index) => 25 + index).filter((y) => y % 8 !== 0);
    return lines.map((y) => Array.from({length: 142}, (_, index) => headlessConsole.readPixel({x: 9 + index, y})).join());
}

it.each([
    {cellSize: 8, characterCount: 256},
    {cellSize: 8, characterCount: 64},
    {cellSize: 16, characterCount: 256},
])('shows $cellSize pixel cells with $characterCount characters as a game does', ({cellSize, characterCount}) => {
    const sizeFlag = cellSize === 16 ? 1 : 0;
    const mapBytes = createMapBytes(20, 10, (x, y) => [y * 20 + x + 40, (x * 7 + y * 3) % 64]).with(1, sizeFlag);
    const dataDisk = [
        createEntry(Entry.PALETTES, createVariedBytes(32)),
        createEntry(Entry.CHARACTERS, createVariedBytes(characterCount * 16).fill(0, 0, 16)),
        createEntry(Entry.MAP, mapBytes),
    ];
    const game = new HeadlessConsole({sourceCode: `CELL SIZE 0,${sizeFlag}\nBG COPY 0,0,20,10 TO 0,0\nSCROLL 0,0,-16`, dataDisk});
    const designer = startDesigner(dataDisk);

    game.runFrames(1);
    designer.tapScreen(Tab.MAP);

    expect(readMapView(designer)).toEqual(readMapView(game));
});

it('pans by the dragged distance', () => {
    const designer = openMap(createMapBytes(64, 32));
    designer.tapScreen(MapButton.PAN);

    designer.dragThrough([getMapPoint(12, 6), getMapPoint(8, 4), getMapPoint(2, 1)]);
    designer.tapEach(MapButton.STAMP, getMapPoint(0, 0));

    expect(listCells(designer.saveAndReadEntry(Entry.MAP))).toEqual([[10, 5, 1, 0]]);
});

it('pans no further than the last cell of the largest map', () => {
    const designer = openMap(createMapBytes(128, 32));
    designer.tapScreen(MapButton.PAN);

    for (let dragCount = 0; dragCount < 7; dragCount++) {
        designer.dragThrough([getMapPoint(19, 9), getMapPoint(0, 0)]);
    }
    designer.tapEach(MapButton.STAMP, getMapPoint(19, 9));

    expect(listCells(designer.saveAndReadEntry(Entry.MAP))).toEqual([[127, 31, 1, 0]]);
});
