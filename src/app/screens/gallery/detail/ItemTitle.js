import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tag, Text, Touchable} from 'app/components';
import {formatRelativeDate} from 'app/i18n/format';
import {LikeButton} from './LikeButton';

const AUTHOR_HIT_SLOP = 13;

/**
 * An item's title, author, date, kind and likes.
 * @param {{summary: import('infra/gallery/createGalleryApi').ItemSummary, isLikeDisabled: boolean}} props
 */
export function ItemTitle({summary, isLikeDisabled}) {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <Text role="heading" variant="title">
                    {summary.title}
                </Text>
                <View style={styles.byline}>
                    <Touchable role="link" hitSlop={AUTHOR_HIT_SLOP} onPress={() => navigation.navigate('GalleryAuthor', {handle: summary.ownerHandle})}>
                        <Text variant="smallLabel" color="accent">
                            @{summary.ownerHandle}
                        </Text>
                    </Touchable>
                    <Text variant="caption" color="textSecondary">
                        {formatRelativeDate(summary.createdAt)}
                    </Text>
                    <Tag>{t(`kind.${summary.kind}`)}</Tag>
                </View>
            </View>
            <LikeButton item={summary} disabled={isLikeDisabled} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    texts: {flex: 1, gap: 2},
    byline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4},
});
