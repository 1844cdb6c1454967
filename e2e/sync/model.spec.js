import axios from 'axios';
import fc from 'fast-check';
import {NetworkState} from 'infra/api/NetworkState';
import {buildCredentials} from 'test/api/buildCredentials';
import {InMemoryTokenStore} from 'test/api/InMemoryTokenStore';
import {createSignedInDevices} from 'test/sync/createSignedInDevices';
import {historyArbitrary, SyncModel} from 'test/sync/SyncModel';
import {expect} from '../support/test';
import {realServerTest as test} from './syncTest';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 5);
const sendHttpRequest = axios.getAdapter('http');

function createApiAdapters(apiBaseUrl) {
    const httpAdapter = (config) => sendHttpRequest({...config, proxy: false});
    // The history alone decides when a pass runs.
    const timers = {setTimeout() {}, clearTimeout() {}};
    return {apiBaseUrl, httpAdapter, timers, tokenStore: new InMemoryTokenStore(), network: new NetworkState()};
}

// Jest runs many more histories against a fake. These show that the real server follows the same rules.
for (const [index, history] of fc.sample(historyArbitrary, {numRuns: HISTORY_COUNT, seed: 1, unbiased: true}).entries()) {
    test(`three devices converge on the real server in history ${index}`, {tag: '@sync'}, async ({apiUrl}) => {
        const model = new SyncModel(await createSignedInDevices(3, () => createApiAdapters(apiUrl), buildCredentials()));

        const {libraries, ...faults} = await model.runHistory(history);

        expect(faults).toEqual({unsyncedCount: 0, lostMarkers: [], selfConflictCount: 0});
        expect(libraries).toEqual([libraries[0], libraries[0], libraries[0]]);
    });
}
