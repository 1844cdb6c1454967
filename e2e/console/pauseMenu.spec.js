import {Emulator} from 'core/emulator/Emulator';
import {encodeFramePng} from 'core/image/png';
import {convertFrameToRgba} from 'core/machine/frame';
import {expectConsoleText, playProgram} from '../support/console';
import {receiveSharedFile} from '../support/device';
import {chooseProgramAction, getProgramCards} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {RUN_COUNTER} from './programs';

const TWO_SCENES = 'PRINT "ONE"\nREPEAT\nWAIT VBL\nUNTIL BUTTON(0)\nPRINT "TWO"';

function renderFrame(sourceCode) {
    const emulator = new Emulator({sourceCode});
    emulator.runFrame();
    return emulator.frame;
}

async function readImageRgba(image) {
    await image.decode();
    const context = new OffscreenCanvas(160, 128).getContext('2d');
    context.imageSmoothingEnabled = false;
    context.drawImage(image, 0, 0, 160, 128);
    return context.getImageData(0, 0, 160, 128).data.join();
}

async function expectThumbnail(page, sourceCode) {
    const expectedRgba = convertFrameToRgba(renderFrame(sourceCode)).join();
    const image = getProgramCards(page, 'Demo').locator('img');
    await expect.poll(async () => (await image.evaluate(readImageRgba)) === expectedRgba).toBe(true);
}

test.describe('the pause menu @console', () => {
    test('opens and closes with Escape', async ({page}) => {
        await playProgram(page, {sourceCode: TWO_SCENES});
        await expectConsoleText(page, 'ONE');

        await page.keyboard.press('Escape');
        await expect(getButton(page, 'Resume')).toBeInViewport();
        await page.keyboard.press('Escape');

        await expectConsoleText(page, 'ONE');
    });

    test('shares the last seconds as a GIF', async ({page}) => {
        await playProgram(page, {sourceCode: TWO_SCENES});
        await expectConsoleText(page, 'ONE');
        await getButton(page, 'Pause').tap();

        const {fileName, bytes} = await receiveSharedFile(page, getButton(page, 'Share the last 8 seconds as a GIF'));

        expect([fileName, bytes.toString('latin1', 0, 6)]).toEqual(['Demo.gif', 'GIF89a']);
    });

    test('sets a thumbnail that the rest of the run does not replace', async ({page}) => {
        await playProgram(page, {sourceCode: TWO_SCENES});
        await expectConsoleText(page, 'ONE');
        await getButton(page, 'Pause').tap();

        await pressSheetButton(page, 'Use this frame as thumbnail');
        await pressSheetButton(page, 'Resume');
        await getButton(page, 'A').tap();
        await expectConsoleText(page, 'TWO');
        await getButton(page, 'Exit').tap();

        await expectThumbnail(page, 'PRINT "ONE"');
    });

    test('resets the persistent RAM of an earlier launch', async ({page}) => {
        await playProgram(page, {sourceCode: RUN_COUNTER});
        await expectConsoleText(page, 'RUN 1.');
        await getButton(page, 'Exit').tap();
        await chooseProgramAction(page, 'Demo', 'Play');
        await expectConsoleText(page, 'RUN 2.');

        await getButton(page, 'Pause').tap();
        await pressSheetButton(page, 'Reset saved progress');
        await pressSheetButton(page, 'Reset');

        await expectConsoleText(page, 'RUN 1.');
    });
});

test('the camera button shares the frame at four times its size @console', async ({page}) => {
    await playProgram(page, {sourceCode: TWO_SCENES});
    await expectConsoleText(page, 'ONE');

    const file = await receiveSharedFile(page, getButton(page, 'Share a screenshot'));

    expect(file).toEqual({fileName: 'Demo.png', bytes: Buffer.from(encodeFramePng(renderFrame('PRINT "ONE"'), 4))});
});

test('a run gives its program a thumbnail @console', async ({page}) => {
    await playProgram(page, {sourceCode: TWO_SCENES});
    await expectConsoleText(page, 'ONE');

    await getButton(page, 'Exit').tap();

    await expectThumbnail(page, 'PRINT "ONE"');
});
