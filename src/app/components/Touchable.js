import {Pressable, StyleSheet} from 'react-native';

/**
 * A `Pressable` with the app's pressed and disabled looks, and the role 'button' by default.
 * @param {import('react-native').PressableProps} props
 */
export function Touchable({style, disabled = false, ...pressableProps}) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.65},
    disabled: {opacity: 0.4},
});
