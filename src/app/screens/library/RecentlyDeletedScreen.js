import {Trash2} from 'lucide-react-native';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {getDaysUntilPurge} from 'core/program/retention';
import {Button, Card, ConfirmSheet, Header, IconButton, ListRow, Screen, ScrollContent, StateView, Thumbnail} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

function DeletedProgramRow({summary, onPurge}) {
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const {id, name} = summary;

    async function restoreProgram() {
        await programStore.restoreDeletedProgram(id);
        showToast(t('deleted.restored', {name}));
    }

    return (
        <Card>
            <ListRow
                title={name}
                titleVariant="label"
                subtitle={t('deleted.daysLeft', {count: getDaysUntilPurge(summary.deletedAt, Date.now())})}
                leading={<Thumbnail uri={summary.thumbnailUri} kind={summary.kind} style={styles.thumbnail} />}
                trailing={
                    <View style={styles.actions}>
                        <Button
                            size="small"
                            variant="secondary"
                            label={t('deleted.restore')}
                            aria-label={t('deleted.restoreProgram', {name})}
                            onPress={() => runStorageAction(restoreProgram)}
                        />
                        <IconButton icon={Trash2} size={20} color="textSecondary" label={t('deleted.purgeProgram', {name})} onPress={onPurge} />
                    </View>
                }
            />
        </Card>
    );
}

/** Programs that were deleted in the last 30 days, on this device or through sync. */
export function RecentlyDeletedScreen() {
    const {t} = useTranslation('library');
    const {programStore} = useServices();
    const runStorageAction = useStorageAction();
    const summaries = useSyncExternalStore(programStore.subscribe, programStore.getDeletedSummaries);
    const purgeSheet = useSheetState();

    function purgeProgram() {
        purgeSheet.close();
        runStorageAction(() => programStore.purgeProgram(purgeSheet.value.id));
    }

    return (
        <Screen>
            <Header title={t('deleted.title')} subtitle={t('deleted.hint')} />
            <ScrollContent
                as={FlatList}
                data={summaries}
                renderItem={({item}) => <DeletedProgramRow summary={item} onPurge={() => purgeSheet.open(item)} />}
                ListEmptyComponent={<StateView icon={Trash2} title={t('deleted.emptyTitle')} message={t('deleted.emptyMessage')} />}
            />
            <ConfirmSheet
                isDestructive
                visible={purgeSheet.visible}
                title={t('deleted.purgeTitle', {name: purgeSheet.value?.name})}
                message={t('deleted.purgeMessage')}
                confirmLabel={t('deleted.purge')}
                onConfirm={purgeProgram}
                onClose={purgeSheet.close}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    thumbnail: {width: 56},
    actions: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -10},
});
