// Builds both release bundles as Xcode and Gradle do, with Metro and then hermesc. Each must start, and hold no development code.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import libraryTexts from 'app/i18n/en/library.json';
import testLogins from '../dev/server/test_logins.json';
import {startBundle} from './bundles/startBundle';
import {PROJECT_DIRECTORY} from './projectDirectory';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const API_URL = 'https://dotcade.example';
const DEVELOPMENT_PATH = /^(dev|e2e|scripts|test)\/|\/__tests__\/|\.web\.js$|^node_modules\/(react-dom|react-native-web|canvaskit-wasm)\//;
const HERMESC_PATHS = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

function resolvePackageFile(packageName, filePath) {
    return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(command, commandArguments) {
    execFileSync(command, commandArguments, {cwd: PROJECT_DIRECTORY, env: {...process.env, DOTCADE_API_URL: API_URL}, stdio: ['ignore', 'ignore', 'inherit']});
}

function buildBundle(platform) {
    const [bundlePath, sourceMapPath, bytecodePath] = ['bundle', 'map', 'hbc'].map((extension) => path.join(OUTPUT_DIRECTORY, `${platform}.${extension}`));
    const options = {
        platform,
        dev: false,
        minify: false,
        'entry-file': 'index.js',
        'bundle-output': bundlePath,
        'sourcemap-output': sourceMapPath,
        'assets-dest': OUTPUT_DIRECTORY,
    };
    const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    runCommand(process.execPath, [resolvePackageFile('react-native', 'cli.js'), 'bundle', ...flags]);
    runCommand(resolvePackageFile('hermes-compiler', `hermesc/${HERMESC_PATHS[process.platform]}`), [
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        bytecodePath,
        bundlePath,
    ]);

    const sources = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sections.flatMap(({map}) => map.sources);
    return {
        code: fs.readFileSync(bundlePath, 'utf8'),
        modulePaths: sources.map((source) => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/')),
        bytecodeSize: fs.statSync(bytecodePath).size,
    };
}

function listContentProblems({code, modulePaths}) {
    const loginTexts = new Set(testLogins.flatMap(({handle, password}) => [handle, password]));
    return [
        ...modulePaths.filter((modulePath) => DEVELOPMENT_PATH.test(modulePath)).map((modulePath) => `contains the development module ${modulePath}`),
        ...[...loginTexts].filter((text) => code.includes(text)).map((text) => `contains "${text}" from a test login`),
        ...(code.includes(API_URL) ? [] : [`does not contain DOTCADE_API_URL (${API_URL})`]),
    ];
}

async function listStartUpProblems({code}) {
    const {texts, errorMessages} = await startBundle(code);
    return [
        ...errorMessages.map((message) => `logs at start-up: ${message}`),
        ...(texts.includes(libraryTexts.empty.title) ? [] : [`starts with the texts ${JSON.stringify(texts)} instead of the empty Library`]),
    ];
}

async function checkBundles() {
    fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    for (const platform of ['android', 'ios']) {
        const bundle = buildBundle(platform);
        console.log(`${platform}: ${bundle.modulePaths.length} modules, ${(bundle.bytecodeSize / 1e6).toFixed(2)} MB of bytecode`);
        for (const problem of [...listContentProblems(bundle), ...(await listStartUpProblems(bundle))]) {
            console.error(`The ${platform} bundle ${problem}`);
            process.exitCode = 1;
        }
    }
}

checkBundles();
