import {isToday} from 'date-fns/isToday';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CartridgeGrid, LoadingView} from 'app/components';
import {usePullToRefresh} from 'app/hooks/usePullToRefresh';
import {formatDateTime, formatTime} from 'app/i18n/format';
import {LoadFailureRow, LoadFailureView, StaleContentBanner} from '../LoadFailure';
import {ItemCartridge} from './ItemCartridge';

const renderCartridge = (item) => <ItemCartridge item={item} />;

// FlatList reports its end only once for each content length. The request stays due until items are added, so that it survives a refresh
// in progress and a page that holds only blocked authors. An empty list is always at its end.
function useEndlessScroll({query, items}) {
    const [countAtEnd, setCountAtEnd] = useState(0);
    if (countAtEnd !== 0 && countAtEnd !== items.length) {
        setCountAtEnd(0);
    }
    const {data, fetchNextPage} = query;
    const isPageDue = countAtEnd === items.length && query.hasNextPage && !query.isFetching && !query.isError;

    useEffect(() => {
        if (isPageDue) {
            fetchNextPage();
        }
    }, [data, fetchNextPage, isPageDue]);

    return {onEndReached: () => setCountAtEnd(items.length), onEndReachedThreshold: 1.5};
}

function ListBanner({list: {query, refresh}}) {
    const {t} = useTranslation('gallery');
    const time = isToday(query.dataUpdatedAt) ? formatTime(query.dataUpdatedAt) : formatDateTime(query.dataUpdatedAt);

    return <StaleContentBanner query={query} offlineMessage={t('offline.list', {time})} onRetry={refresh} />;
}

function ListFooter({query}) {
    const {t} = useTranslation('gallery');

    if (query.isFetchingNextPage) {
        return <LoadingView />;
    }
    return query.isFetchNextPageError && <LoadFailureRow message={t('loadFailure.nextPage')} onRetry={query.fetchNextPage} />;
}

function ListPlaceholder({query, emptyState}) {
    if (query.isPending) {
        return <LoadingView />;
    }
    return query.isLoadingError ? <LoadFailureView query={query} /> : !query.hasNextPage && emptyState;
}

/**
 * A list of items with endless scroll, pull to refresh, and its loading, offline and error states.
 * @param {object} props
 * @param {import('./useItemList').ItemList} props.list
 * @param {import('react').ReactElement} props.emptyState
 * @param {import('react').ReactElement} [props.header] Scrolls with the items.
 */
export function ItemGrid({list, emptyState, header}) {
    const insets = useSafeAreaInsets();
    const endlessScrollProps = useEndlessScroll(list);
    const refreshProps = usePullToRefresh(list.refresh);
    const {query, items} = list;

    return (
        <>
            {query.data && <ListBanner list={list} />}
            <CartridgeGrid
                testID="gallery-grid"
                items={items}
                renderCartridge={renderCartridge}
                contentContainerStyle={{paddingBottom: insets.bottom + 4}}
                ListHeaderComponent={header}
                ListEmptyComponent={<ListPlaceholder query={query} emptyState={emptyState} />}
                ListFooterComponent={<ListFooter query={query} />}
                {...endlessScrollProps}
                {...refreshProps}
            />
        </>
    );
}
