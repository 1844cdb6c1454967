import {useSyncExternalStore} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/** @returns {import('infra/sync/SyncEngine').SyncStatus} */
export function useSyncStatus() {
    const {syncEngine} = useServices();
    return useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
}
