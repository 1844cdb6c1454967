import fs from 'node:fs';
import {decodeArchive} from 'core/program/archive';
import {expect} from '../support/test';
import {PROGRAM, test} from './fixtures';

test.describe('public web gallery', {tag: '@web-gallery'}, () => {
    test('a search leads to the item and its source', async ({page, server, item}) => {
        await page.goto(server.url);

        await page.getByRole('searchbox').fill('launch');
        await page.keyboard.press('Enter');
        await page.waitForURL(/q=launch/);
        await page.getByRole('link', {name: item.title}).click();

        await expect(page.getByRole('region', {name: 'Source'})).toContainText('PRINT "LIFT-OFF!"');
    });

    test('the app reads a download as a copy of the published program', async ({page, item}) => {
        await page.goto(item.webUrl);

        const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('link', {name: 'Download'}).click()]);

        expect(download.suggestedFilename()).toBe('Countdown.dotcade');
        expect(decodeArchive(fs.readFileSync(await download.path()))).toMatchObject({...PROGRAM, originId: item.id, originHandle: item.ownerHandle});
    });
});
