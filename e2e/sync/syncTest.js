import {createServerTest} from '../support/createServerTest';
import {setEditorText} from '../support/editor';
import {getProgramCards} from '../support/library';
import {getButton} from '../support/locators';
import {startFakeServer, startRealServer} from '../support/servers';
import {expect} from '../support/test';

/** `test` on the real server and PostgreSQL. */
export const realServerTest = createServerTest(startRealServer);

/** `test` on the in-memory server. The faults that a test adds to `server` end with it. */
export const fakeServerTest = createServerTest(startFakeServer);

/** Restarts the app signed in to an `ApiAccount`. */
export async function restartWithAccount(page, {handle, token}) {
    await page.evaluate((storedToken) => localStorage.setItem('preview.token', JSON.stringify(storedToken)), {handle, token});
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
