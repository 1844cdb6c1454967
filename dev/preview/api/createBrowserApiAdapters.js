import {NetworkState} from 'infra/api/NetworkState';
import {resolveApiBaseUrl} from 'infra/api/resolveApiBaseUrl';

const TOKEN_KEY = 'preview.token';

/** @type {import('core/ports/tokenStore').TokenStore} */
const browserTokenStore = {
    loadToken: async () => JSON.parse(localStorage.getItem(TOKEN_KEY)),
    saveToken: async (storedToken) => localStorage.setItem(TOKEN_KEY, JSON.stringify(storedToken)),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

function createBrowserNetwork() {
    const network = new NetworkState();
    const updateNetwork = () => network.setOnline(navigator.onLine);
    window.addEventListener('online', updateNetwork);
    window.addEventListener('offline', updateNetwork);
    updateNetwork();
    return network;
}

/** @returns {object} Adapters by port name. The page's `apiUrl` query parameter overrides the server's address. */
export function createBrowserApiAdapters() {
    const configuredUrl = new URLSearchParams(location.search).get('apiUrl');
    const apiBaseUrl = resolveApiBaseUrl({isDebugBuild: true, configuredUrl, scriptUrl: location.href});
    return {apiBaseUrl, tokenStore: browserTokenStore, network: createBrowserNetwork()};
}
