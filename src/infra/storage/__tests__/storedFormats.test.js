import {computeChecksum} from 'core/program/bytes';
import {encodeUtf8} from 'core/program/text';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {loadDocumentsFixture} from 'test/storage/loadDocumentsFixture';
import {buildEntry} from 'test/storage/programBuilders';
import {createStores} from '../createStores';

const PROGRAM_ID = '5d3c1f0a-8a57-4c1e-9d65-0c6a1f7e2b34';

async function loadFixture(name) {
    const adapters = createFakeStorageAdapters();
    await loadDocumentsFixture(adapters.fileSystem, `${__dirname}/fixtures/${name}`);
    return adapters;
}

describe('a documents directory of version 1', () => {
    let stores;

    beforeEach(async () => {
        stores = await createStores(await loadFixture('version-1'));
    });

    it('has its program', async () => {
        expect(await stores.programStore.loadProgram(PROGRAM_ID)).toMatchObject({name: 'Hello', sourceCode: 'PRINT "HI"\n', dataDisk: [buildEntry(2)]});
    });

    it('has its settings', () => {
        expect(stores.settingsStore.getSettings()).toMatchObject({fontSize: 18, theme: 'dark'});
    });

    it('has its save data', async () => {
        const saveData = await stores.saveDataStore.loadSaveData({source: 'builtIn', id: 'hop-hill'});

        expect(saveData).toEqual({persistentRam: Uint8Array.of(42), scratchDisk: [buildEntry(4)]});
    });
});

it('does not save over a generation of a newer version', async () => {
    const adapters = await loadFixture('version-1');
    const body = JSON.stringify({version: 2});
    await adapters.fileSystem.writeFile(`/documents/programs/${PROGRAM_ID}/2.0_0_edit.record`, encodeUtf8(`${computeChecksum(encodeUtf8(body))}\n${body}`));

    const {programStore} = await createStores(adapters);

    await expect(programStore.updateProgram(PROGRAM_ID, {sourceCode: 'END'})).rejects.toThrow('NEWER_VERSION');
});
