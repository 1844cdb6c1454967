import {useCallback} from 'react';
import {loadBuiltInProgram} from 'app/content/builtInPrograms';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * Identifies a program wherever it is kept. Routes carry this in place of the program, so that their parameters stay serialisable.
 * @typedef {object} ProgramRef
 * @property {'library' | 'builtIn' | 'gallery'} source
 * @property {string} id
 */

/** @returns {(programRef: ProgramRef) => Promise<{name: string, kind: string, sourceCode: string, dataDisk: object[]}>} */
export function useProgramLoader() {
    const {programStore, galleryCache} = useServices();

    return useCallback(
        async ({source, id}) => {
            const loaders = {library: () => programStore.loadProgram(id), builtIn: () => loadBuiltInProgram(id), gallery: () => galleryCache.loadProgram(id)};
            return loaders[source]();
        },
        [galleryCache, programStore],
    );
}
