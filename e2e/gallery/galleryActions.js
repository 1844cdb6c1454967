import {receiveProgram, receiveUrl} from '../support/library';
import {getButton, getField, getHeading} from '../support/locators';

/** @typedef {import('@playwright/test').Page} Page */
/** @typedef {import('@playwright/test').Locator} Locator */

/** @type {(page: Page, title?: string) => Locator} The cards of the visible list, or those whose text contains `title`. */
export const getItemCards = (page, title) => page.getByTestId('gallery-card').filter({visible: true, hasText: title});

/** @type {(page: Page) => Promise<void>} */
export const goBack = (page) => getButton(page, 'Back').click();

/** @type {(page: Page) => Promise<void>} Opens the Gallery from the Library, without waiting for the list. */
export const openGallery = (page) => getButton(page, /^(Browse )?Gallery$/).click();

/**
 * Opens an item through its app link, and waits until it has loaded.
 * @param {Page} page
 * @param {{id: string, title: string}} item
 */
export async function openItem(page, {id, title}) {
    await receiveUrl(page, `dotcade://gallery/${id}`);
    await getHeading(page, title).waitFor();
}

/**
 * Imports `program` and picks it in Publish. It starts in the Library, signed in.
 * @param {Page} page
 * @param {Partial<import('core/program/program').ProgramFields>} program
 */
export async function openPublishForm(page, program) {
    await receiveProgram(page, program);
    await openGallery(page);
    await getButton(page, 'Publish').click();
    await getButton(page, new RegExp(`^${program.name}`)).click();
}

/**
 * Confirms the open-source notice and presses Publish, without waiting for the result.
 * @param {Page} page
 */
export async function submitPublishForm(page) {
    await page.getByRole('checkbox').check();
    await getButton(page, /^Publish( update)?$/).click();
}

/**
 * Types and sends a comment, without waiting for the result.
 * @param {Page} page
 * @param {string} body
 */
export async function sendComment(page, body) {
    await getField(page, 'Add a comment').fill(body);
    await getButton(page, 'Send comment').click();
}

/**
 * Waits until `count` cards show their screenshots.
 * @param {Page} page
 * @param {number} count
 */
export async function waitForScreenshots(page, count) {
    await getItemCards(page)
        .locator('img')
        .nth(count - 1)
        .waitFor({state: 'attached'});
}
