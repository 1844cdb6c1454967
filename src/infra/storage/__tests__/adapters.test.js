import {temporaryDirectory} from 'test/storage/nativeStorageModules';
import {fileURLToPath} from 'node:url';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {createNativeStorageAdapters} from '../createNativeStorageAdapters';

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
