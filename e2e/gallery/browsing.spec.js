import {getButton, getHeading, getText} from '../support/locators';
import {getItemCards, openGallery, openItem} from './galleryActions';
import {expect, test} from './galleryTest';

const PAGE_SIZE = 24;

async function publishItems(author, count) {
    for (let index = 0; index < count; index++) {
        await author.publishItem({name: `Filler ${index}`});
    }
}

async function expectVisibleAfterScrolling(page, locator) {
    await expect(async () => {
        await page.getByTestId('gallery-grid').evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
        expect(await locator.isVisible()).toBe(true);
    }).toPass();
}

async function searchFor(page, text) {
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill(text);
}

test.describe('browsing', {tag: '@gallery'}, () => {
    test('Popular puts a liked item before a newer one', async ({page, author, item}) => {
        await author.publishItem({name: 'Newer'});
        await author.likeItem(item.id);
        await openGallery(page);
        await expect(getItemCards(page).first()).toContainText('Newer');

        await page.getByRole('radio', {name: 'Popular'}).click();

        await expect(getItemCards(page).first()).toContainText('Greeter');
    });

    test('a search covers both tabs', async ({page}) => {
        await openGallery(page);

        await searchFor(page, ' meadow ');

        await expect(getItemCards(page)).toHaveText([/Meadow Tiles/]);
    });

    test('a search without matches says so', async ({page}) => {
        await openGallery(page);

        await searchFor(page, 'a&b=%');

        await expect(getText(page, 'No program or asset pack matches “a&b=%”')).toBeVisible();
    });

    test('scrolling loads the following pages', async ({page, author}) => {
        await publishItems(author, 2 * PAGE_SIZE);
        await openGallery(page);

        await expectVisibleAfterScrolling(page, getItemCards(page, 'Hop Hill'));
    });

    test('a page that failed loads on Try again', async ({page, author}) => {
        await publishItems(author, PAGE_SIZE);
        await page.route(/cursor=/, (route) => route.abort(), {times: 1});
        await openGallery(page);
        await expectVisibleAfterScrolling(page, getText(page, "Couldn't load more."));

        await getButton(page.getByTestId('gallery-grid'), 'Try again').click();

        await expectVisibleAfterScrolling(page, getItemCards(page, 'Hop Hill'));
    });

    test("an author's handle leads to their items", async ({page, author, item}) => {
        await openItem(page, item);

        await page.getByRole('link', {name: `@${author.handle}`}).click();

        await expect(getHeading(page, `@${author.handle}`)).toBeVisible();
        await expect(getItemCards(page)).toHaveText([/Greeter/]);
    });

    test('My published marks a hidden item', async ({page, user, author}) => {
        const {id} = await user.publishItem();
        await author.reportItem(id);
        await expect.poll(() => user.getItem(id)).toMatchObject({status: 'hidden'});
        await openGallery(page);

        await getButton(page, 'My published').click();

        await expect(getItemCards(page)).toHaveText([/Greeter.*Hidden/]);
    });

    test('offline without a cached list, the list loads on reconnecting', async ({page, context}) => {
        await context.setOffline(true);
        await openGallery(page);
        await expect(getHeading(page, "You're offline")).toBeVisible();

        await context.setOffline(false);

        await expect(getItemCards(page)).toHaveCount(5);
    });
});
