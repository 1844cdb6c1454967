// Importing this module installs fakes of the native code under netinfo and react-native-keychain, whose real JavaScript then runs in Jest.
// Import it first.
import {NativeModules} from 'react-native';

const credentialsByService = new Map();
NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: async ({service}, username, password) => credentialsByService.set(service, {username, password}),
    getGenericPasswordForOptions: async ({service}) => credentialsByService.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}) => credentialsByService.delete(service),
};
NativeModules.RNCNetInfo = {configure() {}, addListener() {}, removeListeners() {}, getCurrentState: async () => ({type: 'wifi', isConnected: true})};
