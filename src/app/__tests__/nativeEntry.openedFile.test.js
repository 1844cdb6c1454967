import {loadNativeApp} from 'test/nativeApp';
import {temporaryDirectory} from 'test/storage/nativeStorageModules';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

const WAIT_OPTIONS = {timeout: 30000};

let Root;

beforeAll(async () => {
    const filePath = `${temporaryDirectory}/Tiny Maze.nx`;
    fs.writeFileSync(filePath, 'PRINT "MAZE"');
    Root = await loadNativeApp({initialUrl: pathToFileURL(filePath).href});
});

it('imports the file that opened the closed app once, although the app is mounted again', async () => {
    const keepLocalCopy = jest.spyOn(NativeModules.RNDocumentPicker, 'keepLocalCopy');
    await render(<Root />);
    await screen.findByText('Tiny Maze', {}, WAIT_OPTIONS);

    await screen.unmount();
    await render(<Root />);

    expect(await screen.findAllByText('Tiny Maze', {}, WAIT_OPTIONS)).toHaveLength(1);
    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
});
