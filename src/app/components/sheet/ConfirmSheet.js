import {ConfirmButtons} from '../ButtonRow';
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
    const footer = (
        <ConfirmButtons
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            cancelLabel={cancelLabel}
            isBusy={isBusy}
            onPress={onConfirm}
            onCancel={onClose}
        />
    );

    return <Sheet onClose={onClose} footer={footer} {...sheetProps} />;
}
