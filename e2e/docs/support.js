import {getButton, getHeading} from '../support/locators';

/** @typedef {import('@playwright/test').Page} Page */
/** @typedef {import('@playwright/test').Locator} Locator */

/**
 * @param {Page} page
 * @returns {Locator} The rows of the search results, best first.
 */
export function getResults(page) {
    return page.getByTestId('docs-results').getByRole('button');
}

/**
 * @param {Page} page
 * @param {string} query
 */
export function searchDocs(page, query) {
    return page.getByRole('searchbox', {name: 'Search the Docs'}).fill(query);
}

/**
 * Searches for a page or a section and opens it.
 * @param {Page} page
 * @param {string} title
 */
export async function openByTitle(page, title) {
    await searchDocs(page, title);
    await getResults(page).getByText(title, {exact: true}).first().click();
    await getHeading(page, title).waitFor();
}

/**
 * Finishes chapters from the first on, which leaves the next one open.
 * @param {Page} page
 * @param {number} chapterCount Less than the number of chapters.
 */
export async function finishChapters(page, chapterCount) {
    await getButton(page, /^Start: /).click();
    for (let number = 1; number <= chapterCount; number++) {
        await getButton(page, 'Finish chapter').click();
        await page
            .getByText(`Chapter ${number + 1} of 12`)
            .filter({visible: true})
            .waitFor();
    }
}
