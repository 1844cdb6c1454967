import axios from 'axios';
import {buildCredentials} from 'test/api/buildCredentials';
import {setEditorText} from '../support/editor';
import {getButton, getProgramCards} from '../support/library';
import {startFakeServer, startRealServer} from '../support/servers';
import {test as base, expect} from '../support/test';

function extendWithServer(startServer) {
    return base.extend({
        server: [
            async ({browserName: _browserName}, provide) => {
                const server = await startServer();
                await provide(server);
                await server.stop();
            },
            {scope: 'worker'},
        ],
        apiUrl: ({server}, provide) => provide(server.url),

        // Resolves to a new account, as the token store holds it.
        async createAccount({apiUrl}, provide) {
            await provide(async () => {
                const {data} = await axios.post(`${apiUrl}/auth/register`, buildCredentials(), {proxy: false});
                return {handle: data.profile.handle, token: data.token};
            });
        },
    });
}

/** `test` on the real server and PostgreSQL. */
export const realServerTest = extendWithServer(startRealServer);

/** `test` on the in-memory server. The faults that a test adds to `server` end with it. */
export const fakeServerTest = extendWithServer(startFakeServer).extend({
    async apiUrl({server}, provide) {
        await provide(server.url);
        await server.clearFaults();
    },
});

/** Restarts the app signed in to `account`. */
export async function restartWithAccount(page, account) {
    await page.evaluate((storedToken) => localStorage.setItem('preview.token', JSON.stringify(storedToken)), account);
    await page.reload();
}

/** Tells the app that it has returned to the foreground. */
export function returnToApp(page) {
    return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Waits for the sync badge of a card. It also finds one behind a dialog. */
export function expectBadge(page, programName, label) {
    return expect(getProgramCards(page, programName).getByLabel(label, {exact: true})).toBeVisible();
}

/** Opens a program from the Library, replaces its source and goes back. */
export async function editProgram(page, programName, sourceCode) {
    await getProgramCards(page, programName).click();
    await setEditorText(page, sourceCode);
    await getButton(page, 'Back').click();
}
