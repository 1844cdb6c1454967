import {InMemoryFileSystem} from './InMemoryFileSystem';
import {InMemoryKeyValueStore} from './InMemoryKeyValueStore';

/** @returns {object} Adapters by port name. */
export function createFakeStorageAdapters() {
    return {fileSystem: new InMemoryFileSystem(), keyValueStore: new InMemoryKeyValueStore()};
}
