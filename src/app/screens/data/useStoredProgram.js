import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useServices} from 'app/providers/ServicesProvider';

/** Redrawing the previews behind a running tool would stall it after each save. */
function useSummaryWhileFocused(programId) {
    const summary = useProgramSummary(programId);
    const isFocused = useIsFocused();
    const [focusedSummary, setFocusedSummary] = useState(summary);
    if (isFocused && summary !== focusedSummary) {
        setFocusedSummary(summary);
    }
    return focusedSummary;
}

/**
 * Loads a program of the Library, and again once it has changed and the screen is focused.
 * The previous value stays until the next one has loaded.
 * @param {string} programId
 * @returns {{value?: import('core/program/program').Program, error?: Error, reload: () => void}} A deleted program gives an error.
 */
export function useStoredProgram(programId) {
    const {programStore} = useServices();
    const summary = useSummaryWhileFocused(programId);

    const loadProgram = useCallback(async () => {
        if (!summary) {
            throw new Error(`programId ${programId} is not in the Library`);
        }
        return programStore.loadProgram(programId);
    }, [programId, programStore, summary]);

    return useAsyncResult(loadProgram);
}
