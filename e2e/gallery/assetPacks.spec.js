import {GREETER} from '../support/ApiAccount';
import {readEditorText} from '../support/editor';
import {getProgramCards, readExample, receiveProgram} from '../support/library';
import {getButton, getText, pressSheetButton} from '../support/locators';
import {goBack, openItem} from './galleryActions';
import {expect, test} from './galleryTest';

test.describe("an asset pack's detail", {tag: '@gallery'}, () => {
    test.beforeEach(async ({page, author}) => {
        await receiveProgram(page, GREETER);
        await openItem(page, await author.publishItem(readExample('meadow-tiles')));
    });

    test('enlarges a picture', async ({page}) => {
        await getButton(page, /32 × 24 cells/).click();

        await expect(page.getByRole('dialog').getByRole('img', {name: /map/i})).toBeVisible();
    });

    test('plays its music', async ({page}) => {
        await getButton(page, /^Play .*sound/).click();

        await expect(getButton(page, /^Stop .*sound/)).toBeVisible();
    });

    test("adds the pack to a program, with the author's credit", async ({page, author}) => {
        await getButton(page, 'Add to a program').click();
        await pressSheetButton(page, /^Greeter/);
        await pressSheetButton(page, /^Add to Greeter/);
        await getText(page, 'Added to Greeter').waitFor();

        await goBack(page);
        await getProgramCards(page, 'Greeter').click();

        await expect.poll(() => readEditorText(page)).toMatch(new RegExp(`Meadow Tiles by @${author.handle}`, 'i'));
    });
});
