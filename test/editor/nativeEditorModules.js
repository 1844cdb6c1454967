// Importing this module installs fakes of the native code under react-native-webview, whose real JavaScript then runs in Jest.
// Import it first.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({__esModule: true, default: {shouldStartLoadWithLockIdentifier: jest.fn()}}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
    __esModule: true,
    default: 'RNCWebView',
    Commands: {postMessage: jest.fn(), requestFocus: jest.fn()},
}));
