import {ChevronRight, CircleAlert} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {Text, Touchable} from 'app/components';
import {useTransitionValue} from 'app/hooks/useTransitionValue';
import {describeBasicError} from 'app/i18n/describeBasicError';
import {createStyleHook, SCREEN_PADDING, TOUCH_TARGET, useTheme} from 'app/theme';

/**
 * The first compile error, or the last run's error. It fades in when it mounts, so a new `key` draws attention to it again.
 * @param {object} props
 * @param {import('core/basic/BasicError').BasicError} props.error
 * @param {boolean} props.isCompact Limits the height, to leave room for the keyboard.
 * @param {() => void} props.onPress
 */
export function ErrorBar({error, isCompact, onPress}) {
    const {t} = useTranslation('editor');
    const {colors} = useTheme();
    const styles = useStyles();
    const opacity = useTransitionValue(1, {initialValue: 0, durationMs: 320});
    const {title, hint} = describeBasicError(error, t);

    return (
        <Animated.View role="alert" aria-live="polite" style={{opacity}}>
            <Touchable style={[styles.bar, isCompact && styles.compactBar]} onPress={onPress}>
                <CircleAlert color={colors.error} size={18} />
                <View style={styles.texts}>
                    <Text variant="smallLabel" numberOfLines={isCompact ? 1 : 2}>
                        {t('errorTitle', {line: error.line, title})}
                    </Text>
                    <Text variant={isCompact ? 'footnote' : 'caption'} color="textSecondary" numberOfLines={isCompact ? 1 : 3}>
                        {hint}
                    </Text>
                </View>
                <ChevronRight color={colors.textSecondary} size={18} />
            </Touchable>
        </Animated.View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SCREEN_PADDING,
        paddingVertical: 10,
        backgroundColor: colors.errorSurface,
    },
    compactBar: {paddingVertical: 4},
    texts: {flex: 1},
}));
