/** @typedef {import('infra/api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['ItemSummary']} ItemSummary */
/** @typedef {Schemas['GalleryItem']} GalleryItem */
/** @typedef {Schemas['Comment']} Comment */
/** @typedef {{tab?: Schemas['GalleryTab'], sort?: Schemas['ItemSort'], q?: string, author?: string}} ItemFilter */
/** @typedef {{title: string, description: string, kind: Schemas['ProgramKind'], archive: Uint8Array}} ItemUpload */
/** @typedef {{signal: AbortSignal, onProgress: (fraction: number) => void}} UploadOptions */

/**
 * The gallery's requests. Each rejects with an `ApiError`.
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {import('core/ports/createUploadPart').CreateUploadPart} dependencies.createUploadPart
 */
export function createGalleryApi({apiClient, createUploadPart}) {
    async function sendRequest(method, url, config) {
        const {data} = await apiClient.request({method, url, ...config});
        return data;
    }

    async function uploadItem(method, url, {archive, ...fields}, {signal, onProgress}) {
        const part = await createUploadPart({fileName: 'program.dotcade', mimeType: 'application/zip', bytes: archive});
        const data = new FormData();
        Object.entries({...fields, archive: part.value}).forEach(([name, value]) => data.append(name, value));
        // Outside a browser axios defaults to a URL-encoded type, which Android refuses for a multipart body.
        const headers = {'Content-Type': 'multipart/form-data'};
        return sendRequest(method, url, {data, headers, signal, onUploadProgress: ({progress = 0}) => onProgress(progress)}).finally(part.dispose);
    }

    return {
        /** @type {(filter: ItemFilter, cursor: string | null) => Promise<Schemas['ItemPage']>} */
        listItems: (filter, cursor) => sendRequest('GET', '/items', {params: {...filter, cursor}}),

        /** @type {(cursor: string | null) => Promise<Schemas['ItemPage']>} Includes hidden items. */
        listOwnItems: (cursor) => sendRequest('GET', '/me/items', {params: {cursor}}),

        /** @type {(itemId: string) => Promise<GalleryItem>} */
        getItem: (itemId) => sendRequest('GET', `/items/${itemId}`),

        /** @type {(item: ItemSummary) => Promise<Uint8Array>} A 160 × 128 PNG. */
        async getScreenshot({id, screenshotUrl}) {
            const [, queryString] = screenshotUrl.split('?');
            return new Uint8Array(await sendRequest('GET', `/items/${id}/screenshot.png?${queryString}`, {responseType: 'arraybuffer'}));
        },

        /** @type {(upload: ItemUpload & {mutationId: string}, options: UploadOptions) => Promise<ItemSummary>} */
        publishItem: (upload, options) => uploadItem('POST', '/items', upload, options),

        /** @type {(itemId: string, upload: ItemUpload, options: UploadOptions) => Promise<ItemSummary>} */
        updateItem: (itemId, upload, options) => uploadItem('PUT', `/items/${itemId}`, upload, options),

        /** @type {(itemId: string) => Promise<void>} */
        deleteItem: (itemId) => sendRequest('DELETE', `/items/${itemId}`),

        /** @type {(itemId: string, isLiked: boolean) => Promise<Schemas['LikeState']>} */
        setLike: (itemId, isLiked) => sendRequest(isLiked ? 'POST' : 'DELETE', `/items/${itemId}/like`),

        /** @type {(itemId: string, report: Schemas['NewReport']) => Promise<void>} */
        reportItem: (itemId, report) => sendRequest('POST', `/items/${itemId}/report`, {data: report}),

        /** @type {(itemId: string, cursor: string | null) => Promise<Schemas['CommentPage']>} Newest first. */
        listComments: (itemId, cursor) => sendRequest('GET', `/items/${itemId}/comments`, {params: {cursor}}),

        /** @type {(itemId: string, comment: Schemas['NewComment']) => Promise<Comment>} */
        addComment: (itemId, comment) => sendRequest('POST', `/items/${itemId}/comments`, {data: comment}),

        /** @type {(comment: Comment) => Promise<void>} */
        deleteComment: ({id, itemId}) => sendRequest('DELETE', `/items/${itemId}/comments/${id}`),
    };
}
