import {Cloud, CloudOff, Users} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, FieldError, ListRow, Switch} from 'app/components';
import {useProgramSummaries} from 'app/hooks/useProgramSummaries';
import {useSheetState} from 'app/hooks/useSheetState';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useSettings} from 'app/providers/SettingsProvider';
import {createStyleHook} from 'app/theme';
import {AccountSwitchSheet} from './AccountSwitchSheet';
import {describeRefusal, describeSyncError, describeSyncStatus} from './describeSyncStatus';
import {useSyncStatus} from './useSyncStatus';

function SyncProblem({status: {errorKind, refusedPrograms}}) {
    const {t} = useTranslation('sync');
    const styles = useStyles();
    const {syncEngine} = useServices();
    const refusal = refusedPrograms.length > 0 && describeRefusal(refusedPrograms, t);

    if (!errorKind && !refusal) {
        return null;
    }
    return (
        <View style={styles.problem}>
            <View style={styles.problemText}>
                <FieldError>{errorKind ? describeSyncError(errorKind, t) : `${refusal.title} ${refusal.message}`}</FieldError>
            </View>
            <Button variant="secondary" size="small" label={t('common:retry')} onPress={syncEngine.syncNow} />
        </View>
    );
}

/** The sync switch with the last sync time and any error, for a `ListCard` in Settings. */
export function SyncSettingsRow() {
    const {t} = useTranslation('sync');
    const styles = useStyles();
    const {syncEngine} = useServices();
    const {settings, updateSettings} = useSettings();
    const runStorageAction = useStorageAction();
    const status = useSyncStatus();
    const summaries = useProgramSummaries();
    const accountSheet = useSheetState();
    const foreignCount = syncEngine.listForeignPrograms().length;
    const setSyncEnabled = (syncEnabled) => runStorageAction(() => updateSettings({syncEnabled}));

    return (
        <>
            <ListRow
                icon={settings.syncEnabled ? Cloud : CloudOff}
                title={t('title')}
                subtitle={describeSyncStatus(status, summaries, t)}
                trailing={<Switch label={t('title')} value={settings.syncEnabled} onChange={setSyncEnabled} />}
            />
            <SyncProblem status={status} />
            {foreignCount > 0 && (
                <View style={styles.dividedRow}>
                    <ListRow
                        icon={Users}
                        title={t('accountSwitch.row', {count: foreignCount})}
                        subtitle={t('accountSwitch.rowHint')}
                        onPress={() => accountSheet.open()}
                    />
                </View>
            )}
            <AccountSwitchSheet visible={accountSheet.visible} onClose={accountSheet.close} />
        </>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    problem: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingBottom: 12},
    problemText: {flex: 1},
    dividedRow: {borderTopWidth: 1, borderTopColor: colors.outline},
}));
