import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {accountDeletionSchema} from 'core/account/accountForms';
import {unlinkRemovedItems} from 'infra/gallery/unlinkRemovedItems';
import {ConfirmButtons, FieldError, Sheet} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';
import {PasswordField} from './AccountFields';
import {useAccountForm} from './useAccountForm';

function DeleteAccountForm({onClose}) {
    const {t} = useTranslation('account');
    const navigation = useNavigation();
    const {session, galleryApi, programStore} = useServices();
    const {showToast} = useToast();
    const form = useAccountForm({
        schema: accountDeletionSchema,
        defaultValues: {password: ''},
        async onSubmit(confirmation) {
            await session.deleteAccount(confirmation);
            unlinkRemovedItems({galleryApi, programStore});
            navigation.popTo('Settings');
            showToast(t('deleteAccount.done'));
        },
    });

    return (
        <>
            <PasswordField control={form.control} enterKeyHint="done" />
            {form.formError && <FieldError>{form.formError}</FieldError>}
            <ConfirmButtons variant="destructive" label={t('deleteAccount.action')} isBusy={form.isSubmitting} onPress={form.submitForm} onCancel={onClose} />
        </>
    );
}

/**
 * Deletes the signed-in user's account after asking for the password, then returns to Settings.
 * @param {{handle: string, visible: boolean, onClose: () => void}} props
 */
export function DeleteAccountSheet({handle, visible, onClose}) {
    const {t} = useTranslation('account');

    return (
        <Sheet title={t('deleteAccount.title', {handle})} message={t('deleteAccount.message')} visible={visible} onClose={onClose}>
            <DeleteAccountForm onClose={onClose} />
        </Sheet>
    );
}
