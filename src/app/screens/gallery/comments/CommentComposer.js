import {SendHorizontal} from 'lucide-react-native';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {MAX_FIELD_LENGTHS} from 'core/gallery/galleryForms';
import {BottomBar, FieldError, FormField, IconButton} from 'app/components';
import {TOUCH_TARGET, useTheme} from 'app/theme';
import {DraftGuard} from '../DraftGuard';
import {useCommentForm} from './useCommentForm';

/**
 * The bar in which the user writes a comment.
 * @param {{itemId: string, isOffline: boolean, onPosted: () => void}} props
 */
export function CommentComposer({itemId, isOffline, onPosted, style}) {
    const {t} = useTranslation('gallery');
    const {colors} = useTheme();
    const {control, submitForm, isSubmitting, formError} = useCommentForm({itemId, onPosted});
    const hasDraft = useWatch({control, name: 'body'}).trim() !== '';

    return (
        <BottomBar style={style}>
            {formError && <FieldError>{formError}</FieldError>}
            <View style={styles.row}>
                <FormField
                    multiline
                    control={control}
                    name="body"
                    aria-label={t('comments.placeholder')}
                    placeholder={t(isOffline ? 'offline.comment' : 'comments.placeholder')}
                    readOnly={isOffline || isSubmitting}
                    style={styles.field}
                    inputStyle={hasDraft ? styles.growingInput : styles.emptyInput}
                    describeError={(errorCode) => t(`fieldError.${errorCode}`, {maxLength: MAX_FIELD_LENGTHS.comment})}
                />
                {isSubmitting ? (
                    <ActivityIndicator aria-label={t('comments.sending')} color={colors.accent} style={styles.spinner} />
                ) : (
                    <IconButton
                        icon={SendHorizontal}
                        color={hasDraft ? 'accent' : 'textPrimary'}
                        label={t('comments.send')}
                        disabled={isOffline || !hasDraft}
                        onPress={submitForm}
                    />
                )}
            </View>
            <DraftGuard hasDraft={hasDraft} title={t('comments.discardTitle')} message={t('comments.discardMessage')} />
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 4, marginRight: -8},
    field: {flex: 1},
    emptyInput: {height: TOUCH_TARGET, paddingBottom: 0},
    growingInput: {maxHeight: 104},
    spinner: {width: TOUCH_TARGET, height: TOUCH_TARGET},
});
