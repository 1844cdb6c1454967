import {View} from 'react-native';
import {createStyleHook, RADIUS, TOUCH_TARGET} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TRACK_PADDING = 4;

/**
 * A row of tabs of which one is selected.
 * @template Value
 * @param {object} props
 * @param {{value: Value, label: string}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 * @param {string} [props.label] The accessibility label of the group.
 * @param {boolean} [props.disabled]
 */
export function SegmentedControl({options, value, onChange, label, disabled, style}) {
    const styles = useStyles();

    return (
        <View role="tablist" aria-label={label} style={[styles.track, style]}>
            {options.map((option) => (
                <Touchable
                    key={option.value}
                    role="tab"
                    aria-selected={option.value === value}
                    disabled={disabled}
                    hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
                    style={[styles.segment, option.value === value && styles.selectedSegment]}
                    onPress={() => onChange(option.value)}>
                    <Text variant="smallLabel" color={option.value === value ? 'accentText' : 'textSecondary'} numberOfLines={1}>
                        {option.label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    track: {flexDirection: 'row', minHeight: TOUCH_TARGET, padding: TRACK_PADDING, borderRadius: RADIUS.pill, backgroundColor: colors.control},
    segment: {flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6, borderRadius: RADIUS.pill},
    selectedSegment: {backgroundColor: colors.accent},
}));
