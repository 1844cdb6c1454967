import {expectConsolePixel, expectConsoleText, getConsoleScreen, readConsolePixels} from '../support/console';
import {createAndRunProgram, createProgram, focusCode, getCodeField, runProgram} from '../support/editor';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {MOVING_SPRITE, SPRITE_COLOR} from './programs';

// A vertical stripe at x = 80, which the raster handler shifts by a sine of the line number.
const WAVY_STRIPE = `FILL $8010,8,255
PALETTE 0,0,${SPRITE_COLOR},,
BG FILL 10,0 TO 10,15 CHAR 1
ON RASTER CALL RIPPLE
DO
WAIT VBL
LOOP
SUB RIPPLE
SCROLL 0,INT(SIN(RASTER/10)*8+8),0
END SUB`;

test('a new program prints HI @acceptance-01', async ({page}) => {
    await expect(page.getByText('No programs yet')).toBeVisible();
    await createProgram(page);
    await focusCode(page);
    await page.keyboard.type('PRINT "HI"');

    await runProgram(page);

    await expectConsoleText(page, /^HI$/);
});

test('a loop without WAIT can be paused and left @acceptance-03', async ({page}) => {
    await createAndRunProgram(page, 'DO: LOOP');

    await getButton(page, 'Pause').tap();
    await expect(page.getByRole('heading', {name: 'Paused'})).toBeVisible();
    await pressSheetButton(page, 'Exit');

    await expect(getConsoleScreen(page)).toBeHidden();
    await expect(getCodeField(page)).toHaveText('DO: LOOP');
});

test('a raster handler bends the background @acceptance-05', async ({page}) => {
    const expectedEdges = Array.from({length: 128}, (_, line) => 80 - Math.floor(Math.sin(line / 10) * 8 + 8));

    await createAndRunProgram(page, WAVY_STRIPE);

    await expect.poll(async () => (await readConsolePixels(page)).map((row) => row.indexOf(SPRITE_COLOR))).toEqual(expectedEdges);
});

test('POKE 70000,1 is an illegal address @acceptance-06', async ({page}) => {
    await createAndRunProgram(page, 'POKE 70000,1');

    const sheet = page.getByRole('dialog');
    await expect(sheet.getByRole('heading', {name: 'Illegal address'})).toBeVisible();
    await expect(sheet).toContainText('Line 1:');
});

test('the arrow keys move a sprite as the d-pad does @acceptance-07', async ({page}) => {
    const directions = ['Right', 'Right', 'Down', 'Down', 'Down', 'Left', 'Up'];
    await createAndRunProgram(page, MOVING_SPRITE);
    await expectConsolePixel(page, {x: 40, y: 40}, SPRITE_COLOR);

    for (const direction of directions) {
        await getButton(page, direction).tap();
    }
    await expectConsolePixel(page, {x: 48, y: 56}, SPRITE_COLOR);
    for (const direction of directions) {
        await page.keyboard.press(`Arrow${direction}`);
    }

    await expectConsolePixel(page, {x: 56, y: 72}, SPRITE_COLOR);
});
