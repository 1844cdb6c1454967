import {ErrorCode} from 'core/basic/BasicError';
import {COMMAND_CATALOG} from 'core/basic/commandCatalog';
import {RESERVED_WORDS} from 'core/basic/lexer/keywords';
import {listBlockSpans} from 'core/docs/docsModel';
import basicErrors from 'app/i18n/en/basicErrors.json';
import {listBlocks, PAGES} from './support/compiledDocs';

const COMMAND_PAGES = PAGES.filter(({kind}) => kind === 'command');
const COMMAND_NAMES = [...new Set(COMMAND_CATALOG.map(({name}) => name))];
const PARAMETER_NAME = /\b[a-z]\w*\$?/g;

describe.each(COMMAND_NAMES)('the command %s', (name) => {
    const pages = COMMAND_PAGES.filter(({commandNames}) => commandNames.includes(name));

    it('has exactly one page', () => {
        expect(pages).toHaveLength(1);
    });

    it('occurs in the example of its page', () => {
        expect(pages[0].blocks.find(({type}) => type === 'example').sourceCode).toContain(name);
    });
});

describe.each(COMMAND_PAGES)('the page $title', ({blocks, commandNames, relatedLinks}) => {
    it('documents only commands that exist', () => {
        expect(COMMAND_NAMES).toEqual(expect.arrayContaining(commandNames));
    });

    it('describes exactly the parameters of its signatures', () => {
        const {signatures, parameters} = blocks.find(({type}) => type === 'syntax');

        const expectedNames = new Set(signatures.flatMap(({text}) => text.match(PARAMETER_NAME) ?? []));

        expect(new Set(parameters.flatMap(({names}) => names))).toEqual(expectedNames);
    });

    it('links to a related command', () => {
        expect(relatedLinks.some(({commandName}) => commandName && !commandNames.includes(commandName))).toBe(true);
    });
});

describe('the guides', () => {
    // An error that no short program raises has a section with its title instead.
    it.each(Object.values(ErrorCode))('explain the error %s', (errorCode) => {
        const title = basicErrors[errorCode].title.replace(/ {{\w+}}/, '');

        const hasSample = listBlocks('mistake').some((block) => block.errorCode === errorCode);
        const hasSection = listBlocks('heading').some(({text}) => text === title);

        expect(hasSample || hasSection).toBe(true);
    });

    it('list every reserved word', () => {
        const spans = PAGES.find(({id}) => id === 'language').blocks.flatMap(listBlockSpans);

        expect(spans.map(({text}) => text)).toEqual(expect.arrayContaining([...RESERVED_WORDS]));
    });
});

describe('ranges from the command table', () => {
    it.each([
        ['wait', 'frames', {min: 1, max: 65535}],
        ['sprite', 'palette', {min: 0, max: 7}],
        ['flip', 'flipX', {min: 0, max: 1}],
        ['text', 'x', undefined],
    ])('gives the page %s, parameter %s, the range %j', (pageId, name, expectedRange) => {
        const {parameters} = listBlocks('syntax').find((block) => block.pageId === pageId);

        expect(parameters.find(({names}) => names.includes(name)).range).toEqual(expectedRange);
    });
});
