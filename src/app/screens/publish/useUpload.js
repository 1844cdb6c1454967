import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {encodeArchive} from 'core/program/archive';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @typedef {object} Upload
 * @property {import('@tanstack/react-query').UseMutationResult} mutation Its variables are `{program, title, description, itemId}`, where
 *     `itemId` names the item to update, if any.
 * @property {number} progress The fraction of the request that has been sent.
 * @property {() => void} cancel
 */

/** @returns {Upload} Uploads a Library program to the gallery. Unmounting cancels it. */
export function useUpload() {
    const {galleryApi, galleryCache, programStore} = useServices();
    const runStorageAction = useStorageAction();
    const [progress, setProgress] = useState(0);
    const abortControllerRef = useRef(null);

    useEffect(() => () => abortControllerRef.current?.abort(), []);

    function sendProgram({program, title, description, itemId}) {
        const upload = {title, description, kind: program.kind, archive: encodeArchive(program)};
        const options = {signal: abortControllerRef.current.signal, onProgress: setProgress};
        // With the program's id as the mutation id, no later attempt makes a second item after a lost response, even on another device.
        return itemId ? galleryApi.updateItem(itemId, upload, options) : galleryApi.publishItem({...upload, mutationId: program.id}, options);
    }

    const mutation = useMutation({
        onMutate() {
            abortControllerRef.current = new AbortController();
            setProgress(0);
        },
        mutationFn: sendProgram,
        async onSuccess(item, {program}) {
            galleryCache.refreshLists();
            galleryCache.discardItem(item.id);
            await runStorageAction(() => programStore.updateProgram(program.id, {publishedItemId: item.id}));
        },
    });

    return {mutation, progress, cancel: () => abortControllerRef.current.abort()};
}
