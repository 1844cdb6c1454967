import {expectEditorText, focusCode, getCodeField, pasteText} from '../support/editor';
import {readExample} from '../support/library';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {openExampleSource} from './programs';

const {sourceCode} = readExample('raster-wave');

test.describe('a read-only program', {tag: '@editor'}, () => {
    test.beforeEach(({page}) => openExampleSource(page));

    test('ignores typing, editing keys and pasting', async ({page}) => {
        await getCodeField(page).focus();

        await page.keyboard.type('X\n');
        await page.keyboard.press('Delete');
        await pasteText(page, 'CLS');

        await expectEditorText(page, sourceCode);
    });

    test('has find without replace', async ({page}) => {
        await getButton(page, 'Find').click();

        await expect(page.getByRole('textbox')).toHaveAccessibleName('Find');
    });

    test('"Save a copy" opens an editable copy', async ({page}) => {
        await getButton(page, 'Save a copy').click();
        await page.getByText('Saved', {exact: true}).waitFor();

        await focusCode(page);
        await page.keyboard.type('CLS ');

        await expectEditorText(page, `CLS ${sourceCode}`);
    });
});
