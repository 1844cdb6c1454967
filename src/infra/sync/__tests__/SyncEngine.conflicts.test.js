import {ConflictChoice} from 'core/sync/conflictChoice';
import {buildThumbnail} from 'test/storage/programBuilders';
import {createSyncedPair} from 'test/sync/createSyncedPair';
import {UPLOAD_DELAY_MS} from '../SyncEngine';

let server;
let phone;
let tablet;
let id;

beforeEach(async () => {
    jest.useFakeTimers();
    ({server, phone, tablet, id} = await createSyncedPair());
});

afterEach(() => jest.clearAllTimers());

describe('edits on two devices', () => {
    beforeEach(async () => {
        await tablet.saveAndSync(id, {sourceCode: 'TABLET'});
        await phone.saveAndSync(id, {sourceCode: 'PHONE'});
    });

    async function resolveAndSync(choice) {
        await phone.syncEngine.resolveConflict(await phone.syncEngine.loadConflict(id), choice);
        await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);
        await tablet.syncEngine.syncNow();
    }

    it('are a conflict that overwrites neither', async () => {
        await tablet.syncEngine.syncNow();

        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'PHONE', syncState: 'conflict'}]);
        expect(await tablet.loadPrograms()).toMatchObject([{sourceCode: 'TABLET', syncState: 'synced'}]);
    });

    it('can be compared offline after a restart', async () => {
        phone.network.setOnline(false);

        await phone.launchApp();

        expect(await phone.syncEngine.loadConflict(id)).toMatchObject({local: {sourceCode: 'PHONE'}, remote: {fields: {sourceCode: 'TABLET'}}});
    });

    describe.each([
        [ConflictChoice.KEEP_THIS, 'PHONE', 'TABLET'],
        [ConflictChoice.KEEP_OTHER, 'TABLET', 'PHONE'],
    ])('resolved by %s', (choice, keptSource, discardedSource) => {
        beforeEach(() => resolveAndSync(choice));

        it('end with the kept version on both', async () => {
            const expectedLibrary = [{sourceCode: keptSource, syncState: 'synced'}];

            expect([await phone.loadPrograms(), await tablet.loadPrograms()]).toMatchObject([expectedLibrary, expectedLibrary]);
        });

        it('leave the other version in the history', async () => {
            expect((await phone.programStore.listVersions(id))[1].program.sourceCode).toBe(discardedSource);
        });
    });

    it('resolved by keepBoth end as two programs', async () => {
        await resolveAndSync(ConflictChoice.KEEP_BOTH);

        const sourceByName = Object.fromEntries((await tablet.loadPrograms()).map(({name, sourceCode}) => [name, sourceCode]));
        expect(sourceByName).toEqual({Game: 'PHONE', 'Game (conflict)': 'TABLET'});
    });

    it.each(Object.values(ConflictChoice))('refuse %s if a newer remote version arrived after the user looked', async (choice) => {
        const conflict = await phone.syncEngine.loadConflict(id);
        await tablet.saveAndSync(id, {sourceCode: 'TABLET 2'});
        await phone.syncEngine.syncNow();

        expect(await phone.syncEngine.resolveConflict(conflict, choice)).toBe(false);
        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'PHONE', syncState: 'conflict'}]);
    });

    it('conflict again if the server has a version that the user never saw', async () => {
        await tablet.saveAndSync(id, {sourceCode: 'TABLET 2'});

        await resolveAndSync(ConflictChoice.KEEP_THIS);

        expect((await phone.syncEngine.loadConflict(id)).remote.fields.sourceCode).toBe('TABLET 2');
    });

    it('stop being a conflict once they are identical', async () => {
        await phone.saveAndSync(id, {sourceCode: 'TABLET'});

        expect(phone.getSyncState(id)).toBe('synced');
    });
});

it.each([
    ['identical edits', {sourceCode: 'EDIT'}, {sourceCode: 'EDIT'}],
    ['a remote automatic thumbnail and a local edit', {thumbnail: buildThumbnail(1)}, {sourceCode: 'EDIT'}],
    ['a remote edit and a local automatic thumbnail', {sourceCode: 'EDIT'}, {thumbnail: buildThumbnail(1)}],
])('merges %s without a conflict', async (_, remotePatch, localPatch) => {
    await tablet.saveAndSync(id, remotePatch);

    await phone.saveAndSync(id, localPatch);

    expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'EDIT', syncState: 'synced'}]);
});

it('asks before it replaces a version on a server that was restored from a backup', async () => {
    const [{sync}] = server.accountsByHandle.values();
    const backup = new Map(sync.records);
    await phone.saveAndSync(id, {sourceCode: 'LOST BY THE SERVER'});
    sync.records = backup;

    await phone.saveAndSync(id, {sourceCode: 'LATEST'});

    expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'LATEST', syncState: 'conflict'}]);
});

describe('a program with an edit lock', () => {
    let releaseLock;

    beforeEach(async () => {
        releaseLock = phone.programStore.acquireEditLock(id);
        await tablet.saveAndSync(id, {sourceCode: 'TABLET'});
        await phone.syncEngine.syncNow();
    });

    it('is not replaced by a download', async () => {
        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'BASE'}]);
    });

    it('takes the download after the lock is released', async () => {
        await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

        releaseLock();
        await jest.advanceTimersByTimeAsync(UPLOAD_DELAY_MS);

        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'TABLET'}]);
    });

    it('conflicts if its buffer is saved as the lock is released', async () => {
        phone.programStore.updateProgram(id, {sourceCode: 'BUFFER'});
        releaseLock();

        await phone.syncEngine.syncNow();

        expect(await phone.loadPrograms()).toMatchObject([{sourceCode: 'BUFFER', syncState: 'conflict'}]);
    });
});
