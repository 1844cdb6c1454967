/**
 * An instruction's cost is its static cycles plus this fraction for each unit of work, so one sum counts both.
 * A slice has fewer than 2^20 units, so the fractions never add up to a cycle.
 */
export const COST_PER_WORK_UNIT = 2 ** -20;

/**
 * The dispatch loop. It runs a slice: the statements up to a limit of static cycles, which a running statement may lower.
 * The limit is a closure variable, because the loop reads it after every statement and Hermes reads a property far more slowly.
 * @param {{instruction: import('../compiler/CodeCache').Instruction}} state
 * @param {{cycles: number, work: number}} meter
 */
export function createDispatcher(state, meter) {
    let sliceLimit = 0;
    return {
        /** Runs at least one instruction, and charges the slice to `meter`. */
        runSlice(limit) {
            let {instruction} = state;
            let cost = 0;
            sliceLimit = limit;
            try {
                do {
                    cost += instruction.cost;
                    instruction = instruction.execute();
                } while (cost < sliceLimit);
            } finally {
                const cycles = cost | 0;
                state.instruction = instruction;
                meter.cycles += cycles;
                meter.work += (cost - cycles) / COST_PER_WORK_UNIT;
            }
        },
        getSliceLimit: () => sliceLimit,
        setSliceLimit(limit) {
            sliceLimit = limit;
        },
        shortenSlice(cycles) {
            sliceLimit -= cycles;
        },
    };
}
