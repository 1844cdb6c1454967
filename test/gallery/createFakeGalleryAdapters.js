/** @returns {object} The adapter of core/ports/createUploadPart, as a Jest mock that records the uploaded bytes. */
export function createFakeGalleryAdapters() {
    return {createUploadPart: jest.fn(async ({fileName}) => ({value: fileName, dispose: jest.fn(async () => {})}))};
}
