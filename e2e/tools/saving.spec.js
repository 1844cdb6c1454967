import {encodeProgramLink} from 'core/program/programLink';
import {Color} from 'test/assets/assetBuilders';
import {buildEntry, buildFields} from 'test/storage/programBuilders';
import {expectConsolePixel, tapConsole} from '../support/console';
import {setFileWritesFailing} from '../support/device';
import {createProgram} from '../support/editor';
import {getProgramCards, receiveProgram, receiveUrl} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';
import {Control, fillCharacter, openProgram, openTool} from './support';

const getDiscardSheet = (page) => page.getByRole('dialog', {name: 'Discard your changes?'});

async function expectDataSummary(page, expectedText) {
    await getButton(page, 'Tools').click();
    await expect(page.getByRole('dialog').getByText(expectedText)).toBeVisible();
}

test.describe('Unsaved work in a tool @tools', () => {
    test.beforeEach(async ({page}) => {
        await createProgram(page);
        await openTool(page, 'Graphics Designer');
        await fillCharacter(page);
    });

    test('Exit asks first, and discarding changes nothing', async ({page}) => {
        await getButton(page, 'Exit').click();
        await getButton(getDiscardSheet(page), 'Discard').click();

        await expectDataSummary(page, 'No pictures or sounds yet');
    });

    test('Keep editing returns to the drawing', async ({page}) => {
        await getButton(page, 'Exit').click();
        await getButton(getDiscardSheet(page), 'Keep editing').click();

        await expectConsolePixel(page, {x: 44, y: 52}, Color.WHITE);
    });

    test('Restart asks first', async ({page}) => {
        await getButton(page, 'Pause').click();
        await pressSheetButton(page, 'Restart');

        await expect(getDiscardSheet(page)).toBeVisible();
    });

    test('an incoming link asks first', async ({page}) => {
        await receiveUrl(page, encodeProgramLink(buildFields({name: 'Gift'})));
        await getButton(getDiscardSheet(page), 'Discard').click();

        await expect(getProgramCards(page, 'Gift')).toBeVisible();
    });

    test('an incoming Gallery link asks first', async ({page}) => {
        await receiveUrl(page, `dotcade://gallery/${crypto.randomUUID()}`);

        await expect(getDiscardSheet(page)).toBeVisible();
    });

    test('a failed write is reported and can be repeated', async ({page}) => {
        await setFileWritesFailing(page, true);
        await tapConsole(page, Control.SAVE);
        await page.getByText('Not saved.').waitFor();

        await setFileWritesFailing(page, false);
        await getButton(page, 'Try again').click();
        await page.getByText('Not saved.').waitFor({state: 'hidden'});
        await getButton(page, 'Exit').click();

        await expectDataSummary(page, '1 entry · 32 bytes');
    });
});

test('a save that overfills the disk is reported, and no part of it is stored @tools', async ({page}) => {
    const sourceCode = 'PRINT "FILLING"\nSYSTEM 1,1\nSAVE 4,"SMALL",0,1024\nSAVE 6,"LARGE",0,10000\nSYSTEM 1,0\nDO\nWAIT VBL\nLOOP\n';
    await receiveProgram(page, {name: 'Filler', kind: 'tool', sourceCode});
    await openProgram(page, {name: 'Big', dataDisk: [buildEntry(5, new Uint8Array(30 * 1024))]});

    await openTool(page, 'Filler', 'FILLING');

    await expect(page.getByText('the data disk is full')).toBeVisible();
    await getButton(page, 'Exit').click();
    await getButton(getDiscardSheet(page), 'Discard').click();
    await expectDataSummary(page, '1 entry · 30 KB');
});
