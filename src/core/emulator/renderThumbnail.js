import {encodeFramePng} from 'core/image/png';
import {Emulator} from './Emulator';

/** Two seconds, which is past the fade-in of most title screens. */
const FRAME_COUNT = 120;

/** The run blocks the JavaScript thread, so a slow program gets fewer frames. */
const TIMEOUT_MS = 250;

/**
 * Runs a program briefly without input. After a run-time error, the picture shows what the program had drawn.
 * @param {import('./Emulator').EmulatorOptions} emulatorOptions
 * @returns {Uint8Array} The last frame as a 160 × 128 PNG.
 * @throws {import('core/basic/BasicError').BasicError} The first compile error.
 */
export function renderThumbnail(emulatorOptions) {
    const emulator = new Emulator(emulatorOptions);
    const deadline = Date.now() + TIMEOUT_MS;
    do {
        emulator.runFrame();
    } while (emulator.frameCount < FRAME_COUNT && emulator.getStatus().state === 'running' && Date.now() < deadline);
    return encodeFramePng(emulator.frame);
}
