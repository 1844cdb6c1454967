import {applyProgramPatch, setDeletedAt} from 'core/program/program';
import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {decideMerge, keepLocalVersion, MergeDecision, takeRemoteVersion} from '../merge';
import {getSyncState} from '../syncState';

const {CONFLICT, DEFER, IGNORE, KEEP_LOCAL, TAKE_REMOTE} = MergeDecision;
const CONTEXT = {accountId: 'account', deviceId: 'device', timestamp: '2027-01-01T00:00:00.000Z', isLocked: false};
const BASE = takeRemoteVersion(null, {id: 'program', revision: 5, fields: buildFields()}, CONTEXT);

// Null is a deletion.
const PATCHES = {
    nothing: {},
    source: {sourceCode: 'ONE'},
    otherSource: {sourceCode: 'TWO'},
    disk: {dataDisk: [buildEntry(2)]},
    name: {name: 'Renamed'},
    kind: {kind: 'tool'},
    automaticThumbnail: {thumbnail: buildThumbnail(1)},
    chosenThumbnail: {thumbnail: buildThumbnail(2), isThumbnailChosen: true},
    publication: {publishedItemId: 'item'},
    deletion: null,
};

function buildLocal(changeName) {
    return PATCHES[changeName] ? applyProgramPatch(BASE, PATCHES[changeName], CONTEXT) : setDeletedAt(BASE, CONTEXT.timestamp);
}

function buildRemote(changeName, revision = 6) {
    return {id: 'program', revision, fields: PATCHES[changeName] && buildFields(PATCHES[changeName])};
}

it.each([
    ['nothing', 'source', TAKE_REMOTE],
    ['nothing', 'deletion', TAKE_REMOTE],
    ['source', 'otherSource', CONFLICT],
    ['source', 'disk', CONFLICT],
    ['name', 'kind', CONFLICT],
    ['chosenThumbnail', 'source', CONFLICT],
    ['source', 'source', KEEP_LOCAL],
    ['source', 'automaticThumbnail', KEEP_LOCAL],
    ['automaticThumbnail', 'source', TAKE_REMOTE],
    ['publication', 'source', TAKE_REMOTE],
    ['source', 'deletion', KEEP_LOCAL],
    ['deletion', 'source', TAKE_REMOTE],
    ['deletion', 'automaticThumbnail', KEEP_LOCAL],
    ['automaticThumbnail', 'deletion', TAKE_REMOTE],
])('decides local %s against remote %s as %s', (localChange, remoteChange, expectedDecision) => {
    expect(decideMerge(buildLocal(localChange), buildRemote(remoteChange), CONTEXT)).toBe(expectedDecision);
});

it('ignores a revision that is already the base', () => {
    expect(decideMerge(buildLocal('source'), buildRemote('nothing', 5), CONTEXT)).toBe(IGNORE);
});

it("ignores a change to another account's program", () => {
    expect(decideMerge(BASE, buildRemote('source'), {...CONTEXT, accountId: 'other'})).toBe(IGNORE);
});

it.each(['source', 'deletion'])('defers a remote %s while the program is locked', (remoteChange) => {
    expect(decideMerge(BASE, buildRemote(remoteChange), {...CONTEXT, isLocked: true})).toBe(DEFER);
});

it('keeps an upload due when the remote revision is far ahead', () => {
    expect(getSyncState(keepLocalVersion(buildLocal('source'), buildRemote('otherSource', 90)), 'account')).toBe('pending');
});

it('combines a local publication with a remote edit', () => {
    expect(takeRemoteVersion(buildLocal('publication'), buildRemote('source'), CONTEXT)).toMatchObject({sourceCode: 'ONE', publishedItemId: 'item'});
});

it('combines a remote publication with a local edit', () => {
    expect(keepLocalVersion(buildLocal('source'), buildRemote('publication'))).toMatchObject({sourceCode: 'ONE', publishedItemId: 'item'});
});
