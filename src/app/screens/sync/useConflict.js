import {useEffect, useState} from 'react';
import {useServices} from 'app/providers/ServicesProvider';
import {useSyncStatus} from './useSyncStatus';

function getNextState(state, conflict) {
    const {local, remote} = state.conflict ?? {};
    const isSameConflict = local?.id === conflict.local.id && local.baseRevision === conflict.local.baseRevision;
    return {conflict, hasRemoteChanged: isSameConflict && (state.hasRemoteChanged || remote.revision !== conflict.remote.revision)};
}

/**
 * Loads both versions of a program, and loads them again after each sync pass.
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary | undefined} summary Without it the last conflict stays, for a sheet that slides out.
 * @returns {{conflict: import('infra/sync/ChangeMerger').Conflict | null, hasRemoteChanged: boolean}}
 */
export function useConflict(summary) {
    const {syncEngine} = useServices();
    const status = useSyncStatus();
    const [state, setState] = useState({conflict: null, hasRemoteChanged: false});

    useEffect(() => {
        let isCurrent = true;
        if (summary) {
            syncEngine.loadConflict(summary.id).then(
                (conflict) => isCurrent && conflict && setState((current) => getNextState(current, conflict)),
                // The sync pass reads the same files, and reports the storage error in Settings.
                () => {},
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [status, summary, syncEngine]);

    return state;
}
