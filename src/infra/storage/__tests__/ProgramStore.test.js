import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {MAX_RETAINED_VERSIONS} from 'core/program/retention';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {createStores} from '../createStores';

const DAY_MS = 24 * 60 * 60 * 1000;

let nowMs;
let adapters;
let store;
let id;

async function restartStore() {
    store = (await createStores(adapters)).programStore;
}

function listProgramFiles() {
    return adapters.fileSystem.listDirectory(`/documents/programs/${id}`);
}

beforeEach(async () => {
    nowMs = Date.UTC(2027, 0, 1);
    adapters = {...createFakeStorageAdapters(), getNow: () => (nowMs += 500)};
    await restartStore();
    ({id} = await store.createProgram(buildFields()));
});

describe('saving', () => {
    it('keeps every field through a restart', async () => {
        const fields = buildFields({kind: 'tool', dataDisk: [buildEntry(2)], thumbnail: buildThumbnail(1), originId: 'item', originTitle: 'Hop Hill'});
        await store.updateProgram(id, fields);

        await restartStore();

        expect(await store.loadProgram(id)).toMatchObject(fields);
    });

    it('increments the revision', async () => {
        expect(await store.updateProgram(id, {sourceCode: 'END'})).toMatchObject({revision: 2, syncState: 'local'});
    });

    it('writes nothing for a patch that changes nothing', async () => {
        const writeFile = jest.spyOn(adapters.fileSystem, 'writeFile');

        await store.updateProgram(id, buildFields());

        expect(writeFile).not.toHaveBeenCalled();
    });

    it('keeps both an autosave and a simultaneous tool save', async () => {
        await Promise.all([store.updateProgram(id, {dataDisk: [buildEntry(2)]}, {reason: 'tool'}), store.updateProgram(id, {sourceCode: 'END'})]);

        expect(await store.loadProgram(id)).toMatchObject({dataDisk: [buildEntry(2)], sourceCode: 'END'});
    });

    it.each([
        ['too much source', {sourceCode: 'A'.repeat(MAX_SOURCE_BYTES + 1)}, 'SOURCE_TOO_LARGE'],
        ['a blank name', {name: ' '}, 'name must'],
        ['an unknown kind', {kind: 'font'}, 'kind must'],
    ])('rejects %s', async (_, patch, message) => {
        await expect(store.updateProgram(id, patch)).rejects.toThrow(message);
    });

    it('duplicates a program without its published item', async () => {
        await store.updateProgram(id, {publishedItemId: 'item'});

        expect(await store.duplicateProgram(id, 'Copy')).toMatchObject(buildFields({name: 'Copy'}));
    });
});

