import docs from 'generated/docs.json';
import {HeadlessConsole} from 'test/HeadlessConsole';
import {loadExampleDisk} from '../../../../scripts/generators/docs/runSample';

/** @typedef {import('core/docs/docsModel').Example} Example */

/** @type {import('core/docs/docsModel').Page[]} The pages that the app ships. */
export const PAGES = docs.pages;

/**
 * @param {import('core/docs/docsModel').Block['type']} type
 * @returns {object[]} Those blocks of all pages, each with its `pageId` and a `label` for test titles. Solutions count as examples.
 */
export function listBlocks(type) {
    return PAGES.flatMap(({id, blocks}) =>
        blocks
            .map((block) => block.solution ?? block)
            .filter((block) => block.type === type)
            .map((block, index) => ({...block, pageId: id, label: `${id} #${index + 1}`})),
    );
}

/**
 * @param {Example} example
 * @returns {{sourceCode: string, dataDisk: object[]}} What "Try it" creates.
 */
export function buildProgram({sourceCode, data}) {
    return {sourceCode, dataDisk: loadExampleDisk(data)};
}

/**
 * Runs the first frames of an example, after which its input devices are enabled.
 * @param {string} label As from `listBlocks`, such as 'sprites #2'.
 * @param {object} [emulatorOptions]
 * @returns {HeadlessConsole}
 */
export function startExample(label, emulatorOptions) {
    const example = listBlocks('example').find((block) => block.label === label);
    const headlessConsole = new HeadlessConsole(buildProgram(example), emulatorOptions);
    headlessConsole.runFrames(4);
    return headlessConsole;
}
