import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from './Sheet';

/**
 * A question with two buttons in a `Sheet`, which receives the other props. The caller closes it in `onConfirm`.
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isBusy]
 */
export function ConfirmSheet({confirmLabel, cancelLabel, onConfirm, onClose, isDestructive = false, isBusy = false, ...sheetProps}) {
    const {t} = useTranslation();
    const footer = (
        <ButtonRow>
            <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
            <Button variant={isDestructive ? 'destructive' : 'primary'} label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        </ButtonRow>
    );

    return <Sheet onClose={onClose} footer={footer} {...sheetProps} />;
}
