import {NODES_PER_WORK_UNIT} from '../limits';
import {COST_PER_WORK_UNIT} from '../runtime/createDispatcher';
import {StatementCompiler} from './StatementCompiler';

/** @typedef {() => Instruction} Execute Runs a statement and returns the instruction to continue with. */

/**
 * A statement as it runs in one scope.
 * @typedef {object} Instruction
 * @property {Execute} execute
 * @property {number} cost `cycles` and `workUnits` in one number, for the dispatch loop.
 * @property {number} cycles
 * @property {number} workUnits
 * @property {import('../parser/nodes').Statement} statement
 * @property {import('../runtime/Scope').Scope} scope
 * @property {number} definedLocals The `localBit` of each local that exists on every path that has reached this instruction so far.
 */

/**
 * Compiles each statement when it first runs in a scope. The closure may then rely on what can no longer change: which names are global,
 * which variables of the main program exist, and the storage of its arrays and of parameters. Whatever breaks such an assumption discards the closure.
 */
export class CodeCache {
    /** @param {import('../runtime/Runtime').Runtime} runtime */
    constructor(runtime) {
        this.runtime = runtime;
        /** @type {Map<import('../runtime/Scope').Scope, Set<Instruction>>} */
        this.compiledInstructionsByScope = new Map();
    }

    /**
     * @param {import('../runtime/Scope').Scope} scope
     * @param {number} statementIndex
     * @param {number} definedLocals The locals that exist whenever the caller jumps there.
     * @returns {Instruction}
     */
    getInstruction(scope, statementIndex, definedLocals) {
        const instruction = scope.instructions.get(statementIndex) ?? this.createInstruction(scope, statementIndex, definedLocals);
        if ((instruction.definedLocals & ~definedLocals) !== 0) {
            instruction.definedLocals &= definedLocals;
            this.deferCompilation(instruction);
        }
        return instruction;
    }

    /**
     * @param {Instruction} instruction
     * @returns {Instruction} The result of running it, after compiling it for the program's present state.
     */
    compileAndExecute(instruction) {
        const {compiledInstructionsByScope} = this;
        const {scope} = instruction;
        instruction.execute = new StatementCompiler(this, instruction).compileStatement();
        if (!compiledInstructionsByScope.has(scope)) {
            compiledInstructionsByScope.set(scope, new Set());
        }
        compiledInstructionsByScope.get(scope).add(instruction);
        return instruction.execute();
    }

    /** Makes every statement compile again when it next runs. */
    discardCode() {
        [...this.compiledInstructionsByScope.keys()].forEach((scope) => this.discardScopeCode(scope));
    }

    /** @param {import('../runtime/Scope').Scope} scope Its statements compile again when they next run. */
    discardScopeCode(scope) {
        this.compiledInstructionsByScope.get(scope)?.forEach((instruction) => this.deferCompilation(instruction));
        this.compiledInstructionsByScope.delete(scope);
    }

    createInstruction(scope, statementIndex, definedLocals) {
        const statement = this.runtime.program.statements[statementIndex];
        this.runtime.quota.addCodeUnits(statement.cycles);
        const cycles = statement.command.staticCycles ?? statement.cycles;
        const workUnits = 1 + Math.floor(cycles / NODES_PER_WORK_UNIT);
        const instruction = {execute: null, cost: cycles + workUnits * COST_PER_WORK_UNIT, cycles, workUnits, statement, scope, definedLocals};
        this.deferCompilation(instruction);
        scope.instructions.set(statementIndex, instruction);
        return instruction;
    }

    deferCompilation(instruction) {
        instruction.execute = () => this.compileAndExecute(instruction);
    }
}
