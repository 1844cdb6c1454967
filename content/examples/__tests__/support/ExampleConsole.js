import fs from 'node:fs';
import path from 'node:path';
import {SPRITE_BYTES, SPRITE_OFFSET, SPRITES_START} from 'core/machine/registers';
import {HeadlessConsole} from 'test/HeadlessConsole';

// Longer than a complete game of any example.
const TIMEOUT_FRAMES = 30000;

/** The directory that holds ID.nx, ID.json and ID.png of each example. */
export const EXAMPLES_DIRECTORY = path.join(__dirname, '..', '..');

/**
 * @param {string} id
 * @returns {string} The `.nx` text of the example.
 */
export function readExample(id) {
    return fs.readFileSync(path.join(EXAMPLES_DIRECTORY, `${id}.nx`), 'utf8');
}

/** A HeadlessConsole that reads sprites and scores, and records cycle usage. */
export class ExampleConsole extends HeadlessConsole {
    /** The cycles of the most expensive frame so far. */
    peakCycleCount = 0;
    /** Whether a slow interrupt handler has made any scanline black. */
    hasOverrunLines = false;

    runFrames(frameCount, input) {
        for (let index = 0; index < frameCount; index++) {
            super.runFrames(1, input);
            const {main, vbl, raster} = this.emulator.cycleUsage;
            this.peakCycleCount = Math.max(this.peakCycleCount, main + vbl + raster);
            this.hasOverrunLines ||= this.emulator.overrunLines.includes(1);
        }
    }

    /**
     * Runs frames until the screen shows `text`.
     * @param {string} text
     * @param {(frame: number) => object} [getInput] Returns the input of each frame; `frame` counts from 0.
     * @throws {Error} After TIMEOUT_FRAMES frames.
     */
    runUntilText(text, getInput = () => ({})) {
        for (let frame = 0; !this.readText().includes(text); frame++) {
            if (frame === TIMEOUT_FRAMES) {
                throw new Error(`"${text}" is not shown after ${TIMEOUT_FRAMES} frames. Screen text:\n${this.readText()}`);
            }
            this.runFrames(1, getInput(frame));
        }
    }

    /**
     * @param {number} index
     * @returns {{x: number, y: number}} The screen position of the sprite's top-left corner.
     */
    readSpritePosition(index) {
        const [x, y] = this.readMemory(SPRITES_START + index * SPRITE_BYTES, SPRITE_BYTES);
        return {x: x - SPRITE_OFFSET, y: y - SPRITE_OFFSET};
    }

    /**
     * @param {number} firstIndex
     * @param {number} spriteCount
     * @returns {{x: number, y: number}[]}
     */
    readSpritePositions(firstIndex, spriteCount) {
        return Array.from({length: spriteCount}, (_, offset) => this.readSpritePosition(firstIndex + offset));
    }

    /** @returns {number} The first number on the screen that has at least five digits. */
    readScore() {
        return Number(/\d{5,}/.exec(this.readText())[0]);
    }
}
