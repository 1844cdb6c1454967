import {Ellipsis} from 'lucide-react-native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, IconButton, Tag, Text} from 'app/components';
import {formatRelativeDate} from 'app/i18n/format';

/** @typedef {import('infra/gallery/createGalleryApi').Comment} Comment */

/**
 * One comment. `isByItemOwner` adds the Author tag.
 * @type {import('react').ComponentType<{comment: Comment, isByItemOwner: boolean, onOpenMenu: (comment: Comment) => void}>}
 */
export const CommentRow = memo(({comment, isByItemOwner, onOpenMenu}) => {
    const {t} = useTranslation('gallery');
    const handle = comment.ownerHandle;

    return (
        <View testID="comment" style={styles.row}>
            <Avatar handle={handle} />
            <View style={styles.texts}>
                <View style={styles.byline}>
                    <Text variant="smallLabel">@{handle}</Text>
                    {isByItemOwner && <Tag>{t('comments.byAuthor')}</Tag>}
                    <Text variant="caption" color="textSecondary">
                        {formatRelativeDate(comment.createdAt)}
                    </Text>
                </View>
                <Text selectable>{comment.body}</Text>
            </View>
            <IconButton
                icon={Ellipsis}
                size={18}
                color="textSecondary"
                label={t('comments.menu', {handle})}
                style={styles.menuButton}
                onPress={() => onOpenMenu(comment)}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 10, paddingBottom: 4},
    texts: {flex: 1},
    byline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
    menuButton: {marginTop: -5, marginHorizontal: -8},
});
