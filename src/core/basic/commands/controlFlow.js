import {compileBranch} from '../compiler/comparisons';
import {compileFor, compileNext} from '../compiler/forLoops';
import {formatNumber} from '../runtime/numbers';

const MAX_TRACE_LENGTH = 1024;

const compileNoOperation = () => () => undefined;

/**
 * @param {import('../compiler/StatementCompiler').StatementCompiler} compiler
 * @returns {Function} Jumps to the target that the linker found.
 */
export function compileJump(compiler) {
    const target = compiler.linkTarget();
    return () => target;
}

function compileGoto(compiler, label) {
    const target = compiler.linkLabel(label);
    return () => target;
}

function compileGosub(compiler, label) {
    const {callStack} = compiler.runtime;
    const site = {kind: 'gosub', name: label, statement: compiler.statement, scope: null, entry: compiler.linkLabel(label), continuation: compiler.linkNext()};
    return () => {
        callStack.push(site);
        return site.entry;
    };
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
        return () => evaluators.forEach((evaluate) => evaluate());
    }
    const formatValue = (value) => (typeof value === 'string' ? value.slice(0, MAX_TRACE_LENGTH) : formatNumber(value));
    return () => {
        const text = evaluators.map((evaluate) => formatValue(evaluate())).join(' ');
        runtime.meter.chargeWork(text.length);
        runtime.onTrace(text.slice(0, MAX_TRACE_LENGTH), statement.line);
    };
}

/** A label is a statement, because running into one costs a cycle. */
export const LABEL = {name: 'LABEL', compile: compileNoOperation};

/** The statement after the last one of the source. */
export const END_OF_CODE = {name: 'END OF CODE', parameters: [], run: (runtime) => runtime.endProgram()};

/** @type {import('.').CommandGroup} */
export const CONTROL_FLOW_COMMANDS = {
    topic: 'controlFlow',
    statements: [
        {syntax: 'IF condition THEN', isPrefix: true, compile: compileBranch},
        {syntax: 'ELSE', signature: 'ELSE [IF condition THEN]', isPrefix: true, compile: compileJump},
        {syntax: 'END IF', compile: compileNoOperation},
        {syntax: 'FOR counter:numberTarget = start TO limit [STEP step]', compile: compileFor},
        {syntax: 'NEXT [counter:numberTarget]', compile: compileNext},
        {syntax: 'DO', compile: compileNoOperation},
        {syntax: 'LOOP', compile: compileJump},
        {syntax: 'REPEAT', compile: compileNoOperation},
        {syntax: 'UNTIL condition', compile: compileBranch},
        {syntax: 'WHILE condition', compile: compileBranch},
        {syntax: 'WEND', compile: compileJump},
        {syntax: 'EXIT', compile: compileJump},
        {syntax: 'GOTO label:label', compile: compileGoto},
        {syntax: 'GOSUB label:label', compile: compileGosub},
        {syntax: 'RETURN [label:label]', compile: compileReturn},
        {syntax: 'WAIT frames:1..65535', isForbiddenInHandler: true, run: (runtime, frameCount) => runtime.waitFrames(frameCount)},
        {syntax: 'WAIT VBL', isForbiddenInHandler: true, run: (runtime) => runtime.waitFrames(1)},
        {syntax: 'END', isForbiddenInHandler: true, run: END_OF_CODE.run},
        {syntax: 'TRACE value:any...', compile: compileTrace},
    ],
    functions: [],
};
