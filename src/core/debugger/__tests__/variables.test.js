import {findElementIndex, formatElementName, formatValue, formatVariableName, hasValueChanged, sortByRelevance} from '../variables';

const GRID = {name: 'GRID', scope: 'main', sizes: [3, 10]};

describe('an array', () => {
    it('is named as in its DIM', () => {
        expect(formatVariableName(GRID)).toBe('GRID(2,9)');
    });

    it('names an element by its indices', () => {
        expect(formatElementName(GRID, 25)).toBe('GRID(2,5)');
    });

    it.each([
        ['2, 5', 25],
        ['1', 10],
        ['3,0', null],
        ['0,0,0', null],
        ['X', null],
        ['', null],
    ])('finds the element %p at %p', (text, expectedIndex) => {
        expect(findElementIndex(GRID, text)).toBe(expectedIndex);
    });
});

describe('a scalar', () => {
    const score = {name: 'SCORE', scope: 'main', value: 1};

    it('shows only the start of a long string', () => {
        expect(formatValue('X'.repeat(100000))).toMatch(/^"X{200}…$/);
    });

    it.each([
        [[score], false],
        [[{...score, value: 0}], true],
        [[{...score, scope: 'local'}], true],
    ])('compared with %j has changed: %p', (previousVariables, expected) => {
        expect(hasValueChanged(score, previousVariables)).toBe(expected);
    });

    it('comes first if the code names it', () => {
        expect(sortByRelevance([{name: 'S'}, {name: 'SCORE$'}, score], 'print score')[0]).toBe(score);
    });
});
