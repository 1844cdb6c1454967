import {createStores} from 'infra/storage/createStores';

/**
 * The composition root: builds the stores and clients that sit on top of the platform's adapters.
 * @param {object} adapters Adapters by port name.
 * @returns {Promise<object>} The adapters and the services, as returned by `useServices`.
 */
export async function createServices(adapters) {
    return {...adapters, ...(await createStores(adapters))};
}
