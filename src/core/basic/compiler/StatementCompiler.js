import {BasicError, ErrorCode} from '../BasicError';
import {NodeKind} from '../parser/nodes';
import {createStackOverflowError} from '../runtime/CallStack';
import {compileArgument} from './arguments';
import {compileElementRead, compileElementReference} from './elements';
import {compileFunctionRun, compileStatementRun} from './invokers';
import {createConstant, createOperand} from './operand';
import {compileBinary, compileUnary} from './operators';
import {compileScalarRead, compileScalarReference} from './scalars';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('../runtime/Variable').Variable} Variable */
/** @typedef {import('./CodeCache').Execute} Execute */
/** @typedef {import('./CodeCache').Instruction} Instruction */

/**
 * A variable or element that can be assigned: `variable.values[locate()]`.
 * @typedef {object} Reference
 * @property {Variable} variable
 * @property {() => number} locate Creates or checks the variable, and evaluates its indices.
 * @property {Float32Array | string[] | null} cell If set, the value is always `cell[0]` and `locate` need not be called.
 */

function forbidInHandler(state, name, execute) {
    return () => {
        if (state.interruptedInstruction !== null) {
            throw new BasicError(ErrorCode.NOT_ALLOWED_IN_HANDLER, {name});
        }
        return execute();
    };
}

/** Compiles one statement for one scope. Operands must be compiled in their order of evaluation, since each may prove that a local exists. */
export class StatementCompiler {
    /**
     * @param {import('./CodeCache').CodeCache} codeCache
     * @param {Instruction} instruction
     */
    constructor(codeCache, instruction) {
        this.codeCache = codeCache;
        this.runtime = codeCache.runtime;
        this.instruction = instruction;
        this.statement = instruction.statement;
        this.scope = instruction.scope;
        this.definedLocals = instruction.definedLocals;
    }

    /** @returns {Execute} */
    compileStatement() {
        const {command, args} = this.statement;
        const execute = command.compile ? command.compile(this, ...args) : compileStatementRun(this, command, this.compileArguments(command, args));
        return command.isForbiddenInHandler ? forbidInHandler(this.runtime.state, command.name, execute) : execute;
    }

    /**
     * @param {Expression} node
     * @returns {import('./operand').Operand}
     */
    compileOperand(node) {
        const {value, operands} = node;
        switch (node.kind) {
            case NodeKind.LITERAL:
                return createConstant(value);
            case NodeKind.SCALAR:
                return compileScalarRead(this, node);
            case NodeKind.BINARY:
                return compileBinary(this.runtime, node, this.compileOperand(operands[0]), this.compileOperand(operands[1]));
            case NodeKind.ELEMENT:
                return compileElementRead(this, node);
            case NodeKind.UNARY:
                return compileUnary(value, this.compileOperand(operands[0]));
            default:
                return value.constant === undefined ? createOperand(this.compileFunction(value, operands), value.isInteger) : createConstant(value.constant);
        }
    }

    /**
     * @param {Expression} node
     * @returns {() => number | string}
     */
    compileValue(node) {
        return this.compileOperand(node).evaluate;
    }

    /**
     * @param {Expression} node A scalar or element that must exist.
     * @returns {Reference}
     */
    compileReference(node) {
        return node.kind === NodeKind.SCALAR ? compileScalarReference(this, node, false) : compileElementReference(this, node);
    }

    /**
     * @param {Expression} node A scalar, which is created if it is missing, or an element.
     * @returns {Reference}
     */
    compileTarget(node) {
        return node.kind === NodeKind.SCALAR ? compileScalarReference(this, node, true) : compileElementReference(this, node);
    }

    /**
     * @param {string} name
     * @param {boolean} isArray
     * @returns {Variable} The record that `name` means here. It need not be defined.
     */
    resolveVariable(name, isArray) {
        return this.runtime.findVariable(this.scope, name, isArray) ?? this.scope.addVariable(name, {isArray, isParameter: false});
    }

    /**
     * @param {Variable} variable
     * @returns {boolean} Whether it belongs to the main program or is global, and so is never discarded.
     */
    isPermanent(variable) {
        return variable.isGlobal || this.scope === this.runtime.mainScope;
    }

    /**
     * If the result is true, the caller must emit a check or create the variable. Later operands and statements rely on that.
     * @param {Variable} variable
     * @returns {boolean} Whether the variable may be missing at this point.
     */
    claimExistenceCheck(variable) {
        if (this.isPermanent(variable)) {
            return !variable.isDefined;
        }
        if (this.scope === this.runtime.overflowScope) {
            throw createStackOverflowError(this.statement);
        }
        const mayBeMissing = !variable.isParameter && (this.definedLocals & variable.localBit) === 0;
        this.definedLocals |= variable.localBit;
        return mayBeMissing;
    }

    /**
     * @param {number} statementIndex
     * @returns {Instruction} That statement in this scope.
     */
    linkStatement(statementIndex) {
        return this.codeCache.getInstruction(this.scope, statementIndex, this.definedLocals);
    }

    /** @returns {Instruction} The next statement in the source. */
    linkNext() {
        return this.linkStatement(this.statement.index + 1);
    }

    /** @returns {Instruction} The target that the linker found for this block statement. */
    linkTarget() {
        return this.linkStatement(this.statement.targetIndex);
    }

    /**
     * @param {string} label
     * @returns {Instruction} The statement after `label`.
     */
    linkLabel(label) {
        return this.linkStatement(this.runtime.program.labels.get(label).statementIndex);
    }

    /**
     * @param {(() => void)[]} steps
     * @returns {Execute} Runs `steps` in order and continues with the next statement.
     */
    linkSteps(steps) {
        const next = this.linkNext();
        const stepCount = steps.length;
        return () => {
            for (let index = 0; index < stepCount; index++) {
                steps[index]();
            }
            return next;
        };
    }

    compileFunction(command, args) {
        return command.compile ? command.compile(this, ...args) : compileFunctionRun(this, command, this.compileArguments(command, args));
    }

    compileArguments({parameters}, args) {
        return parameters.map((parameter, index) => compileArgument(this, args[index], parameter));
    }
}
