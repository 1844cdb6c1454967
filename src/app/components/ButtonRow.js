import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Lays out buttons side by side with equal widths.
 * @param {{children: import('react').ReactNode}} props
 */
export function ButtonRow({children}) {
    return <View style={styles.row}>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</View>;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 8},
    cell: {flex: 1},
});
