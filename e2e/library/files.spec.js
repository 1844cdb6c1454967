import {strToU8, zipSync} from 'fflate';
import {decodeArchive} from 'core/program/archive';
import {encodeProgramLink} from 'core/program/programLink';
import {receiveSharedFile, setFileWritesFailing} from '../support/device';
import {chooseProgramAction, getProgramCards, pickFile, receiveProgram, receiveUrl} from '../support/library';
import {getButton, pressSheetButton} from '../support/locators';
import {expect, test} from '../support/test';

const MAZE = {name: 'Maze', sourceCode: 'PRINT "MAZE"\n', dataDisk: [{index: 1, comment: 'MAIN PALETTES', bytes: Uint8Array.of(1, 2, 3, 4)}]};

async function exportProgram(page, actionName) {
    await chooseProgramAction(page, MAZE.name, 'Send');
    return receiveSharedFile(page, getButton(page, actionName));
}

async function pasteLink(page) {
    await getButton(page, /^Import( a file)?$/).click();
    await pressSheetButton(page, /^Paste a link/);
}

test.describe('Import @library', () => {
    for (const extension of ['nx', 'bas', 'txt']) {
        test(`reads a .${extension} file saved on Windows`, async ({page}) => {
            await pickFile(page, `Maze.${extension}`, '\uFEFFprint "hi"\r\nend');

            await expect(getProgramCards(page, 'Maze')).toBeVisible();
        });
    }

    test('shortens a long file name to 40 characters', async ({page}) => {
        await pickFile(page, `${'X'.repeat(60)}.nx`, 'END');

        await expect(getProgramCards(page, 'X'.repeat(40))).toBeVisible();
    });

    test('refuses a malformed file, names the cause and adds nothing', async ({page}) => {
        await pickFile(page, 'Broken.nx', 'END\n#2:MAIN CHARACTERS\n00ZZ\n');

        await expect(page.getByRole('dialog', {name: 'Not a valid program file'})).toContainText('Line 3 has “Z” in data entry 2');
        await expect(getProgramCards(page)).toHaveCount(0);
    });

    test('refuses a file over the size limit', async ({page}) => {
        await pickFile(page, 'Huge.nx', 'A'.repeat(2 * 1024 * 1024 + 1));

        await expect(page.getByRole('dialog', {name: 'Not a valid program file'})).toContainText('larger than 2 MB');
    });

    test('asks for an update if the format is newer', async ({page}) => {
        await pickFile(page, 'Future.dotcade', zipSync({'manifest.json': strToU8(JSON.stringify({format: 'dotcade', version: 2}))}));

        await expect(page.getByRole('dialog', {name: 'Update Dotcade to open this'})).toBeVisible();
    });

    test('reports a failed save', async ({page}) => {
        await setFileWritesFailing(page, true);

        await pickFile(page, 'Maze.nx', 'END');

        await expect(page.getByRole('dialog', {name: "Couldn't import it"})).toBeVisible();
    });

    test('never replaces a program of the same name', async ({page}) => {
        await receiveProgram(page, MAZE);

        await pickFile(page, 'Maze.nx', 'END');

        await expect(getProgramCards(page, 'Maze')).toHaveCount(2);
    });

    test('returns to the Library with the program of an opened link', async ({page}) => {
        await getButton(page, 'Settings').click();

        await receiveUrl(page, encodeProgramLink(MAZE));

        await expect(getProgramCards(page, 'Maze')).toBeVisible();
    });

    test('refuses a link that was cut short', async ({page}) => {
        await receiveUrl(page, encodeProgramLink(MAZE).slice(0, 200));

        await expect(page.getByRole('dialog', {name: 'Not a valid program file'})).toContainText('Part of the link is missing');
    });

    test('says so if the clipboard holds no link', async ({page}) => {
        await page.evaluate(() => navigator.clipboard.writeText('hello'));

        await pasteLink(page);

        await expect(page.getByText("That isn't a Dotcade link")).toBeVisible();
    });
});

test.describe('Send @library', () => {
    test.beforeEach(({page}) => receiveProgram(page, MAZE));

    test('shares a .dotcade file that holds the whole program', async ({page}) => {
        const {fileName, bytes} = await exportProgram(page, /^Send as a file/);

        expect(fileName).toBe('Maze.dotcade');
        expect(decodeArchive(bytes)).toMatchObject(MAZE);
    });

    test('exports .nx text', async ({page}) => {
        const {fileName, bytes} = await exportProgram(page, /^Export as \.nx/);

        expect(fileName).toBe('Maze.nx');
        expect(bytes.toString()).toBe('PRINT "MAZE"\n#1:MAIN PALETTES\n01020304\n\n');
    });

    test('shares a link that can be pasted into Import', async ({page}) => {
        await chooseProgramAction(page, MAZE.name, 'Send');
        await pressSheetButton(page, /^Send as a link/);

        await pasteLink(page);

        await expect(getProgramCards(page, 'Maze')).toHaveCount(2);
    });

    test('offers no link for a program that does not fit one', async ({page}) => {
        const incompressibleBytes = crypto.getRandomValues(new Uint8Array(20000));
        await receiveProgram(page, {name: 'Big', dataDisk: [{index: 5, comment: '', bytes: incompressibleBytes}]});

        await chooseProgramAction(page, 'Big', 'Send');

        await expect(getButton(page, /Too big for a link/)).toBeDisabled();
    });
});
