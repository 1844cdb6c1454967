import {expect} from '@playwright/test';
import {playProgram} from '../support/console';
import {waitForImportToastToClose} from '../support/library';
import {getButton} from '../support/locators';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Plays a program and opens the debugger with the bug button, which leaves it running.
 * @param {Page} page
 * @param {Partial<import('core/program/program').ProgramFields>} fields
 */
export async function playInDebugger(page, fields) {
    await playProgram(page, fields);
    await waitForImportToastToClose(page);
    await getButton(page, 'Debug').click();
}

/**
 * Opens the debugger, stopped before the program's first line.
 * @param {Page} page
 * @param {string} sourceCode
 */
export async function debugFromStart(page, sourceCode) {
    await playInDebugger(page, {sourceCode});
    await getButton(page, 'Restart').click();
    await expectText(page, 'Frame 0');
}

/**
 * @param {Page} page
 * @param {...string} names Pressed in order.
 */
export async function pressButtons(page, ...names) {
    for (const name of names) {
        await getButton(page, name).click();
    }
}

/**
 * @param {Page} page
 * @param {string} name A view of the Video tab or a region of the Memory tab.
 */
export function selectChip(page, name) {
    return page.getByRole('radio', {name, exact: true}).click();
}

/**
 * @param {Page} page
 * @param {number} line
 * @returns {import('@playwright/test').Locator} A row of the Code tab, which is checked if it has a breakpoint.
 */
export function getSourceLine(page, line) {
    return page.getByRole('checkbox', {name: `Breakpoint on line ${line}:`});
}

/**
 * @param {Page} page
 * @param {string} name
 * @returns {import('@playwright/test').Locator} Such as the 'Variables' or the 'Call stack'.
 */
export function getGroup(page, name) {
    return page.getByRole('group', {name, exact: true});
}

/**
 * Waits until an element with exactly this text is visible.
 * @param {Page} page
 * @param {string | RegExp} text
 */
export function expectText(page, text) {
    return expect(page.getByText(text, {exact: true})).toBeVisible();
}
