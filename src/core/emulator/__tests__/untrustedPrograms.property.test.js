import fc from 'fast-check';
import {checkSource} from 'core/basic/checkSource';
import {FUNCTIONS, STATEMENTS} from 'core/basic/commands';
import {highlightLine} from 'core/basic/highlight';
import {KEYWORDS} from 'core/basic/lexer/keywords';
import {parseNxText} from 'core/program/nxFormat';
import {ProgramFileError} from 'core/program/ProgramFileError';
import {loadConformanceCases} from 'test/conformance/loadConformanceCases';
import {createPropertyOptions} from 'test/propertyOptions';
import {Emulator} from '../Emulator';

const FRAME_COUNT = 4;
const BUSY_INPUT = {gamepads: [0x15, 0x2a], touch: {x: 80, y: 64}, key: 10, pause: false};
const NUMBERS = ['0', '1', '-1', '0.5', '3', '31', '63', '255', '32768', '65535', '-65536', '$7FFFFF00', '$80000000', '(9^99)', '(9^99*0)'];
const WORDS = [...KEYWORDS, ...NUMBERS, ...'()=<>+-*/\\^,;:"\'#$%.\n', 'A', 'A$', 'A(', 'é'];
const NUMERIC_TYPES = ['number', 'range', 'trunc', 'floor', 'flag'];

const fixtureTexts = fc.constantFrom(...loadConformanceCases().map(({job}) => job.programText));

function replaceMatch(text, pattern, position, replacement) {
    const matches = [...text.matchAll(pattern)];
    const match = matches[position % matches.length];
    return match ? text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length) : text;
}

const fixtureLines = fc.tuple(fixtureTexts, fc.nat()).map(([text, position]) => text.split('\n').at(position % text.split('\n').length));
const mutations = fc.oneof(
    fc.tuple(fc.constant(/\b\d+\b/g), fc.nat(), fc.constantFrom(...NUMBERS)),
    fc.tuple(fc.constant(/^.+$/gm), fc.nat(), fixtureLines),
    fc.tuple(fc.constant(/[\w$.]+|\S/g), fc.nat(), fc.constantFrom('', ...WORDS)),
);
const mutatedTexts = fc
    .tuple(fixtureTexts, fc.array(mutations, {minLength: 1, maxLength: 3}))
    .map(([text, edits]) => edits.reduce((editedText, edit) => replaceMatch(editedText, ...edit), text));

function createElementArbitrary(element) {
    if (typeof element === 'string') {
        return fc.constant(element);
    }
    if (element.type === 'string') {
        return fc.constantFrom('""', '"TEXT"', 'CHR$(200)+CHR$(10)');
    }
    return element.type === 'range' ? fc.oneof(fc.constant(element.max), fc.integer(element)) : fc.constantFrom(...NUMBERS);
}

function createCommandArbitraries(commands, prefix) {
    const isPlain = (element) => typeof element === 'string' || (!element.isList && [...NUMERIC_TYPES, 'string'].includes(element.type));
    return commands
        .filter(({topic}) => topic !== 'controlFlow' && topic !== 'subprograms')
        .flatMap(({forms}) => forms.filter((form) => form.every(isPlain)))
        .map((form) => fc.tuple(...form.map(createElementArbitrary)).map((words) => prefix + words.join(' ')));
}

const commandLines = fc.oneof(...createCommandArbitraries(STATEMENTS, ''), ...createCommandArbitraries(FUNCTIONS, 'PRINT '));
const addresses = fc.oneof(fc.integer({min: 0x8000, max: 0xa200}), fc.integer({min: 0xfe00, max: 0xff7f}));
const pokeLines = fc.tuple(addresses, fc.nat(255)).map(([address, value]) => `POKE ${address},${value}`);

function expectValidLine(error, text) {
    expect(error?.line ?? 1).toBeLessThanOrEqual(text.split(/\r\n?|\n/).length);
    expect(error === null || error.line >= 1).toBe(true);
}

function findFirstError(programText) {
    let program;
    try {
        program = parseNxText(programText);
    } catch (error) {
        expect(error).toBeInstanceOf(ProgramFileError);
        return error;
    }
    const compileError = checkSource(program.sourceCode);
    if (compileError) {
        return compileError;
    }
    const emulator = new Emulator({...program, onTrace: () => {}});
    while (emulator.frameCount < FRAME_COUNT) {
        emulator.runFrame(BUSY_INPUT);
    }
    return emulator.error;
}

function assertRunsOrReportsLine(programTexts, runCount) {
    const property = fc.property(programTexts, (programText) => expectValidLine(findFirstError(programText), programText));

    fc.assert(property, createPropertyOptions(runCount));
}

describe('an untrusted program either runs or reports an error with a line', () => {
    it('for arbitrary text', () => {
        assertRunsOrReportsLine(fc.string({unit: 'binary'}), 200);
    });

    it('for a random sequence of tokens', () => {
        const texts = fc.array(fc.constantFrom(...WORDS), {maxLength: 8}).map((words) => words.join(' '));

        assertRunsOrReportsLine(texts, 1000);
    });

    it('for a mutated conformance case', () => {
        assertRunsOrReportsLine(mutatedTexts, 500);
    });

    it('for commands with extreme arguments', () => {
        const texts = fc.array(commandLines, {minLength: 4, maxLength: 12}).map((lines) => [...lines, 'WAIT 9'].join('\n'));

        assertRunsOrReportsLine(texts, 200);
    });

    it('for random POKEs from the main program and a raster handler, while music plays from RAM', () => {
        const pokes = fc.array(pokeLines, {maxLength: 60, size: 'max'}).map((lines) => lines.join('\n'));
        const texts = fc
            .tuple(pokes, pokeLines)
            .map(([main, handler]) => `SOUND SOURCE $A000: MUSIC: ON RASTER CALL S\n${main}\nWAIT 9\nSUB S\n${handler}\nEND SUB`);

        assertRunsOrReportsLine(texts, 50);
    });
});

describe('highlightLine', () => {
    it('returns ascending ranges within any line', () => {
        const lines = fc.array(fc.oneof(fc.constantFrom(...WORDS), fc.string({unit: 'binary', maxLength: 3}))).map((parts) => parts.join(''));
        const property = fc.property(lines, (lineText) => {
            const offsets = [0, ...highlightLine(lineText).flatMap(({from, to}) => [from, to]), lineText.length];

            expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
        });

        fc.assert(property, createPropertyOptions(300));
    });
});
