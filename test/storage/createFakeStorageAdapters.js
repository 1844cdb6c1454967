/** @returns {object} Adapters by port name. */
export function createFakeStorageAdapters() {
    return {};
}
