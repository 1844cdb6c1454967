import {submitCredentials} from '../support/account';
import {GREETER} from '../support/ApiAccount';
import {getButton, getField, getHeading, getText} from '../support/locators';
import {getItemCards, goBack, openGallery, openItem, openPublishForm, sendComment, submitPublishForm} from './galleryActions';
import {expect, test} from './galleryTest';

// Longer than the app's timeout of 15 s.
const LONG_DELAY_MS = 16000;
const UPLOAD = {method: 'POST', path: '/items'};
const NEW_COMMENT = {method: 'POST', path: '/items/.*/comments'};

test.describe('a failed upload', {tag: '@gallery'}, () => {
    test.beforeEach(async ({page, user: _user}) => {
        await openPublishForm(page, GREETER);
        await getField(page, 'Description').fill('Typed text');
    });

    test('401 asks for sign-in, then returns to the form', async ({page, server, user}) => {
        await server.addFault({...UPLOAD, status: 401});

        await submitPublishForm(page);
        await expect(getHeading(page, 'Sign in to publish')).toBeVisible();
        await submitCredentials(page, user.credentials);

        await expect(getField(page, 'Description')).toHaveValue('Typed text');
        await expect(page.getByRole('checkbox')).toBeChecked();
    });

    test('413 states the size limits', async ({page, server}) => {
        await server.addFault({...UPLOAD, status: 413});

        await submitPublishForm(page);

        await expect(getText(page, 'The limit is 256 KB of code and 36 KB of pictures and sounds.')).toBeVisible();
        await expect(getField(page, 'Description')).toHaveValue('Typed text');
    });

    test('422 marks the field', async ({page, server}) => {
        await server.addFault({...UPLOAD, status: 422, field: 'description'});

        await submitPublishForm(page);

        await expect(getText(page, "The server didn't accept this.")).toBeVisible();
        await expect(getField(page, 'Description')).toBeFocused();
    });

    test('429 says how long to wait', async ({page, server}) => {
        await server.addFault({...UPLOAD, status: 429});

        await submitPublishForm(page);

        await expect(getText(page, 'Try again in a minute.')).toBeVisible();
    });

    test('a retry after a dropped response makes one item', async ({page, server, user}) => {
        await server.addFault({...UPLOAD, drop: 'after'});
        await submitPublishForm(page);
        await expect(getText(page, "Can't reach the server")).toBeVisible();

        await submitPublishForm(page);

        await expect(getHeading(page, "It's in the Gallery")).toBeVisible();
        expect(await user.listOwnItems()).toHaveLength(1);
    });

    test('Cancel during a delayed response keeps the form and says that the item may have arrived', async ({page, server}) => {
        await server.addFault({...UPLOAD, delayMs: LONG_DELAY_MS});
        await submitPublishForm(page);
        await expect(page.getByRole('progressbar', {name: 'Finishing…'})).toHaveAttribute('aria-valuenow', '100');

        await getButton(page, 'Cancel').click();

        await expect(getText(page, 'Cancelled, but it had already been sent.')).toBeVisible();
        await expect(getField(page, 'Description')).toHaveValue('Typed text');
    });
});

test.describe('other failed requests', {tag: '@gallery'}, () => {
    test('a delayed list shows a spinner, then Try again', async ({page, server}) => {
        await server.addFault({method: 'GET', path: '/items', delayMs: LONG_DELAY_MS});
        await openGallery(page);
        await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
        await getText(page, 'The server is taking too long').waitFor();

        await getButton(page, 'Try again').click();

        await expect(getItemCards(page)).toHaveCount(5);
    });

    test('an unreachable server leaves the cached list under the Offline banner', async ({page, server}) => {
        await openGallery(page);
        await expect(getItemCards(page)).toHaveCount(5);
        await goBack(page);
        await server.addFault({method: 'GET', path: '/items', drop: 'before'});

        await openGallery(page);

        await expect(getText(page, 'Offline.')).toBeVisible();
        await expect(getItemCards(page)).toHaveCount(5);
        await expect(getButton(page, 'Publish')).toBeDisabled();
    });

    test('an item still opens when its request gets 401', async ({page, server, user: _user, item}) => {
        await server.addFault({method: 'GET', path: `/items/${item.id}`, status: 401});

        await openItem(page, item);
        await getButton(page, /^Like/).click();

        await expect(getText(page, 'You were signed out.')).toBeVisible();
    });

    test('a refused like is reverted', async ({page, server, user: _user, item}) => {
        await server.addFault({method: 'POST', path: '/items/.*/like', status: 500});
        await openItem(page, item);

        await getButton(page, 'Like, 0 likes').click();

        await expect(getText(page, 'The server has a problem.')).toBeVisible();
        await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
    });

    test('401 on a comment asks for sign-in and keeps the text', async ({page, server, user, item}) => {
        await server.addFault({...NEW_COMMENT, status: 401});
        await openItem(page, item);

        await sendComment(page, 'Nice one');
        await submitCredentials(page, user.credentials);

        await expect(getField(page, 'Add a comment')).toHaveValue('Nice one');
    });

    test('a retry after a dropped response makes one comment', async ({page, server, user, item}) => {
        await server.addFault({...NEW_COMMENT, drop: 'after'});
        await openItem(page, item);
        await sendComment(page, 'Nice one');
        await expect(getText(page, "Can't reach the server")).toBeVisible();

        await getButton(page, 'Send comment').click();

        await expect(page.getByTestId('comment')).toHaveCount(1);
        expect(await user.getItem(item.id)).toMatchObject({commentCount: 1});
    });
});
