import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {listVisibleRecords} from 'core/gallery/visibleRecords';
import {Button, LoadingView, ScrollContent, SectionLabel, Text} from 'app/components';
import {useSheetState} from 'app/hooks/useSheetState';
import {useServices} from 'app/providers/ServicesProvider';
import {useBlockedAuthors} from '../blocking/useBlockedAuthors';
import {LoadFailureRow} from '../LoadFailure';
import {CommentMenu} from './CommentMenu';
import {CommentRow} from './CommentRow';

function ListFooter({query, isEmpty}) {
    const {t} = useTranslation('gallery');

    if (query.isPending || query.isFetchingNextPage) {
        return <LoadingView label={t('comments.loading')} />;
    }
    if (query.isLoadingError || query.isFetchNextPageError) {
        return <LoadFailureRow message={t('comments.loadFailure')} onRetry={query.isLoadingError ? query.refetch : query.fetchNextPage} />;
    }
    if (query.hasNextPage) {
        return <Button variant="secondary" label={t('comments.showOlder')} onPress={() => query.fetchNextPage()} />;
    }
    return isEmpty && <Text color="textSecondary">{t('comments.empty')}</Text>;
}

/**
 * An item's comments, newest first, in a virtualised list with `children` above them. Other props go to `FlatList`.
 * @param {{summary: import('infra/gallery/createGalleryApi').ItemSummary, commentCount?: number, children: import('react').ReactNode}} props
 */
export function CommentList({summary, commentCount = 0, children, ...listProps}) {
    const {t} = useTranslation('gallery');
    const {galleryQueries} = useServices();
    const {blockedAuthors} = useBlockedAuthors();
    const query = useInfiniteQuery(galleryQueries.buildCommentsQuery(summary.id));
    const menu = useSheetState();
    const comments = listVisibleRecords(query.data?.pages.map((page) => page.comments) ?? [], blockedAuthors);

    return (
        <>
            <ScrollContent
                as={FlatList}
                data={comments}
                keyboardDismissMode="on-drag"
                renderItem={({item}) => <CommentRow comment={item} isByItemOwner={item.ownerId === summary.ownerId} onOpenMenu={menu.open} />}
                ListHeaderComponent={
                    <View style={styles.header}>
                        {children}
                        <SectionLabel>{t('comments.title', {count: commentCount})}</SectionLabel>
                    </View>
                }
                ListFooterComponent={<ListFooter query={query} isEmpty={comments.length === 0} />}
                {...listProps}
            />
            {menu.value && <CommentMenu comment={menu.value} itemOwnerId={summary.ownerId} visible={menu.visible} onClose={menu.close} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: {gap: 12},
});
