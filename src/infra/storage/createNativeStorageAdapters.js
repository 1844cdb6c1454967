/** @returns {object} Adapters by port name. */
export function createNativeStorageAdapters() {
    return {};
}
