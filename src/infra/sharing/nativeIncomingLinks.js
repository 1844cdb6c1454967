import {Linking} from 'react-native';
import {readExternalFile} from './readExternalFile';

/** @returns {import('core/ports/Sharing').IncomingLinks} */
export function createNativeIncomingLinks() {
    let hasDeliveredInitialUrl = false;

    return {
        subscribe(listener) {
            if (!hasDeliveredInitialUrl) {
                hasDeliveredInitialUrl = true;
                Linking.getInitialURL().then((url) => url && listener(url));
            }
            const subscription = Linking.addEventListener('url', ({url}) => listener(url));
            return () => subscription.remove();
        },

        async readFile(url, {maxBytes}) {
            // A content: URI has no file name, so MainActivity appends the display name as the fragment.
            const [uri, encodedName = uri.split('/').pop()] = url.split('#');
            return {fileName: decodeURIComponent(encodedName), bytes: await readExternalFile(uri, maxBytes)};
        },
    };
}
