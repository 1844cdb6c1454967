import {getCoverPicture, listBlockSpans} from 'core/docs/docsModel';
import {listBlocks, PAGES} from './support/compiledDocs';

const CHAPTERS = PAGES.filter(({kind}) => kind === 'chapter');

const removeIndentation = (sourceCode) => sourceCode.replace(/^ +/gm, '');

function isResolvable({pageId, anchor}) {
    const page = PAGES.find(({id}) => id === pageId);
    return Boolean(page) && (!anchor || page.blocks.some((block) => block.anchor === anchor));
}

describe('the pages', () => {
    it('have distinct ids', () => {
        const ids = PAGES.map(({id}) => id);

        expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
    });

    it('have no broken link', () => {
        const inlineLinks = PAGES.flatMap(({blocks}) => blocks.flatMap(listBlockSpans)).flatMap(({link}) => link ?? []);
        const links = [...inlineLinks, ...PAGES.flatMap(({relatedLinks}) => relatedLinks)];

        expect(links.filter((link) => !isResolvable(link))).toEqual([]);
    });

    it('are each listed in a group or a topic', () => {
        expect(PAGES.filter(({group, topicId}) => !group && !topicId)).toEqual([]);
    });

    it.each(listBlocks('excerpt'))('quote the excerpt $label from an example on its page', ({pageId, sourceCode}) => {
        const examples = listBlocks('example').filter((example) => example.pageId === pageId);

        expect(removeIndentation(examples.map((example) => example.sourceCode).join('\n'))).toContain(removeIndentation(sourceCode));
    });
});

describe.each(CHAPTERS)('the chapter $id', (chapter) => {
    it('has a picture', () => {
        expect(getCoverPicture(chapter).uri).toMatch(/^data:image\/png/);
    });

    it('ends with a challenge and its solution', () => {
        expect(chapter.blocks.at(-1)).toMatchObject({type: 'challenge', solution: {type: 'example'}});
    });
});
