import {filterPrograms} from '../filterPrograms';

const GAME = {name: 'Café Racer', kind: 'game'};
const TOOL = {name: 'Race Track Maker', kind: 'tool'};

it('returns every program for a blank query and no kind', () => {
    expect(filterPrograms([GAME, TOOL], {query: ' ', kind: null})).toEqual([GAME, TOOL]);
});

it('ignores case and accents', () => {
    expect(filterPrograms([GAME, TOOL], {query: 'CAFE', kind: null})).toEqual([GAME]);
});

it('matches the words of the query in any order', () => {
    expect(filterPrograms([GAME, TOOL], {query: 'maker race', kind: null})).toEqual([TOOL]);
});

it('combines the query with the kind', () => {
    expect(filterPrograms([GAME, TOOL], {query: 'race', kind: 'game'})).toEqual([GAME]);
});
