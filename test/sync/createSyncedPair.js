import {buildCredentials} from 'test/api/buildCredentials';
import {createFakeApiAdapters} from 'test/api/createFakeApiAdapters';
import {FakeApiServer} from 'test/api/FakeApiServer';
import {createSignedInDevices} from './createSignedInDevices';

/**
 * Two devices of one account on a fake server. Both have the program `id`, whose source is 'BASE'.
 * @returns {Promise<{server: FakeApiServer, phone: object, tablet: object, id: string, credentials: object}>}
 */
export async function createSyncedPair() {
    const server = new FakeApiServer();
    const credentials = buildCredentials();
    const [phone, tablet] = await createSignedInDevices(2, () => createFakeApiAdapters(server), credentials);
    const {id} = await phone.programStore.createProgram({name: 'Game', sourceCode: 'BASE'});
    await phone.syncEngine.syncNow();
    await tablet.syncEngine.syncNow();
    server.requests = [];
    return {server, phone, tablet, id, credentials};
}
