import {useCallback} from 'react';
import {useServices} from 'app/providers/ServicesProvider';
import {useProgramLoader} from './useProgramLoader';

/**
 * @returns {(programRef: import('core/program/programRef').ProgramRef) => Promise<object>} Adds a gallery item or a built-in program to the
 *     Library, with its origin and the player's saved game, and resolves to the new program.
 */
export function useProgramCopier() {
    const {programStore, saveDataStore} = useServices();
    const loadProgram = useProgramLoader();

    return useCallback(
        async (programRef) => {
            const copy = await programStore.createProgram(await loadProgram(programRef));
            await saveDataStore.copySaveData(programRef, {source: 'library', id: copy.id});
            return copy;
        },
        [loadProgram, programStore, saveDataStore],
    );
}
