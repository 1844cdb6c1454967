/** @returns {{createUploadPart: import('core/ports/createUploadPart').CreateUploadPart}} */
export function createBrowserGalleryAdapters() {
    return {createUploadPart: async ({fileName, mimeType, bytes}) => ({value: new File([bytes], fileName, {type: mimeType}), dispose: async () => {}})};
}
