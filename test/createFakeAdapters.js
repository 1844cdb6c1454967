import {createFakeApiAdapters} from './api/createFakeApiAdapters';
import {createFakeConsoleAdapters} from './console/createFakeConsoleAdapters';
import {createFakeEditorAdapters} from './editor/createFakeEditorAdapters';
import {createFakeGalleryAdapters} from './gallery/createFakeGalleryAdapters';
import {createFakeSharingAdapters} from './sharing/createFakeSharingAdapters';
import {createFakeStorageAdapters} from './storage/createFakeStorageAdapters';

/** @returns {object} In-memory adapters for Jest by port name. */
export function createFakeAdapters() {
    return {
        ...createFakeApiAdapters(),
        ...createFakeConsoleAdapters(),
        ...createFakeEditorAdapters(),
        ...createFakeGalleryAdapters(),
        ...createFakeSharingAdapters(),
        ...createFakeStorageAdapters(),
        imageScaler: {enlargeImage: async (uri) => uri},
    };
}
