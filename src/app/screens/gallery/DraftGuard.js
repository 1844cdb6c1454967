import {useTranslation} from 'react-i18next';
import {LeaveGuard} from 'app/components';

/**
 * Asks before any navigation removes a screen that holds unsent text.
 * @param {{hasDraft: boolean, title: string, message: string}} props
 */
export function DraftGuard({hasDraft, title, message}) {
    const {t} = useTranslation('gallery');

    return <LeaveGuard hasChanges={hasDraft} title={title} message={message} cancelLabel={t('draft.stay')} confirmLabel={t('draft.discard')} />;
}
