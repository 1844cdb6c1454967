import {CircleAlert, CircleCheck} from 'lucide-react-native';
import {ActivityIndicator, Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTransitionValue} from 'app/hooks/useTransitionValue';
import {RADIUS, SHADOWS, THEMES, TOUCH_TARGET, useTheme} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const HEADER_CLEARANCE = 60;

/**
 * A short message under the header, where neither the keyboard nor a sheet covers it. Show one with `useToast`.
 * @param {{message: string, tone: 'success' | 'error' | 'busy', action?: {label: string, onPress: () => void}}} props
 */
export function Toast({message, tone, action}) {
    // The opposite theme sets the toast apart from the cards and fields under it.
    const {colors} = useTheme().scheme === 'dark' ? THEMES.light : THEMES.dark;
    const insets = useSafeAreaInsets();
    const opacity = useTransitionValue(1, {initialValue: 0});
    const Icon = tone === 'error' ? CircleAlert : CircleCheck;

    return (
        <Animated.View
            role="alert"
            style={[styles.toast, !action && styles.passive, {top: insets.top + HEADER_CLEARANCE, backgroundColor: colors.panel, opacity}]}>
            {tone === 'busy' ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon color={colors[tone]} size={20} style={styles.icon} />}
            <Text variant="smallLabel" style={[styles.message, {color: colors.textPrimary}]}>
                {message}
            </Text>
            {action && (
                <Touchable style={styles.action} onPress={action.onPress}>
                    <Text variant="smallLabel" style={{color: colors.accent}}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        alignSelf: 'center',
        maxWidth: '90%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 16,
        borderRadius: RADIUS.sheet,
        boxShadow: SHADOWS.toast,
    },
    passive: {pointerEvents: 'none'},
    icon: {flexShrink: 0},
    message: {flexShrink: 1, paddingVertical: 13},
    action: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});
