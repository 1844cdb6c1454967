import {useCallback} from 'react';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * Loads a program of the Library, and again after each change to it. The previous value stays until the next one has loaded.
 * @param {string} programId
 * @returns {{value?: import('core/program/program').Program, error?: Error, reload: () => void}} A deleted program gives an error.
 */
export function useStoredProgram(programId) {
    const {programStore} = useServices();
    const summary = useProgramSummary(programId);

    const loadProgram = useCallback(async () => {
        if (!summary) {
            throw new Error(`programId ${programId} is not in the Library`);
        }
        return programStore.loadProgram(programId);
    }, [programId, programStore, summary]);

    return useAsyncResult(loadProgram);
}
