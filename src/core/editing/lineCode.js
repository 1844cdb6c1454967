import {highlightLine} from 'core/basic/highlight';

/** Per-keystroke analysis reads no further into a line, which bounds its cost. */
export const MAX_ANALYZED_LINE_LENGTH = 1000;

const STRING_MASK = '"';

/**
 * Reduces a line to text that regular expressions can search safely.
 * @param {string} lineText
 * @returns {string} The line in upper case without its comment, with `"` for each character of a string. Offsets are unchanged.
 */
export function getLineCode(lineText) {
    let code = '';
    for (const {from, to, style} of highlightLine(lineText)) {
        if (style === 'comment') {
            return (code + lineText.slice(code.length, from)).toUpperCase();
        }
        if (style === 'string') {
            code += lineText.slice(code.length, from) + STRING_MASK.repeat(to - from);
        }
    }
    return (code + lineText.slice(code.length)).toUpperCase();
}

/**
 * @param {string} linePrefix The text of a line up to the cursor.
 * @returns {'string' | 'comment' | null} The kind of literal text that the next typed character would extend.
 */
export function getOpenLiteral(linePrefix) {
    const span = highlightLine(`${linePrefix}X`).find(({to}) => to > linePrefix.length);
    return span?.style === 'string' || span?.style === 'comment' ? span.style : null;
}

/**
 * @param {string} linePrefix The text of a line up to the cursor.
 * @returns {string} The code of the statement that the cursor is in, from its first word, as `getLineCode` returns it.
 */
export function getStatementPrefix(linePrefix) {
    return getLineCode(linePrefix)
        .split(/:|\b(?:THEN|ELSE)\s/)
        .pop()
        .trimStart();
}
