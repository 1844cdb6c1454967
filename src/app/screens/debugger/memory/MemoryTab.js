import {Search} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {formatAddress, locateAddress, MEMORY_REGIONS, readMemoryRow, ROW_BYTE_COUNT} from 'core/debugger/memoryMap';
import {WORKING_RAM_START} from 'core/machine/registers';
import {Card, Chip, Text} from 'app/components';
import {CardBar} from '../CardBar';
import {ChipRow} from '../ChipRow';
import {RowList} from '../RowList';
import {describeLocation} from './describeLocation';
import {GoToAddressSheet} from './GoToAddressSheet';
import {MemoryRow} from './MemoryRow';

const ROW_HEIGHT = 28;
const MIN_WIDTH_WITH_LABELS = 325;
const NAMED_REGIONS = MEMORY_REGIONS.filter(({id}) => id !== 'reserved');

const getRowIndex = (address) => Math.floor(address / ROW_BYTE_COUNT);

/**
 * The address space in hexadecimal, above the name and value of the selected byte.
 * @param {object} props
 * @param {import('core/debugger/debugState').DebugState} props.state
 * @param {{width: number}} props.size
 * @param {{address: number, bytes: Uint8Array}[]} props.romEntries
 * @param {number} [props.address] The selected byte.
 * @param {(address: number) => void} props.onSelectAddress
 */
export function MemoryTab({state: {memory, previous}, size, romEntries, address = WORKING_RAM_START, onSelectAddress}) {
    const {t} = useTranslation('debugger');
    const hasLabels = size.width >= MIN_WIDTH_WITH_LABELS * useWindowDimensions().fontScale;
    const [target, setTarget] = useState({index: getRowIndex(address)});
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const location = locateAddress(address, romEntries);

    function goToAddress(newAddress) {
        onSelectAddress(newAddress);
        setTarget({index: getRowIndex(newAddress)});
    }

    const renderRow = (index) => (
        <MemoryRow
            address={index * ROW_BYTE_COUNT}
            {...readMemoryRow(memory, previous.memory, index)}
            selectedColumn={index === getRowIndex(address) ? address % ROW_BYTE_COUNT : null}
            label={hasLabels ? describeLocation(locateAddress(index * ROW_BYTE_COUNT, romEntries), t) : null}
            onSelectAddress={onSelectAddress}
        />
    );

    return (
        <>
            <ChipRow>
                <Chip icon={Search} label={t('memory.goTo.action')} onPress={() => setIsSheetOpen(true)} />
                {NAMED_REGIONS.map(({id, start}) => (
                    <Chip key={id} label={t(`memory.regions.${id}`)} isSelected={id === location.regionId} onPress={() => goToAddress(start)} />
                ))}
            </ChipRow>
            <Card style={styles.fill}>
                <RowList rowCount={memory.length / ROW_BYTE_COUNT} rowHeight={ROW_HEIGHT} target={target} targetAlignment="top" renderRow={renderRow} />
                <CardBar isFooter accessible testID="selected-byte">
                    <Text variant="codeBold">{formatAddress(address)}</Text>
                    <Text variant="footnote" color="textSecondary" numberOfLines={2} style={styles.fill}>
                        {[describeLocation(location, t), location.field && t(`memory.fields.${location.field}`)].filter(Boolean).join(' · ')}
                    </Text>
                    {memory[address] !== previous.memory[address] && (
                        <Text variant="footnote" color="warning">
                            {t('memory.previousValue', {value: previous.memory[address]})}
                        </Text>
                    )}
                    <Text variant="codeBold">{memory[address]}</Text>
                </CardBar>
            </Card>
            <GoToAddressSheet visible={isSheetOpen} onSelect={goToAddress} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
