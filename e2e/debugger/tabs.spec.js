import {decode} from 'fast-png';
import {expectConsolePixel, expectConsoleText} from '../support/console';
import {getButton, selectTab} from '../support/locators';
import {expect, test} from '../support/test';
import {COUNTDOWN, COUNTER, LAYERS, SLOW_HANDLERS} from './programs';
import {debugFromStart, expectText, getGroup, getSourceLine, playInDebugger, pressButtons, selectChip} from './support';

test.describe('Code @debugger', () => {
    test('stops at a breakpoint and steps into a SUB', async ({page}) => {
        await debugFromStart(page, COUNTER);

        await getSourceLine(page, 8).click();
        await pressButtons(page, 'Continue', 'Line');

        await expect(getGroup(page, 'Call stack')).toHaveText('ADVANCEline 17Main programline 8');
        await expect(getSourceLine(page, 17)).toBeInViewport();
        await expect(getButton(page, 'AMOUNT 1')).toBeVisible();
    });

    test('steps over a SUB', async ({page}) => {
        await debugFromStart(page, COUNTER);

        await getSourceLine(page, 8).click();
        await pressButtons(page, 'Continue', 'Over');

        await expectText(page, 'Paused at line 9');
    });

    test('stops in a raster handler on each scanline', async ({page}) => {
        await debugFromStart(page, SLOW_HANDLERS);

        await getSourceLine(page, 15).click();
        await pressButtons(page, 'Continue', 'Continue');

        await expect(getGroup(page, 'Call stack')).toContainText('SHADEline 15 · scanline 1');
    });

    test('finds an element of a large array', async ({page}) => {
        await playInDebugger(page, {sourceCode: COUNTER});

        await pressButtons(page, 'Show all variables');
        await page.getByRole('button', {name: /^GRID\(2,999\)/}).click();
        await page.getByRole('searchbox').fill('2,500');

        await expect(page.getByRole('dialog').getByText('77', {exact: true})).toBeInViewport();
    });

    test('follows a jump through a long program without rendering all of it', async ({page}) => {
        await debugFromStart(page, `GOTO LAST\n${'A=1\n'.repeat(5000)}LAST:\nDO: WAIT VBL: LOOP`);

        await pressButtons(page, 'Line');

        await expect(getSourceLine(page, 5003)).toBeInViewport();
        expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
    });
});

test.describe('Timing @debugger', () => {
    test.beforeEach(async ({page}) => {
        await playInDebugger(page, {sourceCode: SLOW_HANDLERS});
        await selectTab(page, 'Timing');
    });

    test('shows the frames and scanlines that overran', async ({page}) => {
        await expect(page.getByRole('img', {name: /^\d+ recent frames ran out of cycles/})).toBeVisible();
        await expectText(page, /^40–42 overran in frame/);
    });

    test('leads from a costly SUB to its source', async ({page}) => {
        await expect(page.getByRole('button', {name: /^SUB CLEAR_ALL/})).toBeAttached();
        await pressButtons(page, 'Pause');

        await page.getByRole('button', {name: /^SUB CLEAR_ALL/}).click();

        await expect(getSourceLine(page, 18)).toBeInViewport();
    });
});

