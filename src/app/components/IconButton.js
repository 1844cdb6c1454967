import {StyleSheet} from 'react-native';
import {TOUCH_TARGET, useTheme} from 'app/theme';
import {Touchable} from './Touchable';

/**
 * A button that shows only an icon. Other props go to `Touchable`.
 * @param {object} props
 * @param {import('react').ElementType} props.icon
 * @param {string} props.label The accessibility label.
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {number} [props.size] Side of the icon in points.
 */
export function IconButton({icon: Icon, label, color = 'textPrimary', size = 22, style, ...touchableProps}) {
    const {colors} = useTheme();

    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon color={colors[color]} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2},
});
