import {createStyleHook, RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The height of a chip in points, without its hit slop. */
export const CHIP_HEIGHT = 36;

/**
 * A small pill for a filter or a suggestion. Other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.label
 * @param {import('react').ElementType} [props.icon]
 * @param {boolean} [props.isSelected] If given, the chip is a radio button.
 * @param {boolean} [props.isCode] Sets the label in the code font.
 */
export function Chip({label, icon: Icon, isSelected, isCode = false, style, ...touchableProps}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const color = isSelected ? 'canvas' : 'textPrimary';
    const radioProps = isSelected === undefined ? {} : {role: 'radio', 'aria-checked': isSelected};

    return (
        <Touchable
            hitSlop={(TOUCH_TARGET - CHIP_HEIGHT) / 2}
            style={[styles.chip, isSelected && styles.selectedChip, style]}
            {...radioProps}
            {...touchableProps}>
            {Icon && <Icon color={colors[color]} size={15} />}
            <Text variant={isCode ? 'codeBold' : 'smallLabel'} color={color} numberOfLines={1}>
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 14,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.control,
    },
    selectedChip: {backgroundColor: colors.textPrimary},
}));
