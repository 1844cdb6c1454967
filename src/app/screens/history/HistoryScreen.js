import {TriangleAlert} from 'lucide-react-native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {convertPngToUri} from 'core/image/dataUri';
import {comparePrograms} from 'core/program/programDiff';
import {Card, Header, ListRow, LoadStateView, Screen, ScrollContent, Tag, Text, Thumbnail} from 'app/components';
import {useAsyncResult} from 'app/hooks/useAsyncResult';
import {useProgramSummary} from 'app/hooks/useProgramSummaries';
import {useSheetState} from 'app/hooks/useSheetState';
import {joinParts, listDiffParts} from 'app/i18n/describeProgramDiff';
import {formatDateTime} from 'app/i18n/format';
import {useServices} from 'app/providers/ServicesProvider';
import {RestoreSheet} from './RestoreSheet';

function VersionRow({version, previousVersion, isCurrent, onPress}) {
    const {t} = useTranslation('library');
    const {program, reason, savedAt} = version;
    const diffParts = useMemo(
        () => (previousVersion ? listDiffParts(comparePrograms(previousVersion.program, program), t) : []),
        [previousVersion, program, t],
    );
    const reasonText = t(`history.reason.${reason}`);

    return (
        <Card>
            <ListRow
                title={formatDateTime(savedAt)}
                titleVariant="label"
                subtitle={diffParts.length > 0 ? t('history.change', {reason: reasonText, parts: joinParts(diffParts, t)}) : reasonText}
                leading={<Thumbnail uri={convertPngToUri(program.thumbnail)} kind={program.kind} style={styles.thumbnail} />}
                trailing={isCurrent && <Tag color="success">{t('history.current')}</Tag>}
                onPress={isCurrent ? undefined : onPress}
            />
        </Card>
    );
}

/** The kept versions of a program, newest first, each with what changed since the one before. */
export function HistoryScreen({route, navigation}) {
    const {programId} = route.params;
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const summary = useProgramSummary(programId);
    const {value: versions, error, reload} = useAsyncResult(useCallback(() => programStore.listVersions(programId), [programId, programStore]));
    const restoreSheet = useSheetState();

    return (
        <Screen>
            <Header title={t('history.title')} subtitle={summary?.name} />
            {!versions && (
                <LoadStateView error={error} icon={TriangleAlert} title={t('history.errorTitle')} message={t('history.errorMessage')} onRetry={reload} />
            )}
            {versions && (
                <ScrollContent
                    as={FlatList}
                    data={versions}
                    keyExtractor={({generation}) => String(generation)}
                    renderItem={({item, index}) => (
                        <VersionRow version={item} previousVersion={versions[index + 1]} isCurrent={index === 0} onPress={() => restoreSheet.open(item)} />
                    )}
                    ListFooterComponent={
                        <Text variant="caption" color="textSecondary" align="center">
                            {t('history.hint')}
                        </Text>
                    }
                />
            )}
            {restoreSheet.value && (
                <RestoreSheet
                    version={restoreSheet.value}
                    currentProgram={versions[0].program}
                    visible={restoreSheet.visible}
                    onClose={restoreSheet.close}
                    onRestored={navigation.goBack}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    thumbnail: {width: 56},
});
