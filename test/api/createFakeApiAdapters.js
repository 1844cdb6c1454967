import {NetworkState} from 'infra/api/NetworkState';
import {createFakeHttpAdapter, createNetworkError} from './createFakeHttpAdapter';
import {FakeApiServer} from './FakeApiServer';
import {InMemoryTokenStore} from './InMemoryTokenStore';

/**
 * @param {FakeApiServer} [apiServer] Pass one server to several devices.
 * @returns {object} Adapters by port name, and `apiServer`. After `network.setOnline(false)`, each request fails as unreachable.
 */
export function createFakeApiAdapters(apiServer = new FakeApiServer()) {
    const network = new NetworkState();
    const httpAdapter = createFakeHttpAdapter((request) => (network.isOnline() ? apiServer.handleRequest(request) : Promise.reject(createNetworkError())));
    return {apiBaseUrl: 'https://api.dotcade.test', httpAdapter, tokenStore: new InMemoryTokenStore(), network, apiServer};
}
