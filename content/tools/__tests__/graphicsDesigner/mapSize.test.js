import {DialogButton} from '../support/dialogs';
import {createMapBytes, Entry, getMapPoint, MapButton, openMap, SizeButton} from '../support/graphicsDesigner';

const getOriginalCell = (x, y) => (x < 3 && y < 3 ? [1 + y * 3 + x, 2] : [0, 0]);
const ORIGINAL_MAP = createMapBytes(3, 3, getOriginalCell);
const TRAILING_BYTES = [7, 8, 9];

describe.each([
    {button: SizeButton.WIDER, width: 4, height: 3},
    {button: SizeButton.NARROWER, width: 2, height: 3},
    {button: SizeButton.TALLER, width: 3, height: 4},
    {button: SizeButton.SHORTER, width: 3, height: 2},
])('resizing 3 × 3 to $width × $height', ({button, width, height}) => {
    it('keeps each remaining cell at its position, and the bytes after the last cell', () => {
        const designer = openMap([...ORIGINAL_MAP, ...TRAILING_BYTES]);

        designer.tapEach(MapButton.SIZE, button);

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual([...createMapBytes(width, height, getOriginalCell), ...TRAILING_BYTES]);
    });

    it('is undone', () => {
        const designer = openMap(ORIGINAL_MAP);
        designer.tapEach(MapButton.SIZE, button, DialogButton.CLOSE);

        designer.tapScreen(MapButton.UNDO);

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(ORIGINAL_MAP);
    });
});

it('repeats a held button down to a width of 1', () => {
    const designer = openMap(ORIGINAL_MAP);
    designer.tapScreen(MapButton.SIZE);

    designer.runFrames(60, {touch: SizeButton.NARROWER});
    designer.applyInput();

    expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(createMapBytes(1, 3, getOriginalCell));
});

it('does not grow beyond 4096 cells', () => {
    const designer = openMap(createMapBytes(64, 64));

    designer.tapEach(MapButton.SIZE, SizeButton.WIDER);

    expect(designer.saveDisk()).toBeNull();
});

it('draws in 16 pixel cells and records their size in the header', () => {
    const designer = openMap(createMapBytes(3, 1));

    designer.tapEach(MapButton.SIZE, SizeButton.LARGE_CELLS, DialogButton.CLOSE, getMapPoint(1, 0, 16));

    expect(designer.saveAndReadEntry(Entry.MAP)).toEqual([0, 1, 3, 1, 0, 0, 1, 0, 0, 0]);
});
