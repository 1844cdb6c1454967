import {SaveOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Banner, LeaveGuard} from 'app/components';

/**
 * Shows a failed save. It delays leaving the screen until the text is saved, and asks first if that fails.
 * @param {{buffer: import('core/editing/SourceBuffer').SourceBuffer, saveStatus: import('core/editing/SourceBuffer').SaveStatus}} props
 */
export function SaveGuard({buffer, saveStatus}) {
    const {t} = useTranslation('editor');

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
            <LeaveGuard
                hasChanges={saveStatus !== 'saved'}
                saveChanges={buffer.saveNow}
                title={t('leave.title')}
                message={t('leave.message')}
                cancelLabel={t('leave.stay')}
                confirmLabel={t('leave.confirm')}
                onDiscard={() => buffer.discardEdits()}
            />
        </>
    );
}
