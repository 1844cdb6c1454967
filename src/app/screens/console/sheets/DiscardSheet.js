import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'app/components';

/**
 * The question of a `DiscardGuard`.
 * @param {{guard: import('../session/useDiscardGuard').DiscardGuard, diskOwner: {name: string} | null}} props
 */
export function DiscardSheet({guard, diskOwner}) {
    const {t} = useTranslation('console');

    return (
        <ConfirmSheet
            isDestructive
            visible={guard.isAsking}
            title={t('discard.title')}
            message={diskOwner ? t('discard.programMessage', {name: diskOwner.name}) : t('discard.message')}
            cancelLabel={t('discard.cancel')}
            confirmLabel={t('discard.confirm')}
            onConfirm={guard.confirm}
            onClose={guard.cancel}
        />
    );
}
