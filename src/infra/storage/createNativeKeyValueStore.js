import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Each key is an SQL variable, and SQLite before Android 12 allows 999 in a statement.
const MAX_KEYS_PER_QUERY = 500;

/** @returns {import('core/ports/keyValueStore').KeyValueStore} */
export function createNativeKeyValueStore() {
    const storage = createAsyncStorage('dotcade');
    return {
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: (key) => storage.removeItem(key),
        async getItemsByPrefix(prefix) {
            const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
            const items = {};
            for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_QUERY) {
                Object.assign(items, await storage.getMany(keys.slice(offset, offset + MAX_KEYS_PER_QUERY)));
            }
            return items;
        },
    };
}
