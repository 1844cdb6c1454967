import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_FIELD_LENGTHS, REPORT_REASONS, reportSchema} from 'core/gallery/galleryForms';
import {RETRY_WITHOUT_TOKEN} from 'infra/gallery/createGalleryServices';
import {Chip, ConfirmSheet, FieldError, FormField} from 'app/components';
import {describeApiError} from 'app/i18n/describeApiError';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

function ReasonField({control}) {
    const {t} = useTranslation('gallery');
    const {field, fieldState} = useController({control, name: 'reason'});

    return (
        <>
            <View role="radiogroup" aria-label={t('report.title')} style={styles.reasons}>
                {REPORT_REASONS.map((reason) => (
                    <Chip key={reason} label={t(`report.reason.${reason}`)} isSelected={reason === field.value} onPress={() => field.onChange(reason)} />
                ))}
            </View>
            {fieldState.error && <FieldError>{t(`fieldError.${fieldState.error.message}`)}</FieldError>}
        </>
    );
}

/**
 * Reports an item to the gallery's operator. It needs no account, and keeps what was typed if it is closed.
 * @param {{itemId: string, visible: boolean, onClose: () => void}} props
 */
export function ReportSheet({itemId, visible, onClose}) {
    const {t} = useTranslation('gallery');
    const {galleryApi} = useServices();
    const {showToast} = useToast();
    const form = useForm({resolver: zodResolver(reportSchema), defaultValues: {reason: null, details: ''}});
    const report = useMutation({
        ...RETRY_WITHOUT_TOKEN,
        mutationFn: (values) => galleryApi.reportItem(itemId, values),
        onSuccess() {
            form.reset();
            onClose();
            showToast(t('report.done'));
        },
    });

    return (
        <ConfirmSheet
            title={t('report.title')}
            message={t('report.message')}
            confirmLabel={t('report.send')}
            isBusy={report.isPending}
            visible={visible}
            onConfirm={form.handleSubmit((values) => report.mutate(values))}
            onClose={onClose}>
            <ReasonField control={form.control} />
            <FormField
                multiline
                control={form.control}
                name="details"
                label={t('report.details')}
                inputStyle={styles.details}
                describeError={(errorCode) => t(`fieldError.${errorCode}`, {maxLength: MAX_FIELD_LENGTHS.reportDetails})}
            />
            {report.isError && <FieldError>{describeApiError(report.error, t)}</FieldError>}
        </ConfirmSheet>
    );
}

const styles = StyleSheet.create({
    reasons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    details: {height: 88},
});
