import {ApiAccount} from './ApiAccount';
import {test} from './test';

/**
 * Extends `test` with a server that the tests of a worker share, and connects the app to it.
 * - `server` is that server. The faults that a test adds to it end with the test.
 * - `createAccount(overrides?)` resolves to a new `ApiAccount`.
 * @param {() => Promise<import('./servers').RunningServer>} startServer
 * @returns {typeof test}
 */
export function createServerTest(startServer) {
    return test.extend({
        sharedServer: [
            async ({}, provide) => {
                const server = await startServer();
                await provide(server);
                await server.stop();
            },
            {scope: 'worker'},
        ],

        async server({sharedServer}, provide) {
            await provide(sharedServer);
            await sharedServer.clearFaults?.();
        },

        apiUrl: ({server}, provide) => provide(server.url),

        createAccount: ({server}, provide) => provide((overrides) => ApiAccount.register(server.url, overrides)),
    });
}
