import {BasicError, ErrorCode} from '../BasicError';
import {BYTES_PER_WORK_UNIT} from '../limits';

/** A statement counts as a further unit of work for each of this many expression nodes. */
const NODES_PER_WORK_UNIT = 64;

function forbidInHandler(state, name, execute) {
    return () => {
        if (state.interruptedInstruction !== null) {
            throw new BasicError(ErrorCode.NOT_ALLOWED_IN_HANDLER, {name});
        }
        return execute();
    };
}

function chargeLongStatement(meter, nodeCount, execute) {
    const byteCount = (nodeCount / NODES_PER_WORK_UNIT) * BYTES_PER_WORK_UNIT;
    return () => {
        meter.chargeWork(byteCount);
        return execute();
    };
}

/**
 * @param {import('../runtime/Runtime').Runtime} runtime
 * @param {import('../parser/nodes').Statement} statement
 * @param {import('./CodeCache').Execute} execute
 * @returns {import('./CodeCache').Execute} `execute`, preceded by the checks that only a few statements need.
 */
export function addGuards({state, meter}, {command, cycles}, execute) {
    const meteredExecute = cycles >= NODES_PER_WORK_UNIT ? chargeLongStatement(meter, cycles, execute) : execute;
    return command.isForbiddenInHandler ? forbidInHandler(state, command.name, meteredExecute) : meteredExecute;
}
