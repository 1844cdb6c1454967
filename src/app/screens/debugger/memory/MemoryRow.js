import {memo} from 'react';
import {View} from 'react-native';
import {formatAddress, formatHex} from 'core/debugger/memoryMap';
import {Text} from 'app/components';
import {createStyleHook} from 'app/theme';

// The columns have no room for larger text. The bar under the list repeats the selected byte at the system's text size.
function ByteRow({address, hexBytes, changeMask, selectedColumn, label, onSelectAddress}) {
    const styles = useStyles();

    return (
        <View style={styles.row}>
            <Text variant="code" color="textSecondary" allowFontScaling={false}>
                {formatHex(address, 4)}
            </Text>
            <View style={styles.bytes}>
                {hexBytes.split(' ').map((digits, column) => (
                    <Text
                        key={column}
                        role="button"
                        aria-label={`${formatAddress(address + column)} ${digits}`}
                        variant={changeMask & (1 << column) ? 'codeBold' : 'code'}
                        color={digits === '00' ? 'textSecondary' : 'textPrimary'}
                        align="center"
                        allowFontScaling={false}
                        style={[styles.byte, (changeMask & (1 << column)) !== 0 && styles.changedByte, column === selectedColumn && styles.selectedByte]}
                        onPress={() => onSelectAddress(address + column)}>
                        {digits}
                    </Text>
                ))}
            </View>
            {label !== null && (
                <Text variant="footnote" color="textSecondary" numberOfLines={1} allowFontScaling={false} style={styles.label}>
                    {label}
                </Text>
            )}
        </View>
    );
}

/**
 * A row of the hex view. Its props are primitives, so that a refresh renders only the rows that have changed.
 * `hexBytes` is separated by spaces, `changeMask` has a bit for each column, and a null `label` leaves that column out.
 * @type {import('react').ComponentType<{address: number, hexBytes: string, changeMask: number, selectedColumn: number | null,
 *     label: string | null, onSelectAddress: (address: number) => void}>}
 */
export const MemoryRow = memo(ByteRow);

const useStyles = createStyleHook(({colors}) => ({
    row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 14, paddingRight: 8},
    bytes: {flex: 1, flexDirection: 'row', gap: 1},
    byte: {flex: 1, overflow: 'hidden', borderRadius: 5, borderWidth: 1, borderColor: 'transparent'},
    changedByte: {color: colors.warning, backgroundColor: colors.warningSurface},
    selectedByte: {borderColor: colors.accent},
    label: {width: 88},
}));
