import {TOUCH_TARGET} from 'app/theme/tokens';
import {getItemCards, goBack, openGallery} from '../gallery/galleryActions';
import {expect, test} from '../gallery/galleryTest';
import {listAccessibilityViolations} from '../support/accessibility';
import {submitCredentials} from '../support/account';
import {focusCode} from '../support/editor';
import {getProgramCards, receiveProgram} from '../support/library';
import {getButton, getField, getHeading, pressSheetButton} from '../support/locators';

async function expectAccessibleScreen(page, readyLocator) {
    await readyLocator.waitFor();
    // A scan during a fade reads blended colours, so it is repeated.
    await expect.poll(() => listAccessibilityViolations(page)).toEqual([]);
}

for (const colorScheme of ['dark', 'light']) {
    test.describe(`in the ${colorScheme} theme`, {tag: '@accessibility'}, () => {
        test.use({colorScheme});

        test('the local screens have labels and contrast', async ({page}) => {
            await expectAccessibleScreen(page, getHeading(page, 'No programs yet'));
            await getButton(page, 'Settings').click();
            await expectAccessibleScreen(page, getHeading(page, 'Settings'));
            await goBack(page);
            await getButton(page, 'Docs').click();
            await expectAccessibleScreen(page, getHeading(page, 'Docs'));
            await getButton(page, /^Start: /).click();
            await expectAccessibleScreen(page, getHeading(page, 'Say hello'));
            await getButton(page, 'Try it').first().click();
            await expectAccessibleScreen(page, getButton(page, 'Run'));
            await getButton(page, 'Tools').click();
            await expectAccessibleScreen(page, getHeading(page, 'Tools'));
            await pressSheetButton(page, /Manage/);
            await expectAccessibleScreen(page, getButton(page, 'Draw'));
            await goBack(page);
            await getButton(page, 'Run').click();
            await expectAccessibleScreen(page, getButton(page, 'Run again'));
            await getButton(page, 'Pause').click();
            await expectAccessibleScreen(page, getButton(page, 'Resume'));
            await pressSheetButton(page, 'Resume');
            await getButton(page, 'Debug').click();
            await expectAccessibleScreen(page, getButton(page, 'Close the debugger'));
            await page.reload();
            await expectAccessibleScreen(page, getProgramCards(page));
        });

        test('the online screens have labels and contrast', async ({page, author}) => {
            await openGallery(page);
            await expectAccessibleScreen(page, getItemCards(page, 'Hop Hill'));
            await getItemCards(page, 'Hop Hill').click();
            await getButton(page, 'Save Copy').click();
            await expectAccessibleScreen(page, getButton(page, 'Open Copy'));
            await getButton(page, 'Open Copy').click();
            await getButton(page, 'Share').click();
            await expectAccessibleScreen(page, getHeading(page, 'Send'));
            await pressSheetButton(page, /^Publish/);
            await expectAccessibleScreen(page, getField(page, 'Handle'));
            await submitCredentials(page, author.credentials);
            await expectAccessibleScreen(page, getField(page, 'Title'));
        });
    });
}

test("the Editor's small controls are full touch targets in landscape", {tag: '@accessibility'}, async ({page}) => {
    const origin = {originId: '0b0e7a52-6f0c-4d0e-9a55-3f1f4a1c2d10', originTitle: 'Greeter', originHandle: 'author'};
    await page.setViewportSize({width: 844, height: 390});
    await receiveProgram(page, {name: 'Remix', sourceCode: 'CLS\nPRINT "HI', ...origin});

    await getProgramCards(page, 'Remix').click();
    await focusCode(page);

    for (const control of [getButton(page, '$'), getButton(page, /^Line 2/), page.getByRole('link', {name: 'Based on Greeter'})]) {
        const {width, height} = await control.boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(TOUCH_TARGET);
    }
});
