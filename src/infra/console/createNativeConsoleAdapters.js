/** @returns {object} Adapters by port name. */
export function createNativeConsoleAdapters() {
    return {};
}
