import {pickProgramFields} from 'core/program/program';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {createInterruptibleStorage} from 'test/storage/createInterruptibleStorage';
import {buildEntry, buildFields, buildThumbnail} from 'test/storage/programBuilders';
import {createStores} from '../createStores';

const OLD_FIELDS = buildFields({sourceCode: 'OLD', dataDisk: [buildEntry(2, [1])], thumbnail: buildThumbnail(1)});
const NEW_FIELDS = buildFields({name: 'Renamed', sourceCode: 'NEW', dataDisk: [buildEntry(2, [2])], thumbnail: buildThumbnail(2)});

async function openStore(adapters) {
    return (await createStores({...adapters, getNow: () => 0})).programStore;
}

// The history is full, so the next save also removes files.
async function createLibrary() {
    const baseAdapters = createFakeStorageAdapters();
    const storage = createInterruptibleStorage(baseAdapters);
    const store = await openStore(storage.adapters);
    const {id} = await store.createProgram({name: 'Hello'});
    for (let editCount = 10; editCount < 16; editCount++) {
        await store.updateProgram(id, {sourceCode: `EDIT ${editCount}`, thumbnail: Uint8Array.of(editCount, 0)});
    }
    await store.updateProgram(id, OLD_FIELDS);
    return {...baseAdapters, storage, store: await openStore(storage.adapters), id};
}

async function readLibrary(store) {
    const readPrograms = (summaries) => Promise.all(summaries.map(async ({id, name}) => [name, pickProgramFields(await store.loadProgram(id))]));
    return {active: await readPrograms(store.getSummaries()), deleted: await readPrograms(store.getDeletedSummaries())};
}

async function damageFiles({fileSystem, id}, fileNamePattern) {
    const directory = `/documents/programs/${id}`;
    for (const fileName of (await fileSystem.listDirectory(directory)).filter((name) => fileNamePattern.test(name))) {
        const bytes = await fileSystem.readFile(`${directory}/${fileName}`);
        bytes[bytes.length >> 1] ^= 1;
        await fileSystem.writeFile(`${directory}/${fileName}`, bytes);
    }
}

describe.each([
    ['a save', ({store, id}) => store.updateProgram(id, NEW_FIELDS)],
    ['an automatic thumbnail', ({store, id}) => store.updateProgram(id, {thumbnail: NEW_FIELDS.thumbnail}, {reason: 'thumbnail'})],
    ['a creation', ({store}) => store.createProgram(NEW_FIELDS)],
    ['a restore', ({store, id}) => store.restoreVersion(id, 7)],
    ['a deletion', ({store, id}) => store.deleteProgram(id)],
])('%s interrupted at each write in turn', (_, runOperation) => {
    async function interruptEachWrite(checkOutcome) {
        const reference = await createLibrary();
        const oldState = await readLibrary(reference.store);
        await runOperation(reference);
        const newState = await readLibrary(reference.store);

        let wasInterrupted = true;
        for (let writeCount = 0; wasInterrupted; writeCount++) {
            const library = await createLibrary();
            library.storage.interruptAfter(writeCount);
            const [{status}] = await Promise.allSettled([runOperation(library)]);
            wasInterrupted = library.storage.wasInterrupted();
            library.storage.resume();
            await checkOutcome({library, hasSucceeded: status === 'fulfilled', oldState, newState});
        }
    }

    it('leaves the new version if it resolved and otherwise the old one', () =>
        interruptEachWrite(async ({library, hasSucceeded, oldState, newState}) => {
            const restartedStore = await openStore(library);

            expect(await readLibrary(restartedStore)).toEqual(hasSucceeded ? newState : oldState);
        }));

    it('succeeds when it is retried', () =>
        interruptEachWrite(async ({library, hasSucceeded, newState}) => {
            if (!hasSucceeded) {
                await runOperation(library);
            }

            expect(await readLibrary(await openStore(library))).toEqual(newState);
        }));
});

