import {RefreshCw} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ConflictChoice} from 'core/sync/conflictChoice';
import {Banner, Button, ButtonRow, Sheet, Text} from 'app/components';
import {useIsLandscape} from 'app/hooks/useIsLandscape';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {RADIUS} from 'app/theme';
import {ConflictVersions} from './ConflictVersions';
import {useConflict} from './useConflict';

function ChoiceButtons({conflict}) {
    const {t} = useTranslation('sync');
    const {syncEngine} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const [pendingChoice, setPendingChoice] = useState(null);
    const isLandscape = useIsLandscape();

    async function submitChoice(choice) {
        setPendingChoice(choice);
        await runStorageAction(async () => {
            if (await syncEngine.resolveConflict(conflict, choice)) {
                showToast(t(`conflict.resolved.${choice}`));
            } else {
                showToast(t('conflict.changedAgain'), {tone: 'error'});
            }
        });
        setPendingChoice(null);
    }

    const renderButton = (choice, variant) => (
        <Button
            variant={variant}
            label={t(`conflict.choice.${choice}`)}
            isBusy={pendingChoice === choice}
            disabled={pendingChoice !== null}
            onPress={() => submitChoice(choice)}
        />
    );

    return (
        <View style={styles.choices}>
            {!isLandscape && renderButton(ConflictChoice.KEEP_BOTH, 'primary')}
            <ButtonRow>
                {renderButton(ConflictChoice.KEEP_THIS, 'secondary')}
                {renderButton(ConflictChoice.KEEP_OTHER, 'secondary')}
                {isLandscape && renderButton(ConflictChoice.KEEP_BOTH, 'primary')}
            </ButtonRow>
        </View>
    );
}

/**
 * The conflict dialog.
 * @param {object} props
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary} [props.summary] The program in conflict. Without it the sheet is closed.
 * @param {() => void} props.onClose Called when the user puts the decision off.
 */
export function ConflictSheet({summary, onClose}) {
    const {t} = useTranslation('sync');
    const {conflict, hasRemoteChanged} = useConflict(summary);

    if (conflict === null) {
        return null;
    }
    const {id, name} = conflict.local;
    // With the key, the next conflict slides in as a new sheet, so a double tap cannot decide it unseen.
    return (
        <Sheet key={id} visible={summary?.id === id} title={t('conflict.title', {name})} footer={<ChoiceButtons conflict={conflict} />} onClose={onClose}>
            {hasRemoteChanged && <Banner icon={RefreshCw} message={t('conflict.changedAgain')} style={styles.notice} />}
            <ConflictVersions conflict={conflict} />
            <View style={styles.noteRow}>
                <Text variant="caption" color="textSecondary" style={styles.note}>
                    {t('conflict.note')}
                </Text>
                <Button variant="link" size="small" label={t('conflict.later')} onPress={onClose} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choices: {gap: 8},
    notice: {borderRadius: RADIUS.control},
    noteRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
    note: {flex: 1},
});
