import {useNavigation} from '@react-navigation/native';
import {Check, Share} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {BottomBar, Button, ButtonRow, Card, CartridgeShell, Header, ScrollContent, StateView, Text, Thumbnail} from 'app/components';
import {useLinkSharer} from 'app/screens/gallery/useLinkSharer';
import {useScreenshot} from 'app/screens/gallery/useScreenshot';
import {createStyleHook, RADIUS, useTheme} from 'app/theme';

const MIN_HEIGHT_FOR_CARTRIDGE = 560;

function PublishedCartridge({item}) {
    const styles = useStyles();
    const {colors} = useTheme();
    const screenshot = useScreenshot(item);

    return (
        <CartridgeShell aria-hidden style={styles.cartridge}>
            <Thumbnail {...screenshot} kind={item.kind} />
            <Text variant="label" numberOfLines={1} style={styles.cartridgeTitle}>
                {item.title}
            </Text>
            <View style={styles.badge}>
                <Check color={colors.accentText} size={22} strokeWidth={3} />
            </View>
        </CartridgeShell>
    );
}

/**
 * The last step of Publish: the item's link, to share or to open.
 * @param {{item: import('infra/gallery/createGalleryApi').ItemSummary, isUpdate: boolean}} props
 */
export function PublishSuccess({item, isUpdate}) {
    const {t} = useTranslation('gallery');
    const styles = useStyles();
    const navigation = useNavigation();
    const shareLink = useLinkSharer();
    const hasCartridge = useWindowDimensions().height >= MIN_HEIGHT_FOR_CARTRIDGE;
    const context = isUpdate ? 'update' : undefined;

    function openItem() {
        const isItemBelow = navigation.getState().routes.at(-2)?.params?.itemId === item.id;
        if (isItemBelow) {
            navigation.goBack();
        } else {
            navigation.replace('GalleryItem', {itemId: item.id});
        }
    }

    return (
        <>
            <Header leading="close" />
            <ScrollContent>
                <StateView
                    illustration={hasCartridge && <PublishedCartridge item={item} />}
                    title={t('publish.successTitle', {context})}
                    message={t('publish.successMessage', {context})}>
                    <Card style={styles.link}>
                        <Text selectable variant="code" color="textSecondary" align="center">
                            {item.webUrl}
                        </Text>
                    </Card>
                </StateView>
            </ScrollContent>
            <BottomBar>
                <ButtonRow>
                    <Button variant="secondary" label={t('publish.openItem')} onPress={openItem} />
                    <Button icon={Share} label={t('shareLink')} onPress={() => shareLink(item.webUrl)} />
                </ButtonRow>
            </BottomBar>
        </>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    cartridge: {width: 174, marginBottom: 16, transform: [{rotate: '-4deg'}]},
    cartridgeTitle: {paddingHorizontal: 4, paddingTop: 8, paddingBottom: 4, marginRight: 16},
    badge: {
        position: 'absolute',
        right: -16,
        bottom: -12,
        padding: 7,
        borderRadius: RADIUS.pill,
        borderWidth: 3,
        borderColor: colors.canvas,
        backgroundColor: colors.success,
    },
    link: {flexShrink: 1, maxWidth: 340, paddingHorizontal: 14, paddingVertical: 10},
}));
