import {CYCLES_PER_FRAME, MAX_WORK_PER_FRAME} from '../limits';
import {containsNode, NodeKind} from '../parser/nodes';

/** The longest loop that is recognised, in statements. */
const MAX_LOOP_LENGTH = 32;

function mayHaveEffect({kind, value}) {
    return kind === NodeKind.CALL && !value.isReadOnly;
}

// The arguments of a read-only statement are conditions and labels.
function isReadOnlyStatement({command, args}) {
    return command.isReadOnly === true && args.every((argument) => typeof argument === 'string' || !containsNode(argument, mayHaveEffect));
}

function hasBudget({cycles, work}) {
    return cycles < CYCLES_PER_FRAME && work < MAX_WORK_PER_FRAME;
}

function chargeIterations(meter, iterationCycles, iterationWork) {
    const count = Math.floor(Math.min((CYCLES_PER_FRAME - meter.cycles) / iterationCycles, (MAX_WORK_PER_FRAME - meter.work) / iterationWork));
    if (count > 0) {
        meter.cycles += count * iterationCycles;
        meter.work += count * iterationWork;
    }
}

/**
 * Runs statements one at a time for as long as they change nothing. If they lead back to the first one, as in `REPEAT: UNTIL TAP`,
 * every further iteration in this frame would be the same, so the whole ones that fit in the budgets are charged without being run.
 * @param {import('./Interpreter').Interpreter} interpreter
 */
export function skipIdleLoop(interpreter) {
    const {state, meter} = interpreter;
    const firstInstruction = state.instruction;
    const {cycles: startCycles, work: startWork} = meter;
    for (let count = 0; count < MAX_LOOP_LENGTH && hasBudget(meter) && isReadOnlyStatement(state.instruction.statement); count++) {
        const expectedCycles = meter.cycles + state.instruction.cycles;
        interpreter.runSlice(0);
        if (meter.cycles !== expectedCycles) {
            return;
        }
        if (state.instruction === firstInstruction) {
            chargeIterations(meter, meter.cycles - startCycles, meter.work - startWork);
            return;
        }
    }
}
