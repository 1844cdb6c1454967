import {checkIndex} from '../compiler/arguments';
import {formatNumber, parseNumber} from '../runtime/numbers';

const SCROLL_DELAY_FRAMES = 2;
const TEXTS_BY_SEPARATOR = {';': '', ',': ' ', '': '\n'};

// Control codes cost no cycles, so skipping many of them counts as work.
function chargeOutput(meter, text, cycles) {
    meter.charge(cycles);
    if (text.length > cycles) {
        meter.chargeWork(text.length);
    }
}

function compilePrintItem(compiler, {node, separator}) {
    const evaluate = compiler.compileValue(node);
    const suffix = TEXTS_BY_SEPARATOR[separator];
    return node.isString ? () => evaluate() + suffix : () => formatNumber(evaluate()) + suffix;
}

function compilePrint(compiler, items) {
    const {runtime} = compiler;
    const {machine, meter} = runtime;
    const formatters = items?.map((item) => compilePrintItem(compiler, item)) ?? [() => '\n'];
    const next = compiler.linkNext();
    return () => {
        for (let index = 0; index < formatters.length; index++) {
            const text = formatters[index]();
            chargeOutput(meter, text, machine.text.print(text));
        }
        if (machine.text.consumeScrollFlag()) {
            runtime.waitFrames(SCROLL_DELAY_FRAMES);
        }
        return next;
    };
}

// The statement stays the current one and runs once a frame: first to show the prompt, then for each editing step.
function compileInput(compiler, prompt, targetNode) {
    const {runtime, instruction} = compiler;
    const {machine, meter, state} = runtime;
    const {lineEditor, text} = machine;
    const {variable, locate} = compiler.compileTarget(targetNode);
    const next = compiler.linkNext();
    return () => {
        if (!state.isReadingInput) {
            meter.charge(1 + text.print(prompt) + lineEditor.begin());
            state.isReadingInput = true;
            runtime.waitFrames(text.consumeScrollFlag() ? SCROLL_DELAY_FRAMES : 1);
            return instruction;
        }
        meter.charge(lineEditor.step());
        if (!lineEditor.state.isComplete) {
            return instruction;
        }
        state.isReadingInput = false;
        meter.charge(targetNode.cycles);
        variable.values[locate()] = targetNode.isString ? lineEditor.state.text : parseNumber(lineEditor.state.text);
        return next;
    };
}

function moveCursor({machine: {text}}, x, y) {
    text.moveCursor(checkIndex('x', x, text.state.width), checkIndex('y', y, text.state.height));
}

function clearScreen({machine, meter}, plane) {
    meter.charge(plane === undefined ? machine.text.clearScreen() : machine.background.clearPlane(plane));
}

/** @type {import('.').CommandGroup} */
export const TEXT_COMMANDS = {
    topic: 'text',
    statements: [
        {syntax: 'PRINT [items:printItems]', signature: 'PRINT [value][; value][, value][;]', isForbiddenInHandler: true, compile: compilePrint},
        {
            syntax: 'INPUT prompt:prompt variable:target',
            signature: 'INPUT ["prompt";] variable',
            isForbiddenInHandler: true,
            staticCycles: 0,
            compile: compileInput,
        },
        {syntax: 'TEXT x:floor, y:floor, text$', run: ({machine, meter}, x, y, text) => chargeOutput(meter, text, machine.text.writeText(x, y, text))},
        {
            syntax: 'NUMBER x:floor, y:floor, number:trunc, digits:trunc',
            run: ({machine, meter}, x, y, value, digitCount) => meter.charge(machine.text.writeNumber(x, y, value, digitCount)),
        },
        {syntax: 'FONT character:0..255', run: ({machine}, character) => machine.text.setFontBase(character)},
        {
            syntax: 'WINDOW x:0..31, y:0..31, width:1..32, height:1..32, bg:0..1',
            isForbiddenInHandler: true,
            run: ({machine}, x, y, width, height, plane) => machine.text.setWindow(x, y, width, height, plane),
        },
        {syntax: 'LOCATE x, y', isForbiddenInHandler: true, run: moveCursor},
        {syntax: 'CLW', isForbiddenInHandler: true, run: ({machine, meter}) => meter.charge(machine.text.clearWindow())},
        {syntax: 'CLS [bg:0..1]', isForbiddenInHandler: true, run: clearScreen},
    ],
    functions: [
        {syntax: 'CURSOR.X', isInteger: true, run: ({machine}) => machine.text.state.cursorX},
        {syntax: 'CURSOR.Y', isInteger: true, run: ({machine}) => machine.text.state.cursorY},
    ],
};
