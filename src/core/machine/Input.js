import {SCREEN_HEIGHT, SCREEN_WIDTH} from './frame';
import {Button, FIRST_PRINTABLE_KEY, InputRegister, KeyCode} from './registers';

const {GAMEPADS, TOUCH_X, TOUCH_Y, KEY, STATUS, ENABLE} = InputRegister;
const MAX_GAMEPAD_COUNT = 2;
const ALL_BUTTONS = 0x3f;
const VERTICAL_BUTTONS = Button.UP | Button.DOWN;
const HORIZONTAL_BUTTONS = Button.LEFT | Button.RIGHT;
const STATUS_PAUSE = 0x01;
const STATUS_TOUCHED = 0x02;
const ENABLE_GAMEPAD_COUNT = 0x03;
const ENABLE_KEYBOARD = 0x04;
const ENABLE_TOUCH = 0x08;
const LAST_PRINTABLE_KEY = 126;
const CONTROL_KEYS = new Set(Object.values(KeyCode));

function cancelOppositeDirections(buttons) {
    const vertical = (buttons & VERTICAL_BUTTONS) === VERTICAL_BUTTONS ? VERTICAL_BUTTONS : 0;
    const horizontal = (buttons & HORIZONTAL_BUTTONS) === HORIZONTAL_BUTTONS ? HORIZONTAL_BUTTONS : 0;
    return buttons & ALL_BUTTONS & ~(vertical | horizontal);
}

function isKnownKey(key) {
    return (key >= FIRST_PRINTABLE_KEY && key <= LAST_PRINTABLE_KEY) || CONTROL_KEYS.has(key);
}

/** The input registers. Reading a button, the touch state or a key enables that device if it is disabled. */
export class Input {
    /** @param {import('./Memory').Memory} memory */
    constructor(memory) {
        this.bytes = memory.bytes;
        this.state = {
            // One byte for each player.
            previousGamepads: 0,
            wasTouched: false,
            // A device is implicit if a read enabled it rather than a statement.
            isGamepadImplicit: false,
            isKeyboardImplicit: false,
            isKeyboardOptional: false,
            // Rises with each request for the keyboard, so that the host can reopen a panel that the user has dismissed.
            keyboardRequestCount: 0,
            // Set from the end of an INPUT until the next key is read. Another INPUT would discard a key latched in between.
            isBetweenEntries: false,
            // Set when the program reads a gamepad that the keyboard blocks, until the keyboard mode is set again.
            hasBlockedGamepadRead: false,
        };
    }

    /**
     * Stores the host's input in the registers of the enabled devices.
     * @param {{gamepads: number[], touch: {x: number, y: number} | null, key: number}} frameInput
     */
    latch({gamepads, touch, key}) {
        const {bytes} = this;
        if (key && this.isKeyboardEnabled() && isKnownKey(key)) {
            bytes[KEY] = key;
        }
        if (touch && this.isTouchEnabled()) {
            bytes[STATUS] |= STATUS_TOUCHED;
            bytes[TOUCH_X] = Math.min(Math.max(touch.x, 0), SCREEN_WIDTH - 1);
            bytes[TOUCH_Y] = Math.min(Math.max(touch.y, 0), SCREEN_HEIGHT - 1);
        } else {
            bytes[STATUS] &= ~STATUS_TOUCHED;
        }
        const activeCount = this.getActiveGamepadCount();
        for (let player = 0; player < MAX_GAMEPAD_COUNT; player++) {
            const address = GAMEPADS + player;
            bytes[address] = player < activeCount ? (bytes[address] & ~ALL_BUTTONS) | cancelOppositeDirections(gamepads[player]) : 0;
        }
    }

    /** Saves the registers that the next frame's taps are compared with. */
    saveTapState() {
        this.state.previousGamepads = this.bytes[GAMEPADS] | (this.bytes[GAMEPADS + 1] << 8);
        this.state.wasTouched = (this.bytes[STATUS] & STATUS_TOUCHED) !== 0;
    }

    /** Registers a press of the pause button, which belongs to gamepad 0. */
    requestPause() {
        if (this.getActiveGamepadCount() > 0) {
            this.bytes[STATUS] |= STATUS_PAUSE;
        }
    }

    isPauseRequested() {
        return (this.bytes[STATUS] & STATUS_PAUSE) !== 0;
    }

    clearPauseRequest() {
        this.bytes[STATUS] &= ~STATUS_PAUSE;
    }

