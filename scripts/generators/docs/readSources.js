import fs from 'node:fs';
import path from 'node:path';
import {lexer} from 'marked';

const DOCS_DIRECTORY = path.join(__dirname, '..', '..', '..', 'content', 'docs');
const METADATA_COMMENT = /<!-- (\w+): (.*?) -->/g;
const ORDER_PREFIX = /^\d+-/;

/**
 * A page before its tokens are compiled.
 * @typedef {object} PageSource
 * @property {string} id
 * @property {import('core/docs/docsModel').Page['kind']} kind
 * @property {string} title
 * @property {Record<string, string>} metadata From comments of the form `<!-- key: value -->`.
 * @property {import('marked').Token[]} tokens
 * @property {string[]} commandNames Empty unless `kind` is 'command'.
 * @property {string} [topicId]
 */

/**
 * @param {string} text
 * @returns {string} `text` in kebab case. `$` is kept, because LEFT and LEFT$ are different commands.
 */
export function createSlug(text) {
    return text
        .toLowerCase()
        .match(/[a-z0-9$]+/g)
        .join('-');
}

function splitAtHeadings(tokens, maxDepth) {
    const sections = [];
    for (const token of tokens) {
        if (token.type === 'heading' && token.depth <= maxDepth) {
            sections.push({title: token.text, metadata: {}, tokens: [], commandNames: []});
        } else if (token.type === 'html') {
            for (const [, key, value] of token.text.matchAll(METADATA_COMMENT)) {
                sections.at(-1).metadata[key] = value;
            }
        } else if (token.type !== 'space') {
            sections.at(-1).tokens.push(token);
        }
    }
    return sections;
}

function readDirectory(directoryName) {
    const directory = path.join(DOCS_DIRECTORY, directoryName);
    return fs
        .readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.md'))
        .sort()
        .map((fileName) => ({id: path.parse(fileName).name.replace(ORDER_PREFIX, ''), tokens: lexer(fs.readFileSync(path.join(directory, fileName), 'utf8'))}));
}

function readArticles(directoryName, kind) {
    return readDirectory(directoryName).map(({id, tokens}) => ({...splitAtHeadings(tokens, 1)[0], id, kind}));
}

function splitTopicFile({id, tokens}) {
    const [topic, ...commands] = splitAtHeadings(tokens, 2);
    const topicId = `${id}-commands`;
    const commandSources = commands.map((command) => {
        const commandNames = command.title.split(', ');
        return {...command, id: createSlug(commandNames[0]), kind: 'command', commandNames, topicId};
    });
    return [{...topic, id: topicId, kind: 'topic'}, ...commandSources];
}

/** @returns {PageSource[]} Every page of content/docs, in reading order. */
export function readSources() {
    return [...readArticles('tutorial', 'chapter'), ...readDirectory('commands').flatMap(splitTopicFile), ...readArticles('guides', 'guide')];
}
