import {Minus, Plus} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from 'core/settings/settings';
import {IconButton, Text} from 'app/components';
import {createStyleHook, RADIUS} from 'app/theme';

/**
 * Changes the editor's font size by one point a tap.
 * @param {{value: number, onChange: (fontSize: number) => void}} props
 */
export function FontSizeStepper({value, onChange}) {
    const {t} = useTranslation('settings');
    const styles = useStyles();

    return (
        <View style={styles.stepper}>
            <IconButton icon={Minus} size={16} label={t('smallerFont')} disabled={value <= MIN_FONT_SIZE} onPress={() => onChange(value - 1)} />
            <Text aria-live="polite" variant="smallLabel" align="center" style={styles.value}>
                {value}
            </Text>
            <IconButton icon={Plus} size={16} label={t('largerFont')} disabled={value >= MAX_FONT_SIZE} onPress={() => onChange(value + 1)} />
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    stepper: {flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor: colors.control},
    value: {minWidth: 20},
}));
