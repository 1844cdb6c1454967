import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from 'app/components';

/** The height of a `ValueRow` in a `RowList`. */
export const VALUE_ROW_HEIGHT = 36;

/**
 * A variable or an array element.
 * @param {{name: string, detail?: string, value: string, hasChanged?: boolean, onPress?: () => void}} props
 */
export function ValueRow({name, detail, value, hasChanged = false, onPress}) {
    const Row = onPress ? Touchable : View;

    return (
        <Row accessible style={styles.row} onPress={onPress}>
            <Text variant="code">{name}</Text>
            {Boolean(detail) && (
                <Text variant="footnote" color="textSecondary">
                    {detail}
                </Text>
            )}
            <Text variant="codeBold" color={hasChanged ? 'warning' : 'textPrimary'} align="right" numberOfLines={1} style={styles.value}>
                {value}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14},
    value: {flex: 1},
});
