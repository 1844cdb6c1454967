import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, useMemo, useState} from 'react';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {AccountSwitchSheet} from './AccountSwitchSheet';
import {ConflictSheet} from './ConflictSheet';
import {useSyncStatus} from './useSyncStatus';

const SyncPromptsContext = createContext(null);

// A resolution changes the base, so a later conflict of the same program has a new key and opens by itself again.
function getConflictKey({id, baseRevision}) {
    return `${id}:${baseRevision}`;
}

/**
 * Opens the conflict and account dialogs when they are due, but only while its screen is focused, so they never interrupt a run or an edit.
 * @param {{children: import('react').ReactNode}} props
 */
export function SyncPrompts({children}) {
    const isFocused = useIsFocused();
    const isConsentDue = useSyncStatus().state === 'awaitingConsent';
    const conflicts = useProgramSummaries().filter(({syncState}) => syncState === 'conflict');
    const [postponedKeys, setPostponedKeys] = useState([]);
    const [isConsentPostponed, setIsConsentPostponed] = useState(false);
    const dueConflict = conflicts.find((summary) => !postponedKeys.includes(getConflictKey(summary)));

    if (isConsentPostponed && !isConsentDue) {
        setIsConsentPostponed(false);
    }

    const actions = useMemo(
        () => ({
            openConflict: (summary) => setPostponedKeys((keys) => keys.filter((key) => key !== getConflictKey(summary))),
            openAccountSwitch: () => setIsConsentPostponed(false),
        }),
        [],
    );

    return (
        <SyncPromptsContext value={actions}>
            {children}
            <ConflictSheet summary={isFocused ? dueConflict : undefined} onClose={() => setPostponedKeys(conflicts.map(getConflictKey))} />
            <AccountSwitchSheet visible={isFocused && isConsentDue && !isConsentPostponed} onClose={() => setIsConsentPostponed(true)} />
        </SyncPromptsContext>
    );
}

/** @returns {{openConflict: (summary: object) => void, openAccountSwitch: () => void}} Reopens a dialog that the user put off. */
export function useSyncPrompts() {
    return useContext(SyncPromptsContext);
}
