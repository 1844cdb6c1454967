import {nativeAudio} from 'test/console/nativeConsoleModules';
import {loadNativeApp} from 'test/nativeApp';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Commands} from 'react-native-webview/lib/RNCWebViewNativeComponent';
import {SCREEN_HEIGHT, SCREEN_WIDTH} from 'core/machine/frame';
import {createNativeStorageAdapters} from 'infra/storage/createNativeStorageAdapters';
import {createStores} from 'infra/storage/createStores';
import {setJsiProperty} from 'test/console/loadSkiaWithCanvas';
import {FakeEditorPage} from 'test/editor/FakeHtmlView';

const WAIT_OPTIONS = {timeout: 30000};
const RED_RGBA = [255, 0, 0, 255];

let Root;

async function pressButton(name) {
    await fireEvent.press(await screen.findByRole('button', {name}, WAIT_OPTIONS));
}

async function connectEditorPage() {
    const page = new FakeEditorPage();
    const webView = await screen.findByLabelText('Code editor', {}, WAIT_OPTIONS);
    Commands.postMessage.mockImplementation((_view, data) => page.receiveMessage(data));
    await act(() => page.start((data) => webView.props.onMessage({nativeEvent: {data}})));
    return page;
}

async function createAndRunProgram(sourceCode) {
    await render(<Root />);
    await pressButton('New');
    const page = await connectEditorPage();
    await act(() => page.typeText(sourceCode));
    await pressButton('Run');
    await screen.findByRole('button', {name: 'Exit'}, WAIT_OPTIONS);
}

function readFirstPixel() {
    const {AlphaType, ColorType, Skia} = require('@shopify/react-native-skia');
    const [, , picture] = setJsiProperty.mock.lastCall;
    const canvas = Skia.Surface.Make(SCREEN_WIDTH, SCREEN_HEIGHT).getCanvas();
    canvas.drawPicture(picture);
    return [...canvas.readPixels(0, 0, {width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul})];
}

beforeAll(async () => {
    Root = await loadNativeApp();
});

describe('index.js', () => {
    it('saves a new program in the documents directory', async () => {
        await createAndRunProgram('PRINT "HI"');

        const {programStore} = await createStores(createNativeStorageAdapters());
        const [{id}] = programStore.getSummaries();

        expect(await programStore.loadProgram(id)).toMatchObject({sourceCode: 'PRINT "HI"'});
    });

    it('draws a running program with Skia', async () => {
        await createAndRunProgram('PALETTE 0,%110000,,,');

        await waitFor(() => expect(readFirstPixel()).toEqual(RED_RGBA), WAIT_OPTIONS);
    });

    it("queues a running program's sound", async () => {
        await createAndRunProgram('PLAY 0,49\nDO\nWAIT VBL\nLOOP');

        await waitFor(() => expect(nativeAudio.context.enqueuedBuffers.some(([left]) => left.some((sample) => sample !== 0))).toBe(true), WAIT_OPTIONS);
    });
});
