// Usage: npm run test:hermes
// Runs the conformance fixtures on Hermes, which is the phone's JavaScript engine. Jest runs the same fixtures on Node.
import path from 'node:path';
import {findMismatch} from 'test/conformance/findMismatch';
import {loadConformanceCases} from 'test/conformance/loadConformanceCases';
import {runOnHermes} from './runOnHermes';

async function checkConformance() {
    const cases = loadConformanceCases();
    const jobs = cases.map(({job}) => job);
    const results = await runOnHermes(path.join(__dirname, 'traceJob.js'), jobs);
    const failures = cases
        .map((conformanceCase, index) => ({name: conformanceCase.name, mismatch: findMismatch(conformanceCase, results[index])}))
        .filter(({mismatch}) => mismatch);

    failures.forEach(({name, mismatch}) => console.log(`FAIL ${name}: ${mismatch}`));
    console.log(`${cases.length - failures.length} passed, ${failures.length} failed on Hermes`);
    process.exitCode = failures.length > 0 ? 1 : 0;
}

checkConformance();
