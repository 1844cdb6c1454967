import NativeSlider from '@react-native-community/slider';
import {StyleSheet} from 'react-native';
import {TOUCH_TARGET, useTheme} from 'app/theme';

/**
 * The platform's slider in the theme's colours, for whole numbers. Other props go to it.
 * @param {object} props
 * @param {number} props.value
 * @param {(value: number) => void} [props.onChange]
 * @param {string} props.label The accessibility label.
 * @param {number} [props.min]
 * @param {number} [props.max]
 */
export function Slider({value, onChange, label, min = 0, max = 100, style, ...sliderProps}) {
    const {colors} = useTheme();

    return (
        <NativeSlider
            aria-label={label}
            accessibilityLabel={label}
            aria-valuenow={value}
            minimumValue={min}
            maximumValue={max}
            step={1}
            value={value}
            onValueChange={onChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            style={[styles.slider, style]}
            {...sliderProps}
        />
    );
}

const styles = StyleSheet.create({
    slider: {minWidth: 136, height: TOUCH_TARGET},
});
