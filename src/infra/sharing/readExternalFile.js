import {keepLocalCopy} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import {checkFileSize} from './checkFileSize';

/**
 * Reads another app's file through a temporary copy, because the size of a `content:` URI is not reliable.
 * @param {string} uri A `file:` or `content:` URI.
 * @param {number} maxBytes
 * @returns {Promise<Uint8Array>}
 */
export async function readExternalFile(uri, maxBytes) {
    const [copy] = await keepLocalCopy({files: [{uri, fileName: 'received'}], destination: 'cachesDirectory'});
    if (copy.status !== 'success') {
        throw new Error(`Copying uri ${uri} failed: ${copy.copyError}`);
    }
    const copyPath = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
    try {
        checkFileSize((await RNFS.stat(copyPath)).size, maxBytes);
        return toByteArray(await RNFS.readFile(copyPath, 'base64'));
    } finally {
        // The library makes a new directory for each copy.
        await RNFS.unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
    }
}
