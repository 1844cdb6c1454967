import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from 'app/theme';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useIsWideWindow} from '../hooks/useIsWideWindow';

/**
 * A panel that rests on the keyboard, or on the home bar when a physical keyboard is in use. A wide window has its two rows side by side.
 * @param {{firstRow: import('react').ReactNode, secondRow?: import('react').ReactNode}} props
 */
export function KeyboardBar({firstRow, secondRow}) {
    const styles = useStyles();
    const {bottom, left, right} = useSafeAreaInsets();
    const isKeyboardVisible = useIsKeyboardVisible();
    const isWide = useIsWideWindow();
    const insetStyle = {paddingBottom: isKeyboardVisible ? 0 : bottom, marginLeft: -left, paddingLeft: left, marginRight: -right, paddingRight: right};
    const rowStyle = [styles.row, isWide && styles.sharedRow];

    return (
        <View style={[styles.panel, insetStyle]}>
            <View style={[styles.rows, isWide && styles.row]}>
                <View style={rowStyle}>{firstRow}</View>
                {secondRow && <View style={rowStyle}>{secondRow}</View>}
            </View>
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    panel: {backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.outline},
    rows: {paddingVertical: 3},
    row: {flexDirection: 'row', alignItems: 'center'},
    sharedRow: {flex: 1},
}));
