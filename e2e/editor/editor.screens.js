import {blockFileReads, setFileWritesFailing} from '../support/device';
import {chooseEditorMenuItem, createProgram, getCodeField, pasteText, toggleBreakpoint} from '../support/editor';
import {getProgramCards, receiveProgram, waitForImportToastToClose} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {openApp, test} from '../support/test';
import {GAME_SOURCE, openExampleSource, openSource} from './programs';

const ORIGIN = {originId: '7b0c2f6e-52a1-4c58-9d0e-3f1a6b8c9d20', originTitle: 'Hill Runner', originHandle: 'test_author'};

async function openGame(page, sourceCode = GAME_SOURCE, fields = ORIGIN) {
    await openSource(page, sourceCode, fields);
    await waitForImportToastToClose(page);
}

// The preview has no on-screen keyboard, so the viewport shrinks by about the height of one.
function reserveKeyboardSpace(page) {
    const {width, height} = page.viewportSize();
    return page.setViewportSize({width, height: Math.round(height * 0.6)});
}

// Runs in the preview, whose file system is an IndexedDB store.
async function truncateStoredFiles() {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const transaction = (await getResult(indexedDB.open('dotcade-files'))).transaction('files', 'readwrite');
    const files = transaction.objectStore('files');
    (await getResult(files.getAllKeys())).forEach((filePath) => files.put(new Uint8Array(0), filePath));
    await new Promise((resolve) => (transaction.oncomplete = resolve));
}

test('an error and a breakpoint', {tag: '@layout'}, async ({page, captureScreen}) => {
    await openGame(page, GAME_SOURCE.replace('"SCORE"', '"SCORE'));
    await toggleBreakpoint(page, 5);
    await getButton(page, /^Line 16/).waitFor();
    await captureScreen('editor-error');

    await getButton(page, /^Line 16/).click();
    await reserveKeyboardSpace(page);
    await captureScreen('editor-typing-error');
});

test('typing', {tag: '@layout'}, async ({page, captureScreen}) => {
    await openGame(page, GAME_SOURCE.replace('SPRITE 0,X,Y,1', ''));
    await getCodeField(page).locator('.cm-line').nth(14).click();
    await reserveKeyboardSpace(page);
    await page.keyboard.type('SPR');
    await getButton(page, 'SPRITE OFF').waitFor();
    await page.getByText('Saved', {exact: true}).waitFor();
    await captureScreen('editor-completions');

    await page.keyboard.type('ITE 0,X,');
    await page.getByTestId('active-parameter').waitFor();
    await captureScreen('editor-hint');
});

test('find and replace', {tag: '@layout'}, async ({page, captureScreen}) => {
    await openGame(page);
    await getButton(page, 'Find').click();
    await reserveKeyboardSpace(page);
    await page.getByRole('textbox', {name: 'Find'}).fill('VY');
    await getButton(page, 'Next match').click();
    await page.getByText(/^2 of/).waitFor();
    await captureScreen('editor-find');
});

test('sheets', {tag: '@layout'}, async ({page, captureScreen}) => {
    await openGame(page);
    await getButton(page, 'Outline').click();
    await captureScreen('editor-outline');

    await pressSheetButton(page, /^MAIN/);
    await chooseEditorMenuItem(page, 'Go to line');
    await page.getByRole('textbox', {name: 'Line number'}).fill('99');
    await pressSheetButton(page, 'Go');
    await captureScreen('editor-go-to-line');

    await pressSheetButton(page, 'Cancel');
    await getButton(page, 'More').click();
    await captureScreen('editor-menu');
});

test('a new program', async ({page, captureScreen}) => {
    await createProgram(page);
    await captureScreen('editor-empty');

    await getButton(page, 'Outline').click();
    await captureScreen('editor-outline-empty');
});

test('a pasted .nx file', async ({page, captureScreen}) => {
    await openGame(page, '', {dataDisk: [{index: 2, comment: 'HERO', bytes: Uint8Array.of(1)}]});
    await pasteText(page, 'SPRITE 0,76,60,1\n\n#1:PALETTES\n053F2F00\n\n#2:HERO\n3C7EDBFFFFDB663C\n');
    await getButton(page, 'Move to disk').waitFor();
    await captureScreen('editor-move-entries');
});

test('a failed save and the longest names', {tag: '@layout'}, async ({page, captureScreen}) => {
    const name = 'The Wonderful Adventures of a Hopping Ox';
    await openGame(page, GAME_SOURCE.replace(/ {2}/g, '\t'), {...ORIGIN, name, originTitle: name});
    await setFileWritesFailing(page, true);
    await pasteText(page, "' LEVEL 2\n");
    await getButton(page, 'Try again').waitFor();
    await captureScreen('editor-save-failed');

    await getButton(page, 'Back').click();
    await getButton(page, 'Leave').waitFor();
    await captureScreen('editor-leave');
});

test('a read-only program', {tag: '@layout'}, async ({page, captureScreen}) => {
    await openExampleSource(page);
    await captureScreen('editor-read-only');
});

test('a program that is loading', async ({page, captureScreen}) => {
    await receiveProgram(page, {name: 'Hop Hill'});
    await waitForImportToastToClose(page);
    await blockFileReads(page);
    await getProgramCards(page).getByText('Hop Hill').click();
    await page.getByText('Opening…').waitFor();
    await captureScreen('editor-loading');
});

test('a program whose files are damaged', async ({page, captureScreen}) => {
    await receiveProgram(page, {name: 'Hop Hill'});
    await page.evaluate(truncateStoredFiles);
    await openApp(page);
    await getProgramCards(page).getByText('Hop Hill').click();
    await getButton(page, 'Try again').waitFor();
    await captureScreen('editor-load-failed');
});
