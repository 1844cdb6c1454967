import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import axios from 'axios';
import testLogins from '../../dev/server/test_logins.json';
import {writeSeedFiles} from '../../dev/writeSeedFiles';
import {PROJECT_DIRECTORY} from '../../scripts/projectDirectory';
import {getServerPython} from '../../scripts/serverPython';

/**
 * @typedef {object} ServerOptions
 * @property {boolean} [isSeeded] Creates `TEST_LOGINS` and publishes the built-in examples under the first.
 * @property {Record<string, string | number>} [environment] Settings from docs/server.md, such as `{PAGE_SIZE: 2}`.
 */

/** @typedef {{url: string, stop: () => Promise<void>}} RunningServer */

/**
 * @typedef {object} Fault
 * @property {string} path A regular expression for the whole path, such as `/programs/.*`.
 * @property {string} [method] Any method if omitted.
 * @property {number | null} [count] The number of requests to affect: 1 by default, all if null.
 * @property {401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503} [status] Answers in place of the route. On a program, 409 causes a real conflict.
 * @property {string} [code] An error code of that status, such as `quota_exceeded`.
 * @property {string} [field] The field that a 422 names: `title` by default.
 * @property {number} [delayMs] Holds the response after the route has run.
 * @property {'before' | 'after'} [drop] Closes the connection before or after the route runs.
 */

/** The accounts of a seeded server. @type {{handle: string, password: string}[]} */
export const TEST_LOGINS = testLogins;

async function spawnServer(serverArguments, environment) {
    const options = {cwd: PROJECT_DIRECTORY, env: {...process.env, ...environment}, stdio: ['pipe', 'pipe', 'inherit']};
    const child = spawn(getServerPython(), ['-m', 'dev.server', 'test', ...serverArguments], options);
    const exit = once(child, 'exit');
    const {value: url} = await readline.createInterface({input: child.stdout})[Symbol.asyncIterator]().next();
    if (url === undefined) {
        const [exitCode] = await exit;
        throw new Error(`The server exited with code ${exitCode} before it was ready`);
    }
    return {
        url,
        // The server stops when its input closes, so it also cannot outlive a test process that crashes.
        async stop() {
            child.stdin.end();
            await exit;
        },
    };
}

async function startServer(serverArguments, {isSeeded = false, environment = {}} = {}) {
    if (!isSeeded) {
        return spawnServer(serverArguments, environment);
    }
    const seedDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dotcade-seed-'));
    try {
        writeSeedFiles(seedDirectory);
        return await spawnServer([...serverArguments, '--seed-directory', seedDirectory], environment);
    } finally {
        fs.rmSync(seedDirectory, {recursive: true});
    }
}

/**
 * Starts the real server on a free loopback port, with a new PostgreSQL database that `stop` drops.
 * @param {ServerOptions} [options]
 * @returns {Promise<RunningServer>}
 */
export function startRealServer(options) {
    return startServer([], options);
}

/**
 * Starts the in-memory server on a free loopback port. It accepts faults.
 * @param {ServerOptions} [options]
 * @returns {Promise<RunningServer & {addFault: (fault: Fault) => Promise<unknown>, clearFaults: () => Promise<unknown>}>}
 */
export async function startFakeServer(options) {
    const server = await startServer(['--fake'], options);
    const client = axios.create({baseURL: server.url, proxy: false});
    return {...server, addFault: (fault) => client.post('/__faults', fault), clearFaults: () => client.delete('/__faults')};
}
