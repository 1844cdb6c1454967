import {expect, test as base} from '@playwright/test';
import {listAccessibilityViolations} from './accessibility';

// Notices of the browser and of React Native for Web that say nothing about the app.
const IGNORED_MESSAGES =
    /Failed to load resource|GPU stall|software WebGL|willReadFrequently|`useNativeDriver` is not supported|props\.pointerEvents is deprecated|Blocked aria-hidden/;

function collectProblems(context, problems) {
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !IGNORED_MESSAGES.test(message.text())) {
            problems.push(message.text());
        }
    });
}

/**
 * Loads the app and waits for the Library.
 * @param {import('@playwright/test').Page} page
 * @param {{apiUrl?: string}} [options] `apiUrl` is the address of the server that the app calls.
 */
export async function openApp(page, {apiUrl} = {}) {
    await page.goto(`${process.env.PREVIEW_URL}/?${new URLSearchParams(apiUrl ? {apiUrl} : {})}`);
    await page.getByRole('heading', {name: 'Dotcade'}).waitFor();
}

/**
 * Playwright's `test` with these fixtures:
 * - `page` starts in the Library of a fresh install, connected to `apiUrl` (none by default; override the fixture).
 * - `openDevice()` resolves to the page of another fresh install.
 * - `captureScreen(name)` writes a screenshot and fails on an accessibility violation.
 * - `loggedProblems` lists the warnings and uncaught errors of all pages, and must be empty when the test ends.
 */
export const test = base.extend({
    apiUrl: [undefined, {option: true}],

    async loggedProblems({context}, provide) {
        const problems = [];
        collectProblems(context, problems);
        await provide(problems);
        expect(problems).toEqual([]);
    },

    async page({page, apiUrl, loggedProblems: _loggedProblems}, provide) {
        await openApp(page, {apiUrl});
        await provide(page);
    },

    async openDevice({browser, apiUrl, loggedProblems}, provide) {
        const contexts = [];
        await provide(async () => {
            const context = await browser.newContext();
            contexts.push(context);
            collectProblems(context, loggedProblems);
            const page = await context.newPage();
            await openApp(page, {apiUrl});
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },

    async captureScreen({page}, provide, testInfo) {
        await provide(async (name) => {
            // The scan comes first: it takes long enough for pictures to decode.
            const violations = await listAccessibilityViolations(page);
            await page.screenshot({caret: 'initial', path: `build/screenshots/${name}-${testInfo.project.name.replace('screenshots-', '')}.png`});
            expect.soft(violations, name).toEqual([]);
        });
    },
});

export {expect};
