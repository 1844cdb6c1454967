import {resolveBreakpoints} from './breakpoints';

/** The emulator's `StatementObserver`: it decides before which statement a frame is suspended. */
export class Stepper {
    /** Where the step in progress began, or null. */
    origin = null;
    /** Whether the latest suspension is at a breakpoint. */
    isAtBreakpoint = false;

    /**
     * @param {import('core/emulator/Emulator').Emulator} emulator
     * @param {Float64Array} statementCycles Receives the cost of each statement.
     */
    constructor(emulator, statementCycles) {
        const statementCount = emulator.program.statements.length;
        this.emulator = emulator;
        this.statementCycles = statementCycles;
        this.breakpointFlags = new Uint8Array(statementCount);
        // The last statement marks the end of the code and has no line of its own.
        this.stepFlags = new Uint8Array(statementCount).fill(1, 0, statementCount - 1);
    }

    /** @returns {Uint8Array} For each statement, 1 if `shouldSuspend` must be asked. */
    get watchFlags() {
        return this.origin ? this.stepFlags : this.breakpointFlags;
    }

    /** @param {number[]} lines Ascending. */
    setBreakpoints(lines) {
        this.breakpointFlags = resolveBreakpoints(this.emulator.program.statements, lines);
    }

    /** Suspends before the next statement of the main program. */
    beginEntryStep() {
        this.origin = {phase: 'main', line: 0, column: 0, callDepth: 0, entersCalls: true};
    }

    /** @param {{entersCalls: boolean}} options */
    beginLineStep({entersCalls}) {
        this.origin = {...this.emulator.getPosition(), entersCalls};
    }

    /** Leaves only the breakpoints in effect. */
    cancelStep() {
        this.origin = null;
    }

    /** @type {import('core/basic/runtime/Interpreter').StatementObserver['shouldSuspend']} */
    shouldSuspend(statement, callDepth) {
        const {origin} = this;
        // A step that begins between frames has not yet passed the statement that is shown as the current one.
        if (origin?.phase === 'idle' && this.getPhase() === 'main') {
            origin.phase = 'main';
            if (statement.line === origin.line && statement.column === origin.column) {
                return false;
            }
        }
        this.isAtBreakpoint = this.breakpointFlags[statement.index] === 1;
        return this.isAtBreakpoint || (this.hasLeftOrigin(statement, callDepth) && this.isInSteppedCode());
    }

    /** @private */
    hasLeftOrigin({line, column}, callDepth) {
        const {origin} = this;
        if (callDepth !== origin.callDepth) {
            return origin.entersCalls || callDepth < origin.callDepth;
        }
        return line !== origin.line || column <= origin.column;
    }

    /**
     * A step enters no other handler, or each WAIT VBL would lead through 128 raster interrupts.
     * @private
     */
    isInSteppedCode() {
        const phase = this.getPhase();
        return phase === 'main' || phase === this.origin.phase;
    }

    /** @private */
    getPhase() {
        return this.emulator.getPosition().phase;
    }
}
