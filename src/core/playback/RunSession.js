import {BasicError} from 'core/basic/BasicError';
import {DebugSession} from 'core/debugger/DebugSession';
import {TraceLog} from 'core/debugger/TraceLog';
import {Emulator} from 'core/emulator/Emulator';
import {InputBuffer} from 'core/input/InputBuffer';
import {SCREEN_LAYOUT} from 'core/machine/frame';
import {Observable} from 'core/Observable';
import {buildEmulatorOptions} from './buildEmulatorOptions';
import {GifRecorder} from './GifRecorder';
import {KeyboardPanelState} from './KeyboardPanelState';
import {buildRunState, isSameRunState} from './runState';
import {startPlayback} from './startPlayback';

const BLACK_FRAME = new Uint8Array(SCREEN_LAYOUT.byteCount);

/**
 * A program in the console, across restarts: its emulator, input, sound and storage, without any layout.
 * Subscribers hear only of changes to `getState()`, never of frames. Create one with `openRunSession`.
 */
export class RunSession extends Observable {
    input = new InputBuffer();
    /** @type {Emulator | null} Null if the program does not compile. Replaced on restart. */
    emulator = null;
    compileError = null;
    /** @type {DebugSession | null} Null while the debugger is closed. */
    debugSession = null;
    frameListeners = new Set();
    isFramePending = false;
    state = null;

    /** @param {{program: object, storage: import('./RunStorage').RunStorage, frameClock: object, audioOutput: object}} options */
    constructor({program, storage, frameClock, audioOutput}) {
        super();
        this.program = program;
        this.storage = storage;
        this.ports = {frameClock, audioOutput};
        this.bootEmulator();
    }

    /** @returns {import('./runState').RunState} The same object until something in it changes. */
    getState = () => this.state;

    /** @returns {Uint8Array} The indexed frame on the screen. The next frame overwrites it. */
    getFrame() {
        return this.debugSession?.previewFrame ?? this.emulator?.frame ?? BLACK_FRAME;
    }

    /** @returns {{frame: Uint8Array, durationMs: number}[]} The recording, or the screen as a still if no frame has run. */
    getClip() {
        const clip = this.recorder.getClip();
        return clip.length > 0 ? clip : [{frame: this.getFrame(), durationMs: 0}];
    }

    /** Makes the next `publishOutput` show a machine that has changed without completing a frame. */
    invalidateFrame() {
        this.isFramePending = true;
        this.keyboardPanel.updateFromStatus(this.emulator.getStatus());
    }

    /** @type {import('core/ports/consoleDisplay').FrameSource['subscribeToFrames']} */
    subscribeToFrames(listener) {
        this.frameListeners.add(listener);
        listener(this.getFrame());
        return () => this.frameListeners.delete(listener);
    }

    /**
     * Runs the program in real time, with sound. Input from before the call is discarded, unless it was given to the stopped debugger.
     * @param {{volume: number, onInterruption: () => void, onError: (error: Error) => void}} options See `startPlayback`.
     * @returns {() => void} Freezes the machine and stores what is pending.
     */
    play(options) {
        if (this.debugSession === null) {
            this.input.reset();
        }
        const callbacks = {runFrame: () => this.runFrame(), onFramesRun: () => this.publishOutput()};
        const stopPlayback = startPlayback({...this.ports, ...callbacks, ...options, mode: 'foreground'});
        return () => {
            stopPlayback();
            this.input.reset();
            this.trackWrite(this.flushStorage());
        };
    }

    /**
     * Runs one frame with the buffered input. Nothing is shown until `publishOutput`.
     * @returns {Emulator}
     */
    runFrame() {
        const {emulator} = this;
        const isComplete = this.debugSession ? this.debugSession.runFrame() : emulator.runFrame(this.input.takeFrameInput(emulator.canAcceptKey()));
        if (!isComplete) {
            return emulator;
        }
        this.isFramePending ||= emulator.hasFrameChanged;
        this.recorder.addFrame(emulator.frame, emulator.hasFrameChanged);
        this.storage.recordFrame(this.getStorageSource());
        this.keyboardPanel.updateFromStatus(emulator.getStatus());
        if (this.keyboardPanel.mode === 'off') {
            this.input.clearKeys();
        }
        // Formatting thousands of messages in each frame would slow a game that nobody is debugging.
        if (this.debugSession === null && this.traceLog.isFilledByFrame(emulator.frameCount - 1)) {
            emulator.setTraceListener(null);
        }
        return emulator;
    }

