import {createServices} from './createServices';

const servicesByAdapters = new WeakMap();

/**
 * Creates the services once for `adapters`, and again only after a failure. Android mounts the app anew in the same
 * JavaScript runtime whenever it recreates the activity, and a second store and sync engine would write to the same files.
 * @param {object} adapters Adapters by port name.
 * @returns {ReturnType<typeof createServices>}
 */
export function loadServices(adapters) {
    if (!servicesByAdapters.has(adapters)) {
        const services = createServices(adapters);
        servicesByAdapters.set(adapters, services);
        services.catch(() => servicesByAdapters.delete(adapters));
    }
    return servicesByAdapters.get(adapters);
}
