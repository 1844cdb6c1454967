import {randomBytes} from 'node:crypto';

const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const WINDOW_METRICS = {frame: {x: 0, y: 0, ...WINDOW}, insets: {top: 47, right: 0, bottom: 34, left: 0}};

// What start-up reads from a phone on which the app has just been installed.
const METHODS_BY_MODULE = {
    AppState: {getConstants: () => ({initialAppState: 'active'})},
    DeviceInfo: {getConstants: () => ({Dimensions: {window: WINDOW, screen: WINDOW}})},
    IntentAndroid: {getInitialURL: async () => null},
    LinkingManager: {getInitialURL: async () => null},
    NativeMicrotasksCxx: {queueMicrotask},
    NativePerformanceCxx: {now: () => performance.now()},
    RNAsyncStorage: {getKeys: async () => [], getValues: async () => []},
    RNCNetInfo: {getCurrentState: async () => ({type: 'none', isConnected: false})},
    RNCSafeAreaContext: {getConstants: () => ({initialWindowMetrics: WINDOW_METRICS})},
    RNFSManager: {exists: async () => false},
    RNGetRandomValues: {getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64')},
    RNKeychainManager: {getGenericPasswordForOptions: async () => false},
};

function createNativeModule(moduleName) {
    const methods = {getConstants: () => ({}), ...METHODS_BY_MODULE[moduleName]};
    return new Proxy(methods, {get: (_target, methodName) => methods[methodName] ?? (() => {})});
}

/** The value of the `nativeModuleProxy` global. Every module exists, and a method that is not listed above does nothing. */
export const fakeNativeModules = new Proxy({}, {get: (_target, moduleName) => createNativeModule(moduleName)});
