import {GitFork} from 'lucide-react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {truncateText} from 'core/program/text';
import {Button, Card, ListRow, Text} from 'app/components';
import {useScreenPusher} from 'app/hooks/useScreenPusher';

// A longer description is folded, so that the comments stay near the top of the screen.
const FOLDED_LENGTH = 200;
const FOLDED_LINE_COUNT = 4;

function FoldedText({text}) {
    const {t} = useTranslation('gallery');
    const [isExpanded, setIsExpanded] = useState(false);
    const excerpt = truncateText(text, FOLDED_LENGTH).split('\n', FOLDED_LINE_COUNT).join('\n');

    if (excerpt === text) {
        return <Text selectable>{text}</Text>;
    }
    return (
        <View>
            <Text selectable>{isExpanded ? text : `${excerpt.trimEnd()}…`}</Text>
            <Button
                variant="link"
                size="small"
                label={t(isExpanded ? 'showLess' : 'showMore')}
                style={styles.toggle}
                onPress={() => setIsExpanded(!isExpanded)}
            />
        </View>
    );
}

/**
 * An item's description, and a link to the item that it is based on.
 * @param {{item: import('infra/gallery/createGalleryApi').GalleryItem}} props
 */
export function ItemDescription({item: {description, origin}}) {
    const {t} = useTranslation('gallery');
    const pushScreen = useScreenPusher();

    return (
        <>
            {description !== '' && <FoldedText text={description} />}
            {origin && (
                <Card>
                    <ListRow
                        icon={GitFork}
                        title={t('editor:basedOn', {title: origin.title})}
                        subtitle={`@${origin.handle}`}
                        onPress={() => pushScreen('GalleryItem', {itemId: origin.id})}
                    />
                </Card>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    toggle: {alignSelf: 'flex-start', marginBottom: -8, paddingHorizontal: 0},
});
