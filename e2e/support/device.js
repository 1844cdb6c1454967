import fs from 'node:fs/promises';
import {pressSheetButton} from './locators';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Presses a button of the open sheet and answers the file picker that it opens.
 * @param {Page} page
 * @param {RegExp} buttonName
 * @param {{fileName: string, bytes: Uint8Array | string}} file
 */
export async function chooseFile(page, buttonName, {fileName, bytes}) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressSheetButton(page, buttonName)]);
    await fileChooser.setFiles({name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes)});
}

/**
 * Presses a button that shares a file, which the preview turns into a download.
 * @param {Page} page
 * @param {import('@playwright/test').Locator} button
 * @returns {Promise<{fileName: string, bytes: Buffer}>}
 */
export async function receiveSharedFile(page, button) {
    const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
    return {fileName: download.suggestedFilename(), bytes: await fs.readFile(await download.path())};
}

/**
 * Makes every write to the file system fail, as on a full disk, or succeed again.
 * @param {Page} page
 * @param {boolean} shouldFail
 */
export function setFileWritesFailing(page, shouldFail) {
    return page.evaluate((value) => (window.shouldFailFileWrites = value), shouldFail);
}

/**
 * Leaves every later read of the file system pending, so that a screen stays in its loading state.
 * @param {Page} page
 */
export function blockFileReads(page) {
    return page.evaluate(() => {
        window.fileReadBarrier = new Promise(() => {});
    });
}

/**
 * Multiplies the size of the text now in the page by `fontScale`, as the phone's text size setting would.
 * @param {Page} page
 * @param {number} fontScale
 */
export function scaleText(page, fontScale) {
    return page.locator('[dir=auto]').evaluateAll((elements, scale) => {
        for (const element of elements) {
            const {fontSize, lineHeight} = window.getComputedStyle(element);
            Object.assign(element.style, {fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})`});
        }
    }, fontScale);
}
