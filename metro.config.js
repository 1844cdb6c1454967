const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const EMULATOR_DIRECTORIES = ['src/core/basic', 'src/core/emulator', 'src/core/machine'];
const IGNORED_DIRECTORIES = ['build', 'server'];

function listPaths(directory) {
    const absoluteDirectory = path.join(__dirname, directory);
    return fs.readdirSync(absoluteDirectory, {recursive: true}).map((name) => path.join(absoluteDirectory, name));
}

// Inlining turns each use of an import into a require() call. That speeds up start-up, but it is too slow for code that runs in every frame.
async function getTransformOptions() {
    const blockList = Object.fromEntries(EMULATOR_DIRECTORIES.flatMap(listPaths).map((filePath) => [filePath, true]));
    return {transform: {experimentalImportSupport: false, inlineRequires: {blockList}}};
}

const defaultConfig = getDefaultConfig(__dirname);
const ignoredPatterns = IGNORED_DIRECTORIES.map((directory) => new RegExp(`^${escapeStringRegexp(path.join(__dirname, directory, path.sep))}`));

module.exports = mergeConfig(defaultConfig, {
    // Babel inlines this variable, so a transform that was cached for another value is stale.
    cacheVersion: process.env.DOTCADE_API_URL ?? '',
    resolver: {blockList: [defaultConfig.resolver.blockList, ignoredPatterns].flat()},
    transformer: {getTransformOptions},
});
