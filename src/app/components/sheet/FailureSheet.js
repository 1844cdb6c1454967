import {useTranslation} from 'react-i18next';
import {useTheme} from 'app/theme';
import {Button} from '../Button';
import {Text} from '../Text';
import {Sheet} from './Sheet';

/**
 * Says why an action failed, in a `Sheet`, which receives the other props.
 * @param {object} props
 * @param {import('react').ElementType} props.icon
 * @param {string} props.cause
 * @param {string} props.note Secondary text under `cause`.
 * @param {() => void} props.onClose
 */
export function FailureSheet({icon: Icon, cause, note, onClose, ...sheetProps}) {
    const {t} = useTranslation();
    const {colors} = useTheme();

    return (
        <Sheet icon={<Icon color={colors.error} size={24} />} onClose={onClose} {...sheetProps}>
            <Text>{cause}</Text>
            <Text color="textSecondary">{note}</Text>
            <Button variant="secondary" label={t('close')} onPress={onClose} />
        </Sheet>
    );
}
