import {fireEvent, render, screen} from '@testing-library/react-native';
import {createFakeAdapters} from 'test/createFakeAdapters';
import {App} from '../App';

const WAIT_OPTIONS = {timeout: 30000};
const LIBRARY_TEXT = 'No programs yet';

function findText(text) {
    return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function pressButton(name) {
    await fireEvent.press(await screen.findByRole('button', {name}, WAIT_OPTIONS));
}

it('keeps its services when it is mounted again', async () => {
    const adapters = createFakeAdapters();
    const loadToken = jest.spyOn(adapters.tokenStore, 'loadToken');
    await render(<App adapters={adapters} />);
    await findText(LIBRARY_TEXT);

    await screen.unmount();
    await render(<App adapters={adapters} />);
    await findText(LIBRARY_TEXT);

    expect(loadToken).toHaveBeenCalledTimes(1);
});

describe('a failed start-up', () => {
    beforeEach(async () => {
        const adapters = createFakeAdapters();
        jest.spyOn(adapters.fileSystem, 'listDirectory').mockRejectedValueOnce(new Error('EIO: i/o error'));
        await render(<App adapters={adapters} />);
    });

    it('shows what happened and its cause', async () => {
        expect(await findText("Dotcade couldn't start")).toBeOnTheScreen();
        expect(screen.getByText('EIO: i/o error')).toBeOnTheScreen();
    });

    it('opens the Library after Try again', async () => {
        await pressButton('Try again');

        expect(await findText(LIBRARY_TEXT)).toBeOnTheScreen();
    });
});

describe('a render crash', () => {
    let consoleError;

    function ThrowingHtmlView() {
        throw new Error('HtmlView failed to render');
    }

    beforeEach(async () => {
        // React logs each error that a boundary catches.
        consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
        await render(<App adapters={{...createFakeAdapters(), HtmlView: ThrowingHtmlView}} />);
        await pressButton('New');
    });

    afterEach(() => consoleError.mockRestore());

    it('shows what happened and its cause', async () => {
        expect(await findText('Something went wrong')).toBeOnTheScreen();
        expect(screen.getByText('HtmlView failed to render')).toBeOnTheScreen();
    });

    it('returns to the Library with the saved program', async () => {
        await pressButton('Back to Library');

        expect(await screen.findAllByTestId('program-card', {}, WAIT_OPTIONS)).toHaveLength(1);
    });
});
