import {Text as NativeText} from 'react-native';
import {TYPOGRAPHY, useTheme} from 'app/theme';

/**
 * Themed text. Other props go to React Native's `Text`.
 * @param {object} props
 * @param {keyof typeof TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({variant = 'body', color = 'textPrimary', align, style, ...textProps}) {
    const {colors} = useTheme();

    return <NativeText maxFontSizeMultiplier={1.6} style={[TYPOGRAPHY[variant], {color: colors[color], textAlign: align}, style]} {...textProps} />;
}
