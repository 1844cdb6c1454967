import {useQuery} from '@tanstack/react-query';
import {Ghost, UserRoundX} from 'lucide-react-native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiErrorKind} from 'infra/api/ApiError';
import {Button, Header, LoadingView, Screen, ScrollContent, StateView} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useBlockedAuthors} from '../blocking/useBlockedAuthors';
import {LoadFailureView} from '../LoadFailure';
import {ItemDetail} from './ItemDetail';

function RemovedState({itemId, navigation}) {
    const {t} = useTranslation('gallery');
    const {galleryCache} = useServices();

    useEffect(() => galleryCache.removeListedItem(itemId), [galleryCache, itemId]);

    return (
        <StateView icon={Ghost} title={t('removed.title')} message={t('removed.message')}>
            <Button label={t('removed.action')} onPress={() => navigation.popTo('Gallery')} />
        </StateView>
    );
}

function BlockedState({author}) {
    const {t} = useTranslation('gallery');
    const {unblockAuthor} = useBlockedAuthors();

    return (
        <StateView icon={UserRoundX} title={t('blocking.stateTitle')} message={t('blocking.stateMessage', {handle: author.handle})}>
            <Button variant="secondary" label={t('blocking.unblock')} onPress={() => unblockAuthor(author)} />
        </StateView>
    );
}

function StateScreen({children}) {
    return (
        <Screen>
            <Header />
            <ScrollContent>{children}</ScrollContent>
        </Screen>
    );
}

function GalleryItem({itemId, navigation}) {
    const {galleryQueries, galleryCache} = useServices();
    const {blockedAuthors} = useBlockedAuthors();
    const itemQuery = useQuery(galleryQueries.buildItemQuery(itemId));
    const [listedSummary] = useState(() => galleryCache.findSummary(itemId));
    const summary = itemQuery.data ?? listedSummary;
    const blockedAuthor = blockedAuthors.find(({id}) => id === summary?.ownerId);

    if (itemQuery.error?.kind === ApiErrorKind.NOT_FOUND) {
        return (
            <StateScreen>
                <RemovedState itemId={itemId} navigation={navigation} />
            </StateScreen>
        );
    }
    if (blockedAuthor) {
        return (
            <StateScreen>
                <BlockedState author={blockedAuthor} />
            </StateScreen>
        );
    }
    if (!summary) {
        return <StateScreen>{itemQuery.isError ? <LoadFailureView query={itemQuery} /> : <LoadingView />}</StateScreen>;
    }
    return <ItemDetail summary={summary} itemQuery={itemQuery} />;
}

/** The detail of the item `route.params.itemId`. What a list already holds of the item appears at once, also offline. */
export function GalleryItemScreen({navigation, route}) {
    const {itemId} = route.params;

    return <GalleryItem key={itemId} itemId={itemId} navigation={navigation} />;
}
