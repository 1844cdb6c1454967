// Some programs switch the keyboard off between two entries, or on alternate frames to read the gamepad. The panel must not flicker with them.
const CLOSE_DELAY_FRAMES = 6;

/** Decides whether the on-screen keyboard is open, from the program's keyboard mode and the user's choice. */
export class KeyboardPanelState {
    /** @type {'off' | 'on' | 'optional'} The program's mode, which becomes 'off' only after a delay. */
    mode = 'off';
    offFrameCount = 0;
    requestCount = 0;
    /** @type {boolean | null} */
    isOpenedByUser = null;

    /** @param {{keyboardMode: 'off' | 'on' | 'optional', keyboardRequestCount: number}} status The emulator's status after a frame. */
    updateFromStatus({keyboardMode, keyboardRequestCount}) {
        this.offFrameCount = keyboardMode === 'off' ? this.offFrameCount + 1 : 0;
        if (this.offFrameCount === 0 || this.offFrameCount > CLOSE_DELAY_FRAMES) {
            this.mode = keyboardMode;
        }
        if (keyboardRequestCount !== this.requestCount) {
            this.requestCount = keyboardRequestCount;
            this.isOpenedByUser = null;
        }
    }

    /** @param {boolean} isOpen The user's choice, which lasts until the next INPUT or KEYBOARD ON. */
    setOpen(isOpen) {
        this.isOpenedByUser = isOpen;
    }

    /** @returns {boolean} */
    isOpen() {
        return this.mode !== 'off' && (this.isOpenedByUser ?? this.mode === 'on');
    }
}
