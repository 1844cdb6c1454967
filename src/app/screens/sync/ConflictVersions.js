import {Smartphone, Tablet} from 'lucide-react-native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {convertPngToUri} from 'core/image/dataUri';
import {comparePrograms} from 'core/program/programDiff';
import {Card, DiffCard, Text, Thumbnail} from 'app/components';
import {useIsLandscape} from 'app/hooks/useIsLandscape';
import {joinParts, listDiffParts} from 'app/i18n/describeProgramDiff';
import {formatDateTime} from 'app/i18n/format';
import {useTheme} from 'app/theme';

function VersionCard({icon: Icon, label, program, diff}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const isLandscape = useIsLandscape();
    const thumbnailUri = useMemo(() => convertPngToUri(program.thumbnail), [program.thumbnail]);

    return (
        <Card style={[styles.version, isLandscape && styles.landscapeVersion]}>
            <Thumbnail uri={thumbnailUri} kind={program.kind} style={[styles.thumbnail, isLandscape && styles.landscapeThumbnail]} />
            <View style={styles.details}>
                <View style={styles.device}>
                    <Icon color={colors.textPrimary} size={17} />
                    <Text variant="label" style={styles.deviceLabel}>
                        {label}
                    </Text>
                </View>
                {diff.isNameChanged && <Text variant="caption">{program.name}</Text>}
                {diff.isKindChanged && <Text variant="caption">{t(`kind.${program.kind}`)}</Text>}
                <Text variant="caption" color="textSecondary">
                    {formatDateTime(program.modifiedAt)}
                </Text>
            </View>
        </Card>
    );
}

/**
 * Both versions of a program side by side, and what differs between them.
 * @param {{conflict: import('infra/sync/ChangeMerger').Conflict}} props
 */
export function ConflictVersions({conflict: {local, remote}}) {
    const {t} = useTranslation('sync');
    const diff = useMemo(() => comparePrograms(local, remote.fields), [local, remote]);
    const diffSides = {removed: {label: t('conflict.thisSide'), color: 'successSurface'}, added: {label: t('conflict.otherSide'), color: 'highlightSurface'}};

    return (
        <>
            <View style={styles.versions}>
                <VersionCard icon={Smartphone} label={t('conflict.thisDevice')} program={local} diff={diff} />
                <VersionCard icon={Tablet} label={t('conflict.otherDevice')} program={remote.fields} diff={diff} />
            </View>
            <DiffCard summary={t('conflict.differences', {parts: joinParts(listDiffParts(diff, t), t)})} lines={diff.lines} sides={diffSides} />
        </>
    );
}

const styles = StyleSheet.create({
    versions: {flexDirection: 'row', gap: 12},
    // The details are above the thumbnail, so that with large text the sheet's footer does not cut off the date.
    version: {flex: 1, flexDirection: 'column-reverse', padding: 6},
    landscapeVersion: {flexDirection: 'row', alignItems: 'center', gap: 6},
    thumbnail: {borderRadius: 10},
    landscapeThumbnail: {width: 90},
    details: {flexShrink: 1, gap: 2, paddingHorizontal: 4, paddingVertical: 6},
    device: {flexDirection: 'row', alignItems: 'center', gap: 6},
    deviceLabel: {flexShrink: 1},
});
