import {CloudAlert, WifiOff} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, ScrollContent} from 'app/components';
import {useIsOnline} from 'app/hooks/useIsOnline';
import {useSheetState} from 'app/hooks/useSheetState';
import {describeApiError} from 'app/i18n/describeApiError';
import {DraftGuard} from 'app/screens/gallery/DraftGuard';
import {ChosenProgram} from './ChosenProgram';
import {ProgramPickerSheet} from './ProgramPicker';
import {PublishBar} from './PublishBar';
import {PublishFields} from './PublishFields';
import {usePublishForm} from './usePublishForm';

function ConnectionBanner({isOnline, published: {error, retry}}) {
    const {t} = useTranslation('gallery');

    if (!isOnline) {
        return <Banner icon={WifiOff} title={t('offline.title')} message={t('offline.publish')} style={styles.banner} />;
    }
    return error && <Banner icon={CloudAlert} message={describeApiError(error, t)} action={{label: t('common:retry'), onPress: retry}} style={styles.banner} />;
}

/**
 * @param {object} props
 * @param {import('infra/storage/ProgramSummaries').ProgramSummary} props.summary The program to publish.
 * @param {(programId: string) => void} props.onChangeProgram
 * @param {(result: {item: import('infra/gallery/createGalleryApi').ItemSummary, isUpdate: boolean}) => void} props.onPublished
 */
export function PublishForm({summary, onChangeProgram, onPublished}) {
    const {t} = useTranslation('gallery');
    const isOnline = useIsOnline();
    const form = usePublishForm(summary, onPublished);
    const pickerSheet = useSheetState();
    const isUploading = form.upload.mutation.isPending;

    return (
        <>
            <ConnectionBanner isOnline={isOnline} published={form.published} />
            <ScrollContent>
                <ChosenProgram summary={summary} publication={form.publication} disabled={isUploading} onChange={() => pickerSheet.open()} />
                <PublishFields control={form.control} disabled={isUploading} />
            </ScrollContent>
            <PublishBar
                label={t(form.isUpdate ? 'publish.update' : 'publish.action')}
                upload={form.upload}
                error={form.formError}
                disabled={!isOnline || !form.canSubmit}
                isBusy={!form.published.isKnown && !form.published.error}
                onPress={form.submitForm}
            />
            <ProgramPickerSheet visible={pickerSheet.visible} onPick={onChangeProgram} onClose={pickerSheet.close} />
            <DraftGuard hasDraft={form.hasDraft || isUploading} title={t('publish.discardTitle')} message={t('publish.discardMessage')} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: {marginBottom: 8},
});
