import {useSyncExternalStore} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/** @returns {boolean} Whether the device has a network connection. The server may still be unreachable. */
export function useIsOnline() {
    const {network} = useServices();
    return useSyncExternalStore(network.subscribe, network.isOnline);
}
