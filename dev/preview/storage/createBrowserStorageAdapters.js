/** @returns {object} Adapters by port name. */
export function createBrowserStorageAdapters() {
    return {};
}
