import {useCallback, useState} from 'react';

/** @typedef {{index: number, isSelected: boolean}} SourceFocus The 0-based line to scroll to, and whether the user chose it. */

/**
 * The line that the Code tab shows: that of the latest stop, or one that the user has chosen since.
 * @param {import('core/debugger/debugState').DebugState} state
 * @returns {[SourceFocus, (line: number) => void]}
 */
export function useSourceFocus({stopReason, frame, position}) {
    const stopKey = stopReason && [frame, position.scanline, position.line, position.column].join();
    const [focus, setFocus] = useState({index: position.line - 1, isSelected: false});
    const [focusedStopKey, setFocusedStopKey] = useState(stopKey);
    if (stopKey !== focusedStopKey) {
        setFocusedStopKey(stopKey);
        if (stopKey) {
            setFocus({index: position.line - 1, isSelected: false});
        }
    }

    const selectLine = useCallback((line) => setFocus({index: line - 1, isSelected: true}), []);

    return [focus, selectLine];
}