describe('summaries', () => {
    it('lists the most recently modified program first', async () => {
        await store.createProgram({name: 'Second'});

        await store.updateProgram(id, {sourceCode: 'END'});

        expect(store.getSummaries().map(({name}) => name)).toEqual(['Hello', 'Second']);
    });

    it('keeps the identity of a summary when another program changes', async () => {
        const [summary] = store.getSummaries();

        await store.createProgram({name: 'Second'});

        expect(store.getSummaries()[1]).toBe(summary);
    });

    it('notifies a subscriber once for a save', async () => {
        const listener = jest.fn();
        store.subscribe(listener);

        await store.updateProgram(id, {sourceCode: 'END'});

        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe('thumbnails', () => {
    const captureThumbnail = (grayLevel) => store.updateProgram(id, {thumbnail: buildThumbnail(grayLevel)}, {reason: 'thumbnail'});

    it('changes the URI with the picture', async () => {
        adapters.fileSystem.getFileUri = (path) => `file://${path}`;
        await captureThumbnail(1);
        const [{thumbnailUri}] = store.getSummaries();

        await captureThumbnail(2);

        expect(store.getSummaries()[0].thumbnailUri).not.toBe(thumbnailUri);
    });

    it('does not count an automatic thumbnail as an edit', async () => {
        const {modifiedAt} = await store.loadProgram(id);

        await captureThumbnail(1);

        expect(await store.listVersions(id)).toMatchObject([{program: {modifiedAt}}]);
    });

    it('keeps a chosen thumbnail when a run captures one', async () => {
        await store.updateProgram(id, {thumbnail: buildThumbnail(1), isThumbnailChosen: true}, {reason: 'thumbnail'});

        expect((await captureThumbnail(2)).thumbnail).toEqual(buildThumbnail(1));
    });

    it('removes the files of replaced thumbnails', async () => {
        for (let grayLevel = 0; grayLevel < 10; grayLevel++) {
            await captureThumbnail(grayLevel);
        }

        expect((await listProgramFiles()).filter((fileName) => fileName.endsWith('.png'))).toHaveLength(2);
    });
});

describe('history', () => {
    it('restores a version as a new one', async () => {
        await store.updateProgram(id, {sourceCode: 'END'});

        await store.restoreVersion(id, 1);

        expect((await store.listVersions(id)).map(({reason, program}) => [reason, program.sourceCode])).toEqual([
            ['restore', 'PRINT "HI"\n'],
            ['edit', 'END'],
            ['create', 'PRINT "HI"\n'],
        ]);
    });

    it('rejects a version that it does not have', async () => {
        await expect(store.restoreVersion(id, 9)).rejects.toThrow('VERSION_NOT_FOUND');
    });

    it('prunes autosaves but keeps the version before a tool save', async () => {
        await store.updateProgram(id, {dataDisk: [buildEntry(2)]}, {reason: 'tool'});

        for (let editCount = 0; editCount < 300; editCount++) {
            await store.updateProgram(id, {sourceCode: `PRINT ${editCount}`});
        }

        expect((await listProgramFiles()).length).toBeLessThan(MAX_RETAINED_VERSIONS);
        expect((await store.listVersions(id)).at(-1).program.dataDisk).toEqual([]);
    });
});

describe('deleting', () => {
    it('does not bring back the last program after a restart', async () => {
        await store.deleteProgram(id);

        await restartStore();

        expect(store.getSummaries()).toEqual([]);
    });

    it('does not bring back a program that a late save reaches', async () => {
        await Promise.all([store.deleteProgram(id), store.updateProgram(id, {sourceCode: 'END'})]);

        expect(store.getSummaries()).toEqual([]);
    });

    it('restores a program after 29 days', async () => {
        await store.deleteProgram(id);
        nowMs += 29 * DAY_MS;
        await restartStore();

        await store.restoreDeletedProgram(id);

        expect(store.getSummaries()).toMatchObject([{id}]);
    });

    it('erases a program after 30 days', async () => {
        await store.deleteProgram(id);
        nowMs += 30 * DAY_MS;

        await restartStore();

        expect(store.getDeletedSummaries()).toEqual([]);
        expect(await listProgramFiles()).toEqual([]);
    });

    it('erases the save data of a purged program', async () => {
        const {programStore, saveDataStore} = await createStores(adapters);
        await saveDataStore.updateSaveData({source: 'library', id}, {persistentRam: Uint8Array.of(1)});

        await programStore.purgeProgram(id);

        expect((await saveDataStore.loadSaveData({source: 'library', id})).persistentRam).toBeNull();
    });

    it('rejects a load of a purged program', async () => {
        await store.purgeProgram(id);

        await expect(store.loadProgram(id)).rejects.toThrow('NOT_FOUND');
    });
});

describe('a library of 1,000 programs', () => {
    beforeEach(() => Promise.all(Array.from({length: 999}, (_, index) => store.createProgram({name: `Program ${index}`}))));

    it('starts without reading a program file', async () => {
        const readFile = jest.spyOn(adapters.fileSystem, 'readFile');

        await restartStore();

        expect(store.getSummaries()).toHaveLength(1000);
        expect(readFile).not.toHaveBeenCalledWith(expect.stringContaining('/programs/'));
    });

    it('writes less than 2 KB of index for a save', async () => {
        const setItem = jest.spyOn(adapters.keyValueStore, 'setItem');

        await store.updateProgram(id, {sourceCode: 'END'});

        expect(setItem.mock.calls.flat().join('').length).toBeLessThan(2048);
    });
});
