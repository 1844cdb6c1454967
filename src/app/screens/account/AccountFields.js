import {Eye, EyeOff} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ACCOUNT_LIMITS} from 'core/account/accountForms';
import {FormField, IconButton, Text} from 'app/components';

const PASSWORD_RULES = `minlength: ${ACCOUNT_LIMITS.minPasswordLength}; maxlength: ${ACCOUNT_LIMITS.maxPasswordLength};`;

function AccountField(fieldProps) {
    const {t} = useTranslation('account');
    const describeError = (errorCode) => t(`fieldError.${errorCode}`, ACCOUNT_LIMITS);

    return <FormField autoCapitalize="none" autoCorrect={false} describeError={describeError} {...fieldProps} />;
}

/**
 * The input for a handle. Other props go to `FormField`.
 * @param {{isNew: boolean}} props `isNew` tells password managers that an account is being created.
 */
export function HandleField({isNew, ...fieldProps}) {
    const {t} = useTranslation('account');

    return (
        <AccountField
            name="handle"
            label={t('handle')}
            hint={isNew && t('handleHint', ACCOUNT_LIMITS)}
            autoComplete={isNew ? 'username-new' : 'username'}
            textContentType="username"
            leading={
                <Text aria-hidden color="textSecondary">
                    @
                </Text>
            }
            {...fieldProps}
        />
    );
}

/**
 * The input for a password, with a button that reveals it. Other props go to `FormField`.
 * @param {{isNew?: boolean}} props `isNew` lets password managers suggest a password.
 */
export function PasswordField({isNew = false, ...fieldProps}) {
    const {t} = useTranslation('account');
    const [isRevealed, setIsRevealed] = useState(false);

    return (
        <AccountField
            name="password"
            label={t('password')}
            hint={isNew && t('passwordHint', ACCOUNT_LIMITS)}
            secureTextEntry={!isRevealed}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            passwordRules={PASSWORD_RULES}
            trailing={
                <IconButton
                    icon={isRevealed ? EyeOff : Eye}
                    size={20}
                    color="textSecondary"
                    label={t(isRevealed ? 'hidePassword' : 'showPassword')}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            }
            {...fieldProps}
        />
    );
}
