import {MAX_WORK_PER_FRAME} from 'core/basic/limits';
import {SCREEN_HEIGHT} from 'core/machine/frame';

/** Cycles that the VBL interrupt may use before scanlines turn black. */
export const VBL_CYCLE_ALLOWANCE = 1140;

/** Cycles that each raster interrupt may use before its scanline turns black. */
export const RASTER_CYCLE_ALLOWANCE = 51;

/**
 * @typedef {object} FrameInput
 * @property {number[]} gamepads The button bits of each player.
 * @property {{x: number, y: number} | null} touch
 * @property {number} key The code of a newly pressed key, or 0.
 * @property {boolean} pause Whether the pause button was newly pressed.
 */

/** The order of a frame. Its position is plain data, so that a frame that an observer suspends can be resumed. */
export class FrameLoop {
    /**
     * @param {import('core/basic/runtime/Interpreter').Interpreter} interpreter
     * @param {import('core/machine/Machine').Machine} machine
     */
    constructor(interpreter, machine) {
        this.interpreter = interpreter;
        this.program = interpreter.state;
        this.machine = machine;
        this.state = {
            /** @type {'idle' | 'vbl' | 'main' | 'raster'} */
            phase: 'idle',
            scanline: 0,
            frameCount: 0,
            /** Interrupt cycles beyond their allowances. Scanlines are black while it is above 0. */
            overrunCycles: 0,
            mainCycles: 0,
            vblCycles: 0,
            rasterCycles: 0,
        };
        /** For each scanline, 1 if an overrun made it black. */
        this.overrunLines = new Uint8Array(SCREEN_HEIGHT);
    }

    /**
     * @param {FrameInput} input Ignored when a suspended frame is resumed.
     * @returns {boolean} Whether the frame is complete.
     */
    runFrame(input) {
        const {state} = this;
        if (state.phase === 'idle') {
            this.beginFrame(input);
            state.phase = 'vbl';
        }
        if (state.phase === 'vbl' && this.runVblInterrupt()) {
            state.phase = 'main';
        }
        if (state.phase === 'main' && this.runMainProgram()) {
            this.finishMainProgram();
            state.phase = 'raster';
        }
        if (state.phase === 'raster' && this.drawScanlines()) {
            state.frameCount++;
            state.phase = 'idle';
        }
        return state.phase === 'idle';
    }

    beginFrame(input) {
        const {state, program, machine} = this;
        machine.input.latch(input);
        if (input.pause && program.isPaused) {
            program.isPaused = false;
        } else if (input.pause) {
            machine.input.requestPause();
        }
        state.scanline = 0;
        state.mainCycles = 0;
        state.rasterCycles = 0;
        state.vblCycles = program.hasEnded ? 0 : machine.sequencer.update();
    }

    runVblInterrupt() {
        const {state, program, interpreter} = this;
        if (program.isSuspended || (program.vblHandler !== null && !program.hasEnded)) {
            const cycles = interpreter.runHandler(program.vblHandler, state.vblCycles);
            if (cycles === null) {
                return false;
            }
            state.vblCycles = cycles;
        } else {
            interpreter.meter.cycles += state.vblCycles;
        }
        state.overrunCycles = Math.max(0, state.overrunCycles + state.vblCycles - VBL_CYCLE_ALLOWANCE);
        return true;
    }

    runMainProgram() {
        const {interpreter} = this;
        const previousCycles = interpreter.meter.cycles;
        interpreter.runMain();
        this.state.mainCycles += interpreter.meter.cycles - previousCycles;
        return !this.program.isSuspended;
    }

    finishMainProgram() {
        const {program, machine} = this;
        machine.input.saveTapState();
        const canPause = program.isAutomaticPauseEnabled && !program.isReadingInput;
        if (machine.input.isPauseRequested() && !program.hasEnded && (program.isPaused || canPause)) {
            program.isPaused = !program.isPaused;
            machine.input.clearPauseRequest();
        }
        this.interpreter.finishFrame();
        machine.audio.renderFrame();
    }

    drawScanlines() {
        const {state, program} = this;
        if (program.isSuspended || state.overrunCycles > 0 || (program.rasterHandler !== null && !program.hasEnded)) {
            return this.drawInterruptedScanlines();
        }
        this.overrunLines.fill(0);
        this.machine.video.renderFrame();
        return true;
    }

    drawInterruptedScanlines() {
        const {state, program, interpreter, overrunLines} = this;
        const {video} = this.machine;
        for (let line = state.scanline; line < SCREEN_HEIGHT; line++) {
            let overrunCycles = state.overrunCycles - RASTER_CYCLE_ALLOWANCE;
            const isResuming = program.isSuspended;
            if (!isResuming) {
                video.beginLine(line);
            }
            if (isResuming || (program.rasterHandler !== null && !program.hasEnded && program.handlerWork < MAX_WORK_PER_FRAME)) {
                state.scanline = line;
                const cycles = interpreter.runHandler(program.rasterHandler, 0);
                if (cycles === null) {
                    return false;
                }
                state.rasterCycles += cycles;
                overrunCycles += cycles;
            }
            const isBlack = overrunCycles > 0;
            state.overrunCycles = isBlack ? overrunCycles : 0;
            overrunLines[line] = isBlack ? 1 : 0;
            video.drawLine(line, isBlack);
        }
        video.endFrame();
        return true;
    }
}
