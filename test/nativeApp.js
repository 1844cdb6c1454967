// Runs index.js with the real adapters and libraries. Only the native code beneath them is replaced.
import './api/nativeApiModules';
import './console/nativeConsoleModules';
import './editor/nativeEditorModules';
import './sharing/nativeSharingModules';
import './storage/nativeStorageModules';
import {randomBytes} from 'node:crypto';
import {AppRegistry, Linking, NativeModules} from 'react-native';
import {loadSkiaWithCanvas} from './console/loadSkiaWithCanvas';

/**
 * Evaluates index.js, which can happen once in a test file.
 * @param {{initialUrl?: string}} [options] `initialUrl` is the file or link that opens the app.
 * @returns {Promise<import('react').ComponentType>} The root component that the native projects mount.
 */
export async function loadNativeApp({initialUrl = null} = {}) {
    await loadSkiaWithCanvas();
    // As on Hermes, random values come only from the polyfill.
    delete global.crypto;
    global.nativeCallSyncHook = () => {}; // Without this, the polyfill assumes a remote debugger and uses Math.random.
    NativeModules.RNGetRandomValues = {getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64')};
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

    require('../index');

    const [, getRootComponent] = registerComponent.mock.calls.find(([moduleName]) => moduleName === 'Dotcade');
    return getRootComponent();
}
