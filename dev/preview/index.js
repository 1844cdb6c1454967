import './page.css';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {AppRegistry} from 'react-native';
import {App} from 'app/App';

async function startPreview() {
    await LoadSkiaWeb({locateFile: (fileName) => `/${fileName}`});
    // As on the phone, fonts are available before the first render and while offline.
    await Promise.all([...document.fonts].map((font) => font.load()));
    // Skia reads the global CanvasKit when it is imported, so the adapters are imported only now.
    const {createBrowserAdapters} = await import('./createBrowserAdapters');
    AppRegistry.registerComponent('Preview', () => App);
    AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root'), initialProps: {adapters: createBrowserAdapters()}});
}

startPreview();
