import {getButton, selectTab} from './locators';

/**
 * Fills and submits the open Sign in screen, without waiting for the result.
 * @param {import('@playwright/test').Page} page
 * @param {{handle: string, password: string}} credentials
 * @param {'Sign in' | 'Create account'} [mode]
 */
export async function submitCredentials(page, {handle, password}, mode = 'Sign in') {
    await selectTab(page, mode);
    await page.getByLabel('Handle', {exact: true}).fill(handle);
    await page.getByLabel('Password', {exact: true}).fill(password);
    await getButton(page, mode).click();
}

/**
 * Signs in through Settings. It starts and ends in the Library.
 * @param {import('@playwright/test').Page} page
 * @param {{handle: string, password: string}} credentials
 * @param {'Sign in' | 'Create account'} [mode]
 */
export async function signIn(page, credentials, mode) {
    await getButton(page, 'Settings').click();
    await getButton(page, /^Sign in/).click();
    await submitCredentials(page, credentials, mode);
    await getButton(page, 'Sign out').waitFor();
    await getButton(page, 'Back').click();
}
