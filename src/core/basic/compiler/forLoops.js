import {BasicError} from '../BasicError';
import {createConstant, createOperand} from './operand';
import {compileLeadingTarget} from './scalars';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */

const DEFAULT_STEP = createConstant(1);

function isFinished(counter, limit, step) {
    return step > 0 ? counter > limit : step < 0 && counter < limit;
}

// NEXT evaluates the limit and the step again, but an error in them belongs to the FOR line.
function compileForOperand(compiler, node) {
    const operand = compiler.compileOperand(node);
    const {constant, cell, evaluate} = operand;
    if (constant !== undefined || cell) {
        return operand;
    }
    return createOperand(() => {
        try {
            return evaluate();
        } catch (error) {
            throw error instanceof BasicError ? Object.assign(error, {line: node.line, column: error.column ?? node.column}) : error;
        }
    });
}

// Rounding cannot lift a sum above a limit that is itself a float32, so the stored counter is read back only near the end.
function compileAscendingNext(counter, {constant: limit, cell, evaluate}, step, body, exit) {
    if (limit !== undefined) {
        return () => ((counter[0] += step) > limit && counter[0] > limit ? exit : body);
    }
    return () => {
        const currentLimit = cell ? cell[0] : evaluate();
        return (counter[0] += step) > currentLimit && counter[0] > currentLimit ? exit : body;
    };
}

function compileDescendingNext(counter, {constant: limit, evaluate}, step, body, exit) {
    return () => {
        const currentLimit = limit ?? evaluate();
        return (counter[0] += step) < currentLimit && counter[0] < currentLimit ? exit : body;
    };
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} counterNode
 * @param {Expression} startNode
 * @param {Expression} limitNode
 * @param {Expression} [stepNode]
 * @returns {import('./CodeCache').Execute} Runs FOR.
 */
export function compileFor(compiler, counterNode, startNode, limitNode, stepNode) {
    const {variable, locate} = compileLeadingTarget(compiler, counterNode);
    const operands = [startNode, limitNode, stepNode].map((node) => (node ? compiler.compileOperand(node) : DEFAULT_STEP));
    const constants = operands.map((operand) => operand.constant);
    const body = compiler.linkNext();
    const exit = compiler.linkTarget();
    if (!constants.includes(undefined)) {
        const start = constants[0];
        const next = isFinished(...constants) ? exit : body;
        return () => {
            variable.values[locate()] = start;
            return next;
        };
    }
    const [getStart, getLimit, getStep] = operands.map((operand) => operand.evaluate);
    return () => {
        const index = locate();
        const start = getStart();
        const isSkipped = isFinished(start, getLimit(), getStep());
        variable.values[index] = start;
        return isSkipped ? exit : body;
    };
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} [counterNode] Defaults to the counter of the FOR.
 * @returns {import('./CodeCache').Execute} Runs NEXT.
 */
export function compileNext(compiler, counterNode) {
    const forStatement = compiler.runtime.program.statements[compiler.statement.targetIndex - 1];
    const [forCounterNode, , limitNode, stepNode] = forStatement.args;
    const {variable, cell, locate} = compileLeadingTarget(compiler, counterNode ?? forCounterNode);
    const limit = compileForOperand(compiler, limitNode);
    const step = stepNode ? compileForOperand(compiler, stepNode) : DEFAULT_STEP;
    const body = compiler.linkTarget();
    const exit = compiler.linkNext();
    if (cell && step.constant > 0) {
        return compileAscendingNext(cell, limit, step.constant, body, exit);
    }
    if (cell && step.constant < 0) {
        return compileDescendingNext(cell, limit, step.constant, body, exit);
    }
    const getLimit = limit.evaluate;
    const getStep = step.evaluate;
    return () => {
        const index = locate();
        const currentLimit = getLimit();
        const currentStep = getStep();
        const {values} = variable;
        values[index] += currentStep;
        return isFinished(values[index], currentLimit, currentStep) ? exit : body;
    };
}