it.each([...Array(15).keys()])('does not bring back a program whose purge is interrupted after %i writes', async (writeCount) => {
    const library = await createLibrary();
    await library.store.deleteProgram(library.id);
    library.storage.interruptAfter(writeCount);

    await Promise.allSettled([library.store.purgeProgram(library.id)]);

    expect((await openStore(library)).getSummaries()).toEqual([]);
});

it('does not let failed saves push versions out of the history', async () => {
    const {storage, store, id} = await createLibrary();
    for (let attemptCount = 0; attemptCount < 20; attemptCount++) {
        storage.interruptAfter(attemptCount === 0 ? 1 : 2);
        await Promise.allSettled([store.updateProgram(id, {sourceCode: `ATTEMPT ${attemptCount}`})]);
    }
    storage.resume();

    await store.updateProgram(id, NEW_FIELDS);

    expect((await store.listVersions(id))[1].program.sourceCode).toBe('OLD');
});

it('opens the library when nothing can be written', async () => {
    const library = await createLibrary();
    library.keyValueStore.items.clear();
    library.storage.interruptAfter(0);

    const store = await openStore(library.storage.adapters);

    expect(await store.loadProgram(library.id)).toMatchObject(OLD_FIELDS);
});

describe('the index', () => {
    it.each([
        ['missing', (items) => items.clear()],
        ['malformed', (items) => items.forEach((_, key) => items.set(key, '{'))],
    ])('is rebuilt when it is %s', async (_, breakItems) => {
        const library = await createLibrary();
        breakItems(library.keyValueStore.items);

        const restartedStore = await openStore(library);

        expect(restartedStore.getSummaries()).toEqual(library.store.getSummaries());
    });

    it('drops a program whose directory is gone', async () => {
        const library = await createLibrary();

        await library.fileSystem.removePath(`/documents/programs/${library.id}`);

        expect((await openStore(library)).getSummaries()).toEqual([]);
    });
});

describe('damaged files', () => {
    it('opens the previous version if the newest fails its checksum', async () => {
        const library = await createLibrary();

        await damageFiles(library, /^8\./);

        expect((await library.store.loadProgram(library.id)).sourceCode).toBe('EDIT 15');
    });

    it('opens a program without its damaged thumbnail', async () => {
        const library = await createLibrary();

        await damageFiles(library, /\.png$/);

        expect(await library.store.loadProgram(library.id)).toMatchObject({sourceCode: 'OLD', thumbnail: null});
    });

    it('marks a program without an intact version as damaged, under its name', async () => {
        const library = await createLibrary();
        await damageFiles(library, /\.record$/);

        await expect(library.store.loadProgram(library.id)).rejects.toThrow('DAMAGED');

        expect((await openStore(library)).getSummaries()).toMatchObject([{name: 'Hello', isDamaged: true}]);
    });

    it('lists the other programs beside a damaged one when the index is rebuilt', async () => {
        const library = await createLibrary();
        await library.store.createProgram({name: 'Intact'});
        await damageFiles(library, /\.record$/);
        library.keyValueStore.items.clear();

        const restartedStore = await openStore(library);

        expect(restartedStore.getSummaries()).toMatchObject([{isDamaged: true}, {name: 'Intact', isDamaged: false}]);
    });

    it('does not fall back to an older version after a read error', async () => {
        const library = await createLibrary();
        jest.spyOn(library.fileSystem, 'readFile').mockRejectedValueOnce(new Error('EIO'));

        await expect(library.store.updateProgram(library.id, {name: 'Renamed'})).rejects.toThrow('EIO');
    });

    it('deletes a damaged program for good', async () => {
        const library = await createLibrary();
        await damageFiles(library, /\.record$/);

        await library.store.deleteProgram(library.id);

        expect(await readLibrary(await openStore(library))).toEqual({active: [], deleted: []});
    });
});
