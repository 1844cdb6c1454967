import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {createInterruptibleStorage} from 'test/storage/createInterruptibleStorage';
import {createStores} from '../createStores';

async function openStore(adapters) {
    return (await createStores(adapters)).settingsStore;
}

it('applies a change before it is written', async () => {
    const store = await openStore(createFakeStorageAdapters());

    store.updateSettings({fontSize: 20});

    expect(store.getSettings()).toMatchObject({fontSize: 20, volume: 80});
});

it('stores a burst of changes in one write', async () => {
    const adapters = createFakeStorageAdapters();
    const store = await openStore(adapters);
    const writeFile = jest.spyOn(adapters.fileSystem, 'writeFile');

    await Promise.all([10, 20, 30].map((volume) => store.updateSettings({volume})));

    expect(writeFile).toHaveBeenCalledTimes(1);
    expect((await openStore(adapters)).getSettings().volume).toBe(30);
});

it.each([1, 2, 3])('keeps the value of write %i when the next write is interrupted', async (writeCount) => {
    const storage = createInterruptibleStorage(createFakeStorageAdapters());
    const store = await openStore(storage.adapters);
    for (let volume = 1; volume <= writeCount; volume++) {
        await store.updateSettings({volume});
    }
    storage.interruptAfter(0);

    await Promise.allSettled([store.updateSettings({volume: 99})]);

    expect((await openStore(storage.adapters)).getSettings().volume).toBe(writeCount);
});
