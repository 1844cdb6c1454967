import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_PADDING} from 'app/theme';

/**
 * A row of chips that scrolls sideways, out to the edges of the panel.
 * @param {import('react-native').ScrollViewProps} props
 */
export function ChipRow(props) {
    return <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.row} contentContainerStyle={styles.content} {...props} />;
}

// The vertical padding keeps the chips' enlarged touch targets inside the scroll view.
const styles = StyleSheet.create({
    row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -4},
    content: {gap: 6, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4},
});
