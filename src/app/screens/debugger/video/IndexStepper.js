import {ChevronLeft, ChevronRight} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from 'app/components';

/**
 * A title between two arrows that move `index` through 0..`count` - 1, wrapping around.
 * @param {{title: string, itemName: 'character' | 'cell' | 'sprite' | 'palette', index: number, count: number, onChange: (index: number) => void}} props
 */
export function IndexStepper({title, itemName, index, count, onChange}) {
    const {t} = useTranslation('debugger');
    const arrowProps = {size: 18, color: 'textSecondary'};

    return (
        <View style={styles.row}>
            <IconButton icon={ChevronLeft} label={t(`video.previous.${itemName}`)} onPress={() => onChange((index + count - 1) % count)} {...arrowProps} />
            <Text variant="smallLabel" align="center" style={styles.title}>
                {title}
            </Text>
            <IconButton icon={ChevronRight} label={t(`video.next.${itemName}`)} onPress={() => onChange((index + 1) % count)} {...arrowProps} />
        </View>
    );
}

// The arrows' touch targets overlap the card's padding and the title.
const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', alignItems: 'center', marginHorizontal: -20},
    title: {flex: 1, marginHorizontal: -14, pointerEvents: 'none'},
});
