import {buildSearchIndex} from 'core/docs/search';
import generateBuiltInPrograms from './builtInPrograms';
import {compilePages} from './docs/compilePages';
import {listSearchDocuments} from './docs/searchDocuments';

/**
 * Compiles content/docs, so that the app parses no Markdown and indexes no text. docs/writing-docs.md describes the source format.
 * @returns {import('core/docs/docsModel').Docs}
 */
export default function generateDocs() {
    const pages = compilePages();
    const examplePrograms = generateBuiltInPrograms().filter(({category}) => category === 'examples');
    return {pages, searchIndex: buildSearchIndex(listSearchDocuments(pages, examplePrograms))};
}
