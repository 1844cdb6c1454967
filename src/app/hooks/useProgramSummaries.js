import {useSyncExternalStore} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/** @returns {import('infra/storage/ProgramSummaries').ProgramSummary[]} The Library's programs, most recently modified first. */
export function useProgramSummaries() {
    const {programStore} = useServices();
    return useSyncExternalStore(programStore.subscribe, programStore.getSummaries);
}

/**
 * @param {string} programId
 * @returns {import('infra/storage/ProgramSummaries').ProgramSummary | undefined}
 */
export function useProgramSummary(programId) {
    return useProgramSummaries().find((summary) => summary.id === programId);
}
