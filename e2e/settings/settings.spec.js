import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';

async function pressKeyForButtonA(page, key) {
    await getButton(page, /^Key mapping/).click();
    await getButton(page, 'Player 1 A button: Z').click();
    await getButton(page, 'Player 1 A button: Press a key…').waitFor();
    await page.keyboard.press(key);
}

test.describe('Settings @library', () => {
    test.beforeEach(({page}) => getButton(page, 'Settings').click());

    test('the preview follows the font size', async ({page}) => {
        await getButton(page, 'Larger font').click();

        await expect(page.getByText('TEXT 0,0,"HELLO"')).toHaveCSS('font-size', '15px');
    });

    test('the font size stops at 10', async ({page}) => {
        await getButton(page, 'Smaller font').click({clickCount: 4});

        await expect(page.getByText('10', {exact: true})).toBeVisible();
        await expect(getButton(page, 'Smaller font')).toBeDisabled();
    });

    test('the dark theme applies at once', async ({page}) => {
        await page.getByRole('tab', {name: 'Dark'}).click();

        await expect(page.getByRole('heading', {name: 'Settings'})).toHaveCSS('color', 'rgb(243, 240, 234)');
    });

    test('a change survives a restart', async ({page}) => {
        await page.getByRole('switch', {name: 'Button vibration'}).click();
        await getButton(page, 'Back').click();

        await page.reload();
        await getButton(page, 'Settings').click();

        await expect(page.getByRole('switch', {name: 'Button vibration'})).not.toBeChecked();
    });

    test('the slider sets the volume', async ({page}) => {
        const slider = page.getByRole('slider', {name: 'Volume'});

        await slider.click();

        await expect(slider).toHaveAttribute('aria-valuenow', '50');
    });

    test('a pressed key is bound to the chosen button', async ({page}) => {
        await pressKeyForButtonA(page, 'KeyJ');

        await expect(getButton(page, 'Player 1 A button: J')).toBeVisible();
    });

    test('a key in use is swapped only after a warning', async ({page}) => {
        await pressKeyForButtonA(page, 'KeyE');

        await expect(page.getByRole('dialog', {name: 'E is already in use'})).toContainText('Player 2 Up uses E');
        await pressSheetButton(page, 'Swap');

        await expect(getButton(page, 'Player 2 Up: Z')).toBeVisible();
    });

    test('reset restores the default keys', async ({page}) => {
        await pressKeyForButtonA(page, 'KeyJ');

        await getButton(page, 'Reset to the standard keys').click();

        await expect(getButton(page, 'Player 1 A button: Z')).toBeVisible();
    });

    test('About shows the text of a licence', async ({page}) => {
        await getButton(page, 'About and licences').click();
        await getButton(page, /^Silkscreen/).click();

        await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
    });
});
