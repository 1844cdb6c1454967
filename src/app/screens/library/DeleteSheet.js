import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

function getMessageKey({isDamaged, accountId}) {
    if (isDamaged) {
        return 'delete.damagedMessage';
    }
    return accountId ? 'delete.syncedMessage' : 'delete.message';
}

/**
 * Asks before it moves a program to Recently deleted.
 * @param {{summary: object, visible: boolean, onClose: () => void}} props
 */
export function DeleteSheet({summary, visible, onClose}) {
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const {name} = summary;

    async function deleteProgram() {
        onClose();
        await programStore.deleteProgram(summary.id);
        const undoAction = {label: t('delete.undo'), onPress: () => runStorageAction(() => programStore.restoreDeletedProgram(summary.id))};
        showToast(t('delete.done', {name}), {action: summary.isDamaged ? undefined : undoAction});
    }

    return (
        <ConfirmSheet
            isDestructive
            visible={visible}
            title={t('delete.title', {name})}
            message={t(getMessageKey(summary))}
            confirmLabel={t('menu.delete')}
            onConfirm={() => runStorageAction(deleteProgram)}
            onClose={onClose}
        />
    );
}
