/** @returns {object} The adapters of core/ports/sharing by port name, as Jest mocks. */
export function createFakeSharingAdapters() {
    return {
        filePicker: {pickFile: jest.fn(async () => null)},
        fileSharer: {shareFile: jest.fn(async () => {}), shareLink: jest.fn(async () => {})},
        incomingLinks: {subscribe: jest.fn(() => () => {}), readFile: jest.fn()},
        clipboard: {readText: jest.fn(async () => '')},
    };
}
