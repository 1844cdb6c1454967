import {Emulator} from 'core/emulator/Emulator';

const DEFAULT_MAX_FRAME_COUNT = 600;

/**
 * Runs a program without input until it stops.
 * @param {string} sourceCode
 * @param {number} [maxFrameCount]
 * @returns {{output: string[], error: import('core/basic/BasicError').BasicError | null, emulator: Emulator}} `output` has the text of each TRACE.
 */
export function runProgram(sourceCode, maxFrameCount = DEFAULT_MAX_FRAME_COUNT) {
    const output = [];
    const emulator = new Emulator({sourceCode, onTrace: ({text}) => output.push(text)});
    while (emulator.frameCount < maxFrameCount && emulator.getStatus().state === 'running') {
        emulator.runFrame();
    }
    return {output, error: emulator.error, emulator};
}
