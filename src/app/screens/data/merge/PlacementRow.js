import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EntryIndex} from 'core/machine/Rom';
import {Checkbox, Text} from 'app/components';
import {describeEntry} from '../entries/describeEntry';
import {EntryTile} from '../entries/EntryTile';
import {describePlacement} from './describePlacement';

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
    const {title, content} = describeEntry(entry, t);
    const heading = entry.index === EntryIndex.CHARACTERS || entry.index === EntryIndex.PALETTES ? content : title;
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
