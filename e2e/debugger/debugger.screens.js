import {playProgram, waitForTicks} from '../support/console';
import {readExample, waitForImportToastToClose} from '../support/library';
import {getButton, pressSheetButton, selectTab} from '../support/locators';
import {expect, test} from '../support/test';
import {COUNTDOWN, COUNTER, GREETER, SLOW_HANDLERS} from './programs';
import {debugFromStart, expectText, getSourceLine, playInDebugger, pressButtons, selectChip} from './support';

test('a game in each tab @layout', async ({page, captureScreen}) => {
    test.slow();
    await playInDebugger(page, readExample('hop-hill'));
    await getButton(page, 'A').tap();
    await expectText(page, /^Frame [4-9]\d\d$|^Frame \d,/);
    await captureScreen('debugger-running');

    await pressButtons(page, 'Pause');
    await getButton(page, 'Right').tap();
    await getButton(page, 'A').tap();
    await pressButtons(page, 'Frame', 'Frame', 'Line', 'Line', 'Line', 'Line', 'Line');
    await captureScreen('debugger-code');

    await pressButtons(page, 'Frame');
    await selectTab(page, 'Timing');
    await captureScreen('debugger-timing');

    await selectTab(page, 'Video');
    for (const view of ['Characters', 'BG 0', 'Sprites', 'Palettes']) {
        await selectChip(page, view);
        await captureScreen(`debugger-video-${view.toLowerCase().replace(' ', '')}`);
    }

    await selectTab(page, 'Memory');
    await selectChip(page, 'Sprites');
    await captureScreen('debugger-memory');

    await selectTab(page, 'Log');
    await captureScreen('debugger-log-empty');
});

test('variables, the log and addresses', async ({page, captureScreen}) => {
    await debugFromStart(page, COUNTER);
    await captureScreen('debugger-start');

    await getSourceLine(page, 8).click();
    await pressButtons(page, 'Continue', 'Continue', 'Continue', 'Continue', 'Line', 'Show all variables');
    await captureScreen('debugger-variables');

    await page.getByRole('button', {name: /^GRID/}).click();
    await page.getByRole('searchbox').fill('2,500');
    await captureScreen('debugger-array');
    await pressSheetButton(page, 'Close');

    await selectTab(page, 'Log');
    await captureScreen('debugger-log');

    await selectTab(page, 'Memory');
    await pressButtons(page, 'Go to');
    await page.getByRole('textbox', {name: 'Address'}).fill('$10000');
    await pressButtons(page, 'Go');
    await captureScreen('debugger-go-to-address');
});

test('slow handlers', async ({page, captureScreen}) => {
    await playInDebugger(page, {name: 'Slow motion', sourceCode: SLOW_HANDLERS});
    await waitForTicks(page, 60);
    await pressButtons(page, 'Pause');
    await selectTab(page, 'Timing');
    await captureScreen('debugger-overrun');

    await getButton(page, 'Measure again').scrollIntoViewIfNeeded();
    await captureScreen('debugger-hot-spots');

    await page.getByRole('button', {name: /^SUB SHADE/}).click();
    await getSourceLine(page, 15).click();
    await pressButtons(page, 'Continue', 'Continue');
    await captureScreen('debugger-raster-breakpoint');
});

test('a run-time error @layout', async ({page, captureScreen}) => {
    await playProgram(page, {name: 'Fair shares', sourceCode: COUNTDOWN});
    await waitForImportToastToClose(page);
    await captureScreen('debugger-error-sheet');

    await pressSheetButton(page, 'Debug');
    await captureScreen('debugger-error');
});

test('a keyboard program @layout', async ({page, captureScreen}) => {
    await playInDebugger(page, {name: 'Greeter', sourceCode: GREETER});
    await expect(getButton(page, 'Enter')).toBeInViewport();
    await captureScreen('debugger-keyboard');
});

test('a touch program @layout', async ({page, captureScreen}) => {
    await playInDebugger(page, readExample('brick-out'));
    await captureScreen('debugger-touch');

    await pressButtons(page, 'Close the debugger');
    await captureScreen('debugger-closed');
});
