import {expectConsoleText, getConsoleScreen, locateButton, playProgram, startTouches} from '../support/console';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {TWO_QUESTIONS} from './programs';

async function tapKeys(page, names) {
    for (const name of names) {
        await getButton(page, name).tap();
    }
}

test.describe('INPUT @console', () => {
    test.beforeEach(async ({page}) => {
        await playProgram(page, {sourceCode: TWO_QUESTIONS});
        await expectConsoleText(page, 'NAME?');
    });

    test('takes letters, symbols and Backspace from the keyboard panel', async ({page}) => {
        await tapKeys(page, ['A', 'X', 'Backspace', 'L', 'Symbols', '!', 'Enter']);

        await expectConsoleText(page, 'NAME?AL!\nTOWN?');
    });

    test('takes a second key while the first is still down', async ({page}) => {
        await startTouches(page, [await locateButton(page, 'O'), await locateButton(page, 'K')]);

        await expectConsoleText(page, /NAME\?(OK|KO)/);
    });

    test('loses none of the keys that are typed quickly across two questions', async ({page}) => {
        await page.keyboard.type('Zoe X\nOslo\n');

        await expectConsoleText(page, 'ZOE X OF OSLO');
    });

    test('brings back a dismissed panel at the next question', async ({page}) => {
        await getButton(page, 'Hide keyboard').tap();
        await expect(getButton(page, 'Enter')).toBeHidden();

        await page.keyboard.press('Enter');

        await expect(getButton(page, 'Enter')).toBeVisible();
    });

    test('lets the user drag the panel away and ask for it again', async ({page}) => {
        const handle = await locateButton(page, 'Hide keyboard');
        const touch = await startTouches(page, [handle]);
        await touch.moveTo([{...handle, y: handle.y + 60}]);
        await touch.release();

        await getButton(page, 'Show keyboard').click();
        await tapKeys(page, ['Q']);

        await expectConsoleText(page, 'NAME?Q');
    });

    test('shows the panel beside the whole screen in landscape', async ({page}) => {
        await page.setViewportSize({width: 844, height: 390});
        await expect(getButton(page, 'Space')).toHaveCount(2);

        await tapKeys(page, ['Q', 'P']);

        await expectConsoleText(page, 'NAME?QP');
        await expect(getConsoleScreen(page)).toBeInViewport({ratio: 1});
    });
});

test('a hint names KEYBOARD OFF when a program reads the gamepad after INPUT @console', async ({page}) => {
    await playProgram(page, {sourceCode: 'INPUT N$\nREPEAT\nWAIT VBL\nUNTIL BUTTON(0)'});

    await getButton(page, 'Enter').tap();

    await expect(page.getByText(/KEYBOARD OFF/)).toBeVisible();
});
