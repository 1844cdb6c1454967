import {Globe, Upload} from 'lucide-react-native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Header, Screen, StateView} from 'app/components';
import {useUser} from 'app/hooks/useUser';
import {useServices} from 'app/providers/ServicesProvider';
import {ItemGrid} from './ItemGrid';
import {useItemList} from './useItemList';

function OwnItems({userId, navigation}) {
    const {t} = useTranslation('gallery');
    const {galleryQueries} = useServices();
    const list = useItemList(useMemo(() => galleryQueries.buildOwnItemsQuery(userId), [galleryQueries, userId]));
    const emptyState = (
        <StateView icon={Globe} title={t('author.emptyTitle')} message={t('author.ownEmptyMessage')}>
            <Button icon={Upload} label={t('publish.action')} onPress={() => navigation.navigate('Publish')} />
        </StateView>
    );

    return (
        <Screen>
            <Header title={t('account:ownItems')} />
            <ItemGrid list={list} emptyState={emptyState} />
        </Screen>
    );
}

function AuthorItems({handle}) {
    const {t} = useTranslation('gallery');
    const {galleryQueries} = useServices();
    const list = useItemList(useMemo(() => galleryQueries.buildSearchQuery({author: handle}), [galleryQueries, handle]));

    return (
        <Screen>
            <Header title={`@${handle}`} />
            <ItemGrid list={list} emptyState={<StateView icon={Globe} title={t('author.emptyTitle')} message={t('author.emptyMessage', {handle})} />} />
        </Screen>
    );
}

/** The items of the author `route.params.handle`. For the signed-in user this is My published, which includes hidden items. */
export function AuthorScreen({navigation, route}) {
    const {handle} = route.params;
    const user = useUser();

    return user?.handle === handle ? <OwnItems userId={user.id} navigation={navigation} /> : <AuthorItems handle={handle} />;
}
