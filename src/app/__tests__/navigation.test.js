import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createFakeAdapters} from 'test/createFakeAdapters';
import {App} from '../App';
import {loadServices} from '../composition/loadServices';

const WAIT_OPTIONS = {timeout: 30000};

let programStore;

const findButton = (name) => screen.findByRole('button', {name}, WAIT_OPTIONS);
const getProgramNames = () => programStore.getSummaries().map(({name}) => name);

async function pressButtons(...names) {
    for (const name of names) {
        await fireEvent.press(await findButton(name));
    }
}

async function pressButtonTwice(name) {
    const button = await findButton(name);
    await fireEvent.press(button);
    await fireEvent.press(button);
}

beforeEach(async () => {
    // On iOS the next sheet waits for onDismiss, which the mock of Modal never calls.
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    const adapters = createFakeAdapters();
    ({programStore} = await loadServices(adapters));
    await render(<App adapters={adapters} />);
});

afterEach(() => jest.useRealTimers());

describe('a double tap', () => {
    it('on New creates one program', async () => {
        await pressButtonTwice('New');

        expect(getProgramNames()).toEqual(['Untitled']);
    });

    it("on a sheet's button runs its action once", async () => {
        await pressButtons(/^Hop Hill/);

        await pressButtonTwice('Try it');
        await findButton('Run');

        expect(getProgramNames()).toEqual(['Hop Hill']);
    });

    it('on a lesson pushes one page', async () => {
        await pressButtons('Docs');

        await pressButtonTwice(/^Start: /);
        await pressButtons('Back');

        expect(screen.getByRole('tab', {name: 'Reference'})).toBeOnTheScreen();
    });
});

it('gives a second copy of an example an unused name', async () => {
    await pressButtons('Docs');
    await fireEvent.press(screen.getByRole('tab', {name: 'Examples'}));
    await pressButtons(/^Hop Hill/, 'Try it');
    await findButton('Run');

    await pressButtons('Back', /^Hop Hill/, 'Try it');
    await findButton('Run');

    expect(getProgramNames()).toContain('Hop Hill 2');
});

it("does not carry a toast's action to the next screen", async () => {
    await pressButtons('New', 'Back', 'Actions for Untitled', 'Delete');
    await screen.findByText('Delete Untitled?', {}, WAIT_OPTIONS);
    await pressButtons('Delete');
    await findButton('Undo');

    await pressButtons('Settings');

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
