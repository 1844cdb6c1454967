import {CircleAlert} from 'lucide-react-native';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {createStyleHook, RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {SectionLabel} from './SectionLabel';
import {Text} from './Text';

/**
 * The message under a field or a form that says what is wrong.
 * @param {{children: string}} props
 */
export function FieldError({children}) {
    const styles = useStyles();
    const {colors} = useTheme();

    return (
        <View role="alert" aria-live="polite" style={styles.errorRow}>
            <CircleAlert color={colors.error} size={15} style={styles.errorIcon} />
            <Text variant="caption" color="error" style={styles.errorText}>
                {children}
            </Text>
        </View>
    );
}

/**
 * A text input with its label and error. Other props, `ref` included, go to `TextInput`.
 * @param {object} props
 * @param {string} [props.label] Shown above the input. Without it, pass `aria-label`.
 * @param {string} [props.detail] Text at the right of the label, such as a character count.
 * @param {string} [props.hint] Text under the input, shown while there is no error.
 * @param {string} [props.error]
 * @param {import('react').ReactNode} [props.leading]
 * @param {import('react').ReactNode} [props.trailing]
 */
export function TextField({label, detail, hint, error, leading, trailing, style, inputStyle, onFocus, onBlur, ...inputProps}) {
    const styles = useStyles();
    const {colors, scheme} = useTheme();
    const [isFocused, setIsFocused] = useState(false);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && (
                <SectionLabel detail={detail} style={styles.label}>
                    {label}
                </SectionLabel>
            )}
            <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
                {leading}
                <TextInput
                    aria-label={label}
                    keyboardAppearance={scheme}
                    placeholderTextColor={colors.textSecondary}
                    cursorColor={colors.accent}
                    style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    {...inputProps}
                />
                {trailing}
            </View>
            {Boolean(error) && <FieldError>{error}</FieldError>}
            {!error && Boolean(hint) && (
                <Text variant="caption" color="textSecondary">
                    {hint}
                </Text>
            )}
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    field: {gap: 8},
    label: {marginBottom: 0},
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 12,
        backgroundColor: colors.panel,
        borderColor: colors.outline,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    focusedBox: {borderColor: colors.textSecondary},
    invalidBox: {borderColor: colors.error},
    input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingVertical: 0, paddingLeft: 0, paddingRight: 12, fontSize: 15, color: colors.textPrimary},
    multilineInput: {paddingVertical: 12, textAlignVertical: 'top'},
    errorRow: {flexDirection: 'row', gap: 6},
    errorIcon: {marginTop: 2},
    errorText: {flex: 1},
}));
