import {getButton} from '../support/locators';
import {test} from '../support/test';

test.beforeEach(({page}) => getButton(page, 'Settings').click());

test('settings @layout', async ({captureScreen}) => {
    await captureScreen('settings');
});

test('key mapping', async ({page, captureScreen}) => {
    await getButton(page, /^Key mapping/).click();
    await getButton(page, 'Player 1 A button: Z').click();
    await captureScreen('settings-keys');
    await page.keyboard.press('KeyX');
    await page.getByRole('dialog').waitFor();
    await captureScreen('settings-keys-conflict');
});

test('about', async ({page, captureScreen}) => {
    await getButton(page, 'About and licences').click();
    await captureScreen('settings-about');
    await getButton(page, /^Silkscreen/).click();
    await captureScreen('settings-license');
});
