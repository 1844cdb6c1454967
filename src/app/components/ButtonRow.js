import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

/**
 * Lays out buttons side by side with equal widths.
 * @param {{children: import('react').ReactNode}} props
 */
export function ButtonRow({children}) {
    return <View style={styles.row}>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</View>;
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
});
