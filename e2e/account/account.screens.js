import {buildCredentials} from 'test/api/buildCredentials';
import {openGallery} from '../gallery/galleryActions';
import {test} from '../gallery/galleryTest';
import {submitCredentials} from '../support/account';
import {getButton, getText, pressSheetButton} from '../support/locators';

test('sign in', {tag: '@layout'}, async ({page, context, captureScreen}) => {
    await openGallery(page);
    await getButton(page, 'Publish').click();
    await submitCredentials(page, {...buildCredentials(), handle: 'handle_1'});
    await getText(page, 'Wrong handle or password.').waitFor();
    await captureScreen('account-sign-in-refused');

    await context.setOffline(true);
    await submitCredentials(page, {...buildCredentials(), handle: 'handle_1'}, 'Create account');
    await getText(page, "Can't reach the server").waitFor();
    await captureScreen('account-create-unreachable');
});

test('account settings', async ({page, createAccount, captureScreen}) => {
    const {credentials} = await createAccount({handle: 'handle_1'});
    await getButton(page, 'Settings').click();
    await getButton(page, /^Sign in/).click();
    await captureScreen('account-sign-in');

    await submitCredentials(page, credentials);
    await getButton(page, 'Sign out').waitFor();
    await captureScreen('account-settings');

    await getButton(page, /Manage account$/).click();
    await captureScreen('account');

    await getButton(page, 'Change password').click();
    await captureScreen('account-change-password');

    await pressSheetButton(page, 'Cancel');
    await getButton(page, 'Delete account').click();
    await captureScreen('account-delete');
});
