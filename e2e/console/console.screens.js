import {expectConsoleText, holdButtons, playProgram, tapConsole, waitForTicks} from '../support/console';
import {setFileWritesFailing} from '../support/device';
import {readExample, receiveProgram, waitForImportToastToClose} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {RUN_COUNTER} from './programs';

async function playAfterToast(page, fields) {
    await playProgram(page, fields);
    await waitForImportToastToClose(page);
}

test('play and pause @layout', async ({page, captureScreen}) => {
    await playAfterToast(page, readExample('hop-hill'));
    await getButton(page, 'A').tap();
    await waitForTicks(page, 150);
    await captureScreen('console-playing');

    const touch = await holdButtons(page, ['Right', 'A']);
    await captureScreen('console-pressed');
    await touch.release();

    await getButton(page, 'Pause').click();
    await expect(getButton(page, 'Resume')).toBeInViewport();
    await captureScreen('console-pause-menu');
});

test('a shooter', async ({page, captureScreen}) => {
    await playAfterToast(page, readExample('star-patrol'));
    await getButton(page, 'A').tap();
    await waitForTicks(page, 240);
    await captureScreen('console-shooter');
});

test('keyboard @layout', async ({page, captureScreen}) => {
    await playAfterToast(page, readExample('the-lighthouse'));
    await getButton(page, 'Enter').tap();
    await waitForTicks(page, 180);
    await page.keyboard.type('go n');
    await waitForTicks(page, 20);
    await captureScreen('console-keyboard');
});

test('keyboard hint @layout', async ({page, captureScreen}) => {
    await playAfterToast(page, {name: 'Tiny Crypt', sourceCode: 'INPUT "YOUR NAME? ";N$\nREPEAT\nWAIT VBL\nUNTIL BUTTON(0)'});
    await getButton(page, 'Symbols').tap();
    await getButton(page, 'Enter').tap();
    await expect(page.getByText(/KEYBOARD OFF/)).toBeVisible();
    await captureScreen('console-keyboard-hint');
});

test('touchscreen @layout', async ({page, captureScreen}) => {
    await playAfterToast(page, readExample('brick-out'));
    await tapConsole(page, {x: 80, y: 100});
    await waitForTicks(page, 90);
    await captureScreen('console-touchscreen');
});

test('load failure', async ({page, captureScreen}) => {
    await receiveProgram(page, readExample('hop-hill'));
    await waitForImportToastToClose(page);
    await page.evaluate(() => (window.shouldFailFileReads = true));
    await getButton(page, 'Play Hop Hill').click();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen('console-load-failed');
});

test('finished and self-paused programs @layout', async ({page, captureScreen}) => {
    await playAfterToast(page, {name: 'The Incredibly Long Adventures of Wilbur', sourceCode: 'PRINT "HI"\nPAUSE\nPRINT "BYE"'});
    await expectConsoleText(page, 'HI');
    await captureScreen('console-start-button');

    await getButton(page, 'Start').click();
    await expectConsoleText(page, 'BYE');
    await captureScreen('console-finished');
});

test('runtime error @layout', async ({page, captureScreen}) => {
    await playAfterToast(page, {name: 'Tiny Crypt', sourceCode: 'PRINT "FLOOR 2"\nIF NOT BUTTON(0) THEN\n  POKE 70000,1\nEND IF'});
    await expect(getButton(page, 'Go to line')).toBeInViewport();
    await captureScreen('console-error');

    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen('console-error-dismissed');
});

test('questions', async ({page, captureScreen}) => {
    await playAfterToast(page, {name: 'Room Maker', sourceCode: `SYSTEM 1,1\n${RUN_COUNTER}`});
    await expectConsoleText(page, 'RUN 1');
    await getButton(page, 'Exit').click();
    await expect(getButton(page, 'Discard')).toBeInViewport();
    await captureScreen('console-discard');

    await pressSheetButton(page, 'Keep editing');
    await getButton(page, 'Pause').click();
    await pressSheetButton(page, 'Reset saved progress');
    await expect(getButton(page, 'Reset')).toBeInViewport();
    await captureScreen('console-reset');
});

test('failed saves', async ({page, captureScreen}) => {
    const waitForTap = 'REPEAT\nWAIT VBL\nUNTIL BUTTON TAP(0)';
    await playAfterToast(page, {name: 'Room Maker', sourceCode: `PRINT "ROOM 1"\nFOR F=4 TO 6\n${waitForTap}\nSAVE F,"",0,30000\nNEXT F`});
    await setFileWritesFailing(page, true);
    await getButton(page, 'A').tap();
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen('console-write-failed');

    await getButton(page, 'A').tap();
    await expect(page.getByText(/disk is full/)).toBeVisible();
    await captureScreen('console-disk-full');
});

test('compile error', async ({page, captureScreen}) => {
    await playAfterToast(page, {name: 'Hello', sourceCode: 'CLS\nPRINT "HI'});
    await expect(getButton(page, 'Go to line')).toBeInViewport();
    await captureScreen('console-compile-error');
});
