import {useNavigation} from '@react-navigation/native';
import {Heart} from 'lucide-react-native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Cartridge, Tag, Text} from 'app/components';
import {useTheme} from 'app/theme';
import {useScreenshot} from '../useScreenshot';

function LikeCount({count}) {
    const {colors} = useTheme();

    return (
        <View style={styles.likes}>
            <Heart color={colors.textSecondary} size={13} />
            <Text variant="footnote" color="textSecondary">
                {count}
            </Text>
        </View>
    );
}

/**
 * One item of a list. A tap opens its detail.
 * @type {import('react').ComponentType<{item: import('infra/gallery/createGalleryApi').ItemSummary}>}
 */
export const ItemCartridge = memo(({item}) => {
    const {t} = useTranslation('gallery');
    const navigation = useNavigation();
    const screenshot = useScreenshot(item);

    return (
        <Cartridge
            testID="gallery-card"
            aria-label={t('cardLabel', {context: item.status, title: item.title, handle: item.ownerHandle, count: item.likes})}
            title={item.title}
            caption={`@${item.ownerHandle}`}
            badge={item.status === 'hidden' ? <Tag color="warning">{t('hidden.tag')}</Tag> : <LikeCount count={item.likes} />}
            kind={item.kind}
            thumbnailUri={screenshot.uri}
            isThumbnailLoading={screenshot.isLoading}
            onPress={() => navigation.navigate('GalleryItem', {itemId: item.id})}
        />
    );
});

const styles = StyleSheet.create({
    likes: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
