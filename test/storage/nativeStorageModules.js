// Importing this module installs fakes of the native code under AsyncStorage and react-native-fs, whose real JavaScript then runs in Jest.
// Import it first.
import fs from 'node:fs';
import os from 'node:os';
import {NativeModules} from 'react-native';

jest.mock('../../node_modules/@react-native-async-storage/async-storage/lib/module/native-module/NativeAsyncStorage', () => {
    const items = new Map();
    const MAX_SQL_VARIABLES = 999;
    return {
        getKeys: async () => [...items.keys()],
        setValues: async (_, entries) => entries.forEach(({key, value}) => items.set(key, value)),
        removeValues: async (_, keys) => keys.forEach((key) => items.delete(key)),
        async getValues(_, keys) {
            if (keys.length > MAX_SQL_VARIABLES) {
                throw new Error('too many SQL variables');
            }
            return keys.map((key) => ({key, value: items.get(key) ?? null}));
        },
    };
});

/** Holds the files of the fake phone until the test file ends. */
export const temporaryDirectory = fs.mkdtempSync(`${os.tmpdir()}/dotcade files `);

NativeModules.RNFSManager = {
    RNFSDocumentDirectoryPath: temporaryDirectory,
    addListener() {},
    removeListeners() {},
    exists: async (path) => fs.existsSync(path),
    mkdir: async (path) => fs.mkdirSync(path, {recursive: true}),
    readFile: async (path) => fs.readFileSync(path, 'base64'),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    readDir: async (path) => fs.readdirSync(path).map((name) => ({name})),
    stat: async (path) => ({size: fs.statSync(path).size}),
    unlink: async (path) => fs.rmSync(path, {recursive: true}),
};

afterAll(() => fs.rmSync(temporaryDirectory, {recursive: true}));
