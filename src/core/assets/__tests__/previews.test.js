import fc from 'fast-check';
import {decode} from 'fast-png';
import {listIndices} from 'core/arrays';
import {convertFrameToColors} from 'core/machine/frame';
import {buildMapEntry, buildPalettesEntry, buildSheetEntry, Color, SONG_ENTRY} from 'test/assets/assetBuilders';
import {HeadlessConsole} from 'test/HeadlessConsole';
import {createPropertyOptions} from 'test/propertyOptions';
import {createDiskArbitrary} from 'test/storage/programArbitraries';
import {buildEntry} from 'test/storage/programBuilders';
import {buildDiskPatch, renderPackThumbnail} from '../packThumbnail';
import {renderEntry} from '../preview/renderEntry';

const listThumbnailColors = (disk) => [...new Set(decode(renderPackThumbnail(disk)).data)];

describe('renderEntry', () => {
    it.each([
        ['small', 0, 20, 16],
        ['large', 1, 10, 8],
    ])('draws a map of %s cells, with flips and text, as the console does', (_size, cellSize, width, height) => {
        const sheetBytes = listIndices(1024).map((index) => (index * index * 7) % 251);
        const cells = listIndices(width * height).map((index) => [index % 5 === 0 ? 200 + (index % 30) : index % 40, index % 32]);
        const dataDisk = [buildEntry(2, sheetBytes), buildMapEntry(cells, {width, hasLargeCells: cellSize === 1})];
        const run = new HeadlessConsole({sourceCode: `BG VIEW OFF 1\nCELL SIZE 0,${cellSize}\nBG COPY 0,0,${width},${height} TO 0,0`, dataDisk});

        run.runFrames(1);

        expect(renderEntry(dataDisk, dataDisk[1]).pixels).toEqual(convertFrameToColors(run.emulator.frame));
    });

    it('draws a map with the characters that share its name', () => {
        const map = buildMapEntry([[1, 0]], {index: 5, comment: 'CAVE 2 BG'});
        const disk = [buildSheetEntry({1: 1}), buildSheetEntry({1: 3}, {index: 4, comment: 'CAVE CHARACTERS'}), map];

        expect(renderEntry(disk, map).pixels[0]).toBe(Color.BLACK);
    });

    it('shows the part of a wide map that has something on it', () => {
        const map = buildMapEntry(listIndices(100).map((column) => [column === 99 ? 1 : 0, 0]));

        expect(renderEntry([buildSheetEntry({1: 1}), map], map).pixels).toContain(Color.WHITE);
    });

    it('draws a character in the palette that a map gives it', () => {
        const disk = [buildSheetEntry({1: 1}), buildMapEntry([[1, 2]])];

        expect(renderEntry(disk, disk[0]).pixels).toEqual(new Uint8Array(64).fill(Color.YELLOW));
    });
});

describe('renderPackThumbnail', () => {
    it('prefers a map to the characters', () => {
        expect(listThumbnailColors([buildSheetEntry({1: 1, 2: 3}), buildMapEntry([[1, 0]])])).toEqual([Color.BACKDROP, Color.WHITE]);
    });

    it('passes over a blank map', () => {
        expect(listThumbnailColors([buildSheetEntry({1: 1}), buildMapEntry([[0, 0]])])).toContain(Color.WHITE);
    });

    it('shows the notes of a pack that has no pictures', () => {
        expect(listThumbnailColors([buildPalettesEntry([[0, 1, 2, 3]]), SONG_ENTRY])).toContain(Color.YELLOW);
    });

    it('has the size of the screen for any disk', () => {
        const property = fc.property(createDiskArbitrary(fc.constantFrom('BG', 'CHARS', 'FONT', 'PALETTES', 'SOUND', '')), (disk) => {
            expect(decode(renderPackThumbnail(disk))).toMatchObject({width: 160, height: 128});
        });

        fc.assert(property, createPropertyOptions(40));
    });
});

describe('buildDiskPatch', () => {
    it("leaves a game's thumbnail alone", () => {
        expect(buildDiskPatch({kind: 'game'}, [SONG_ENTRY])).toEqual({dataDisk: [SONG_ENTRY]});
    });

    it('removes the thumbnail of an emptied pack', () => {
        expect(buildDiskPatch({kind: 'asset'}, [])).toEqual({dataDisk: [], thumbnail: null});
    });
});
