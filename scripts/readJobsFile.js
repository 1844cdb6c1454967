import {readFileSync} from 'node:fs';

/**
 * @param {string} jobsPath A JSON array of `{programPath, diskPath, frameCount, inputs}`.
 * @returns {import('core/emulator/trace/runTraceJob').TraceJob[]} The jobs with the text of their files.
 */
export function readJobsFile(jobsPath) {
    return JSON.parse(readFileSync(jobsPath, 'utf8')).map(({programPath, diskPath, frameCount, inputs = []}) => ({
        programText: readFileSync(programPath, 'utf8'),
        diskText: diskPath ? readFileSync(diskPath, 'utf8') : null,
        frameCount,
        inputs,
    }));
}
