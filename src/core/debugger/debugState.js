/**
 * What the debugger's panel shows of the machine at one moment.
 * @typedef {object} MachineState
 * @property {import('./Debugger').StopReason | null} stopReason Null while the program runs.
 * @property {ReturnType<import('core/emulator/Emulator').Emulator['getPosition']>} position
 * @property {number} frame The frame that is in progress or comes next.
 * @property {{firstFrame: number, lastFrame: number} | null} rewindRange
 * @property {boolean} isTooLargeToRewind
 * @property {import('core/basic/runtime/inspection').StackFrame[]} callStack
 * @property {import('core/basic/runtime/inspection').VariableView[]} variables An array's `values` are not copied.
 * @property {import('./Profiler').FrameTiming[]} timings
 * @property {{statementCycles: Float64Array, frameCount: number}} profile
 * @property {import('./TraceLog').LogEntry[]} logEntries
 * @property {Uint8Array} memory
 */

/**
 * `previous` is what changes are marked against: the state before the latest step or refresh.
 * @typedef {MachineState & {previous: Pick<MachineState, 'memory' | 'variables'>, latchedBits: number, hiddenLayers: number}} DebugState
 */

/**
 * @param {import('./Debugger').Debugger} programDebugger
 * @returns {MachineState}
 */
export function readMachineState(programDebugger) {
    const {emulator, history, profiler, log, stopReason} = programDebugger;
    const frame = emulator.frameCount;
    return {
        stopReason,
        position: emulator.getPosition(),
        frame,
        rewindRange: history.getRange(),
        isTooLargeToRewind: history.isProgramTooLarge,
        callStack: emulator.getCallStack(),
        variables: emulator.getVariables(),
        timings: profiler.listTimings(frame),
        profile: {statementCycles: profiler.statementCycles.slice(), frameCount: profiler.profiledFrameCount},
        logEntries: log.listEntries(programDebugger.isInsideFrame() ? frame + 1 : frame),
        memory: emulator.machine.memory.bytes.slice(),
    };
}
