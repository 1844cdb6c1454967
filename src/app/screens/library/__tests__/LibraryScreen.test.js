import {screen} from '@testing-library/react-native';
import {createTestServices, renderScreen} from 'test/renderScreen';
import {LibraryScreen} from '../LibraryScreen';

it('renders only the first rows of 1,000 programs', async () => {
    const services = await createTestServices();
    for (let index = 0; index < 1000; index++) {
        await services.programStore.createProgram({name: `Program ${index}`});
    }

    await renderScreen(LibraryScreen, {services});

    expect(screen.getByText('All 1000')).toBeOnTheScreen();
    expect(screen.getAllByTestId('program-card').length).toBeLessThan(50);
});
