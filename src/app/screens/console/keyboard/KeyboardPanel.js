import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Touchable} from 'app/components';
import {DEVICE_COLORS, MAX_CONTENT_WIDTH, RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {SlidingView} from '../device/SlidingView';
import {KeyGrid} from './KeyGrid';

const HANDLE_HEIGHT = 22;
const PADDING = 5;
const DISMISS_DRAG_DISTANCE = 24;

/**
 * The tray that holds keys. It extends under the bottom inset, and a tap or a downward drag on its handle dismisses it.
 * @param {object} props
 * @param {import('../layout/geometry').Rect} props.rect
 * @param {boolean} props.isVisible
 * @param {() => void} props.onDismiss Other props go to `KeyGrid`.
 */
export function KeyboardPanel({rect, isVisible, onDismiss, ...gridProps}) {
    const {t} = useTranslation('console');
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const dragGesture = usePanGesture({activeOffsetY: DISMISS_DRAG_DISTANCE, onActivate: onDismiss});

    return (
        <SlidingView rect={{...rect, height: rect.height + insets.bottom}} isVisible={isVisible} style={styles.panel}>
            <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                    <Touchable aria-label={t('keyboard.hide')} hitSlop={{top: TOUCH_TARGET - HANDLE_HEIGHT}} style={styles.handleArea} onPress={onDismiss}>
                        <View style={[styles.handle, {backgroundColor: colors.textSecondary}]} />
                    </Touchable>
                </View>
            </GestureDetector>
            <KeyGrid width={Math.min(rect.width - 2 * PADDING, MAX_CONTENT_WIDTH)} height={rect.height - HANDLE_HEIGHT - PADDING} {...gridProps} />
        </SlidingView>
    );
}

const styles = StyleSheet.create({
    panel: {
        alignItems: 'center',
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: DEVICE_COLORS.recess,
        boxShadow: `inset 0 2px 4px ${DEVICE_COLORS.recessShadow}`,
    },
    handleArea: {width: 120, height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center'},
    handle: {width: 36, height: 4, borderRadius: 2},
});
