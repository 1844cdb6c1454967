import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `listener` with the payload of each event of one type.
 * @param {import('./PageConnection').PageConnection} page
 * @param {import('editor/protocol').PageEvent} type
 * @param {(payload: object) => void} listener
 */
export function usePageEvent(page, type, listener) {
    const handleEvent = useEffectEvent(listener);

    useEffect(() => page.subscribe(type, (payload) => handleEvent(payload)), [page, type]);
}
