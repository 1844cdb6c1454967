import {useTranslation} from 'react-i18next';
import {passwordChangeSchema} from 'core/account/accountForms';
import {ConfirmButtons, FieldError, Sheet} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {PasswordField} from './AccountFields';
import {useAccountForm} from './useAccountForm';

function ChangePasswordForm({onClose}) {
    const {t} = useTranslation('account');
    const {session} = useServices();
    const {showToast} = useToast();
    const form = useAccountForm({
        schema: passwordChangeSchema,
        defaultValues: {password: '', newPassword: ''},
        async onSubmit({password, newPassword}) {
            await session.changePassword({currentPassword: password, newPassword});
            onClose();
            showToast(t('changePassword.done'));
        },
    });

    return (
        <>
            <PasswordField
                autoFocus
                control={form.control}
                label={t('changePassword.current')}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <PasswordField
                isNew
                control={form.control}
                name="newPassword"
                label={t('changePassword.new')}
                enterKeyHint="done"
                onSubmitEditing={form.submitForm}
            />
            {form.formError && <FieldError>{form.formError}</FieldError>}
            <ConfirmButtons label={t('common:save')} isBusy={form.isSubmitting} onPress={form.submitForm} onCancel={onClose} />
        </>
    );
}

/**
 * Changes the signed-in user's password.
 * @param {{visible: boolean, onClose: () => void}} props
 */
export function ChangePasswordSheet({visible, onClose}) {
    const {t} = useTranslation('account');

    return (
        <Sheet title={t('changePassword.title')} message={t('changePassword.message')} visible={visible} onClose={onClose}>
            <ChangePasswordForm onClose={onClose} />
        </Sheet>
    );
}
