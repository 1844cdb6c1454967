import {Check} from 'lucide-react-native';
import {View} from 'react-native';
import {createStyleHook, TOUCH_TARGET, useTheme} from 'app/theme';
import {Touchable} from './Touchable';

/**
 * A check box. Its `children` appear beside it and are part of the touch target. Other props go to `Touchable`.
 * @param {{value: boolean, onChange: (value: boolean) => void, label: string}} props `label` is the accessibility label.
 */
export function Checkbox({value, onChange, label, style, children, ...touchableProps}) {
    const styles = useStyles();
    const {colors} = useTheme();

    return (
        <Touchable role="checkbox" aria-label={label} aria-checked={value} style={[styles.target, style]} onPress={() => onChange(!value)} {...touchableProps}>
            <View style={[styles.box, value && styles.checkedBox]}>{value && <Check color={colors.accentText} size={16} strokeWidth={3} />}</View>
            {children}
        </Touchable>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    target: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
    box: {width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 7, borderWidth: 2, borderColor: colors.textSecondary},
    checkedBox: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
