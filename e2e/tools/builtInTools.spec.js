import {listPatternTracks, listTrackNotes} from 'core/assets/sound/clips';
import {getEntry} from 'core/program/dataDisk';
import {parseNxText} from 'core/program/nxFormat';
import {Color} from 'test/assets/assetBuilders';
import {dragOnConsole, expectConsolePixel, tapConsole} from '../support/console';
import {receiveSharedFile} from '../support/device';
import {createProgram, runProgram} from '../support/editor';
import {getButton} from '../support/locators';
import {expect, test} from '../support/test';
import {Control, createAssetPack, expectToolText, fillCharacter, openTool, saveAndExit} from './support';

const CHORD = [49, 53, 56, 61];

const getVoicePoint = (voice) => ({x: 36 + 24 * voice, y: 40});
const getFirstStepPoint = (pitch) => ({x: 20, y: 19 + 6 * (61 - pitch)});

async function openVoiceNotes(page, voice) {
    await tapConsole(page, Control.SONG_TAB);
    await expectToolText(page, 'PAT');
    await tapConsole(page, getVoicePoint(voice));
    await tapConsole(page, Control.EDIT_NOTES);
}

async function exportDisk(page) {
    await getButton(page, 'Send').click();
    const {bytes} = await receiveSharedFile(page, getButton(page, /^Export as .nx/));
    return parseNxText(bytes.toString()).dataDisk;
}

test.describe('Built-in tools @tools', () => {
    test('a map drawn with one stroke appears in the program', async ({page}) => {
        await createProgram(page, 'BG COPY 0,0,20,16 TO 0,0\n');
        await openTool(page, 'Graphics Designer');
        await fillCharacter(page);

        await tapConsole(page, Control.SECOND_TAB);
        await expectToolText(page, 'MAP 3');
        await dragOnConsole(
            page,
            [20, 100].map((x) => ({x, y: 44})),
        );
        await expectConsolePixel(page, {x: 92, y: 44}, Color.WHITE);
        await saveAndExit(page);
        await runProgram(page);

        await expectConsolePixel(page, {x: 60, y: 28}, Color.WHITE);
        await expectConsolePixel(page, {x: 60, y: 36}, Color.BACKDROP);
    });

    test('a chord composed on four voices is saved in the pack', async ({page}) => {
        await createAssetPack(page);
        await getButton(page, 'Compose').click();
        await expectToolText(page, 'SOUND 0');

        for (const [voice, pitch] of CHORD.entries()) {
            await (voice === 0 ? tapConsole(page, Control.SECOND_TAB) : openVoiceNotes(page, voice));
            await expectToolText(page, `TRACK ${voice}`);
            await tapConsole(page, getFirstStepPoint(pitch));
        }
        await saveAndExit(page);

        await expect(page.getByText(/^1 song/)).toBeVisible();
        const {bytes} = getEntry(await exportDisk(page), 15);
        expect(listPatternTracks(bytes, 0).map((track) => listTrackNotes(bytes, track)[0].pitch)).toEqual(CHORD);
    });
});
