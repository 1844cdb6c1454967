import {AppState} from 'react-native';
import {createGalleryServices} from 'infra/gallery/createGalleryServices';
import {createStores} from 'infra/storage/createStores';
import {createCloudServices} from 'infra/sync/createCloudServices';

/**
 * The composition root: builds the stores and clients that sit on top of the platform's adapters.
 * @param {object} adapters Adapters by port name.
 * @returns {Promise<object>} The adapters and the services, as returned by `useServices`.
 */
export async function createServices(adapters) {
    const stores = await createStores(adapters);
    const cloudServices = await createCloudServices({...adapters, ...stores});

    // Timers stop in the background, so leaving the app must not wait for the upload delay.
    AppState.addEventListener('change', (appState) => {
        if (appState === 'active' || appState === 'background') {
            cloudServices.session.checkExpiry();
            cloudServices.syncEngine.syncNow();
        }
    });

    return {...adapters, ...stores, ...cloudServices, ...createGalleryServices({...adapters, ...cloudServices})};
}
