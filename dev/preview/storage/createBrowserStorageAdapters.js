import {browserKeyValueStore} from './browserKeyValueStore';
import {createBrowserFileSystem} from './createBrowserFileSystem';

/** @returns {object} Adapters by port name. */
export function createBrowserStorageAdapters() {
    return {fileSystem: createBrowserFileSystem(), keyValueStore: browserKeyValueStore};
}
