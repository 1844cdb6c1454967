import {readExample, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {addSyncedDevice, editOfflineOnBoth} from './devicePair';
import {editProgram, expectBadge, fakeServerTest as test, restartWithAccount, returnToApp} from './syncTest';

async function addSyncedExamples(page, account) {
    for (const id of ['raster-wave', 'brick-out', 'star-patrol', 'hop-hill']) {
        await receiveProgram(page, readExample(id));
    }
    await restartWithAccount(page, account);
    await page.getByLabel('Synced').nth(3).waitFor({state: 'attached'});
}

test('conflict', {tag: '@layout'}, async ({page, openDevice, captureScreen}) => {
    const name = 'Raster Wave';
    const otherPage = await addSyncedDevice({page, openDevice}, readExample('raster-wave'));
    await editOfflineOnBoth({page, otherPage, name}, 'SCROLL 1,SIN(RASTER/8)*4,0', 'SCROLL 1,SIN(RASTER/4)*9,0');
    await page.getByRole('dialog').waitFor();
    await captureScreen('sync-conflict');

    await editProgram(otherPage, name, readExample('hop-hill').sourceCode);
    await expectBadge(otherPage, name, 'Synced');
    await returnToApp(page);
    await page.getByText('changed it again').waitFor();
    await captureScreen('sync-conflict-changed-again');

    await pressSheetButton(page, 'Decide later');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
    await captureScreen('sync-conflict-postponed');
});

test('account switch', {tag: '@layout'}, async ({page, createAccount, captureScreen}) => {
    await addSyncedExamples(page, await createAccount());
    await restartWithAccount(page, await createAccount());
    await page.getByRole('dialog').waitFor();
    await captureScreen('sync-account-switch');

    await pressSheetButton(page, 'Leave them out');
    await getButton(page, 'Settings').click();
    await page.getByText('Up to date').waitFor();
    await captureScreen('sync-settings-other-account');
});

test('problems', async ({page, server, createAccount, captureScreen}) => {
    await addSyncedExamples(page, await createAccount());
    await server.addFault({method: 'PUT', path: '/programs/.*', status: 413, code: 'quota_exceeded', count: null});
    await editProgram(page, 'Hop Hill', 'END');
    await page.getByText('Your cloud storage is full').waitFor();
    await captureScreen('sync-refused');

    await server.addFault({path: '/sync', drop: 'before', count: null});
    await getButton(page, 'Settings').click();
    await returnToApp(page);
    await page.getByText("Can't reach the server").waitFor();
    await captureScreen('sync-settings-error');

    await server.clearFaults();
    await server.addFault({path: '/.*', status: 401, count: null});
    await getButton(page, 'Back').click();
    await returnToApp(page);
    await page.getByText('Sync is paused').waitFor();
    await captureScreen('sync-paused');
});
