// Entry point of the editor page. scripts/generators/editorPage.js bundles it into index.html.
import {createEditor} from './createEditor';
import {PageEvent} from './protocol';

function postEvent(type, payload) {
    window.ReactNativeWebView.postMessage(JSON.stringify({type, ...payload}));
}

function startAnalysisWorker() {
    const script = new Blob([document.getElementById('analysis-worker').textContent], {type: 'text/javascript'});
    return new Worker(URL.createObjectURL(script));
}

const editor = createEditor({parent: document.body, analysisWorker: startAnalysisWorker(), postEvent});

// The WebView dispatches messages on `window` on iOS and on `document` on Android. The capture phase sees both.
window.addEventListener('message', (event) => editor.handleRequest(JSON.parse(event.data)), true);
window.addEventListener('resize', editor.revealCursor);
postEvent(PageEvent.READY);
