import {ChevronDown} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatValue, formatVariableName, hasValueChanged} from 'core/debugger/variables';
import {Card, Text, Touchable} from 'app/components';
import {useTheme} from 'app/theme';
import {CardBar} from '../CardBar';
import {RowList} from '../RowList';
import {VALUE_ROW_HEIGHT, ValueRow} from './ValueRow';

/** @typedef {import('core/basic/runtime/inspection').VariableView} VariableView */

/**
 * All variables, with the scope of each.
 * @param {{variables: VariableView[], previousVariables: VariableView[], onSelect: (variable: VariableView) => void, onClose: () => void}} props
 */
export function VariableList({variables, previousVariables, onSelect, onClose}) {
    const {t} = useTranslation('debugger');
    const {colors} = useTheme();

    function renderVariable(index) {
        const variable = variables[index];
        return (
            <ValueRow
                name={formatVariableName(variable)}
                detail={t(`variables.scope.${variable.scope}`)}
                value={variable.sizes ? '…' : formatValue(variable.value)}
                hasChanged={hasValueChanged(variable, previousVariables)}
                onPress={() => onSelect(variable)}
            />
        );
    }

    return (
        <Card role="group" aria-label={t('variables.title')} style={styles.card}>
            <Touchable aria-label={t('variables.hideAll')} onPress={onClose}>
                <CardBar>
                    <Text variant="smallLabel">{t('variables.count', {count: variables.length})}</Text>
                    <ChevronDown color={colors.textSecondary} size={18} />
                </CardBar>
            </Touchable>
            <RowList rowCount={variables.length} rowHeight={VALUE_ROW_HEIGHT} renderRow={renderVariable} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {flex: 1},
});
