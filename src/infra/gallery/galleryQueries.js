import {convertPngToUri} from 'core/image/dataUri';

/** @typedef {import('./createGalleryApi').ItemFilter} ItemFilter */

/** The prefixes of the gallery's query keys. A feed is one of the four lists that a tab and a sort order select. */
export const QUERY_KEYS = Object.freeze({
    lists: ['list'],
    feeds: ['list', 'feed'],
    items: ['item'],
    comments: ['comments'],
    screenshots: ['screenshot'],
});

function buildPagedQuery(queryKey, fetchPage) {
    return {queryKey, queryFn: ({pageParam}) => fetchPage(pageParam), initialPageParam: null, getNextPageParam: ({nextCursor}) => nextCursor};
}

/**
 * @template Page
 * @param {import('@tanstack/react-query').InfiniteData<Page>} data
 * @returns {import('@tanstack/react-query').InfiniteData<Page>}
 */
export function keepFirstPage({pages, pageParams}) {
    return {pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1)};
}

/**
 * Builders of TanStack Query options, one for each kind of gallery data.
 * @param {ReturnType<import('./createGalleryApi').createGalleryApi>} galleryApi
 */
export function createGalleryQueries(galleryApi) {
    return {
        /** @param {Pick<ItemFilter, 'tab' | 'sort'>} filter A feed is never evicted, so that it stays in the offline cache. */
        buildFeedQuery: (filter) => ({...buildPagedQuery([...QUERY_KEYS.feeds, filter], (cursor) => galleryApi.listItems(filter, cursor)), gcTime: Infinity}),

        /** @param {ItemFilter} filter */
        buildSearchQuery: (filter) => buildPagedQuery([...QUERY_KEYS.lists, 'search', filter], (cursor) => galleryApi.listItems(filter, cursor)),

        /** @param {string} userId The signed-in user. */
        buildOwnItemsQuery: (userId) => buildPagedQuery([...QUERY_KEYS.lists, 'own', userId], galleryApi.listOwnItems),

        /** @param {string} itemId */
        buildItemQuery: (itemId) => ({queryKey: [...QUERY_KEYS.items, itemId], queryFn: () => galleryApi.getItem(itemId)}),

        /** @param {string} itemId */
        buildCommentsQuery: (itemId) => buildPagedQuery([...QUERY_KEYS.comments, itemId], (cursor) => galleryApi.listComments(itemId, cursor)),

        /** @param {import('./createGalleryApi').ItemSummary} item The data is a data URI. A new screenshot has a new URL, so it is never stale. */
        buildScreenshotQuery: (item) => ({
            queryKey: [...QUERY_KEYS.screenshots, item.screenshotUrl],
            queryFn: async () => convertPngToUri(await galleryApi.getScreenshot(item)),
            staleTime: Infinity,
        }),
    };
}
