import {convertToConsoleKey} from './consoleKeys';
import {BUTTON_BITS, getControllerCode} from './gamepad';

const SOURCE_ID = 'hardware';
const START_CODES = [getControllerCode(0, 'start'), getControllerCode(1, 'start')];
const MENU_CODES = ['Escape', getControllerCode(0, 'select'), getControllerCode(1, 'select')];
const RESUME_CODES = [...MENU_CODES, ...START_CODES, 'Enter'];

function getHeldBits(heldCodes, playerKeyMap, controllerIndices) {
    const listCodes = (buttonName) => [playerKeyMap[buttonName], ...controllerIndices.map((index) => getControllerCode(index, buttonName))];
    return Object.entries(BUTTON_BITS)
        .filter(([buttonName]) => listCodes(buttonName).some((code) => heldCodes.has(code)))
        .reduce((bits, [, bit]) => bits | bit, 0);
}

function isStartCode(code, status) {
    const isEnterUnused = status.keyboardMode === 'off' || status.state === 'paused';
    return status.needsStartButton && (START_CODES.includes(code) || (code === 'Enter' && isEnterUnused));
}

// A program that reads both devices must not see one key press as a button and as text.
function isTextCode(code, keyMap, status) {
    const playerKeyMaps = [keyMap.player1, keyMap.player2].slice(0, status.gamepadCount);
    const isMapped = playerKeyMaps.some((playerKeyMap) => Object.values(playerKeyMap).includes(code));
    return status.keyboardMode === 'on' || (status.keyboardMode === 'optional' && !isMapped);
}

function isMenuCode(code, status) {
    return MENU_CODES.includes(code) || (START_CODES.includes(code) && !status.needsStartButton);
}

/**
 * Creates a listener for the `hardwareInput` port that drives a run.
 * @param {object} options
 * @param {import('./InputBuffer').InputBuffer} options.input
 * @param {import('./keyMap').KeyMap} options.keyMap
 * @param {() => {state: string, gamepadCount: number, keyboardMode: string, needsStartButton: boolean}} options.getStatus
 * @param {() => void} options.onMenuRequest
 * @returns {(event: import('core/ports/hardwareInput').HardwareInputEvent) => void}
 */
export function createHardwareInputHandler({input, keyMap, getStatus, onMenuRequest}) {
    const heldCodes = new Set();

    function handleDown(event, status) {
        const isRepeat = heldCodes.has(event.code);
        heldCodes.add(event.code);
        if (isStartCode(event.code, status)) {
            if (!isRepeat) {
                input.pressStart();
            }
            return;
        }
        const key = convertToConsoleKey(event);
        // Auto-repeat must not build a backlog that outlasts the key press.
        const isBacklogged = isRepeat && input.keyQueue.length > 0;
        if (key !== 0 && isTextCode(event.code, keyMap, status) && !isBacklogged) {
            input.enqueueKey(key);
        }
    }

    // The menu opens on release, or that release would reach the menu and close it.
    function handleUp(event, status) {
        const wasHeld = heldCodes.delete(event.code);
        if (wasHeld && isMenuCode(event.code, status)) {
            onMenuRequest();
        }
    }

    return (event) => {
        const status = getStatus();
        if (event.type === 'down') {
            handleDown(event, status);
        } else {
            handleUp(event, status);
        }
        // Either controller plays a one-player game.
        const hasTwoPlayers = status.gamepadCount === 2;
        input.setButtons(SOURCE_ID, getHeldBits(heldCodes, keyMap.player1, hasTwoPlayers ? [0] : [0, 1]), 0);
        input.setButtons(SOURCE_ID, getHeldBits(heldCodes, keyMap.player2, hasTwoPlayers ? [1] : []), 1);
    };
}

/**
 * Creates a listener for the `hardwareInput` port that closes the pause menu.
 * @param {() => void} onResume Called on the release of a key that was pressed in the menu, so the program receives no part of that key press.
 * @returns {(event: import('core/ports/hardwareInput').HardwareInputEvent) => void}
 */
export function createResumeHandler(onResume) {
    const heldCodes = new Set();

    return ({type, code}) => {
        if (type === 'down') {
            heldCodes.add(code);
        } else if (heldCodes.delete(code) && RESUME_CODES.includes(code)) {
            onResume();
        }
    };
}
