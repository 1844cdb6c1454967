import {getButton, getHeading} from '../support/locators';
import {expect, test} from '../support/test';
import {getResults, openByTitle, searchDocs} from './support';

test.describe('searching the docs @docs', () => {
    test.beforeEach(({page}) => getButton(page, 'Docs').click());

    test('finds a misspelt command while offline', async ({page, context}) => {
        await context.setOffline(true);

        await searchDocs(page, 'pallete');
        await getResults(page).first().click();

        await expect(getHeading(page, 'PALETTE')).toBeVisible();
    });

    test('finds a lesson, a command and an example for "jump"', async ({page}) => {
        await searchDocs(page, 'jump');

        await expect(getResults(page).filter({hasText: /Bump and jump|GOTO|Hop Hill/})).toHaveCount(3);
    });

    test('opens a page at the matching section', async ({page}) => {
        await searchDocs(page, 'division by zero');
        await getResults(page).first().click();

        await expect(getHeading(page, 'Dividing by nothing')).toBeInViewport();
    });

    test('introduces an example program', async ({page}) => {
        await searchDocs(page, 'shooter');
        await getButton(page, /^Star Patrol/).click();

        await expect(page.getByRole('dialog', {name: 'Star Patrol'})).toBeVisible();
    });

    test('keeps the results after Back', async ({page}) => {
        await openByTitle(page, 'SCROLL');

        await getButton(page, 'Back').click();

        await expect(getResults(page).first()).toContainText('SCROLL');
    });

    test('says when nothing matches', async ({page}) => {
        await searchDocs(page, 'zzzzqqqq');

        await expect(getHeading(page, 'Nothing found')).toBeVisible();
    });
});
