import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';

const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = {postMessage: (data) => parent.postMessage(data, "*")};</script>';
const FRAME_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};

/**
 * Implements the HtmlView port with a sandboxed iframe.
 * @param {import('core/ports/htmlView').HtmlViewProps} props
 */
export function IframeHtmlView({html, title, onMessage, ref}) {
    const frameRef = useRef(null);
    const htmlWithBridge = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

    useImperativeHandle(ref, () => ({
        postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
        requestFocus: () => frameRef.current.focus(),
    }));

    useEffect(() => {
        function handleMessage(event) {
            if (event.source === frameRef.current?.contentWindow) {
                onMessage(event.data);
            }
        }
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    return <iframe ref={frameRef} title={title} sandbox="allow-scripts" srcDoc={htmlWithBridge} style={FRAME_STYLE} />;
}
