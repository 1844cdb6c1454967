const {defineConfig} = require('@playwright/test');
const which = require('which');

const PHONE = {width: 390, height: 844};
// Chromium's headless shell opens no browser window for each test, so it is the faster build.
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell', {nothrow: true}) ?? which.sync('chromium');

function defineScreenshotProject(name, {colorScheme, viewport = PHONE, grep}) {
    const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? (viewport === PHONE ? 3 : 2));
    // The emulated scale factor does not reach the editor's frame, which runs in another process.
    const launchOptions = {executablePath, args: [`--force-device-scale-factor=${deviceScaleFactor}`]};
    return {
        name: `screenshots-${name}`,
        testMatch: '*.screens.js',
        grep,
        use: {colorScheme, viewport, deviceScaleFactor, launchOptions},
    };
}

module.exports = defineConfig({
    testDir: 'e2e',
    outputDir: 'build/test-results',
    tsconfig: 'jsconfig.json',
    globalSetup: './e2e/support/globalSetup.js',
    fullyParallel: true,
    workers: '100%',
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120000,
    expect: {timeout: 20000},
    use: {
        viewport: PHONE,
        hasTouch: true,
        locale: 'en-GB',
        actionTimeout: 30000,
        permissions: ['clipboard-read', 'clipboard-write'],
        contextOptions: {reducedMotion: 'reduce'},
        launchOptions: {executablePath},
        screenshot: 'only-on-failure',
    },
    projects: [
        {name: 'e2e', testMatch: '*.spec.js'},
        defineScreenshotProject('dark', {colorScheme: 'dark'}),
        defineScreenshotProject('light', {colorScheme: 'light'}),
        defineScreenshotProject('small', {colorScheme: 'light', viewport: {width: 320, height: 568}, grep: /@layout/}),
        defineScreenshotProject('landscape', {colorScheme: 'dark', viewport: {width: 844, height: 390}, grep: /@layout/}),
        defineScreenshotProject('tablet', {colorScheme: 'light', viewport: {width: 820, height: 1180}, grep: /@layout/}),
    ],
});
