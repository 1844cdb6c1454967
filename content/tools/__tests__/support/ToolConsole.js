import fs from 'node:fs';
import path from 'node:path';
import {getEntry} from 'core/program/dataDisk';
import {parseNxText} from 'core/program/nxFormat';
import {HeadlessConsole} from 'test/HeadlessConsole';

// A pass of a tool's main loop that has no input to handle costs fewer cycles than this.
const MAX_IDLE_CYCLES = 2000;
// A frame that only finishes earlier work, or ends at a LOAD or SAVE, is cheap too, so one idle frame is not enough.
const REQUIRED_IDLE_FRAMES = 3;
const SAVE_BUTTON = {x: 140, y: 8};

/**
 * @param {string} id
 * @returns {{sourceCode: string, dataDisk: object[]}} The built-in tool with that file name.
 */
export function readTool(id) {
    return parseNxText(fs.readFileSync(path.join(__dirname, '..', '..', `${id}.nx`), 'utf8'));
}

/**
 * @param {number} column
 * @param {number} row
 * @returns {{x: number, y: number}} The center of the 16 × 16 button whose top-left cell is at `column`, `row`.
 */
export function getButtonPoint(column, row) {
    return {x: column * 8 + 8, y: row * 8 + 8};
}

/**
 * @param {number} index
 * @param {ArrayLike<number>} bytes
 * @param {string} [comment]
 * @returns {object} A RomEntry.
 */
export function createEntry(index, bytes, comment = 'IMPORTED') {
    return {index, comment, bytes: Uint8Array.from(bytes)};
}

/**
 * @param {number} byteCount
 * @returns {number[]} Deterministic bytes with a prime period, so that data at a wrong offset differs.
 */
export function createVariedBytes(byteCount) {
    return Array.from({length: byteCount}, (_, index) => (index * 37 + 11) % 251);
}

/** Runs a tool on an attached disk. Each step of a gesture lasts until the tool has finished reacting to it. */
export class ToolConsole extends HeadlessConsole {
    constructor(tool, attachedDisk) {
        super(tool, {attachedDisk, isToolRun: true});
        this.runUntil(() => this.emulator.canAcceptKey());
        this.applyInput();
    }

    applyInput(input) {
        let idleFrameCount = 0;
        this.runFrames(1, input);
        const isIdle = () => {
            const {main} = this.emulator.cycleUsage;
            idleFrameCount = main > 0 && main < MAX_IDLE_CYCLES ? idleFrameCount + 1 : 0;
            return idleFrameCount === REQUIRED_IDLE_FRAMES;
        };
        this.runUntil(isIdle, {input: {...input, key: 0}});
    }

    /** Taps each of `points` in turn. */
    tapEach(...points) {
        points.forEach((point) => this.tapScreen(point));
    }

    /** Taps `point` `count` times. */
    tapRepeatedly(point, count) {
        this.tapEach(...Array(count).fill(point));
    }

    /** Presses and releases each of `buttons` in turn. */
    pressEach(...buttons) {
        buttons.forEach((button) => this.pressButtons(button));
    }

    /** Taps SAVE, and returns the disk that the tool stored last, or null. */
    saveDisk() {
        this.tapScreen(SAVE_BUTTON);
        return this.getSavedDisk();
    }

    /** Taps SAVE, and returns the bytes of entry `index` as an array. */
    saveAndReadEntry(index) {
        return Array.from(getEntry(this.saveDisk(), index).bytes);
    }
}
