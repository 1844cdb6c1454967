import {fromByteArray} from 'base64-js';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

// Path separators, the characters that Windows reserves and those that have a meaning in a URI.
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]|^\./g;

/** @type {import('core/ports/sharing').FileSharer} */
export const nativeFileSharer = {
    async shareFile({fileName, mimeType, bytes}) {
        // react-native-share's Android provider exposes the caches directory, but not the documents directory.
        const directory = `${RNFS.CachesDirectoryPath}/outgoing`;
        const filePath = `${directory}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_')}`;
        await RNFS.mkdir(directory);
        await RNFS.writeFile(filePath, fromByteArray(bytes), 'base64');
        await Share.open({url: `file://${encodeURI(filePath)}`, type: mimeType, failOnCancel: false});
    },

    async shareLink(url) {
        await Share.open({message: url, failOnCancel: false});
    },
};
