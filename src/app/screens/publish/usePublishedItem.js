import {useQuery} from '@tanstack/react-query';
import {ApiErrorKind} from 'infra/api/ApiError';
import {useUser} from 'app/hooks/useUser';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * Finds the gallery item that publishing a program would update. There is none if it was removed or belongs to another account.
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary} summary
 * @returns {{item: import('infra/gallery/createGalleryApi').GalleryItem | null, isKnown: boolean, error: Error | null, retry: () => void}}
 *     `isKnown` is false until the server has answered; `error` says why it has not.
 */
export function usePublishedItem({publishedItemId}) {
    const {galleryQueries, session} = useServices();
    const user = useUser() ?? session.getExpiredUser();
    const query = useQuery({...galleryQueries.buildItemQuery(publishedItemId), enabled: publishedItemId !== null});
    const isAbsent = publishedItemId === null || query.error?.kind === ApiErrorKind.NOT_FOUND;
    const isKnown = isAbsent || query.data !== undefined;
    const isOwnItem = isKnown && !isAbsent && query.data.ownerId === user?.id;

    return {item: isOwnItem ? query.data : null, isKnown, error: isKnown ? null : query.error, retry: () => query.refetch()};
}
