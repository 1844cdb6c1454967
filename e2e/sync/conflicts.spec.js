import {expectConsoleText} from '../support/console';
import {scaleText, setFileWritesFailing} from '../support/device';
import {expectEditorText, runProgram, setEditorText} from '../support/editor';
import {chooseProgramAction, getProgramCards} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect} from '../support/test';
import {addSyncedDevice, editOfflineOnBoth} from './devicePair';
import {editProgram, expectBadge, realServerTest as test, returnToApp} from './syncTest';

const NAME = 'Maze';

let otherPage;

function getConflictDialog(page) {
    return page.getByRole('dialog', {name: 'Maze changed on two devices'});
}

async function expectSource(page, programName, expectedSource) {
    await getProgramCards(page, programName).click();
    await expectEditorText(page, expectedSource);
    await getButton(page, 'Back').click();
}

test.beforeEach(async ({page, openDevice}) => {
    otherPage = await addSyncedDevice({page, openDevice}, {name: NAME, sourceCode: 'PRINT "BASE"'});
});

test.describe('offline edits on two devices', {tag: '@sync'}, () => {
    test.beforeEach(({page}) => editOfflineOnBoth({page, otherPage, name: NAME}, 'PRINT "THIS"', 'PRINT "OTHER"'));

    test('become two programs with Keep both', {tag: '@acceptance-08'}, async ({page}) => {
        await expect(getConflictDialog(page)).toContainText(/PRINT "THIS".*PRINT "OTHER"/);

        await pressSheetButton(page, 'Keep both');
        await expectBadge(page, NAME, 'Synced');
        await expectBadge(page, 'Maze (conflict)', 'Synced');
        await returnToApp(otherPage);

        for (const device of [page, otherPage]) {
            await expect(getProgramCards(device)).toHaveCount(2);
            await expectSource(device, 'Maze (conflict)', 'PRINT "OTHER"');
            await expectSource(device, NAME, 'PRINT "THIS"');
        }
    });

    for (const [choice, keptSource] of [
        ['Keep this device', 'PRINT "THIS"'],
        ['Keep other', 'PRINT "OTHER"'],
    ]) {
        test(`become one program with ${choice}`, async ({page}) => {
            await pressSheetButton(page, choice);

            await expectBadge(page, NAME, 'Synced');
            await expect(getProgramCards(page)).toHaveCount(1);
            await expectSource(page, NAME, keptSource);
        });
    }

    test('stay in conflict if the choice cannot be saved', async ({page}) => {
        await expect(getConflictDialog(page)).toBeVisible();
        await setFileWritesFailing(page, true);

        await pressSheetButton(page, 'Keep other');

        await expect(page.getByText("That couldn't be saved")).toBeVisible();
        await expect(getConflictDialog(page)).toBeVisible();
    });

    test('can be put off and reopened from the card', async ({page}) => {
        await pressSheetButton(page, 'Decide later');
        await expect(getConflictDialog(page)).toBeHidden();

        await getProgramCards(page, NAME).click();

        await expect(getConflictDialog(page)).toBeVisible();
    });

    test('show a further edit from the other device in the open dialog', async ({page}) => {
        await expect(getConflictDialog(page)).toBeVisible();
        await editProgram(otherPage, NAME, 'PRINT "AGAIN"');
        await expectBadge(otherPage, NAME, 'Synced');

        await returnToApp(page);

        await expect(getConflictDialog(page)).toContainText(/changed it again.*PRINT "AGAIN"/);
    });
});

test.describe('an edit that arrives while the Editor is open', {tag: '@sync'}, () => {
    test.beforeEach(async ({page}) => {
        await getProgramCards(page, NAME).click();
        await editProgram(otherPage, NAME, 'PRINT "OTHER"');
        await expectBadge(otherPage, NAME, 'Synced');
        await Promise.all([page.waitForResponse(/\/sync\?/), returnToApp(page)]);
    });

    test('is applied only after the Editor closes', async ({page}) => {
        await expectEditorText(page, 'PRINT "BASE"');

        await Promise.all([page.waitForResponse(/\/sync\?/), getButton(page, 'Back').click()]);

        await expectSource(page, NAME, 'PRINT "OTHER"');
    });

    test('conflicts with typing, and the dialog waits for the run to end', async ({page}) => {
        await setEditorText(page, 'PRINT "THIS"\nDO\nWAIT VBL\nLOOP');
        await runProgram(page);
        await Promise.all([page.waitForResponse(/\/sync\?/), returnToApp(page)]);

        await expectConsoleText(page, 'THIS');
        await expect(getConflictDialog(page)).toBeHidden();
        await getButton(page, 'Exit').click();
        await getButton(page, 'Back').click();

        await expect(getConflictDialog(page)).toBeVisible();
    });
});

test('the conflict dialog shows its dates under a notice at 320 points and 130% text size', {tag: '@sync'}, async ({page}) => {
    await page.setViewportSize({width: 320, height: 548}); // 568 without the status bar.
    await editOfflineOnBoth({page, otherPage, name: NAME}, 'PRINT "THIS"', 'PRINT "OTHER"');
    await getConflictDialog(page).waitFor();
    await editProgram(otherPage, NAME, 'PRINT "AGAIN"');
    await expectBadge(otherPage, NAME, 'Synced');
    await returnToApp(page);
    await page.getByText('changed it again').waitFor();

    await scaleText(page, 1.3);

    const dates = getConflictDialog(page).getByText(/\d\d:\d\d$/);
    await expect(dates.last()).toBeInViewport({ratio: 1});
});

test('a deletion says that it goes from all devices, and does', {tag: '@sync'}, async ({page}) => {
    await chooseProgramAction(page, NAME, 'Delete');
    await expect(page.getByRole('dialog')).toContainText('It goes from all your devices');

    await Promise.all([page.waitForResponse((response) => response.request().method() === 'DELETE'), pressSheetButton(page, 'Delete')]);
    await returnToApp(otherPage);

    await expect(otherPage.getByText('No programs yet')).toBeVisible();
});
