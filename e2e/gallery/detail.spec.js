import {expectConsoleText} from '../support/console';
import {expectEditorText} from '../support/editor';
import {getProgramCards} from '../support/library';
import {getButton, getField, getHeading, getText, pressSheetButton} from '../support/locators';
import {getItemCards, goBack, openGallery, openItem} from './galleryActions';
import {expect, test} from './galleryTest';

const RUN_COUNTER = 'POKE $E000,PEEK($E000)+1\nPRINT "RUN "+STR$(PEEK($E000))';

async function saveCopy(page) {
    await getButton(page, 'Save Copy').click();
    await getText(page, 'Saved to your Library').waitFor();
}

test.describe('detail', {tag: '@gallery'}, () => {
    test('Play runs the item and adds nothing to the Library', async ({page, item}) => {
        await openItem(page, item);

        await getButton(page, 'Play').click();
        await expectConsoleText(page, 'HELLO');
        await getButton(page, 'Exit').first().click();
        await goBack(page);

        await expect(getHeading(page, 'No programs yet')).toBeVisible();
    });

    test('View Source shows the code read-only', async ({page, item}) => {
        await openItem(page, item);

        await getButton(page, 'View Source').click();

        await expectEditorText(page, 'PRINT "HELLO"');
        await expect(getText(page, /read.only/i)).toBeVisible();
    });

    test("a copy's header leads back to the item", async ({page, item}) => {
        await openItem(page, item);
        await saveCopy(page);
        await goBack(page);
        await getProgramCards(page, 'Greeter').click();

        await page.getByRole('link', {name: 'Based on Greeter'}).click();

        await expect(getButton(page, 'Save Copy')).toBeVisible();
    });

    test('Save Copy keeps the saved game', async ({page, author}) => {
        await openItem(page, await author.publishItem({sourceCode: RUN_COUNTER}));
        await getButton(page, 'Play').click();
        await expectConsoleText(page, 'RUN 1');
        await getButton(page, 'Exit').first().click();

        await saveCopy(page);
        await goBack(page);
        await getButton(page, 'Play Greeter').click();

        await expectConsoleText(page, 'RUN 2');
    });

    test('Save Copy shortens a long title', async ({page, author}) => {
        await openItem(page, await author.publishItem({title: 'x'.repeat(60)}));

        await saveCopy(page);
        await goBack(page);

        await expect(getProgramCards(page, 'x'.repeat(40))).toBeVisible();
    });

    test('a remix leads to the item that it is based on', async ({page, author, item}) => {
        await openItem(page, await author.publishItem({name: 'Remix', originId: item.id}));

        await getButton(page, /^Based on Greeter/).click();

        await expect(getHeading(page, 'Greeter')).toBeVisible();
    });

    test('a long description unfolds', async ({page, author}) => {
        await openItem(page, await author.publishItem({description: `${'Line\n'.repeat(20)}The end`}));
        await expect(getText(page, 'The end')).toBeHidden();

        await getButton(page, 'Show more').click();

        await expect(getText(page, 'The end')).toBeVisible();
    });

    test('Report needs no account', async ({page, item}) => {
        await openItem(page, item);

        await getButton(page, 'Report').click();
        await page.getByRole('radio', {name: 'Spam'}).click();
        await pressSheetButton(page, 'Send report');

        await expect(getText(page, 'Report sent')).toBeVisible();
    });

    test('the owner deletes an item, and it leaves the list', async ({page, user}) => {
        await user.publishItem();
        await openGallery(page);
        await getItemCards(page, 'Greeter').click();

        await getButton(page, 'Delete').click();
        await pressSheetButton(page, 'Delete');

        await expect(getItemCards(page)).toHaveCount(5);
        expect(await user.listOwnItems()).toEqual([]);
    });

    test('a deleted item is also gone from a screen lower in the stack', async ({page, user}) => {
        await openItem(page, await user.publishItem());
        await getButton(page, 'Save Copy').click();
        await getButton(page, 'Open Copy').click();
        await page.getByRole('link', {name: 'Based on Greeter'}).click();

        await getButton(page, 'Delete').click();
        await pressSheetButton(page, 'Delete');
        await getButton(page, 'Run').waitFor();
        await goBack(page);

        await expect(getHeading(page, 'No longer in the Gallery')).toBeVisible();
    });

    test('an item that was removed says so and leaves the list', async ({page, author, item}) => {
        await openGallery(page);
        await getItemCards(page, 'Greeter').waitFor();
        await author.deleteItem(item.id);

        await getItemCards(page, 'Greeter').click();
        await expect(getHeading(page, 'No longer in the Gallery')).toBeVisible();
        await getButton(page, 'Browse Gallery').click();

        await expect(getItemCards(page)).toHaveCount(5);
    });

    test('offline, like and comment are disabled and say why', async ({page, context, item}) => {
        await openItem(page, item);

        await context.setOffline(true);

        await expect(getText(page, 'Likes and comments need a connection')).toBeVisible();
        await expect(getButton(page, /^Like/)).toBeDisabled();
        await expect(getField(page, 'Add a comment')).not.toBeEditable();
    });

    test('an item that has loaded still plays offline', async ({page, context, item}) => {
        await openItem(page, item);
        await context.setOffline(true);

        await getButton(page, 'Play').click();

        await expectConsoleText(page, 'HELLO');
    });
});
