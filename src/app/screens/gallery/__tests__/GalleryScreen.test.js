import {act, screen} from '@testing-library/react-native';
import {addListRoute, buildItemSummary} from 'test/gallery/itemLists';
import {createTestServices, renderScreen} from 'test/renderScreen';
import {GalleryScreen} from '../list/GalleryScreen';

jest.useFakeTimers();

const getGridProps = () => screen.getByTestId('gallery-grid').props;
const listRequestedCursors = ({apiServer}) => apiServer.requests.filter(({path}) => path === '/items').map(({params}) => params.cursor);

async function renderTwoPages() {
    const services = await createTestServices();
    const pages = [[buildItemSummary(0)], [buildItemSummary(1)]];
    addListRoute(services.apiServer, pages);
    await renderScreen(GalleryScreen, {services});
    await screen.findByText('Item 0');
    await act(() => getGridProps().onEndReached());
    await screen.findByText('Item 1');
    return {services, pages};
}

describe('GalleryScreen', () => {
    it('reloads only the first page on pull to refresh', async () => {
        const {services, pages} = await renderTwoPages();
        pages[0] = [buildItemSummary(2)];

        await act(() => getGridProps().refreshControl.props.onRefresh());

        expect(await screen.findByText('Item 2')).toBeOnTheScreen();
        expect(listRequestedCursors(services)).toEqual([null, '1', null]);
    });

    it('reloads only the first page when it opens again', async () => {
        const {services, pages} = await renderTwoPages();
        pages[0] = [buildItemSummary(2)];

        await screen.unmount();
        await renderScreen(GalleryScreen, {services});

        expect(await screen.findByText('Item 2')).toBeOnTheScreen();
        expect(listRequestedCursors(services)).toEqual([null, '1', null]);
    });

    it('loads past pages that hold only blocked authors', async () => {
        const services = await createTestServices();
        await services.settingsStore.updateSettings({blockedAuthors: [{id: 'blocked', handle: 'blocked'}]});
        addListRoute(services.apiServer, [[buildItemSummary(0, {ownerId: 'blocked'})], [buildItemSummary(1, {ownerId: 'blocked'})], [buildItemSummary(2)]]);

        await renderScreen(GalleryScreen, {services});

        expect(await screen.findByTestId('gallery-card')).toHaveTextContent(/Item 2/);
    });
});
