/** @returns {object} Adapters by port name. */
export function createFakeApiAdapters() {
    return {};
}
