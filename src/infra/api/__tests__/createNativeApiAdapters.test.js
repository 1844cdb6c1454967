import {DeviceEventEmitter, NativeModules} from 'react-native';

// Both libraries' own JavaScript runs. Only the native modules beneath them are replaced.
const credentialsByService = new Map();
NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: async ({service}, username, password) => credentialsByService.set(service, {username, password}),
    getGenericPasswordForOptions: async ({service}) => credentialsByService.get(service) ?? false,
    resetGenericPasswordForOptions: async ({service}) => credentialsByService.delete(service),
};
NativeModules.RNCNetInfo = {configure() {}, addListener() {}, removeListeners() {}, getCurrentState: async () => ({type: 'wifi', isConnected: true})};
global.fetch = jest.fn(() => new Promise(() => {}));

// The libraries read their native modules when they are imported.
const {tokenStore, network} = require('../createNativeApiAdapters').createNativeApiAdapters();

const STORED_TOKEN = {handle: 'someone', token: 'token'};

function emitConnectivity(isConnected) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: isConnected ? 'wifi' : 'none', isConnected});
}

it('loads the token that it saved in the keychain', async () => {
    await tokenStore.saveToken(STORED_TOKEN);

    expect(await tokenStore.loadToken()).toEqual(STORED_TOKEN);
});

it('loads null after the token is cleared', async () => {
    await tokenStore.saveToken(STORED_TOKEN);

    await tokenStore.clearToken();

    expect(await tokenStore.loadToken()).toBeNull();
});

it('reports each change of connectivity once', () => {
    const states = [];
    network.subscribe(() => states.push(network.isOnline()));

    [true, false, false, true].forEach(emitConnectivity);

    expect(states).toEqual([false, true]);
});

it('makes no request to test connectivity', () => {
    emitConnectivity(true);

    expect(global.fetch).not.toHaveBeenCalled();
});
