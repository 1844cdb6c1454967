import fc from 'fast-check';
import {decode} from 'fast-png';
import {buildPng, buildSheetEntry, Color} from 'test/assets/assetBuilders';
import {createPropertyOptions} from 'test/propertyOptions';
import {buildEntry} from 'test/storage/programBuilders';
import {replaceSheet} from '../picture/replaceSheet';
import {exportSheetPng} from '../preview/renderSheet';

const SHEET = buildSheetEntry({1: 1, 40: 2});

it('exports whole rows from character 0, on transparency', () => {
    const {width, height, palette, data} = decode(exportSheetPng([SHEET], SHEET));

    expect({width, height, alpha: palette[data[0]][3]}).toEqual({width: 128, height: 24, alpha: 0});
});

it('reads back any exported entry unchanged, even if a palette repeats a color', () => {
    const sheetArbitrary = fc.constantFrom(16, 1024, 4096, 4200).chain((length) => fc.uint8Array({min: 1, minLength: length, maxLength: length}));
    const property = fc.property(sheetArbitrary, fc.uint8Array({max: 3, minLength: 4, maxLength: 4}), (sheetBytes, colors) => {
        const disk = [buildEntry(1, colors), buildEntry(4, sheetBytes, 'CHARACTERS')];

        expect(replaceSheet(disk, disk[1], exportSheetPng(disk, disk[1])).entry).toEqual(disk[1]);
    });

    fc.assert(property, createPropertyOptions(10));
});

it('trims the main sheet to what the picture has', () => {
    const png = buildPng(16, 8, (x) => (x < 8 ? null : Color.BLACK));

    expect(replaceSheet([SHEET], SHEET, png)).toEqual({entry: buildSheetEntry({1: 3}), isColorReduced: false});
});

it('reports a color that no palette has', () => {
    const png = buildPng(8, 8, () => Color.MAGENTA);

    expect(replaceSheet([SHEET], SHEET, png).isColorReduced).toBe(true);
});

it.each([
    ['a sheet', SHEET, 129, 8],
    ['a font', buildSheetEntry({1: 1}, {index: 0, comment: 'FONT'}), 128, 33],
])('refuses a picture that is too large for %s', (_type, entry, width, height) => {
    const png = buildPng(width, height, () => Color.WHITE);

    expect(() => replaceSheet([entry], entry, png)).toThrow('TOO_MANY_CHARACTERS');
});
