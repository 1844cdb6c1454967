import {clamp} from 'core/clamp';
import {FRAMES_PER_SECOND} from 'core/playback/timing';

/** How far back a run can be rewound: 10 seconds. */
export const HISTORY_FRAME_COUNT = 10 * FRAMES_PER_SECOND;

/** The bound on the total size of the snapshots. The history gets shorter before it exceeds this. */
export const MAX_HISTORY_BYTES = 32 * 1024 * 1024;

// A seek replays up to one interval of frames.
const MIN_SNAPSHOT_INTERVAL = 15;
const MAX_SNAPSHOT_INTERVAL = 120;
/** Large snapshots are spaced so that they copy no more than this for each frame. */
const SNAPSHOT_BYTES_PER_FRAME = 8 * 1024;

function getSnapshotInterval(byteLength) {
    return clamp(Math.ceil(byteLength / SNAPSHOT_BYTES_PER_FRAME), MIN_SNAPSHOT_INTERVAL, MAX_SNAPSHOT_INTERVAL);
}

/** The recent past of an emulator, as periodic snapshots and the input of each frame since the oldest one. */
export class RewindHistory {
    snapshots = [];
    inputs = [];
    nextSnapshotFrame = 0;
    /** True while one snapshot alone would exceed the bound. */
    isProgramTooLarge = false;

    /**
     * @param {import('core/emulator/Emulator').Emulator} emulator It must be between two frames.
     * @param {number} [maxByteLength]
     */
    constructor(emulator, maxByteLength = MAX_HISTORY_BYTES) {
        this.emulator = emulator;
        this.maxByteLength = maxByteLength;
        this.addSnapshot();
    }

    /** @returns {number} The estimated size of all snapshots. */
    get byteLength() {
        return this.snapshots.reduce((sum, snapshot) => sum + snapshot.byteLength, 0);
    }

    /** @returns {{firstFrame: number, lastFrame: number} | null} The values of `frameCount` that `seekFrame` accepts. */
    getRange() {
        if (this.snapshots.length === 0) {
            return null;
        }
        const oldestFrame = this.snapshots[0].frameCount;
        const lastFrame = oldestFrame + this.inputs.length;
        return {firstFrame: Math.max(oldestFrame, lastFrame - HISTORY_FRAME_COUNT), lastFrame};
    }

    /** @param {import('core/emulator/FrameLoop').FrameInput} input The input of the frame that the emulator has just completed. */
    recordFrame(input) {
        const {frameCount} = this.emulator;
        if (this.snapshots.length > 0) {
            this.inputs.push(input);
        }
        if (this.snapshots[1]?.frameCount <= frameCount - HISTORY_FRAME_COUNT) {
            this.evictOldestSnapshot();
        }
        if (frameCount >= this.nextSnapshotFrame) {
            this.addSnapshot();
        }
    }

    /** @param {number} frame Within `getRange()`. Later frames stay recorded. */
    seekFrame(frame) {
        const {emulator, snapshots, inputs} = this;
        // Replaying at least one frame draws the picture with the layers that are hidden now.
        emulator.restoreSnapshot(snapshots.findLast((snapshot) => snapshot.frameCount < frame) ?? snapshots[0]);
        while (emulator.frameCount < frame) {
            emulator.runFrame(inputs[emulator.frameCount - snapshots[0].frameCount]);
        }
    }

    /** @returns {import('core/emulator/FrameLoop').FrameInput[]} The inputs of the frames after the emulator's, which are no longer recorded. */
    discardFuture() {
        const {frameCount} = this.emulator;
        this.snapshots = this.snapshots.filter((snapshot) => snapshot.frameCount <= frameCount);
        const newestSnapshot = this.snapshots[this.snapshots.length - 1];
        this.nextSnapshotFrame = newestSnapshot.frameCount + getSnapshotInterval(newestSnapshot.byteLength);
        return this.inputs.splice(frameCount - this.snapshots[0].frameCount);
    }

    /** Discards everything. Recording starts again with the next snapshot that is due. */
    clear() {
        this.snapshots = [];
        this.inputs = [];
    }

    /** @private */
    addSnapshot() {
        const byteLength = this.emulator.measureSnapshot();
        while (this.snapshots.length > 0 && this.byteLength + byteLength > this.maxByteLength) {
            this.evictOldestSnapshot();
        }
        this.isProgramTooLarge = byteLength > this.maxByteLength;
        if (!this.isProgramTooLarge) {
            this.snapshots.push({...this.emulator.createSnapshot(), byteLength});
        }
        this.nextSnapshotFrame = this.emulator.frameCount + getSnapshotInterval(byteLength);
    }

    /** @private */
    evictOldestSnapshot() {
        const {frameCount} = this.snapshots.shift();
        this.inputs = this.snapshots.length > 0 ? this.inputs.slice(this.snapshots[0].frameCount - frameCount) : [];
    }
}
