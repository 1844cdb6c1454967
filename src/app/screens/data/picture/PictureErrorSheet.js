import {ImageOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {MAX_FILE_BYTES} from 'core/program/limits';
import {FailureSheet} from 'app/components';
import {formatSize} from 'app/i18n/format';

/**
 * Says why a picture was not imported.
 * @param {{state: {value?: Error, visible: boolean, close: () => void}}} props See `usePicturePicker`.
 */
export function PictureErrorSheet({state: {value: error, visible, close}}) {
    const {t} = useTranslation('tools');
    const cause = t([`picture.error.${error?.code}`, 'picture.error.UNREADABLE'], {...error?.parameters, maxSize: formatSize(MAX_FILE_BYTES)});

    return <FailureSheet icon={ImageOff} title={t('picture.errorTitle')} cause={cause} note={t('picture.unchanged')} visible={visible} onClose={close} />;
}
