import {ButtonLatch} from './ButtonLatch';
import {PLAYER_COUNT} from './gamepad';
import {TouchLatch} from './TouchLatch';

/** Enough for the longest INPUT line and its Enter. Later keys are dropped. */
export const MAX_QUEUED_KEYS = 256;

/** Collects input events as they arrive and hands them to the emulator one frame at a time. */
export class InputBuffer {
    constructor() {
        this.reset();
    }

    /** Releases everything that is held and discards everything that is pending. */
    reset() {
        this.buttonLatches = Array.from({length: PLAYER_COUNT}, () => new ButtonLatch());
        this.touchLatch = new TouchLatch();
        this.keyQueue = [];
        this.isStartPending = false;
    }

    /**
     * @param {string} sourceId Names the control, so that several can drive one gamepad.
     * @param {number} bits Every button that the control holds.
     * @param {number} [playerIndex]
     */
    setButtons(sourceId, bits, playerIndex = 0) {
        this.buttonLatches[playerIndex].setButtons(sourceId, bits);
    }

    /** @param {import('./TouchLatch').Point | null} point */
    setTouch(point) {
        this.touchLatch.setPoint(point);
    }

    /** @param {number} key A console key code. */
    enqueueKey(key) {
        if (this.keyQueue.length < MAX_QUEUED_KEYS) {
            this.keyQueue.push(key);
        }
    }

    /** Discards the keys that the program has not read. */
    clearKeys() {
        this.keyQueue.length = 0;
    }

    /** Sends the pause input in the next frame. */
    pressStart() {
        this.isStartPending = true;
    }

    /**
     * @param {boolean} canAcceptKey False keeps the next key in the queue.
     * @returns {{gamepads: number[], touch: import('./TouchLatch').Point | null, key: number, pause: boolean}} The argument of `runFrame`.
     */
    takeFrameInput(canAcceptKey) {
        const pause = this.isStartPending;
        this.isStartPending = false;
        return {
            gamepads: this.buttonLatches.map((latch) => latch.takeSample()),
            touch: this.touchLatch.takeSample(),
            key: canAcceptKey ? (this.keyQueue.shift() ?? 0) : 0,
            pause,
        };
    }
}
