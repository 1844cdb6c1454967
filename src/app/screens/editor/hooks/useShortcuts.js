import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {PageEvent} from 'editor/protocol';
import {usePageEvent} from '../page/usePageEvent';

/**
 * Handles the shortcuts of a physical keyboard. After a run that a shortcut started, the code gets the focus back.
 * @param {import('../page/PageConnection').PageConnection} page
 * @param {{run: () => Promise<boolean>} & Record<string, () => void>} handlers By shortcut name. `run` resolves to whether the run started.
 */
export function useShortcuts(page, handlers) {
    const isFocused = useIsFocused();
    const shouldRefocusRef = useRef(false);

    usePageEvent(page, PageEvent.SHORTCUT_PRESSED, async ({name}) => {
        const result = await handlers[name]();
        shouldRefocusRef.current = name === 'run' && result;
    });

    useEffect(() => {
        if (isFocused && shouldRefocusRef.current) {
            shouldRefocusRef.current = false;
            page.focusCode();
        }
    }, [isFocused, page]);
}
