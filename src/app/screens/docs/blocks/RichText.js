import {Text as NativeText} from 'react-native';
import {Text} from 'app/components';
import {createStyleHook, FONTS, TYPOGRAPHY} from 'app/theme';
import {usePageOpener} from '../usePageOpener';

// The code font looks larger than the system font at the same size.
const CODE_SIZE_REDUCTION = 1;

/**
 * Text with bold parts, code and links. Other props go to `Text`.
 * @param {{spans: import('core/docs/docsModel').Span[], variant?: keyof typeof TYPOGRAPHY}} props
 */
export function RichText({spans, variant = 'body', style, ...textProps}) {
    const styles = useStyles();
    const openPage = usePageOpener();
    const codeStyle = [styles.code, {fontSize: TYPOGRAPHY[variant].fontSize - CODE_SIZE_REDUCTION}];

    function renderSpan({text, isBold, isCode, link}, index) {
        const linkProps = link && {role: 'link', onPress: () => openPage(link)};
        return (
            <NativeText key={index} style={[isBold && styles.bold, isCode && codeStyle, link && (isCode ? styles.codeLink : styles.link)]} {...linkProps}>
                {text}
            </NativeText>
        );
    }

    return (
        <Text variant={variant} style={[variant === 'body' && styles.body, style]} {...textProps}>
            {spans.map(renderSpan)}
        </Text>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    body: {lineHeight: 23},
    bold: {fontWeight: '600'},
    code: {fontFamily: FONTS.code, backgroundColor: colors.control, borderRadius: 4},
    codeLink: {fontFamily: FONTS.codeBold, color: colors.accent, backgroundColor: 'transparent'},
    link: {color: colors.accent, textDecorationLine: 'underline'},
}));
