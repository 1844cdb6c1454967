import {KeyCode} from 'core/machine/registers';
import {COLUMN_COUNT, listKeys} from '../keyLayout';

const listCodes = (keys) => new Set(keys.filter(({code}) => code).map(({code}) => code));

it('has a key for every character of the font and every control key', () => {
    const fontCodes = Array.from({length: 64}, (_, index) => 32 + index);

    const keys = ['letters', 'symbols'].flatMap((page) => listKeys(page, 0, COLUMN_COUNT));

    expect(listCodes(keys)).toEqual(new Set([...fontCodes, ...Object.values(KeyCode)]));
});

it('gives each half of a split keyboard a part of the space bar', () => {
    const spaceBars = [0, 5].map((firstColumn) => listKeys('letters', firstColumn, 5).find(({name}) => name === 'space'));

    expect(spaceBars).toMatchObject([
        {column: 2, span: 3},
        {column: 0, span: 2.5},
    ]);
});
