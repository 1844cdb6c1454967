import {createHardwareInputHandler} from '../createHardwareInputHandler';
import {BUTTON_BITS} from '../gamepad';
import {InputBuffer} from '../InputBuffer';
import {DEFAULT_KEY_MAP} from '../keyMap';

function setUp({keyMap = DEFAULT_KEY_MAP, ...status} = {}) {
    const input = new InputBuffer();
    const onMenuRequest = jest.fn();
    const getStatus = () => ({state: 'running', gamepadCount: 1, keyboardMode: 'off', needsStartButton: false, ...status});
    const handleEvent = createHardwareInputHandler({input, keyMap, getStatus, onMenuRequest});
    return {
        onMenuRequest,
        pressKey: (code, text = '') => handleEvent({type: 'down', code, text}),
        releaseKey: (code) => handleEvent({type: 'up', code, text: ''}),
        takeFrameInput: () => input.takeFrameInput(true),
    };
}

it('maps the arrows and Z to the first gamepad', () => {
    const {pressKey, takeFrameInput} = setUp();

    pressKey('ArrowLeft');
    pressKey('KeyZ', 'z');

    expect(takeFrameInput().gamepads).toEqual([BUTTON_BITS.left | BUTTON_BITS.a, 0]);
});

it('releases a button on key-up', () => {
    const {pressKey, releaseKey, takeFrameInput} = setUp();
    pressKey('ArrowLeft');
    takeFrameInput();

    releaseKey('ArrowLeft');

    expect(takeFrameInput().gamepads).toEqual([0, 0]);
});

it('follows a changed key map', () => {
    const {pressKey, takeFrameInput} = setUp({keyMap: {...DEFAULT_KEY_MAP, player1: {...DEFAULT_KEY_MAP.player1, b: 'Space'}}});

    pressKey('Space', ' ');

    expect(takeFrameInput().gamepads[0]).toBe(BUTTON_BITS.b);
});

it.each([
    [1, [BUTTON_BITS.a, 0]],
    [2, [0, BUTTON_BITS.a]],
])('routes the second controller in a %d-player game', (gamepadCount, expected) => {
    const {pressKey, takeFrameInput} = setUp({gamepadCount});

    pressKey('Controller2A');

    expect(takeFrameInput().gamepads).toEqual(expected);
});

it('does not queue text while the keyboard is off', () => {
    const {pressKey, takeFrameInput} = setUp();

    pressKey('KeyZ', 'z');

    expect(takeFrameInput().key).toBe(0);
});

it('types only unmapped keys for a program that reads the gamepad too', () => {
    const {pressKey, takeFrameInput} = setUp({keyboardMode: 'optional'});

    pressKey('KeyZ', 'z');
    pressKey('KeyS', 's');

    expect(takeFrameInput().key).toBe('S'.charCodeAt(0));
});

it('does not let auto-repeat build a backlog', () => {
    const {pressKey, takeFrameInput} = setUp({keyboardMode: 'on'});

    pressKey('KeyA', 'a');
    pressKey('KeyA', 'a');

    expect([takeFrameInput().key, takeFrameInput().key]).toEqual([65, 0]);
});

it.each(['Escape', 'Controller1Select', 'Controller1Start'])('requests the menu when %s is released', (code) => {
    const {pressKey, releaseKey, onMenuRequest} = setUp();

    pressKey(code);
    releaseKey(code);

    expect(onMenuRequest).toHaveBeenCalledTimes(1);
});

it('ignores the release of the Escape key that closed the menu', () => {
    const {releaseKey, onMenuRequest} = setUp();

    releaseKey('Escape');

    expect(onMenuRequest).not.toHaveBeenCalled();
});

it.each(['Enter', 'Controller1Start'])('sends %s as Start to a program that handles pausing', (code) => {
    const {pressKey, takeFrameInput} = setUp({needsStartButton: true});

    pressKey(code);

    expect(takeFrameInput().pause).toBe(true);
});
