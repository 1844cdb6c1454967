import {clamp} from 'core/clamp';
import {Profiler} from './Profiler';
import {RewindHistory} from './RewindHistory';
import {Stepper} from './Stepper';

/** @typedef {'continue' | 'entry' | 'line' | 'over' | 'frame'} DebugCommand How far to run. 'entry' stops before the main program's next statement. */
/** @typedef {'pause' | 'step' | 'breakpoint' | 'rewind' | 'ended' | 'failed'} StopReason */

function isInputEmpty({gamepads, touch, key, pause}) {
    return gamepads.every((bits) => bits === 0) && touch === null && key === 0 && !pause;
}

/** Runs an emulator under control: breakpoints, steps, profiling and rewinding. It has no clock; its owner calls `runFrame` until it stops. */
export class Debugger {
    /** @type {DebugCommand} */
    command = 'continue';
    /** The input of the frame in progress. */
    frameInput = null;
    /** The cycle counter at the start of the frame in progress. */
    carriedCycles = 0;
    /** The recorded inputs of the frames that a rewind has undone, which steps use again. */
    undoneInputs = [];
    isRewound = false;

    /**
     * @param {import('core/emulator/Emulator').Emulator} emulator It must be between two frames.
     * @param {import('./TraceLog').TraceLog} log It may hold earlier output.
     */
    constructor(emulator, log) {
        this.emulator = emulator;
        this.log = log;
        this.history = new RewindHistory(emulator);
        this.profiler = new Profiler(emulator.program.statements.length);
        this.stepper = new Stepper(emulator, this.profiler.statementCycles);
        this.persistentRam = emulator.getPersistentRam();
        /** @type {StopReason | null} Null while a command is in progress. */
        this.stopReason = this.getFinalState();
        if (emulator.frameCount > 0) {
            this.profiler.recordTiming(emulator, 0);
        }
        emulator.setObserver(this.stepper);
        emulator.setTraceListener(log.addEntry);
    }

    /** @returns {Uint8Array} As of the newest frame that ran to its end: never half-written, and unaffected by `seekFrame`. */
    getPersistentRam() {
        return this.persistentRam;
    }

    /** @returns {boolean} Whether a frame has begun and is not complete. */
    isInsideFrame() {
        return this.emulator.getPosition().phase !== 'idle';
    }

    /** @param {DebugCommand} command Has no effect once the program has ended. */
    beginCommand(command) {
        this.command = command;
        this.stopReason = this.getFinalState();
        if (command === 'entry') {
            this.stepper.beginEntryStep();
        } else if (command === 'line' || command === 'over') {
            this.stepper.beginLineStep({entersCalls: command === 'line'});
        } else {
            this.stepper.cancelStep();
        }
    }

    /** Abandons the command in progress, if any. */
    pause() {
        this.stopReason ??= 'pause';
    }

    /**
     * Runs to the end of the frame, or until the command or a breakpoint sets `stopReason`.
     * @param {() => import('core/emulator/FrameLoop').FrameInput} takeInput Called only if a new frame begins.
     * @returns {boolean} Whether the frame is complete.
     */
    runFrame(takeInput) {
        const {emulator} = this;
        const diskState = emulator.machine.diskDrive.state;
        const previousDisk = diskState.storedDisk;
        if (!this.isInsideFrame()) {
            this.beginFrame(takeInput());
        }
        const isComplete = emulator.runFrame(this.frameInput);
        // A stored SAVE cannot be undone, and a run that continued from before it would overwrite the disk with older files.
        if (diskState.storedDisk !== previousDisk) {
            this.history.clear();
        }
        if (isComplete) {
            this.finishFrame();
        } else {
            this.stopReason = this.stepper.isAtBreakpoint ? 'breakpoint' : 'step';
        }
        return isComplete;
    }

    /** @param {number} frame The `frameCount` to stop at. It is limited to the recorded range. */
    seekFrame(frame) {
        const range = this.history.getRange();
        if (range === null) {
            return;
        }
        if (this.isInsideFrame()) {
            this.undoneInputs.unshift(this.frameInput);
        }
        this.emulator.setObserver(null);
        this.log.isMuted = true;
        this.history.seekFrame(clamp(frame, range.firstFrame, range.lastFrame));
        this.log.isMuted = false;
        this.emulator.setObserver(this.stepper);
        this.isRewound = this.emulator.frameCount < range.lastFrame;
        this.stopReason = this.getFinalState() ?? (this.isRewound ? 'rewind' : 'pause');
    }

    /** Leaves the emulator between two frames, without an observer. */
    detach() {
        this.emulator.setObserver(null);
        if (this.isInsideFrame()) {
            this.emulator.runFrame();
        }
        this.log.discardFrames(this.emulator.frameCount);
    }

    /** @private */
    beginFrame(liveInput) {
        const {frameCount} = this.emulator;
        this.log.discardFrames(frameCount);
        if (this.isRewound) {
            this.isRewound = false;
            this.profiler.discardFrames(frameCount);
            this.undoneInputs.unshift(...this.history.discardFuture());
        }
        if (this.command === 'continue' || !isInputEmpty(liveInput)) {
            this.undoneInputs.length = 0;
        }
        this.frameInput = this.undoneInputs.shift() ?? liveInput;
        this.carriedCycles = this.emulator.interpreter.meter.cycles;
    }

    /** @private */
    finishFrame() {
        this.history.recordFrame(this.frameInput);
        this.profiler.recordTiming(this.emulator, this.carriedCycles);
        this.profiler.profiledFrameCount++;
        this.persistentRam = this.emulator.getPersistentRam();
        this.stopReason = this.getFinalState() ?? (this.command === 'frame' ? 'step' : null);
    }

    /** @private */
    getFinalState() {
        const {state} = this.emulator.getStatus();
        return state === 'ended' || state === 'failed' ? state : null;
    }
}
