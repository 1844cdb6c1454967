import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../src/core/emulator/__tests__/fixtures');

/**
 * @typedef {object} ConformanceCase
 * @property {string} name
 * @property {import('core/emulator/trace/runTraceJob').TraceJob} job
 * @property {{error: object | null, text?: string[], frames?: string[], audioRms?: string[]}} expected Recorded from LowRes NX 1.2.
 */

function readFixture(relativePath) {
    return readFileSync(path.join(FIXTURES_DIRECTORY, relativePath), 'utf8');
}

function loadCase(name) {
    const {frameCount, inputs = [], disk, expected} = JSON.parse(readFixture(`${name}.json`));
    const diskText = disk ? readFixture(path.join(path.dirname(name), disk)) : null;
    return {name, job: {programText: readFixture(`${name}.nx`), diskText, frameCount, inputs}, expected};
}

/** @returns {ConformanceCase[]} */
export function loadConformanceCases() {
    return readdirSync(FIXTURES_DIRECTORY, {recursive: true})
        .filter((fileName) => fileName.endsWith('.json'))
        .sort()
        .map((fileName) => loadCase(fileName.replace(/\.json$/, '')));
}
