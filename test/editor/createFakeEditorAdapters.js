/** @returns {object} Adapters by port name. */
export function createFakeEditorAdapters() {
    return {};
}
