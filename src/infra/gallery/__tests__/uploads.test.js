import {createGalleryTestServices} from 'test/gallery/createGalleryTestServices';
import {InMemoryFileSystem} from 'test/storage/InMemoryFileSystem';
import {createFileUploadPart} from '../createFileUploadPart';

const FILE = {fileName: 'program.dotcade', mimeType: 'application/zip', bytes: Uint8Array.of(1, 2, 3)};

async function listUploadPaths(fileSystem) {
    const directory = `${fileSystem.cachesDirectory}/uploads`;
    return (await fileSystem.listDirectory(directory)).map((fileName) => `${directory}/${fileName}`);
}

describe('createFileUploadPart', () => {
    it('describes a file that holds the bytes', async () => {
        const fileSystem = new InMemoryFileSystem();

        const part = await createFileUploadPart(fileSystem, FILE);

        const [filePath] = await listUploadPaths(fileSystem);
        expect(part.value).toEqual({uri: fileSystem.getFileUri(filePath), name: FILE.fileName, type: FILE.mimeType});
        expect(await fileSystem.readFile(filePath)).toEqual(FILE.bytes);
    });

    it('removes the file on dispose', async () => {
        const fileSystem = new InMemoryFileSystem();
        const part = await createFileUploadPart(fileSystem, FILE);

        await part.dispose();

        expect(await listUploadPaths(fileSystem)).toEqual([]);
    });
});

describe('galleryApi.publishItem', () => {
    it('disposes the upload part after a failure', async () => {
        const {galleryApi, network, createUploadPart} = createGalleryTestServices();
        network.setOnline(false);

        await expect(galleryApi.publishItem({title: 'Title', archive: FILE.bytes}, {})).rejects.toMatchObject({kind: 'unreachable'});

        const part = await createUploadPart.mock.results[0].value;
        expect(part.dispose).toHaveBeenCalledTimes(1);
    });
});
