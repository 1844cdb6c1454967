import {View} from 'react-native';
import {getAssetType} from 'core/assets/assetEntries';
import {measureDiskSpace} from 'core/assets/diskSpace';
import {MAX_DISK_BYTES} from 'core/program/limits';
import {formatSize} from 'app/i18n/format';
import {createStyleHook, RADIUS, useTheme} from 'app/theme';

const SYNTAX_COLOR_NAMES = {font: 'string', palettes: 'number', characters: 'keyword', map: 'function', sound: 'label', custom: 'comment'};

/**
 * @param {import('core/program/dataDisk').DataDisk} dataDisk
 * @param {import('i18next').TFunction} t For the `tools` namespace.
 * @returns {string} For example "7.2 KB of 36 KB".
 */
export function describeDiskUsage(dataDisk, t) {
    return t('space.usage', {used: formatSize(measureDiskSpace(dataDisk).usedBytes), capacity: formatSize(MAX_DISK_BYTES)});
}

/**
 * A segment for each entry, coloured by its type, on a bar that stands for the whole disk. Decorative: show the figures beside it.
 * @param {{dataDisk: import('core/program/dataDisk').DataDisk}} props
 */
export function DiskUsageBar({dataDisk}) {
    const styles = useStyles();
    const {syntax} = useTheme();

    return (
        <View aria-hidden style={styles.bar}>
            {dataDisk.map((entry) => (
                <View
                    key={entry.index}
                    style={[styles.segment, {flex: entry.bytes.length, backgroundColor: syntax[SYNTAX_COLOR_NAMES[getAssetType(entry)]]}]}
                />
            ))}
            <View style={{flex: measureDiskSpace(dataDisk).freeDiskBytes}} />
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    bar: {flexDirection: 'row', gap: 2, height: 10, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.control},
    segment: {minWidth: 6},
}));
