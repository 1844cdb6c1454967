import {v4 as createUuid} from 'uuid';
import {ProgramStore} from './ProgramStore';
import {SaveDataStore} from './SaveDataStore';
import {SettingsStore} from './SettingsStore';

const DEVICE_ID_KEY = 'deviceId.v1';

async function loadDeviceId(keyValueStore) {
    const storedId = await keyValueStore.getItem(DEVICE_ID_KEY);
    if (storedId !== null) {
        return storedId;
    }
    const deviceId = createUuid();
    await keyValueStore.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
}

/**
 * Opens the device's stores.
 * @param {object} adapters
 * @param {import('core/ports/fileSystem').FileSystem} adapters.fileSystem
 * @param {import('core/ports/keyValueStore').KeyValueStore} adapters.keyValueStore
 * @param {() => number} [adapters.getNow] Returns the time in milliseconds.
 * @returns {Promise<{deviceId: string, programStore: ProgramStore, saveDataStore: SaveDataStore, settingsStore: SettingsStore}>}
 */
export async function createStores({fileSystem, keyValueStore, getNow}) {
    // The library must open on a full disk too. A temporary id is harmless, because sync never decides by it.
    const deviceId = await loadDeviceId(keyValueStore).catch(() => createUuid());
    const settingsStore = new SettingsStore({fileSystem});
    const saveDataStore = new SaveDataStore({fileSystem});
    const onPurge = (id) => saveDataStore.resetSaveData({source: 'library', id});
    const programStore = new ProgramStore({fileSystem, keyValueStore, deviceId, getNow, onPurge});
    await Promise.all([settingsStore.initialize(), programStore.initialize()]);
    return {deviceId, programStore, saveDataStore, settingsStore};
}
