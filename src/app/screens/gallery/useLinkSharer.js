import {useTranslation} from 'react-i18next';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

/** @returns {(url: string) => Promise<void>} Opens the system's share sheet, and shows a toast if that fails. */
export function useLinkSharer() {
    const {t} = useTranslation('files');
    const {fileSharer} = useServices();
    const {showToast} = useToast();

    return (url) => fileSharer.shareLink(url).catch(() => showToast(t('send.failed'), {tone: 'error'}));
}
