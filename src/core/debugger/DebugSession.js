import {Observable} from 'core/Observable';
import {Debugger} from './Debugger';
import {readMachineState} from './debugState';
import {LatchingGamepad} from './LatchingGamepad';
import {ScreenPreview} from './video/ScreenPreview';

/** While the program runs, subscribers hear of every 15th frame: four times a second. */
const REFRESH_INTERVAL_FRAMES = 15;

// Enough to finish the current frame and reach a stop in the next one. A longer command, such as a step over INPUT, continues in real time.
const IMMEDIATE_FRAME_COUNT = 2;

/** The debugger of a run session, across restarts: it takes the user's commands and publishes a `DebugState`. */
export class DebugSession extends Observable {
    gamepad = new LatchingGamepad();
    screenPreview = new ScreenPreview();
    /** @type {Uint8Array | null} Shown in place of the emulator's frame while that is out of date. */
    previewFrame = null;
    breakpointLines = [];
    hiddenLayers = 0;

    /** @param {import('core/playback/RunSession').RunSession} runSession */
    constructor(runSession) {
        super();
        this.runSession = runSession;
        this.attachEmulator();
    }

    /** @returns {import('./debugState').DebugState} The same object until the next refresh. */
    getState = () => this.state;

    /** @returns {boolean} */
    isStopped() {
        return this.debugger.stopReason !== null;
    }

    /** Starts on the run session's present emulator. */
    attachEmulator() {
        const {emulator, traceLog} = this.runSession;
        this.debugger = new Debugger(emulator, traceLog);
        this.debugger.stepper.setBreakpoints(this.breakpointLines);
        emulator.machine.video.setHiddenLayers(this.hiddenLayers);
        this.gamepad.reset();
        this.previewFrame = null;
        this.publishState(null);
    }

    /** Returns the emulator to normal running. */
    detachEmulator() {
        this.debugger.emulator.machine.video.setHiddenLayers(0);
        this.debugger.detach();
    }

    /** @returns {boolean} Whether a frame was completed. Nothing runs while the program is stopped. */
    runFrame() {
        if (this.isStopped()) {
            return false;
        }
        const {emulator} = this.debugger;
        const isComplete = this.debugger.runFrame(() => this.takeFrameInput());
        // A picture with raster effects cannot be drawn from memory alone, so there the last complete frame stays.
        this.updatePreview(!isComplete && emulator.interpreter.state.rasterHandler === null);
        if (this.isStopped() || emulator.frameCount % REFRESH_INTERVAL_FRAMES === 0) {
            this.publishState(this.state);
        }
        return isComplete;
    }

    /** @param {import('./Debugger').DebugCommand} command */
    runCommand(command) {
        const stateBeforeCommand = this.state;
        this.debugger.beginCommand(command);
        for (let count = 0; count < IMMEDIATE_FRAME_COUNT && !this.isStopped(); count++) {
            this.runSession.runFrame();
        }
        if (command === 'continue' && !this.isStopped()) {
            this.gamepad.reset();
        }
        this.publishState(stateBeforeCommand);
        this.runSession.publishOutput();
    }

    /** Stops between two frames. */
    pause() {
        this.debugger.pause();
        this.publishState(this.state.previous);
        this.runSession.publishOutput();
    }

    /** @param {number} frame See `Debugger.seekFrame`. */
    seekFrame(frame) {
        this.debugger.seekFrame(frame);
        this.previewFrame = null;
        this.runSession.invalidateFrame();
        this.publishState(this.state);
        this.runSession.publishOutput();
    }

    /** @param {number[]} lines Ascending. */
    setBreakpoints(lines) {
        this.breakpointLines = lines;
        this.debugger.stepper.setBreakpoints(lines);
    }

    /** @type {import('core/input/InputBuffer').InputBuffer['setButtons']} */
    setButtons(sourceId, bits) {
        if (this.isStopped()) {
            this.gamepad.setButtons(sourceId, bits);
            this.publishState(this.state.previous);
        } else {
            this.runSession.input.setButtons(sourceId, bits);
        }
    }

    /** @param {number} layerFlag `DisplayFlag.SPRITES`, `BG0` or `BG1`. The program cannot tell that a layer is hidden. */
    toggleLayer(layerFlag) {
        const {emulator} = this.debugger;
        this.hiddenLayers ^= layerFlag;
        emulator.machine.video.setHiddenLayers(this.hiddenLayers);
        if (this.isStopped() && !this.debugger.isInsideFrame() && emulator.frameCount > this.state.rewindRange?.firstFrame) {
            // Replaying the last frame keeps its raster effects.
            this.seekFrame(emulator.frameCount);
            return;
        }
        this.updatePreview(this.isStopped());
        this.publishState(this.state.previous);
        this.runSession.publishOutput();
    }

    /** Starts the totals of the lines and SUBs again. */
    resetProfile() {
        this.debugger.profiler.resetTotals();
        this.publishState(this.state.previous);
    }

    /** Removes all TRACE output. */
    clearLog() {
        this.debugger.log.discardFrames(0);
        this.publishState(this.state.previous);
    }

    /** @private */
    takeFrameInput() {
        const input = this.runSession.input.takeFrameInput(this.debugger.emulator.canAcceptKey());
        input.gamepads[0] |= this.gamepad.latchedBits;
        return input;
    }

    /** @private */
    updatePreview(isNeeded) {
        if (isNeeded || this.previewFrame !== null) {
            this.previewFrame = isNeeded ? this.screenPreview.renderFrame(this.debugger.emulator.machine.memory.bytes, this.hiddenLayers) : null;
            this.runSession.invalidateFrame();
        }
    }

    /** @private */
    publishState(previousState) {
        const machineState = readMachineState(this.debugger);
        const {memory, variables} = previousState ?? machineState;
        this.state = {...machineState, previous: {memory, variables}, latchedBits: this.gamepad.latchedBits, hiddenLayers: this.hiddenLayers};
        this.notifyListeners();
    }
}
