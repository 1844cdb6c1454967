import {act, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {buildCredentials} from 'test/api/buildCredentials';
import {createTestServices, renderScreen} from 'test/renderScreen';
import {useSyncRefresh} from '../useSyncRefresh';

let services;

function RefreshableList() {
    return <FlatList testID="list" data={[]} {...useSyncRefresh()} />;
}

function getRefreshHandler() {
    return screen.getByTestId('list').props.onRefresh;
}

beforeEach(async () => {
    jest.useFakeTimers();
    services = await createTestServices();
    await services.session.register(buildCredentials());
    await services.syncEngine.syncNow();
    services.apiServer.requests = [];
    await renderScreen(RefreshableList, {services});
});

it('downloads on a pull', async () => {
    await act(getRefreshHandler());

    expect(services.apiServer.requests).toMatchObject([{method: 'GET', path: '/sync'}]);
});

it('says why an offline pull brings nothing', async () => {
    await act(async () => services.network.setOnline(false));

    await act(getRefreshHandler());

    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
});

it('offers no pull while signed out', async () => {
    await act(() => services.session.signOut());

    expect(getRefreshHandler()).toBeUndefined();
});
