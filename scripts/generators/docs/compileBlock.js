import {compileFence} from './compileFence';
import {compileSpans} from './compileSpans';
import {createSlug} from './readSources';

/**
 * @param {import('marked').Token} token A block token.
 * @param {Map<string, string>} commandPageIds As for `compileSpans`.
 * @returns {import('core/docs/docsModel').Block}
 * @throws {Error} If the app has no component for the token's type.
 */
export function compileBlock(token, commandPageIds) {
    const compileChildren = ({tokens}) => compileSpans(tokens, commandPageIds);
    switch (token.type) {
        case 'heading':
            return {type: 'heading', text: token.text, anchor: createSlug(token.text)};
        case 'paragraph':
            return {type: 'paragraph', spans: compileChildren(token)};
        case 'blockquote':
            return {type: 'tip', spans: compileChildren(token)};
        case 'list':
            return {type: 'list', isOrdered: token.ordered, items: token.items.map(compileChildren)};
        case 'table':
            return {type: 'table', header: token.header.map(({text}) => text), rows: token.rows.map((cells) => cells.map(compileChildren))};
        case 'code':
            return compileFence(token);
        default:
            throw new Error(`Unsupported Markdown block of type ${token.type}: ${token.raw}`);
    }
}
