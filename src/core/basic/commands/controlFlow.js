import {compileBranch} from '../compiler/comparisons';
import {compileFor, compileNext} from '../compiler/forLoops';
import {formatNumber} from '../runtime/numbers';

const MAX_TRACE_LENGTH = 1024;

/**
 * @param {import('../compiler/StatementCompiler').StatementCompiler} compiler
 * @returns {import('../compiler/CodeCache').Execute} Only costs its cycle.
 */
export function compileNoOperation(compiler) {
    const next = compiler.linkNext();
    return () => next;
}

// A jump to itself, as in `DO: LOOP`, can never be left, so it spends the rest of the slice at once.
function compileJumpTo({runtime: {meter}, instruction}, target) {
    if (target !== instruction) {
        return () => target;
    }
    return () => {
        meter.charge(Math.max(0, meter.dispatcher.getSliceLimit() - instruction.cycles), 0);
        return target;
    };
}

/**
 * @param {import('../compiler/StatementCompiler').StatementCompiler} compiler
 * @returns {import('../compiler/CodeCache').Execute} Jumps to the target that the linker found.
 */
export function compileJump(compiler) {
    return compileJumpTo(compiler, compiler.linkTarget());
}

function compileGoto(compiler, label) {
    return compileJumpTo(compiler, compiler.linkLabel(label));
}

function compileGosub(compiler, label) {
    const {callStack} = compiler.runtime;
    const site = {scope: null, entry: compiler.linkLabel(label), continuation: compiler.linkNext(), kind: 'gosub', name: label, statement: compiler.statement};
    return () => callStack.push(site);
}

function compileReturn(compiler, label) {
    const {callStack} = compiler.runtime;
    if (label === undefined) {
        return () => callStack.popGosub().continuation;
    }
    const target = compiler.linkLabel(label);
    return () => {
        callStack.popGosub();
        callStack.clear(compiler.scope);
        return target;
    };
}

function compileTrace(compiler, nodes) {
    const {runtime, statement} = compiler;
    const evaluators = nodes.map((node) => compiler.compileValue(node));
    if (runtime.onTrace === null) {
        return compiler.linkSteps(evaluators);
    }
    const formatValue = (value) => (typeof value === 'string' ? value.slice(0, MAX_TRACE_LENGTH) : formatNumber(value));
    const writeLine = () => {
        const text = evaluators.map((evaluate) => formatValue(evaluate())).join(' ');
        runtime.meter.chargeWork(text.length);
        runtime.onTrace(text.slice(0, MAX_TRACE_LENGTH), statement.line);
    };
    return compiler.linkSteps([writeLine]);
}

function compileEnd({runtime, instruction}) {
    return () => {
        runtime.endProgram();
        return instruction;
    };
}

/** A label is a statement, because running into one costs a cycle. */
export const LABEL = {name: 'LABEL', isReadOnly: true, compile: compileNoOperation};

/** The statement after the last one of the source. */
export const END_OF_CODE = {name: 'END OF CODE', compile: compileEnd};

/** @type {import('.').CommandGroup} */
export const CONTROL_FLOW_COMMANDS = {
    topic: 'controlFlow',
    statements: [
        {syntax: 'IF condition THEN', isPrefix: true, isReadOnly: true, compile: compileBranch},
        {syntax: 'ELSE', signature: 'ELSE [IF condition THEN]', isPrefix: true, isReadOnly: true, compile: compileJump},
        {syntax: 'END IF', isReadOnly: true, compile: compileNoOperation},
        {syntax: 'FOR counter:numberTarget = start TO limit [STEP step]', compile: compileFor},
        {syntax: 'NEXT [counter:numberTarget]', compile: compileNext},
        {syntax: 'DO', isReadOnly: true, compile: compileNoOperation},
        {syntax: 'LOOP', isReadOnly: true, compile: compileJump},
        {syntax: 'REPEAT', isReadOnly: true, compile: compileNoOperation},
        {syntax: 'UNTIL condition', isReadOnly: true, compile: compileBranch},
        {syntax: 'WHILE condition', isReadOnly: true, compile: compileBranch},
        {syntax: 'WEND', isReadOnly: true, compile: compileJump},
        {syntax: 'EXIT', isReadOnly: true, compile: compileJump},
        {syntax: 'GOTO label:label', isReadOnly: true, compile: compileGoto},
        {syntax: 'GOSUB label:label', compile: compileGosub},
        {syntax: 'RETURN [label:label]', compile: compileReturn},
        {syntax: 'WAIT frames:1..65535', isForbiddenInHandler: true, run: (runtime, frameCount) => runtime.waitFrames(frameCount)},
        {syntax: 'WAIT VBL', isForbiddenInHandler: true, run: (runtime) => runtime.waitFrames(1)},
        {syntax: 'END', isForbiddenInHandler: true, compile: compileEnd},
        {syntax: 'TRACE value:any...', compile: compileTrace},
    ],
    functions: [],
};
