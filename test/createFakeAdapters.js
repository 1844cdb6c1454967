import {createFakeApiAdapters} from './api/createFakeApiAdapters';
import {createFakeConsoleAdapters} from './console/createFakeConsoleAdapters';
import {createFakeEditorAdapters} from './editor/createFakeEditorAdapters';
import {createFakeSharingAdapters} from './sharing/createFakeSharingAdapters';
import {createFakeStorageAdapters} from './storage/createFakeStorageAdapters';

/** @returns {object} In-memory adapters for Jest by port name. */
export function createFakeAdapters() {
    return {
        ...createFakeApiAdapters(),
        ...createFakeConsoleAdapters(),
        ...createFakeEditorAdapters(),
        ...createFakeSharingAdapters(),
        ...createFakeStorageAdapters(),
        imageScaler: {enlargeImage: async (uri) => uri},
    };
}
