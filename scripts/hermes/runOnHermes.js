import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {transformFileAsync} from '@babel/core';
import {build} from 'esbuild';
import {PROJECT_DIRECTORY} from '../projectDirectory';

const BUNDLED_BINARIES = {darwin: 'osx-bin/hermes', linux: 'linux64-bin/hermes', win32: 'win64-bin/hermes.exe'};
// The Hermes CLI cannot read files, so inputs are compiled into the script. Batches bound its size.
const BATCH_SIZE = 100;
// The CLI ignores an unhandled rejection, but fails on an exception in a timer.
const RETHROW = '(error) => setTimeout(() => { throw error; })';

// As in the release bundle, Babel turns each file into a CommonJS module, so an import stays a property lookup and esbuild inlines nothing.
// The `default` profile also transforms classes, which the CLI's version of Hermes lacks.
const babelPlugin = {
    name: 'babel',
    setup(pluginBuild) {
        pluginBuild.onLoad({filter: /\.c?js$/}, async ({path: filePath}) => {
            if (filePath.includes(path.join('@babel', 'runtime'))) {
                return undefined;
            }
            const caller = {name: 'hermes-cli', unstable_transformProfile: 'default'};
            const {code} = await transformFileAsync(filePath, {cwd: PROJECT_DIRECTORY, envName: 'production', caller});
            return {contents: code};
        });
    },
};

function getHermesPath() {
    return process.env.HERMES_PATH ?? require.resolve(`hermes-engine-cli/${BUNDLED_BINARIES[process.platform]}`);
}

/** Bundles a module for Hermes as a script that stores its exports in the global `entry`. */
export async function bundleForHermes(modulePath) {
    const options = {entryPoints: [modulePath], bundle: true, write: false, format: 'iife', globalName: 'entry', target: 'es2020', plugins: [babelPlugin]};
    const {outputFiles} = await build(options);
    return outputFiles[0].text;
}

/**
 * Calls the default export of a module on Hermes, once for each input. It may be asynchronous.
 * @param {string} modulePath
 * @param {unknown[]} inputs JSON values.
 * @returns {Promise<unknown[]>} The results, which must be JSON values too.
 */
export async function runOnHermes(modulePath, inputs) {
    const bundle = await bundleForHermes(modulePath);
    const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dotcade-hermes-'));
    const scriptPath = path.join(temporaryDirectory, 'script.js');
    const results = [];
    try {
        for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
            const batchLiteral = JSON.stringify(JSON.stringify(inputs.slice(start, start + BATCH_SIZE)));
            const calls = `JSON.parse(${batchLiteral}).map((input) => entry.default(input))`;
            fs.writeFileSync(scriptPath, `${bundle}\nPromise.all(${calls}).then((values) => print(JSON.stringify(values)), ${RETHROW});`);
            results.push(...JSON.parse(execFileSync(getHermesPath(), ['-O', '-w', scriptPath], {encoding: 'utf8', maxBuffer: Infinity})));
        }
    } finally {
        fs.rmSync(temporaryDirectory, {recursive: true});
    }
    return results;
}
