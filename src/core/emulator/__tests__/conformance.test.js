import {findMismatch} from 'test/conformance/findMismatch';
import {loadConformanceCases} from 'test/conformance/loadConformanceCases';
import {observeStatements} from 'test/observeStatements';
import {expandInputs} from '../trace/expandInputs';
import {createJobEmulator, runTraceJob, traceFrames} from '../trace/runTraceJob';

const cases = loadConformanceCases();
const runnableCases = cases.filter(({expected}) => expected.error?.phase !== 'compile');

describe('running matches LowRes NX', () => {
    it.each(cases)('$name', (conformanceCase) => {
        const result = runTraceJob(conformanceCase.job);

        expect(findMismatch(conformanceCase, result)).toBeNull();
    });
});

describe('suspending before every statement changes nothing', () => {
    it.each(runnableCases)('$name', ({job}) => {
        const emulator = createJobEmulator(job);
        observeStatements(emulator, () => true);

        const result = traceFrames(emulator, expandInputs(job.inputs, job.frameCount));

        expect(result).toEqual(runTraceJob(job));
    });
});

describe('replaying from a snapshot changes nothing', () => {
    it.each(runnableCases)('$name', ({job, expected}) => {
        const frameInputs = expandInputs(job.inputs, job.frameCount);
        const snapshotFrame = Math.floor((expected.error?.frame ?? job.frameCount) / 3);
        const emulator = createJobEmulator(job);
        traceFrames(emulator, frameInputs.slice(0, snapshotFrame));
        const snapshot = emulator.createSnapshot();
        const firstResult = traceFrames(emulator, frameInputs.slice(snapshotFrame));

        emulator.restoreSnapshot(snapshot);

        expect(traceFrames(emulator, frameInputs.slice(snapshotFrame))).toEqual(firstResult);
    });
});
