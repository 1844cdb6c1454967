import {render, screen, waitFor} from '@testing-library/react-native';
import {SCREEN_LAYOUT} from 'core/machine/frame';
import {FakeCanvas, loadSkiaWithCanvas, NATIVE_ID, setJsiProperty} from 'test/console/loadSkiaWithCanvas';

const FRAME = new Uint8Array(SCREEN_LAYOUT.byteCount);

const listeners = new Set();
const frameSource = {
    subscribeToFrames(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};
let SkiaConsoleDisplay;

const sendFrame = () => listeners.forEach((listener) => listener(FRAME));
const createDisplay = () => <SkiaConsoleDisplay frameSource={frameSource} width={320} height={256} />;

beforeAll(async () => {
    await loadSkiaWithCanvas();
    ({SkiaConsoleDisplay} = require('../SkiaConsoleDisplay'));
});

beforeEach(async () => {
    jest.clearAllMocks();
    await render(createDisplay());
    await waitFor(() => expect(listeners.size).toBe(1));
});

it('hands each frame to the native view as a picture', () => {
    sendFrame();

    expect(setJsiProperty).toHaveBeenCalledWith(NATIVE_ID, 'picture', expect.objectContaining({__typename__: 'Picture'}));
});

it('renders its canvas neither for a frame nor with its parent', async () => {
    sendFrame();
    await screen.rerender(createDisplay());

    expect(FakeCanvas).toHaveBeenCalledTimes(1);
});

it('disposes a picture once the next one has replaced it', () => {
    sendFrame();
    sendFrame();

    expect(setJsiProperty.mock.calls.map(([, , picture]) => picture.ref.isDeleted())).toEqual([true, false]);
});

it('unsubscribes on unmount', async () => {
    await screen.unmount();

    expect(listeners.size).toBe(0);
});
