import {DEFAULT_COLORS} from 'core/machine/startUp';
import {buildMapEntry, buildPalettesEntry, buildSheetEntry} from 'test/assets/assetBuilders';
import {listDrawnBands, omitBands} from '../merge/sheetBands';

const SHEET = buildSheetEntry({1: 1, 33: 2, 65: 3});

it('lists the bands that are not blank', () => {
    expect(listDrawnBands([buildSheetEntry({70: 1})])).toEqual([{index: 2, first: 64, last: 95}]);
});

it('closes the gap of an omitted band', () => {
    expect(omitBands([SHEET], [1])).toEqual([buildSheetEntry({1: 1, 33: 3})]);
});

it('blanks band 0 in place', () => {
    expect(omitBands([SHEET], [0])).toEqual([buildSheetEntry({33: 2, 65: 3})]);
});

it.each([
    ['renumbers a cell whose character moves', [65, 2], [33, 2]],
    ['empties a cell whose character is omitted', [33, 2], [0, 0]],
])('%s', (_description, cell, expectedCell) => {
    expect(omitBands([SHEET, buildMapEntry([cell])], [1])[1]).toEqual(buildMapEntry([expectedCell]));
});

it('resets a palette that only omitted characters were shown in', () => {
    const reds = [0, 48, 32, 16];

    const [palettes] = omitBands([buildPalettesEntry([reds, reds]), SHEET, buildMapEntry([[33, 1]])], [1]);

    expect([...palettes.bytes]).toEqual([...reds, ...DEFAULT_COLORS.slice(4, 8)]);
});
