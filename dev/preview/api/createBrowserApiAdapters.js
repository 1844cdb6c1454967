/** @returns {object} Adapters by port name. */
export function createBrowserApiAdapters() {
    return {};
}
