import {decodeDataUri} from 'core/image/dataUri';
import {decodeDiskBase64} from 'infra/storage/base64';
import {keepFirstPage, QUERY_KEYS} from './galleryQueries';

/** Reads the cached gallery data, and keeps every list and detail in step after a change. */
export class GalleryCache {
    #queryClient;
    #galleryQueries;

    /**
     * @param {import('@tanstack/react-query').QueryClient} queryClient
     * @param {ReturnType<import('./galleryQueries').createGalleryQueries>} galleryQueries
     */
    constructor(queryClient, galleryQueries) {
        this.#queryClient = queryClient;
        this.#galleryQueries = galleryQueries;
    }

    /**
     * @param {string} itemId
     * @returns {import('./createGalleryApi').ItemSummary | undefined} The item as a cached list has it.
     */
    findSummary(itemId) {
        const lists = this.#queryClient.getQueriesData({queryKey: QUERY_KEYS.lists});
        const pages = lists.flatMap(([, data]) => data?.pages ?? []);
        return pages.flatMap(({items}) => items).find(({id}) => id === itemId);
    }

    /**
     * Downloads the item unless it is cached.
     * @param {string} itemId
     * @returns {Promise<Partial<import('core/program/program').ProgramFields>>} A program with the item as its origin. `name` is the whole
     *     title, and `thumbnail` is null if the screenshot is unavailable.
     */
    async loadProgram(itemId) {
        const item = await this.#readOrFetch(this.#galleryQueries.buildItemQuery(itemId));
        const screenshotUri = await this.#readOrFetch(this.#galleryQueries.buildScreenshotQuery(item)).catch(() => null);
        return {
            name: item.title,
            kind: item.kind,
            sourceCode: item.sourceCode,
            dataDisk: decodeDiskBase64(item.dataDisk),
            thumbnail: screenshotUri && decodeDataUri(screenshotUri),
            originId: item.id,
            originTitle: item.title,
            originHandle: item.ownerHandle,
        };
    }

    /**
     * @param {string} itemId
     * @param {import('./createGalleryApi').Schemas['LikeState']} likeState
     */
    async applyLikeState(itemId, {likes, isLiked}) {
        const queryKey = [...QUERY_KEYS.items, itemId];
        // A response that is still in flight may predate the like.
        await this.#queryClient.cancelQueries({queryKey});
        this.#queryClient.setQueryData(queryKey, (item) => item && {...item, likes, isLiked});
        this.#updateListedItems((items) => items.map((item) => (item.id === itemId ? {...item, likes} : item)));
    }

    /** @param {string} itemId An item that is no longer on the server. */
    removeListedItem(itemId) {
        this.#updateListedItems((items) => items.filter(({id}) => id !== itemId));
    }

    /** @param {string} itemId An item whose content was replaced. The old version is never shown or played again. */
    discardItem(itemId) {
        this.#queryClient.resetQueries({queryKey: [...QUERY_KEYS.items, itemId]});
    }

    /**
     * Reloads an item and its comments.
     * @param {string} itemId
     */
    async refreshItem(itemId) {
        await Promise.all([QUERY_KEYS.items, QUERY_KEYS.comments].map((prefix) => this.#queryClient.invalidateQueries({queryKey: [...prefix, itemId]})));
    }

    /**
     * Reloads lists from their first page, and requests the screenshots that failed again.
     * @param {import('@tanstack/react-query').QueryKey} [queryKey] All lists by default.
     */
    async refreshLists(queryKey = QUERY_KEYS.lists) {
        this.#updateLists({queryKey}, keepFirstPage);
        this.#queryClient.refetchQueries({queryKey: QUERY_KEYS.screenshots, type: 'active', predicate: ({state}) => state.status === 'error'});
        await this.#queryClient.invalidateQueries({queryKey});
    }

    /** Cuts each list that no screen shows to its first page. Otherwise, opening it again would reload every page in turn. */
    truncateInactiveLists() {
        this.#updateLists({queryKey: QUERY_KEYS.lists, type: 'inactive', predicate: ({state}) => state.data?.pages.length > 1}, keepFirstPage);
    }

    #readOrFetch(queryOptions) {
        return this.#queryClient.query({...queryOptions, staleTime: 'static'});
    }

    #updateListedItems(updateItems) {
        this.#updateLists({queryKey: QUERY_KEYS.lists}, (data) => ({...data, pages: data.pages.map((page) => ({...page, items: updateItems(page.items)}))}));
    }

    // A local change keeps the time of the download, which the Offline banner shows.
    #updateLists(filters, updateData) {
        for (const {queryKey, state} of this.#queryClient.getQueryCache().findAll(filters)) {
            this.#queryClient.setQueryData(queryKey, (data) => data && updateData(data), {updatedAt: state.dataUpdatedAt});
        }
    }
}
