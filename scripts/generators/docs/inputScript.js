import {NO_INPUT} from 'core/emulator/Emulator';
import {BUTTON_BITS} from 'core/input/gamepad';

const GAMEPAD_BITS = {wait: 0, ...BUTTON_BITS};
// The built-in tools need this many frames to redraw a page.
const FRAMES_AFTER_TAP = 5;

function repeatInput(frameCount, input) {
    return Array(frameCount).fill({...NO_INPUT, ...input});
}

function parseStep(step) {
    const [action, argument] = step.split(':');
    if (action in GAMEPAD_BITS) {
        return repeatInput(Number(argument), {gamepads: [GAMEPAD_BITS[action], 0]});
    }
    if (action === 'type') {
        return [...`${argument}\n`].flatMap((character) => [{...NO_INPUT, key: character.charCodeAt(0)}, ...repeatInput(2)]);
    }
    if (action === 'tap') {
        const [x, y] = argument.split(',').map(Number);
        return [{...NO_INPUT, touch: {x, y}}, ...repeatInput(FRAMES_AFTER_TAP)];
    }
    throw new Error(`Unknown action "${action}" in the input script step "${step}".`);
}

/**
 * @param {string} script Steps separated by spaces: `wait:FRAMES`, `BUTTON:FRAMES`, `type:TEXT` (followed by Enter) or `tap:X,Y`.
 * @returns {object[]} One argument of `Emulator.runFrame` for each frame.
 */
export function parseInputScript(script) {
    return script.split(' ').flatMap(parseStep);
}
