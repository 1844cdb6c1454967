import {compileBlock} from './compileBlock';
import {joinSpans} from './compileSpans';
import {describeCommands} from './describeCommands';
import {readSources} from './readSources';

const FIRST_SENTENCE = /^.*?(?=\. |\.$|$)/;

function insertSyntaxBlock([introduction, ...blocks], commandNames) {
    const hasParameters = blocks[0].type === 'list';
    return [introduction, describeCommands(commandNames, hasParameters ? blocks[0].items : []), ...blocks.slice(hasParameters ? 1 : 0)];
}

function groupChallenge(blocks, pageId) {
    const [heading, task, solution] = blocks.slice(-3);
    if (heading.anchor !== 'challenge' || task.type !== 'paragraph' || solution.type !== 'example') {
        throw new Error(`The chapter ${pageId} must end with the heading "Challenge", one paragraph and one example.`);
    }
    return [...blocks.slice(0, -3), {type: 'challenge', spans: task.spans, solution}];
}

function compileBlocks({id, kind, tokens, commandNames}, commandPageIds) {
    const otherPageIds = new Map([...commandPageIds].filter(([, pageId]) => pageId !== id));
    const blocks = tokens.map((token) => compileBlock(token, otherPageIds));
    if (kind === 'command') {
        return insertSyntaxBlock(blocks, commandNames);
    }
    return kind === 'chapter' ? groupChallenge(blocks, id) : blocks;
}

function compileRelatedLinks({metadata}, commandPageIds) {
    const names = metadata.related?.split(', ') ?? [];
    return names.map((name) => (commandPageIds.has(name) ? {pageId: commandPageIds.get(name), commandName: name} : {pageId: name}));
}

function compilePage(source, commandPageIds) {
    const {id, kind, title, metadata, commandNames, topicId} = source;
    const blocks = compileBlocks(source, commandPageIds);
    return {
        id,
        kind,
        title,
        summary: metadata.summary ?? FIRST_SENTENCE.exec(joinSpans(blocks[0].spans))[0],
        group: metadata.group,
        keywords: metadata.keywords ?? '',
        commandNames,
        topicId,
        blocks,
        relatedLinks: compileRelatedLinks(source, commandPageIds),
    };
}

/** @returns {import('core/docs/docsModel').Page[]} Every page, in reading order. */
export function compilePages() {
    const sources = readSources();
    const commandPageIds = new Map(sources.flatMap(({id, commandNames}) => commandNames.map((name) => [name, id])));
    return sources.map((source) => compilePage(source, commandPageIds));
}
