import fc from 'fast-check';
import {createPropertyOptions} from 'test/propertyOptions';
import {getDaysUntilPurge, MAX_RETAINED_VERSIONS, selectRetainedVersions} from '../retention';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildSaves(count, {startMs = 0, intervalMs = 2000, reason = 'edit'} = {}) {
    return Array.from({length: count}, (_, index) => ({savedAtMs: startMs + index * intervalMs, reason}));
}

function pruneAfterEachSave(saves) {
    return saves.reduce((versions, save) => selectRetainedVersions([save, ...versions]), []);
}

it('bounds any history and keeps its newest version', () => {
    const saveArbitrary = fc.record({savedAtMs: fc.nat(), reason: fc.constantFrom('edit', 'tool', 'sync', 'restore', 'conflict')});

    fc.assert(
        fc.property(fc.array(saveArbitrary, {minLength: 1, maxLength: 300, size: 'max'}), (saves) => {
            const versions = pruneAfterEachSave(saves);

            expect(versions.length).toBeLessThanOrEqual(MAX_RETAINED_VERSIONS);
            expect(versions[0]).toBe(saves.at(-1));
        }),
        createPropertyOptions(20),
    );
});

it('prunes an hour of autosaves to fewer than 20 versions', () => {
    expect(pruneAfterEachSave(buildSaves(1800)).length).toBeLessThan(20);
});

it('keeps the last version of the previous day through a day of edits', () => {
    const previousDay = buildSaves(50);

    const versions = pruneAfterEachSave([...previousDay, ...buildSaves(1000, {startMs: DAY_MS, intervalMs: 60000})]);

    expect(versions).toContain(previousDay.at(-1));
});

it.each(['tool', 'sync', 'restore', 'conflict'])('keeps the version before a save with reason %s through later edits', (reason) => {
    const earlierSaves = buildSaves(3);

    const versions = pruneAfterEachSave([...earlierSaves, {savedAtMs: 7000, reason}, ...buildSaves(2000, {startMs: 8000, intervalMs: DAY_MS / 4})]);

    expect(versions).toContain(earlierSaves.at(-1));
});

it('keeps the version before a tool save through many downloads', () => {
    const [edit] = buildSaves(1);

    const versions = pruneAfterEachSave([edit, {savedAtMs: 1, reason: 'tool'}, ...buildSaves(100, {startMs: 2, reason: 'sync'})]);

    expect(versions).toContain(edit);
});

it.each([
    [0, 30],
    [29.5, 1],
    [30, 0],
    [45, 0],
])('leaves a program deleted %d days ago for %i more days', (elapsedDays, expectedDays) => {
    expect(getDaysUntilPurge(new Date(0).toISOString(), elapsedDays * DAY_MS)).toBe(expectedDays);
});
