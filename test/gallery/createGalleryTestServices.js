import {Session} from 'infra/api/Session';
import {createGalleryServices} from 'infra/gallery/createGalleryServices';
import {createFakeApiAdapters} from 'test/api/createFakeApiAdapters';
import {createFakeStorageAdapters} from 'test/storage/createFakeStorageAdapters';
import {createFakeGalleryAdapters} from './createFakeGalleryAdapters';

/**
 * @param {object} [adapterOverrides]
 * @returns {object} The gallery's services and their in-memory adapters, without the rest of the app.
 */
export function createGalleryTestServices(adapterOverrides) {
    const adapters = {...createFakeApiAdapters(), ...createFakeStorageAdapters(), ...createFakeGalleryAdapters(), ...adapterOverrides};
    const session = new Session(adapters);
    return {...adapters, session, ...createGalleryServices({...adapters, session, apiClient: session.apiClient})};
}
