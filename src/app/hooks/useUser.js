import {useSyncExternalStore} from 'react';
import {useServices} from 'app/providers/ServicesProvider';

/** @returns {import('infra/api/Session').User | null} The signed-in user. */
export function useUser() {
    const {session} = useServices();
    return useSyncExternalStore(session.subscribe, session.getUser);
}
