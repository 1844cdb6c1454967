import {createSkiaImageScaler} from 'infra/images/createSkiaImageScaler';
import {createBrowserApiAdapters} from './api/createBrowserApiAdapters';
import {createBrowserConsoleAdapters} from './console/createBrowserConsoleAdapters';
import {createBrowserEditorAdapters} from './editor/createBrowserEditorAdapters';
import {createBrowserGalleryAdapters} from './gallery/createBrowserGalleryAdapters';
import {createBrowserSharingAdapters} from './sharing/createBrowserSharingAdapters';
import {createBrowserStorageAdapters} from './storage/createBrowserStorageAdapters';

/** @returns {object} The preview's adapters by port name. */
export function createBrowserAdapters() {
    return {
        ...createBrowserApiAdapters(),
        ...createBrowserConsoleAdapters(),
        ...createBrowserEditorAdapters(),
        ...createBrowserGalleryAdapters(),
        ...createBrowserSharingAdapters(),
        ...createBrowserStorageAdapters(),
        imageScaler: createSkiaImageScaler(),
    };
}
