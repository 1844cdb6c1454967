import fc from 'fast-check';
import {createPropertyOptions} from 'test/propertyOptions';
import {createDiskArbitrary} from 'test/storage/programArbitraries';
import {buildEntry} from 'test/storage/programBuilders';
import {decodeDataDisk, encodeDataDisk, getEntryType, setEntry} from '../dataDisk';
import {MAX_DISK_BYTES} from '../limits';

describe('setEntry', () => {
    it('keeps the entries in index order', () => {
        expect(setEntry([buildEntry(1), buildEntry(9)], buildEntry(4)).map(({index}) => index)).toEqual([1, 4, 9]);
    });

    it('removes an entry that becomes empty', () => {
        expect(setEntry([buildEntry(1)], buildEntry(1, []))).toEqual([]);
    });

    it('truncates a comment to 31 code points', () => {
        const [entry] = setEntry([], buildEntry(1, [0], '🎮'.repeat(40)));

        expect(entry.comment).toBe('🎮'.repeat(31));
    });
});

it.each([
    [0, 'SOUND', 'characters'],
    [1, '', 'palette'],
    [3, '', 'background'],
    [15, 'MAIN SOUND', 'sound'],
    [15, 'TITLE MUSIC', 'music'],
    [4, 'LEVEL 2 BG', 'background'],
    [5, 'BOSS CHARACTERS', 'characters'],
    [6, 'BITMAPS', 'custom'],
])('types entry %i with comment "%s" as %s', (index, comment, expectedType) => {
    expect(getEntryType({index, comment})).toBe(expectedType);
});

describe('disk.bin', () => {
    it('has the layout of version 1', () => {
        expect([...encodeDataDisk([buildEntry(2, [7, 8], 'A')])]).toEqual([1, 2, 1, 65, 2, 0, 7, 8]);
    });

    it('round-trips any disk', () => {
        fc.assert(
            fc.property(createDiskArbitrary(), (disk) => expect(decodeDataDisk(encodeDataDisk(disk))).toEqual(disk)),
            createPropertyOptions(200),
        );
    });

    it.each([
        ['no version byte', [], 'DAMAGED_FILE'],
        ['a truncated entry', [1, 2, 0, 5, 0, 7], 'DAMAGED_FILE'],
        ['an index above 15', [1, 16, 0, 1, 0, 7], 'DAMAGED_FILE'],
        ['a repeated index', [1, 2, 0, 1, 0, 7, 2, 0, 1, 0, 7], 'DAMAGED_FILE'],
        ['a newer version', [2], 'NEWER_VERSION'],
        ['too much data', encodeDataDisk([buildEntry(2, new Uint8Array(MAX_DISK_BYTES + 1))]), 'DISK_TOO_LARGE'],
    ])('rejects %s', (_, bytes, code) => {
        expect(() => decodeDataDisk(Uint8Array.from(bytes))).toThrow(code);
    });
});
