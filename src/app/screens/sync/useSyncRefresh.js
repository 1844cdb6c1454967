import {useTranslation} from 'react-i18next';
import {usePullToRefresh} from 'app/hooks/usePullToRefresh';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {describeSyncError} from './describeSyncStatus';
import {useSyncStatus} from './useSyncStatus';

const REFRESHABLE_STATES = ['idle', 'syncing', 'offline', 'failed'];

/** @returns {{refreshing?: boolean, onRefresh?: () => void}} The pull-to-refresh props of a list; none while sync is off or paused. */
export function useSyncRefresh() {
    const {t} = useTranslation('sync');
    const {syncEngine} = useServices();
    const {showToast} = useToast();
    const {state} = useSyncStatus();
    const refreshProps = usePullToRefresh(refreshLibrary);

    async function refreshLibrary() {
        await syncEngine.syncNow();
        const status = syncEngine.getStatus();
        const errorKind = status.state === 'offline' ? 'unreachable' : status.errorKind;
        if (errorKind) {
            showToast(describeSyncError(errorKind, t), {tone: 'error'});
        }
    }

    return REFRESHABLE_STATES.includes(state) ? refreshProps : {};
}
