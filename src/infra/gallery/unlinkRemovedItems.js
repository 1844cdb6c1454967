import {ApiErrorKind} from 'infra/api/ApiError';

/**
 * Clears `publishedItemId` in each program, deleted ones included, whose item the server no longer has. Items of other accounts stay linked.
 * Never rejects: a program whose request or write fails is left unchanged.
 * @param {{galleryApi: object, programStore: object}} services
 */
export async function unlinkRemovedItems({galleryApi, programStore}) {
    async function unlinkIfRemoved({id, publishedItemId}) {
        try {
            await galleryApi.getItem(publishedItemId);
        } catch (error) {
            if (error.kind === ApiErrorKind.NOT_FOUND) {
                await programStore.updateProgram(id, {publishedItemId: null});
            }
        }
    }

    const summaries = [...programStore.getSummaries(), ...programStore.getDeletedSummaries()];
    await Promise.allSettled(summaries.filter(({publishedItemId}) => publishedItemId).map(unlinkIfRemoved));
}
