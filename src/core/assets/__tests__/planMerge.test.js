import fc from 'fast-check';
import {listIndices} from 'core/arrays';
import {getEntry} from 'core/program/dataDisk';
import {buildMapEntry, buildPalettesEntry, buildSheetEntry, SONG_ENTRY} from 'test/assets/assetBuilders';
import {createPropertyOptions} from 'test/propertyOptions';
import {createDiskArbitrary} from 'test/storage/programArbitraries';
import {buildEntry} from 'test/storage/programBuilders';
import {getAssetType} from '../assetEntries';
import {planMerge} from '../merge/planMerge';
import {renderEntry} from '../preview/renderEntry';

const REDS = [0, 48, 32, 16];
const GREENS = [0, 12, 8, 4];
const ONE_SPRITE = buildSheetEntry({1: 1});
const EIGHT_PALETTES = buildPalettesEntry(listIndices(8).map((index) => [0, index, index, index]));

function mergeAll(targetDisk, sourceDisk, {kind = 'game', sourceCode = '', name = 'Cave Pack'} = {}) {
    return planMerge({kind, sourceCode, dataDisk: targetDisk}, {name, dataDisk: sourceDisk}, listIndices(16));
}

const getNewIndices = (plan) => Object.fromEntries(plan.placements[0].newIndices);
const getCells = (plan, index) => [...getEntry(plan.dataDisk, index).bytes.subarray(4)];

describe('characters', () => {
    it('keep their numbers in a program without any', () => {
        expect(getNewIndices(mergeAll([], [buildSheetEntry({1: 1, 18: 2})]))).toEqual({1: 1, 18: 18});
    });

    it("move by whole rows, past the target's last character and not into its gaps", () => {
        expect(getNewIndices(mergeAll([buildSheetEntry({1: 1, 20: 1})], [buildSheetEntry({2: 2, 18: 3})]))).toEqual({2: 34, 18: 50});
    });

    it('move by less than a row if that keeps them below the font', () => {
        expect(getNewIndices(mergeAll([ONE_SPRITE], [buildSheetEntry({1: 2, 190: 2})]))).toEqual({1: 2, 190: 191});
    });

    it('never become character 0, which fills an empty screen', () => {
        expect(getNewIndices(mergeAll([], [buildSheetEntry({0: 1})]))).toEqual({0: 16});
    });

    it("skip a blank character that the target's map shows", () => {
        expect(getNewIndices(mergeAll([ONE_SPRITE, buildMapEntry([[17, 0]])], [ONE_SPRITE]))).toEqual({1: 33});
    });

    it('become an entry of their own if they would overwrite the font', () => {
        const sheet = buildSheetEntry({1: 2, 191: 2});

        expect(mergeAll([ONE_SPRITE], [sheet]).dataDisk).toEqual([ONE_SPRITE, {index: 4, comment: 'CAVE PACK CHARS', bytes: sheet.bytes}]);
    });

    it("may use the font's range in a pack", () => {
        expect(getNewIndices(mergeAll([ONE_SPRITE], [buildSheetEntry({1: 2, 191: 2})], {kind: 'asset'}))).toEqual({1: 17, 191: 207});
    });
});

describe('palettes', () => {
    it('keep their numbers where those are free', () => {
        expect(getNewIndices(mergeAll([ONE_SPRITE], [buildPalettesEntry([REDS, GREENS])]))).toEqual({0: 2, 1: 1});
    });

    it("skip those that the target's code names", () => {
        const plan = mergeAll([ONE_SPRITE], [buildPalettesEntry([REDS])], {sourceCode: 'SPRITE 0 PAL 1\npalette 2,0,1,2,3'});

        expect(getNewIndices(plan)).toEqual({0: 3});
    });

    it('leave palette 0 to a program that shows text', () => {
        expect(getNewIndices(mergeAll([], [buildPalettesEntry([REDS])], {sourceCode: 'PRINT "HI"'}))).toEqual({0: 1});
    });

    it('share one that the target already has', () => {
        expect(getNewIndices(mergeAll([buildPalettesEntry([GREENS, REDS])], [buildPalettesEntry([REDS])]))).toEqual({0: 1});
    });

    it('approximate the most similar one if a slot is lacking', () => {
        const plan = mergeAll([buildPalettesEntry([[0, 3, 3, 2]])], [EIGHT_PALETTES]);

        expect(plan.placements[0].approximatedIndices).toEqual([3]);
    });

    it('become an entry of their own if none is free', () => {
        expect(mergeAll([EIGHT_PALETTES], [buildPalettesEntry([REDS])]).placements[0].newEntryIndex).toBe(4);
    });
});

