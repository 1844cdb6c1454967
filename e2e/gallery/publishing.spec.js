import {signIn, submitCredentials} from '../support/account';
import {GREETER} from '../support/ApiAccount';
import {expectConsoleText} from '../support/console';
import {chooseEditorMenuItem, createProgram, getActiveLine, setEditorText} from '../support/editor';
import {chooseProgramAction, receiveProgram} from '../support/library';
import {getButton, getField, getHeading, getText, pressSheetButton} from '../support/locators';
import {getItemCards, goBack, openPublishForm, submitPublishForm} from './galleryActions';
import {expect, test} from './galleryTest';

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function publishGreeter(page) {
    await openPublishForm(page, GREETER);
    await getField(page, 'Description').fill('First version');
    await submitPublishForm(page);
    await getButton(page, 'Close').click();
    await goBack(page);
}

async function chooseSendAction(page, name) {
    await chooseProgramAction(page, 'Greeter', 'Send');
    await pressSheetButton(page, name);
}

test.describe('publishing', {tag: '@gallery'}, () => {
    test('a published program is first in Newest, with its trimmed title and a rendered screenshot', async ({page, user}) => {
        await openPublishForm(page, GREETER);
        await getField(page, 'Title').fill('  Hello, world  ');

        await submitPublishForm(page);
        await getButton(page, 'Close').click();

        await expect(getItemCards(page).first()).toHaveAccessibleName(`Hello, world by @${user.handle}, 0 likes`);
        await expect(getItemCards(page).first().locator('img')).toBeAttached();
    });

    test('the success state shares the link', async ({page, user}) => {
        await openPublishForm(page, GREETER);
        await submitPublishForm(page);

        await getButton(page, 'Share link').click();

        const [{webUrl}] = await user.listOwnItems();
        await expect.poll(() => readClipboard(page)).toBe(webUrl);
    });

    test('sign-in leads on to the form of the chosen program', async ({page, author}) => {
        await receiveProgram(page, GREETER);
        await chooseSendAction(page, /^Publish to the Gallery/);

        await submitCredentials(page, author.credentials);

        await expect(getField(page, 'Title')).toHaveValue('Greeter');
    });

    test('the title and the open-source notice are required', async ({page, user}) => {
        await openPublishForm(page, GREETER);
        await getField(page, 'Title').fill('   ');

        await getButton(page, 'Publish').click();

        await expect(getText(page, 'Give it a title.')).toBeVisible();
        await expect(getText(page, 'Tick “Share as open source” to publish.')).toBeVisible();
        expect(await user.listOwnItems()).toEqual([]);
    });

    test('a game that does not compile leads to its line', async ({page, user: _user}) => {
        await openPublishForm(page, {...GREETER, sourceCode: 'CLS\nPRINT "HELLO'});
        await expect(getText(page, 'Fix line 2 before you publish: Unterminated string.')).toBeVisible();
        await expect(getButton(page, 'Publish')).toBeDisabled();

        await getButton(page, 'Go to line').click();

        await expect(getActiveLine(page)).toHaveText('PRINT "HELLO');
    });

    test('changing the program keeps what was typed', async ({page, user: _user}) => {
        await receiveProgram(page, {...GREETER, name: 'Second'});
        await openPublishForm(page, GREETER);
        await getField(page, 'Description').fill('Typed text');

        await getButton(page, 'Change').click();
        await pressSheetButton(page, /^Second/);

        await expect(getField(page, 'Title')).toHaveValue('Second');
        await expect(getField(page, 'Description')).toHaveValue('Typed text');
    });

    test('leaving with typed text asks first', async ({page, user: _user}) => {
        await openPublishForm(page, GREETER);
        await getField(page, 'Description').fill('Typed text');

        await goBack(page);
        await pressSheetButton(page, 'Discard');

        await expect(getHeading(page, 'Gallery')).toBeVisible();
    });

    test('Publish update starts from the published text and changes the same item', async ({page, user}) => {
        await publishGreeter(page);
        const [{id}] = await user.listOwnItems();
        await chooseSendAction(page, /^Publish update/);
        await expect(getField(page, 'Description')).toHaveValue('First version');

        await getField(page, 'Title').fill('Greeter II');
        await getButton(page, 'Publish update').click();
        await getButton(page, 'View in Gallery').click();

        await expect(getHeading(page, 'Greeter II')).toBeVisible();
        expect(await user.listOwnItems()).toMatchObject([{id, title: 'Greeter II'}]);
    });

    test('Play runs the new code after Publish update from the Editor', async ({page, user: _user}) => {
        await createProgram(page, 'PRINT "ONE"');
        await chooseEditorMenuItem(page, 'Publish');
        await submitPublishForm(page);
        await getButton(page, 'View in Gallery').click();
        await goBack(page);
        await setEditorText(page, 'PRINT "TWO"');

        await chooseEditorMenuItem(page, 'Publish');
        await getButton(page, 'Publish update').click();
        await getButton(page, 'View in Gallery').click();
        await getButton(page, 'Play').click();

        await expectConsoleText(page, 'TWO');
    });

    test('a program whose item was deleted elsewhere is published anew', async ({page, user}) => {
        await publishGreeter(page);
        await user.deleteItem((await user.listOwnItems())[0].id);
        await chooseSendAction(page, /^Publish update/);

        await submitPublishForm(page);

        await expect(getHeading(page, "It's in the Gallery")).toBeVisible();
    });

    test('Send offers the address of the published version', async ({page, user}) => {
        await publishGreeter(page);

        await chooseSendAction(page, /^Send the Gallery link The published version/);

        const [{webUrl}] = await user.listOwnItems();
        await expect.poll(() => readClipboard(page)).toBe(webUrl);
    });

    test('Send offers no address once the account is deleted', async ({page}) => {
        const credentials = {handle: 'former_author', password: 'test-password'};
        await signIn(page, credentials, 'Create account');
        await publishGreeter(page);
        await getButton(page, 'Settings').click();
        await getButton(page, /former_author/).click();

        await getButton(page, 'Delete account').click();
        await page.getByLabel('Password', {exact: true}).fill(credentials.password);
        await pressSheetButton(page, 'Delete account');
        await getHeading(page, 'Settings').waitFor();
        await getButton(page, 'Back').click();
        await chooseProgramAction(page, 'Greeter', 'Send');

        await expect(getButton(page, /^Publish to the Gallery/)).toBeVisible();
        await expect(getButton(page, /^Send the Gallery link/)).toBeHidden();
    });

    test('deleting the local program leaves the gallery item', async ({page, user}) => {
        await publishGreeter(page);

        await chooseProgramAction(page, 'Greeter', 'Delete');
        await page
            .getByRole('dialog', {name: /^Delete/})
            .getByRole('button', {name: 'Delete'})
            .click();
        await expect.poll(async () => (await user.client.get('/sync')).data.programs).toEqual([]);

        expect(await user.listOwnItems()).toMatchObject([{title: 'Greeter'}]);
    });
});
