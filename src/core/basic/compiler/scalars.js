import {NodeKind} from '../parser/nodes';
import {createCellOperand, createOperand} from './operand';
import {createMissingVariableError, isVisible} from './variableErrors';

/** @typedef {import('../parser/nodes').Expression} Expression */
/** @typedef {import('./StatementCompiler').StatementCompiler} StatementCompiler */
/** @typedef {import('./StatementCompiler').Reference} Reference */

const locateCell = () => 0;

function compileCreation(compiler, node, variable) {
    const mayBeArray = compiler.runtime.program.arrayNames.has(node.value);
    return () => {
        if (!variable.isDefined) {
            if (mayBeArray && isVisible(compiler, node.value, true)) {
                throw createMissingVariableError(compiler, node, false);
            }
            variable.defineScalar();
        }
        return 0;
    };
}

function compileExistenceCheck(compiler, node, variable) {
    return () => {
        if (!variable.isDefined) {
            throw createMissingVariableError(compiler, node, false);
        }
        return 0;
    };
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @param {boolean} isCreating Whether a missing variable is created instead of being an error.
 * @returns {Reference}
 */
export function compileScalarReference(compiler, node, isCreating) {
    const variable = compiler.resolveVariable(node.value, false);
    if (variable.isParameter) {
        return {variable, cell: variable.argumentCell, locate: () => variable.index};
    }
    if (compiler.claimExistenceCheck(variable)) {
        return {variable, cell: null, locate: (isCreating ? compileCreation : compileExistenceCheck)(compiler, node, variable)};
    }
    return {variable, cell: variable.cell, locate: locateCell};
}

/**
 * Compiles the target that a statement resolves before anything else. The statement runs right after it is compiled,
 * so a permanent scalar can be created now, which spares the closure a check.
 * @param {StatementCompiler} compiler
 * @param {Expression} node A scalar or an element.
 * @returns {Reference}
 */
export function compileLeadingTarget(compiler, node) {
    const target = compiler.compileTarget(node);
    if (target.cell || node.kind !== NodeKind.SCALAR || !compiler.isPermanent(target.variable)) {
        return target;
    }
    target.locate();
    return compiler.compileTarget(node);
}

/**
 * @param {StatementCompiler} compiler
 * @param {Expression} node
 * @returns {import('./operand').Operand}
 */
export function compileScalarRead(compiler, node) {
    const {variable, cell, locate} = compileScalarReference(compiler, node, false);
    if (cell) {
        return createCellOperand(cell);
    }
    return createOperand(variable.isParameter ? () => variable.values[variable.index] : () => variable.cell[locate()]);
}
