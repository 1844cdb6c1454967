import {ChevronRight} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * A row of a `ListCard`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.titleVariant] A `Text` variant.
 * @param {string} [props.subtitle]
 * @param {string} [props.value] Secondary text at the right.
 * @param {import('react').ElementType} [props.icon]
 * @param {import('react').ReactNode} [props.leading] A picture or an avatar at the left.
 * @param {import('react').ReactNode} [props.trailing] A control at the right, outside the pressable area.
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.hasChevron] By default a pressable row without `trailing` has one.
 * @param {() => void} [props.onPress] Makes the row a `Touchable`, which receives the other props.
 */
export function ListRow({
    title,
    titleVariant = 'body',
    subtitle,
    value,
    icon: Icon,
    leading,
    trailing,
    isDestructive = false,
    onPress,
    hasChevron = Boolean(onPress) && !trailing,
    ...touchableProps
}) {
    const {colors} = useTheme();
    const content = (
        <>
            {leading}
            {Icon && <Icon color={isDestructive ? colors.error : colors.textSecondary} size={20} />}
            <View style={styles.texts}>
                <Text variant={titleVariant} color={isDestructive ? 'error' : 'textPrimary'} numberOfLines={2}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="textSecondary">
                        {subtitle}
                    </Text>
                )}
            </View>
            {Boolean(value) && (
                <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
                    {value}
                </Text>
            )}
            {hasChevron && <ChevronRight color={colors.textSecondary} size={18} />}
        </>
    );

    return (
        <View style={styles.row}>
            {onPress ? (
                <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <View style={styles.content}>{content}</View>
            )}
            {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingHorizontal: 14, paddingVertical: 10},
    texts: {flex: 1},
    value: {maxWidth: '55%'},
    trailing: {paddingRight: 14, paddingVertical: 4},
});