    /** Sets the gamepad count, and releases all buttons and the touch. */
    enableGamepads(count) {
        this.setGamepadCount(count, false);
        this.bytes.fill(0, GAMEPADS, GAMEPADS + MAX_GAMEPAD_COUNT);
        this.bytes[STATUS] &= ~STATUS_TOUCHED;
    }

    getGamepadCount() {
        return Math.min(this.bytes[ENABLE] & ENABLE_GAMEPAD_COUNT, MAX_GAMEPAD_COUNT);
    }

    /** Returns whether the keyboard makes the gamepads read 0, which an implicit one does not. */
    isGamepadBlockedByKeyboard() {
        return this.isKeyboardEnabled() && !this.state.isKeyboardImplicit;
    }

    /** Returns whether `player` holds any of the `Button` bits in `mask`. */
    isButtonHeld(player, mask) {
        const enabledDevices = this.bytes[ENABLE];
        const count = enabledDevices & ENABLE_GAMEPAD_COUNT;
        if (enabledDevices & ENABLE_KEYBOARD) {
            this.state.hasBlockedGamepadRead = !this.state.isKeyboardImplicit;
        }
        if (count <= player && (count === 0 || this.state.isGamepadImplicit)) {
            this.setGamepadCount(player + 1, true);
        }
        return (this.bytes[GAMEPADS + player] & mask) !== 0;
    }

    /** Returns whether `isButtonHeld` is true now and was false in the previous frame. */
    isButtonTapped(player, mask) {
        return this.isButtonHeld(player, mask) && ((this.state.previousGamepads >> (player * 8)) & mask) === 0;
    }

    enableTouch() {
        this.bytes[ENABLE] |= ENABLE_TOUCH;
    }

    isTouchEnabled() {
        return (this.bytes[ENABLE] & ENABLE_TOUCH) !== 0;
    }

    isTouched() {
        this.enableTouch();
        return (this.bytes[STATUS] & STATUS_TOUCHED) !== 0;
    }

    isTapped() {
        return this.isTouched() && !this.state.wasTouched;
    }

    getTouchX() {
        this.enableTouch();
        return this.bytes[TOUCH_X];
    }

    getTouchY() {
        this.enableTouch();
        return this.bytes[TOUCH_Y];
    }

    /** @param {'off' | 'on' | 'optional'} mode */
    setKeyboardMode(mode) {
        this.bytes[ENABLE] = (this.bytes[ENABLE] & ~ENABLE_KEYBOARD) | (mode === 'off' ? 0 : ENABLE_KEYBOARD);
        this.state.isKeyboardOptional = mode === 'optional';
        this.state.isKeyboardImplicit = false;
        this.state.hasBlockedGamepadRead = false;
        this.state.keyboardRequestCount += mode === 'on' ? 1 : 0;
    }

    /** @returns {'off' | 'on' | 'optional'} An implicit keyboard is optional if the program has another input device. */
    getKeyboardMode() {
        if (!this.isKeyboardEnabled()) {
            return 'off';
        }
        const hasOtherDevice = this.getGamepadCount() > 0 || this.isTouchEnabled();
        return this.state.isKeyboardOptional || (this.state.isKeyboardImplicit && hasOtherDevice) ? 'optional' : 'on';
    }

    /** Returns whether a key that is latched now reaches the program, and overwrites no unread key. */
    canAcceptKey() {
        return this.isKeyboardEnabled() && this.bytes[KEY] === 0 && !this.state.isBetweenEntries;
    }

    /** Like `takeKey`, but first enables the keyboard if it is disabled. */
    readKey() {
        if (!this.isKeyboardEnabled()) {
            this.setKeyboardMode('on');
            this.state.isKeyboardImplicit = true;
        }
        return this.takeKey();
    }

    /** Returns the unread key, or 0 if there is none, and clears the register. */
    takeKey() {
        const key = this.bytes[KEY];
        this.bytes[KEY] = 0;
        this.state.isBetweenEntries = false;
        return key;
    }

    /** Records that an INPUT has completed. */
    endEntry() {
        this.state.isBetweenEntries = true;
    }

    isKeyboardEnabled() {
        return (this.bytes[ENABLE] & ENABLE_KEYBOARD) !== 0;
    }

    getActiveGamepadCount() {
        return this.isGamepadBlockedByKeyboard() ? 0 : this.getGamepadCount();
    }

    setGamepadCount(count, isImplicit) {
        this.bytes[ENABLE] = (this.bytes[ENABLE] & ~ENABLE_GAMEPAD_COUNT) | count;
        this.state.isGamepadImplicit = isImplicit;
    }
}
