// Importing this module installs fakes of the native code under the clipboard, picker and share libraries, whose real JavaScript then runs in Jest.
// Import it first.
import {temporaryDirectory} from 'test/storage/nativeStorageModules';
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {NativeModules} from 'react-native';

function copyToNewDirectory({uri, fileName}) {
    const localPath = `${fs.mkdtempSync(`${temporaryDirectory}/copy`)}/${fileName}`;
    fs.copyFileSync(fileURLToPath(uri), localPath);
    return {status: 'success', sourceUri: uri, localUri: pathToFileURL(localPath).href};
}

Object.assign(NativeModules, {
    RNCClipboard: {addListener() {}, removeListeners() {}},
    RNDocumentPicker: {keepLocalCopy: async ({files}) => files.map(copyToNewDirectory)},
    RNShare: {getConstants: () => ({})},
});
