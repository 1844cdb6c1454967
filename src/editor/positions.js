import {clamp} from 'core/clamp';

/**
 * @param {import('@codemirror/state').Line} line
 * @returns {number} The offset of the line's first non-blank character, or of its end if it is blank.
 */
export function getCodeStart(line) {
    return line.from + line.text.search(/\S|$/);
}

/**
 * @param {import('@codemirror/state').Text} doc
 * @param {{line: number, column?: number | null}} position 1-based, and clamped to `doc`. No column means the first non-blank character.
 * @returns {number}
 */
export function getOffset(doc, {line: lineNumber, column}) {
    const line = doc.line(clamp(lineNumber, 1, doc.lines));
    return column ? Math.min(line.from + column - 1, line.to) : getCodeStart(line);
}
