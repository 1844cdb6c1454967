/** @returns {object} Adapters by port name. */
export function createNativeApiAdapters() {
    return {};
}
