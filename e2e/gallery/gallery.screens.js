import {signIn} from '../support/account';
import {readExample, receiveUrl} from '../support/library';
import {getButton, getField, getHeading, getText, pressSheetButton} from '../support/locators';
import {getItemCards, goBack, openGallery, openItem, waitForScreenshots} from './galleryActions';
import {expect, test} from './galleryTest';

const LONG_TITLE = 'The Very Long Adventures of a Rabbit Who Went Over the Hills';
const LONG_HANDLE = 'a_handle_of_20_chars';

async function publishDiscussedItem(createAccount) {
    const [author, reader] = [await createAccount({handle: 'handle_1'}), await createAccount({handle: 'handle_4'})];
    const item = await author.publishItem({...readExample('star-patrol'), title: 'Star Patrol DX'});
    await reader.addComment(item.id, 'How does the planet shimmer?');
    await author.addComment(item.id, 'A raster handler changes its palette on every line. Have a look at the source!');
    await Promise.all([author.likeItem(item.id), reader.likeItem(item.id)]);
    return {author, reader, item};
}

test('list and detail', {tag: '@layout'}, async ({page, createAccount, captureScreen}) => {
    const {reader} = await publishDiscussedItem(createAccount);
    await signIn(page, reader.credentials);
    await openGallery(page);
    await waitForScreenshots(page, 6);
    await captureScreen('gallery');

    await getItemCards(page, 'Star Patrol DX').click();
    await page.getByTestId('comment').last().waitFor();
    await captureScreen('gallery-detail');

    await getField(page, 'Add a comment').fill('Found it, thanks!');
    await page.getByTestId('comment').last().scrollIntoViewIfNeeded();
    await captureScreen('gallery-comments');

    await getButton(page, 'Report').click();
    await page.getByRole('radio', {name: 'Spam'}).click();
    await captureScreen('gallery-report');
});

test('long texts', {tag: '@layout'}, async ({page, createAccount, item, captureScreen}) => {
    const author = await createAccount({handle: LONG_HANDLE});
    const example = readExample('hop-hill');
    await openItem(page, await author.publishItem({...example, title: LONG_TITLE, description: `${example.description} `.repeat(3), originId: item.id}));
    await captureScreen('gallery-detail-long');
});

test('asset pack', {tag: '@layout'}, async ({page, author, captureScreen}) => {
    await openItem(page, await author.publishItem({...readExample('meadow-tiles'), title: 'Meadow Tiles II'}));
    await captureScreen('gallery-pack');

    await getText(page, 'No comments yet').scrollIntoViewIfNeeded();
    await captureScreen('gallery-pack-contents');
});

test('offline', async ({page, context, captureScreen}) => {
    await openGallery(page);
    await waitForScreenshots(page, 5);
    await context.setOffline(true);
    await getText(page, 'Offline.').waitFor();
    await captureScreen('gallery-offline');

    await getItemCards(page, 'Hop Hill').click();
    await getText(page, "Couldn't load the comments.").waitFor();
    await captureScreen('gallery-detail-offline');

    await goBack(page);
    await page.getByRole('tab', {name: 'Assets'}).click();
    await getHeading(page, "You're offline").waitFor();
    await captureScreen('gallery-offline-empty');
});

test('loading, failure and search', async ({page, server, captureScreen}) => {
    await server.addFault({method: 'GET', path: '/items', status: 503, delayMs: 8000});
    await openGallery(page);
    await captureScreen('gallery-loading');

    await getButton(page, 'Try again').waitFor();
    await captureScreen('gallery-error');

    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('tiles');
    await expect(getItemCards(page)).toHaveCount(1);
    await captureScreen('gallery-search');

    await page.getByRole('searchbox').fill('dragon racing');
    await getHeading(page, 'Nothing found').waitFor();
    await captureScreen('gallery-search-empty');
});

test('own items', async ({page, user, author, captureScreen}) => {
    await openGallery(page);
    await getButton(page, 'My published').click();
    await getHeading(page, 'Nothing published yet').waitFor();
    await captureScreen('gallery-own-empty');

    await goBack(page);
    await user.publishItem(readExample('raster-wave'));
    const {id} = await user.publishItem(readExample('brick-out'));
    await author.reportItem(id);
    await expect.poll(() => user.getItem(id)).toMatchObject({status: 'hidden'});
    await getButton(page, 'My published').click();
    await waitForScreenshots(page, 2);
    await captureScreen('gallery-own');

    await getItemCards(page, 'Brick Out').click();
    await getText(page, 'No comments yet').waitFor();
    await captureScreen('gallery-detail-hidden');

    await getButton(page, 'Delete').click();
    await captureScreen('gallery-delete');
});

test('blocked and removed items', async ({page, author, item, captureScreen}) => {
    await openItem(page, item);
    await getButton(page, 'More actions').click();
    await captureScreen('gallery-detail-menu');

    await pressSheetButton(page, /^Block/);
    await getHeading(page, 'You blocked this author').waitFor();
    await captureScreen('gallery-detail-blocked');

    await author.deleteItem(item.id);
    await receiveUrl(page, item.webUrl);
    await getButton(page, 'Undo').waitFor({state: 'hidden'});
    await captureScreen('gallery-detail-removed');

    await goBack(page);
    await getButton(page, 'Settings').click();
    await getButton(page, /^Blocked authors/).click();
    await captureScreen('gallery-blocked-authors');

    await getButton(page, /^Unblock/).click();
    await captureScreen('gallery-blocked-authors-empty');
});
