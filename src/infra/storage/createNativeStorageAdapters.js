import {createNativeKeyValueStore} from './createNativeKeyValueStore';
import {nativeFileSystem} from './nativeFileSystem';

/** @returns {object} Adapters by port name. */
export function createNativeStorageAdapters() {
    return {fileSystem: nativeFileSystem, keyValueStore: createNativeKeyValueStore()};
}
