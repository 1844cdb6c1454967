import {expectConsoleText, getConsoleScreen, holdButtons, playProgram, tapConsole} from '../support/console';
import {chooseEditorMenuItem, createProgram, focusCode, getActiveLine, getBreakpoints, toggleBreakpoint} from '../support/editor';
import {readExample} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {COUNTDOWN, COUNTER, GREETER, TOUCH_PRINTER} from './programs';
import {debugFromStart, expectText, getGroup, getSourceLine, playInDebugger, pressButtons} from './support';

test.describe('opening the debugger @debugger', () => {
    test('the bug button opens it on the running game', async ({page}) => {
        await playInDebugger(page, {sourceCode: COUNTER});

        await expectText(page, 'Running');
        await expectConsoleText(page, 'READY');
    });

    test('the bug button works in landscape', async ({page}) => {
        await page.setViewportSize({width: 844, height: 390});

        await playInDebugger(page, {sourceCode: COUNTER});

        await expect(getButton(page, 'Frame')).toBeInViewport({ratio: 1});
    });

    test('closing it lets a stopped program play on', async ({page}) => {
        await debugFromStart(page, COUNTER);

        await pressButtons(page, 'Close the debugger');

        await expectConsoleText(page, 'READY');
    });

    test('an asset pack has no bug button', async ({page}) => {
        await playProgram(page, {...readExample('meadow-tiles'), kind: 'asset'});

        await expect(getConsoleScreen(page)).toBeVisible();
        await expect(getButton(page, 'Debug')).toBeHidden();
    });

    test('the Editor opens it at the first line', async ({page}) => {
        await createProgram(page, `' DEMO\n${COUNTER}`);

        await chooseEditorMenuItem(page, 'Debug');

        await expectText(page, 'Paused at line 2');
    });

    test("a breakpoint from the Editor's gutter follows an edit", async ({page}) => {
        await createProgram(page, 'A=1\nB=2\nC=3');
        await toggleBreakpoint(page, 3);
        await focusCode(page);
        await page.keyboard.press('Control+Home');
        await page.keyboard.press('Enter');
        await pressButtons(page, 'Hide keyboard');

        await chooseEditorMenuItem(page, 'Debug');
        await pressButtons(page, 'Continue');

        await expectText(page, 'Breakpoint at line 4');
    });

    test('a breakpoint from the debugger shows in the Editor', async ({page}) => {
        await createProgram(page, 'A=1\nB=2\nC=3');
        await chooseEditorMenuItem(page, 'Debug');

        await getSourceLine(page, 2).click();
        await pressButtons(page, 'Exit');

        await expect(getBreakpoints(page)).toHaveText(['2']);
    });

    test('the error sheet opens it on the failed call', async ({page}) => {
        await playProgram(page, {sourceCode: COUNTDOWN});

        await pressSheetButton(page, 'Debug');

        await expect(getGroup(page, 'Call stack')).toHaveText('SHAREline 8Main programline 3');
        await expect(getButton(page, 'PARTS 0')).toBeVisible();
    });

    test('an error leads to its line in the Editor', async ({page}) => {
        await playProgram(page, {sourceCode: COUNTDOWN});
        await pressSheetButton(page, 'Debug');

        await pressButtons(page, 'Edit');

        await expect(getActiveLine(page)).toContainText('PRINT COINS/PARTS');
    });
});

test.describe('playing in the debugger @debugger', () => {
    test('the compact pad drives a running game', async ({page}) => {
        await playInDebugger(page, {sourceCode: COUNTER});

        await holdButtons(page, ['Right']);

        await expect(page.getByRole('button', {name: /^X [1-9]/})).toBeAttached();
    });

    test('a button latches while stepping', async ({page}) => {
        await debugFromStart(page, COUNTER);

        await getButton(page, 'Right').tap();
        await pressButtons(page, 'Frame', 'Frame', 'Frame');
        await getButton(page, 'Right').tap();
        await pressButtons(page, 'Frame');

        await expect(getButton(page, 'N 4')).toBeAttached();
        await expect(getButton(page, 'X 2')).toBeAttached();
    });

    test('a touch reaches the small screen', async ({page}) => {
        await playInDebugger(page, {sourceCode: TOUCH_PRINTER});
        await getSourceLine(page, 4).click();

        await tapConsole(page, {x: 120, y: 30});
        await expectText(page, 'Breakpoint at line 4');
        await pressButtons(page, 'Line');

        await expectConsoleText(page, 'AT120');
    });

    test('a step over INPUT waits for the on-screen keyboard', async ({page}) => {
        await debugFromStart(page, GREETER);

        await pressButtons(page, 'Line');
        await getButton(page, 'Q').tap();
        await getButton(page, 'Enter').tap();

        await expectText(page, 'Paused at line 2');
        await expect(getButton(page, 'N$ "Q"')).toBeVisible();
    });
});
