import {MAX_SOURCE_BYTES} from 'core/program/limits';
import {createProgram, expectEditorText, focusCode, getActiveLine, getCodeField, pasteText} from '../support/editor';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {GAME_SOURCE, openSource, SOURCES_BY_SIZE} from './programs';

async function startTyping(page, sourceCode = '') {
    await openSource(page, sourceCode);
    await focusCode(page);
    await page.keyboard.press('ControlOrMeta+End');
}

function getSuggestions(page) {
    return page.getByRole('toolbar', {name: 'Suggestions'}).getByRole('button');
}

test.describe('typing', {tag: '@editor'}, () => {
    test('a tap in a new program starts typing', async ({page}) => {
        await createProgram(page);

        await getCodeField(page).tap();
        await getButton(page, 'Hide keyboard').waitFor();
        await page.keyboard.type('PRINT "HI"');

        await expectEditorText(page, 'PRINT "HI"');
    });

    test('the code has syntax colours', async ({page}) => {
        await openSource(page, 'TOP: PRINT "HI";ABS(1) \'NOTE');

        const tokens = getCodeField(page).locator('[class^=syntax-]');
        const colors = await tokens.evaluateAll((elements) => elements.map((element) => getComputedStyle(element).color));

        expect(new Set(colors).size).toBe(6);
    });

    test('the symbol bar types its nine symbols without scrolling', async ({page}) => {
        await startTyping(page);

        for (const symbol of ':"()=<>$#') {
            // Nine 44-point keys are wider than 390 points, so the screen's edge crops the last one.
            await expect(getButton(page, symbol)).toBeInViewport({ratio: 0.8});
            await getButton(page, symbol).tap();
        }

        await expectEditorText(page, ':"()=<>$#');
    });

    test('the symbol bar scrolls to more symbols and to cursor keys', async ({page}) => {
        await startTyping(page, 'X=23');

        await getButton(page, 'Cursor left').click();
        await getButton(page, '^').click();

        await expectEditorText(page, 'X=2^3');
    });

    test('blocks are indented as they are typed', async ({page}) => {
        await startTyping(page);

        await page.keyboard.type('DO\nIF X THEN\nCLS\nEND IF\nLOOP');

        await expectEditorText(page, 'DO\n  IF X THEN\n    CLS\n  END IF\nLOOP');
    });

    test('autocorrect is off', async ({page}) => {
        await startTyping(page);

        await expect(getCodeField(page)).toHaveAttribute('autocorrect', 'off');
        await expect(getCodeField(page)).toHaveAttribute('spellcheck', 'false');
    });

    test('smart quotes are typed as plain ones', async ({page}) => {
        await startTyping(page);

        await page.keyboard.type('PRINT “HI” ‘NOTE');

        await expectEditorText(page, 'PRINT "HI" \'NOTE');
    });

    test('the header undoes and redoes', async ({page}) => {
        await startTyping(page, 'CLS');
        await page.keyboard.insertText(' 1');

        await getButton(page, 'Undo').click();
        await expectEditorText(page, 'CLS');
        await getButton(page, 'Redo').click();

        await expectEditorText(page, 'CLS 1');
    });

    test('Hide keyboard brings the toolbar back', async ({page}) => {
        await startTyping(page);

        await getButton(page, 'Hide keyboard').tap();

        await expect(getButton(page, 'Share')).toBeVisible();
        await expect(getCodeField(page)).not.toBeFocused();
    });

    test('a paste past 256 KB is refused with a message', async ({page}) => {
        await startTyping(page, 'CLS');

        await pasteText(page, 'X'.repeat(MAX_SOURCE_BYTES - 2));

        await expect(page.getByText('A program holds up to 256 KB of code.')).toBeVisible();
        await expectEditorText(page, 'CLS');
    });

    // scripts/bench/editor.js measures the time. This checks its cause: the DOM does not grow with the text.
    for (const [size, sourceCode] of Object.entries(SOURCES_BY_SIZE)) {
        test(`typing in ${size} renders only a window of the text`, async ({page}) => {
            await startTyping(page, sourceCode);

            await page.keyboard.type('CLS');

            await expectEditorText(page, `${sourceCode}CLS`);
            expect(await getCodeField(page).locator('*').count()).toBeLessThan(1500);
            expect((await getCodeField(page).textContent()).length).toBeLessThan(10000);
        });
    }
});

