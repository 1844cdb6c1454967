import {diffArrays} from 'diff';
import {areBytesEqual} from './bytes';
import {areEntriesEqual, getEntry, getEntryType} from './dataDisk';
import {ENTRY_COUNT} from './limits';
import {getChosenThumbnail} from './program';

/** @typedef {{change: 'removed' | 'added', lineNumber: number, text: string}} LineDifference `lineNumber` is 1-based, in the version that has the line. */
/** @typedef {{change: 'removed' | 'added' | 'changed', index: number, type: string, comment: string}} EntryDifference */

/**
 * @typedef {object} ProgramDiff
 * @property {LineDifference[]} lines In source order.
 * @property {number} removedLineCount
 * @property {number} addedLineCount
 * @property {number} changedLineCount A replaced line counts once.
 * @property {EntryDifference[]} entries
 * @property {boolean} isNameChanged
 * @property {boolean} isKindChanged
 * @property {boolean} isThumbnailChanged Automatic thumbnails are not compared.
 */

// The time of a minimal diff grows with the square of its length. Past this, a linear comparison that ignores moved lines is used.
const MAX_EDIT_LENGTH = 200;

function compareLinesInOrder(firstLines, secondLines) {
    const parts = diffArrays(firstLines, secondLines, {maxEditLength: MAX_EDIT_LENGTH});
    if (!parts) {
        return null;
    }
    const hunks = [{removed: [], added: []}];
    const lineCounts = {removed: 0, added: 0};
    for (const {added, removed, value} of parts) {
        if (added || removed) {
            const change = added ? 'added' : 'removed';
            hunks[hunks.length - 1][change].push(...value.map((text, index) => ({change, lineNumber: lineCounts[change] + index + 1, text})));
        } else {
            hunks.push({removed: [], added: []});
        }
        lineCounts.removed += added ? 0 : value.length;
        lineCounts.added += removed ? 0 : value.length;
    }
    return hunks;
}

function listUnmatchedLines(lines, change, isMatched) {
    return lines.map((text, index) => ({change, lineNumber: index + 1, text})).filter(({text}, index) => !isMatched(text, index));
}

// Returns a predicate that accepts each text as many times as it occurs in `lines`.
function createOccurrenceMatcher(lines) {
    const counts = new Map();
    lines.forEach((text) => counts.set(text, (counts.get(text) ?? 0) + 1));
    return (text) => {
        const count = counts.get(text) ?? 0;
        counts.set(text, count - 1);
        return count > 0;
    };
}

function compareLinesWith(firstLines, secondLines, createMatcher) {
    const removed = listUnmatchedLines(firstLines, 'removed', createMatcher(secondLines));
    const added = listUnmatchedLines(secondLines, 'added', createMatcher(firstLines));
    return removed.length + added.length > 0 ? [{removed, added}] : null;
}

function splitLines(sourceCode) {
    return sourceCode === '' ? [] : sourceCode.split('\n');
}

function findHunks(firstSource, secondSource) {
    if (firstSource === secondSource) {
        return [];
    }
    const [firstLines, secondLines] = [splitLines(firstSource), splitLines(secondSource)];
    return (
        compareLinesInOrder(firstLines, secondLines) ??
        compareLinesWith(firstLines, secondLines, createOccurrenceMatcher) ??
        // The same lines in another order differ only by position.
        compareLinesWith(firstLines, secondLines, (lines) => (text, index) => lines[index] === text)
    );
}

function compareEntries(firstEntry, secondEntry) {
    const describeEntry = (change, entry) => [{change, index: entry.index, type: getEntryType(entry), comment: entry.comment}];
    if (!firstEntry) {
        return secondEntry ? describeEntry('added', secondEntry) : [];
    }
    if (!secondEntry) {
        return describeEntry('removed', firstEntry);
    }
    return areEntriesEqual(firstEntry, secondEntry) ? [] : describeEntry('changed', secondEntry);
}

/**
 * Describes the change from `first` to `second`: what is 'removed' is only in `first`, and what is 'added' is only in `second`.
 * @param {import('./program').ProgramFields} first
 * @param {import('./program').ProgramFields} second
 * @returns {ProgramDiff}
 */
export function comparePrograms(first, second) {
    const hunks = findHunks(first.sourceCode, second.sourceCode);
    const sumHunks = (countLines) => hunks.reduce((total, hunk) => total + countLines(hunk), 0);
    return {
        lines: hunks.flatMap(({removed, added}) => [...removed, ...added]),
        removedLineCount: sumHunks(({removed}) => removed.length),
        addedLineCount: sumHunks(({added}) => added.length),
        changedLineCount: sumHunks(({removed, added}) => Math.max(removed.length, added.length)),
        entries: Array.from({length: ENTRY_COUNT}, (_, index) => compareEntries(getEntry(first.dataDisk, index), getEntry(second.dataDisk, index))).flat(),
        isNameChanged: first.name !== second.name,
        isKindChanged: first.kind !== second.kind,
        isThumbnailChanged: !areBytesEqual(getChosenThumbnail(first), getChosenThumbnail(second)),
    };
}
