/** @returns {object} Adapters by port name. */
export function createBrowserEditorAdapters() {
    return {};
}
