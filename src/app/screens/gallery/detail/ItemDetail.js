import {EyeOff} from 'lucide-react-native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner, Screen, Thumbnail} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {RADIUS} from 'app/theme';
import {CommentComposer} from '../comments/CommentComposer';
import {CommentList} from '../comments/CommentList';
import {StaleContentBanner} from '../LoadFailure';
import {useIsOffline} from '../useIsOffline';
import {useScreenshot} from '../useScreenshot';
import {ItemActions} from './ItemActions';
import {ItemDescription} from './ItemDescription';
import {ItemHeader} from './ItemHeader';
import {ItemTitle} from './ItemTitle';
import {PackContents} from './PackContents';

const MIN_TWO_COLUMN_WIDTH = 640;
const MAX_DETAIL_WIDTH = 880;

// How much of the content above the comments stays visible after scrolling to a new one.
const SCROLL_MARGIN = 120;

// The description loads later than the summary, so it comes after the buttons and does not move them.
function Overview({summary, item, isOffline}) {
    const {t} = useTranslation('gallery');
    const screenshot = useScreenshot(summary);
    const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;

    return (
        <View style={hasTwoColumns ? styles.columns : styles.stack}>
            <View style={hasTwoColumns && styles.screenshotColumn}>
                <Thumbnail {...screenshot} kind={summary.kind} label={t('screenshot', {title: summary.title})} style={styles.screenshot} />
            </View>
            <View style={[styles.stack, hasTwoColumns && styles.textColumn]}>
                <ItemTitle summary={summary} isLikeDisabled={isOffline || !item} />
                <ItemActions itemId={summary.id} disabled={isOffline && !item} />
                {item && <ItemDescription item={item} />}
            </View>
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('infra/gallery/createGalleryApi').ItemSummary} props.summary The whole item once `itemQuery` has it.
 * @param {import('@tanstack/react-query').UseQueryResult} props.itemQuery
 */
export function ItemDetail({summary, itemQuery}) {
    const {t} = useTranslation('gallery');
    const {galleryCache} = useServices();
    const isOffline = useIsOffline(itemQuery);
    const listRef = useRef(null);
    const commentsOffsetRef = useRef(0);
    const item = itemQuery.data;

    function storeCommentsOffset({nativeEvent}) {
        commentsOffsetRef.current = nativeEvent.layout.height - SCROLL_MARGIN;
    }

    return (
        <Screen>
            <ItemHeader summary={summary} />
            <StaleContentBanner
                query={itemQuery}
                offlineMessage={t(item ? 'offline.item' : 'offline.summary')}
                onRetry={() => galleryCache.refreshItem(summary.id)}
            />
            {summary.status === 'hidden' && <Banner icon={EyeOff} title={t('hidden.title')} message={t('hidden.message')} style={styles.banner} />}
            <CommentList ref={listRef} summary={summary} commentCount={item?.commentCount} contentContainerStyle={styles.content}>
                <View style={styles.stack} onLayout={storeCommentsOffset}>
                    <Overview summary={summary} item={item} isOffline={isOffline} />
                    {item?.kind === 'asset' && <PackContents item={item} />}
                </View>
            </CommentList>
            <CommentComposer
                itemId={summary.id}
                isOffline={isOffline}
                style={styles.content}
                onPosted={() => listRef.current?.scrollToOffset({offset: commentsOffsetRef.current})}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: {marginBottom: 8},
    content: {maxWidth: MAX_DETAIL_WIDTH},
    stack: {gap: 12},
    columns: {flexDirection: 'row', gap: 20},
    screenshotColumn: {flex: 4},
    textColumn: {flex: 6},
    screenshot: {borderRadius: RADIUS.card},
});
