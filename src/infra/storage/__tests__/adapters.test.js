import fs from 'node:fs';
import os from 'node:os';
import {fileURLToPath} from 'node:url';
import {NativeModules} from 'react-native';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';

// Both libraries' own JavaScript runs. Only the native modules beneath them are replaced.
jest.mock('../../../../node_modules/@react-native-async-storage/async-storage/lib/module/native-module/NativeAsyncStorage', () => {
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

const temporaryDirectory = fs.mkdtempSync(`${os.tmpdir()}/dotcade files `);

NativeModules.RNFSManager = {
    RNFSDocumentDirectoryPath: temporaryDirectory,
    addListener() {},
    removeListeners() {},
    exists: async (path) => fs.existsSync(path),
    mkdir: (path) => fs.promises.mkdir(path, {recursive: true}),
    readFile: (path) => fs.promises.readFile(path, 'base64'),
    writeFile: (path, base64) => fs.promises.writeFile(path, base64, 'base64'),
    readDir: async (path) => fs.readdirSync(path).map((name) => ({name})),
    unlink: (path) => fs.promises.rm(path, {recursive: true}),
};

// react-native-fs reads its native module when it is imported.
const {createNativeStorageAdapters} = require('../createNativeStorageAdapters');

afterAll(() => fs.rmSync(temporaryDirectory, {recursive: true}));

describe.each([
    ['native', createNativeStorageAdapters()],
    ['in-memory', createFakeStorageAdapters()],
])('the %s adapters', (_, {fileSystem, keyValueStore}) => {
    const directory = `${fileSystem.documentsDirectory}/parent`;
    const filePath = `${directory}/child/file.bin`;

    afterEach(() => fileSystem.removePath(directory));

    it('round-trip every byte value through a new directory', async () => {
        const bytes = Uint8Array.from(Array(256).keys());

        await fileSystem.writeFile(filePath, bytes);

        expect(await fileSystem.readFile(filePath)).toEqual(bytes);
    });

    it('read a missing file as null', async () => {
        expect(await fileSystem.readFile(filePath)).toBeNull();
    });

    it('list the names in a directory', async () => {
        await fileSystem.writeFile(filePath, Uint8Array.of(1));

        expect(await fileSystem.listDirectory(directory)).toEqual(['child']);
    });

    it('remove a directory with its contents', async () => {
        await fileSystem.writeFile(filePath, Uint8Array.of(1));

        await fileSystem.removePath(directory);

        expect(await fileSystem.listDirectory(directory)).toEqual([]);
    });

    it('read a removed item as null', async () => {
        await keyValueStore.setItem('key', 'value');

        await keyValueStore.removeItem('key');

        expect(await keyValueStore.getItem('key')).toBeNull();
    });

    it('read 1,200 items by prefix', async () => {
        const entries = Array.from({length: 1200}, (__, index) => [`program.${index}`, String(index)]);
        await Promise.all([...entries, ['other', 'value']].map(([key, value]) => keyValueStore.setItem(key, value)));

        expect(await keyValueStore.getItemsByPrefix('program.')).toEqual(Object.fromEntries(entries));
    });
});

it('escapes the path in a native file URI', () => {
    const path = `${temporaryDirectory}/100%.png`;

    expect(fileURLToPath(createNativeStorageAdapters().fileSystem.getFileUri(path))).toBe(path);
});
