import {BasicError, ErrorCode} from '../BasicError';
import {BYTES_PER_WORK_UNIT, MAX_WORK_PER_FRAME} from '../limits';
import {createDispatcher} from './createDispatcher';

/** The cost of clearing the screen before frame 0. */
const INITIAL_CYCLES = 4096;
const MAX_WORK_PER_CHARGE = MAX_WORK_PER_FRAME / 2;
const FATAL_WORK = MAX_WORK_PER_FRAME * 4;

/** Counts the cycles and the work of the main program, or of the handler that interrupts it. */
export class CycleMeter {
    /** @param {{instruction: import('../compiler/CodeCache').Instruction}} state */
    constructor(state) {
        this.cycles = INITIAL_CYCLES;
        this.work = 0;
        /** An extra charge shortens its slice, so that the budgets are checked in time. */
        this.dispatcher = createDispatcher(state, this);
    }

    /**
     * Adds an extra cost. The counter wraps at 32 bits, as it does in LowRes NX.
     * @param {number} cycles May be negative.
     * @param {number} [byteCount] How many bytes the host processed, if not one for each cycle.
     */
    charge(cycles, byteCount) {
        this.cycles = (this.cycles + cycles) | 0;
        if (cycles > 0) {
            this.dispatcher.shortenSlice(cycles);
            if (cycles >= BYTES_PER_WORK_UNIT) {
                this.chargeWork(byteCount ?? cycles);
            }
        } else if (cycles < 0) {
            this.dispatcher.setSliceLimit(0);
        }
    }

    /**
     * Adds host work that has no cycle cost.
     * @param {number} byteCount
     * @throws {BasicError} STATEMENT_TOO_SLOW if the running statement alone has done the work of several frames.
     */
    chargeWork(byteCount) {
        if (byteCount < BYTES_PER_WORK_UNIT) {
            return;
        }
        const exactUnits = byteCount / BYTES_PER_WORK_UNIT;
        const units = exactUnits < MAX_WORK_PER_CHARGE ? exactUnits | 0 : MAX_WORK_PER_CHARGE;
        this.work += units;
        this.dispatcher.shortenSlice(units);
        if (this.work > FATAL_WORK) {
            throw new BasicError(ErrorCode.STATEMENT_TOO_SLOW);
        }
    }
}
