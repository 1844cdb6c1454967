import {Upload} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BottomBar, Button, FieldError, ProgressBar, Text} from 'app/components';

function UploadProgress({upload: {progress, cancel}}) {
    const {t} = useTranslation('gallery');
    const label = t(progress < 1 ? 'publish.uploading' : 'publish.finishing');

    return (
        <BottomBar>
            <View style={styles.status}>
                <Text variant="smallLabel">{label}</Text>
                <Text variant="caption" color="textSecondary">
                    {t('publish.percent', {percent: Math.round(progress * 100)})}
                </Text>
            </View>
            <ProgressBar label={label} progress={progress} />
            <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />
        </BottomBar>
    );
}

/**
 * The Publish button with the reason of the last failure, or the progress of the upload with Cancel.
 * @param {{upload: import('./useUpload').Upload, error: string | null}} props Other props go to the button.
 */
export function PublishBar({upload, error, ...buttonProps}) {
    if (upload.mutation.isPending) {
        return <UploadProgress upload={upload} />;
    }
    return (
        <BottomBar>
            {error && <FieldError>{error}</FieldError>}
            <Button icon={Upload} {...buttonProps} />
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    status: {flexDirection: 'row', justifyContent: 'space-between'},
});
