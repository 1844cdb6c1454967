import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING, TOUCH_TARGET, useTheme} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A full-width notice about a lasting state, such as being offline.
 * @param {object} props
 * @param {'warning' | 'error' | 'success' | 'accent'} [props.tone]
 * @param {import('react').ElementType} props.icon
 * @param {string} [props.title] Bold text before the message.
 * @param {string} props.message
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function Banner({tone = 'warning', icon: Icon, title, message, action, style}) {
    const {colors} = useTheme();

    return (
        <View role="status" aria-live="polite" style={[styles.banner, {backgroundColor: colors[`${tone}Surface`]}, style]}>
            <Icon color={colors[tone]} size={18} />
            <Text variant="caption" style={styles.message}>
                {Boolean(title) && <Text variant="smallLabel">{title} </Text>}
                {message}
            </Text>
            {action && (
                <Touchable style={styles.action} onPress={action.onPress}>
                    <Text variant="smallLabel" color={tone}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SCREEN_PADDING},
    message: {flex: 1, paddingVertical: 10},
    action: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});
