import {v4 as createUuid} from 'uuid';

/**
 * Writes `bytes` to a temporary file, because React Native's FormData takes a file only by its URI.
 * @param {import('core/ports/fileSystem').FileSystem} fileSystem
 * @param {{fileName: string, mimeType: string, bytes: Uint8Array}} file
 * @returns {Promise<import('core/ports/createUploadPart').UploadPart>}
 */
export async function createFileUploadPart(fileSystem, {fileName, mimeType, bytes}) {
    const filePath = `${fileSystem.cachesDirectory}/uploads/${createUuid()}`;
    await fileSystem.writeFile(filePath, bytes);

    return {
        value: {uri: fileSystem.getFileUri(filePath), name: fileName, type: mimeType},
        // The system clears the caches directory, so a file that remains does no harm.
        dispose: () => fileSystem.removePath(filePath).catch(() => {}),
    };
}
