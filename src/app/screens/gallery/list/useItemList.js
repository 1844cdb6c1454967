import {useInfiniteQuery, useQueries} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {listVisibleRecords} from 'core/gallery/visibleRecords';
import {useServices} from 'app/providers/ServicesProvider';
import {useBlockedAuthors} from '../blocking/useBlockedAuthors';

/**
 * @typedef {object} ItemList
 * @property {import('@tanstack/react-query').UseInfiniteQueryResult} query
 * @property {import('infra/gallery/createGalleryApi').ItemSummary[]} items Those loaded so far, without blocked authors.
 * @property {() => Promise<void>} refresh
 */

/**
 * @param {object} queryOptions A list's options from `galleryQueries`. It must keep its identity until the list changes.
 * @returns {ItemList}
 */
export function useItemList(queryOptions) {
    const {galleryQueries, galleryCache} = useServices();
    const {blockedAuthors} = useBlockedAuthors();
    const query = useInfiniteQuery(queryOptions);
    const pages = query.data?.pages;
    const items = useMemo(() => listVisibleRecords(pages?.map((page) => page.items) ?? [], blockedAuthors), [blockedAuthors, pages]);

    // The screenshots of the first page load even if they are off screen, and last as long as the list, so that it is complete offline.
    const buildRetainedQuery = (item) => ({...galleryQueries.buildScreenshotQuery(item), gcTime: queryOptions.gcTime, notifyOnChangeProps: []});
    useQueries({queries: pages?.[0].items.map(buildRetainedQuery) ?? []});

    useEffect(() => () => galleryCache.truncateInactiveLists(), [galleryCache]);
    useEffect(() => galleryCache.truncateInactiveLists(), [galleryCache, queryOptions]);

    return {query, items, refresh: () => galleryCache.refreshLists(queryOptions.queryKey)};
}
