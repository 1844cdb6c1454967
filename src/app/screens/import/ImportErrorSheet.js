import {CircleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, Text} from 'app/components';
import {describeImportError} from 'app/i18n/describeImportError';
import {useTheme} from 'app/theme';

/**
 * Says why a file or a link was not imported.
 * @param {{error: Error, visible: boolean, onClose: () => void}} props
 */
export function ImportErrorSheet({error, visible, onClose}) {
    const {t} = useTranslation('files');
    const {colors} = useTheme();
    const {title, cause} = describeImportError(error, t);

    return (
        <Sheet title={title} icon={<CircleAlert color={colors.error} size={24} />} visible={visible} onClose={onClose}>
            <Text>{cause}</Text>
            <Text color="textSecondary">{t('import.unchanged')}</Text>
            <Button variant="secondary" label={t('common:close')} onPress={onClose} />
        </Sheet>
    );
}
