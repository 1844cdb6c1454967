import {Button} from 'core/machine/registers';

/** The register bit of each button, by its name in a key map. */
export const BUTTON_BITS = Object.freeze({up: Button.UP, down: Button.DOWN, left: Button.LEFT, right: Button.RIGHT, a: Button.A, b: Button.B});

/** The number of gamepads that the console has. */
export const PLAYER_COUNT = 2;

// tan(30°): a straight direction spans 60° and a diagonal 30°, because an accidental diagonal is the more harmful mistake.
const DIAGONAL_SLOPE = 0.577;

/**
 * Converts an offset from the centre of a d-pad or stick to one of eight directions.
 * @param {number} x Positive to the right.
 * @param {number} y Positive downwards.
 * @param {number} deadZoneRadius Offsets shorter than this are neutral.
 * @returns {number} A combination of `BUTTON_BITS`.
 */
export function getDirectionBits(x, y, deadZoneRadius) {
    if (Math.hypot(x, y) < deadZoneRadius) {
        return 0;
    }
    const horizontalBit = x < 0 ? BUTTON_BITS.left : BUTTON_BITS.right;
    const verticalBit = y < 0 ? BUTTON_BITS.up : BUTTON_BITS.down;
    const isHorizontal = Math.abs(x) > Math.abs(y) * DIAGONAL_SLOPE;
    const isVertical = Math.abs(y) > Math.abs(x) * DIAGONAL_SLOPE;
    return (isHorizontal ? horizontalBit : 0) | (isVertical ? verticalBit : 0);
}

/**
 * @param {number} playerIndex 0 or 1.
 * @param {import('./keyMap').ButtonName | 'start' | 'select'} buttonName
 * @returns {string} The `code` of a game controller's button in a `HardwareInputEvent`, such as 'Controller1Up'.
 */
export function getControllerCode(playerIndex, buttonName) {
    return `Controller${playerIndex + 1}${buttonName[0].toUpperCase()}${buttonName.slice(1)}`;
}
