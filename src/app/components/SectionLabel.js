import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/**
 * The small upper-case label above a section or a field.
 * @param {object} props
 * @param {string} props.children
 * @param {string} [props.detail] Text at the right, such as a count.
 */
export function SectionLabel({children, detail, style}) {
    return (
        <View style={[styles.row, style]}>
            <Text variant="footnote" color="textSecondary" numberOfLines={1} style={[styles.text, styles.title]}>
                {children}
            </Text>
            {Boolean(detail) && (
                <Text variant="footnote" color="textSecondary" style={styles.text}>
                    {detail}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 12, marginTop: 8, marginBottom: -4},
    text: {fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase'},
    title: {flex: 1},
});
