import {Children, cloneElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from './Button';

/**
 * Lays out buttons side by side with equal widths, and equal heights if a label wraps.
 * @param {{children: import('react').ReactNode}} props
 */
export function ButtonRow({children}) {
    const renderCell = (button) => button && <View style={styles.cell}>{cloneElement(button, {style: [styles.button, button.props.style]})}</View>;

    return <View style={styles.row}>{Children.map(children, renderCell)}</View>;
}

/**
 * Cancel, beside the button that confirms. Other props go to that `Button`.
 * @param {{cancelLabel?: string, onCancel: () => void}} props
 */
export function ConfirmButtons({cancelLabel, onCancel, ...buttonProps}) {
    const {t} = useTranslation();

    return (
        <ButtonRow>
            <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
            <Button {...buttonProps} />
        </ButtonRow>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 8},
    cell: {flex: 1},
    // The cell sets a button's width, so more padding would only wrap its label sooner.
    button: {flexGrow: 1, paddingHorizontal: 4},
});
