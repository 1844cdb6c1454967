import 'test/api/nativeApiModules';
import {DeviceEventEmitter} from 'react-native';
import {createNativeApiAdapters} from '../createNativeApiAdapters';

global.fetch = jest.fn(() => new Promise(() => {}));

const {tokenStore, network} = createNativeApiAdapters();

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
