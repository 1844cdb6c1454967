import {COMMAND_CATALOG} from 'core/basic/commandCatalog';
import {listBlockSpans} from 'core/docs/docsModel';

const COMMAND_NAMES = new Set(COMMAND_CATALOG.map(({name}) => name));

function getSearchableText(block) {
    const parameterTexts = (block.parameters ?? []).map(({description}) => description);
    return [...listBlockSpans(block).map(({text}) => text), ...parameterTexts].join(' ');
}

function listPageDocuments({id, title, summary, keywords, commandNames, blocks}) {
    // A command owns its name, so that the topic "Sound" does not outrank SOUND.
    const names = COMMAND_NAMES.has(title.toUpperCase()) ? commandNames : [title, ...commandNames];
    const documents = [{target: {pageId: id}, names, title, keywords, text: summary}];
    for (const block of blocks) {
        if (block.type === 'heading') {
            documents.push({target: {pageId: id, anchor: block.anchor}, names: [], title: '', keywords: block.text, text: ''});
        } else if (block.type === 'mistake') {
            documents.at(-1).keywords += ` ${block.title}`;
        } else {
            documents.at(-1).text += ` ${getSearchableText(block)}`;
        }
    }
    return documents;
}

function createProgramDocument({id, name, summary, description}) {
    return {target: {programId: id}, names: [name], title: name, keywords: `${summary} example`, text: description};
}

/**
 * @param {import('core/docs/docsModel').Page[]} pages
 * @param {{id: string, name: string, summary: string, description: string}[]} examplePrograms
 * @returns {import('core/docs/search').SearchDocument[]} One for each section of a page, and one for each program.
 */
export function listSearchDocuments(pages, examplePrograms) {
    return [...pages.flatMap(listPageDocuments), ...examplePrograms.map(createProgramDocument)];
}
