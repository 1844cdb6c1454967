import {createErrorAt, ErrorCode} from '../BasicError';
import {compileArgument} from '../compiler/arguments';
import {compileAssignment, compileIncrement} from '../compiler/assignments';
import {compileWholeArray} from '../compiler/elements';
import {createConstant} from '../compiler/operand';
import {isVisible} from '../compiler/variableErrors';
import {MAX_ARRAY_LENGTH, MAX_DIMENSION_COUNT} from '../limits';
import {BYTES_PER_ELEMENT} from '../runtime/MemoryQuota';
import {toInteger} from '../runtime/numbers';
import {compileNoOperation} from './controlFlow';

const DIMENSION_PARAMETER = {name: 'dimension', type: 'range', min: 1, max: MAX_DIMENSION_COUNT};

// Code that was compiled while the name was not global refers to a local of that name.
function makeGlobal({runtime: {mainScope}, codeCache}, name, isArray) {
    const variable = mainScope.findVariable(name, isArray) ?? mainScope.addVariable(name, {isArray, isParameter: false});
    if (!variable.isGlobal) {
        variable.isGlobal = true;
        codeCache.discardCode();
    }
    return variable;
}

// A statement is compiled when it first runs, and repeating GLOBAL has no effect.
function compileGlobal(compiler, nodes) {
    for (const node of nodes) {
        const variable = makeGlobal(compiler, node.value, false);
        if (!variable.isDefined) {
            variable.defineScalar();
        }
    }
    return compileNoOperation(compiler);
}

function checkDeclaration(compiler, node, sizes, elementCount) {
    const name = node.value;
    if (isVisible(compiler, name, true)) {
        throw createErrorAt(node, ErrorCode.ARRAY_ALREADY_DEFINED, {name});
    }
    if (isVisible(compiler, name, false)) {
        throw createErrorAt(node, ErrorCode.VARIABLE_ALREADY_DEFINED, {name});
    }
    if (elementCount > MAX_ARRAY_LENGTH || sizes.some((size) => size < 0)) {
        throw createErrorAt(node, ErrorCode.ARRAY_TOO_LARGE, {name, max: MAX_ARRAY_LENGTH});
    }
}

function compileDeclaration(compiler, node, isGlobal) {
    const {meter, quota} = compiler.runtime;
    const boundEvaluators = node.operands.map((bound) => compiler.compileValue(bound));
    return () => {
        const sizes = boundEvaluators.map((getBound) => toInteger(Math.fround(getBound() + 1)));
        const elementCount = sizes.reduce((product, size) => product * size);
        checkDeclaration(compiler, node, sizes, elementCount);
        quota.allocate(elementCount * BYTES_PER_ELEMENT);
        meter.charge(elementCount);
        const variable = isGlobal ? makeGlobal(compiler, node.value, true) : compiler.resolveVariable(node.value, true);
        variable.defineArray(sizes, elementCount);
    };
}

function compileDim(compiler, nodes, isGlobal) {
    return compiler.linkSteps(nodes.map((node) => compileDeclaration(compiler, node, isGlobal)));
}

function compileSwap(compiler, firstNode, secondNode) {
    const {variable: first, locate: locateFirst} = compiler.compileReference(firstNode);
    const {variable: second, locate: locateSecond} = compiler.compileReference(secondNode);
    const next = compiler.linkNext();
    return () => {
        const firstIndex = locateFirst();
        const secondIndex = locateSecond();
        const value = first.values[firstIndex];
        first.values[firstIndex] = second.values[secondIndex];
        second.values[secondIndex] = value;
        return next;
    };
}

function compileAdd(compiler, targetNode, amountNode, lowNode, highNode) {
    const target = compiler.compileReference(targetNode);
    if (lowNode === undefined) {
        return compileIncrement(compiler, target, compiler.compileOperand(amountNode));
    }
    const {variable, locate} = target;
    const [getAmount, getLow, getHigh] = [amountNode, lowNode, highNode].map((node) => compiler.compileValue(node));
    const next = compiler.linkNext();
    return () => {
        const index = locate();
        const sum = Math.fround(variable.values[index] + getAmount());
        const low = getLow();
        const high = getHigh();
        const raised = sum < low ? high : sum;
        variable.values[index] = raised > high ? low : raised;
        return next;
    };
}

function compileUpperBound(compiler, arrayNode, dimensionNode) {
    const getArray = compileWholeArray(compiler, arrayNode);
    const getDimension = compileArgument(compiler, dimensionNode, DIMENSION_PARAMETER).evaluate;
    return () => {
        const dimension = getDimension() ?? 1;
        return Math.fround((getArray().sizes[dimension - 1] ?? 0) - 1);
    };
}

/** @type {import('.').CommandGroup} */
export const VARIABLE_COMMANDS = {
    topic: 'variables',
    statements: [
        {syntax: '[LET] variable:target = value:matchingValue', compile: compileAssignment},
        {
            syntax: 'DIM array:arrayDeclaration...',
            signature: 'DIM array(maxIndex[, ...])[, ...]',
            compile: (compiler, nodes) => compileDim(compiler, nodes, false),
        },
        {
            syntax: 'DIM GLOBAL array:arrayDeclaration...',
            signature: 'DIM GLOBAL array(maxIndex[, ...])[, ...]',
            compile: (compiler, nodes) => compileDim(compiler, nodes, true),
        },
        {syntax: 'GLOBAL variable:scalarName...', compile: compileGlobal},
        {syntax: 'SWAP first:target, second:matchingTarget', compile: compileSwap},
        {syntax: 'INC variable:numberTarget', compile: (compiler, node) => compileIncrement(compiler, compiler.compileReference(node), createConstant(1))},
        {syntax: 'DEC variable:numberTarget', compile: (compiler, node) => compileIncrement(compiler, compiler.compileReference(node), createConstant(-1))},
        {syntax: 'ADD variable:numberTarget, amount[, low TO high]', compile: compileAdd},
    ],
    functions: [{syntax: 'UBOUND(array:arrayName[, dimension])', compile: compileUpperBound}],
};
