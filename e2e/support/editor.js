import {expect} from '@playwright/test';
import {hasEntryHeader} from 'core/editing/moveEntriesToDisk';
import {getButton, pressSheetButton} from './locators';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * @param {Page} page
 * @returns {import('@playwright/test').FrameLocator} The CodeMirror page of the Editor that is on screen.
 */
export function getEditorFrame(page) {
    return page.locator('iframe[title="Code editor"]:visible').contentFrame();
}

/**
 * @param {Page} page
 * @returns {import('@playwright/test').Locator}
 */
export function getCodeField(page) {
    return getEditorFrame(page).getByRole('textbox', {name: 'Code'});
}

/**
 * @param {Page} page
 * @returns {import('@playwright/test').Locator} The line that has the cursor.
 */
export function getActiveLine(page) {
    return getEditorFrame(page).locator('.cm-activeLine');
}

/**
 * @param {Page} page
 * @returns {Promise<string>} The whole text, of which the DOM holds only the lines near the viewport.
 */
export function readEditorText(page) {
    return getCodeField(page).evaluate((content) => content.cmTile.root.view.state.doc.toString());
}

/**
 * Waits until the editor holds exactly `expectedText`.
 * @param {Page} page
 * @param {string} expectedText
 */
export function expectEditorText(page, expectedText) {
    return expect.poll(() => readEditorText(page)).toBe(expectedText);
}

/**
 * Gives the code the focus, without moving the cursor, and waits for the symbol bar.
 * @param {Page} page
 */
export async function focusCode(page) {
    await getCodeField(page).focus();
    await page.getByRole('toolbar', {name: 'Symbols'}).waitFor();
}

/**
 * Pastes over the selection. Pasted text is not indented automatically.
 * @param {Page} page
 * @param {string} text
 */
export function pasteText(page, text) {
    return getCodeField(page).evaluate((content, pastedText) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData('text/plain', pastedText);
        content.dispatchEvent(new ClipboardEvent('paste', {clipboardData, bubbles: true, cancelable: true}));
    }, text);
}

/**
 * Replaces the open Editor's text, waits until it is saved, and leaves the toolbar on screen.
 * @param {Page} page
 * @param {string} sourceCode May end with `.nx` entries, which are moved to the data disk.
 */
export async function setEditorText(page, sourceCode) {
    await focusCode(page);
    await page.keyboard.press('ControlOrMeta+a');
    await pasteText(page, sourceCode);
    if (hasEntryHeader(sourceCode)) {
        await pressSheetButton(page, 'Move to disk');
        await page.getByRole('dialog').waitFor({state: 'hidden'});
    } else {
        await page.keyboard.press('ControlOrMeta+s');
        await page.keyboard.press('Escape');
    }
    // The page's messages arrive in order, so the app has the new text by the time that the toolbar is back.
    await getButton(page, 'Share').waitFor();
    await page.getByText('Saved', {exact: true}).filter({visible: true}).waitFor();
}

/**
 * Taps New in the Library and enters the source. Ends in the Editor. The first program is named "Untitled".
 * @param {Page} page
 * @param {string} [sourceCode] As for `setEditorText`.
 */
export async function createProgram(page, sourceCode = '') {
    await getButton(page, 'New').click();
    await getCodeField(page).waitFor();
    if (sourceCode !== '') {
        await setEditorText(page, sourceCode);
    }
}

/**
 * Taps Run in the open Editor.
 * @param {Page} page
 */
export function runProgram(page) {
    return getButton(page, 'Run').click();
}

/**
 * Creates a program from the Library and taps Run.
 * @param {Page} page
 * @param {string} sourceCode As for `setEditorText`.
 */
export async function createAndRunProgram(page, sourceCode) {
    await createProgram(page, sourceCode);
    await runProgram(page);
}

/**
 * @param {Page} page
 * @param {string} name An item of the Editor's "More" menu, such as 'Debug' or 'Version history'.
 */
export async function chooseEditorMenuItem(page, name) {
    await getButton(page, 'More').click();
    await pressSheetButton(page, name);
}

/**
 * Taps a line's number.
 * @param {Page} page
 * @param {number} line Must be near the viewport.
 */
export function toggleBreakpoint(page, line) {
    return getEditorFrame(page).locator('.cm-lineNumbers').getByText(String(line), {exact: true}).filter({visible: true}).click();
}

/**
 * @param {Page} page
 * @returns {import('@playwright/test').Locator} The line numbers near the viewport that have a breakpoint.
 */
export function getBreakpoints(page) {
    return getEditorFrame(page).locator('.breakpoint');
}
