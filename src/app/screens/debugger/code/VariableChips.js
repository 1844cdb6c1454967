import {List} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {formatValue, formatVariableName, getVariableKey, hasValueChanged} from 'core/debugger/variables';
import {CHIP_HEIGHT, Text, Touchable} from 'app/components';
import {createStyleHook, TOUCH_TARGET, useTheme} from 'app/theme';
import {ChipRow} from '../ChipRow';

const MAX_CHIP_COUNT = 10;
const HIT_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2;

/** @typedef {import('core/basic/runtime/inspection').VariableView} VariableView */

/**
 * The first few of `variables`, after a button that shows all of them.
 * @param {{variables: VariableView[], previousVariables: VariableView[], onSelect: (variable: VariableView) => void, onShowAll: () => void}} props
 */
export function VariableChips({variables, previousVariables, onSelect, onShowAll}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();
    const {colors} = useTheme();

    return (
        <ChipRow role="group" aria-label={t('variables.title')}>
            <Touchable aria-label={t('variables.showAll')} hitSlop={HIT_SLOP} style={styles.chip} onPress={onShowAll}>
                <List color={colors.textPrimary} size={18} />
            </Touchable>
            {variables.length === 0 && (
                <Text variant="caption" color="textSecondary" style={styles.emptyText}>
                    {t('variables.empty')}
                </Text>
            )}
            {variables.slice(0, MAX_CHIP_COUNT).map((variable) => (
                <Touchable key={getVariableKey(variable)} hitSlop={HIT_SLOP} style={styles.chip} onPress={() => onSelect(variable)}>
                    <Text variant="code" color="textSecondary">
                        {formatVariableName(variable)}
                    </Text>
                    <Text
                        variant="codeBold"
                        color={hasValueChanged(variable, previousVariables) ? 'warning' : 'textPrimary'}
                        numberOfLines={1}
                        style={styles.value}>
                        {variable.sizes ? '…' : formatValue(variable.value)}
                    </Text>
                </Touchable>
            ))}
        </ChipRow>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 11,
        borderRadius: 10,
        backgroundColor: colors.control,
    },
    value: {maxWidth: 140},
    emptyText: {alignSelf: 'center', marginLeft: 4},
}));
