import {useNavigation} from '@react-navigation/native';
import {UserRound} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Avatar, Button, ListRow} from 'app/components';
import {useStorageAction} from 'app/hooks/useStorageAction';
import {useUser} from 'app/hooks/useUser';
import {useServices} from 'app/providers/ServicesProvider';
import {useToast} from 'app/providers/ToastProvider';

/** The row of Settings that signs in, or shows the user and signs out. */
export function AccountSettingsRow() {
    const {t} = useTranslation('account');
    const navigation = useNavigation();
    const {session} = useServices();
    const {showToast} = useToast();
    const runStorageAction = useStorageAction();
    const user = useUser();

    async function signOut() {
        await session.signOut();
        showToast(t('signedOut'));
    }

    if (!user) {
        return <ListRow icon={UserRound} title={t('signIn')} subtitle={t('signInHint')} onPress={() => navigation.navigate('SignIn')} />;
    }
    return (
        <ListRow
            leading={<Avatar handle={user.handle} />}
            title={`@${user.handle}`}
            titleVariant="label"
            subtitle={t('manageHint')}
            trailing={<Button variant="link" size="small" label={t('signOut')} onPress={() => runStorageAction(signOut)} />}
            onPress={() => navigation.navigate('Account')}
        />
    );
}
