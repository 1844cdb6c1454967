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
