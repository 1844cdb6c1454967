import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, MAX_CONTENT_WIDTH, SCREEN_PADDING} from 'app/theme';

/**
 * The root of a screen: the canvas, clear of the status bar, the side insets and the keyboard.
 * The bottom inset is left to the last child, such as `ScrollContent` or `BottomBar`.
 * @param {import('react-native').ViewProps} props
 */
export function Screen({style, children, ...viewProps}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}, style]} {...viewProps}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}

/**
 * A scrolling, padded column of limited width.
 * @param {import('react-native').ScrollViewProps & {as?: import('react').ElementType}} props Pass `as={FlatList}` for a long list.
 */
export function ScrollContent({as: Scroller = ScrollView, contentContainerStyle, ...scrollViewProps}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <Scroller
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, {paddingBottom: insets.bottom + SCREEN_PADDING}, contentContainerStyle]}
            {...scrollViewProps}
        />
    );
}

/**
 * The panel at the bottom of a screen that holds its main actions. Its background extends under the insets.
 * @param {import('react-native').ViewProps} props `style` applies to the inner column.
 */
export function BottomBar({style, children}) {
    const styles = useStyles();
    const {bottom, left, right} = useSafeAreaInsets();

    return (
        <View style={[styles.bottomBar, {paddingBottom: Math.max(bottom, 12), marginLeft: -left, paddingLeft: left, marginRight: -right, paddingRight: right}]}>
            <View style={[styles.column, style]}>{children}</View>
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.canvas},
    fill: {flex: 1},
    column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: 12, paddingHorizontal: SCREEN_PADDING},
    content: {flexGrow: 1, paddingTop: 4},
    bottomBar: {paddingTop: 12, backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.outline},
}));
