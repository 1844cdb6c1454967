import {CYCLES_PER_FRAME, MAX_WORK_PER_FRAME} from '../limits';
import {containsNode, NodeKind} from '../parser/nodes';

/** The longest loop that is recognised, in statements. */
const MAX_LOOP_LENGTH = 128;

function mayHaveEffect({kind, value}) {
    return kind === NodeKind.CALL && !value.isReadOnly;
}

function assignsScalar({command, args}) {
    return command.name === 'LET' && args[0].kind === NodeKind.SCALAR;
}

// The arguments of these statements are expressions and labels.
function mayBeIdle(statement) {
    const hasIdleCommand = statement.command.isReadOnly === true || assignsScalar(statement);
    return hasIdleCommand && statement.args.every((argument) => typeof argument === 'string' || !containsNode(argument, mayHaveEffect));
}

/** Returns the value of the scalar that an instruction assigns, undefined if that does not exist yet, and null for any other instruction. */
function readAssignedValue(runtime, {statement, scope}) {
    if (!assignsScalar(statement)) {
        return null;
    }
    const variable = runtime.findVariable(scope, statement.args[0].value, false);
    return variable?.isDefined ? variable.values[variable.index] : undefined;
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
    const {runtime, state, meter} = interpreter;
    const firstInstruction = state.instruction;
    const {cycles: startCycles, work: startWork} = meter;
    for (let count = 0; count < MAX_LOOP_LENGTH && hasBudget(meter) && mayBeIdle(state.instruction.statement); count++) {
        const {instruction} = state;
        const expectedCycles = meter.cycles + instruction.cycles;
        const expectedValue = readAssignedValue(runtime, instruction);
        interpreter.runSlice(0);
        if (meter.cycles !== expectedCycles || !Object.is(readAssignedValue(runtime, instruction), expectedValue)) {
            return;
        }
        if (state.instruction === firstInstruction) {
            chargeIterations(meter, meter.cycles - startCycles, meter.work - startWork);
            return;
        }
    }
}
