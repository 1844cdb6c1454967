import {dragOnConsole, expectConsoleText, holdButtons, locateButton, locateConsolePixel, playProgram, startTouches} from '../support/console';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {BUTTON_MONITOR, TOUCH_MONITOR} from './programs';

async function locateMidpoint(page, firstName, secondName) {
    const [first, second] = [await locateButton(page, firstName), await locateButton(page, secondName)];
    return {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2};
}

test.describe('the gamepad @console', () => {
    test.beforeEach(async ({page}) => {
        await playProgram(page, {sourceCode: BUTTON_MONITOR});
        await expectConsoleText(page, 'HELD:.');
    });

    test('takes a direction, A and B at the same time', async ({page}) => {
        const touch = await holdButtons(page, ['Left', 'A', 'B']);
        await expectConsoleText(page, 'HELD:LAB.');

        await touch.release();

        await expectConsoleText(page, 'HELD:.');
    });

    test('follows a thumb that slides through a diagonal', async ({page}) => {
        const touch = await holdButtons(page, ['Up']);
        await expectConsoleText(page, 'HELD:U.');

        await touch.moveTo([await locateMidpoint(page, 'Up', 'Right')]);
        await expectConsoleText(page, 'HELD:UR.');
        await touch.moveTo([await locateButton(page, 'Right')]);

        await expectConsoleText(page, 'HELD:R.');
    });

    test('presses A and B with one thumb between them', async ({page}) => {
        await startTouches(page, [await locateMidpoint(page, 'A', 'B')]);

        await expectConsoleText(page, 'HELD:AB.');
    });

    test('registers every tap, however short', async ({page}) => {
        const {x, y} = await locateButton(page, 'A');

        for (let index = 0; index < 5; index++) {
            await page.touchscreen.tap(x, y);
        }

        await expectConsoleText(page, 'TAPS:5.');
    });

    test('releases a direction when the system cancels the touch', async ({page}) => {
        const touch = await holdButtons(page, ['Down']);
        await expectConsoleText(page, 'HELD:D.');

        await touch.cancel();

        await expectConsoleText(page, 'HELD:.');
    });

    test('holds A and B for as long as Z and X are down', async ({page}) => {
        await page.keyboard.down('z');
        await page.keyboard.down('x');
        await expectConsoleText(page, 'HELD:AB.');

        await page.keyboard.up('z');

        await expectConsoleText(page, 'HELD:B.');
    });
});

test.describe('the touchscreen @console', () => {
    test('maps a drag to exact pixels, from corner to corner', async ({page}) => {
        await playProgram(page, {sourceCode: TOUCH_MONITOR});
        await expectConsoleText(page, 'TOUCH ME');

        await dragOnConsole(page, [
            {x: 1, y: 126},
            {x: 158, y: 1},
        ]);

        await expectConsoleText(page, 'FROM 1,126.\nTO 158,1.');
    });

    test('replaces the gamepad of a program that uses no gamepad', async ({page}) => {
        await playProgram(page, {sourceCode: TOUCH_MONITOR});

        await expect(getButton(page, 'Up')).toBeHidden();
        await expect(getButton(page, 'Pause')).toBeVisible();
    });

    test('works together with the gamepad of a program that uses both', async ({page}) => {
        await playProgram(page, {sourceCode: 'PRINT "READY"\nREPEAT\nWAIT VBL\nUNTIL TOUCH AND BUTTON(0,0)\nPRINT "BOTH"'});
        await expectConsoleText(page, 'READY');

        await startTouches(page, [await locateButton(page, 'A'), await locateConsolePixel(page, {x: 80, y: 64})]);

        await expectConsoleText(page, 'BOTH');
    });
});

test('Start continues a program that has paused itself @console', async ({page}) => {
    await playProgram(page, {sourceCode: 'PRINT "ONE"\nPAUSE\nPRINT "TWO"'});
    await expectConsoleText(page, /^ONE$/);

    await getButton(page, 'Start').tap();

    await expectConsoleText(page, 'TWO');
});
