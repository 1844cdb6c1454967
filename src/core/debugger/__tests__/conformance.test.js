import {expandInputs} from 'core/emulator/trace/expandInputs';
import {createJobEmulator} from 'core/emulator/trace/runTraceJob';
import {convertFrameToColors} from 'core/machine/frame';
import {computeChecksum} from 'core/program/bytes';
import {loadConformanceCases} from 'test/conformance/loadConformanceCases';
import {Debugger} from '../Debugger';
import {TraceLog} from '../TraceLog';

const cases = loadConformanceCases().filter(({expected}) => expected.error?.phase !== 'compile');

function describeFrame({frame, machine, error}) {
    return `${computeChecksum(convertFrameToColors(frame))} ${computeChecksum(machine.memory.bytes)} ${error?.code}`;
}

function describeOutput(emulator) {
    return {frame: describeFrame(emulator), audio: computeChecksum(new Uint8Array(emulator.audioLeft.buffer))};
}

/** Calls `runFrame` with each frame's input until the job or the program ends, and describes the frames that it completes. */
function recordFrames(emulator, job, runFrame) {
    const frameInputs = expandInputs(job.inputs, job.frameCount);
    const outputs = [];
    let hasEnded = false;
    while (emulator.frameCount < job.frameCount && !hasEnded) {
        if (runFrame(frameInputs[emulator.frameCount])) {
            outputs.push(describeOutput(emulator));
            hasEnded = ['ended', 'failed'].includes(emulator.getStatus().state);
        }
    }
    return outputs;
}

function repeatCommand(programDebugger, job, command) {
    return recordFrames(programDebugger.emulator, job, (input) => {
        programDebugger.beginCommand(command);
        return programDebugger.runFrame(() => input);
    });
}

describe.each(cases)('$name', ({job}) => {
    const createDebugger = () => new Debugger(createJobEmulator(job), new TraceLog());
    let expectedOutputs;

    beforeAll(() => {
        const emulator = createJobEmulator(job);
        expectedOutputs = recordFrames(emulator, job, (input) => emulator.runFrame(input));
    });

    it('gives the same frames when stepped, with a breakpoint on every line', () => {
        const programDebugger = createDebugger();
        programDebugger.stepper.setBreakpoints(programDebugger.emulator.program.statements.map(({line}) => line));

        expect(repeatCommand(programDebugger, job, 'line')).toEqual(expectedOutputs);
    });

    it('gives the same frames when rewound', () => {
        const programDebugger = createDebugger();
        const {emulator, history} = programDebugger;

        // A SAVE clears the history, so the rewind is repeated along the way.
        const outputs = recordFrames(emulator, job, (input) => {
            programDebugger.runFrame(() => input);
            const {frameCount} = emulator;
            if (history.getRange() !== null && (frameCount % 7 === 1 || frameCount === expectedOutputs.length)) {
                programDebugger.seekFrame(0);
                programDebugger.seekFrame(frameCount);
            }
            return true;
        });

        expect(outputs).toEqual(expectedOutputs);
    });

    it('gives the same frames when continued from the middle with the same inputs', () => {
        const programDebugger = createDebugger();
        const outputs = repeatCommand(programDebugger, job, 'continue');

        programDebugger.seekFrame(Math.floor(outputs.length / 2));
        const keptOutputs = outputs.slice(0, programDebugger.emulator.frameCount);
        const repeatedOutputs = programDebugger.isRewound ? repeatCommand(programDebugger, job, 'continue') : [];

        expect(repeatedOutputs.length > 0 || /\bSAVE\b/i.test(job.programText)).toBe(true);
        expect([...keptOutputs, ...repeatedOutputs]).toEqual(expectedOutputs);
    });
});
