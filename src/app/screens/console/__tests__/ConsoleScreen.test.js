import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getControllerCode} from 'core/input/gamepad';
import {addLibraryProgram} from 'test/console/openTestSession';
import {createTestServices, pressButton, renderScreen} from 'test/renderScreen';
import {ConsoleScreen} from '../ConsoleScreen';

const ANIMATION = 'DO\nTEXT 0,0,STR$(TIMER)\nWAIT VBL\nLOOP';
const SAVING_TOOL = `SAVE 5,"DATA",0,1\n${ANIMATION}`;

let services;

beforeEach(async () => {
    services = await createTestServices();
});

const runTicks = (tickCount) => act(async () => services.frameClock.runTicks(tickCount));
const touchDPad = () => act(async () => getByGestureTestId('dpad').config.onTouchesDown({changedTouches: [{id: 0, x: 0, y: 0}]}));

async function playSource(sourceCode, {diskRef, component = ConsoleScreen} = {}) {
    await renderScreen(component, {services, params: {programRef: await addLibraryProgram(services, {sourceCode}), diskRef}});
    await screen.findByText('Demo');
    await runTicks(2);
}

it('causes no React render while a program animates', async () => {
    const onRender = jest.fn();
    const ProfiledConsole = (props) => (
        <Profiler id="console" onRender={onRender}>
            <ConsoleScreen {...props} />
        </Profiler>
    );
    await playSource(ANIMATION, {component: ProfiledConsole});
    onRender.mockClear();

    await runTicks(180);

    expect(onRender).not.toHaveBeenCalled();
});

describe('the display', () => {
    it('stays awake during play', async () => {
        await playSource(ANIMATION);

        expect(services.wakeLock.isHeld).toBe(true);
    });

    it('may sleep in the pause menu', async () => {
        await playSource(ANIMATION);

        await pressButton('Pause');

        expect(services.wakeLock.isHeld).toBe(false);
    });

    it('may sleep once the program has finished', async () => {
        await playSource('PRINT "HI"');

        expect(services.wakeLock.isHeld).toBe(false);
    });
});

it('freezes the program in the pause menu and does not catch up afterwards', async () => {
    await playSource('WAIT 10');
    await pressButton('Pause');

    await runTicks(60);
    await pressButton('Resume');
    await runTicks(5);

    expect(screen.queryByText('The program has finished.')).toBeNull();
});

describe('hardware input in the pause menu', () => {
    beforeEach(async () => {
        await playSource(ANIMATION);
        await pressButton('Pause');
    });

    it.each(['Escape', 'Enter', getControllerCode(0, 'start'), getControllerCode(1, 'select')])('resumes on %s', async (code) => {
        await act(async () => services.hardwareInput.pressKey(code));

        expect(services.frameClock.listeners.size).toBe(1);
    });

    it('ignores the release of a key that was pressed before the menu opened', async () => {
        await act(async () => services.hardwareInput.emit({type: 'up', code: 'Enter'}));

        expect(services.frameClock.listeners.size).toBe(0);
    });
});

it('pauses for a phone call', async () => {
    await playSource(ANIMATION);

    await act(async () => services.audioOutput.stream.options.onInterruption());

    expect(await screen.findByRole('button', {name: 'Resume'})).toBeOnTheScreen();
    expect(services.audioOutput.stream.isClosed).toBe(true);
});

it('resumes at the volume that was set in the pause menu', async () => {
    await playSource(ANIMATION);
    await pressButton('Pause');

    await fireEvent(await screen.findByLabelText('Volume'), 'valueChange', 50);
    await pressButton('Resume');

    expect(services.audioOutput.stream.options.gain).toBe(0.25);
});

it('releases the audio device, the clock and the keyboard on unmount', async () => {
    await playSource(ANIMATION);

    await screen.unmount();

    expect(services.audioOutput.stream.isClosed).toBe(true);
    expect([services.frameClock.listeners.size, services.hardwareInput.listeners.size]).toEqual([0, 0]);
});

