import {submitCredentials} from '../support/account';
import {getButton, getField, getHeading, getText, pressSheetButton} from '../support/locators';
import {getItemCards, goBack, openGallery, openItem, sendComment} from './galleryActions';
import {expect, test} from './galleryTest';

const getComments = (page) => page.getByTestId('comment');
const openCommentMenu = (page, {handle}) => getButton(page, `Actions for the comment by @${handle}`).click();

async function blockItemAuthor(page) {
    await getButton(page, 'More actions').click();
    await pressSheetButton(page, /^Block @/);
    await getHeading(page, 'You blocked this author').waitFor();
    await goBack(page);
}

test.describe('likes', {tag: '@gallery'}, () => {
    test('a like also shows in the list', async ({page, user: _user, item: _item}) => {
        await openGallery(page);
        await getItemCards(page, 'Greeter').click();

        await getButton(page, 'Like, 0 likes').click();
        await goBack(page);

        await expect(getItemCards(page, 'Greeter')).toHaveAccessibleName(/, 1 like$/);
    });

    test('a second tap removes the like', async ({page, user, item}) => {
        await user.likeItem(item.id);
        await openItem(page, item);

        await getButton(page, 'Unlike, 1 like').click();

        await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
        await expect.poll(() => user.getItem(item.id)).toMatchObject({likes: 0});
    });

    test('a like that asked for sign-in is made afterwards', async ({page, author, item}) => {
        await openItem(page, item);
        await getButton(page, 'Like, 0 likes').click();

        await submitCredentials(page, author.credentials);

        await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
        await expect.poll(() => author.getItem(item.id)).toMatchObject({isLiked: true});
    });
});

test.describe('comments', {tag: '@gallery'}, () => {
    test('a new comment appears first, as plain text', async ({page, user: _user, author, item}) => {
        await author.addComment(item.id, 'Earlier');
        await openItem(page, item);

        await sendComment(page, '<b>{{count}}</b> $t(title)');

        await expect(getComments(page)).toContainText(['<b>{{count}}</b> $t(title)', 'Earlier']);
        await expect(getText(page, 'Comments · 2')).toBeVisible();
        await expect(getField(page, 'Add a comment')).toBeEmpty();
    });

    test('the text is intact after sign-in', async ({page, author, item}) => {
        await openItem(page, item);
        await sendComment(page, 'Nice one');
        await expect(getHeading(page, 'Sign in to comment')).toBeVisible();

        await submitCredentials(page, author.credentials);

        await expect(getField(page, 'Add a comment')).toHaveValue('Nice one');
    });

    test('a comment over the limit is refused and kept', async ({page, item}) => {
        await openItem(page, item);

        await sendComment(page, 'x'.repeat(501));

        await expect(getText(page, 'Use at most 500 characters.')).toBeVisible();
        await expect(getField(page, 'Add a comment')).toHaveValue('x'.repeat(501));
    });

    test('leaving with an unsent comment asks first', async ({page, item}) => {
        await openItem(page, item);
        await getField(page, 'Add a comment').fill('Half a');

        await goBack(page);
        await pressSheetButton(page, 'Stay here');

        await expect(getField(page, 'Add a comment')).toHaveValue('Half a');
    });

    test('the user deletes their comment', async ({page, user, item}) => {
        await user.addComment(item.id, 'Oops');
        await openItem(page, item);

        await openCommentMenu(page, user);
        await pressSheetButton(page, 'Delete comment');

        await expect(getText(page, 'No comments yet')).toBeVisible();
    });

    test("another user's comment on their item has no Delete", async ({page, user: _user, author, item}) => {
        await author.addComment(item.id, 'Mine');
        await openItem(page, item);

        await openCommentMenu(page, author);

        await expect(page.getByRole('dialog').getByRole('button')).toHaveText([/^Block @/]);
    });
});

test.describe('blocking', {tag: '@gallery'}, () => {
    test("a blocked author's items leave the list", async ({page, item: _item}) => {
        await openGallery(page);
        await getItemCards(page, 'Greeter').click();

        await blockItemAuthor(page);

        await expect(getItemCards(page)).toHaveCount(5);
    });

    test("a blocked author's comments are hidden", async ({page, createAccount, author, item}) => {
        const commenter = await createAccount();
        await commenter.addComment(item.id, 'Unkind');
        await author.addComment(item.id, 'Kind');
        await openItem(page, item);

        await openCommentMenu(page, commenter);
        await pressSheetButton(page, /^Block @/);

        await expect(getComments(page)).toHaveText([/Kind$/]);
    });

    test('Settings undoes a block', async ({page, author, item}) => {
        await openItem(page, item);
        await blockItemAuthor(page);

        await getButton(page, 'Settings').click();
        await getButton(page, /^Blocked authors/).click();
        await getButton(page, `Unblock @${author.handle}`).click();
        await openItem(page, item);

        await expect(getButton(page, 'Play')).toBeVisible();
    });
});
