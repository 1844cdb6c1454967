import {BUTTON_BITS, getControllerCode, getDirectionBits} from './gamepad';

const BUTTON_NAMES = [...Object.keys(BUTTON_BITS), 'start', 'select'];
const STICK_DEAD_ZONE = 0.45;

function isButtonHeld(controls, buttonName) {
    const {stickX = 0, stickY = 0, hatX = 0, hatY = 0} = controls;
    const directionBits = getDirectionBits(stickX, stickY, STICK_DEAD_ZONE) | getDirectionBits(hatX, hatY, STICK_DEAD_ZONE);
    return controls[buttonName] > 0 || (directionBits & BUTTON_BITS[buttonName]) !== 0;
}

/** Turns the control values of game controllers into down and up events. */
export class ControllerTracker {
    controlsByPlayer = new Map();

    /** @param {(event: import('core/ports/hardwareInput').HardwareInputEvent) => void} listener */
    constructor(listener) {
        this.listener = listener;
    }

    /**
     * @param {number} playerIndex
     * @param {Record<string, number>} changedControls Buttons by name as 0..1; `stickX`, `stickY`, `hatX` and `hatY` as -1..1, y downwards.
     */
    updateController(playerIndex, changedControls) {
        this.setControls(playerIndex, {...this.controlsByPlayer.get(playerIndex), ...changedControls});
    }

    /** Sends an up event for every button that is held. */
    releaseAll() {
        this.controlsByPlayer.forEach((controls, playerIndex) => this.setControls(playerIndex, {}));
    }

    setControls(playerIndex, controls) {
        const previousControls = this.controlsByPlayer.get(playerIndex) ?? {};
        this.controlsByPlayer.set(playerIndex, controls);
        for (const buttonName of BUTTON_NAMES) {
            const isHeld = isButtonHeld(controls, buttonName);
            if (isHeld !== isButtonHeld(previousControls, buttonName)) {
                this.listener({type: isHeld ? 'down' : 'up', code: getControllerCode(playerIndex, buttonName), text: ''});
            }
        }
    }
}
