import {createStore, del, entries, set} from 'idb-keyval';
import {InMemoryFileSystem} from 'test/storage/InMemoryFileSystem';

/**
 * Keeps files in IndexedDB, with a copy in memory because `getFileUri` is synchronous.
 * While `window.shouldFailFileWrites` is true, each write fails as on a full disk; `window.shouldFailFileReads` does the same for reads.
 * Each read first awaits `window.fileReadBarrier`, if that is a promise.
 * @returns {import('core/ports/fileSystem').FileSystem}
 */
export function createBrowserFileSystem() {
    const database = createStore('dotcade-files', 'files');
    const cache = new InMemoryFileSystem();
    const cacheLoaded = entries(database).then((files) => Promise.all(files.map(([path, bytes]) => cache.writeFile(path, bytes))));

    return {
        documentsDirectory: cache.documentsDirectory,
        cachesDirectory: cache.cachesDirectory,
        listDirectory: (path) => cacheLoaded.then(() => cache.listDirectory(path)),
        getFileUri: (path) => cache.getFileUri(path),

        async readFile(path) {
            await cacheLoaded;
            await window.fileReadBarrier;
            if (window.shouldFailFileReads) {
                throw new Error(`EIO: i/o error, read '${path}'`);
            }
            return cache.readFile(path);
        },

        async writeFile(path, bytes) {
            await cacheLoaded;
            if (window.shouldFailFileWrites) {
                throw new Error(`ENOSPC: no space left on device, write '${path}'`);
            }
            await set(path, new Uint8Array(bytes), database);
            await cache.writeFile(path, bytes);
        },

        async removePath(path) {
            await cacheLoaded;
            const descendantPaths = IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
            await Promise.all([del(path, database), del(descendantPaths, database)]);
            await cache.removePath(path);
        },
    };
}
