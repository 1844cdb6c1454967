import {useCallback} from 'react';
import {findUnusedName} from 'core/library/findUnusedName';
import {normalizeProgramName} from 'core/program/programName';
import {useServices} from 'app/providers/ServicesProvider';
import {useProgramLoader} from './useProgramLoader';

/**
 * @returns {(programRef: import('core/program/programRef').ProgramRef) => Promise<object>} Adds a gallery item or a built-in program to the
 *     Library under an unused name, with its origin and the player's saved game, and resolves to the new program.
 */
export function useProgramCopier() {
    const {programStore, saveDataStore} = useServices();
    const loadProgram = useProgramLoader();

    return useCallback(
        async (programRef) => {
            const program = await loadProgram(programRef);
            const name = findUnusedName(normalizeProgramName(program.name), programStore.getSummaries());
            const copy = await programStore.createProgram({...program, name});
            await saveDataStore.copySaveData(programRef, {source: 'library', id: copy.id});
            return copy;
        },
        [loadProgram, programStore, saveDataStore],
    );
}
