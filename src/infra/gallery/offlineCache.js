import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {partialMatchKey} from '@tanstack/react-query';
import {keepFirstPage, QUERY_KEYS} from './galleryQueries';

/** The key of the offline cache in the key-value store. It carries the format's version. */
export const OFFLINE_CACHE_KEY = 'galleryCache.v1';

/** Total length of the stored screenshots' data URIs. Android cannot read back an AsyncStorage value over 2 MB. */
export const MAX_STORED_SCREENSHOT_LENGTH = 1500000;

// The latest refresh may have failed; the stored feed is the data from before it.
function buildStoredFeed(query) {
    return {
        ...query,
        state: {...query.state, data: keepFirstPage(query.state.data), status: 'success', error: null, fetchFailureReason: null, fetchMeta: null},
    };
}

function selectStoredScreenshots(queries, feeds) {
    const screenshotUrls = new Set(feeds.flatMap(({state}) => state.data.pages[0].items.map(({screenshotUrl}) => screenshotUrl)));
    const screenshots = queries.filter(({queryKey}) => screenshotUrls.has(queryKey.at(-1)));
    let totalLength = 0;
    return screenshots
        .sort((first, second) => first.state.data.length - second.state.data.length)
        .filter(({state}) => {
            totalLength += state.data.length;
            return totalLength <= MAX_STORED_SCREENSHOT_LENGTH;
        });
}

function serializeClient({clientState: {queries}, ...metadata}) {
    const feeds = queries.filter(({queryKey}) => partialMatchKey(queryKey, QUERY_KEYS.feeds)).map(buildStoredFeed);
    return JSON.stringify({...metadata, clientState: {mutations: [], queries: [...feeds, ...selectStoredScreenshots(queries, feeds)]}});
}

/**
 * Options for TanStack Query's persister that keep the first page of each feed, with its screenshots, for use offline.
 * Only a query with an infinite `gcTime` is stored, because the next save would drop an evicted one.
 * @param {{keyValueStore: import('core/ports/keyValueStore').KeyValueStore, apiBaseUrl: string}} dependencies
 * @returns {Omit<import('@tanstack/react-query-persist-client').PersistQueryClientOptions, 'queryClient'>}
 */
export function buildPersistOptions({keyValueStore, apiBaseUrl}) {
    return {
        persister: createAsyncStoragePersister({storage: keyValueStore, key: OFFLINE_CACHE_KEY, serialize: serializeClient}),
        buster: apiBaseUrl,
        maxAge: Infinity,
        dehydrateOptions: {shouldDehydrateQuery: ({gcTime, state}) => gcTime === Infinity && state.data !== undefined},
        hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
    };
}