describe('a map', () => {
    const FLIPS_AND_PRIORITY = 0x38;

    it('is renumbered, and keeps its flips and priority', () => {
        const plan = mergeAll([ONE_SPRITE], [buildPalettesEntry([REDS]), ONE_SPRITE, buildMapEntry([[1, FLIPS_AND_PRIORITY]])]);

        expect(getCells(plan, 3)).toEqual([17, FLIPS_AND_PRIORITY + 1]);
    });

    it.each([
        ['empty cells', 0],
        ['text', 200],
    ])('keeps its %s', (_description, character) => {
        expect(getCells(mergeAll([ONE_SPRITE], [ONE_SPRITE, buildMapEntry([[character, 0]])]), 3)).toEqual([character, 0]);
    });

    it("of large cells does not show the target's character 1 in its empty cells", () => {
        const {dataDisk} = mergeAll([ONE_SPRITE], [buildSheetEntry({2: 1}), buildMapEntry([[0, 0]], {hasLargeCells: true})]);

        expect(new Set(renderEntry(dataDisk, getEntry(dataDisk, 3)).pixels).size).toBe(1);
    });

    it('is still drawn with its characters and palettes when those become entries of their own', () => {
        const source = [buildPalettesEntry([REDS]), buildSheetEntry({1: 2, 191: 2}, {comment: 'OUTSIDE'}), buildMapEntry([[1, 0]])];

        const {dataDisk} = mergeAll([EIGHT_PALETTES, ONE_SPRITE], source);

        expect(renderEntry(dataDisk, getEntry(dataDisk, 3))).toEqual(renderEntry(source, source[2]));
    });
});

describe('entries', () => {
    it.each([
        ['sound', SONG_ENTRY, 14],
        ['map', buildMapEntry([[0, 0]]), 4],
    ])('put a second %s beside the first', (_type, entry, expectedIndex) => {
        expect(mergeAll([entry], [entry]).placements[0].newEntryIndex).toBe(expectedIndex);
    });

    it('keep their type whatever the source is called', () => {
        const map = buildMapEntry([[0, 0]]);

        expect(getAssetType(getEntry(mergeAll([map], [map], {name: 'Font & Music'}).dataDisk, 4))).toBe('map');
    });

    it('are added only if they are selected', () => {
        const plan = planMerge({kind: 'game', sourceCode: '', dataDisk: []}, {name: 'Pack', dataDisk: [ONE_SPRITE, SONG_ENTRY]}, [15]);

        expect(plan.dataDisk.map(({index}) => index)).toEqual([15]);
    });

    it('cannot be added if no index is free', () => {
        const fullDisk = listIndices(16).map((index) => buildEntry(index));

        expect(mergeAll(fullDisk, [SONG_ENTRY])).toMatchObject({canApply: false, placements: [{newEntryIndex: null}]});
    });

    it.each([
        ["a game's ROM", 'game', 31],
        ["a pack's disk", 'asset', 36],
    ])('cannot exceed %s', (_description, kind, kilobytes) => {
        const plan = mergeAll([buildEntry(4, new Uint8Array(kilobytes * 1024))], [buildEntry(4, [1, 2, 3])], {kind});

        expect(plan).toMatchObject({canApply: false, excessBytes: 3});
    });

    it("never change the target's other entries or its drawn characters", () => {
        const property = fc.property(createDiskArbitrary(), createDiskArbitrary(), (targetDisk, sourceDisk) => {
            const {dataDisk} = mergeAll(targetDisk, sourceDisk);

            const isKept = ({index, bytes}) => bytes.every((byte, offset) => (index === 2 && byte === 0) || byte === getEntry(dataDisk, index).bytes[offset]);
            expect(targetDisk.filter((entry) => entry.index !== 1 && !isKept(entry))).toEqual([]);
        });

        fc.assert(property, createPropertyOptions(100));
    });
});
