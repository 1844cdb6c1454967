import {Animated, View} from 'react-native';
import {useTransitionValue} from 'app/hooks/useTransitionValue';
import {createStyleHook, RADIUS, SHADOWS, TOUCH_TARGET} from 'app/theme';
import {Touchable} from './Touchable';

const KNOB_TRAVEL = 20;

/**
 * An on/off control that looks the same on both platforms.
 * @param {{value: boolean, onChange: (value: boolean) => void, label: string, disabled?: boolean}} props `label` is the accessibility label.
 */
export function Switch({value, onChange, label, disabled}) {
    const styles = useStyles();
    const translateX = useTransitionValue(value ? KNOB_TRAVEL : 0);

    return (
        <Touchable role="switch" aria-label={label} aria-checked={value} disabled={disabled} style={styles.target} onPress={() => onChange(!value)}>
            <View style={[styles.track, value && styles.activeTrack]}>
                <Animated.View style={[styles.knob, {transform: [{translateX}]}]} />
            </View>
        </Touchable>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    target: {height: TOUCH_TARGET, justifyContent: 'center'},
    track: {width: 50, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.outline},
    activeTrack: {backgroundColor: colors.success},
    knob: {width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.knob, boxShadow: SHADOWS.knob},
}));
