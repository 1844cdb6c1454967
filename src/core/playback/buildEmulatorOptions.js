import {FRAMES_PER_SECOND} from './timing';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/**
 * Decides what the emulator runs for a loaded program.
 * @param {{kind: string, sourceCode: string, dataDisk: import('core/program/dataDisk').DataDisk}} program
 * @returns {{sourceCode: string, dataDisk: import('core/program/dataDisk').DataDisk, timerStart: number}} Options of `Emulator`.
 */
export function buildEmulatorOptions({sourceCode, dataDisk}) {
    // TIMER wraps after one day. Starting it at the time of day makes RANDOMIZE TIMER vary.
    const timerStart = Math.floor(((Date.now() % MS_PER_DAY) * FRAMES_PER_SECOND) / 1000);
    return {sourceCode, dataDisk, timerStart};
}
