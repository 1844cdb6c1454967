import {GamepadButton} from 'test/HeadlessConsole';
import {createMapBytes, Entry, getMapPoint, getSheetPoint, getTilePoint, MapButton, openMap, startDesigner, Tab, TileButton} from '../support/graphicsDesigner';

/** Returns the bytes of a map whose cells have no attributes and the characters that the digits of `rows` give. */
function parseMap(rows) {
    return createMapBytes(rows[0].length, rows.length, (x, y) => [Number(rows[y][x]), 0]);
}

function selectTiles(designer, firstIndex, lastIndex, ...buttons) {
    designer.tapScreen(MapButton.TILES);
    designer.dragThrough([getTilePoint(firstIndex), getTilePoint(lastIndex)]);
    designer.tapEach(...buttons, TileButton.DONE);
}

describe('drawing', () => {
    it('stamps the character of the CHAR page on a new map of 20 × 16 cells', () => {
        const designer = startDesigner();

        designer.tapEach(getSheetPoint(5), Tab.MAP, getMapPoint(3, 2));

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(createMapBytes(20, 16, (x, y) => [x === 3 && y === 2 ? 5 : 0, 0]));
    });

    it('leaves no gap between two distant touch samples', () => {
        const designer = openMap(parseMap(['00000']));

        designer.dragThrough([getMapPoint(0, 0), getMapPoint(3, 0)]);

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(parseMap(['11110']));
    });

    it('ignores a touch outside the map', () => {
        const designer = openMap(parseMap(['00']));

        designer.tapScreen(getMapPoint(5, 5));

        expect(designer.saveDisk()).toBeNull();
    });

    it('fills the connected cells', () => {
        const designer = openMap(parseMap(['02020', '00020']));

        designer.tapEach(MapButton.FILL, getMapPoint(0, 0));

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(parseMap(['12120', '11120']));
    });

    it('erases the character and the attributes', () => {
        const designer = openMap(createMapBytes(1, 1, () => [7, 3]));

        designer.tapEach(MapButton.ERASE, getMapPoint(0, 0));

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(parseMap(['0']));
    });

    it('draws with A and erases with B', () => {
        const designer = openMap(parseMap(['222']));

        designer.pressEach(GamepadButton.RIGHT, GamepadButton.A, GamepadButton.RIGHT, GamepadButton.B);

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(parseMap(['210']));
    });
});

describe('stamps', () => {
    it('repeats a stamp along a stroke and clips it at the edge', () => {
        const designer = openMap(parseMap(['00000', '00000']));
        selectTiles(designer, 2, 3);

        designer.dragThrough([getMapPoint(0, 0), getMapPoint(4, 0)]);

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(parseMap(['23232', '00000']));
    });

    it('copies an area of the map as a stamp', () => {
        const designer = openMap(parseMap(['12000', '34000']));
        designer.tapScreen(MapButton.COPY_AREA);

        designer.dragThrough([getMapPoint(1, 1), getMapPoint(0, 0)]);
        designer.tapScreen(getMapPoint(3, 0));

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(parseMap(['12012', '34034']));
    });

    it('offers character 255', () => {
        const designer = openMap(parseMap(['0']));

        designer.tapEach(MapButton.TILES, TileButton.SHEET_DOWN, TileButton.SHEET_DOWN, getTilePoint(127), TileButton.DONE, getMapPoint(0, 0));

        expect(designer.saveAndReadEntry(Entry.MAP).slice(4)).toEqual([255, 0]);
    });
});

describe('attributes', () => {
    it.each([
        {name: 'palette', button: TileButton.PALETTES[6], expected: [1, 6, 2, 6, 17, 6, 18, 6]},
        {name: 'horizontal flip', button: TileButton.FLIP_X, expected: [2, 8, 1, 8, 18, 8, 17, 8]},
        {name: 'vertical flip', button: TileButton.FLIP_Y, expected: [17, 16, 18, 16, 1, 16, 2, 16]},
        {name: 'priority', button: TileButton.PRIORITY, expected: [1, 32, 2, 32, 17, 32, 18, 32]},
    ])('applies the $name to a whole stamp', ({button, expected}) => {
        const designer = openMap(parseMap(['00', '00']));
        selectTiles(designer, 1, 18, button);

        designer.tapScreen(getMapPoint(0, 0));

        expect(designer.saveAndReadEntry(Entry.MAP).slice(4)).toEqual(expected);
    });

    it('restyles a cell without changing its character', () => {
        const designer = openMap(parseMap(['78']));
        selectTiles(designer, 1, 1, TileButton.PALETTES[2], TileButton.PRIORITY);

        designer.tapEach(MapButton.RESTYLE, getMapPoint(1, 0));

        expect(designer.saveAndReadEntry(Entry.MAP).slice(4)).toEqual([7, 0, 8, 34]);
    });
});
