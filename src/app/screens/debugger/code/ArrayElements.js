import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findElementIndex, formatElementName, formatValue} from 'core/debugger/variables';
import {Card, SearchField} from 'app/components';
import {createStyleHook} from 'app/theme';
import {RowList} from '../RowList';
import {VALUE_ROW_HEIGHT, ValueRow} from './ValueRow';

const MAX_VISIBLE_ROW_COUNT = 8.5;

/**
 * The elements of an array, with a field that jumps to an index.
 * @param {{array: import('core/basic/runtime/inspection').VariableView}} props
 */
export function ArrayElements({array}) {
    const {t} = useTranslation('debugger');
    const styles = useStyles();
    const [indexText, setIndexText] = useState('');
    const targetIndex = findElementIndex(array, indexText);
    const target = useMemo(() => (targetIndex === null ? undefined : {index: targetIndex}), [targetIndex]);
    const elementCount = array.values.length;

    const renderElement = (index) => (
        <View style={[styles.row, index === targetIndex && styles.targetRow]}>
            <ValueRow name={formatElementName(array, index)} value={formatValue(array.values[index])} />
        </View>
    );

    return (
        <>
            {elementCount > MAX_VISIBLE_ROW_COUNT && (
                <SearchField
                    keyboardType="numbers-and-punctuation"
                    placeholder={t('variables.goToIndex')}
                    value={indexText}
                    error={
                        indexText.trim() !== '' && targetIndex === null ? t('variables.invalidIndex', {last: formatElementName(array, elementCount - 1)}) : null
                    }
                    onChangeText={setIndexText}
                />
            )}
            <Card style={[styles.list, {height: Math.min(elementCount, MAX_VISIBLE_ROW_COUNT) * VALUE_ROW_HEIGHT + 2}]}>
                <RowList rowCount={elementCount} rowHeight={VALUE_ROW_HEIGHT} target={target} renderRow={renderElement} />
            </Card>
        </>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    list: {flexShrink: 1},
    row: {flex: 1},
    targetRow: {backgroundColor: colors.highlightSurface},
}));
