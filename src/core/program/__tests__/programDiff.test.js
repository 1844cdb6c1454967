import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {comparePrograms} from '../programDiff';

const NUMBERED_LINES = Array.from({length: 3000}, (_, index) => `PRINT ${index}`);

function compareLines(firstLines, secondLines) {
    return comparePrograms(buildFields({sourceCode: firstLines.join('\n')}), buildFields({sourceCode: secondLines.join('\n')}));
}

it('finds nothing between equal programs', () => {
    expect(comparePrograms(buildFields(), buildFields())).toMatchObject({lines: [], changedLineCount: 0, entries: [], isNameChanged: false});
});

it('numbers each line in the version that has it', () => {
    expect(compareLines(['A', 'B', 'C'], ['NEW', 'A', 'X', 'C']).lines).toEqual([
        {change: 'added', lineNumber: 1, text: 'NEW'},
        {change: 'removed', lineNumber: 2, text: 'B'},
        {change: 'added', lineNumber: 3, text: 'X'},
    ]);
});

it('counts a replaced line once', () => {
    expect(compareLines(['A', 'B'], ['A', 'X'])).toMatchObject({removedLineCount: 1, addedLineCount: 1, changedLineCount: 1});
});

it('removes no line from an empty source', () => {
    expect(compareLines([], ['A'])).toMatchObject({removedLineCount: 0, addedLineCount: 1});
});

it('counts the lines of a diff that is too long to minimize', () => {
    const editedLines = NUMBERED_LINES.map((line, index) => (index % 2 ? line : `${line}+1`));

    expect(compareLines(NUMBERED_LINES, editedLines).changedLineCount).toBe(1500);
});

it('finds the difference between long sources that have the same lines in another order', () => {
    expect(compareLines(NUMBERED_LINES, [...NUMBERED_LINES].reverse()).changedLineCount).toBe(3000);
});

it('lists changed, removed and added entries with their types', () => {
    const first = buildFields({dataDisk: [buildEntry(1, [1]), buildEntry(2), buildEntry(3)]});
    const second = buildFields({dataDisk: [buildEntry(1, [2]), buildEntry(2), buildEntry(15)]});

    expect(comparePrograms(first, second).entries).toMatchObject([
        {change: 'changed', index: 1, type: 'palette'},
        {change: 'removed', index: 3, type: 'background'},
        {change: 'added', index: 15, type: 'sound'},
    ]);
});

it.each([true, false])('reports a new thumbnail only if isThumbnailChosen (%s)', (isThumbnailChosen) => {
    const second = buildFields({thumbnail: buildThumbnail(1), isThumbnailChosen});

    expect(comparePrograms(buildFields(), second).isThumbnailChanged).toBe(isThumbnailChosen);
});
