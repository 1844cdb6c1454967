import {BasicError} from 'core/basic/BasicError';
import {parseProgram} from 'core/basic/parser/parseProgram';
import {expandInputs} from 'core/emulator/trace/expandInputs';
import {createJobEmulator} from 'core/emulator/trace/runTraceJob';
import {ProgramFileError} from 'core/program/ProgramFileError';

function getAllocatedBytes() {
    return globalThis.HermesInternal.getInstrumentedStats().js_totalAllocatedBytes;
}

function compileJob(job) {
    try {
        return createJobEmulator(job);
    } catch (error) {
        if (error instanceof BasicError || error instanceof ProgramFileError) {
            return null;
        }
        throw error;
    }
}

/**
 * Times one job on Hermes. The run stops after the frame of a run-time error, and the means are null after a compile error.
 * `compileMs` includes parsing the `.nx` text and creating the machine.
 * @param {import('core/emulator/trace/runTraceJob').TraceJob} job
 * @returns {{compileMs: number, meanFrameMs: number | null, meanFrameBytes: number | null}}
 */
export default function measureJob(job) {
    const frameInputs = expandInputs(job.inputs ?? [], job.frameCount);
    parseProgram.clear(); // Two jobs with the same source must both pay for parsing it.
    const compileStartTime = Date.now();
    const emulator = compileJob(job);
    const compileMs = Date.now() - compileStartTime;
    if (!emulator) {
        return {compileMs, meanFrameMs: null, meanFrameBytes: null};
    }

    const startBytes = getAllocatedBytes();
    const startTime = Date.now();
    let frameCount = 0;
    while (frameCount < frameInputs.length && !emulator.error) {
        emulator.runFrame(frameInputs[frameCount++]);
    }
    return {compileMs, meanFrameMs: (Date.now() - startTime) / frameCount, meanFrameBytes: (getAllocatedBytes() - startBytes) / frameCount};
}
