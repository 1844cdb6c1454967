import timers from 'node:timers/promises';
import vm from 'node:vm';
import {name as appName} from '../../app.json';
import {FakeFabric} from './FakeFabric';
import {fakeNativeModules} from './fakeNativeModules';

const WARNING_LOG_LEVEL = 2;
// Nothing waits for I/O or a delay, so start-up ends within a fixed number of event loop iterations.
const START_UP_ITERATION_COUNT = 200;

/**
 * Starts a release bundle in Node, with only the globals that React Native's runtime installs. Unlike Jest and the preview,
 * this evaluates modules as a phone does: as Metro resolved them, and each only when one of its exports is first used.
 * @param {string} code
 * @returns {Promise<{texts: string[], errorMessages: string[]}>} The texts of the first screen, and the warnings and errors that were logged.
 */
export async function startBundle(code) {
    const fabric = new FakeFabric();
    const errorMessages = [];
    const context = vm.createContext({
        console: undefined,
        HermesInternal: {hasPromise: () => true},
        RN$Bridgeless: true,
        RN$registerCallableModule() {},
        __nativeComponentRegistry__hasComponent: () => true,
        nativeFabricUIManager: fabric.uiManager,
        nativeLoggingHook: (message, level) => level >= WARNING_LOG_LEVEL && errorMessages.push(message),
        nativeModuleProxy: fakeNativeModules,
        setTimeout: (callback, delayMs) => (delayMs > 0 ? undefined : setImmediate(callback)),
        clearTimeout: clearImmediate,
        requestAnimationFrame: setImmediate,
        cancelAnimationFrame: clearImmediate,
        TextDecoder,
        TextEncoder,
    });

    vm.runInContext(code, context);
    context.RN$AppRegistry.runApplication(appName, {rootTag: 1, initialProps: {}});
    for (let iteration = 0; iteration < START_UP_ITERATION_COUNT; iteration++) {
        await timers.setImmediate();
    }
    return {texts: fabric.listTexts(), errorMessages};
}
