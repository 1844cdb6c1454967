import {Linking} from 'react-native';
import {readExternalFile} from './readExternalFile';

/** @returns {import('core/ports/sharing').IncomingLinks} */
export function createNativeIncomingLinks() {
    // A URL can arrive while nothing listens: during start-up, on the crash screen, or between two Android activities.
    const pendingUrls = [];
    let currentListener = null;

    function deliverPendingUrls() {
        while (currentListener && pendingUrls.length > 0) {
            currentListener(pendingUrls.shift());
        }
    }

    function receiveUrl(url) {
        pendingUrls.push(url);
        deliverPendingUrls();
    }

    Linking.getInitialURL().then((url) => url && receiveUrl(url));
    Linking.addEventListener('url', ({url}) => receiveUrl(url));

    return {
        subscribe(listener) {
            currentListener = listener;
            // Deferred, because a screen subscribes before its navigator has finished mounting.
            setImmediate(deliverPendingUrls);
            return () => {
                if (currentListener === listener) {
                    currentListener = null;
                }
            };
        },

        async readFile(url, {maxBytes}) {
            // A content: URI has no file name, so MainActivity appends the display name as the fragment.
            const [uri, encodedName = uri.split('/').pop()] = url.split('#');
            return {fileName: decodeURIComponent(encodedName), bytes: await readExternalFile(uri, maxBytes)};
        },
    };
}
