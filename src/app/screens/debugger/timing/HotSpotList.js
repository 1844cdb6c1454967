import {ChevronRight} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getFramePercentage} from 'core/debugger/timingReport';
import {CodeText, ListCard, SectionLabel, Text, Touchable} from 'app/components';
import {useTheme} from 'app/theme';

const formatPercentage = (percentage) => (percentage < 0.1 ? '<0.1' : percentage.toFixed(1));

/**
 * Lines or SUBs by cost, each leading to its source.
 * @param {{title: string, hotSpots: import('core/debugger/timingReport').HotSpot[], sourceLines: string[], onShowLine: (line: number) => void}} props
 */
export function HotSpotList({title, hotSpots, sourceLines, onShowLine}) {
    const {t} = useTranslation('debugger');
    const {colors} = useTheme();

    if (hotSpots.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel>{title}</SectionLabel>
            <ListCard role="group" aria-label={title}>
                {hotSpots.map(({line, cycles}) => (
                    <Touchable key={line} style={styles.row} onPress={() => onShowLine(line)}>
                        <View style={styles.texts}>
                            <CodeText numberOfLines={1}>{sourceLines[line - 1].trim()}</CodeText>
                            <Text variant="footnote" color="textSecondary">
                                {t('timing.hotSpot', {line, count: Math.ceil(cycles)})}
                            </Text>
                        </View>
                        <Text variant="codeBold">{t('timing.percentage', {percentage: formatPercentage(getFramePercentage(cycles))})}</Text>
                        <ChevronRight color={colors.textSecondary} size={18} />
                    </Touchable>
                ))}
            </ListCard>
        </>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 14, paddingRight: 10, paddingVertical: 7},
    texts: {flex: 1},
});
