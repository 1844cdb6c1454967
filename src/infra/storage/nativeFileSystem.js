import {fromByteArray, toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';

// The library's error codes for a missing path differ by platform and by call, so existence is tested first.

/** @type {import('core/ports/fileSystem').FileSystem} */
export const nativeFileSystem = {
    documentsDirectory: RNFS.DocumentDirectoryPath,
    cachesDirectory: RNFS.CachesDirectoryPath,

    async readFile(path) {
        return (await RNFS.exists(path)) ? toByteArray(await RNFS.readFile(path, 'base64')) : null;
    },

    async writeFile(path, bytes) {
        await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')));
        await RNFS.writeFile(path, fromByteArray(bytes), 'base64');
    },

    async listDirectory(path) {
        return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
    },

    async removePath(path) {
        if (await RNFS.exists(path)) {
            await RNFS.unlink(path);
        }
    },

    getFileUri(path) {
        return `file://${encodeURI(path)}`;
    },
};
