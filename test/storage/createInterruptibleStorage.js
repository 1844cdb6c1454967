/**
 * Wraps storage adapters so that a test can kill the app, or fill the disk, at a chosen write.
 * The failing file write leaves half of its bytes, and every later write fails without effect until `resume` is called.
 * @param {{fileSystem: object, keyValueStore: object}} adapters
 * @returns {{adapters: object, interruptAfter: (writeCount: number) => void, resume: () => void, wasInterrupted: () => boolean}}
 */
export function createInterruptibleStorage({fileSystem, keyValueStore}) {
    let remainingWriteCount = Infinity;

    const guardWrite =
        (write, writePartially) =>
        async (...args) => {
            remainingWriteCount -= 1;
            if (remainingWriteCount >= 0) {
                return write(...args);
            }
            if (remainingWriteCount === -1) {
                await writePartially?.(...args);
            }
            throw new Error('Storage was interrupted');
        };

    return {
        adapters: {
            fileSystem: {
                documentsDirectory: fileSystem.documentsDirectory,
                readFile: (path) => fileSystem.readFile(path),
                listDirectory: (path) => fileSystem.listDirectory(path),
                getFileUri: (path) => fileSystem.getFileUri(path),
                writeFile: guardWrite(
                    (path, bytes) => fileSystem.writeFile(path, bytes),
                    (path, bytes) => fileSystem.writeFile(path, bytes.subarray(0, bytes.length >> 1)),
                ),
                removePath: guardWrite((path) => fileSystem.removePath(path)),
            },
            keyValueStore: {
                getItem: (key) => keyValueStore.getItem(key),
                getItemsByPrefix: (prefix) => keyValueStore.getItemsByPrefix(prefix),
                setItem: guardWrite((key, value) => keyValueStore.setItem(key, value)),
                removeItem: guardWrite((key) => keyValueStore.removeItem(key)),
            },
        },
        interruptAfter(writeCount) {
            remainingWriteCount = writeCount;
        },
        resume() {
            remainingWriteCount = Infinity;
        },
        wasInterrupted: () => remainingWriteCount < 0,
    };
}
