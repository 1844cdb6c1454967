const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');
const {EMULATOR_DIRECTORIES} = require('./scripts/emulatorDirectories');

const IGNORED_DIRECTORIES = ['build', 'server'];

function listPaths(directory) {
    const absoluteDirectory = path.join(__dirname, directory);
    return fs.readdirSync(absoluteDirectory, {recursive: true}).map((name) => path.join(absoluteDirectory, name));
}

// Both native builds derive the host of the app's web links from this URL, hence no port and no path.
function checkReleaseApiUrl(apiUrl) {
    if (!/^https:\/\/[a-z0-9.-]+$/.test(apiUrl)) {
        throw new Error(`A release bundle requires DOTCADE_API_URL in the form https://host, got ${JSON.stringify(apiUrl)}`);
    }
}

async function getTransformOptions(_entryFiles, {dev}) {
    if (!dev) {
        checkReleaseApiUrl(process.env.DOTCADE_API_URL);
    }
    // Inlining turns each use of an import into a require() call. That speeds up start-up, but it is too slow for code that runs in every frame.
    const blockList = Object.fromEntries(EMULATOR_DIRECTORIES.flatMap(listPaths).map((filePath) => [filePath, true]));
    return {transform: {experimentalImportSupport: false, inlineRequires: {blockList}}};
}

const defaultConfig = getDefaultConfig(__dirname);
const ignoredPatterns = IGNORED_DIRECTORIES.map((directory) => new RegExp(`^${escapeStringRegexp(path.join(__dirname, directory, path.sep))}`));

module.exports = mergeConfig(defaultConfig, {
    // A cached transform depends on the variable that Babel inlines, on Babel's configuration and on our plugin, and Metro tracks none of them.
    cacheVersion: JSON.stringify([process.env.DOTCADE_API_URL, require('./babel.config'), String(require('./scripts/bindImportsOnce'))]),
    resolver: {blockList: [defaultConfig.resolver.blockList, ignoredPatterns].flat()},
    transformer: {getTransformOptions},
});
