import {Text} from 'app/components';
import {SHELL_TEXT_OPACITY} from 'app/theme';

/**
 * Pixel type printed on the handheld. It is part of a drawing, so it ignores the system's text size.
 * @param {{size: number, color?: string, letterSpacing?: number, variant?: string, children: string}} props Without `color`, it suits the shell.
 */
export function DeviceText({size, color, letterSpacing = 0, variant = 'pixel', children}) {
    const ink = color ? {color} : {opacity: SHELL_TEXT_OPACITY};

    return (
        <Text variant={variant} allowFontScaling={false} selectable={false} style={[{fontSize: size, lineHeight: size * 1.25, letterSpacing}, ink]}>
            {children}
        </Text>
    );
}
