/** @typedef {import('@playwright/test').Page} Page */
/** @typedef {import('@playwright/test').Locator} Locator */

/**
 * @param {Page | Locator} scope
 * @param {string | RegExp} name A string must be the whole accessible name.
 * @returns {Locator}
 */
export function getButton(scope, name) {
    return scope.getByRole('button', {name, exact: true});
}

/**
 * @param {Page} page
 * @param {string} name
 * @returns {Locator}
 */
export function getField(page, name) {
    return page.getByRole('textbox', {name, exact: true});
}

/**
 * @param {Page} page
 * @param {string} name
 * @returns {Locator}
 */
export function getHeading(page, name) {
    return page.getByRole('heading', {name, exact: true});
}

/**
 * @param {Page} page
 * @param {string | RegExp} text
 * @returns {Locator} Matches on the top screen only; the screens under it stay in the document.
 */
export function getText(page, text) {
    return page.getByText(text).filter({visible: true});
}

/**
 * Presses a button of the open sheet.
 * @param {Page} page
 * @param {string | RegExp} name
 */
export function pressSheetButton(page, name) {
    return getButton(page.getByRole('dialog'), name).click();
}

/**
 * @param {Page} page
 * @param {string} name
 */
export function selectTab(page, name) {
    return page.getByRole('tab', {name}).click();
}
