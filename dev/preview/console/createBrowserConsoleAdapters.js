/** @returns {object} Adapters by port name. */
export function createBrowserConsoleAdapters() {
    return {};
}
