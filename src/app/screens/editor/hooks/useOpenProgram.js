import {useCallback, useEffect} from 'react';
import {SourceBuffer} from 'core/editing/SourceBuffer';
import {normalizeText} from 'core/program/text';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useProgramLoader} from 'app/hooks/useProgramLoader';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @typedef {object} OpenProgram
 * @property {import('core/program/programRef').ProgramRef} programRef
 * @property {string} name The name when the program was opened.
 * @property {'game' | 'tool' | 'asset'} kind
 * @property {boolean} isReadOnly
 * @property {SourceBuffer} buffer
 */

/**
 * Loads a program for the editor. A Library program stays locked against downloads until the caller unmounts.
 * @param {import('core/program/programRef').ProgramRef} programRef
 * @returns {{value?: OpenProgram, error?: Error, reload: () => void}}
 */
export function useOpenProgram({source, id}) {
    const {programStore} = useServices();
    const loadProgram = useProgramLoader();
    const isReadOnly = source !== 'library';

    // This effect precedes the load, so that no download can come between the two.
    useEffect(() => (isReadOnly ? undefined : programStore.acquireEditLock(id)), [id, isReadOnly, programStore]);

    const loadOpenProgram = useCallback(async () => {
        const programRef = {source, id};
        const {name, kind, sourceCode} = await loadProgram(programRef);
        // CodeMirror counts a line break as one character, so the buffer must have no CRLF.
        const buffer = new SourceBuffer(normalizeText(sourceCode), {
            readText: async () => normalizeText((await programStore.loadProgram(id)).sourceCode),
            writeText: (text) => programStore.updateProgram(id, {sourceCode: text}),
        });
        return {programRef, name, kind, isReadOnly, buffer};
    }, [id, isReadOnly, loadProgram, programStore, source]);

    return useAsyncResult(loadOpenProgram);
}
