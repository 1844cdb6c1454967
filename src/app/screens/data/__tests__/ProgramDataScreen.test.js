import {act, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {renderPackThumbnail} from 'core/assets/packThumbnail';
import {ProgramFileError} from 'core/program/ProgramFileError';
import {buildSheetEntry, SONG_ENTRY} from 'test/assets/assetBuilders';
import {createTestServices, pressButton, renderScreen} from 'test/renderScreen';
import {buildEntry} from 'test/storage/programBuilders';
import {ProgramDataScreen} from '../ProgramDataScreen';

const SHEET = buildSheetEntry({1: 1});

let services;
let programId;

beforeEach(async () => {
    // On iOS the next sheet waits for onDismiss, which the mock of Modal never calls.
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    services = await createTestServices();
});

afterEach(() => {
    jest.useRealTimers();
});

const loadProgram = () => services.programStore.loadProgram(programId);

async function openPack(dataDisk) {
    programId = (await services.programStore.createProgram({name: 'Cave', kind: 'asset', dataDisk})).id;
    await renderScreen(ProgramDataScreen, {services, params: {programId}});
    await screen.findByText('Cave');
}

async function openMergeSheet(sourceDisk, targetDisk) {
    await services.programStore.createProgram({name: 'Kit', dataDisk: sourceDisk});
    await openPack(targetDisk);
    await pressButton('Add from a pack or a picture');
    await pressButton(/^Kit/);
    await screen.findByRole('heading', {name: 'Add to Cave'});
}

async function deleteEntry(index) {
    await pressButton(`Actions for entry ${index}`);
    await pressButton('Delete');
    await screen.findByText(`Delete entry ${index}?`);
    await pressButton('Delete');
}

it('shows the space left in ROM and on the disk', async () => {
    await openPack([buildEntry(4, new Uint8Array(2048))]);

    expect(screen.getByText('29 KB free in ROM')).toBeOnTheScreen();
    expect(screen.getByText('34 KB free on disk')).toBeOnTheScreen();
});

it('says so when the program is missing', async () => {
    await renderScreen(ProgramDataScreen, {services, params: {programId: 'missing'}});

    expect(await screen.findByText("Couldn't open this program")).toBeOnTheScreen();
});

it('leads to Recently deleted when the open program is deleted', async () => {
    await openPack([SHEET]);

    await act(() => services.programStore.deleteProgram(programId));

    expect(await screen.findByRole('button', {name: 'Recently deleted'})).toBeOnTheScreen();
});

describe('a sound entry', () => {
    beforeEach(async () => {
        await openPack([SONG_ENTRY]);
        await pressButton('Play Music and sound');
        await act(async () => services.frameClock.runTicks(10));
    });

    it('plays as background audio, which the silent switch mutes', () => {
        const {options, peaks} = services.audioOutput.stream;

        expect(options.mode).toBe('background');
        expect(peaks.at(-1)).toBeGreaterThan(0.05);
    });

    it('stops on a second press', async () => {
        await pressButton('Stop Music and sound');

        expect(services.audioOutput.stream.isClosed).toBe(true);
    });

    it('stops when the audio device fails', async () => {
        jest.spyOn(services.audioOutput.stream, 'enqueue').mockImplementation(() => {
            throw new Error('The audio context is closed');
        });

        await act(async () => services.frameClock.runTicks(1));

        expect(screen.getByRole('button', {name: 'Play Music and sound'})).toBeOnTheScreen();
    });

    it('releases the audio device at its end', async () => {
        await act(async () => services.frameClock.runTicks(300));

        expect(services.audioOutput.stream.isClosed).toBe(true);
    });
});

describe('deleting an entry', () => {
    it("removes it and redraws the pack's thumbnail", async () => {
        await openPack([SHEET, SONG_ENTRY]);

        await deleteEntry(2);

        await screen.findByText('Deleted Characters');
        expect(await loadProgram()).toMatchObject({dataDisk: [SONG_ENTRY], thumbnail: renderPackThumbnail([SONG_ENTRY])});
    });

    it('reports a failed write and keeps the entry', async () => {
        await openPack([SHEET]);
        jest.spyOn(services.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

        await deleteEntry(2);

        await screen.findByText(/couldn't be saved/);
        expect((await loadProgram()).dataDisk).toEqual([SHEET]);
    });
});

describe('adding data', () => {
    it('leaves out an unticked entry', async () => {
        await openMergeSheet([SHEET, SONG_ENTRY], []);

        await userEvent.press(screen.getByRole('checkbox', {name: /^Music and sound/}));
        await pressButton('Add to Cave');

        await screen.findByText('Added to Cave');
        expect((await loadProgram()).dataDisk).toEqual([SHEET]);
    });

    it('leaves out unticked rows of characters', async () => {
        await openMergeSheet([buildSheetEntry({1: 1, 40: 2})], []);

        await pressButton('Choose only some characters');
        await userEvent.press(await screen.findByRole('checkbox', {name: 'Characters 32 to 63'}));
        await pressButton('Done');
        await pressButton('Add to Cave');

        await screen.findByText('Added to Cave');
        expect((await loadProgram()).dataDisk).toEqual([SHEET]);
    });

    it('is disabled, with the excess, while too much is ticked', async () => {
        await openMergeSheet([buildEntry(4, new Uint8Array(2048))], [buildEntry(4, new Uint8Array(35 * 1024))]);

        expect(screen.getByText(/1 KB more than fits/)).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Add to Cave'})).toBeDisabled();
    });

    it('shows a busy state until a picture is converted', async () => {
        let resolveFile;
        services.filePicker.pickFile.mockReturnValue(new Promise((resolve) => (resolveFile = resolve)));
        await openPack([]);
        await pressButton('Add from a pack or a picture');
        await pressButton(/^A picture/);
        await act(() => jest.advanceTimersByTimeAsync(500));

        await act(async () => resolveFile({fileName: 'hero.png', bytes: renderPackThumbnail([SHEET])}));
        const busyMessage = screen.getByText('Reading your picture…');
        await act(() => jest.advanceTimersByTimeAsync(100));

        expect(busyMessage).not.toBeOnTheScreen();
    });

    it.each([
        ['is not a PNG', async () => ({fileName: 'photo.jpg', bytes: new Uint8Array(20)}), /isn't a PNG file/],
        ['is too large', () => Promise.reject(new ProgramFileError('FILE_TOO_LARGE')), /larger than 2 MB/],
        ['cannot be read', () => Promise.reject(new Error('EIO')), /couldn't be read/],
    ])('explains a picture that %s', async (_description, pickFile, expectedText) => {
        services.filePicker.pickFile.mockImplementation(pickFile);
        await openPack([]);

        await pressButton('Add from a pack or a picture');
        await pressButton(/^A picture/);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });
});
