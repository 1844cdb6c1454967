import {useCallback, useSyncExternalStore} from 'react';
import {PageEvent} from 'editor/protocol';

const EMPTY_CONTEXT = {completions: [], hint: null, command: null, canUndo: false, canRedo: false};

/**
 * Subscribes to one property of CONTEXT_CHANGED, so that a keystroke renders only the controls that it affects.
 * @param {import('./PageConnection').PageConnection} page
 * @param {keyof typeof EMPTY_CONTEXT} key
 */
export function useCursorContext(page, key) {
    const subscribe = useCallback((listener) => page.subscribe(PageEvent.CONTEXT_CHANGED, listener), [page]);
    return useSyncExternalStore(subscribe, () => (page.getLatestPayload(PageEvent.CONTEXT_CHANGED) ?? EMPTY_CONTEXT)[key]);
}