it.each([
    [true, ['tick']],
    [false, []],
])('with vibration %s, a d-pad press plays %j', async (isVibrationEnabled, expectedEffects) => {
    await services.settingsStore.updateSettings({isVibrationEnabled});
    await playSource(ANIMATION);

    await touchDPad();

    expect(services.haptics.effects).toEqual(expectedEffects);
});

it('lets a screen reader press a gamepad button', async () => {
    await playSource('REPEAT\nWAIT VBL\nUNTIL BUTTON(0,0)');

    await fireEvent(screen.getByRole('button', {name: 'A'}), 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});
    await runTicks(2);

    expect(screen.getByText('The program has finished.')).toBeOnTheScreen();
});

it('follows the key map in Settings', async () => {
    const {keyMap} = services.settingsStore.getSettings();
    await services.settingsStore.updateSettings({keyMap: {...keyMap, player1: {...keyMap.player1, a: 'Space'}}});
    await playSource('REPEAT\nWAIT VBL\nUNTIL BUTTON(0,0)');

    services.hardwareInput.pressKey('Space', ' ');
    await runTicks(2);

    expect(screen.getByText('The program has finished.')).toBeOnTheScreen();
});

it('offers no Restart for a compile error', async () => {
    await playSource('PRINT "HI');

    expect(await screen.findByText('Unterminated string')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Restart'})).toBeNull();
});

it('loads the program again after a failure', async () => {
    const programRef = await addLibraryProgram(services, {sourceCode: ANIMATION});
    jest.spyOn(services.programStore, 'loadProgram').mockRejectedValueOnce(new Error('EIO'));
    await renderScreen(ConsoleScreen, {services, params: {programRef}});

    await pressButton('Try again');

    expect(await screen.findByRole('img', {name: 'Console screen'})).toBeOnTheScreen();
});

describe('a GIF', () => {
    beforeEach(async () => {
        await playSource(ANIMATION);
        await pressButton('Pause');
        jest.useFakeTimers();
        // Unlike 'press', this event does not wait for the handler's promise.
        await fireEvent(screen.getByRole('button', {name: /as a GIF/}), 'click');
    });

    afterEach(() => jest.useRealTimers());

    it('shows progress while it is encoded', () => {
        expect(screen.getByRole('progressbar', {name: 'Making your GIF'})).toBeOnTheScreen();
    });

    it('is shared when it is complete', async () => {
        await act(() => jest.advanceTimersByTimeAsync(100));

        expect(services.fileSharer.shareFile).toHaveBeenCalledWith(expect.objectContaining({fileName: 'Demo.gif', mimeType: 'image/gif'}));
    });

    it('is cancelled by Resume', async () => {
        await fireEvent.press(screen.getByRole('button', {name: 'Resume'}));
        await act(() => jest.advanceTimersByTimeAsync(100));

        expect(services.fileSharer.shareFile).not.toHaveBeenCalled();
    });
});

it('says so when sharing fails', async () => {
    services.fileSharer.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await playSource(ANIMATION);

    await pressButton('Share a screenshot');

    expect(await screen.findByText(/couldn't be shared/)).toBeOnTheScreen();
});

describe('a tool run', () => {
    let diskRef;

    beforeEach(async () => {
        diskRef = await addLibraryProgram(services, {name: 'Hop Hill'});
    });

    it('reports a failed write and stores it on Try again', async () => {
        jest.spyOn(services.programStore, 'updateProgram').mockRejectedValueOnce(new Error('ENOSPC'));
        await playSource(SAVING_TOOL, {diskRef});

        await pressButton('Try again');

        expect((await services.programStore.loadProgram(diskRef.id)).dataDisk).toMatchObject([{index: 5, comment: 'DATA'}]);
        expect(screen.queryByText(/Not saved/)).toBeNull();
    });

    it('reports a full disk', async () => {
        await playSource(`SAVE 6,"",0,30000\nSAVE 7,"",0,30000\n${ANIMATION}`, {diskRef});

        expect(screen.getByText(/the data disk is full/)).toBeOnTheScreen();
    });

    it('names the edited program when it asks about unsaved changes', async () => {
        await playSource('SYSTEM 1,1', {diskRef});

        await pressButton('Run again');

        expect(await screen.findByText(/What you changed in “Hop Hill”/)).toBeOnTheScreen();
    });
});
