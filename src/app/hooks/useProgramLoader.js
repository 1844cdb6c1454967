import {useCallback} from 'react';
import {loadBuiltInProgram} from 'app/content/builtInPrograms';
import {useServices} from 'app/providers/ServicesProvider';

/** @typedef {import('core/program/programRef').ProgramRef} ProgramRef */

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
