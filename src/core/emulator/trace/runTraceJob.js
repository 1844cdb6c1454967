import CRC32 from 'crc-32';
import {BasicError} from 'core/basic/BasicError';
import {convertFrameToRgba} from 'core/machine/frame';
import {ROM_SIZE, VOICE_BYTES, VOICE_COUNT, VoiceRegister, VOICES_START} from 'core/machine/registers';
import {readScreenText} from 'core/machine/screenText';
import {parseNxText} from 'core/program/nxFormat';
import {ProgramFileError} from 'core/program/ProgramFileError';
import {Emulator} from '../Emulator';
import {expandInputs} from './expandInputs';

/** @typedef {{programText: string, diskText?: string | null, frameCount: number, inputs?: import('./expandInputs').InputEvent[]}} TraceJob */

/**
 * @typedef {object} TraceResult
 * @property {{phase: 'compile' | 'run', code: string, line: number, frame?: number} | null} error
 * @property {string[]} frames For each frame, the CRC-32 of the RGBA screen and that of the RAM.
 * @property {number[][]} audioRms For each frame, the level of the left and the right channel.
 * @property {string[]} text The rows of text that the screen shows at the end.
 */

function formatChecksum(bytes) {
    return (CRC32.buf(bytes) >>> 0).toString(16).padStart(8, '0');
}

// The peak meters are left out, because they depend on how often the audio chip updates its envelopes.
function computeRamChecksum(memoryBytes) {
    const ram = memoryBytes.slice(ROM_SIZE);
    for (let voice = 0; voice < VOICE_COUNT; voice++) {
        ram[VOICES_START + voice * VOICE_BYTES + VoiceRegister.PEAK - ROM_SIZE] = 0;
    }
    return formatChecksum(ram);
}

function computeRms(samples) {
    let sum = 0;
    for (let index = 0; index < samples.length; index++) {
        sum += samples[index] * samples[index];
    }
    return Math.sqrt(sum / samples.length);
}

/**
 * @param {TraceJob} job
 * @returns {Emulator}
 * @throws {BasicError | ProgramFileError}
 */
export function createJobEmulator({programText, diskText}) {
    return new Emulator({...parseNxText(programText), attachedDisk: diskText ? parseNxText(diskText).dataDisk : []});
}

/**
 * Runs one frame for each input, and stops after the frame of a run-time error. A frame that an observer suspends is resumed at once.
 * @param {Emulator} emulator
 * @param {import('../FrameLoop').FrameInput[]} frameInputs
 * @returns {TraceResult}
 */
export function traceFrames(emulator, frameInputs) {
    const frames = [];
    const audioRms = [];
    let screenChecksum = null;
    while (frames.length < frameInputs.length && !emulator.error) {
        if (emulator.runFrame(frameInputs[frames.length])) {
            if (emulator.hasFrameChanged || screenChecksum === null) {
                screenChecksum = formatChecksum(convertFrameToRgba(emulator.frame));
            }
            frames.push(`${screenChecksum} ${computeRamChecksum(emulator.machine.memory.bytes)}`);
            audioRms.push([computeRms(emulator.audioLeft), computeRms(emulator.audioRight)]);
        }
    }
    const error = emulator.error && {phase: 'run', code: emulator.error.code, line: emulator.error.line, frame: emulator.frameCount - 1};
    return {error, frames, audioRms, text: readScreenText(emulator.machine.memory.bytes)};
}

/**
 * @param {TraceJob} job
 * @returns {TraceResult} A fault in the source or the ROM entries is a compile error.
 */
export function runTraceJob(job) {
    try {
        return traceFrames(createJobEmulator(job), expandInputs(job.inputs ?? [], job.frameCount));
    } catch (error) {
        if (error instanceof BasicError || error instanceof ProgramFileError) {
            return {error: {phase: 'compile', code: error.code, line: error.line}, frames: [], audioRms: [], text: []};
        }
        throw error;
    }
}
