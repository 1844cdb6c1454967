import {SearchQuery, setSearchQuery} from '@codemirror/search';
import {EditorState} from '@codemirror/state';
import {countMatches, headlessSearch} from '../search';

function createState(doc, query, selection) {
    const effects = setSearchQuery.of(new SearchQuery({search: query}));
    return EditorState.create({doc, selection, extensions: headlessSearch}).update({effects}).state;
}

describe('countMatches', () => {
    it('numbers the selected match', () => {
        expect(countMatches(createState('X=x+X', 'x', {anchor: 2, head: 3}))).toEqual({matchCount: 3, matchNumber: 2, isCountCapped: false});
    });

    it('stops counting after 999 matches', () => {
        expect(countMatches(createState('X'.repeat(1000), 'X'))).toMatchObject({matchCount: 999, isCountCapped: true});
    });
});
