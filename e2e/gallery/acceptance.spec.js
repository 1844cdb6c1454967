import {signIn} from '../support/account';
import {getProgramCards, readExample} from '../support/library';
import {getButton, getHeading, getText} from '../support/locators';
import {startRealServer} from '../support/servers';
import {getItemCards, goBack, openGallery, openPublishForm, submitPublishForm, waitForScreenshots} from './galleryActions';
import {expect, test} from './galleryTest';

const realServerTest = test.extend({
    async server({}, provide) {
        const server = await startRealServer();
        await provide(server);
        await server.stop();
    },
});

test('Publish opens Sign in while signed out', {tag: '@acceptance-09'}, async ({page}) => {
    await openGallery(page);

    await getButton(page, 'Publish').click();

    await expect(getHeading(page, 'Sign in to publish')).toBeVisible();
});

realServerTest(
    "another user's copy of a published asset pack has the pack as its origin",
    {tag: '@acceptance-10'},
    async ({page, user, createAccount, openDevice}) => {
        const otherUser = await createAccount();
        const otherPage = await openDevice();
        await signIn(otherPage, otherUser.credentials);

        await openPublishForm(page, {...readExample('meadow-tiles'), name: 'Farm Pack', thumbnail: null});
        await submitPublishForm(page);
        await expect(getHeading(page, "It's in the Gallery")).toBeVisible();
        await openGallery(otherPage);
        await otherPage.getByRole('tab', {name: 'Assets'}).click();
        await expect(otherPage.getByRole('radio', {name: 'Newest'})).toBeChecked();
        await getItemCards(otherPage, 'Farm Pack').click();
        await getButton(otherPage, 'Save Copy').click();
        await expect(getText(otherPage, 'Saved to your Library')).toBeVisible();
        await goBack(otherPage);
        await goBack(otherPage);

        const [item] = await user.listOwnItems();
        const listSyncedPrograms = async () => (await otherUser.client.get('/sync')).data.programs;
        await expect(getProgramCards(otherPage, 'Farm Pack')).toBeVisible();
        await expect.poll(listSyncedPrograms).toMatchObject([{name: 'Farm Pack', kind: 'asset', originId: item.id}]);
    },
);

test('the Gallery opens from the cache in airplane mode', {tag: '@acceptance-11'}, async ({page, context}) => {
    await openGallery(page);
    await waitForScreenshots(page, 5);
    await page.waitForFunction(() => localStorage.getItem('galleryCache.v1')?.match(/data:image\/png/g)?.length === 5);
    await page.reload();
    await getHeading(page, 'Dotcade').waitFor();

    await context.setOffline(true);
    await openGallery(page);

    await expect(getText(page, /^Offline\. Showing the list from \d\d:\d\d\. Publishing needs a connection/)).toBeVisible();
    await expect(getItemCards(page).locator('img')).toHaveCount(5);
    await expect(getButton(page, 'Publish')).toBeDisabled();
});
