import {ImageOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {MAX_FILE_BYTES} from 'core/program/limits';
import {Button, Sheet, Text} from 'app/components';
import {formatSize} from 'app/i18n/format';
import {useTheme} from 'app/theme';

/**
 * Says why a picture was not imported.
 * @param {{state: {value?: Error, visible: boolean, close: () => void}}} props See `usePicturePicker`.
 */
export function PictureErrorSheet({state: {value: error, visible, close}}) {
    const {t} = useTranslation('tools');
    const {colors} = useTheme();

    return (
        <Sheet title={t('picture.errorTitle')} icon={<ImageOff color={colors.error} size={24} />} visible={visible} onClose={close}>
            <Text>{t([`picture.error.${error?.code}`, 'picture.error.UNREADABLE'], {...error?.parameters, maxSize: formatSize(MAX_FILE_BYTES)})}</Text>
            <Text color="textSecondary">{t('picture.unchanged')}</Text>
            <Button variant="secondary" label={t('common:close')} onPress={close} />
        </Sheet>
    );
}
