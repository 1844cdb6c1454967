import {getLineCode, MAX_ANALYZED_LINE_LENGTH} from './lineCode';

/** Columns per indentation level, and per tab character. */
export const INDENT_WIDTH = 2;

/**
 * Matches a line prefix whose indentation may have just changed: a keyword that ends a block, or that keyword and one more
 * character, which turns `LOOP` into a name such as `LOOPS`.
 */
export const REINDENT_TRIGGER = /^\s*(?:LOOP|NEXT|WEND|UNTIL|ELSE|END\s+IF|END\s+SUB)[\w$]?$/i;

const MAX_SEARCHED_LINES = 500;
const BLOCK_START = /^(?:(?:DO|REPEAT|WHILE|FOR|SUB|ELSE)\b|IF\b.*\bTHEN$)/;
const BLOCK_END = /^(?:LOOP|NEXT|WEND|UNTIL|ELSE|END\s+IF|END\s+SUB)\b/;

// Counts the blocks that a line ends and starts, apart from those that it both starts and ends, as in `DO: LOOP`.
function countBlocks(lineText) {
    let endCount = 0;
    let startCount = 0;
    for (const statement of getLineCode(lineText.slice(0, MAX_ANALYZED_LINE_LENGTH)).split(':')) {
        const isBlockEnd = BLOCK_END.test(statement.trim());
        if (isBlockEnd && startCount > 0) {
            startCount--;
        } else if (isBlockEnd) {
            endCount++;
        }
        if (BLOCK_START.test(statement.trim())) {
            startCount++;
        }
    }
    return {endCount, startCount};
}

/**
 * @param {string} lineText
 * @returns {number} The width of the line's leading white space, in columns.
 */
export function measureIndentation(lineText) {
    return /^[ \t]*/.exec(lineText)[0].replace(/\t/g, ' '.repeat(INDENT_WIDTH)).length;
}

function* readPreviousLines(getLineText, lineNumber) {
    for (let number = lineNumber - 1; number >= Math.max(1, lineNumber - MAX_SEARCHED_LINES); number--) {
        if (/\S/.test(getLineText(number))) {
            yield getLineText(number);
        }
    }
}

function findBlockStartIndentation(previousLines, endCount) {
    let unmatchedCount = endCount;
    for (const lineText of previousLines) {
        const blocks = countBlocks(lineText);
        if (blocks.startCount >= unmatchedCount) {
            return measureIndentation(lineText);
        }
        unmatchedCount += blocks.endCount - blocks.startCount;
    }
    return null;
}

/**
 * A line that ends a block aligns with the block's first line. Any other line follows the previous non-blank line, one level deeper if that starts a block.
 * @param {(lineNumber: number) => string} getLineText
 * @param {number} lineNumber 1-based.
 * @returns {number | null} The indentation in columns, or null if the line ends a block whose start is not found.
 */
export function computeIndentation(getLineText, lineNumber) {
    const previousLines = readPreviousLines(getLineText, lineNumber);
    const {endCount} = countBlocks(getLineText(lineNumber));
    if (endCount > 0) {
        return findBlockStartIndentation(previousLines, endCount);
    }
    const previousLine = previousLines.next().value ?? '';
    return measureIndentation(previousLine) + (countBlocks(previousLine).startCount > 0 ? INDENT_WIDTH : 0);
}
