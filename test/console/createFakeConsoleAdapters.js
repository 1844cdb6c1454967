/** @returns {object} Adapters by port name. */
export function createFakeConsoleAdapters() {
    return {};
}
