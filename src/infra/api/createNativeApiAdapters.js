import NetInfo from '@react-native-community/netinfo';
import {NativeModules} from 'react-native';
import {keychainTokenStore} from './keychainTokenStore';
import {NetworkState} from './NetworkState';
import {resolveApiBaseUrl} from './resolveApiBaseUrl';

function createNativeNetwork() {
    const network = new NetworkState();
    // By default, netinfo polls a third party's server to test for internet access.
    NetInfo.configure({reachabilityShouldRun: () => false});
    NetInfo.addEventListener(({isConnected}) => network.setOnline(isConnected !== false));
    return network;
}

/** @returns {object} Adapters by port name. */
export function createNativeApiAdapters() {
    const apiBaseUrl = resolveApiBaseUrl({
        isDebugBuild: __DEV__,
        configuredUrl: process.env.DOTCADE_API_URL,
        scriptUrl: NativeModules.SourceCode.getConstants().scriptURL,
    });
    return {apiBaseUrl, tokenStore: keychainTokenStore, network: createNativeNetwork()};
}
