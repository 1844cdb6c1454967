import {expectConsoleText, getConsoleScreen} from '../support/console';
import {
    createAndRunProgram,
    createProgram,
    expectEditorText,
    focusCode,
    getActiveLine,
    getBreakpoints,
    getEditorFrame,
    runProgram,
    toggleBreakpoint,
} from '../support/editor';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {openSource} from './programs';

async function exitConsole(page) {
    await getConsoleScreen(page).waitFor();
    await getButton(page, 'Exit').first().click();
}

test.describe('errors', {tag: '@editor'}, () => {
    test('Run with an unterminated string shows the error and does not start', {tag: '@acceptance-02'}, async ({page}) => {
        await createProgram(page, 'CLS\nPRINT "HI\nEND');

        await runProgram(page);

        await expect(getActiveLine(page)).toHaveText('PRINT "HI');
        await expect(page.getByRole('alert')).toContainText('Line 2: Unterminated string');
        await expect(getConsoleScreen(page)).toHaveCount(0);
    });

    test('an error is marked while typing', async ({page}) => {
        await createProgram(page);
        await focusCode(page);

        await page.keyboard.type('PRNT 1');

        await expect(getEditorFrame(page).locator('.error-word')).toHaveText('PRNT');
        await expect(page.getByRole('alert')).toContainText(/Did you mean .?PRINT/);
    });

    test('a tap on an error puts the cursor at its column', async ({page}) => {
        await openSource(page, 'CLS\nRINT 1');

        await getButton(page, /^Line 2/).click();
        await getButton(page, 'Hide keyboard').waitFor();
        await page.keyboard.type('P');

        await expectEditorText(page, 'CLS\nPRINT 1');
    });

    test('a fixed error disappears', async ({page}) => {
        await openSource(page, 'CLS\nLOOP');
        await getButton(page, /^Line 2/).waitFor();

        await focusCode(page);
        await page.keyboard.type('DO: ');

        await expect(getButton(page, /^Line \d/)).toHaveCount(0);
    });
});

test.describe('running', {tag: '@editor'}, () => {
    test('Ctrl+R runs the text that was just typed', async ({page}) => {
        await createProgram(page);
        await focusCode(page);

        await page.keyboard.type('PRINT 6*7');
        await page.keyboard.press('ControlOrMeta+r');

        await expectConsoleText(page, '42');
    });

    test('typing continues at the cursor after a run with Ctrl+R', async ({page}) => {
        await openSource(page, 'PRINT 1\nEND');
        await focusCode(page);
        await page.keyboard.press('End');

        await page.keyboard.press('ControlOrMeta+r');
        await exitConsole(page);
        await getButton(page, 'Hide keyboard').waitFor();
        await page.keyboard.type('2');

        await expectEditorText(page, 'PRINT 12\nEND');
    });

    test('the undo history survives a run', async ({page}) => {
        await createAndRunProgram(page, 'PRINT 1');
        await exitConsole(page);

        await focusCode(page);
        await getButton(page, 'Undo').click();

        await expectEditorText(page, '');
    });

    test('breakpoints survive a run', async ({page}) => {
        await openSource(page, 'END\nCLS');
        await toggleBreakpoint(page, 2);

        await runProgram(page);
        await exitConsole(page);

        await expect(getBreakpoints(page)).toHaveText(['2']);
    });

    test('"Go to line" after a runtime error shows the line', async ({page}) => {
        await openSource(page, `${'X=1\n'.repeat(200)}POKE 70000,1`);
        await runProgram(page);

        await pressSheetButton(page, 'Go to line');

        await expect(getActiveLine(page)).toHaveText('POKE 70000,1');
        await expect(getActiveLine(page)).toBeInViewport();
    });

    test('a program reads the entries of the .nx file that it was pasted from', async ({page}) => {
        await createAndRunProgram(page, 'PRINT PEEK(ROM(5))\n#5:LEVEL\n7B\n');

        await expectConsoleText(page, '123');
    });
});
