import {expectConsoleText, playProgram} from '../support/console';
import {receiveUrl} from '../support/library';
import {getButton, getHeading, pressSheetButton} from '../support/locators';
import {goBack} from './galleryActions';
import {expect, test} from './galleryTest';

const UNSAVED_TOOL = {kind: 'tool', sourceCode: 'SYSTEM 1,1\nPRINT "EDITED"\nDO\nWAIT VBL\nLOOP'};

test.describe('gallery links', {tag: '@gallery'}, () => {
    test('a web link opens the item above the Library', async ({page, item}) => {
        await getButton(page, 'Settings').click();

        await receiveUrl(page, item.webUrl);
        await expect(getHeading(page, 'Greeter')).toBeVisible();
        await goBack(page);

        await expect(getHeading(page, 'No programs yet')).toBeVisible();
    });

    test('a pasted message with a link opens the item', async ({page, item}) => {
        await page.evaluate((text) => navigator.clipboard.writeText(text), `Try this: ${item.webUrl}!`);

        await getButton(page, /^Import/).click();
        await pressSheetButton(page, /^Paste a link/);

        await expect(getHeading(page, 'Greeter')).toBeVisible();
    });

    test('a tool with unsaved changes asks before a link closes it', async ({page, item}) => {
        await playProgram(page, UNSAVED_TOOL);
        await expectConsoleText(page, 'EDITED');

        await receiveUrl(page, item.webUrl);
        await pressSheetButton(page, /^Discard/);

        await expect(getHeading(page, 'Greeter')).toBeVisible();
    });
});
