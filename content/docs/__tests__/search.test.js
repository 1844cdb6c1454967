import {loadSearchIndex} from 'core/docs/search';
import docs from 'generated/docs.json';
import {PAGES} from './support/compiledDocs';

const searchDocs = loadSearchIndex(docs.searchIndex);

const listResultIds = (query) => searchDocs(query).map(({pageId, programId}) => pageId ?? programId);

describe('searching the docs', () => {
    it.each(PAGES.flatMap(({id, commandNames}) => commandNames.map((name) => [name, id])))('ranks the page of %s first', (name, expectedId) => {
        expect(listResultIds(name)[0]).toBe(expectedId);
    });

    it.each([
        ['jump', ['collisions', 'button-tap', 'goto', 'hop-hill']],
        ['how do I make my hero jump', ['collisions']],
        ['jumping', ['collisions']],
        ['colour', ['colors', 'color', 'palette', 'pal']],
        ['high score', ['game', 'peekw']],
        ['random number', ['rnd']],
        ['too slow', ['cycles']],
        ['publish', ['game']],
        ['import png', ['graphics-designer']],
        ['array', ['dim']],
        ['mod', ['language']],
        ['breakpoint', ['debugger']],
        ['platformer', ['hop-hill', 'collisions']],
        ['lighthouse', ['the-lighthouse']],
        ['pritn', ['print']],
        ['sprit', ['sprite']],
        ['pallete', ['palette']],
        ['colision', ['sprite-hit', 'collisions']],
    ])('has the right pages among the first five for "%s"', (query, expectedIds) => {
        expect(listResultIds(query).slice(0, 5)).toEqual(expect.arrayContaining(expectedIds));
    });

    it('gives the same results for both spellings of colour', () => {
        expect(searchDocs('color')).toEqual(searchDocs('colour'));
    });

    it('leads from an error message to its section', () => {
        expect(searchDocs('Index out of range')[0]).toEqual({pageId: 'run-errors', anchor: 'the-wrong-index'});
    });
});
