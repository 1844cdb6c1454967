import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

// Nothing is fetched from this URL. It gives the page a non-opaque origin, so that a worker started from a Blob is same-origin.
const BASE_URL = 'https://localhost/';
// The library passes a URL outside this list to the system browser, without consulting `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

function isPageRequest({url}) {
    return url === BASE_URL || url === 'about:blank';
}

/**
 * Implements the HtmlView port with react-native-webview.
 * @param {import('core/ports/htmlView').HtmlViewProps} props
 */
export function NativeHtmlView({html, title, onMessage, ref}) {
    const webViewRef = useRef(null);
    const [restartCount, setRestartCount] = useState(0);
    const source = useMemo(() => ({html, baseUrl: BASE_URL}), [html]);

    useImperativeHandle(ref, () => ({
        postMessage: (data) => webViewRef.current.postMessage(data),
        requestFocus: () => webViewRef.current.requestFocus(),
    }));

    // Android cannot reuse a WebView whose process has ended, so a new key replaces the native view.
    const restartPage = () => setRestartCount((count) => count + 1);

    return (
        <WebView
            key={restartCount}
            ref={webViewRef}
            source={source}
            accessibilityLabel={title}
            style={styles.webView}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={isPageRequest}
            onMessage={(event) => onMessage(event.nativeEvent.data)}
            onContentProcessDidTerminate={restartPage}
            onRenderProcessGone={restartPage}
            hideKeyboardAccessoryView
            keyboardDisplayRequiresUserAction={false}
            automaticallyAdjustContentInsets={false}
            scrollEnabled={false}
            overScrollMode="never"
            setBuiltInZoomControls={false}
            textZoom={100}
        />
    );
}

const styles = StyleSheet.create({
    webView: {backgroundColor: 'transparent'},
});
