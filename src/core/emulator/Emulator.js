import {parseProgram} from 'core/basic/parser/parseProgram';
import {readCallStack, readVariables} from 'core/basic/runtime/inspection';
import {Interpreter} from 'core/basic/runtime/Interpreter';
import {createInterpreterSnapshot, measureInterpreterSnapshot, restoreInterpreterSnapshot} from 'core/basic/runtime/snapshot';
import {Machine} from 'core/machine/Machine';
import {ROM_SIZE} from 'core/machine/registers';
import {FrameLoop} from './FrameLoop';

/** @type {import('./FrameLoop').FrameInput} */
export const NO_INPUT = Object.freeze({gamepads: [0, 0], touch: null, key: 0, pause: false});

/**
 * @typedef {object} EmulatorOptions
 * @property {string} sourceCode
 * @property {import('core/program/dataDisk').DataDisk} [dataDisk] The program's own ROM entries.
 * @property {import('core/program/dataDisk').DataDisk} [attachedDisk] What LOAD and SAVE use.
 * @property {boolean} [isToolRun]
 * @property {Uint8Array | null} [persistentRam]
 * @property {number} [timerStart]
 * @property {(disk: import('core/program/dataDisk').DataDisk) => void} [onDiskSave]
 * @property {() => void} [onDiskFull]
 * @property {(entry: {text: string, line: number, frame: number}) => void} [onTrace]
 */

function getRunState({error, hasEnded, isPaused}) {
    if (hasEnded) {
        return error ? 'failed' : 'ended';
    }
    return isPaused ? 'paused' : 'running';
}

/** A console that runs one program, a frame at a time. */
export class Emulator {
    /**
     * @param {EmulatorOptions} options
     * @throws {import('core/basic/BasicError').BasicError} The first compile error.
     */
    constructor({sourceCode, timerStart = 0, onTrace, ...machineOptions}) {
        this.program = parseProgram(sourceCode);
        this.machine = new Machine(machineOptions);
        this.interpreter = new Interpreter(this.program, this.machine, {timerStart: Math.floor(timerStart)});
        this.setTraceListener(onTrace);
        this.frameLoop = new FrameLoop(this.interpreter, this.machine);
        /** The indexed picture. Each frame overwrites it. */
        this.frame = this.machine.video.frame;
        /** The samples of the latest frame. */
        this.audioLeft = this.machine.audio.left;
        this.audioRight = this.machine.audio.right;
        /** For each scanline of the latest frame, 1 if slow interrupts made it black. */
        this.overrunLines = this.frameLoop.overrunLines;
    }

    /** @returns {number} The number of complete frames. */
    get frameCount() {
        return this.frameLoop.state.frameCount;
    }

    /** @returns {boolean} Whether the latest frame changed `frame`. */
    get hasFrameChanged() {
        return this.machine.video.hasFrameChanged;
    }

    /** @returns {import('core/basic/BasicError').BasicError | null} The run-time error that stopped the program. */
    get error() {
        return this.interpreter.state.error;
    }

    /** @returns {{main: number, vbl: number, raster: number}} The cycles of the latest frame, or of a suspended one so far. */
    get cycleUsage() {
        const {mainCycles, vblCycles, rasterCycles} = this.frameLoop.state;
        return {main: mainCycles, vbl: vblCycles, raster: rasterCycles};
    }

    /**
     * Runs a frame, or resumes a suspended one. A program's fault sets `error` and is never thrown.
     * @param {import('./FrameLoop').FrameInput} [input] Ignored when resuming.
     * @returns {boolean} False if the observer has suspended the frame.
     */
    runFrame(input = NO_INPUT) {
        return this.frameLoop.runFrame(input);
    }

    /** @returns {boolean} Whether a key sent with the next frame would reach the program without replacing an unread one. */
    canAcceptKey() {
        return this.machine.input.canAcceptKey();
    }

    /** @returns {Uint8Array} A copy of the RAM that is kept between runs. */
    getPersistentRam() {
        return this.machine.getPersistentRam();
    }

    /** @returns {object} What the host needs to choose its controls; see docs/emulator.md. */
    getStatus() {
        const {state} = this.interpreter;
        const {input, diskDrive} = this.machine;
        return {
            state: getRunState(state),
            gamepadCount: input.getGamepadCount(),
            isTouchEnabled: input.isTouchEnabled(),
            keyboardMode: input.getKeyboardMode(),
            keyboardRequestCount: input.state.keyboardRequestCount,
            isWaitingForInput: state.isReadingInput && !state.hasEnded,
            isGamepadBlockedByKeyboard: input.state.hasBlockedGamepadRead,
            needsStartButton: state.needsStartButton || state.isPaused,
            hasUnsavedChanges: diskDrive.state.hasUnsavedChanges,
        };
    }

    /** @param {EmulatorOptions['onTrace'] | null} onTrace Without one, TRACE formats nothing. Call this between frames. */
    setTraceListener(onTrace) {
        const {runtime, codeCache} = this.interpreter;
        runtime.onTrace = onTrace ? (text, line) => onTrace({text, line, frame: this.frameCount}) : null;
        codeCache.discardCode();
    }

    /** @param {import('core/basic/runtime/Interpreter').StatementObserver | null} observer Takes effect with the next `runFrame`. */
    setObserver(observer) {
        this.interpreter.observer = observer;
    }

    /** @returns {{phase: 'idle' | 'vbl' | 'main' | 'raster', scanline: number, line: number, column: number, callDepth: number}} */
    getPosition() {
        const {phase, scanline} = this.frameLoop.state;
        const {line, column} = this.interpreter.state.instruction.statement;
        return {phase, scanline, line, column, callDepth: this.interpreter.runtime.callStack.depth};
    }

    /** @returns {import('core/basic/runtime/inspection').StackFrame[]} Innermost first. */
    getCallStack() {
        return readCallStack(this.interpreter.runtime);
    }

    /** @returns {import('core/basic/runtime/inspection').VariableView[]} */
    getVariables() {
        return readVariables(this.interpreter.runtime);
    }

    /** @returns {number} An estimate of the bytes that `createSnapshot` would keep alive now. It copies nothing. */
    measureSnapshot() {
        return this.machine.memory.bytes.length - ROM_SIZE + this.frame.length + measureInterpreterSnapshot(this.interpreter);
    }

    /** @returns {{frameCount: number}} An opaque copy of all state. */
    createSnapshot() {
        const machine = this.machine.createSnapshot();
        const interpreter = createInterpreterSnapshot(this.interpreter);
        return {frameCount: this.frameCount, machine, interpreter, frameLoop: {...this.frameLoop.state}, overrunLines: this.overrunLines.slice()};
    }

    /** @param {object} snapshot Created by this same emulator between two frames. It can be restored any number of times. */
    restoreSnapshot(snapshot) {
        this.machine.restoreSnapshot(snapshot.machine);
        restoreInterpreterSnapshot(this.interpreter, snapshot.interpreter);
        Object.assign(this.frameLoop.state, snapshot.frameLoop);
        this.overrunLines.set(snapshot.overrunLines);
    }
}
