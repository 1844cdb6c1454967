import {StyleSheet, View} from 'react-native';
import {ListCard, Text} from 'app/components';
import {RichText} from './RichText';

// A column's share of the width follows its longest cell, within these character counts.
const MIN_COLUMN_WEIGHT = 7;
const MAX_COLUMN_WEIGHT = 24;

function getColumnWeight(rows, columnIndex) {
    const cellLengths = rows.map((cells) => cells[columnIndex].reduce((length, {text}) => length + text.length, 0));
    return Math.min(Math.max(MIN_COLUMN_WEIGHT, ...cellLengths) + 1, MAX_COLUMN_WEIGHT);
}

/** @param {import('./Block').BlockProps} props */
export function Table({block: {header, rows}}) {
    const columnStyles = header.map((_, columnIndex) => ({flex: getColumnWeight(rows, columnIndex)}));

    return (
        <ListCard>
            <View style={styles.row}>
                {header.map((label, columnIndex) => (
                    <Text key={columnIndex} variant="smallLabel" color="textSecondary" style={columnStyles[columnIndex]}>
                        {label}
                    </Text>
                ))}
            </View>
            {rows.map((cells, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {cells.map((spans, columnIndex) => (
                        <RichText key={columnIndex} spans={spans} variant="caption" style={columnStyles[columnIndex]} />
                    ))}
                </View>
            ))}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: 10},
});
