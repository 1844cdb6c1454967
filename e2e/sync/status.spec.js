import {receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect} from '../support/test';
import {editProgram, expectBadge, fakeServerTest as test, restartWithAccount, returnToApp} from './syncTest';

test.describe('sync status', {tag: '@sync'}, () => {
    test.beforeEach(async ({page, createAccount}) => {
        await receiveProgram(page, {name: 'Maze'});
        await restartWithAccount(page, await createAccount());
        await expectBadge(page, 'Maze', 'Synced');
    });

    test('Settings shows the time of the last sync', async ({page}) => {
        await getButton(page, 'Settings').click();

        await expect(page.getByText(/^Up to date · (Just now|1 min ago)$/)).toBeVisible();
    });

    test('turning sync off keeps the programs on the device', async ({page}) => {
        await getButton(page, 'Settings').click();

        await page.getByRole('switch', {name: 'Cloud sync'}).click();
        await getButton(page, 'Back').click();

        await expectBadge(page, 'Maze', 'On this device only');
    });

    test('Settings shows an error until the server is back', async ({page, server}) => {
        await server.addFault({path: '/sync', status: 503, count: null});
        await getButton(page, 'Settings').click();
        await returnToApp(page);
        await expect(page.getByText('The server has a problem')).toBeVisible();

        await server.clearFaults();

        await expect(page.getByText('Up to date')).toBeVisible();
    });

    test('an upload whose response is dropped still ends as synced', async ({page, server}) => {
        await server.addFault({method: 'PUT', path: '/programs/.*', drop: 'after', count: null});
        await Promise.all([page.waitForEvent('requestfailed'), editProgram(page, 'Maze', 'PRINT 1')]);

        await editProgram(page, 'Maze', 'PRINT 2');
        await server.clearFaults();
        await returnToApp(page);

        await expectBadge(page, 'Maze', 'Synced');
    });

    test('a refused program is named in the Library and can be retried', async ({page, server}) => {
        await server.addFault({method: 'PUT', path: '/programs/.*', status: 413, code: 'quota_exceeded'});
        await receiveProgram(page, {name: 'Huge'});
        await expect(page.getByText("Huge can't sync. Your cloud storage is full.")).toBeVisible();

        await getButton(page, 'Try again').click();

        await expectBadge(page, 'Huge', 'Synced');
    });

    test('the Library says that sync is paused after a 401', async ({page, server}) => {
        await server.addFault({path: '/sync', status: 401});

        await returnToApp(page);

        await expect(page.getByText('Sync is paused. Your sign-in has expired.')).toBeVisible();
    });

    test('another account syncs the existing programs if its user agrees', async ({page, createAccount}) => {
        await restartWithAccount(page, await createAccount());

        await pressSheetButton(page, 'Sync it');

        await expectBadge(page, 'Maze', 'Synced');
    });

    test('another account syncs only new programs if its user declines', async ({page, createAccount}) => {
        await restartWithAccount(page, await createAccount());

        await pressSheetButton(page, 'Leave it out');
        await expect(page.getByRole('dialog')).toBeHidden();
        await receiveProgram(page, {name: 'Later'});

        await expectBadge(page, 'Later', 'Synced');
        await expectBadge(page, 'Maze', 'On this device only');
    });
});
