import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from 'app/providers/ToastProvider';

/** @returns {(action: () => Promise<unknown>) => Promise<void>} Runs an action that writes to storage, and shows a toast if it rejects. */
export function useStorageAction() {
    const {t} = useTranslation();
    const {showToast} = useToast();

    return useCallback((action) => action().catch(() => showToast(t('saveFailed'), {tone: 'error'})), [showToast, t]);
}
