import {selectExampleEntries} from 'core/docs/docsModel';
import {Emulator} from 'core/emulator/Emulator';
import {parseNxText} from 'core/program/nxFormat';
import generateBuiltInPrograms from '../builtInPrograms';
import {parseInputScript} from './inputScript';

const DEFAULT_SCRIPT = 'wait:4';

/** The source and disk of each built-in program, by id. */
export const BUILT_IN_PROGRAMS = new Map(generateBuiltInPrograms().map(({id, nxText}) => [id, parseNxText(nxText)]));

/**
 * @param {import('core/docs/docsModel').ExampleData} [data]
 * @returns {import('core/program/dataDisk').DataDisk}
 */
export function loadExampleDisk(data) {
    return selectExampleEntries(data, (id) => BUILT_IN_PROGRAMS.get(id));
}

/**
 * @param {import('core/emulator/Emulator').EmulatorOptions} emulatorOptions
 * @param {string} [script] As for `parseInputScript`.
 * @returns {Emulator} The emulator after the script's last frame.
 * @throws {import('core/basic/BasicError').BasicError} A compile or run-time error.
 */
export function runSample(emulatorOptions, script = DEFAULT_SCRIPT) {
    const emulator = new Emulator(emulatorOptions);
    parseInputScript(script).forEach((input) => emulator.runFrame(input));
    if (emulator.error) {
        throw emulator.error;
    }
    return emulator;
}
