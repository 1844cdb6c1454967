import {buildSearchIndex, loadSearchIndex, MAX_QUERY_LENGTH} from '../search';

function buildDocument(target, fields) {
    return {target, names: [], title: '', keywords: '', text: '', ...fields};
}

const searchDocs = loadSearchIndex(
    buildSearchIndex([
        buildDocument({pageId: 'left'}, {names: ['LEFT'], title: 'UP, DOWN, LEFT, RIGHT'}),
        buildDocument({pageId: 'left$'}, {names: ['LEFT$'], title: 'LEFT$', text: 'left left left'}),
        buildDocument({pageId: 'lift'}, {title: 'Lift', text: 'input'}),
        buildDocument({pageId: 'physics'}, {text: 'gravity'}),
        buildDocument({pageId: 'physics', anchor: 'falling'}, {keywords: 'gravity'}),
    ]),
);

describe('loadSearchIndex', () => {
    it('ranks an exact name first', () => {
        expect(searchDocs('left')[0]).toEqual({pageId: 'left'});
    });

    it('omits near misses if the query matches as typed', () => {
        expect(searchDocs('lift')).toEqual([{pageId: 'lift'}]);
    });

    it('returns only the best section of a page', () => {
        expect(searchDocs('gravity')).toEqual([{pageId: 'physics', anchor: 'falling'}]);
    });

    it('completes the last word', () => {
        expect(searchDocs('grav')).toHaveLength(1);
    });

    it('completes a stop word that is the whole query', () => {
        expect(searchDocs('in')).toEqual([{pageId: 'lift'}]);
    });

    it('tolerates two swapped letters', () => {
        expect(searchDocs('garvity')).toHaveLength(1);
    });

    it('falls back to any word if no document has all', () => {
        expect(searchDocs('gravity zzzzzz')).toHaveLength(1);
    });

    it('ignores text beyond the maximum length', () => {
        expect(searchDocs(`${' '.repeat(MAX_QUERY_LENGTH)}gravity`)).toEqual([]);
    });

    it.each(['', '"(*[\\', '🐇', '__proto__', 'constructor'])('finds nothing for %j', (query) => {
        expect(searchDocs(query)).toEqual([]);
    });
});
