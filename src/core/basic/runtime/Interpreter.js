import {BasicError, ErrorCode} from '../BasicError';
import {CodeCache} from '../compiler/CodeCache';
import {CYCLES_PER_FRAME, MAX_WORK_PER_FRAME} from '../limits';
import {skipIdleLoop} from './idleLoops';
import {Runtime} from './Runtime';

const TIMER_PERIOD = 5184000;

/**
 * @typedef {object} StatementObserver
 * @property {Uint8Array} watchFlags By statement index: 1 if `shouldSuspend` is called before the statement.
 * @property {(statement: import('../parser/nodes').Statement, callDepth: number) => boolean} shouldSuspend Not called again when the statement resumes.
 * @property {Float64Array} statementCycles By statement index. The full cost of each statement that runs is added to it.
 */

/** Runs the main program and its handlers within their cycle budgets. A program's fault ends it and is kept in `state.error`. */
export class Interpreter {
    /**
     * @param {import('../parser/parseProgram').ParsedProgram} program
     * @param {import('core/machine/Machine').Machine} machine
     * @param {{timerStart: number}} options
     */
    constructor(program, machine, {timerStart}) {
        this.runtime = new Runtime(program, machine, {timerStart: timerStart % TIMER_PERIOD});
        this.state = this.runtime.state;
        this.meter = this.runtime.meter;
        this.runSlice = this.meter.dispatcher.runSlice;
        this.codeCache = new CodeCache(this.runtime);
        /** @type {StatementObserver | null} */
        this.observer = null;
        this.state.instruction = this.codeCache.getInstruction(this.runtime.mainScope, 0, 0);
    }

    /** Runs or resumes the main program's part of a frame. `state.isSuspended` tells whether it is unfinished. */
    runMain() {
        const {state} = this;
        try {
            if (state.isSuspended) {
                this.runStatements();
            } else if (!state.hasEnded && !state.isPaused) {
                this.startMain();
            }
        } catch (error) {
            this.recordError(error);
        }
    }

    /**
     * Runs or resumes a handler.
     * @param {import('./CallStack').CallSite} handler Ignored when resuming.
     * @param {number} initialCycles What the interrupt has cost before the handler.
     * @returns {number | null} The cost of the interrupt, or null if an observer has suspended it.
     */
    runHandler(handler, initialCycles) {
        const {state, meter} = this;
        try {
            if (!state.isSuspended) {
                this.enterHandler(handler, initialCycles);
            }
            this.runStatements();
            if (state.isSuspended) {
                return null;
            }
            if (!state.hasYielded || meter.cycles >= CYCLES_PER_FRAME) {
                throw new BasicError(ErrorCode.HANDLER_TOO_SLOW, {max: CYCLES_PER_FRAME});
            }
            state.instruction = state.interruptedInstruction;
            state.interruptedInstruction = null;
        } catch (error) {
            this.recordError(error);
        }
        const {cycles} = meter;
        meter.cycles = cycles + state.interruptedCycles;
        state.handlerWork += meter.work;
        return cycles;
    }

    /** Advances TIMER and grants the next frame's cycles. Excess cycles carry over; unused ones are lost. */
    finishFrame() {
        const {state, meter} = this;
        state.timer = (state.timer + 1) % TIMER_PERIOD;
        state.handlerWork = 0;
        meter.cycles = Math.max(0, meter.cycles - CYCLES_PER_FRAME);
    }

    startMain() {
        const {state} = this;
        state.hasYielded = false;
        this.meter.work = 0;
        if (state.isReadingInput) {
            this.runSlice(0);
        } else if (state.waitFrameCount > 0) {
            state.waitFrameCount--;
        } else {
            if (state.isBusy && this.observer === null) {
                skipIdleLoop(this);
            }
            this.runStatements();
            state.isBusy = !state.hasYielded;
        }
    }

    enterHandler(handler, initialCycles) {
        const {state, meter} = this;
        state.interruptedInstruction = state.instruction;
        state.interruptedCycles = meter.cycles;
        state.hasYielded = false;
        meter.cycles = initialCycles;
        meter.work = 0;
        state.instruction = this.runtime.callStack.push(handler);
    }

    // Apart from INPUT, which yields, a statement has no more units of work than cycles. So a slice of n static cycles starts no statement beyond n of either.
    runStatements() {
        const {state, meter, observer} = this;
        const isResuming = state.isSuspended;
        state.isSuspended = false;
        if (observer !== null) {
            this.runObservedStatements(observer, isResuming);
            return;
        }
        while (!state.hasYielded) {
            const freeCycles = CYCLES_PER_FRAME - meter.cycles;
            const freeWork = MAX_WORK_PER_FRAME - meter.work;
            const sliceLimit = freeCycles < freeWork ? freeCycles : freeWork;
            if (sliceLimit <= 0) {
                return;
            }
            this.runSlice(sliceLimit);
        }
    }

    // A call costs about as much as a statement on Hermes, so an unwatched statement reaches the observer only through its arrays.
    runObservedStatements(observer, isResuming) {
        const {state, meter} = this;
        const {watchFlags, statementCycles} = observer;
        let {instruction} = state;
        let {cycles} = meter;
        let canSuspend = !isResuming;
        meter.dispatcher.setSliceLimit(0);
        while (!state.hasYielded && cycles < CYCLES_PER_FRAME && meter.work < MAX_WORK_PER_FRAME) {
            const {index} = instruction.statement;
            const isWatched = watchFlags[index];
            if (isWatched && canSuspend && observer.shouldSuspend(instruction.statement, this.runtime.callStack.depth)) {
                state.isSuspended = true;
                return;
            }
            const previousCycles = cycles;
            canSuspend = true;
            meter.cycles = cycles + instruction.cycles;
            meter.work += instruction.workUnits;
            const nextInstruction = instruction.execute();
            cycles = meter.cycles;
            if (nextInstruction === instruction && !isWatched) {
                // A jump to itself spends the whole slice at once.
                meter.dispatcher.setSliceLimit(CYCLES_PER_FRAME - cycles);
            }
            instruction = nextInstruction;
            state.instruction = instruction;
            statementCycles[index] += cycles - previousCycles;
        }
    }

    recordError(error) {
        if (!(error instanceof BasicError)) {
            throw error;
        }
        const {line, column} = this.state.instruction.statement;
        this.state.error = error.line === null ? Object.assign(error, {line, column}) : error;
        this.state.hasEnded = true;
    }
}
