import {CircleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {FailureSheet} from 'app/components';
import {describeImportError} from 'app/i18n/describeImportError';

/**
 * Says why a file or a link was not imported.
 * @param {{error: Error, visible: boolean, onClose: () => void}} props
 */
export function ImportErrorSheet({error, visible, onClose}) {
    const {t} = useTranslation('files');
    const {title, cause} = describeImportError(error, t);

    return <FailureSheet icon={CircleAlert} title={title} cause={cause} note={t('import.unchanged')} visible={visible} onClose={onClose} />;
}
