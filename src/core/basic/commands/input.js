import {Button} from 'core/machine/registers';
import {BasicError, ErrorCode} from '../BasicError';

const BUTTON_A = Button.A;
const EITHER_BUTTON = Button.A | Button.B;

function getButtonMask(button) {
    return button === undefined ? EITHER_BUTTON : BUTTON_A << button;
}

function defineInputFunction(syntax, bind) {
    return {syntax, isInteger: true, isReadOnly: true, bind: ({input}) => bind(input)};
}

function defineDirectionFunctions(direction) {
    const mask = Button[direction];
    return [
        defineInputFunction(`${direction}(player:0..1)`, (input) => (player) => (input.isButtonHeld(player, mask) ? -1 : 0)),
        defineInputFunction(`${direction} TAP(player:0..1)`, (input) => (player) => (input.isButtonTapped(player, mask) ? -1 : 0)),
    ];
}

function defineKeyboardStatement(mode) {
    return {syntax: `KEYBOARD ${mode.toUpperCase()}`, name: 'KEYBOARD', run: ({machine}) => machine.input.setKeyboardMode(mode)};
}

function readKey({machine, meter}) {
    const code = machine.input.readKey();
    if (code === 0) {
        return '';
    }
    meter.charge(1);
    return String.fromCharCode(code);
}

function enableAutomaticPause({machine, state}) {
    state.isAutomaticPauseEnabled = true;
    machine.input.clearPauseRequest();
}

function disableAutomaticPause({state}) {
    state.isAutomaticPauseEnabled = false;
    state.needsStartButton = true;
}

// A handler still runs to its end.
function pauseProgram(runtime) {
    const {state} = runtime;
    state.isPaused = true;
    state.needsStartButton = true;
    if (state.interruptedInstruction === null) {
        runtime.yieldControl();
    }
}

function readPauseRequest({machine: {input}, state}) {
    if (state.isAutomaticPauseEnabled) {
        throw new BasicError(ErrorCode.AUTOMATIC_PAUSE_ENABLED);
    }
    const isRequested = input.isPauseRequested();
    input.clearPauseRequest();
    return isRequested ? -1 : 0;
}

/** @type {import('.').CommandGroup} */
export const INPUT_COMMANDS = {
    topic: 'input',
    statements: [
        {syntax: 'GAMEPAD count:1..2', run: ({machine}, count) => machine.input.enableGamepads(count)},
        {syntax: 'TOUCHSCREEN', run: ({machine}) => machine.input.enableTouch()},
        ...['on', 'off', 'optional'].map(defineKeyboardStatement),
        {syntax: 'PAUSE', run: pauseProgram},
        {syntax: 'PAUSE ON', name: 'PAUSE', run: enableAutomaticPause},
        {syntax: 'PAUSE OFF', name: 'PAUSE', run: disableAutomaticPause},
    ],
    functions: [
        ...['UP', 'DOWN', 'LEFT', 'RIGHT'].flatMap(defineDirectionFunctions),
        defineInputFunction('BUTTON(player:0..1[, button:0..1])', (input) => (player, button) => (input.isButtonHeld(player, getButtonMask(button)) ? -1 : 0)),
        defineInputFunction(
            'BUTTON TAP(player:0..1[, button:0..1])',
            (input) => (player, button) => (input.isButtonTapped(player, getButtonMask(button)) ? -1 : 0),
        ),
        defineInputFunction('TOUCH', (input) => () => (input.isTouched() ? -1 : 0)),
        defineInputFunction('TAP', (input) => () => (input.isTapped() ? -1 : 0)),
        defineInputFunction('TOUCH.X', (input) => () => input.getTouchX()),
        defineInputFunction('TOUCH.Y', (input) => () => input.getTouchY()),
        {syntax: 'INKEY$', isReadOnly: true, run: readKey},
        {syntax: 'PAUSE', isInteger: true, run: readPauseRequest},
    ],
};