    /** Sends the frame and the state to their subscribers, each only if it has changed. */
    publishOutput() {
        if (this.isFramePending) {
            this.isFramePending = false;
            this.frameListeners.forEach((listener) => listener(this.getFrame()));
        }
        const state = buildRunState(this);
        if (this.state === null || !isSameRunState(state, this.state)) {
            this.state = state;
            this.notifyListeners();
        }
    }

    /** @param {boolean} isOpen Whether the user wants the on-screen keyboard. */
    setKeyboardOpen(isOpen) {
        this.keyboardPanel.setOpen(isOpen);
        this.publishOutput();
    }

    /** @returns {boolean} False for a program that does not compile, and for an asset pack, whose code is the viewer's. */
    canDebug() {
        return this.emulator !== null && this.program.kind !== 'asset';
    }

    /** Attaches the debugger without stopping the program. Requires `canDebug()`. */
    openDebugger() {
        this.debugSession = new DebugSession(this);
        this.input.reset();
        this.publishOutput();
    }

    /** Lets the program go on from where the debugger left it. */
    closeDebugger() {
        this.debugSession.detachEmulator();
        this.debugSession = null;
        this.input.reset();
        this.invalidateFrame();
        this.publishOutput();
    }

    /** Repeats the writes that failed. */
    retrySave() {
        const {disk} = this.storage;
        return this.trackWrite(Promise.all([disk.save(disk.contents), this.flushStorage()]));
    }

    /** Runs the program from its first line, with its persistent RAM and with the disk as it was last saved. */
    restart() {
        this.trackWrite(this.flushStorage());
        this.bootEmulator();
    }

    /** Restarts the program as on its first run. */
    resetSaveData() {
        this.trackWrite(this.storage.clearSaveData());
        this.bootEmulator();
    }

    /** @returns {Promise<boolean>} False if something that the program saved could not be stored. */
    async close() {
        await Promise.all([this.flushStorage(), this.storage.disk.close()]);
        return this.storage.getFailure() !== 'writeFailed';
    }

    /**
     * The debugger can stop between two POKEs or in the past, so it decides which persistent RAM is stored.
     * @private
     */
    getStorageSource() {
        const {emulator, debugSession} = this;
        return debugSession
            ? {frame: emulator.frame, frameCount: emulator.frameCount, getPersistentRam: () => debugSession.debugger.getPersistentRam()}
            : emulator;
    }

    /** @private */
    async flushStorage() {
        if (this.emulator !== null) {
            await this.storage.flush(this.getStorageSource());
        }
    }

    /** @private */
    async trackWrite(write) {
        await write;
        this.publishOutput();
    }

    /** @private */
    bootEmulator() {
        const {disk, persistentRam} = this.storage;
        this.traceLog = new TraceLog();
        try {
            this.emulator = new Emulator({
                ...buildEmulatorOptions(this.program),
                attachedDisk: disk.contents,
                isToolRun: disk.owner !== null,
                persistentRam: persistentRam.bytes,
                onDiskSave: (contents) => this.trackWrite(disk.save(contents)),
                onDiskFull: () => disk.markFull(),
                onTrace: this.traceLog.addEntry,
            });
        } catch (error) {
            if (!(error instanceof BasicError)) {
                throw error;
            }
            this.compileError = error;
        }
        this.recorder = new GifRecorder();
        this.keyboardPanel = new KeyboardPanelState();
        this.input.reset();
        this.isFramePending = true;
        this.debugSession?.attachEmulator();
        this.debugSession?.runCommand('entry');
        this.publishOutput();
    }
}
