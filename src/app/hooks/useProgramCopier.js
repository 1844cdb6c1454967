import {useCallback} from 'react';
import {MAX_NAME_LENGTH} from 'core/program/limits';
import {truncateText} from 'core/program/text';
import {useServices} from 'app/providers/ServicesProvider';
import {useProgramLoader} from './useProgramLoader';

/**
 * @returns {(programRef: import('./useProgramLoader').ProgramRef) => Promise<object>} Adds a gallery item or a built-in program to the
 *     Library, with its origin and the player's saved game, and resolves to the new program.
 */
export function useProgramCopier() {
    const {programStore, saveDataStore} = useServices();
    const loadProgram = useProgramLoader();

    return useCallback(
        async (programRef) => {
            const {
                name,
                kind,
                sourceCode,
                dataDisk,
                thumbnail = null,
                originId = null,
                originTitle = null,
                originHandle = null,
            } = await loadProgram(programRef);
            const shortName = truncateText(name, MAX_NAME_LENGTH);
            const copy = await programStore.createProgram({name: shortName, kind, sourceCode, dataDisk, thumbnail, originId, originTitle, originHandle});
            await saveDataStore.copySaveData(programRef, {source: 'library', id: copy.id});
            return copy;
        },
        [loadProgram, programStore, saveDataStore],
    );
}