test.describe('Video @debugger', () => {
    test.beforeEach(async ({page}) => {
        await playInDebugger(page, {sourceCode: LAYERS});
        await selectTab(page, 'Video');
    });

    test('draws a sprite in its palette', async ({page}) => {
        await selectChip(page, 'Sprites');

        async function readSpriteColor() {
            const {data, width, channels} = decode(await page.getByRole('img', {name: 'All 64 sprites'}).screenshot());
            const offset = (Math.round(width / 16) * width + Math.round((5.5 * width) / 8)) * channels;
            return [...data.subarray(offset, offset + 3)];
        }
        await expect.poll(readSpriteColor).toEqual([255, 0, 0]);
    });

    test('describes a tapped cell', async ({page}) => {
        await selectChip(page, 'BG 0');
        const picture = page.getByRole('img', {name: 'All of background 0'});
        const cellSide = (await picture.boundingBox()).width / 32;

        await picture.tap({position: {x: 1.5 * cellSide, y: 2.5 * cellSide}});

        await expect(getGroup(page, 'Cell 1,2')).toContainText('Character232');
    });

    test('hides a layer of a paused game', async ({page}) => {
        await expectConsolePixel(page, {x: 84, y: 64}, 48);
        await pressButtons(page, 'Pause');

        await selectChip(page, 'Sprites');
        await page.getByRole('switch', {name: 'Show Sprites on the screen'}).click();

        await expectConsolePixel(page, {x: 84, y: 64}, 5);
    });

    test('lists the palettes', async ({page}) => {
        await selectChip(page, 'Palettes');

        await expect(page.getByRole('img', {name: 'Palette 1: colours 0, 56, 52, 48'})).toBeVisible();
    });
});

test.describe('Memory @debugger', () => {
    test.beforeEach(async ({page}) => {
        await debugFromStart(page, COUNTER);
        await selectTab(page, 'Memory');
    });

    test('shows what a step changed', async ({page}) => {
        await pressButtons(page, 'Frame', 'Frame', '$A001 02');

        await expect(page.getByTestId('selected-byte')).toHaveText('$A001Working RAMwas 12');
    });

    test('goes to an address and names its register', async ({page}) => {
        await pressButtons(page, 'Go to');
        await page.getByRole('textbox', {name: 'Address'}).fill('ff20');
        await pressButtons(page, 'Go');

        await expect(getButton(page, '$FF20 07')).toBeInViewport();
        await expect(page.getByTestId('selected-byte')).toContainText('Video · display flags');
    });

    test('explains an address that does not exist', async ({page}) => {
        await pressButtons(page, 'Go to');
        await page.getByRole('textbox', {name: 'Address'}).fill('70000');
        await pressButtons(page, 'Go');

        await expectText(page, 'Enter an address from $0000 to $FFFF.');
    });
});

test.describe('Log @debugger', () => {
    test.beforeEach(async ({page}) => {
        await debugFromStart(page, COUNTER);
        await selectTab(page, 'Log');
        await pressButtons(page, 'Frame', 'Frame');
    });

    test('leads from a message to its line', async ({page}) => {
        await pressButtons(page, 'N IS 2 Frame 1 · line 12');

        await expect(getSourceLine(page, 12)).toBeInViewport();
    });

    test('can be cleared', async ({page}) => {
        await pressButtons(page, 'Clear');

        await expectText(page, 'No messages yet');
    });
});

test.describe('Rewind @debugger', () => {
    test('scrubs a running game back and goes on from there', async ({page}) => {
        await playInDebugger(page, {sourceCode: COUNTER});
        const readFrame = async () => Number((await page.getByText(/^Frame \d/).innerText()).replace(/\D/g, ''));
        const firstFrame = await readFrame();
        await expect.poll(readFrame).toBeGreaterThan(firstFrame + 120);
        const {x, y, width, height} = await page.getByRole('slider', {name: 'Rewind'}).boundingBox();

        await page.mouse.move(x + width - 10, y + height / 2);
        await page.mouse.down();
        await page.mouse.move(x + width / 4, y + height / 2, {steps: 4});
        await page.mouse.up();
        await expectText(page, /^Rewound/);
        await pressButtons(page, 'Frame');

        await expectConsoleText(page, String(await readFrame()).padStart(5, '0'));
    });

    test('steps back from an error to the frame before it', async ({page}) => {
        await debugFromStart(page, `GAMEPAD 1\nREPEAT: WAIT VBL: UNTIL BUTTON(0)\n${COUNTDOWN}`);
        await getButton(page, 'A').tap();
        await pressButtons(page, 'Continue');
        await expectText(page, 'Error on line 10');

        await pressButtons(page, 'Back one frame');

        await expect(getButton(page, 'LIVES 1')).toBeVisible();
    });
});
