import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isMainEntry} from 'core/assets/assetEntries';
import {EntryIndex} from 'core/machine/Rom';
import {Checkbox, Text} from 'app/components';
import {describeEntry} from '../entries/describeEntry';
import {EntryTile} from '../entries/EntryTile';
import {describePlacement} from './describePlacement';

function describeAddition(entry, placement, t) {
    // Palettes that the source does not use are not added, so they are not counted.
    if (entry.index === EntryIndex.PALETTES && placement?.newIndices) {
        return t('entry.content.palettes', {count: placement.newIndices.size});
    }
    const {title, content} = describeEntry(entry, t);
    return isMainEntry(entry) ? content : title;
}

/**
 * An entry that can be added, with the numbers that it would get. The whole row is its check box.
 * @param {object} props
 * @param {object[]} props.dataDisk The source's disk.
 * @param {object} props.entry
 * @param {import('core/assets/merge/planMerge').Placement} [props.placement] Absent while the entry is not selected.
 * @param {(isSelected: boolean) => void} props.onChange
 */
export function PlacementRow({dataDisk, entry, placement, onChange}) {
    const {t} = useTranslation('tools');
    const heading = describeAddition(entry, placement, t);
    const destination = describePlacement(placement, t);

    return (
        <Checkbox label={`${heading}. ${destination}`} value={Boolean(placement)} style={styles.row} onChange={onChange}>
            <View style={styles.texts}>
                <Text variant="label" numberOfLines={2}>
                    {heading}
                </Text>
                <Text variant="caption" color={placement?.newEntryIndex === null ? 'error' : 'textSecondary'}>
                    {destination}
                </Text>
            </View>
            <EntryTile dataDisk={dataDisk} entry={entry} />
        </Checkbox>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row-reverse', paddingHorizontal: 14, paddingVertical: 10},
    texts: {flex: 1},
});
