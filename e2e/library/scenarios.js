import {chooseEditorMenuItem, setEditorText} from '../support/editor';
import {getProgramCards, receiveProgram} from '../support/library';

/**
 * Imports `program`, replaces its source in the Editor and opens its version history from there.
 * @param {import('@playwright/test').Page} page
 * @param {object} program As for `receiveProgram`.
 * @param {string} editedSource
 */
export async function openHistoryAfterEdit(page, program, editedSource) {
    await receiveProgram(page, program);
    await getProgramCards(page, program.name).click();
    await setEditorText(page, editedSource);
    await chooseEditorMenuItem(page, 'Version history');
    await page.getByText('Current', {exact: true}).waitFor();
}

/**
 * Truncates every stored version of every program, drops the index and restarts the app.
 * @param {import('@playwright/test').Page} page
 */
export async function damageStoredPrograms(page) {
    await page.evaluate(async () => {
        const getResult = (request) => new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
        const database = await getResult(indexedDB.open('dotcade-files'));
        const files = database.transaction('files', 'readwrite').objectStore('files');
        const paths = await getResult(files.getAllKeys());
        paths.filter((path) => path.includes('/programs/')).forEach((path) => files.put(new Uint8Array(3), path));
        await new Promise((resolve) => files.transaction.addEventListener('complete', resolve));
        localStorage.clear();
    });
    await page.reload();
    await page.getByRole('searchbox').waitFor();
}