test.describe('suggestions', {tag: '@editor'}, () => {
    test('a chip completes a command', async ({page}) => {
        await startTyping(page);
        await page.keyboard.type('loca');
        await expect(getSuggestions(page)).toHaveText(['LOCATE']);

        await getSuggestions(page).tap();

        await expectEditorText(page, 'LOCATE ');
    });

    // Android keyboards hold the current word as an IME composition.
    test('a chip replaces a word that the keyboard is still composing', async ({page, context}) => {
        await startTyping(page);
        const session = await context.newCDPSession(page);
        await session.send('Input.imeSetComposition', {text: 'loca', selectionStart: 4, selectionEnd: 4});

        await getButton(page, 'LOCATE').dispatchEvent('click');
        await page.getByTestId('active-parameter').waitFor();
        await page.keyboard.insertText('1');

        await expectEditorText(page, 'LOCATE 1');
    });

    for (const [typedText, expectedLabels] of [
        ['GOTO ', ['MAIN']],
        ['CALL ', ['RIPPLE', 'MOVE_HERO']],
        ['PRINT V', ['VY', 'VAL']],
    ]) {
        test(`"${typedText}" offers the program's own names`, async ({page}) => {
            await startTyping(page, GAME_SOURCE);

            await page.keyboard.type(typedText);

            await expect(getSuggestions(page)).toHaveText(expectedLabels);
        });
    }

    test('the hint marks the parameter at the cursor', async ({page}) => {
        await startTyping(page);

        await page.keyboard.type('BG COPY 0,0,');

        await expect(page.getByTestId('active-parameter')).toHaveText('width');
    });
});

test.describe('a physical keyboard', {tag: '@editor'}, () => {
    test('arrows move the cursor', async ({page}) => {
        await startTyping(page, 'CLS\nEND');

        await page.keyboard.press('ArrowUp');

        await expect(getActiveLine(page)).toHaveText('CLS');
    });

    test('Tab indents and Shift+Tab outdents', async ({page}) => {
        await startTyping(page, 'CLS');

        await page.keyboard.press('Tab');
        await page.keyboard.press('Tab');
        await page.keyboard.press('Shift+Tab');

        await expectEditorText(page, '  CLS');
    });

    test('one undo reverts the indentation of several lines', async ({page}) => {
        await startTyping(page, 'CLS\nEND');
        await page.keyboard.press('ControlOrMeta+a');
        await page.keyboard.press('Tab');
        await expectEditorText(page, '  CLS\n  END');

        await page.keyboard.press('ControlOrMeta+z');

        await expectEditorText(page, 'CLS\nEND');
    });

    test('Ctrl+/ toggles a comment', async ({page}) => {
        await startTyping(page, 'CLS');

        await page.keyboard.press('ControlOrMeta+/');

        await expectEditorText(page, "' CLS");
    });

    // Some systems report AltGr as Ctrl+Alt, and others as Alt alone.
    for (const {letter, symbol, ctrlKey} of [
        {letter: 'F', symbol: '[', ctrlKey: true},
        {letter: 'Q', symbol: '\\', ctrlKey: true},
        {letter: 'Q', symbol: '/', ctrlKey: true},
        {letter: 'L', symbol: '@', ctrlKey: false},
    ]) {
        test(`AltGr+${letter} types ${symbol} and fires no shortcut`, async ({page}) => {
            await startTyping(page, 'X=4');
            const keyInit = {key: symbol, keyCode: letter.charCodeAt(0), ctrlKey, altKey: true, modifierAltGraph: true, bubbles: true, cancelable: true};

            // Playwright has only the US layout, so this does what the browser does: it inserts the symbol unless keydown is cancelled.
            await getCodeField(page).evaluate(
                (content, init) => content.dispatchEvent(new KeyboardEvent('keydown', init)) && document.execCommand('insertText', false, init.key),
                keyInit,
            );

            await expectEditorText(page, `X=4${symbol}`);
        });
    }
});
