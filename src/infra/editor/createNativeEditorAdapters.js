/** @returns {object} Adapters by port name. */
export function createNativeEditorAdapters() {
    return {};
}
