import {getEntry, getEntryType} from 'core/program/dataDisk';
import {MAX_DISK_BYTES} from 'core/program/limits';
import {DialogButton, getEntryPoint} from '../support/dialogs';
import {
    createMapBytes,
    Entry,
    getCanvasPoint,
    getColorPoint,
    getMapPoint,
    listCells,
    MapButton,
    MenuButton,
    openMap,
    startDesigner,
    Tab,
} from '../support/graphicsDesigner';
import {createEntry, createVariedBytes} from '../support/ToolConsole';

const listEntryIndices = (disk) => disk.map((entry) => entry.index);

function openEntry(designer, listButton, index) {
    designer.tapEach(Tab.MENU, listButton, getEntryPoint(index), DialogButton.OPEN_ENTRY);
}

describe('saving', () => {
    it('stores characters, map and palettes as one version', () => {
        const designer = startDesigner();
        designer.tapEach(getCanvasPoint(0, 0), Tab.MAP, getMapPoint(0, 0), Tab.PAL, getColorPoint(1, 1));

        designer.saveDisk();

        expect(designer.savedDisks.map(listEntryIndices)).toEqual([[Entry.PALETTES, Entry.CHARACTERS, Entry.MAP]]);
    });

    it('changes only the edited cell of an imported disk', () => {
        const mapBytes = [9, 0, 128, 32, ...createVariedBytes(8192)];
        const otherEntries = [createEntry(Entry.PALETTES, [1, 2]), createEntry(Entry.CHARACTERS, new Uint8Array(4096))];
        const designer = startDesigner([...otherEntries, createEntry(Entry.MAP, mapBytes)]);

        designer.tapEach(Tab.MAP, MapButton.ERASE, getMapPoint(0, 0));

        expect(designer.saveDisk()).toEqual([...otherEntries, createEntry(Entry.MAP, mapBytes.toSpliced(4, 2, 0, 0))]);
    });

    it('uses the space that trimming frees on a full disk', () => {
        const designer = startDesigner([createEntry(Entry.CHARACTERS, new Uint8Array(4096)), createEntry(9, new Uint8Array(MAX_DISK_BYTES - 4096))]);

        designer.tapEach(getCanvasPoint(0, 0), Tab.PAL, getColorPoint(1, 1));

        expect(listEntryIndices(designer.saveDisk())).toEqual([Entry.PALETTES, Entry.CHARACTERS, 9]);
    });

    it('saves the other edits after a map that does not fit is discarded', () => {
        const designer = startDesigner([createEntry(9, new Uint8Array(MAX_DISK_BYTES - 100))]);
        designer.tapEach(getCanvasPoint(0, 0), Tab.MAP, getMapPoint(0, 0));
        designer.saveDisk();

        designer.tapScreen(DialogButton.DISCARD);

        expect(listEntryIndices(designer.saveDisk())).toEqual([Entry.CHARACTERS, 9]);
    });
});

describe('other entries', () => {
    it.each([
        {type: 'characters', listButton: MenuButton.CHARACTER_ENTRIES},
        {type: 'background', listButton: MenuButton.MAP_ENTRIES},
        {type: 'palette', listButton: MenuButton.PALETTE_ENTRIES},
    ])('creates an entry of type $type', ({type, listButton}) => {
        const designer = startDesigner();

        openEntry(designer, listButton, 7);

        expect(getEntryType(getEntry(designer.saveDisk(), 7))).toBe(type);
    });

    it('stores nothing when another entry is opened', () => {
        const designer = openMap(createMapBytes(2, 2));
        designer.tapScreen(getMapPoint(0, 0));

        openEntry(designer, MenuButton.MAP_ENTRIES, 4);

        expect(designer.savedDisks).toEqual([]);
    });

    it('saves the edits of two maps together', () => {
        const designer = openMap(createMapBytes(2, 2));
        designer.tapScreen(getMapPoint(0, 0));
        openEntry(designer, MenuButton.MAP_ENTRIES, 4);
        designer.tapScreen(getMapPoint(5, 5));

        const disk = designer.saveDisk();

        expect(disk.map((entry) => listCells(entry.bytes))).toEqual([[[0, 0, 1, 0]], [[5, 5, 1, 0]]]);
    });

    it('undoes an edit of an entry that is no longer open', () => {
        const designer = openMap(createMapBytes(2, 2));
        designer.tapScreen(getMapPoint(0, 0));
        openEntry(designer, MenuButton.MAP_ENTRIES, 4);

        designer.tapScreen(MapButton.UNDO);

        expect(designer.saveAndReadEntry(Entry.MAP)).toEqual(createMapBytes(2, 2));
    });

    it('does not trim characters outside the standard entry', () => {
        const designer = startDesigner([createEntry(4, new Uint8Array(2048))]);
        openEntry(designer, MenuButton.CHARACTER_ENTRIES, 4);

        designer.tapScreen(getCanvasPoint(0, 0));

        expect(designer.saveAndReadEntry(4)).toEqual(Array(2048).fill(0).with(16, 0x80));
    });

    it('refuses to open sound data as a map', () => {
        const designer = startDesigner([createEntry(4, [0, 0, 1, 1, 0, 0], 'BOSS MUSIC')]);

        openEntry(designer, MenuButton.MAP_ENTRIES, 4);

        expect(designer.readText()).toContain('ENTRY 4 IS TAKEN');
    });

    it.each([
        {name: 'more than 4096 cells', mapBytes: createMapBytes(100, 50)},
        {name: 'no header', mapBytes: Array(64).fill(0)},
    ])('refuses to edit a map with $name', ({mapBytes}) => {
        expect(openMap(mapBytes).readText()).toContain("CAN'T EDIT ENTRY 3");
    });
});
