import {Button} from 'core/machine/registers';

const AXES = [Button.UP | Button.DOWN, Button.LEFT | Button.RIGHT];

/** The on-screen gamepad while the program is stopped: a press holds a button down, and the next press releases it. */
export class LatchingGamepad {
    latchedBits = 0;
    pressedBitsBySource = new Map();

    /**
     * @param {string} sourceId
     * @param {number} bits Every button that is under a finger on this control.
     */
    setButtons(sourceId, bits) {
        const newBits = bits & ~(this.pressedBitsBySource.get(sourceId) ?? 0);
        this.pressedBitsBySource.set(sourceId, bits);
        this.latchedBits ^= newBits;
        // The console reads opposite directions as neither, so the newer one replaces the older.
        for (const axisBits of AXES.filter((candidate) => candidate & newBits)) {
            this.latchedBits &= ~axisBits | newBits;
        }
    }

    /** Releases every button. */
    reset() {
        this.latchedBits = 0;
        this.pressedBitsBySource.clear();
    }
}
