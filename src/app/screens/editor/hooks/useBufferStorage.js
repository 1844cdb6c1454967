import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useToast} from 'app/providers/ToastProvider';

/**
 * Saves the buffer when the screen or the app is left, and reloads it when the stored program changes.
 * @param {import('./useOpenProgram').OpenProgram} openProgram
 * @returns {import('core/editing/SourceBuffer').SaveStatus}
 */
export function useBufferStorage({programRef, isReadOnly, buffer}) {
    const {t} = useTranslation('editor');
    const {showToast} = useToast();
    const summary = useProgramSummary(programRef.id);

    // The cleanup of a focus effect runs when another screen opens and when this one unmounts.
    useFocusEffect(useCallback(() => buffer.saveNow, [buffer]));

    useEffect(() => {
        const subscription = AppState.addEventListener('change', buffer.saveNow);
        return () => subscription.remove();
    }, [buffer]);

    useEffect(() => {
        if (summary && !isReadOnly) {
            buffer.reloadText().catch(() => showToast(t('reloadFailed'), {tone: 'error'}));
        }
    }, [buffer, isReadOnly, showToast, summary, t]);

    return useSyncExternalStore(buffer.subscribe, buffer.getSaveStatus);
}
