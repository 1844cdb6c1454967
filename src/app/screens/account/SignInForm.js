import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {registrationSchema, signInSchema} from 'core/account/accountForms';
import {Button, FieldError, Header, ScrollContent, SegmentedControl, Text, Wordmark} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {HandleField, PasswordField} from './AccountFields';
import {useAccountForm} from './useAccountForm';

/** @typedef {'publish' | 'like' | 'comment'} SignInReason */

const MODES = ['signIn', 'register'];

/**
 * The content of a `Screen` that signs in or creates an account.
 * @param {{reason?: SignInReason, onSignedIn?: () => void}} props `reason` is the action that the title names.
 */
export function SignInForm({reason, onSignedIn}) {
    const {t} = useTranslation('account');
    const {session} = useServices();
    const [expiredUser] = useState(session.getExpiredUser);
    const [mode, setMode] = useState('signIn');
    const isRegistering = mode === 'register';
    const form = useAccountForm({
        schema: isRegistering ? registrationSchema : signInSchema,
        defaultValues: {handle: expiredUser?.handle ?? '', password: ''},
        async onSubmit(credentials) {
            await (isRegistering ? session.register(credentials) : session.signIn(credentials));
            onSignedIn?.();
        },
    });

    function changeMode(nextMode) {
        setMode(nextMode);
        form.reset(undefined, {keepValues: true});
    }

    return (
        <>
            <Header leading="close" />
            <ScrollContent contentContainerStyle={styles.content}>
                <View style={styles.introduction}>
                    <Wordmark size={32} />
                    <Text role="heading" variant="title">
                        {t('title', {context: reason})}
                    </Text>
                    <Text color="textSecondary">{t(expiredUser ? 'expired' : 'introduction')}</Text>
                </View>
                <SegmentedControl options={MODES.map((value) => ({value, label: t(value)}))} value={mode} disabled={form.isSubmitting} onChange={changeMode} />
                <HandleField
                    control={form.control}
                    isNew={isRegistering}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <PasswordField control={form.control} isNew={isRegistering} enterKeyHint="go" onSubmitEditing={form.submitForm} />
                {form.formError && <FieldError>{form.formError}</FieldError>}
                <Button label={t(mode)} isBusy={form.isSubmitting} style={styles.submitButton} onPress={form.submitForm} />
            </ScrollContent>
        </>
    );
}

const styles = StyleSheet.create({
    content: {maxWidth: 480},
    introduction: {gap: 12, paddingTop: 12, paddingBottom: 8},
    submitButton: {marginTop: 4},
});
