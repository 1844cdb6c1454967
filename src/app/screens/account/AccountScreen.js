import {Globe, KeyRound, Trash2} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {Avatar, Header, ListCard, ListRow, Screen, ScrollContent} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {useUser} from 'app/hooks/useUser';
import {ChangePasswordSheet} from './ChangePasswordSheet';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {SignInForm} from './SignInForm';

function AccountOptions({user, navigation}) {
    const {t} = useTranslation('account');
    const passwordSheet = useSheetState();
    const deletionSheet = useSheetState();

    return (
        <>
            <Header title={t('account')} />
            <ScrollContent>
                <ListCard>
                    <ListRow leading={<Avatar handle={user.handle} />} title={`@${user.handle}`} titleVariant="label" subtitle={t('publicHandle')} />
                    <ListRow icon={Globe} title={t('ownItems')} onPress={() => navigation.navigate('GalleryAuthor', {handle: user.handle})} />
                    <ListRow icon={KeyRound} title={t('changePassword.title')} onPress={() => passwordSheet.open()} />
                </ListCard>
                <ListCard>
                    <ListRow isDestructive icon={Trash2} title={t('deleteAccount.action')} onPress={() => deletionSheet.open()} />
                </ListCard>
            </ScrollContent>
            <ChangePasswordSheet visible={passwordSheet.visible} onClose={passwordSheet.close} />
            <DeleteAccountSheet handle={user.handle} visible={deletionSheet.visible} onClose={deletionSheet.close} />
        </>
    );
}

/** The user's published items, Change password and Delete account. If the sign-in expires, it asks for a new one. */
export function AccountScreen({navigation}) {
    const user = useUser();

    return <Screen>{user ? <AccountOptions user={user} navigation={navigation} /> : <SignInForm />}</Screen>;
}
