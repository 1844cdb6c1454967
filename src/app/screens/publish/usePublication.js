import {useCallback} from 'react';
import {preparePublication} from 'core/gallery/preparePublication';
import {convertPngToUri} from 'core/image/dataUri';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useServices} from 'app/providers/ServicesProvider';

/**
 * @typedef {object} Publication
 * @property {import('core/program/program').ProgramFields} [program]
 * @property {string | null} [screenshotUri]
 * @property {import('core/gallery/preparePublication').PublicationProblem | {code: 'unreadable'} | null} [problem]
 */

/**
 * Loads and checks a program, again whenever it or `kind` changes.
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary} summary
 * @param {string} kind
 * @returns {Publication} Empty until the result for these arguments is ready.
 */
export function usePublication({id, revision}, kind) {
    const {programStore} = useServices();
    const inputKey = `${id} ${revision} ${kind}`;
    const loadPublication = useCallback(async () => {
        const {program, problem} = preparePublication({...(await programStore.loadProgram(id)), kind});
        return {inputKey, program, problem, screenshotUri: convertPngToUri(program.thumbnail)};
    }, [id, inputKey, kind, programStore]);
    const {value, error} = useAsyncResult(loadPublication);

    if (error) {
        return {problem: {code: 'unreadable'}};
    }
    return value?.inputKey === inputKey ? value : {};
}
