import {createNativeApiAdapters} from 'infra/api/createNativeApiAdapters';
import {createNativeConsoleAdapters} from 'infra/console/createNativeConsoleAdapters';
import {createNativeEditorAdapters} from 'infra/editor/createNativeEditorAdapters';
import {createNativeGalleryAdapters} from 'infra/gallery/createNativeGalleryAdapters';
import {createSkiaImageScaler} from 'infra/images/createSkiaImageScaler';
import {createNativeSharingAdapters} from 'infra/sharing/createNativeSharingAdapters';
import {createNativeStorageAdapters} from 'infra/storage/createNativeStorageAdapters';

/** @returns {object} The phone's adapters by port name. */
export function createNativeAdapters() {
    return {
        ...createNativeApiAdapters(),
        ...createNativeConsoleAdapters(),
        ...createNativeEditorAdapters(),
        ...createNativeGalleryAdapters(),
        ...createNativeSharingAdapters(),
        ...createNativeStorageAdapters(),
        imageScaler: createSkiaImageScaler(),
    };
}
