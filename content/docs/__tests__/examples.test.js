import {convertFrameToColors} from 'core/machine/frame';
import {readScreenText} from 'core/machine/screenText';
import {GamepadButton} from 'test/HeadlessConsole';
import {runSample} from '../../../scripts/generators/docs/runSample';
import {buildProgram, listBlocks, startExample} from './support/compiledDocs';

const EXAMPLES = listBlocks('example');
const FRAME_COUNT = 300;
// What a phone 360 points wide shows without scrolling sideways.
const MAX_LINE_LENGTH = 34;
const UNCONDITIONAL_SOUND = /^ {0,2}(PLAY|MUSIC|TRACK) /m;

describe.each(EXAMPLES)('the example $label', (example) => {
    it(`compiles and runs for ${FRAME_COUNT} frames`, () => {
        expect(() => startExample(example.label).runFrames(FRAME_COUNT)).not.toThrow();
    });

    it('shows something', () => {
        const {frame} = runSample(buildProgram(example), example.script);

        expect(new Set(convertFrameToColors(frame)).size).toBeGreaterThan(1);
    });

    it('has lines that fit a phone', () => {
        expect(example.sourceCode.split('\n').filter((line) => line.length > MAX_LINE_LENGTH)).toEqual([]);
    });
});

describe('the examples', () => {
    it.each(EXAMPLES.filter(({outputLines}) => outputLines))('$label shows the output that its page states', (example) => {
        const {machine} = runSample(buildProgram(example), example.script);

        const rows = readScreenText(machine.memory.bytes).map((row) => row.trim());

        expect(rows.filter(Boolean)).toEqual(example.outputLines);
    });

    it.each(EXAMPLES.filter(({sourceCode}) => UNCONDITIONAL_SOUND.test(sourceCode)))('$label is audible', ({label}) => {
        const headlessConsole = startExample(label);

        headlessConsole.runUntil(() => headlessConsole.isAudible(), {input: {gamepads: [GamepadButton.A, 0]}});

        expect(headlessConsole.isAudible()).toBe(true);
    });
});
