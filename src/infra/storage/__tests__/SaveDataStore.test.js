import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {buildEntry} from 'test/storage/programBuilders';
import {SaveDataStore} from '../SaveDataStore';

const GALLERY_REF = {source: 'gallery', id: 'one'};
const LIBRARY_REF = {source: 'library', id: 'one'};
const SAVE_DATA = {persistentRam: Uint8Array.of(1, 2), scratchDisk: [buildEntry(4)]};
const EMPTY_SAVE_DATA = {persistentRam: null, scratchDisk: []};

let store;

beforeEach(() => {
    store = new SaveDataStore(createFakeStorageAdapters());
});

it('merges simultaneous patches', async () => {
    const {persistentRam, scratchDisk} = SAVE_DATA;

    await Promise.all([store.updateSaveData(GALLERY_REF, {persistentRam}), store.updateSaveData(GALLERY_REF, {scratchDisk})]);

    expect(await store.loadSaveData(GALLERY_REF)).toEqual(SAVE_DATA);
});

it('separates programs with the same id from different sources', async () => {
    await store.updateSaveData(GALLERY_REF, SAVE_DATA);

    expect(await store.loadSaveData(LIBRARY_REF)).toEqual(EMPTY_SAVE_DATA);
});

it('copies save data to another program', async () => {
    await store.updateSaveData(GALLERY_REF, SAVE_DATA);

    await store.copySaveData(GALLERY_REF, LIBRARY_REF);

    expect(await store.loadSaveData(LIBRARY_REF)).toEqual(SAVE_DATA);
});

it('resets save data', async () => {
    await store.updateSaveData(GALLERY_REF, SAVE_DATA);

    await store.resetSaveData(GALLERY_REF);

    expect(await store.loadSaveData(GALLERY_REF)).toEqual(EMPTY_SAVE_DATA);
});
