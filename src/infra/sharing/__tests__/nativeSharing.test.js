import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {createNativeIncomingLinks} from 'infra/sharing/createNativeIncomingLinks';
import {nativeFilePicker} from '../nativeFilePicker';
import {nativeFileSharer} from '../nativeFileSharer';

jest.mock('@react-native-documents/picker', () => ({pick: jest.fn(), keepLocalCopy: jest.fn(), errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-fs', () => ({
    CachesDirectoryPath: '/caches',
    ...Object.fromEntries(['mkdir', 'readFile', 'stat', 'unlink', 'writeFile'].map((name) => [name, jest.fn()])),
}));

const BYTES = Uint8Array.of(1, 2, 3);
const BYTES_BASE64 = 'AQID';

beforeEach(() => {
    jest.clearAllMocks();
    pick.mockResolvedValue([{uri: 'content://downloads/7', name: 'Maze.nx', size: null}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///App%20Caches/1/received'}]);
    RNFS.stat.mockResolvedValue({size: BYTES.length});
    RNFS.readFile.mockResolvedValue(BYTES_BASE64);
});

describe('pickFile', () => {
    it('returns the name and the bytes of the picked file', async () => {
        await expect(nativeFilePicker.pickFile({maxBytes: 10})).resolves.toEqual({fileName: 'Maze.nx', bytes: BYTES});
    });

    it('removes the directory of the temporary copy by its decoded path', async () => {
        await nativeFilePicker.pickFile({maxBytes: 10});

        expect(RNFS.unlink).toHaveBeenCalledWith('/App Caches/1');
    });

    it('returns null if the user cancels', async () => {
        pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

        await expect(nativeFilePicker.pickFile({maxBytes: 10})).resolves.toBeNull();
    });

    it('refuses an oversized file of unreported size without reading it', async () => {
        await expect(nativeFilePicker.pickFile({maxBytes: 2})).rejects.toMatchObject({code: 'FILE_TOO_LARGE'});

        expect(RNFS.readFile).not.toHaveBeenCalled();
    });
});

describe('shareFile', () => {
    it('shares a file from the caches directory by its encoded URL', async () => {
        await nativeFileSharer.shareFile({fileName: 'Hop Hill.nx', mimeType: 'text/plain', bytes: BYTES});

        expect(RNFS.writeFile).toHaveBeenCalledWith('/caches/outgoing/Hop Hill.nx', BYTES_BASE64, 'base64');
        expect(Share.open).toHaveBeenCalledWith({url: 'file:///caches/outgoing/Hop%20Hill.nx', type: 'text/plain', failOnCancel: false});
    });

    it('keeps a name with path separators inside the outgoing directory', async () => {
        await nativeFileSharer.shareFile({fileName: '../a/b?.nx', mimeType: 'text/plain', bytes: BYTES});

        expect(RNFS.writeFile.mock.calls[0][0]).toBe('/caches/outgoing/_._a_b_.nx');
    });
});

describe('incoming links', () => {
    it('delivers the URL that opened the closed app only once', async () => {
        Linking.getInitialURL.mockResolvedValue('file:///Inbox/Maze.nx');
        const incomingLinks = createNativeIncomingLinks();
        const listener = jest.fn();

        incomingLinks.subscribe(listener);
        incomingLinks.subscribe(listener);
        await new Promise(setImmediate);

        expect(listener.mock.calls).toEqual([['file:///Inbox/Maze.nx']]);
    });

    it('delivers a URL that arrives while the app runs', () => {
        Linking.getInitialURL.mockResolvedValue(null);
        const listener = jest.fn();
        createNativeIncomingLinks().subscribe(listener);

        const [, handleUrlEvent] = Linking.addEventListener.mock.calls[0];
        handleUrlEvent({url: 'dotcade://import#UEs'});

        expect(listener).toHaveBeenCalledWith('dotcade://import#UEs');
    });

    it('keeps a URL that arrives without a listener for the next one', async () => {
        Linking.getInitialURL.mockResolvedValue(null);
        const incomingLinks = createNativeIncomingLinks();
        const unsubscribe = incomingLinks.subscribe(jest.fn());
        const listener = jest.fn();
        const [, handleUrlEvent] = Linking.addEventListener.mock.calls[0];

        unsubscribe();
        handleUrlEvent({url: 'content://downloads/7#Maze.nx'});
        incomingLinks.subscribe(listener);
        await new Promise(setImmediate);

        expect(listener.mock.calls).toEqual([['content://downloads/7#Maze.nx']]);
    });

    it.each([
        ['file:///Inbox/Hop%20Hill.nx', 'Hop Hill.nx'],
        ['content://downloads/7#Hop%20Hill.nx', 'Hop Hill.nx'],
    ])('reads the file name of %s', async (url, expectedName) => {
        const {fileName} = await createNativeIncomingLinks().readFile(url, {maxBytes: 10});

        expect(fileName).toBe(expectedName);
    });
});
