import {getProgramCards} from '../support/library';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';

test('failed start-up', {tag: '@layout'}, async ({page, captureScreen}) => {
    await page.addInitScript(() => {
        window.shouldFailFileReads = true;
    });
    await page.reload();
    await page.getByText("Dotcade couldn't start").waitFor();
    await captureScreen('failure-start-up');

    await page.evaluate(() => delete window.shouldFailFileReads);
    await getButton(page, 'Try again').click();

    await expect(page.getByText('No programs yet')).toBeVisible();
});

test('render crash', async ({page, captureScreen, loggedProblems}) => {
    // The Editor creates its frame while it renders.
    await page.evaluate(() => {
        window.HTMLIFrameElement.prototype.setAttribute = () => {
            throw new Error('The web view could not be created');
        };
    });
    await getButton(page, 'New').click();
    await page.getByText('Something went wrong').waitFor();
    await captureScreen('failure-crash');

    await getButton(page, 'Back to Library').click();

    await expect(getProgramCards(page)).toHaveCount(1);
    // React logs each error that a boundary catches.
    expect(loggedProblems.splice(0)).toEqual([expect.stringContaining('The web view could not be created')]);
});
