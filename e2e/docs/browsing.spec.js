import {createProgram} from '../support/editor';
import {getButton, getHeading, pressSheetButton, selectTab} from '../support/locators';
import {expect, test} from '../support/test';
import {finishChapters, openByTitle} from './support';

test.describe('the docs from the Editor @docs', () => {
    test.beforeEach(async ({page}) => {
        await createProgram(page, 'CLS');
        await getButton(page, 'Docs').click();
    });

    test('open at the command under the cursor', async ({page}) => {
        await expect(getHeading(page, 'CLS')).toBeVisible();
    });

    test('lead on to the search', async ({page}) => {
        await getButton(page, 'Search the docs').click();

        await expect(page.getByRole('searchbox')).toBeFocused();
    });
});

test.describe('browsing the docs @docs', () => {
    test.beforeEach(({page}) => getButton(page, 'Docs').click());

    test('goes from a topic to a command and a related one', async ({page}) => {
        await selectTab(page, 'Reference');

        await getButton(page, /^Sprites/).click();
        await getButton(page, /^SPRITE HIT/).click();
        await getButton(page, 'HIT').click();

        await expect(getHeading(page, 'HIT')).toBeVisible();
    });

    test('follows a command name in a lesson', async ({page}) => {
        await openByTitle(page, 'Say hello');

        await page.getByRole('link', {name: 'WAIT'}).click();

        await expect(getHeading(page, 'WAIT')).toBeVisible();
    });

    test('shows the solution of a challenge on request', async ({page}) => {
        await openByTitle(page, 'Say hello');
        await expect(page.getByText('"MICRO CHIPS!"')).toBeHidden();

        await getButton(page, 'Show a solution').click();

        await expect(page.getByText('"MICRO CHIPS!"')).toBeVisible();
    });

    test('remembers the progress after a restart', async ({page}) => {
        await finishChapters(page, 1);
        // No screen waits for the progress to be written. Creating a program waits for a later, longer write.
        await getButton(page, 'Try it').first().click();
        await getButton(page, 'Run').waitFor();

        await page.reload();
        await getButton(page, 'Docs').click();

        await expect(getButton(page, 'Say hello, finished')).toBeVisible();
        await expect(getButton(page, /^Continue: Remember things/)).toBeVisible();
    });

    test('undoes the completion of a chapter', async ({page}) => {
        await finishChapters(page, 1);
        await getButton(page, 'Back').click();
        await getButton(page, 'Say hello, finished').click();

        await getButton(page, 'Undo').click();
        await getButton(page, 'Back').click();

        await expect(getButton(page, /^Continue: Say hello/)).toBeVisible();
    });

    test('plays an example program', async ({page}) => {
        await selectTab(page, 'Examples');

        await getButton(page, /^Raster Wave/).click();
        await pressSheetButton(page, 'Play');

        await expect(getButton(page, 'Pause')).toBeVisible();
    });
});
