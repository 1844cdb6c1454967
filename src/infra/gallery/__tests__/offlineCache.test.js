import {persistQueryClientRestore, persistQueryClientSave} from '@tanstack/react-query-persist-client';
import {createGalleryTestServices} from 'test/gallery/createGalleryTestServices';
import {addListRoute, buildItemSummary} from 'test/gallery/itemLists';
import {MAX_STORED_SCREENSHOT_LENGTH, OFFLINE_CACHE_KEY} from '../offlineCache';
import storedVersion1 from './fixtures/version-1.json';

const FILTER = {tab: 'programs', sort: 'new'};
const ITEMS = [0, 1, 2].map((index) => buildItemSummary(index));
const SCREENSHOT_URI = 'data:image/png;base64,AAAA';

jest.useFakeTimers();

const getFeedItems = ({queryClient, galleryQueries}) =>
    queryClient.getQueryData(galleryQueries.buildFeedQuery(FILTER).queryKey)?.pages.flatMap(({items}) => items);
const getScreenshot = ({queryClient, galleryQueries}, item) => queryClient.getQueryData(galleryQueries.buildScreenshotQuery(item).queryKey);

function loadScreenshot({queryClient, galleryQueries}, item, uri = SCREENSHOT_URI) {
    return queryClient.query({...galleryQueries.buildScreenshotQuery(item), queryFn: () => uri, gcTime: Infinity});
}

async function createServicesWithTwoPages() {
    const services = createGalleryTestServices();
    addListRoute(services.apiServer, [ITEMS.slice(0, 2), ITEMS.slice(2)]);
    await services.queryClient.infiniteQuery({...services.galleryQueries.buildFeedQuery(FILTER), pages: 2});
    return services;
}

async function startApp(adapterOverrides) {
    const services = createGalleryTestServices(adapterOverrides);
    await persistQueryClientRestore({queryClient: services.queryClient, ...services.queryPersistOptions});
    return services;
}

async function restartApp({queryClient, queryPersistOptions, keyValueStore}, adapterOverrides) {
    await persistQueryClientSave({queryClient, ...queryPersistOptions});
    return startApp({keyValueStore, ...adapterOverrides});
}

describe('the offline cache', () => {
    it('restores the first page of a feed', async () => {
        const services = await createServicesWithTwoPages();

        expect(getFeedItems(await restartApp(services))).toEqual(ITEMS.slice(0, 2));
    });

    it('restores only the screenshots of the first page', async () => {
        const services = await createServicesWithTwoPages();
        await Promise.all(ITEMS.map((item) => loadScreenshot(services, item)));

        const restarted = await restartApp(services);

        expect(ITEMS.map((item) => getScreenshot(restarted, item))).toEqual([SCREENSHOT_URI, SCREENSHOT_URI, undefined]);
    });

    it('keeps a feed whose refresh failed', async () => {
        const services = await createServicesWithTwoPages();
        services.network.setOnline(false);

        await services.queryClient.refetchQueries();

        expect(getFeedItems(await restartApp(services))).toEqual(ITEMS.slice(0, 2));
    });

    it('keeps a feed and its screenshots through a long session that never shows them', async () => {
        const services = await createServicesWithTwoPages();
        await loadScreenshot(services, ITEMS[0]);
        const secondSession = await restartApp(services);

        jest.advanceTimersByTime(7 * 24 * 60 * 60 * 1000);

        expect(getScreenshot(await restartApp(secondSession), ITEMS[0])).toBe(SCREENSHOT_URI);
    });

    it('drops the largest screenshot to stay within its size limit', async () => {
        const services = await createServicesWithTwoPages();
        await loadScreenshot(services, ITEMS[0], 'x'.repeat(MAX_STORED_SCREENSHOT_LENGTH));
        await loadScreenshot(services, ITEMS[1]);

        const restarted = await restartApp(services);

        expect([getScreenshot(restarted, ITEMS[0]), getScreenshot(restarted, ITEMS[1])]).toEqual([undefined, SCREENSHOT_URI]);
    });

    it('stores no search', async () => {
        const services = await createServicesWithTwoPages();
        await services.queryClient.infiniteQuery(services.galleryQueries.buildSearchQuery({q: 'typed words'}));

        await restartApp(services);

        expect(await services.keyValueStore.getItem(OFFLINE_CACHE_KEY)).not.toContain('typed words');
    });

    it('discards the lists of another server', async () => {
        const services = await createServicesWithTwoPages();

        expect(getFeedItems(await restartApp(services, {apiBaseUrl: 'https://other.test'}))).toBeUndefined();
    });

    it('reads version 1', async () => {
        const {keyValueStore} = createGalleryTestServices();
        await keyValueStore.setItem('galleryCache.v1', JSON.stringify(storedVersion1));

        const services = await startApp({keyValueStore});

        expect(getFeedItems(services)).toEqual(ITEMS.slice(0, 2));
        expect(getScreenshot(services, ITEMS[0])).toBe(SCREENSHOT_URI);
    });
});
