import fs from 'node:fs';
import path from 'node:path';
import {encodeArchive} from 'core/program/archive';
import {parseNxText} from 'core/program/nxFormat';
import {chooseFile} from './device';
import {getButton, pressSheetButton} from './locators';

const EXAMPLE_DIRECTORY = path.join(__dirname, '..', '..', 'content', 'examples');

/**
 * @param {import('@playwright/test').Page} page
 * @param {string} [name] Without it, every card matches.
 * @returns {import('@playwright/test').Locator} The Library's cards with that program name.
 */
export function getProgramCards(page, name) {
    const cards = page.getByTestId('program-card');
    return name ? cards.filter({has: page.getByText(name, {exact: true})}) : cards;
}

/**
 * Picks a file through the Library's Import, without waiting for the result.
 * @param {import('@playwright/test').Page} page
 * @param {string} fileName
 * @param {string | Uint8Array} content
 */
export async function pickFile(page, fileName, content) {
    await getButton(page, /^Import( a file)?$/).click();
    await chooseFile(page, /^Choose a file/, {fileName, bytes: content});
}

/**
 * Opens a URL with the app, as another app would.
 * @param {import('@playwright/test').Page} page
 * @param {string} url
 */
export async function receiveUrl(page, url) {
    await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('openurl', {detail})), url);
}

/**
 * Adds a program to the Library through "Open with", and waits for its card.
 * @param {import('@playwright/test').Page} page
 * @param {Partial<import('core/program/program').ProgramFields>} fields `name` is required.
 */
export async function receiveProgram(page, fields) {
    await receiveUrl(page, `data:application/zip;base64,${Buffer.from(encodeArchive(fields)).toString('base64')}#program.dotcade`);
    await getProgramCards(page, fields.name).first().waitFor();
}

/** @param {import('@playwright/test').Page} page */
export function waitForImportToastToClose(page) {
    return page.getByText(/^Imported/).waitFor({state: 'hidden'});
}

/**
 * @param {string} id
 * @returns {import('core/program/program').ProgramFields & {description: string}} A built-in example, for `receiveProgram`.
 */
export function readExample(id) {
    const readFile = (extension) => fs.readFileSync(path.join(EXAMPLE_DIRECTORY, `${id}.${extension}`));
    return {...JSON.parse(readFile('json')), ...parseNxText(readFile('nx').toString()), thumbnail: new Uint8Array(readFile('png'))};
}

/**
 * Chooses an action from the menu of a Library card.
 * @param {import('@playwright/test').Page} page
 * @param {string} programName
 * @param {string} actionName
 */
export async function chooseProgramAction(page, programName, actionName) {
    await getButton(page, `Actions for ${programName}`).click();
    await pressSheetButton(page, actionName);
}
