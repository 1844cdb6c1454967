import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {measureDiskSpace} from 'core/assets/diskSpace';
import {ListCard, SectionLabel, Text} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {formatSize} from 'app/i18n/format';
import {describeDiskUsage, DiskUsageBar} from './DiskUsageBar';
import {EntryRow} from './entries/EntryRow';
import {EntrySheets} from './entries/EntrySheets';
import {useEntryPlayer} from './entries/useEntryPlayer';
import {RowMenuButton} from './RowMenuButton';

function FreeSpace({dataDisk}) {
    const {t} = useTranslation('tools');
    const {freeRomBytes, freeDiskBytes} = measureDiskSpace(dataDisk);
    const exceedsRom = freeRomBytes < 0;

    return (
        <View style={styles.space}>
            <DiskUsageBar dataDisk={dataDisk} />
            <View style={styles.figures}>
                <Text variant="caption" color={exceedsRom ? 'warning' : 'textSecondary'}>
                    {t(exceedsRom ? 'space.overRom' : 'space.freeRom', {size: formatSize(Math.abs(freeRomBytes))})}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {t('space.freeDisk', {size: formatSize(freeDiskBytes)})}
                </Text>
            </View>
            {exceedsRom && <Text variant="caption">{t('space.romHint')}</Text>}
        </View>
    );
}

function EmptyDisk() {
    const {t} = useTranslation('tools');

    return (
        <View style={styles.empty}>
            <Text variant="heading">{t('data.emptyTitle')}</Text>
            <Text color="textSecondary" align="center">
                {t('data.emptyMessage')}
            </Text>
        </View>
    );
}

/**
 * A program's entries, each with its menu, and the space that is left.
 * @param {{program: import('core/program/program').Program}} props
 */
export function DiskSection({program}) {
    const {t} = useTranslation('tools');
    const player = useEntryPlayer();
    const menu = useSheetState();
    const {dataDisk} = program;

    function openMenu(entry) {
        player.stopPlaying();
        menu.open(entry);
    }

    return (
        <>
            <SectionLabel detail={describeDiskUsage(dataDisk, t)}>{t('data.section')}</SectionLabel>
            <ListCard>
                {dataDisk.length === 0 && <EmptyDisk />}
                {dataDisk.map((entry) => (
                    <EntryRow
                        key={entry.index}
                        dataDisk={dataDisk}
                        entry={entry}
                        player={player}
                        trailing={<RowMenuButton label={t('entry.actionsFor', {index: entry.index})} onPress={() => openMenu(entry)} />}
                        onPress={() => openMenu(entry)}
                    />
                ))}
                <FreeSpace dataDisk={dataDisk} />
            </ListCard>
            {menu.value && <EntrySheets program={program} entry={menu.value} visible={menu.visible} onClose={menu.close} />}
        </>
    );
}

const styles = StyleSheet.create({
    space: {gap: 8, paddingHorizontal: 14, paddingTop: 14, paddingBottom: 10},
    figures: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
    empty: {alignItems: 'center', gap: 6, padding: 28},
});
