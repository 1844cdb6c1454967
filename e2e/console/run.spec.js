import {encodeProgramLink} from 'core/program/programLink';
import {expectConsoleText, getConsoleScreen, holdButtons, playProgram, readConsolePixels} from '../support/console';
import {createAndRunProgram, getActiveLine} from '../support/editor';
import {getProgramCards, receiveUrl} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {BUTTON_MONITOR, RUN_COUNTER} from './programs';

const FAILING_SOURCE = 'X=1\nIF X THEN\nPOKE 70000,1\nEND IF\nPRINT "UNREACHED"';

function setAppVisibility(page, visibilityState) {
    return page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', {value, configurable: true});
        document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
}

test.describe('a run @console', () => {
    test('continues at the new scale after a rotation', async ({page}) => {
        await playProgram(page, {sourceCode: BUTTON_MONITOR});
        await expectConsoleText(page, 'TAPS:0.');
        await getButton(page, 'A').tap();

        await page.setViewportSize({width: 932, height: 430});
        await expect(getConsoleScreen(page)).toHaveCSS('width', '480px');
        await getButton(page, 'A').tap();

        await expectConsoleText(page, 'TAPS:2.');
    });

    test('keeps a still picture through a rotation', async ({page}) => {
        await playProgram(page, {sourceCode: RUN_COUNTER});
        await expectConsoleText(page, 'RUN 1.');

        await page.setViewportSize({width: 932, height: 430});
        await expect(getConsoleScreen(page)).toHaveCSS('width', '480px');

        await expectConsoleText(page, 'RUN 1.');
    });

    test('is paused, with no button held, after a switch to another app', async ({page}) => {
        await playProgram(page, {sourceCode: BUTTON_MONITOR});
        await expectConsoleText(page, 'HELD:.');
        await holdButtons(page, ['A']);
        await page.keyboard.down('ArrowLeft');
        await expectConsoleText(page, 'HELD:LA.');

        await setAppVisibility(page, 'hidden');
        await setAppVisibility(page, 'visible');
        await pressSheetButton(page, 'Resume');

        await expectConsoleText(page, 'HELD:.\nTAPS:1.');
    });

    test('says that it has finished without covering its output', async ({page}) => {
        await playProgram(page, {sourceCode: 'TEXT 0,15,"LAST ROW"'});

        await expect(page.getByText('The program has finished.')).toBeVisible();

        await expectConsoleText(page, 'LAST ROW');
        expect((await readConsolePixels(page)).flat()).not.toContain(-1);
    });
});

test.describe('a runtime error @console', () => {
    test('shows its line between the neighbouring ones', async ({page}) => {
        await playProgram(page, {sourceCode: FAILING_SOURCE});

        await expect(page.getByRole('dialog')).toContainText('2IF X THEN3POKE 70000,14END IFGo to line');
    });

    test('is shown at its line in the Editor that ran it', async ({page}) => {
        await createAndRunProgram(page, FAILING_SOURCE);

        await pressSheetButton(page, 'Go to line');

        await expect(getActiveLine(page)).toHaveText('POKE 70000,1');
        await expect(getButton(page, /^Line 3: Illegal address/)).toBeVisible();
    });

    test('is shown at its line in a new Editor when it ran from the Library', async ({page}) => {
        await playProgram(page, {sourceCode: FAILING_SOURCE});

        await pressSheetButton(page, 'Go to line');

        await expect(getActiveLine(page)).toHaveText('POKE 70000,1');
        await expect(getButton(page, /^Line 3: Illegal address/)).toBeVisible();
    });
});

test.describe('with unsaved changes @console', () => {
    test.beforeEach(async ({page}) => {
        await playProgram(page, {sourceCode: `SYSTEM 1,1\n${RUN_COUNTER}`});
        await expectConsoleText(page, 'RUN 1.');
    });

    test('Exit can be called off', async ({page}) => {
        await getButton(page, 'Exit').tap();

        await pressSheetButton(page, 'Keep editing');

        await expectConsoleText(page, 'RUN 1.');
    });

    test('Exit from the pause menu leaves once it is confirmed', async ({page}) => {
        await getButton(page, 'Pause').tap();
        await pressSheetButton(page, 'Exit');

        await pressSheetButton(page, 'Discard');

        await expect(getProgramCards(page, 'Demo')).toBeVisible();
        await expect(page.getByRole('dialog')).toBeHidden();
    });

    test('Restart asks first', async ({page}) => {
        await getButton(page, 'Pause').tap();
        await pressSheetButton(page, 'Restart');

        await pressSheetButton(page, 'Discard');

        await expectConsoleText(page, 'RUN 2.');
    });

    test('an incoming link asks first', async ({page}) => {
        await receiveUrl(page, encodeProgramLink({name: 'Gift', sourceCode: 'END'}));

        await pressSheetButton(page, 'Discard');

        await expect(getProgramCards(page, 'Gift')).toBeVisible();
    });
});
