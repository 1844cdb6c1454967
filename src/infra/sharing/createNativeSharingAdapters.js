import Clipboard from '@react-native-clipboard/clipboard';
import {createNativeIncomingLinks} from './createNativeIncomingLinks';
import {nativeFilePicker} from './nativeFilePicker';
import {nativeFileSharer} from './nativeFileSharer';

/** @returns {object} The adapters of core/ports/sharing by port name. */
export function createNativeSharingAdapters() {
    return {
        filePicker: nativeFilePicker,
        fileSharer: nativeFileSharer,
        incomingLinks: createNativeIncomingLinks(),
        clipboard: {readText: () => Clipboard.getString()},
    };
}
