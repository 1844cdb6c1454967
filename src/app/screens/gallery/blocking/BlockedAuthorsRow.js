import {useNavigation} from '@react-navigation/native';
import {UserRoundX} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ListRow} from 'app/components';
import {useBlockedAuthors} from './useBlockedAuthors';

/** The row of Settings that leads to the blocked authors. */
export function BlockedAuthorsRow() {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const count = useBlockedAuthors().blockedAuthors.length;

    return <ListRow icon={UserRoundX} title={t('blocking.title')} value={t('blocking.count', {count})} onPress={() => navigation.navigate('BlockedAuthors')} />;
}
