import {useQuery} from '@tanstack/react-query';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @param {import('infra/gallery/createGalleryApi').ItemSummary} item
 * @returns {{uri?: string, isLoading: boolean}} Neither is set if the download failed.
 */
export function useScreenshot(item) {
    const {galleryQueries} = useServices();
    const {data: uri, isPending: isLoading} = useQuery(galleryQueries.buildScreenshotQuery(item));
    return {uri, isLoading};
}
