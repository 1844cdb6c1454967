import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {SaveOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Banner, ConfirmSheet} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';

/**
 * Shows a failed save. It delays leaving the screen until the text is saved, and asks first if that fails.
 * @param {{buffer: import('core/editing/SourceBuffer').SourceBuffer, saveStatus: import('core/editing/SourceBuffer').SaveStatus}} props
 */
export function SaveGuard({buffer, saveStatus}) {
    const {t} = useTranslation('editor');
    const navigation = useNavigation();
    const leaveSheet = useSheetState();

    usePreventRemove(saveStatus !== 'saved', async ({data: {action}}) => {
        if (await buffer.saveNow()) {
            navigation.dispatch(action);
        } else {
            leaveSheet.open(action);
        }
    });

    function leaveWithoutSaving() {
        leaveSheet.close();
        buffer.discardEdits();
        navigation.dispatch(leaveSheet.value);
    }

    return (
        <>
            {saveStatus === 'failed' && (
                <Banner
                    icon={SaveOff}
                    title={t('saveFailure.title')}
                    message={t('saveFailure.message')}
                    action={{label: t('common:retry'), onPress: buffer.saveNow}}
                />
            )}
            <ConfirmSheet
                isDestructive
                visible={leaveSheet.visible}
                title={t('leave.title')}
                message={t('leave.message')}
                cancelLabel={t('leave.stay')}
                confirmLabel={t('leave.confirm')}
                onConfirm={leaveWithoutSaving}
                onClose={leaveSheet.close}
            />
        </>
    );
}
