import {MutationCache, onlineManager, QueryClient} from '@tanstack/react-query';
import {ApiErrorKind} from 'infra/api/ApiError';
import {createGalleryApi} from './createGalleryApi';
import {GalleryCache} from './GalleryCache';
import {createGalleryQueries, QUERY_KEYS} from './galleryQueries';
import {buildPersistOptions} from './offlineCache';

/** Options for a request that needs no account. A 401 signs out, so one more attempt, now without the token, succeeds. */
export const RETRY_WITHOUT_TOKEN = Object.freeze({retry: (failureCount, {kind}) => failureCount === 0 && kind === ApiErrorKind.UNAUTHORIZED, retryDelay: 0});

function createQueryClient({session, network}) {
    const refreshItems = () => queryClient.invalidateQueries({queryKey: QUERY_KEYS.items});
    const queryClient = new QueryClient({
        // With networkMode 'always', a request fails while offline. By default it would wait, and a like could be sent much later.
        defaultOptions: {
            queries: {networkMode: 'always', refetchOnReconnect: true, refetchOnWindowFocus: false, ...RETRY_WITHOUT_TOKEN},
            mutations: {networkMode: 'always'},
        },
        mutationCache: new MutationCache({onError: ({kind}) => kind === ApiErrorKind.NOT_FOUND && refreshItems()}),
    });

    // Whether an item is liked, and whether a hidden one is visible, depends on the user.
    session.subscribe(refreshItems);
    onlineManager.setEventListener((setOnline) => {
        setOnline(network.isOnline());
        return network.subscribe(() => setOnline(network.isOnline()));
    });
    return queryClient;
}

/**
 * Builds the gallery's API and its cache. It sends no request.
 * @param {object} dependencies The adapters, `apiClient` and `session`.
 */
export function createGalleryServices(dependencies) {
    const queryClient = createQueryClient(dependencies);
    const galleryApi = createGalleryApi(dependencies);
    const galleryQueries = createGalleryQueries(galleryApi);
    const galleryCache = new GalleryCache(queryClient, galleryQueries);
    return {queryClient, queryPersistOptions: buildPersistOptions(dependencies), galleryApi, galleryQueries, galleryCache};
}
