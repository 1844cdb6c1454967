import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
    primary: {background: 'accent', foreground: 'accentText'},
    secondary: {background: 'control', foreground: 'textPrimary'},
    destructive: {background: 'error', foreground: 'accentText'},
    link: {background: null, foreground: 'accent'},
};
const SMALL_HEIGHT = 36;
const SMALL_HIT_SLOP = (TOUCH_TARGET - SMALL_HEIGHT) / 2;

/**
 * A button with a label. Other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.label
 * @param {import('react').ElementType} [props.icon]
 * @param {keyof typeof VARIANT_COLORS} [props.variant]
 * @param {'regular' | 'small'} [props.size] A small button is a pill for headers and rows.
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 */
export function Button({label, icon: Icon, variant = 'primary', size = 'regular', isBusy = false, onPress, style, ...touchableProps}) {
    const {colors} = useTheme();
    const {background, foreground} = VARIANT_COLORS[variant];
    const isSmall = size === 'small';

    return (
        <Touchable
            aria-busy={isBusy}
            hitSlop={isSmall ? SMALL_HIT_SLOP : 0}
            onPress={isBusy ? undefined : onPress}
            style={[styles.button, isSmall && styles.small, variant === 'link' ? styles.link : {backgroundColor: colors[background]}, style]}
            {...touchableProps}>
            {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
            {!isBusy && Icon && <Icon color={colors[foreground]} size={isSmall ? 15 : 18} style={styles.icon} />}
            <Text variant={isSmall ? 'smallLabel' : 'label'} color={foreground} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: 48,
        paddingHorizontal: 16,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
    },
    small: {gap: 6, minHeight: SMALL_HEIGHT, paddingHorizontal: 14, borderRadius: RADIUS.pill},
    link: {paddingHorizontal: 4},
    icon: {flexShrink: 0},
    label: {flexShrink: 1},
});
