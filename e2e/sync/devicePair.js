import {buildCredentials} from 'test/api/buildCredentials';
import {signIn} from '../support/account';
import {receiveProgram} from '../support/library';
import {editProgram, expectBadge} from './syncTest';

/**
 * Signs `page` and a second device in to one account, and waits until both have `program`.
 * @returns {Promise<import('@playwright/test').Page>} The second device.
 */
export async function addSyncedDevice({page, openDevice}, program) {
    const credentials = buildCredentials();
    await receiveProgram(page, program);
    await signIn(page, credentials, 'Create account');
    await expectBadge(page, program.name, 'Synced');
    const otherPage = await openDevice();
    await signIn(otherPage, credentials);
    await expectBadge(otherPage, program.name, 'Synced');
    return otherPage;
}

/** Edits a program offline on both devices. `otherPage` reconnects first, so `page` gets the conflict. */
export async function editOfflineOnBoth({page, otherPage, name}, sourceCode, otherSourceCode) {
    await page.context().setOffline(true);
    await otherPage.context().setOffline(true);
    await editProgram(page, name, sourceCode);
    await editProgram(otherPage, name, otherSourceCode);
    await expectBadge(otherPage, name, 'Waiting to sync');
    await otherPage.context().setOffline(false);
    await expectBadge(otherPage, name, 'Synced');
    await page.context().setOffline(false);
}
