import {setFileWritesFailing} from '../support/device';
import {chooseProgramAction, getProgramCards, receiveProgram} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';

async function deleteProgram(page, name) {
    await chooseProgramAction(page, name, 'Delete');
    await getButton(page.getByRole('dialog', {name: `Delete ${name}?`}), 'Delete').click();
}

async function openRecentlyDeleted(page) {
    await getButton(page, 'Library menu').click();
    await pressSheetButton(page, /^Recently deleted/);
}

async function submitName(page, programName, name) {
    await chooseProgramAction(page, programName, 'Rename');
    await page.getByRole('textbox', {name: 'Name'}).fill(name);
    await pressSheetButton(page, 'Save');
}

test('a fresh Library is empty and offers New and Browse Gallery @library', async ({page}) => {
    await expect(page.getByText('No programs yet')).toBeVisible();
    await expect(getButton(page, 'New')).toBeVisible();
    await expect(getButton(page, 'Browse Gallery')).toBeVisible();
});

test.describe('with one program @library', () => {
    test.beforeEach(({page}) => receiveProgram(page, {name: 'Maze', sourceCode: 'PRINT "MAZE"'}));

    test('the card shows the date and the sync state', async ({page}) => {
        await expect(getProgramCards(page)).toHaveAccessibleName('Maze Just now On this device only');
    });

    test('the program survives a restart', async ({page}) => {
        await page.reload();

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('the index is rebuilt from the files', async ({page}) => {
        await page.evaluate(() => localStorage.clear());
        await page.reload();

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('Duplicate adds a numbered copy', async ({page}) => {
        await chooseProgramAction(page, 'Maze', 'Duplicate');

        await expect(getProgramCards(page)).toHaveText([/^Maze 2/, /^MazeJust/]);
    });

    test('Rename changes the card', async ({page}) => {
        await submitName(page, 'Maze', '  <b>Big</b> Maze ');

        await expect(getProgramCards(page, '<b>Big</b> Maze')).toBeVisible();
    });

    test('Rename refuses a blank name', async ({page}) => {
        await submitName(page, 'Maze', '   ');

        await expect(page.getByText('Give it a name.')).toBeVisible();
    });

    test('a failed rename is shown and keeps the typed name', async ({page}) => {
        await setFileWritesFailing(page, true);

        await submitName(page, 'Maze', 'Labyrinth');

        await expect(page.getByText("That couldn't be saved")).toBeVisible();
        await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue('Labyrinth');
    });

    test('a changed kind moves the program to another filter', async ({page}) => {
        await chooseProgramAction(page, 'Maze', 'Change kind');
        await pressSheetButton(page, /^Tool/);
        await page.getByRole('radio', {name: 'Tools'}).click();

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('a filter without programs offers to create one', async ({page}) => {
        await page.getByRole('radio', {name: 'Assets'}).click();

        await expect(getButton(page, 'New asset pack')).toBeVisible();
    });

    test('search narrows the grid', async ({page}) => {
        await receiveProgram(page, {name: 'Snake'});

        await page.getByRole('searchbox').fill('sna');

        await expect(getProgramCards(page)).toHaveText([/^Snake/]);
    });

    test('a search without matches leads back to all programs', async ({page}) => {
        await page.getByRole('searchbox').fill('tetris');
        await getButton(page, 'Show all programs').click();

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('cancelling Delete keeps the program', async ({page}) => {
        await chooseProgramAction(page, 'Maze', 'Delete');
        await pressSheetButton(page, 'Cancel');

        await expect(page.getByRole('dialog')).toBeHidden();
        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('the last program stays deleted after a restart', async ({page}) => {
        await deleteProgram(page, 'Maze');
        await page.getByText('Deleted Maze').waitFor();
        await page.reload();

        await expect(page.getByText('No programs yet')).toBeVisible();
    });

    test('Undo brings a deleted program back', async ({page}) => {
        await deleteProgram(page, 'Maze');
        await getButton(page, 'Undo').click();

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('Recently deleted restores a program', async ({page}) => {
        await deleteProgram(page, 'Maze');
        await openRecentlyDeleted(page);

        await getButton(page, 'Restore Maze').click();
        await getButton(page, 'Back').click();

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('Recently deleted erases a program after a confirmation', async ({page}) => {
        await deleteProgram(page, 'Maze');
        await openRecentlyDeleted(page);

        await getButton(page, 'Delete Maze for good').click();
        await pressSheetButton(page, 'Delete for good');

        await expect(page.getByText('Nothing deleted')).toBeVisible();
    });
});
