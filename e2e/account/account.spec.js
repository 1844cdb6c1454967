import {buildCredentials} from 'test/api/buildCredentials';
import {goBack} from '../gallery/galleryActions';
import {expect, test} from '../gallery/galleryTest';
import {submitCredentials} from '../support/account';
import {GREETER} from '../support/ApiAccount';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, getField, getText, pressSheetButton} from '../support/locators';

async function openSignIn(page) {
    await getButton(page, 'Settings').click();
    await getButton(page, /^Sign in/).click();
}

async function openAccountAction(page, name) {
    await getButton(page, 'Settings').click();
    await getButton(page, /Manage account$/).click();
    await getButton(page, name).click();
}

test.describe('accounts', {tag: ['@account', '@gallery']}, () => {
    test('a new account stays signed in after a restart', async ({page}) => {
        const credentials = buildCredentials();
        await openSignIn(page);
        await submitCredentials(page, {...credentials, handle: ` @${credentials.handle.toUpperCase()} `}, 'Create account');
        await getButton(page, 'Sign out').waitFor();

        await page.reload();
        await getButton(page, 'Settings').click();

        await expect(getButton(page, `@${credentials.handle} Manage account`)).toBeVisible();
    });

    test('Create account shows each rule at its field', async ({page}) => {
        await openSignIn(page);

        await submitCredentials(page, {handle: 'two words', password: 'x'}, 'Create account');

        await expect(page.getByRole('alert')).toHaveText(['Use only the letters a to z, digits and _.', 'Use at least 8 characters.']);
    });

    test('a handle that is taken is refused at its field', async ({page, author}) => {
        await openSignIn(page);

        await submitCredentials(page, author.credentials, 'Create account');

        await expect(page.getByRole('alert')).toHaveText('Someone already has that handle. Try another.');
    });

    test('a wrong password is refused, and the right one then works', async ({page, author}) => {
        await openSignIn(page);
        await submitCredentials(page, {...buildCredentials(), handle: author.handle});
        await expect(page.getByRole('alert')).toHaveText('Wrong handle or password.');

        await submitCredentials(page, author.credentials);

        await expect(getButton(page, 'Sign out')).toBeVisible();
    });

    test('an unreachable server changes nothing, and a retry works', async ({page, server, author}) => {
        await server.addFault({method: 'POST', path: '/auth/login', drop: 'before'});
        await openSignIn(page);
        await submitCredentials(page, author.credentials);
        await expect(page.getByRole('alert')).toContainText("Can't reach the server");

        await getButton(page, 'Sign in').click();

        await expect(getButton(page, 'Sign out')).toBeVisible();
    });

    test('Sign out keeps the programs', async ({page, user: _user}) => {
        await receiveProgram(page, GREETER);
        await getButton(page, 'Settings').click();

        await getButton(page, 'Sign out').click();
        await expect(getButton(page, /^Sign in/)).toBeVisible();
        await goBack(page);

        await expect(getProgramCards(page, 'Greeter')).toBeVisible();
    });

    test('a changed password signs in', async ({page, user}) => {
        const {password} = buildCredentials();
        await openAccountAction(page, 'Change password');

        await getField(page, 'Current password').fill(user.credentials.password);
        await getField(page, 'New password').fill(password);
        await pressSheetButton(page, 'Save');

        await expect(getText(page, 'Password changed')).toBeVisible();
        await expect(user.client.post('/auth/login', {handle: user.handle, password})).resolves.toMatchObject({status: 200});
    });

    test('Delete account refuses a wrong password', async ({page, user: _user}) => {
        await openAccountAction(page, 'Delete account');

        await getField(page, 'Password').fill(buildCredentials().password);
        await pressSheetButton(page, 'Delete account');

        await expect(page.getByRole('alert')).toHaveText("That isn't your password.");
    });

    test('Delete account removes the account and keeps the programs', async ({page, user}) => {
        await receiveProgram(page, GREETER);
        await openAccountAction(page, 'Delete account');

        await getField(page, 'Password').fill(user.credentials.password);
        await pressSheetButton(page, 'Delete account');
        await expect(getButton(page, /^Sign in To publish/)).toBeVisible();
        await goBack(page);

        await expect(getProgramCards(page, 'Greeter')).toBeVisible();
        await expect(user.client.post('/auth/login', user.credentials)).rejects.toMatchObject({status: 401});
    });
});
