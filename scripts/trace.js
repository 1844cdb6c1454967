// Usage: npm run -s trace -- JOBS_FILE
// Runs each job headlessly and prints its result as one line of JSON. docs/emulator.md describes both formats.
import {runTraceJob} from 'core/emulator/trace/runTraceJob';
import {readJobsFile} from './readJobsFile';

const [jobsPath] = process.argv.slice(2);
if (jobsPath) {
    for (const job of readJobsFile(jobsPath)) {
        console.log(JSON.stringify(runTraceJob(job)));
    }
} else {
    console.error('Usage: npm run -s trace -- JOBS_FILE');
    process.exitCode = 2;
}
