import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatValue, formatVariableName, getVariableKey} from 'core/debugger/variables';
import {Button, Card, Sheet, Text} from 'app/components';
import {ArrayElements} from './ArrayElements';

/** @typedef {import('core/basic/runtime/inspection').VariableView} VariableView */

/**
 * One variable in full. It follows the running program, and keeps the value that it was opened with once the variable is gone.
 * @param {{visible: boolean, variable?: VariableView, variables: VariableView[], onClose: () => void}} props
 */
export function VariableSheet({visible, variable: openedVariable, variables, onClose}) {
    const {t} = useTranslation('debugger');
    if (!openedVariable) {
        return null;
    }
    const variable = variables.find((candidate) => getVariableKey(candidate) === getVariableKey(openedVariable)) ?? openedVariable;
    const type = variable.sizes ? 'array' : typeof variable.value;

    return (
        <Sheet
            visible={visible}
            title={formatVariableName(variable)}
            message={`${t(`variables.type.${type}`, {count: (variable.values ?? variable.value).length})} ${t(`variables.scopeHint.${variable.scope}`)}`}
            isScrollable={type !== 'array'}
            footer={<Button variant="secondary" label={t('common:close')} onPress={onClose} />}
            onClose={onClose}>
            {type === 'array' ? (
                <ArrayElements array={variable} />
            ) : (
                <Card style={styles.valueCard}>
                    <Text selectable variant="codeBold">
                        {formatValue(variable.value)}
                    </Text>
                </Card>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    valueCard: {padding: 14},
});
