import {buildMapEntry, buildPalettesEntry, buildSheetEntry, SONG_ENTRY} from 'test/assets/assetBuilders';
import {buildEntry} from 'test/storage/programBuilders';
import {measureDiskSpace} from '../diskSpace';
import {summarizeEntry} from '../entrySummary';

describe('summarizeEntry', () => {
    it.each([
        ['the characters that are not blank', buildSheetEntry({1: 1, 40: 2}), {type: 'characters', name: '', count: 2}],
        ['a font', buildSheetEntry({1: 1}, {index: 0, comment: 'FONT'}), {type: 'font', count: 1}],
        ['a partial palette as one', buildPalettesEntry([[1, 2, 3, 4], [5]]), {type: 'palettes', count: 2}],
        ['a map and its name', buildMapEntry([[1, 0]], {index: 4, comment: 'LEVEL 2 BG'}), {type: 'map', name: 'LEVEL 2', width: 1, height: 1}],
        ['an untyped entry that is exactly a map', buildMapEntry([[1, 0]], {index: 4, comment: 'TITLE'}), {type: 'map', name: 'TITLE'}],
        ['a map that is cut short as custom data', buildEntry(3, [0, 0, 20, 16, 1, 0], 'MAIN BG'), {type: 'custom'}],
        ['a song', SONG_ENTRY, {type: 'sound', songCount: 1, effectCount: 0}],
    ])('reports %s', (_description, entry, expected) => {
        expect(summarizeEntry(entry)).toMatchObject(expected);
    });
});

describe('measureDiskSpace', () => {
    it('allows for the default font in ROM', () => {
        expect(measureDiskSpace([buildEntry(4, new Uint8Array(1024))])).toEqual({usedBytes: 1024, freeDiskBytes: 35 * 1024, freeRomBytes: 30 * 1024});
    });

    it('allows for no default font if the disk has an entry 0', () => {
        expect(measureDiskSpace([buildEntry(0, new Uint8Array(1024))]).freeRomBytes).toBe(31 * 1024);
    });
});
