function parseLink(href) {
    const [pageId, anchor] = href.split('#');
    return {pageId, anchor};
}

function compileToken(token, commandPageIds) {
    const compileChildren = (format) => compileSpans(token.tokens, commandPageIds).map((span) => ({...span, ...format}));
    switch (token.type) {
        case 'text':
        case 'escape':
        case 'paragraph':
            return token.tokens ? compileChildren({}) : {text: token.text.replaceAll('\n', ' ')};
        case 'strong':
            return compileChildren({isBold: true});
        case 'link':
            return compileChildren({link: parseLink(token.href)});
        case 'codespan':
            return {text: token.text, isCode: true, link: commandPageIds.has(token.text) ? {pageId: commandPageIds.get(token.text)} : undefined};
        default:
            throw new Error(`Unsupported inline Markdown of type ${token.type}: ${token.raw}`);
    }
}

/**
 * @param {import('marked').Token[]} tokens Inline tokens.
 * @param {Map<string, string>} commandPageIds A code span that equals a key links to that page.
 * @returns {import('core/docs/docsModel').Span[]}
 */
export function compileSpans(tokens, commandPageIds) {
    return tokens.flatMap((token) => compileToken(token, commandPageIds));
}

/**
 * @param {import('core/docs/docsModel').Span[]} spans
 * @returns {string} Their text without formatting.
 */
export function joinSpans(spans) {
    return spans.map(({text}) => text).join('');
}
